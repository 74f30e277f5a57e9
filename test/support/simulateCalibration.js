import { fieldIn, gravityIn } from '../../dev/standIns/pose'
import { createNoise, NOISE_G, NOISE_UT } from '../../dev/standIns/sensors'
import { applyCalibration } from '../../instruments/calibration'
import { createCalibrationRun } from '../../instruments/calibrationRun'
import { tiltOf } from '../../instruments/orientation'
import { mean } from '../../instruments/vector'
import { range } from '../../utils/math'

export const PARIS_FIELD = { declinationDeg: 2.1, dipDeg: 64, strengthUt: 48 }

const SAMPLES_PER_POSE = 90
const READINGS_PER_POSE = 20

/** Feeds each pose to a calibration run, with sensor noise, and returns the run's last state. */
export function runCalibration(poses, { run = createCalibrationRun(), hasCompass = true } = {}) {
  const addNoise = createNoise(1)
  let state
  for (const { sampleCount = SAMPLES_PER_POSE, ...pose } of poses) {
    for (let index = 0; index < sampleCount; index++) {
      const gravity = addNoise(gravityIn(pose), NOISE_G)
      const field = hasCompass ? addNoise(fieldIn(pose, PARIS_FIELD), NOISE_UT) : null
      state = run.add({ gravity, field })
      if (!state.step) return state
    }
  }
  return state
}

/**
 * Calibrates a phone with `defects` on a 1.5° table, then reads a grid of poses up to `maxTiltDeg`.
 * `worstPoseErrorDeg` is the largest RMS error of any pose. `readingErrors` has every single reading.
 */
export function measureTiltErrors(defects, maxTiltDeg) {
  const tablePose = { tiltDeg: 1.5, headingDeg: 60, ...defects }
  const { normal } = runCalibration([tablePose, { ...tablePose, spinDeg: 180 }])
  const addNoise = createNoise(2)
  const errorsByPose = []
  for (let tiltDeg = 0; tiltDeg <= maxTiltDeg; tiltDeg += 5) {
    for (let spinDeg = 0; spinDeg < 360; spinDeg += 15) {
      const gravity = gravityIn({ tiltDeg, spinDeg, headingDeg: 180, ...defects })
      const readings = range(READINGS_PER_POSE).map(() =>
        mean(range(10).map(() => addNoise(gravity, NOISE_G)))
      )
      errorsByPose.push(
        readings.map((reading) => Math.abs(tiltOf(applyCalibration(reading, normal)) - tiltDeg))
      )
    }
  }
  const rmsErrors = errorsByPose.map((errors) => Math.hypot(...errors) / Math.sqrt(errors.length))
  return { worstPoseErrorDeg: Math.max(...rmsErrors), readingErrors: errorsByPose.flat() }
}
