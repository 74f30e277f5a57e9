import { summarizeRows } from '../../instruments/rows'
import { createBearingMeasurement, createTiltMeasurement } from '../support/fixtures'

const TARGET = { tiltDeg: 30, azimuthDeg: 0 }
const createTiltLog = (row, measuredDeg = 30) => ({
  ...createTiltMeasurement(measuredDeg, 30),
  row,
})
const createBearingLog = (row) => ({ ...createBearingMeasurement(1, 0), row })

test('a row shows its latest log of each kind', () => {
  expect(
    summarizeRows([createTiltLog(1, 29.5), createTiltLog(1, 30.2)], TARGET)[0].tilt.measuredDeg
  ).toBe(30.2)
})

test('a row is done only with both angles', () => {
  const rows = summarizeRows([createTiltLog(1), createBearingLog(1), createTiltLog(2)], TARGET)
  expect(rows.map(({ done }) => done)).toEqual([true, false])
})

test('a skipped row number is listed as missing', () => {
  expect(summarizeRows([createTiltLog(1), createTiltLog(3)], TARGET)[1]).toEqual({
    row: 2,
    tilt: null,
    azimuth: null,
    done: false,
  })
})

test('logs are compared with the current target', () => {
  expect(summarizeRows([createTiltLog(1)], { ...TARGET, tiltDeg: 35 })[0].tilt).toMatchObject({
    deltaDeg: -5,
    within: false,
  })
})

test('a magnetic log is converted to true north', () => {
  const log = {
    ...createBearingMeasurement(28, 27),
    headingRef: 'magnetic',
    declinationDeg: -27,
    row: 1,
  }
  expect(summarizeRows([log], TARGET)[0].azimuth).toMatchObject({ measuredDeg: 1, within: true })
})
