import { headingDelta, wrapDeg } from '../solar/angles.js'
import { scale } from './vector.js'

/** Face up, Android's accelerometer reads +1 g on z. iOS negates all three axes. */
export const gravityFrom = (sample, platform) => scale(sample, platform === 'ios' ? -1 : 1)

/**
 * One event of `watchHeadingAsync`. `declinationDeg` is null until the system knows true north.
 * Android moves in 2° steps, so it gives no `trueDeg`: the magnetometer is read in its place.
 */
export function readHeading({ trueHeading, magHeading, accuracy }, platform) {
  const ios = platform === 'ios'
  // Android adds the declination without wrapping, so of its negatives only −1 means "no fix".
  const known = ios ? trueHeading >= 0 : trueHeading !== -1
  return {
    trueDeg: known && ios ? wrapDeg(trueHeading) : null,
    declinationDeg: known ? headingDelta(trueHeading, magHeading) : null,
    // On iOS a 2 allows 35° of error. On Android it is "medium".
    lowAccuracy: accuracy < (ios ? 3 : 2),
  }
}
