import { fieldIn, gravityIn } from '../../dev/standIns/pose'
import { readOnPanel, readPoint, readSurface, readTilt } from '../../instruments/readings'

const CAPE_TOWN_FIELD = { declinationDeg: -27, dipDeg: -64, strengthUt: 25 }
const SETUP = {
  target: { tiltDeg: 30, azimuthDeg: 0 },
  tiltToleranceDeg: 1,
  azimuthToleranceDeg: 3,
  earth: CAPE_TOWN_FIELD,
  calibrated: true,
}

const createSensorState = (pose, overrides) => ({
  gravity: gravityIn({ headingDeg: 0, ...pose }),
  field: fieldIn({ headingDeg: 0, ...pose }, CAPE_TOWN_FIELD),
  gravitySettled: true,
  fieldSettled: true,
  heading: { trueDeg: null, declinationDeg: -27 },
  ...overrides,
})
const getLoggableKinds = ({ loggable }) => loggable.map(({ kind }) => kind)

test('tilt is not loggable until the averaging window is full', () => {
  expect(
    readTilt(createSensorState({ tiltDeg: 30 }, { gravitySettled: false }), SETUP)
  ).toMatchObject({ obstacle: 'settling', loggable: [] })
})

describe('Point', () => {
  test('reads a true bearing when the system reports declination', () => {
    expect(
      readPoint(createSensorState({ tiltDeg: 0, headingDeg: 60 }), SETUP).measurement
    ).toMatchObject({ measuredDeg: 60, targetDeg: 0, headingRef: 'true' })
  })

  test('converts the target to magnetic without a system heading', () => {
    expect(
      readPoint(createSensorState({ tiltDeg: 0 }, { heading: null }), SETUP).loggable
    ).toMatchObject([{ measuredDeg: 27, targetDeg: 27, headingRef: 'magnetic' }])
  })

  test.each([16, 180])('is blocked at %d° of tilt', (tiltDeg) => {
    expect(readPoint(createSensorState({ tiltDeg }), SETUP)).toMatchObject({
      obstacle: 'notLevel',
      loggable: [],
    })
  })

  test('records interference without blocking', () => {
    const field = fieldIn({ tiltDeg: 0, headingDeg: 0 }, { ...CAPE_TOWN_FIELD, strengthUt: 40 })
    expect(readPoint(createSensorState({ tiltDeg: 0 }, { field }), SETUP).loggable).toMatchObject([
      { disturbed: true },
    ])
  })
})

describe('On panel', () => {
  test.each([10, 45, 90, 92])('reads the facing of a %d° panel', (tiltDeg) => {
    expect(
      readOnPanel(createSensorState({ tiltDeg, headingDeg: 250, spinDeg: 130 }), SETUP).measurement
        .measuredDeg
    ).toBe(250)
  })

  test.each([
    [30, ['azimuth', 'tilt']],
    [35, ['azimuth']],
  ])('at %d° logs %j', (tiltDeg, expected) => {
    expect(getLoggableKinds(readOnPanel(createSensorState({ tiltDeg }), SETUP))).toEqual(expected)
  })

  test.each([
    ['tooFlat', 9, true],
    ['faceDown', 150, true],
    ['uncalibrated', 30, false],
  ])('is blocked as %s', (obstacle, tiltDeg, calibrated) => {
    expect(readOnPanel(createSensorState({ tiltDeg }), { ...SETUP, calibrated })).toMatchObject({
      obstacle,
      loggable: [],
    })
  })
})

test.each([
  [25, { tiltDeg: 25, azimuthDeg: 248 }],
  [5, { tiltDeg: 5 }],
])('measuring a %d° roof gives %j', (tiltDeg, expected) => {
  expect(readSurface(createSensorState({ tiltDeg, headingDeg: 248 }), SETUP).plane).toEqual(
    expected
  )
})
