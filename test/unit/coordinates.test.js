import * as fc from 'fast-check'
import en from '../../localization/en/common'
import { parseCoordinate, parseCoordinatePair, withHemisphere } from '../../utils/coordinates'
import { formTextsOf, readForm } from '../../utils/siteForm'
import fieldCases from '../data/cases/coordinate-fields.json'
import pairCases from '../data/cases/coordinate-pairs.json'
import { anyPosition } from '../support/arbitraries'

const isAccepted = ({ expected }) => expected !== null
const isRejected = ({ expected }) => expected === null

describe('parseCoordinate', () => {
  test.each(fieldCases.filter(isAccepted))(
    'reads $field "$input"',
    ({ field, input, expected }) => {
      expect(parseCoordinate(input, field)).toEqual({ value: expected })
    }
  )

  test.each(fieldCases.filter(isRejected))(
    'rejects $field "$input" with a known error',
    ({ field, input }) => {
      expect(Object.keys(en.problem)).toContain(parseCoordinate(input, field).error)
    }
  )
})

describe('parseCoordinatePair', () => {
  test.each(pairCases.filter(isAccepted))(
    'reads "$input"',
    ({ input, expected: [latitude, longitude] }) => {
      expect(parseCoordinatePair(input)).toEqual({ latitude, longitude })
    }
  )

  test.each(pairCases.filter(isRejected))('rejects "$input" with a known error', ({ input }) => {
    expect(Object.keys(en.problem)).toContain(parseCoordinatePair(input).error)
  })

  test.each([
    'Lon: 2.35 Lat: 48.85',
    '48.85\n2.35\n',
    '[48.85, 2.35]',
    '48.85 Nord 2.35 Ost',
    '４８．８５，２．３５',
  ])('reads %j as Paris', (input) => {
    expect(parseCoordinatePair(input)).toEqual({ latitude: 48.85, longitude: 2.35 })
  })

  test.each(['48.85 - 2.35', '48,85,2'])('rejects ambiguous %j', (input) => {
    expect(parseCoordinatePair(input)).toEqual({ error: 'twoPairs' })
  })

  test('reads any position with either decimal mark and any separator', () => {
    fc.assert(
      fc.property(
        anyPosition,
        fc.constantFrom('.', ','),
        fc.constantFrom(', ', '; ', ' ', '\t'),
        (position, decimalMark, separator) => {
          const text = `${position.latitude}${separator}${position.longitude}`.replaceAll(
            '.',
            decimalMark
          )
          expect(parseCoordinatePair(text)).toEqual({ ...position })
        }
      )
    )
  })
})

test.each([
  ['33.9', true, '-33.9'],
  ['-33.9', false, '33.9'],
  ['33.9 N', true, '-33.9'],
  ['', true, '-'],
])('the hemisphere switch turns %j (south: %s) into %j', (text, isSouth, expected) => {
  expect(withHemisphere(text, isSouth)).toBe(expected)
})

test.each(['.', ','])(
  'an unedited form keeps every digit with decimal mark "%s"',
  (decimalMark) => {
    const site = {
      name: 'Barn',
      latitude: 48.856613123,
      longitude: -0.0000001,
      peakPowerKw: 1.125,
      systemLossPct: 0,
    }
    expect(readForm(formTextsOf(site, decimalMark), decimalMark)).toEqual({
      fields: site,
      problems: {},
    })
  }
)
