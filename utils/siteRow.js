import { parseCoordinatePair } from './coordinates.js'
import { unguardText } from './csv.js'
import { PEAK_POWER, SITE_FIELDS, SYSTEM_LOSS } from './siteFields.js'
import { fold } from './text.js'

const BLANK = /^(|[-–—]|n\/?a|null)$/i
const OPTIONAL = ['peakPowerKw', 'systemLossPct', 'mounting']

const MOUNTING_WORDS = {
  building: /^(building|built|in.?roof|indach|in.? dach)|integr/,
  free: /free|open|rack|ground|libre|frei|aufdach|liber|apert/,
}

/** A spreadsheet keeps 14% as 0.14, and writes it so once the cell has lost its format. */
export const mayBeFraction = (loss) => loss > 0 && loss * 100 <= SYSTEM_LOSS.max

const CELL_READERS = {
  ...SITE_FIELDS,

  name: (text) => SITE_FIELDS.name(unguardText(text)),

  coordinates(text, { parts }) {
    const [first] = parts.filter((part) => /^(lat|lon|lng)/.test(part))
    if (first && !first.startsWith('lat')) return { error: 'longitudeFirst' }
    const pair = parseCoordinatePair(text)
    return pair.error ? pair : { value: pair }
  },

  peakPowerKw(text, { parts }, mark) {
    const factor = parts.map((part) => PEAK_POWER.units[part]).find(Boolean)
    return SITE_FIELDS.peakPowerKw(text, { factor, mark })
  },

  systemLossPct(text) {
    const loss = SITE_FIELDS.systemLossPct(text)
    return mayBeFraction(loss.value) && !text.includes('%') ? { error: 'fraction' } : loss
  },

  mounting(text) {
    const value = Object.keys(MOUNTING_WORDS).find((key) => MOUNTING_WORDS[key].test(fold(text)))
    return value ? { value } : { error: 'notMounting' }
  },
}

/** One row of cells as `{ site }`, or as `{ problem }` for its first cell that cannot be read. */
export function readSiteRow(cells, columns, mark) {
  const site = {}
  for (const [field, column] of Object.entries(columns)) {
    const text = (cells[column.index] ?? '').trim()
    if (OPTIONAL.includes(field) && BLANK.test(text)) continue
    const { value, ...problem } = CELL_READERS[field](text, column, mark)
    if (problem.error) return { problem: { ...problem, column: column.text, text } }
    Object.assign(site, field === 'coordinates' ? value : { [field]: value })
  }
  return { site }
}
