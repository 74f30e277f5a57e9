import { maxBy, range, sum } from '../utils/math.js'

const TILTS = range(91)

/** Every way to choose `count` months from `first` on, in order. */
const monthChoices = (count, first = 0) =>
  count === 0
    ? [[]]
    : range(13 - count - first).flatMap((skip) =>
        monthChoices(count - 1, first + skip + 1).map((rest) => [first + skip, ...rest])
      )

/** The best tilt for each run of 1 to 12 months that starts in `fromMonth`. */
function runsFrom(fromMonth, monthsByTilt) {
  let totals = TILTS.map(() => 0)
  return range(12).map((index) => {
    const toMonth = (fromMonth + index) % 12
    totals = totals.map((kwh, tiltDeg) => kwh + monthsByTilt[tiltDeg][toMonth])
    const kwh = Math.max(...totals)
    return { fromMonth, toMonth, tiltDeg: totals.indexOf(kwh), kwh }
  })
}

/**
 * Schedules for a mount whose tilt can be changed, facing one way. Months are 0–11. Gains are over
 * the best fixed tilt in that direction. `offGrid` is null where some month has no sun at any tilt.
 */
export function planSeasons(monthlyKwhAt) {
  const monthsByTilt = TILTS.map((tiltDeg) => monthlyKwhAt(tiltDeg))
  const runs = range(12).map((month) => runsFrom(month, monthsByTilt))
  const fixedKwh = runs[0][11].kwh

  const seasonsOf = (starts) =>
    starts.map((from, index) => runs[from][(starts[(index + 1) % starts.length] - from + 11) % 12])
  const totalKwh = (seasons) => sum(seasons.map(({ kwh }) => kwh))

  const schedules = [2, 4, 12].map((changes) => {
    const seasons = maxBy(monthChoices(changes).map(seasonsOf), totalKwh)
    const gainKwh = Math.max(0, totalKwh(seasons) - fixedKwh)
    return { changes, seasons, gainKwh, gainPct: fixedKwh && (100 * gainKwh) / fixedKwh }
  })

  const tiltDeg = maxBy(TILTS, (tilt) => Math.min(...monthsByTilt[tilt]))
  const kwh = Math.min(...monthsByTilt[tiltDeg])
  const offGrid = kwh > 0 ? { tiltDeg, kwh, month: monthsByTilt[tiltDeg].indexOf(kwh) } : null
  return { schedules, offGrid }
}

export const seasonIn = (seasons, month) =>
  seasons.find(
    ({ fromMonth, toMonth }) => (month - fromMonth + 12) % 12 <= (toMonth - fromMonth + 12) % 12
  )
