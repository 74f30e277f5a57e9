import Papa from 'papaparse'
import { fileName } from '../../components/documents/fileName'
import { logsTable, sitesTable } from '../../components/documents/tables'
import { createFormat } from '../../localization/format'
import { createI18n, TEXTS } from '../../localization/i18n'
import { parseSiteTable } from '../../utils/siteTable'
import { createTiltMeasurement, INSTANT_PVGIS } from '../support/fixtures'
import { openTestStores } from '../support/testServices'

const SITES = [
  ['=1+1', -33.9, -0.0000001, 1.125, 0.3, 'building'],
  ["'=quoted", 0, 0, 1000, 0, 'free'],
  ['École; "Süd", 🌞', 48.856, 122.419, 0.1, 14.5, 'free'],
  ['Total', 48.856613123, -180, 12.5, 50, 'free'],
].map(([name, latitude, longitude, peakPowerKw, systemLossPct, mounting]) => ({
  name,
  latitude,
  longitude,
  peakPowerKw,
  systemLossPct,
  mounting,
}))

function createLocalizer(language) {
  const { t } = createI18n(language)
  return { t, format: createFormat(t, language) }
}

const parseFirstRow = (csv) => Papa.parse(csv, { header: true, delimiter: ',' }).data[0]

let entries

beforeAll(async () => {
  const { sites, results, logs, backups } = await openTestStores({ pvgis: INSTANT_PVGIS })
  const [siteId] = await sites.add(SITES)
  await results.calculate(siteId)
  await logs.add(siteId, [createTiltMeasurement(24.5, 25)], { row: 3, calibrated: true })
  entries = (await backups.collect()).entries
})

describe.each(Object.keys(TEXTS))('the sites CSV in %s', (language) => {
  test.each(['.', ','])('with decimal mark "%s" imports unchanged', (decimalMark) => {
    const bytes = new Uint8Array(
      Buffer.from(sitesTable(entries, createLocalizer(language), decimalMark))
    )
    expect(parseSiteTable(bytes)).toEqual({ sites: SITES, problems: [] })
  })
})

test('a formula is escaped and a negative number is not', () => {
  expect(parseFirstRow(sitesTable(entries, createLocalizer('en'), '.'))).toMatchObject({
    Name: "'=1+1",
    Latitude: '-33.9',
  })
})

test('a decimal comma comes with a byte order mark and semicolons', () => {
  expect(sitesTable(entries, createLocalizer('de'), ',')).toMatch(
    /^\ufeffName;Breitengrad;.*\r\n'=1\+1;-33,9;/
  )
})

test('the logs CSV has one row for each log', () => {
  expect(parseFirstRow(logsTable(entries, createLocalizer('en'), '.'))).toMatchObject({
    Site: "'=1+1",
    Row: '3',
    'Measured (°)': '24.5',
    'Difference (°)': '-0.5',
    Method: 'Level',
  })
})

test('a file name has no path separator or accent', () => {
  expect(fileName('../École/Süd', 'pdf', { now: () => Date.UTC(2027, 0, 7) })).toBe(
    'noonmark-ecole-sud-2027-01-07.pdf'
  )
})
