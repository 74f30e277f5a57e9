import Papa from 'papaparse'
import { looksGrouped, plainDigits } from './numbers.js'

// A spreadsheet runs a cell that starts like this as a formula, unless an apostrophe comes first.
const FORMULA = /^'*[=+\-@\t\r]/

const guardText = (text) => (FORMULA.test(text) ? `'${text}` : text)

/** Undoes what an export did to keep this text from being run. */
export const unguardText = (text) => (text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text)

function numberText(value, mark) {
  const digits = plainDigits(value, mark)
  return looksGrouped(digits) ? `${digits}0` : digits
}

/**
 * Rows of texts, numbers and nulls as a file for a spreadsheet that uses this decimal mark. Excel
 * expects semicolons with decimal commas, and needs the byte order mark to read UTF-8.
 */
export function writeCsv(rows, mark) {
  const cell = (value) =>
    typeof value === 'number' ? numberText(value, mark) : guardText(value ?? '')
  const cells = rows.map((row) => row.map(cell))
  return `\ufeff${Papa.unparse(cells, { delimiter: mark === ',' ? ';' : ',' })}\r\n`
}
