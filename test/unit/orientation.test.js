import * as fc from 'fast-check'
import { fieldIn, gravityIn } from '../../dev/standIns/pose'
import { earthFieldAt, isDisturbed } from '../../instruments/magnetism'
import { orientationOf } from '../../instruments/orientation'
import { gravityFrom, readHeading } from '../../instruments/platforms'
import { scale } from '../../instruments/vector'
import { headingDelta } from '../../solar/angles'
import { anyBearing, generateDecimal } from '../support/arbitraries'
import { CAPE_TOWN, PARIS, SYDNEY } from '../support/fixtures'

const NOW_MS = Date.UTC(2027, 0, 7)
const LEVEL_POSE = { tiltDeg: 0, headingDeg: 60 }

test('a face-up phone with north on its left points east', () => {
  expect(orientationOf({ x: 0, y: 0, z: 1 }, { x: -20, y: 0, z: -40 }).topBearingDeg).toBe(90)
})

describe.each([
  ['android', 1],
  ['ios', -1],
])('on %s', (platform, accelerometerSign) => {
  test.each([PARIS, CAPE_TOWN])(
    'tilt and facing of any pose are recovered within 0.01° at $name',
    (position) => {
      const earth = earthFieldAt(position, NOW_MS)
      const anyPose = fc.record({
        tiltDeg: generateDecimal(1, 90),
        headingDeg: anyBearing,
        spinDeg: anyBearing,
      })
      fc.assert(
        fc.property(anyPose, (pose) => {
          const sample = scale(gravityIn(pose), accelerometerSign)
          const { tiltDeg, facingDeg } = orientationOf(
            gravityFrom(sample, platform),
            fieldIn(pose, earth)
          )
          expect(tiltDeg).toBeCloseTo(pose.tiltDeg, 2)
          expect(headingDelta(facingDeg + earth.declinationDeg, pose.headingDeg)).toBeCloseTo(0, 2)
        })
      )
    }
  )
})

test.each([
  ['android', -1, null],
  ['android', -17, -27],
  ['ios', -17, null],
  ['ios', 343, -27],
])('%s trueHeading %d at magHeading 10 gives declination %s', (platform, trueHeading, expected) => {
  expect(readHeading({ trueHeading, magHeading: 10, accuracy: 3 }, platform).declinationDeg).toBe(
    expected
  )
})

test.each([
  [PARIS, 2.1],
  [SYDNEY, 12.8],
  [CAPE_TOWN, -26.9],
])('the declination at %j is %d', (position, expected) => {
  expect(Math.abs(earthFieldAt(position, NOW_MS).declinationDeg - expected)).toBeLessThan(0.1)
})

test('the declination is still finite after the model’s 2030 end date', () => {
  jest.spyOn(console, 'warn').mockImplementation()
  expect(earthFieldAt(PARIS, Date.UTC(2032, 0, 1)).declinationDeg).toBeCloseTo(2.8, 0)
})

test.each([
  [{ latitude: 82, longitude: -100 }, true],
  [PARIS, false],
])('nearPole at %j is %s', (position, expected) => {
  expect(earthFieldAt(position, NOW_MS).nearPole).toBe(expected)
})

test.each([
  ['the model field', 1, 0, false],
  ['20 percent more strength', 1.2, 0, true],
  ['7° more dip', 1, 7, true],
])('isDisturbed with %s', (_, strengthFactor, extraDipDeg, expected) => {
  const earth = earthFieldAt(PARIS, NOW_MS)
  const localField = {
    ...earth,
    strengthUt: earth.strengthUt * strengthFactor,
    dipDeg: earth.dipDeg + extraDipDeg,
  }
  expect(isDisturbed(gravityIn(LEVEL_POSE), fieldIn(LEVEL_POSE, localField), earth)).toBe(expected)
})
