import { createCues } from '../../instruments/cues'
import { range } from '../../utils/math'
import { createTiltMeasurement } from '../support/fixtures'

/** Plays `tilts` at 20 Hz against a 30° target, and counts the samples that raise `cueName`. */
function countCues(cueName, tilts) {
  const getCues = createCues()
  return tilts
    .map((tiltDeg, index) =>
      getCues({ measurement: createTiltMeasurement(tiltDeg, 30) }, `at ${tiltDeg}`, index * 50)
    )
    .filter((cues) => cues[cueName]).length
}

const BOUNDARY_NOISE = [31, 31.1, 30.9, 31.2, 31]

test('noise at the tolerance boundary gives one haptic tick', () => {
  expect(countCues('tick', BOUNDARY_NOISE)).toBe(1)
})

test('noise at the tolerance boundary does not interrupt the steady tone', () => {
  expect(countCues('hold', BOUNDARY_NOISE)).toBe(BOUNDARY_NOISE.length)
})

test('re-entering the tolerance gives another tick', () => {
  expect(countCues('tick', [30, 33, 30])).toBe(2)
})

test('beeps quicken near the target', () => {
  expect(countCues('beep', Array(100).fill(32))).toBeGreaterThan(
    3 * countCues('beep', Array(100).fill(50))
  )
})

test('a changing instruction is announced every 3 s', () => {
  expect(
    countCues(
      'speak',
      range(200).map((index) => 40 + index / 10)
    )
  ).toBe(4)
})
