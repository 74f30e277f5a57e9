import * as fc from 'fast-check'
import en from '../../localization/en/common'
import { CARDINALS } from '../../solar/angles'
import { readPvcalc } from '../../solar/pvgisReply'
import { readBackup } from '../../store/backupFile'
import { parseCoordinatePair } from '../../utils/coordinates'
import { Failure } from '../../utils/failure'
import { parseLength } from '../../utils/lengths'
import { parseBearing, parseTilt } from '../../utils/numbers'
import { SITE_FIELDS } from '../../utils/siteFields'
import { parseSiteTable, parseSiteText } from '../../utils/siteTable'
import backupSample from '../data/format-1/backup.json'
import { createPvcalcResponse } from '../support/fixtures'

const FUZZ_OPTIONS = { numRuns: 1500 }
const TOKENS = [
  ...'0123456789.,;:-+ \t°\'"%/NSEWOe',
  '48.85',
  '1e+99',
  'kWp',
  'geo:',
  'https://a.b/@',
  '%2',
  'lat ',
  'lon ',
]
const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...TOKENS) }),
  fc.string({ unit: 'binary' })
)

const TEXT_PARSERS = Object.entries({
  ...SITE_FIELDS,
  pair: parseCoordinatePair,
  tilt: parseTilt,
  bearing: (text) => parseBearing(text, CARDINALS),
  length: (text) => parseLength(text, 'imperial'),
  tableRow: (text) => parseSiteText(`name;lat;lon;kwp\nBarn;${text}`),
  tableHeading: (text) => parseSiteText(`name;lat;lon;${text}\nBarn;1;2;3`),
})

/** Asserts that every number in `output` is finite and that every error code has a message. */
function expectDisplayable(output) {
  for (const [key, value] of Object.entries(output)) {
    if (typeof value === 'number') expect(Number.isFinite(value)).toBe(true)
    if (key === 'error') expect(en.problem).toHaveProperty([value])
    if (value && typeof value === 'object') expectDisplayable(value)
  }
}

/** Generates copies of `json` in which one scalar is replaced by arbitrary JSON or arbitrary text. */
function generateMutations(json) {
  const scalars = [...json.matchAll(/(?<=":)(?:"[^"]*"|[^,{}[\]"]+)/g)]
  const anyReplacement = fc.oneof(
    fc.json({ maxDepth: 1 }),
    fc.constantFrom('1e999', '-1', '0', 'null'),
    fc.string()
  )
  return fc
    .tuple(fc.constantFrom(...scalars), anyReplacement)
    .map(
      ([match, replacement]) =>
        json.slice(0, match.index) + replacement + json.slice(match.index + match[0].length)
    )
}

describe.each(TEXT_PARSERS)('the %s parser', (_, parseText) => {
  test('returns displayable output for any text', () => {
    fc.assert(
      fc.property(anyText, (text) => expectDisplayable(parseText(text))),
      FUZZ_OPTIONS
    )
  })

  // Quadratic backtracking on a megabyte would take hours.
  test.each(['1', '1 ', '1,', ' ', "'", 'N'])('terminates on a megabyte of %j', (unit) => {
    expectDisplayable(parseText(`1${unit.repeat(1e6 / unit.length)}x1`))
  })
})

test('parseSiteTable returns displayable output for any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 80 }), (bytes) => {
      expectDisplayable(
        parseSiteTable(new Uint8Array([...Buffer.from('name,lat,lon\n'), ...bytes]))
      )
    })
  )
})

test.each([
  ['PVcalc reply', createPvcalcResponse().body, readPvcalc],
  ['backup', JSON.stringify(backupSample), (text) => readBackup(Buffer.from(text))],
])('a mutated %s is either valid or a Failure', (_, json, parseText) => {
  function parseOrGetError(text) {
    try {
      return parseText(text)
    } catch (error) {
      if (error instanceof Failure) return { error: error.reason }
      throw error
    }
  }
  fc.assert(
    fc.property(generateMutations(json), (text) => expectDisplayable(parseOrGetError(text))),
    FUZZ_OPTIONS
  )
})
