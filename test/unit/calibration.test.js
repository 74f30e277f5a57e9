import { fieldIn, gravityIn } from '../../dev/standIns/pose'
import { applyCalibration } from '../../instruments/calibration'
import { createCalibrationRun } from '../../instruments/calibrationRun'
import { orientationOf, tiltOf } from '../../instruments/orientation'
import { measureTiltErrors, PARIS_FIELD, runCalibration } from '../support/simulateCalibration'

const FIRST_POSE = { tiltDeg: 1, headingDeg: 60, bumpDeg: 2 }
const SECOND_POSE = { ...FIRST_POSE, spinDeg: 180 }
const createPoses = (overrides) => [
  { ...FIRST_POSE, ...overrides },
  { ...SECOND_POSE, ...overrides },
]

test('with a 2° camera bump the RMS tilt error is at most 0.2° at any tilt and spin', () => {
  expect(measureTiltErrors({ bumpDeg: 2 }, 90).worstPoseErrorDeg).toBeLessThanOrEqual(0.2)
})

test('with 20 mg of bias as well the RMS tilt error is at most 0.7° up to 45°', () => {
  expect(measureTiltErrors({ bumpDeg: 2, biasG: 0.02 }, 45).worstPoseErrorDeg).toBeLessThanOrEqual(
    0.7
  )
})

test('the correction also applies to the facing of a shallow panel', () => {
  const { normal } = runCalibration(createPoses())
  const pose = { tiltDeg: 12, headingDeg: 180, bumpDeg: 2 }
  const { facingDeg } = orientationOf(
    applyCalibration(gravityIn(pose), normal),
    applyCalibration(fieldIn(pose, PARIS_FIELD), normal)
  )
  expect(facingDeg + PARIS_FIELD.declinationDeg).toBeCloseTo(180, 0)
})

test.each([
  [
    'moved',
    [
      { ...FIRST_POSE, sampleCount: 40 },
      { ...FIRST_POSE, tiltDeg: 3 },
    ],
  ],
  ['faceDown', createPoses({ tiltDeg: 180 })],
  ['implausible', createPoses({ bumpDeg: 6 })],
  ['sloped', createPoses({ tiltDeg: 12, bumpDeg: 0 })],
  [
    'turn',
    [
      { tiltDeg: 5, headingDeg: 60 },
      { tiltDeg: 5, headingDeg: 60, spinDeg: 168 },
    ],
  ],
])('an attempt is rejected as %s', (refusal, poses) => {
  expect(runCalibration(poses)).toEqual({ refusal })
})

test.each([0, 45, 90, 135, 200, 300])(
  'an exact half turn on a 2° surface at heading %d is accepted',
  (headingDeg) => {
    expect(runCalibration(createPoses({ tiltDeg: 2, headingDeg, biasG: 0.02 }))).toHaveProperty(
      'normal'
    )
  }
)

test('the second capture does not start until the phone has turned', () => {
  expect(runCalibration([FIRST_POSE, FIRST_POSE])).toMatchObject({ step: 2, progress: 0 })
})

test('without a compass the user confirms the turn', () => {
  const options = { run: createCalibrationRun(), hasCompass: false }
  expect(runCalibration([FIRST_POSE], options).needsTap).toBe(true)
  options.run.confirmTurn()
  expect(tiltOf(runCalibration([SECOND_POSE], options).normal)).toBeCloseTo(Math.hypot(2, 2), 1)
})
