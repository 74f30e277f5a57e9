import { bearingOf, cosDeg, sinDeg, wrapDeg } from '../solar/angles.js'
import { sunAt } from '../solar/sun.js'
import { add, cross, dot, scale, subtract, unit } from './vector.js'

// A lower sun casts a faint shadow, and a higher one a short shadow that swings quickly.
const LOWEST_SUN_DEG = 10
const HIGHEST_SUN_DEG = 60

const MS_PER_MINUTE = 60_000

/** Up, and the level directions ahead of and to the right of the phone, in the phone's axes. */
function levelAxes(gravity) {
  const up = unit(gravity)
  const right = unit(cross({ x: 0, y: 1, z: 0 }, up))
  return { up, right, ahead: cross(up, right) }
}

/**
 * Where a plumb line's shadow falls on the screen, clockwise from its top, when the top has this
 * true bearing. The shadow is where the upright plane through line and sun cuts the tilted screen.
 */
export function shadowOnScreen(bearingDeg, sunAzimuthDeg, gravity) {
  const { up, right, ahead } = levelAxes(gravity)
  const turnDeg = sunAzimuthDeg + 180 - bearingDeg
  const level = add(scale(ahead, cosDeg(turnDeg)), scale(right, sinDeg(turnDeg)))
  const { x, y } = subtract(scale(level, up.z), scale(up, level.z))
  return bearingOf(x, y)
}

/** The true bearing of the phone's top, from where the shadow is seen on the screen. */
export function bearingFromShadow(screenDeg, sunAzimuthDeg, gravity) {
  const { right, ahead } = levelAxes(gravity)
  const seen = { x: sinDeg(screenDeg), y: cosDeg(screenDeg), z: 0 }
  return wrapDeg(sunAzimuthDeg + 180 - bearingOf(dot(seen, right), dot(seen, ahead)))
}

const degreesOutside = ({ heightDeg }) =>
  Math.max(LOWEST_SUN_DEG - heightDeg, heightDeg - HIGHEST_SUN_DEG)

/** Null while the sun casts a usable shadow. Otherwise why not, and when it next will. */
export function shadowWait(timeMs, place) {
  const now = sunAt(timeMs, place)
  if (degreesOutside(now) <= 0) return null

  // The sun climbs no faster than this, so no step passes over a usable minute, in polar night too.
  const degPerMinute = 0.251 * cosDeg(place.latitude) + 0.0003
  let untilMs = timeMs
  for (let sun = now; degreesOutside(sun) > 0; sun = sunAt(untilMs, place)) {
    const minutes = untilMs / MS_PER_MINUTE + degreesOutside(sun) / degPerMinute
    untilMs = (Math.floor(minutes) + 1) * MS_PER_MINUTE
  }
  return { reason: now.heightDeg < LOWEST_SUN_DEG ? 'sunLow' : 'sunHigh', untilMs }
}
