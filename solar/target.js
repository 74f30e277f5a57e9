import { distanceKm, ruleOfThumb } from './geography.js'
import { planeOf } from './result.js'

/** A plane that was found for one place still serves a site this near to it. */
export const SAME_PLACE_KM = 50

const isNear = (place, site) => distanceKm(place, site) <= SAME_PLACE_KM

/** The result's plane, or null if there is none or the site has moved too far from it. */
export const bestOf = ({ site, result }) =>
  result && isNear(result.inputs, site) ? planeOf(result) : null

/** The plane to align to, with its `source`: the user's choice, else the best, else null. */
export function targetOf(record) {
  const { target } = record.plan
  if (target && isNear(target.place, record.site)) return target
  const best = bestOf(record)
  return best && { ...best, source: 'best' }
}

/** The user's roof, or the plane to start from until they have set one. */
export const roofOf = (record) =>
  record.plan.roof ?? bestOf(record) ?? ruleOfThumb(record.site.latitude)
