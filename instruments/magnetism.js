import { magneticField } from 'magvar'
import { angleBetween, cross, length, unit } from './vector.js'

/** The World Magnetic Model's caution zone, around each magnetic pole. */
export const WEAKEST_COMPASS_UT = 6

const STRENGTH_LIMIT = 0.15
const DIP_LIMIT_DEG = 5

/** Once disturbed, a reading must come back within this share of the limits. */
const RELEASE = 0.7

/** The Earth's own field. True bearing = magnetic bearing + declination. */
export function earthFieldAt({ latitude, longitude }, timeMs) {
  const { declination, inclination, f, h } = magneticField(latitude, longitude, 0, new Date(timeMs))
  return {
    declinationDeg: declination,
    dipDeg: inclination,
    strengthUt: f / 1000,
    nearPole: h / 1000 < WEAKEST_COMPASS_UT,
  }
}

/** The part of the field that turns a compass needle, in µT. */
export const levelStrength = (gravity, field) => length(cross(field, unit(gravity)))

/** False proves nothing: steel can turn the field without changing its strength or dip. */
export function isDisturbed(gravity, field, earth, wasDisturbed = false) {
  const strengthOff = Math.abs(length(field) / earth.strengthUt - 1) / STRENGTH_LIMIT
  const dipOff = Math.abs(angleBetween(gravity, field) - 90 - earth.dipDeg) / DIP_LIMIT_DEG
  return Math.max(strengthOff, dipOff) > (wasDisturbed ? RELEASE : 1)
}
