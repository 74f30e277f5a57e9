import { CARDINALS } from '../../solar/angles'
import { parseLength } from '../../utils/lengths'
import { parseBearing, parseTilt } from '../../utils/numbers'
import { SITE_FIELDS } from '../../utils/siteFields'

test.each([
  ['12,5', 12.5],
  [' 12.5 kWp ', 12.5],
  ['800 Wp', 0.8],
  ['3 kWc', 3],
  ['1 000', 1000],
  ['0.1', 0.1],
])('peak power %j is %d kWp', (text, expected) => {
  expect(SITE_FIELDS.peakPowerKw(text)).toEqual({ value: expected })
})

test.each([
  ['', 'empty'],
  ['0', 'outOfRange'],
  ['1001', 'outOfRange'],
  ['1,000', 'twoReadings'],
  ['5 kWh', 'notNumber'],
  ['0x10', 'notNumber'],
  ['5 constructor', 'notNumber'],
])('peak power %j fails with %s', (text, expected) => {
  expect(SITE_FIELDS.peakPowerKw(text).error).toBe(expected)
})

test.each([
  ['0', 0],
  ['14,5 %', 14.5],
  ['50', 50],
])('loss %j is %d percent', (text, expected) => {
  expect(SITE_FIELDS.systemLossPct(text)).toEqual({ value: expected })
})

test('the name limit counts code points, not UTF-16 units', () => {
  expect(SITE_FIELDS.name('🌞'.repeat(60))).toEqual({ value: '🌞'.repeat(60) })
})

test.each([
  ['x'.repeat(61), 'tooLong'],
  [' \t', 'empty'],
])('name %j fails with %s', (text, expected) => {
  expect(SITE_FIELDS.name(text).error).toBe(expected)
})

test.each([
  ['0', 0],
  ['25,5°', 25.5],
  ['6:12', 26.6],
  ['6 in 12', 26.6],
  ['12/12', 45],
  ['50%', 26.6],
])('tilt %j is %d degrees', (text, expected) => {
  expect(parseTilt(text)).toEqual({ value: expected })
})

test.each([
  ['0', 0],
  ['360', 0],
  ['247,6', 248],
  ['wsw', 248],
])('bearing %j is %d degrees', (text, expected) => {
  expect(parseBearing(text, CARDINALS)).toEqual({ value: expected })
})

test.each([
  ['172', 'metric', 172],
  ['1,72 m', 'metric', 172],
  ['1722 mm', 'metric', 172.2],
  [`5' 8"`, 'imperial', 68],
])('length %j in %s units is %d', (text, unitSystem, expected) => {
  expect(parseLength(text, unitSystem)).toEqual({ value: expected })
})

test('a length in metres without its unit is out of range', () => {
  expect(parseLength('1.72', 'metric').error).toBe('outOfRange')
})
