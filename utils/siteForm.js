import { AXES, parseCoordinate, parseCoordinatePair } from './coordinates.js'
import { plainDigits } from './numbers.js'
import { SITE_FIELDS } from './siteFields.js'

const FORM_FIELDS = [...Object.keys(SITE_FIELDS), 'mounting', 'locationSource']

export const isCoordinate = (name) => name in AXES

/** Numbers are written in full, so that saving an untouched field changes nothing. */
export const formTextsOf = (site, mark) =>
  Object.fromEntries(
    Object.entries(site)
      .filter(([name]) => FORM_FIELDS.includes(name))
      .map(([name, value]) => [name, typeof value === 'number' ? plainDigits(value, mark) : value])
  )

/** What a coordinate field holds as a pair, or null if it reads as a single coordinate. */
const pairIn = (texts, axis) =>
  parseCoordinate(texts[axis], axis).error === 'notCoordinate'
    ? parseCoordinatePair(texts[axis])
    : null

/** A pair in either coordinate field fills both. */
export function splitPair(texts, mark) {
  const pair = Object.keys(AXES)
    .map((axis) => pairIn(texts, axis))
    .find((found) => found && !found.error)
  return pair ? { ...texts, ...formTextsOf(pair, mark) } : texts
}

/** Returns `texts` with one field changed. A pasted pair is split at once, and a typed one on blur. */
export function setFieldText(texts, name, text, mark) {
  if (!isCoordinate(name)) return { ...texts, [name]: text }
  const nextTexts = { ...texts, [name]: text, locationSource: 'manual' }
  const isKeystroke = Math.abs(text.length - texts[name].length) === 1
  return isKeystroke ? nextTexts : splitPair(nextTexts, mark)
}

export function readForm(texts, mark) {
  const fields = { ...texts }
  const problems = {}
  for (const [name, parse] of Object.entries(SITE_FIELDS)) {
    const parsed = parse(texts[name], { mark })
    // For a short link or a pair out of range, the pair's own message names the cause better.
    const pair = isCoordinate(name) && pairIn(texts, name)
    if (parsed.error) problems[name] = pair?.error && pair.error !== 'notPair' ? pair : parsed
    fields[name] = parsed.value
  }
  return { fields, problems }
}
