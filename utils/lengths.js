import { DECIMAL, parseNumber, toNumber } from './numbers.js'
import { tidy } from './text.js'

const INCH_CM = 2.54
const IN_CM = {
  mm: 0.1,
  cm: 1,
  m: 100,
  in: INCH_CM,
  '"': INCH_CM,
  ft: 12 * INCH_CM,
  "'": 12 * INCH_CM,
}

/** The range shuts out a length typed in the wrong unit, such as 1.7 or 1722 for 172 cm. */
export const LENGTH_UNITS = {
  metric: { symbol: 'cm', min: 20, max: 1000, decimals: 0, usual: 172 },
  imperial: { symbol: 'in', min: 8, max: 400, decimals: 1, usual: 68 },
}

const FEET_AND_INCHES = new RegExp(`^(\\d+) ?(?:'|ft) ?(${DECIMAL}) ?(?:"|in)?$`, 'i')

/** A panel's length in the system's own unit, unless the text names another. */
export function parseLength(text, system) {
  const { symbol, min, max } = LENGTH_UNITS[system]
  const [, feet, inches] = FEET_AND_INCHES.exec(tidy(text)) ?? []
  const units = Object.fromEntries(
    Object.entries(IN_CM).map(([name, cm]) => [name, cm / IN_CM[symbol]])
  )
  return parseNumber(feet ? `${feet * 12 + toNumber(inches)} in` : text, { min, max, units })
}
