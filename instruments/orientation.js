import { atan2Deg, bearingOf } from '../solar/angles.js'
import { cross, unit } from './vector.js'

/** acos(|z| / |g|), in a form that keeps its precision near level. */
export const tiltOf = ({ x, y, z }) => atan2Deg(Math.hypot(x, y), Math.abs(z))

/**
 * Gravity is +z with the phone face up. Both bearings are magnetic: that of the top edge, and the
 * way the screen faces, which is the same however the phone is spun on a panel.
 */
export function orientationOf(gravity, field) {
  const up = unit(gravity)
  const east = unit(cross(field, up))
  const north = cross(up, east)
  return {
    tiltDeg: tiltOf(gravity),
    topBearingDeg: bearingOf(east.y, north.y),
    facingDeg: bearingOf(east.z, north.z),
  }
}
