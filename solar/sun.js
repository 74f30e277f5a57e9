import { getPosition } from 'suncalc'
import { RAD_PER_DEG } from './angles.js'

const HORIZON_REFRACTION_DEG = 0.484

/** How far the air lifts a sun seen at this height (Bennett 1982). */
function refractionDeg(seenHeightDeg) {
  const height = Math.max(seenHeightDeg, HORIZON_REFRACTION_DEG)
  return 1 / Math.tan((height + 7.31 / (height + 4.4)) * RAD_PER_DEG) / 60
}

/** The sun's true bearing, and its geometric height, which is the one the yield model needs. */
export function sunAt(timeMs, { latitude, longitude }) {
  const { altitude, azimuth } = getPosition(new Date(timeMs), latitude, longitude)
  return { heightDeg: altitude - refractionDeg(altitude), azimuthDeg: azimuth }
}
