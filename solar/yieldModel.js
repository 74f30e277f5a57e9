import { maxBy, range, sum } from '../utils/math.js'
import { wrapDeg } from './angles.js'
import { createYieldGrid } from './yieldGrid.js'

/** With no result to scale to, yields are for PVGIS's usual 14% of losses. */
const UNSCALED = Array(12).fill(0.86)

/** The factor for each month that turns the model's months into PVGIS's, and its year too. */
function scalesFor(modelMonths, { yearlyKwhPerKwp, monthlyKwhPerKwp }) {
  const byMonth = modelMonths.map((kwh, month) => {
    if (!monthlyKwhPerKwp) return 1
    return kwh > 0 ? monthlyKwhPerKwp[month] / kwh : 0
  })
  // A month that is dark in the typical year may have a glimmer in PVGIS's mean, on any plane.
  const offsets = modelMonths.map((kwh, month) => (kwh > 0 ? 0 : (monthlyKwhPerKwp?.[month] ?? 0)))
  const scaledYear = sum(modelMonths.map((kwh, month) => kwh * byMonth[month]))
  const byYear = monthlyKwhPerKwp || !scaledYear ? 1 : yearlyKwhPerKwp / scaledYear
  return { scales: byMonth.map((scale) => scale * byYear), offsets }
}

const planesAround = ({ tiltDeg, azimuthDeg }, stepDeg) =>
  [0, -1, 1, -2, 2]
    .flatMap((up) =>
      [0, -1, 1, -2, 2, -4, 4].map((right) => ({
        tiltDeg: tiltDeg + up * stepDeg,
        azimuthDeg: wrapDeg(azimuthDeg + right * stepDeg),
      }))
    )
    .filter((plane) => plane.tiltDeg >= 0 && plane.tiltDeg <= 90)

/**
 * The yield of any plane in a stored climate. An `anchor` is a plane with PVGIS's own figures for it
 * (`tiltDeg`, `azimuthDeg`, `yearlyKwhPerKwp`, `monthlyKwhPerKwp`), which the model then matches.
 */
export function createYieldModel(climate, { mounting = 'free', anchor } = {}) {
  const unscaledMonths = createYieldGrid(climate, mounting)
  const { scales, offsets } = anchor
    ? scalesFor(unscaledMonths(anchor.tiltDeg, anchor.azimuthDeg), anchor)
    : { scales: UNSCALED, offsets: Array(12).fill(0) }

  const monthlyKwhPerKwp = (tiltDeg, azimuthDeg) =>
    unscaledMonths(tiltDeg, azimuthDeg).map((kwh, month) => kwh * scales[month] + offsets[month])

  const yearlyKwhPerKwp = (tiltDeg, azimuthDeg) => sum(monthlyKwhPerKwp(tiltDeg, azimuthDeg))

  const bestOf = (planes) =>
    maxBy(planes, ({ tiltDeg, azimuthDeg }) => yearlyKwhPerKwp(tiltDeg, azimuthDeg))

  function climb(start, stepDeg) {
    const planes = planesAround(start, stepDeg)
    const best = bestOf(planes)
    return best === planes[0] ? best : climb(best, stepDeg)
  }

  return {
    monthlyKwhPerKwp,
    yearlyKwhPerKwp,

    /** In whole degrees. It starts from all round the compass, since the best may face any way. */
    bestPlane() {
      const start = bestOf(range(12).map((index) => ({ tiltDeg: 20, azimuthDeg: index * 30 })))
      return [6, 2, 1].reduce(climb, start)
    },

    bestTiltFor(azimuthDeg) {
      const bestAmong = (tilts) => maxBy(tilts, (tiltDeg) => yearlyKwhPerKwp(tiltDeg, azimuthDeg))
      const refine = (tiltDeg, stepDeg) =>
        bestAmong(
          [0, -1, 1, -2, 2]
            .map((up) => tiltDeg + up * stepDeg)
            .filter((tilt) => tilt >= 0 && tilt <= 90)
        )
      return [18, 6, 2, 1].reduce(refine, 45)
    },
  }
}
