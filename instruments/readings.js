import { wholeBearing, wrapDeg } from '../solar/angles.js'
import { isDisturbed } from './magnetism.js'
import { compareBearing, compareTilt } from './measurement.js'
import { orientationOf, tiltOf } from './orientation.js'
import { bearingFromShadow, shadowOnScreen } from './shadow.js'

// Each `read…` turns the sensors' state into a reading:
//   measurement  the main angle against its target, or null
//   obstacle     what the user must put right before it counts, or null
//   loggable     what "Mark aligned" would save: empty unless the panel is aligned
//   plane        the plane that the panel is in, as far as it is known, by true north

const MAX_LEVEL_TILT_DEG = 15

/** A sideways rock moves the facing by 1 / sin(tilt) times as much: 5.7 times at this tilt. */
export const MIN_FACING_TILT_DEG = 10

const FACE_UP = { x: 0, y: 0, z: 1 }

// A phone on a vertical panel may lean a few degrees past upright.
const isFaceDown = (gravity) => gravity.z < 0 && tiltOf(gravity) < 85
const isLevel = (gravity) => gravity.z > 0 && tiltOf(gravity) <= MAX_LEVEL_TILT_DEG

const blocked = (obstacle) => ({ obstacle, measurement: null, plane: null, loggable: [] })

const measured = (measurement, settled, plane) => ({
  obstacle: settled ? null : 'settling',
  measurement,
  plane,
  loggable: settled && measurement.within ? [measurement] : [],
})

const tiltMeasurement = (gravity, { target, tiltToleranceDeg }, method) => ({
  ...compareTilt(tiltOf(gravity), target.tiltDeg, tiltToleranceDeg),
  method,
})

export function readTilt({ gravity, gravitySettled }, setup) {
  if (!gravity) return blocked('quiet')
  const measurement = tiltMeasurement(gravity, setup, 'level')
  const plane = { ...setup.target, tiltDeg: measurement.measuredDeg }
  return measured(measurement, gravitySettled, plane)
}

/** Until the system knows true north, the reading stays magnetic and the target is turned to match. */
function compassReading(magneticDeg, settled, { heading }, setup, details) {
  const { target, azimuthToleranceDeg, earth } = setup
  const isTrue = heading?.declinationDeg != null
  const declinationDeg = isTrue ? heading.declinationDeg : Math.round(earth.declinationDeg)
  const trueDeg = wrapDeg(magneticDeg + declinationDeg)
  const measurement = isTrue
    ? { ...compareBearing(trueDeg, target.azimuthDeg, azimuthToleranceDeg), headingRef: 'true' }
    : {
        ...compareBearing(magneticDeg, target.azimuthDeg - declinationDeg, azimuthToleranceDeg),
        headingRef: 'magnetic',
        declinationDeg,
      }
  return measured({ ...measurement, ...details }, settled, { ...target, azimuthDeg: trueDeg })
}

/** Adds what the compass methods share: the checks for steel and for a compass that needs a wave. */
const withCompass = (read) => (sensors, setup, previous) => {
  const { gravity, field, fieldSettled, heading, fieldUncalibrated } = sensors
  if (!gravity) return blocked('quiet')
  const disturbed = fieldSettled && isDisturbed(gravity, field, setup.earth, previous?.disturbed)
  const lowAccuracy = fieldUncalibrated || Boolean(heading?.lowAccuracy)
  return { ...read(sensors, setup, disturbed), disturbed, lowAccuracy }
}

export const readPoint = withCompass((sensors, setup, disturbed) => {
  const { gravity, field, heading, gravitySettled, fieldSettled } = sensors
  if (!isLevel(gravity)) return blocked('notLevel')
  const details = { method: 'point', disturbed }
  if (heading?.trueDeg != null) {
    const magneticDeg = heading.trueDeg - heading.declinationDeg
    return compassReading(magneticDeg, gravitySettled, sensors, setup, details)
  }
  if (!field) return blocked('quiet')
  const { topBearingDeg } = orientationOf(gravity, field)
  return compassReading(topBearingDeg, gravitySettled && fieldSettled, sensors, setup, details)
})

/** Why the way that the screen faces cannot be read, or null. */
function facingObstacle({ gravity, field }, { calibrated }) {
  if (!calibrated) return 'uncalibrated'
  if (isFaceDown(gravity)) return 'faceDown'
  // Rounded, so that noise does not make a 10° panel flicker in and out.
  if (Math.round(tiltOf(gravity)) < MIN_FACING_TILT_DEG) return 'tooFlat'
  return field ? null : 'quiet'
}

export const readOnPanel = withCompass((sensors, setup, disturbed) => {
  const { gravity, field, gravitySettled, fieldSettled } = sensors
  const obstacle = facingObstacle(sensors, setup)
  if (obstacle) return blocked(obstacle)
  const tilt = tiltMeasurement(gravity, setup, 'panel')
  const { facingDeg } = orientationOf(gravity, field)
  const details = { method: 'panel', disturbed }
  const reading = compassReading(facingDeg, gravitySettled && fieldSettled, sensors, setup, details)
  return {
    ...reading,
    tilt,
    plane: { ...reading.plane, tiltDeg: tilt.measuredDeg },
    loggable: reading.loggable.flatMap((bearing) => (tilt.within ? [bearing, tilt] : [bearing])),
  }
})

/** `seenDeg` is where the user has laid the line on the real shadow, or null before they have. */
export function readShadow(sensors, { target, azimuthToleranceDeg, sun, seenDeg }) {
  if (sun.wait) return blocked(sun.wait.reason)
  // With no tilt sensor, the user's word that the phone is level has to do.
  const gravity = sensors.tiltProblem ? FACE_UP : sensors.gravity
  if (!gravity) return blocked('quiet')
  if (!isLevel(gravity)) return blocked('notLevel')
  const expectedDeg = shadowOnScreen(target.azimuthDeg, sun.azimuthDeg, gravity)
  if (seenDeg === null) return { ...blocked('noShadowLine'), expectedDeg }

  const azimuthDeg = bearingFromShadow(seenDeg, sun.azimuthDeg, gravity)
  const measurement = {
    ...compareBearing(azimuthDeg, target.azimuthDeg, azimuthToleranceDeg),
    headingRef: 'true',
    method: 'shadow',
  }
  const settled = gravity === FACE_UP || sensors.gravitySettled
  return { ...measured(measurement, settled, { ...target, azimuthDeg }), expectedDeg }
}

/** The plane under the phone in whole degrees, with no `azimuthDeg` where that cannot be read. */
export const readSurface = withCompass((sensors, setup) => {
  const { gravity, field, gravitySettled, fieldSettled } = sensors
  if (isFaceDown(gravity)) return blocked('faceDown')
  if (!gravitySettled) return blocked('settling')
  const plane = { tiltDeg: Math.round(tiltOf(gravity)) }
  if (fieldSettled && !facingObstacle(sensors, setup)) {
    plane.azimuthDeg = wholeBearing(
      orientationOf(gravity, field).facingDeg + setup.earth.declinationDeg
    )
  }
  return { ...blocked(null), plane }
})
