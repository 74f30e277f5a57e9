import { parseCoordinate } from './coordinates.js'
import { MAX_NAME_LENGTH } from './limits.js'
import { parseNumber } from './numbers.js'

// "Wc" is the French watt-crête.
const withPeakSuffixes = (name, factor) => ['', 'p', 'c'].map((suffix) => [name + suffix, factor])

export const PEAK_POWER = {
  min: 0.1,
  max: 1000,
  units: Object.fromEntries([
    ...withPeakSuffixes('kw', 1),
    ...withPeakSuffixes('w', 0.001),
    ...withPeakSuffixes('mw', 1000),
  ]),
}

export const SYSTEM_LOSS = { min: 0, max: 50, units: { '%': 1 } }

export const MOUNTINGS = ['free', 'building']

function parseName(text) {
  const value = text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u200b]+/g, ' ')
    .trim()
  if (value === '') return { error: 'empty' }
  return [...value].length > MAX_NAME_LENGTH
    ? { error: 'tooLong', max: MAX_NAME_LENGTH }
    : { value }
}

/** How each typed part of a site is read, in the form and in an imported table alike. */
export const SITE_FIELDS = {
  name: parseName,
  latitude: (text) => parseCoordinate(text, 'latitude'),
  longitude: (text) => parseCoordinate(text, 'longitude'),
  peakPowerKw: (text, hints) => parseNumber(text, { ...PEAK_POWER, ...hints }),
  systemLossPct: (text) => parseNumber(text, SYSTEM_LOSS),
}
