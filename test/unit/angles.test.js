import * as fc from 'fast-check'
import { compareBearing, compareTilt } from '../../instruments/measurement'
import {
  aspectFromAzimuth,
  azimuthFromAspect,
  cardinalOf,
  headingDelta,
  wholeBearing,
} from '../../solar/angles'
import { distanceKm, ruleOfThumb } from '../../solar/geography'
import { anyBearing } from '../support/arbitraries'

test.each([
  [0, 180],
  [-22, 158],
  [-90, 90],
  [90, 270],
  [180, 0],
  [-179, 1],
])('aspect %d is azimuth %d', (aspectDeg, expected) => {
  expect(azimuthFromAspect(aspectDeg)).toBe(expected)
})

test('azimuth to aspect and back is the identity', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), (azimuthDeg) => {
      expect(azimuthFromAspect(aspectFromAzimuth(azimuthDeg))).toBe(azimuthDeg)
    })
  )
})

test.each([
  [0, 'N'],
  [11, 'N'],
  [12, 'NNE'],
  [158, 'SSE'],
  [248, 'WSW'],
  [349, 'N'],
])('azimuth %d is %s', (azimuthDeg, expected) => {
  expect(cardinalOf(azimuthDeg)).toBe(expected)
})

test('headingDelta equals ((measured - target + 540) mod 360) - 180', () => {
  fc.assert(
    fc.property(anyBearing, anyBearing, (measuredDeg, targetDeg) => {
      expect(headingDelta(measuredDeg, targetDeg)).toBeCloseTo(
        ((measuredDeg - targetDeg + 540) % 360) - 180,
        9
      )
    })
  )
})

test('bearing 359.6 rounds to 0', () => {
  expect(wholeBearing(359.6)).toBe(0)
})

test.each([
  [31, true],
  [31.04, true],
  [31.06, false],
  [29, true],
  [28.9, false],
])('tilt %d against 30 ± 1 is compared as displayed', (tiltDeg, expected) => {
  expect(compareTilt(tiltDeg, 30, 1).within).toBe(expected)
})

test('a bearing is compared across north', () => {
  expect(compareBearing(1.4, 358, 3)).toMatchObject({ deltaDeg: 3, within: true })
})

test('Paris is 344 km from London', () => {
  expect(
    distanceKm({ latitude: 48.8566, longitude: 2.3522 }, { latitude: 51.5074, longitude: -0.1278 })
  ).toBeCloseTo(343.6, 0)
})

// The expected tilts are PVGIS 5.3's, and the published fit is within 6° of each.
test.each([
  ['Amman', 31.95, 28],
  ['Reykjavik', 64.15, 43],
  ['Singapore', 1.35, 0],
  ['Sydney', -33.87, 34],
  ['Cape Town', -33.92, 30],
])('the latitude fit approximates PVGIS in %s', (_, latitude, expectedTiltDeg) => {
  expect(Math.abs(ruleOfThumb(latitude).tiltDeg - expectedTiltDeg)).toBeLessThanOrEqual(6)
})
