import { sum } from '../utils/math.js'
import { kwhPerKwp, planeOf } from './result.js'
import { createYieldModel } from './yieldModel.js'

/** The model must beat a result by this share before its plane is put to PVGIS. */
const WORTH_ASKING = 0.005

/** The yield model scaled to one result, in that result's kWh. */
export function createSiteYield(climate, result) {
  const { peakPowerKw, mounting } = result.inputs
  const best = planeOf(result)
  const anchor = {
    ...best,
    yearlyKwhPerKwp: kwhPerKwp(result),
    monthlyKwhPerKwp: result.monthlyYieldKwh?.map((kwh) => kwh / peakPowerKw),
  }
  const model = createYieldModel(climate, { mounting, anchor })

  const monthlyKwh = ({ tiltDeg, azimuthDeg }) =>
    model.monthlyKwhPerKwp(tiltDeg, azimuthDeg).map((kwh) => kwh * peakPowerKw)
  const bestKwh = sum(monthlyKwh(best))
  const shareOf = (months) => bestKwh && sum(months) / bestKwh

  return {
    best,
    monthlyKwh,

    /** The result's plane is the one best, so no plane is given more than it. */
    estimate(plane) {
      const months = monthlyKwh(plane)
      const share = shareOf(months)
      return {
        percentOfBest: 100 * Math.min(share, 1),
        yearlyKwh: result.yearlyYieldKwh * Math.min(share, 1),
        monthlyKwh: share > 1 ? months.map((kwh) => kwh / share) : months,
      }
    },

    bestTiltFor: (azimuthDeg) =>
      azimuthDeg === best.azimuthDeg ? best.tiltDeg : model.bestTiltFor(azimuthDeg),

    /** A plane that looks clearly better than the result's, or null. */
    challenger() {
      const plane = model.bestPlane()
      return shareOf(monthlyKwh(plane)) > 1 + WORTH_ASKING ? plane : null
    },
  }
}

const modelsByClimate = new WeakMap()

/** Memoized, so that a site's screens share one model. Null if `result` is for other coordinates. */
export function getSiteYield({ site, result }, climate) {
  const hasSameCoordinates =
    result?.inputs.latitude === site.latitude && result.inputs.longitude === site.longitude
  if (!climate || !hasSameCoordinates) return null
  if (modelsByClimate.get(climate)?.result !== result) {
    modelsByClimate.set(climate, { result, model: createSiteYield(climate, result) })
  }
  return modelsByClimate.get(climate).model
}
