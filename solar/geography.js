import { cosDeg, sinDeg } from './angles.js'

const EARTH_RADIUS_KM = 6371

/** Along the great circle, by the haversine formula. */
export function distanceKm(a, b) {
  const haversine =
    sinDeg((a.latitude - b.latitude) / 2) ** 2 +
    cosDeg(a.latitude) * cosDeg(b.latitude) * sinDeg((a.longitude - b.longitude) / 2) ** 2
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** Facing the equator, at the tilt of Jacobson and Jadhav's fit (Solar Energy 169, 2018). */
export function ruleOfThumb(latitude) {
  const north = latitude >= 0
  const [a, b, c, d] = north
    ? [1.3793, 1.2011, -0.014404, 0.000080509]
    : [-0.41657, 1.4216, 0.024051, 0.00021828]
  return {
    tiltDeg: Math.round(Math.abs(a + latitude * (b + latitude * (c + latitude * d)))),
    azimuthDeg: north ? 180 : 0,
  }
}
