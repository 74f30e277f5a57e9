import { median } from 'd3-array'
import { createCalibrationRun } from '../../instruments/calibrationRun'
import { orientationOf } from '../../instruments/orientation'
import { headingDelta } from '../../solar/angles'
import { clock } from '../../services/clock'
import { watchSensors } from '../../store/sensors'
import { measureTiltErrors } from '../support/simulateCalibration'
import { readCsvFile } from './dataFiles'

const DECLINATION_DEG = 1.475

// The 10-sample moving average lags the motion capture by half its length.
const LAG_SAMPLES = 4

// Reference median errors against motion capture, in degrees.
const PHONES = [
  { name: 'android-nexus5', topErrorDeg: 3.9, facingErrorDeg: 8.0 },
  { name: 'ios-iphone4s', topErrorDeg: 4.2, facingErrorDeg: 3.2 },
  { name: 'ios-iphone5', topErrorDeg: 6.9, facingErrorDeg: 5.9 },
]

function createReplaySensor() {
  const sensor = {
    isAvailable: async () => true,
    requestPermission: async () => true,
    watch(intervalMs, onSample) {
      sensor.emitSample = onSample
      return () => {}
    },
  }
  return sensor
}

/** Feeds a recording through `watchSensors`, and returns its rows and the state after each row. */
async function replayRecording(directory, recordingName) {
  const rows = readCsvFile(`${directory}/${recordingName}.csv`)
  const [platform] = recordingName.split('-')
  const services = {
    accelerometer: createReplaySensor(),
    magnetometer: createReplaySensor(),
    clock,
    system: { platform },
  }
  const states = []
  const stopSensors = watchSensors(services, { compass: true }, (state) => states.push(state))
  await new Promise(setImmediate)
  for (const row of rows) {
    services.magnetometer.emitSample({ x: row.mx_uT, y: row.my_uT, z: row.mz_uT })
    services.accelerometer.emitSample({ x: row.ax_g, y: row.ay_g, z: row.az_g })
  }
  stopSensors()
  return { recordingName, rows, states }
}

function checkMedianError({ recordingName, rows, states }, bearingName, truthColumn, expectedDeg) {
  const errors = states.slice(LAG_SAMPLES).map(({ gravity, field }, index) => {
    const trueBearingDeg = orientationOf(gravity, field)[bearingName] + DECLINATION_DEG
    return Math.abs(headingDelta(trueBearingDeg, Number(rows[index][truthColumn])))
  })
  const medianDeg = median(errors)
  return {
    name: `${recordingName}, median error ${medianDeg.toFixed(2)}° against ${expectedDeg}°`,
    value: Math.abs(medianDeg - expectedDeg),
    limit: 0.5,
  }
}

function checkStillCapture({ recordingName, states }) {
  const run = createCalibrationRun()
  const sampleCount = states.findIndex(({ latest }) => run.add(latest).progress === 1) + 1
  return {
    name: `${recordingName}, samples until calibration captures`,
    value: sampleCount || Infinity,
    limit: 100,
  }
}

function checkCalibratedTilt(defects, maxTiltDeg, limit) {
  const { worstPoseErrorDeg, readingErrors } = measureTiltErrors(defects, maxTiltDeg)
  const withinPct =
    (100 * readingErrors.filter((errorDeg) => errorDeg <= limit).length) / readingErrors.length
  const readings = `${withinPct.toFixed(1)}% of readings within the limit, worst ${Math.max(...readingErrors).toFixed(2)}°`
  return {
    name: `simulated ${JSON.stringify(defects)} up to ${maxTiltDeg}° (${readings}), worst RMS error`,
    value: worstPoseErrorDeg,
    limit,
  }
}

export async function validateInstruments(directory) {
  const checks = []
  for (const { name, topErrorDeg, facingErrorDeg } of PHONES) {
    checks.push(
      checkMedianError(
        await replayRecording(directory, `${name}-walk-clean`),
        'topBearingDeg',
        'truth_top_heading_deg',
        topErrorDeg
      ),
      checkMedianError(
        await replayRecording(directory, `${name}-walk-steep`),
        'facingDeg',
        'truth_screen_azimuth_deg',
        facingErrorDeg
      ),
      checkStillCapture(await replayRecording(directory, `${name}-still`))
    )
  }
  return [
    ...checks,
    checkCalibratedTilt({ bumpDeg: 2 }, 90, 0.2),
    checkCalibratedTilt({ bumpDeg: 2, biasG: 0.02 }, 45, 0.7),
    checkCalibratedTilt({ bumpDeg: 2, biasG: 0.02 }, 90, 2),
  ]
}
