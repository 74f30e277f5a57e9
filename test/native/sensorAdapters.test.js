import * as Location from 'expo-location'
import { Accelerometer, Magnetometer } from 'expo-sensors'
import { Platform } from 'react-native'
import { readOnPanel, readPoint } from '../../instruments/readings'
import { cosDeg, sinDeg } from '../../solar/angles'
import { clock } from '../../services/clock'
import { location } from '../../services/location'
import { accelerometer, magnetometer } from '../../services/motion'
import { system } from '../../services/system'
import { findPosition } from '../../store/position'
import { watchSensors } from '../../store/sensors'

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}))

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: async () => true,
    requestPermissionsAsync: async () => ({ granted: true }),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  })
  return { Accelerometer: createSensor(), Magnetometer: createSensor() }
})

jest.useFakeTimers()

const SERVICES = { accelerometer, magnetometer, location, clock, system }
const SETUP = {
  target: { tiltDeg: 35, azimuthDeg: 180 },
  earth: { declinationDeg: 10 },
  calibrated: true,
}
const GRAVITY_SIGN = { android: 1, ios: -1 }[Platform.OS]

/** Emits a full window for a phone whose top points to magnetic `bearingDeg`, down a `tiltDeg` slope. */
function emitPose(bearingDeg, tiltDeg) {
  const [sin, cos] = [sinDeg(tiltDeg), cosDeg(tiltDeg)]
  const [forwardUt, downwardUt] = [20 * cosDeg(bearingDeg), 40]
  const [onAcceleration] = Accelerometer.addListener.mock.lastCall
  const [onField] = Magnetometer.addListener.mock.lastCall
  for (let index = 0; index < 10; index++) {
    onField({
      x: -20 * sinDeg(bearingDeg),
      y: forwardUt * cos + downwardUt * sin,
      z: forwardUt * sin - downwardUt * cos,
    })
    onAcceleration({ x: 0, y: -sin * GRAVITY_SIGN, z: cos * GRAVITY_SIGN })
  }
}

describe('watchSensors', () => {
  let sensorState, stopSensors, removeSubscription

  beforeEach(async () => {
    removeSubscription = jest.fn()
    Accelerometer.addListener.mockReturnValue({ remove: removeSubscription })
    Magnetometer.addListener.mockReturnValue({ remove: removeSubscription })
    Location.watchHeadingAsync.mockResolvedValue({ remove: removeSubscription })
    stopSensors = watchSensors(SERVICES, { compass: true, trueNorth: true }, (state) => {
      sensorState = state
    })
    await jest.advanceTimersByTimeAsync(0)
  })

  afterEach(() => stopSensors())

  test('samples at 20 Hz', () => {
    expect(Accelerometer.setUpdateInterval).toHaveBeenLastCalledWith(50)
  })

  describe.each([60, 250])('at magnetic bearing %d', (bearingDeg) => {
    test('Point reads magnetic until a true heading arrives', () => {
      emitPose(bearingDeg, 5)
      expect(readPoint(sensorState, SETUP).measurement).toMatchObject({
        measuredDeg: bearingDeg,
        targetDeg: 170,
        headingRef: 'magnetic',
      })
    })

    test('Point reads true after a heading event', () => {
      const [onHeading] = Location.watchHeadingAsync.mock.lastCall
      onHeading({ magHeading: bearingDeg, trueHeading: bearingDeg + 10, accuracy: 3 })
      emitPose(bearingDeg, 5)
      expect(readPoint(sensorState, SETUP).measurement).toMatchObject({
        measuredDeg: bearingDeg + 10,
        targetDeg: 180,
        headingRef: 'true',
      })
    })

    test('On panel reads tilt and facing', () => {
      emitPose(bearingDeg, 35)
      expect(readOnPanel(sensorState, SETUP)).toMatchObject({
        measurement: { measuredDeg: bearingDeg },
        tilt: { measuredDeg: 35 },
      })
    })
  })

  test('only Android follows the magnetometer between heading events', () => {
    const [onHeading] = Location.watchHeadingAsync.mock.lastCall
    onHeading({ magHeading: 60, trueHeading: 70, accuracy: 3 })
    emitPose(61, 0)
    expect(readPoint(sensorState, SETUP).measurement.measuredDeg).toBe(
      { android: 71, ios: 70 }[Platform.OS]
    )
  })

  test('a silent sensor clears the reading', async () => {
    emitPose(60, 0)
    await jest.advanceTimersByTimeAsync(1000)
    expect(sensorState).toMatchObject({ gravity: null, gravitySettled: false })
  })

  test('a heading error reports a missing compass', () => {
    const [, onError] = Location.watchHeadingAsync.mock.lastCall
    onError('Heading is unavailable')
    expect(sensorState.noCompass).toBe(true)
  })

  test('stopping removes all three subscriptions', () => {
    stopSensors()
    expect(removeSubscription).toHaveBeenCalledTimes(3)
  })
})

describe('findPosition', () => {
  beforeEach(() => Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }))

  test('returns the coordinates with their accuracy', async () => {
    const coords = { latitude: -33.92, longitude: 18.42, accuracy: 2400 }
    Location.getCurrentPositionAsync.mockResolvedValue({ coords })
    expect(await findPosition(SERVICES)).toEqual(coords)
  })

  test('rejects when permission is denied', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })
    await expect(findPosition(SERVICES)).rejects.toThrow('locationDenied')
  })

  test('times out after 20 s', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))
    const outcome = findPosition(SERVICES).catch((failure) => failure.reason)
    await jest.advanceTimersByTimeAsync(20_000)
    expect(await outcome).toBe('noFix')
  })
})
