import { readFileSync } from 'node:fs'
import { parseSiteTable } from '../../utils/siteTable'
import expectedTable from '../data/cases/site-lists/expected.json'

test.each(['clean.csv', 'excel-german-windows-1252.csv', 'excel-unicode-text.txt'])(
  '%s is decoded without a native TextDecoder',
  (name) => {
    const bytes = new Uint8Array(readFileSync(`test/data/cases/site-lists/${name}`))
    expect(parseSiteTable(bytes).sites).toEqual(expectedTable.sites)
  }
)
