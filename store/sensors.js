import { gravityFrom, readHeading } from '../instruments/platforms'
import { createSmoother, SAMPLE_INTERVAL_MS } from '../instruments/smoothing'
import { length } from '../instruments/vector'

/** Three samples at the 5 Hz of a phone that refuses the fast rate. */
const QUIET_MS = 600

/** Averages a sensor, and forgets its samples when it goes quiet. */
function follow(sensor, clock, convert, onChange) {
  const smoother = createSmoother()
  let empty = false
  let clearTimer = null
  const stop = sensor.watch(SAMPLE_INTERVAL_MS, (sample) => {
    // iOS gives a field of zero until its magnetometer is calibrated.
    empty = !(length(sample) > 0)
    if (empty) smoother.clear()
    else smoother.add(convert(sample))
    clearTimer?.()
    clearTimer = clock.after(QUIET_MS, () => {
      smoother.clear()
      onChange?.()
    })
    onChange?.()
  })
  return {
    ...smoother,
    isEmpty: () => empty,
    stop() {
      stop()
      clearTimer?.()
    },
  }
}

/**
 * Runs the sensors until the returned function is called, and reports their state once for each
 * accelerometer sample. `compass` adds the magnetometer. `trueNorth`, a boolean or a promise of
 * one, adds the system's heading.
 */
export function watchSensors(services, { compass, trueNorth }, onState) {
  const { accelerometer, magnetometer, location, clock } = services
  const { platform } = services.system
  const facts = { heading: null, tiltProblem: null }
  let [gravity, field, stopHeading] = []
  let compassFailed = false
  let stopped = false

  function report() {
    if (stopped) return
    const average = field?.average() ?? null
    onState({
      ...facts,
      gravity: gravity?.average() ?? null,
      gravitySettled: gravity?.isFull() ?? false,
      field: average,
      fieldSettled: field?.isFull() ?? false,
      fieldUncalibrated: field?.isEmpty() ?? false,
      noCompass: compassFailed && !average && facts.heading?.trueDeg == null,
      latest: { gravity: gravity?.latest() ?? null, field: field?.latest() ?? null },
    })
  }

  function failTilt(problem) {
    facts.tiltProblem = problem
    report()
  }

  function failCompass() {
    compassFailed = true
    facts.heading = null
    report()
  }

  async function startGravity() {
    if (!(await accelerometer.isAvailable())) return failTilt('noTiltSensor')
    if (!(await accelerometer.requestPermission())) return failTilt('motionDenied')
    if (stopped) return
    gravity = follow(accelerometer, clock, (sample) => gravityFrom(sample, platform), report)
  }

  async function startField() {
    if (!(await magnetometer.isAvailable())) return failCompass()
    if (!stopped) field = follow(magnetometer, clock, (sample) => sample)
  }

  async function startHeading() {
    if (!(await trueNorth) || stopped) return
    const onHeading = (event) => (facts.heading = readHeading(event, platform))
    stopHeading = await location.watchHeading(onHeading, failCompass)
    if (stopped) stopHeading()
  }

  startGravity().catch(() => failTilt('noTiltSensor'))
  if (compass) startField().catch(failCompass)
  // Without the system's heading, the reading stays magnetic and says so.
  if (compass) startHeading().catch(() => {})

  return () => {
    stopped = true
    gravity?.stop()
    field?.stop()
    stopHeading?.()
  }
}
