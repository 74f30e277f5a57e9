import { headingDelta, wholeBearing } from '../solar/angles.js'
import { roundTo } from '../utils/math.js'

// Both compare the values as they are displayed, so that exactly 1.0° off is within 1°.

const judged = (measurement) => ({
  ...measurement,
  within: Math.abs(measurement.deltaDeg) <= measurement.toleranceDeg,
})

/** In tenths of a degree. A positive delta is too steep. */
export function compareTilt(tiltDeg, targetTiltDeg, toleranceDeg) {
  const measuredDeg = roundTo(tiltDeg, 1)
  const targetDeg = roundTo(targetTiltDeg, 1)
  const deltaDeg = roundTo(measuredDeg - targetDeg, 1)
  return judged({ kind: 'tilt', measuredDeg, targetDeg, deltaDeg, toleranceDeg })
}

/** In whole degrees. A positive delta is too far clockwise. */
export function compareBearing(bearingDeg, targetBearingDeg, toleranceDeg) {
  const measuredDeg = wholeBearing(bearingDeg)
  const targetDeg = wholeBearing(targetBearingDeg)
  const deltaDeg = headingDelta(measuredDeg, targetDeg)
  return judged({ kind: 'azimuth', measuredDeg, targetDeg, deltaDeg, toleranceDeg })
}
