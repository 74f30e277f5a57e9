import { TextDecoder } from '@exodus/bytes/encoding.js'
import { detect } from 'chardet'
import Papa from 'papaparse'
import { BYTES_PER_MB, MAX_SITES, MAX_TABLE_MB } from './limits.js'
import { readSiteRow } from './siteRow.js'
import { readHeadings } from './tableHeadings.js'

const DELIMITERS = ['\t', ';', ',', '|']
const MAX_TITLE_ROWS = 30
const SAMPLE_BYTES = 1024
const TOTAL = /^((grand )?total(e|s|es)?|sum(me|a)?|somm[ae]|gesamt(summe|ergebnis)?):?$/i

const refused = (error, details) => ({ sites: [], problems: [{ error, ...details }] })
const tooLarge = () => refused('fileTooLarge', { max: MAX_TABLE_MB })
const isFilled = (cell) => cell.trim() !== ''

/** The delimiter is the one under which some row reads as headings. Rows above that are a title. */
function findHeader(text) {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse(text, { delimiter, preview: MAX_TITLE_ROWS }).data
    for (const [index, cells] of rows.entries()) {
      const columns = cells.length > 1 && readHeadings(cells)
      if (columns) return { delimiter, index, columns, cells }
    }
  }
  return null
}

/** The table's decimal mark, if its coordinates, which never have thousands, leave no doubt. */
function decimalMarkOf(rows, { columns: { latitude, longitude }, delimiter }) {
  const written = latitude
    ? rows.map(({ cells }) => cells[latitude.index] + cells[longitude.index])
    : []
  const marks = new Set(written.join('').match(/[.,]/g))
  if (delimiter === ';') marks.add(',')
  if (delimiter === ',') marks.add('.')
  return marks.size === 1 ? [...marks][0] : undefined
}

/** A total row has no `mounting`. An exported site always has one, even if it is named "Total". */
const isTotalRow = (site) => site && TOTAL.test(site.name) && !site.mounting

/** Returns the fields that `isTotalRow` needs, from a row whose other cells may be invalid. */
const readNameAndMounting = (cells, { name, mounting }) =>
  readSiteRow(cells, mounting ? { name, mounting } : { name }).site

/**
 * Sites from CSV or from rows pasted out of a spreadsheet. Each problem has an `error`, and the
 * `row` that a spreadsheet would show, unless it is about the whole table.
 */
export function parseSiteText(rawText) {
  if (rawText.length > MAX_TABLE_MB * BYTES_PER_MB) return tooLarge()
  const text = rawText.replace(/\r\n?/g, '\n')
  const header = findHeader(text)
  if (!header?.columns.name) return refused('noHeadings')
  const repeated = Object.values(header.columns).find((column) => column.repeated)
  if (repeated) return refused('repeatedColumn', { column: repeated.text })

  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter })
  // An open quote swallows the rows after it, so none of them can be trusted.
  if (errors.length > 0) return refused('openQuote', { row: errors[0].row + 1 })
  const rows = data
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some(isFilled) && String(cells) !== String(header.cells))
  if (rows.length === 0) return refused('noRows')
  if (rows.length > MAX_SITES) return refused('tooManySites', { max: MAX_SITES })

  const decimalMark = decimalMarkOf(rows, header)
  const table = { sites: [], problems: [] }
  for (const { cells, row } of rows) {
    const { site, problem } = readSiteRow(cells, header.columns, decimalMark)
    const isTotal = isTotalRow(site ?? readNameAndMounting(cells, header.columns))
    const addProblem = (details) => table.problems.push({ row, ...details })
    if (cells.slice(header.cells.length).some(isFilled)) addProblem({ error: 'extraCells' })
    else if (isTotal) addProblem({ error: 'totalRow' })
    else if (problem) addProblem(problem)
    else table.sites.push(site)
  }
  return table
}

/** As `parseSiteText`, from the bytes of a file. */
export function parseSiteTable(bytes) {
  if (bytes.length > MAX_TABLE_MB * BYTES_PER_MB) return tooLarge()
  // chardet takes 7 s a megabyte on Hermes, so it is shown the part around the first accent.
  const at = bytes.findIndex((byte) => byte > 127)
  const sample = bytes.subarray(Math.max(0, at - SAMPLE_BYTES), at + SAMPLE_BYTES)
  let text
  try {
    text = new TextDecoder(detect(sample)).decode(bytes)
  } catch {
    return refused('noHeadings')
  }
  return parseSiteText(text)
}
