import { maxBy, range } from '../utils/math.js'
import { cosDeg, sinDeg } from './angles.js'

const EARTH_TILT_DEG = 23.44

/** Under this, a shadow is some 30 times as long as the frame is high. */
const LOWEST_SUN_DEG = 2

/** Unit vectors to the sun on the winter solstice, from 10:00 to 14:00 solar time. */
function winterSuns(latitude) {
  const declination = latitude >= 0 ? -EARTH_TILT_DEG : EARTH_TILT_DEG
  return range(61).map((step) => {
    const hourAngle = step - 30
    const meridian = cosDeg(declination) * cosDeg(hourAngle)
    return {
      east: -cosDeg(declination) * sinDeg(hourAngle),
      north: cosDeg(latitude) * sinDeg(declination) - sinDeg(latitude) * meridian,
      up: sinDeg(latitude) * sinDeg(declination) + cosDeg(latitude) * meridian,
    }
  })
}

/**
 * A row of panels on level ground, in the unit of `length`. `gap` is the clear ground between rows
 * and `spacing` runs from front edge to front edge. Both are null where the winter sun is too low.
 */
export function frameFor({ tiltDeg, azimuthDeg }, length, latitude) {
  const height = length * sinDeg(tiltDeg)
  const depth = length * cosDeg(tiltDeg)
  if (height === 0) return { height, depth, gap: 0, spacing: depth }

  const suns = winterSuns(latitude)
  if (suns[0].up < sinDeg(LOWEST_SUN_DEG)) return { height, depth, gap: null, spacing: null }

  const reach = (sun) => (sun.east * sinDeg(azimuthDeg) + sun.north * cosDeg(azimuthDeg)) / sun.up
  const gap = height * Math.max(0, reach(maxBy(suns, reach)))
  return { height, depth, gap, spacing: depth + gap }
}
