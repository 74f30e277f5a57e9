import { wholeBearing } from '../solar/angles.js'
import { compareBearing, compareTilt } from './measurement.js'

const toTrue = (bearingDeg, log) => wholeBearing(bearingDeg + (log.declinationDeg ?? 0))

/** Whether the log was made with this plane as its target. */
export const isLoggedAgainst = (log, plane) =>
  log.kind === 'tilt'
    ? log.targetDeg === plane.tiltDeg
    : toTrue(log.targetDeg, log) === plane.azimuthDeg

/** A log by true north, against today's target if there is one, so that a moved target shows. */
function review(log, target) {
  const { kind, measuredDeg, targetDeg, toleranceDeg } = log
  const measurement =
    kind === 'tilt'
      ? compareTilt(measuredDeg, target?.tiltDeg ?? targetDeg, toleranceDeg)
      : compareBearing(
          toTrue(measuredDeg, log),
          target?.azimuthDeg ?? toTrue(targetDeg, log),
          toleranceDeg
        )
  return { ...measurement, log }
}

/**
 * Each row's latest `tilt` and `azimuth` (null where missing), from logs in time order. A row
 * number that was skipped is listed as missing both. Logs with no row come first, as row null.
 */
export function summarizeRows(logs, target) {
  const latest = new Map()
  for (const log of logs) latest.set(log.row, { ...latest.get(log.row), [log.kind]: log })

  const numbers = [...latest.keys()].filter((row) => row !== null)
  const rows = latest.has(null) ? [null] : []
  const last = Math.max(...numbers)
  for (let row = Math.min(...numbers); row <= last; row++) rows.push(row)

  return rows.map((row) => {
    const [tilt, azimuth] = ['tilt', 'azimuth']
      .map((kind) => latest.get(row)?.[kind])
      .map((log) => (log ? review(log, target) : null))
    return { row, tilt, azimuth, done: Boolean(tilt?.within && azimuth?.within) }
  })
}
