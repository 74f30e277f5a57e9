import { clamp } from '../utils/math.js'
import { wrapDeg } from './angles.js'
import { AZIMUTH_STEP_DEG, energyRing, skyTerms } from './panelPhysics.js'
import { unpackStates } from './skyStates.js'

const TILT_STEP_DEG = 10
const DIRECTION_COUNT = 360 / AZIMUTH_STEP_DEG

/** The grid lines that give the value at `position`, by Lagrange's cubic through four of them. */
function neighbours(position, first) {
  if (Number.isInteger(position)) return [{ line: position, weight: 1 }]
  const x = position - first
  return [
    { line: first, weight: ((1 - x) * (x - 2) * (x - 3)) / 6 },
    { line: first + 1, weight: (x * (x - 2) * (x - 3)) / 2 },
    { line: first + 2, weight: (x * (1 - x) * (x - 3)) / 2 },
    { line: first + 3, weight: (x * (x - 1) * (x - 2)) / 6 },
  ]
}

/**
 * Gives a function from any plane to its twelve months, in kWh per kWp before system losses. The
 * physics runs on a grid of planes, each tilt when first needed, and is interpolated between them.
 */
export function createYieldGrid(climate, mounting) {
  const skies = climate.map((text) => unpackStates(text).map((state) => skyTerms(state, mounting)))
  const rings = []
  const ringsAt = (line) =>
    (rings[line] ??= skies.map((month) => energyRing(month, line * TILT_STEP_DEG)))

  return (tiltDeg, azimuthDeg) => {
    const tilt = tiltDeg / TILT_STEP_DEG
    const azimuth = tiltDeg === 0 ? 0 : wrapDeg(azimuthDeg) / AZIMUTH_STEP_DEG
    const columns = neighbours(azimuth, Math.floor(azimuth) - 1)
    const months = Array(12).fill(0)
    for (const row of neighbours(tilt, clamp(Math.floor(tilt) - 1, 0, 90 / TILT_STEP_DEG - 3))) {
      const monthRings = ringsAt(row.line)
      for (const column of columns) {
        const direction = (column.line + DIRECTION_COUNT) % DIRECTION_COUNT
        const weight = row.weight * column.weight
        for (let month = 0; month < 12; month++) {
          months[month] += weight * monthRings[month][direction]
        }
      }
    }
    return months.map((kwh) => (kwh > 0 ? kwh : 0))
  }
}
