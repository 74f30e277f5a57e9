import { headingDelta } from '../solar/angles.js'
import { calibrateLevel } from './calibration.js'
import { levelStrength, WEAKEST_COMPASS_UT } from './magnetism.js'
import { orientationOf } from './orientation.js'
import { mean, subtract } from './vector.js'

// At 20 Hz: a second to settle, then two of capture.
const SETTLE_SAMPLES = 20
const CAPTURE_SAMPLES = 40

// Five or six times the noise of a resting phone.
const MAX_JOLT_G = 0.012
const MAX_DRIFT_G = 0.005
const MAX_DRIFT_UT = 3

const HALF_TURN_MARGIN_DEG = 20

const sideways = (a, b) => {
  const { x, y } = subtract(a, b)
  return Math.hypot(x, y)
}

function poseOf(samples) {
  const fields = samples.map(({ field }) => field)
  return {
    gravity: mean(samples.map(({ gravity }) => gravity)),
    field: fields.every(Boolean) ? mean(fields) : null,
  }
}

function isSteady(samples) {
  const early = poseOf(samples.slice(0, SETTLE_SAMPLES / 2))
  const late = poseOf(samples.slice(-SETTLE_SAMPLES / 2))
  return (
    samples.every(({ gravity }) => sideways(gravity, early.gravity) < MAX_JOLT_G) &&
    sideways(early.gravity, late.gravity) < MAX_DRIFT_G &&
    // A smooth spin on a level table shows only in the magnetic field.
    !(early.field && late.field && sideways(early.field, late.field) > MAX_DRIFT_UT)
  )
}

const hasCompass = ({ gravity, field }) =>
  field !== null && levelStrength(gravity, field) >= WEAKEST_COMPASS_UT

/** 0–180, or null without a usable compass. */
function turnBetween(...poses) {
  if (!poses.every(hasCompass)) return null
  const [from, to] = poses.map(({ gravity, field }) => orientationOf(gravity, field).topBearingDeg)
  return Math.abs(headingDelta(to, from))
}

/**
 * One attempt at calibrating the level. Each raw `{ gravity, field }` sample gives the state:
 * `{ step: 1 or 2, progress, turnDeg }`, then `{ normal }` or `{ refusal }`. On a level table only
 * the compass can see the half turn, so without one (`needsTap`) the user confirms it.
 */
export function createCalibrationRun() {
  let samples = []
  let first = null
  let turnConfirmed = false

  function add(sample) {
    const step = first ? 2 : 1
    const capturing = samples.length > SETTLE_SAMPLES
    samples.push(sample)
    if (!isSteady(samples)) {
      if (capturing) return { refusal: 'moved' }
      samples = [sample]
    }

    const pose = poseOf(samples)
    const settled = samples.length >= SETTLE_SAMPLES
    if (settled && pose.gravity.z < 0) return { refusal: 'faceDown' }

    const turnDeg = first && turnBetween(first, pose)
    if (first && !capturing && !turnConfirmed && !(turnDeg > 180 - HALF_TURN_MARGIN_DEG)) {
      samples = samples.slice(-SETTLE_SAMPLES)
      return { step, progress: 0, turnDeg, needsTap: turnDeg === null }
    }

    const progress = Math.max(0, samples.length - SETTLE_SAMPLES) / CAPTURE_SAMPLES
    if (progress < 1) return { step, progress, turnDeg }
    if (first) return calibrateLevel(first.gravity, pose.gravity, turnDeg ?? 180)
    first = pose
    samples = []
    return { step, progress, turnDeg }
  }

  return {
    add,
    confirmTurn() {
      turnConfirmed = true
      samples = []
    },
  }
}
