import * as fc from 'fast-check'
import { gravityIn, shadowIn } from '../../dev/standIns/pose'
import { bearingFromShadow, shadowOnScreen, shadowWait } from '../../instruments/shadow'
import { headingDelta } from '../../solar/angles'
import { sunAt } from '../../solar/sun'
import { anyBearing, anyPosition, generateDecimal } from '../support/arbitraries'
import { NAIROBI, PARIS, TROMSO } from '../support/fixtures'

const anyPose = fc.record({
  headingDeg: anyBearing,
  tiltDeg: generateDecimal(0, 10),
  bumpDeg: generateDecimal(-5, 5),
})
const anySun = fc.record({ azimuthDeg: anyBearing, heightDeg: generateDecimal(20, 60) })

test('the sun azimuth is within 0.05° of the NREL SPA example', () => {
  const { azimuthDeg } = sunAt(Date.parse('2003-10-17T12:30:30-07:00'), {
    latitude: 39.742476,
    longitude: -105.1786,
  })
  expect(Math.abs(azimuthDeg - 194.34)).toBeLessThan(0.05)
})

test('the drawn shadow matches a ray-traced plumb line on a tilted screen', () => {
  fc.assert(
    fc.property(anyPose, anySun, (pose, sun) => {
      const drawnDeg = shadowOnScreen(pose.headingDeg, sun.azimuthDeg, gravityIn(pose))
      expect(headingDelta(drawnDeg, shadowIn(pose, sun))).toBeCloseTo(0, 6)
    })
  )
})

test('a ray-traced shadow gives back the bearing', () => {
  fc.assert(
    fc.property(anyPose, anySun, (pose, sun) => {
      const bearingDeg = bearingFromShadow(shadowIn(pose, sun), sun.azimuthDeg, gravityIn(pose))
      expect(headingDelta(bearingDeg, pose.headingDeg)).toBeCloseTo(0, 6)
    })
  )
})

test.each([
  [PARIS, '2027-06-21T08:00Z', undefined],
  [PARIS, '2027-06-21T22:00Z', 'sunLow'],
  [NAIROBI, '2027-03-21T09:40Z', 'sunHigh'],
  [{ latitude: 89, longitude: 0 }, '2027-06-21T00:00Z', undefined],
])('the wait reason at %j, %s is %s', (position, isoTime, expected) => {
  expect(shadowWait(Date.parse(isoTime), position)?.reason).toBe(expected)
})

test('in polar night the wait lasts until late February', () => {
  const { untilMs } = shadowWait(Date.parse('2026-12-21T12:00Z'), TROMSO)
  expect(new Date(untilMs).toISOString()).toMatch(/^2027-02-2[12]/)
})

test('the shadow is usable when the wait ends, anywhere and at any time', () => {
  const anyTime = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) })
  fc.assert(
    fc.property(anyPosition, anyTime, (position, timeMs) => {
      expect(shadowWait(shadowWait(timeMs, position)?.untilMs ?? timeMs, position)).toBeNull()
    })
  )
})
