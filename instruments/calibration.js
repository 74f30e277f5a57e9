import { sinDeg } from '../solar/angles.js'
import { tiltOf } from './orientation.js'
import { add, angleBetween, cross, scale, unit } from './vector.js'

/** A 2° camera bump on both axes and 20 mg of sensor bias come to 4.5°. */
const MAX_OFFSET_DEG = 6
const MAX_SLOPE_DEG = 8
const MAX_TURN_ERROR_DEG = 0.15

/**
 * Gravity read twice on one spot, half a turn apart. The surface's slope cancels in the sum, which
 * leaves its normal in the phone's axes. Gives `{ normal }` or `{ refusal }`.
 */
export function calibrateLevel(first, second, turnDeg = 180) {
  const normal = unit(add(first, second))
  const slopeDeg = angleBetween(first, second) / 2
  if (slopeDeg > MAX_SLOPE_DEG) return { refusal: 'sloped' }
  if (tiltOf(normal) > MAX_OFFSET_DEG) return { refusal: 'implausible' }
  // A turn that misses 180° leaves this much of the slope in the answer.
  const leftOverDeg = slopeDeg * Math.abs(sinDeg((180 - turnDeg) / 2))
  return leftOverDeg > MAX_TURN_ERROR_DEG ? { refusal: 'turn' } : { normal }
}

/** A reading in the axes of the surface under the phone: the turn that takes `normal` to z. */
export function applyCalibration(vector, normal) {
  if (!vector || !normal) return vector
  const axis = { x: normal.y, y: -normal.x, z: 0 }
  const swing = cross(axis, vector)
  return add(add(vector, swing), scale(cross(axis, swing), 1 / (1 + normal.z)))
}
