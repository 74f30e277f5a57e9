import { RAD_PER_DEG } from '../solar/angles.js'
import { roundTo } from './math.js'
import { isPlainNumber, tidy } from './text.js'

// Every parser gives `{ value }`, or `{ error }` with what that error's message needs.

/** An unsigned number with either decimal mark. */
export const DECIMAL = '(?:\\d+(?:[.,]\\d*)?|[.,]\\d+)'

export const toNumber = (digits) => Number(digits.replace(',', '.'))

/** Written out in full, as a person would: never 1e-7. */
export const plainDigits = (value, mark = '.') =>
  (/e/.test(value) ? value.toFixed(12).replace(/\.?0+$/, '') : String(value)).replace('.', mark)

/** "1,250" is a thousand and more in one country, and one and a quarter in the next. */
export const looksGrouped = (digits) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)

const QUANTITY = /^([+-]?) ?([\d.,]+(?:[ ']\d[\d.,]*)*)(?:e([+-]\d\d?))? ?(\D*)$/i
const PLAIN = new RegExp(`^${DECIMAL}$`)
const GROUPED = /^[1-9]\d{0,2}([ '.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/

/**
 * A number from `min` to `max`, perhaps followed by one of `units` (lower-case name → factor).
 * `factor` applies to a bare number. `mark` is the writer's decimal mark, where that is known.
 */
export function parseNumber(text, { min, max, units = {}, factor = 1, mark }) {
  const normalizedText = isPlainNumber(text) ? text : tidy(text)
  if (normalizedText === '') return { error: 'empty' }
  const [, sign, digits = '', exponent = 0, unit] = QUANTITY.exec(normalizedText) ?? []
  const scale = unit ? units[unit.toLowerCase()] : factor
  const groupMark = PLAIN.test(digits) ? null : GROUPED.exec(digits)?.[1]
  if (groupMark === undefined || typeof scale !== 'number') return { error: 'notNumber' }
  if (looksGrouped(digits) && !digits.includes(mark) && max >= 1000 * scale) {
    return { error: 'twoReadings', whole: digits.replace(/\D/, ''), decimal: `${digits}0` }
  }
  const number = toNumber(sign + (groupMark ? digits.split(groupMark).join('') : digits))
  const value = roundTo(number * 10 ** exponent * scale, 9)
  return value >= min && value <= max ? { value } : { error: 'outOfRange', min, max }
}

const PITCH = new RegExp(`^(${DECIMAL}) ?(?:(?::|/|in) ?(${DECIMAL})|%)$`, 'i')

/** Degrees, or a roof pitch as rise over run: 6:12, 6/12, 6 in 12 or 50%. To a tenth of a degree. */
export function parseTilt(text) {
  const [, rise, run = '100'] = PITCH.exec(tidy(text)) ?? []
  const parsed = rise
    ? { value: Math.atan2(toNumber(rise), toNumber(run)) / RAD_PER_DEG }
    : parseNumber(text, { min: 0, max: 90, units: { '°': 1 } })
  return parsed.error ? parsed : { value: roundTo(parsed.value, 1) }
}

/** Degrees, or one of the sixteen `points` of the user's language. To a whole degree. */
export function parseBearing(text, points) {
  const point = points.indexOf(tidy(text).toUpperCase())
  const parsed =
    point >= 0
      ? { value: point * 22.5 }
      : parseNumber(text, { min: 0, max: 360, units: { '°': 1 } })
  return parsed.error ? parsed : { value: Math.round(parsed.value) % 360 }
}
