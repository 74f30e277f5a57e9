import * as fc from 'fast-check'

/** Uniform in [min, max] to four decimals. `fc.double` would cluster around zero. */
export const generateDecimal = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4)

export const anyBearing = generateDecimal(0, 359.9)
export const anyTilt = generateDecimal(0, 90)
export const anyPosition = fc.record({
  latitude: generateDecimal(-90, 90),
  longitude: generateDecimal(-180, 180),
})
