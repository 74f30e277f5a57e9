import { readdirSync, readFileSync } from 'node:fs'
import { parseSiteTable, parseSiteText } from '../../utils/siteTable'
import expectedTable from '../data/cases/site-lists/expected.json'

const CASE_DIRECTORY = 'test/data/cases/site-lists'
const CASE_FILES = readdirSync(CASE_DIRECTORY).filter((name) => name !== 'expected.json')
const BARN = { name: 'Barn', latitude: 48.85, longitude: -2.35, peakPowerKw: 12.5 }

const parseCaseFile = (name) =>
  parseSiteTable(new Uint8Array(readFileSync(`${CASE_DIRECTORY}/${name}`)))

test.each(CASE_FILES)('%s gives the expected sites', (name) => {
  expect(parseCaseFile(name).sites).toEqual(expectedTable.sites)
})

test('rejected rows carry their spreadsheet row number and cause', () => {
  expect(parseCaseFile('two-bad-rows.csv').problems).toMatchObject([
    { row: 3, error: 'empty' },
    { row: 5, error: 'outOfRange' },
  ])
})

test.each([
  ['French headings', 'Nom;Latitude;Longitude;Puissance (kWc)\nBarn;48,85;-2,35;12,5'],
  ['Spanish headings', 'Potencia;Longitud;Latitud;Nombre\n12,5;-2,35;48,85;Barn'],
  ['Italian headings', 'NOME|LATITUDINE|LONGITUDINE|POTENZA\nBarn|48.85|-2.35|12.5'],
  [
    'a title and blank rows',
    'Roofs, 2027\n\nname\tlat\tlng\tkWp\n\t\t\t\nBarn\t48.85\t-2.35\t12.5\n\n',
  ],
  ['a sep= line', 'sep=;\nname;lat;lon;kwp\nBarn;48.85;-2.35;12.5'],
  ['CR line endings', 'name,lat,lon,kwp\rBarn,48.85,-2.35,12.5\r'],
  ['units in cells', 'name,lat,lon,power\nBarn,48.85° N,2.35° W,12500 Wp'],
  ['a unit in the heading', 'name,lat,lon,Power (Wp)\nBarn,48.85,-2.35,12500'],
  ['quoted decimal commas', 'name,lat,lon,kwp\nBarn,"48,85","-2,35","12,5"'],
  ['an unrelated yield column', 'name,lat,lon,kWh/kWp,kWp\nBarn,48.85,-2.35,950,12.5'],
])('reads a table with %s', (_, text) => {
  expect(parseSiteText(text)).toEqual({ sites: [BARN], problems: [] })
})

test.each([
  ['twoReadings', 'name\tcoordinates\tkwp\nBarn\t48.85, 2.35\t1,000'],
  ['extraCells', 'name,lat,lon\nBarn,48,85,2,35'],
  ['fraction', 'name,lat,lon,loss\nBarn,48.85,2.35,0.14'],
  ['longitudeFirst', 'name;lon/lat\nBarn;2.35, 48.85'],
  ['repeatedColumn', 'name,lat,lat,lon\nBarn,1,2,3'],
  ['openQuote', 'name,lat,lon\n"Barn,48.85,2.35\nShed,1,2'],
  ['noHeadings', 'Barn,48.85,2.35'],
  ['noRows', 'name,lat,lon\n'],
  ['tooManySites', `name,lat,lon\n${'Barn,1,2\n'.repeat(2001)}`],
])('reports %s and reads no site', (error, text) => {
  expect(parseSiteText(text)).toMatchObject({ sites: [], problems: [{ error }] })
})

test('a row that sums the columns is not a site', () => {
  expect(parseSiteText('name,lat,lon\nA,10,1\nB,20,2\nTotal,30,3').problems).toEqual([
    { row: 4, error: 'totalRow' },
  ])
})

test.each([
  ['a single site', 'A,10,1,5\nTotal,10,1,5'],
  ['a rejected row', 'A,10,1,5\nB,20,2,5\nC,30,3,invalid\nTotal,60,6,10'],
  ['averaged coordinates', 'A,10,1,5\nB,20,3,5\nTotal,15,2,10'],
])('a total row is not a site in a table with %s', (_, rows) => {
  expect(parseSiteText(`name,lat,lon,kwp\n${rows}`).problems.at(-1)?.error).toBe('totalRow')
})

test('rejects a file over 2 MB', () => {
  expect(parseSiteTable(new Uint8Array(2 * 1024 * 1024 + 1)).problems).toEqual([
    { error: 'fileTooLarge', max: 2 },
  ])
})

describe.each(['utf8', 'latin1'])('in %s', (encoding) => {
  test.each(['École', 'Südhof', 'Peñón', 'Città', 'Tromsø'])(
    'a single accent in %s survives',
    (name) => {
      const bytes = new Uint8Array(Buffer.from(`name,lat,lon\n${name},48.85,2.35\n`, encoding))
      expect(parseSiteTable(bytes).sites[0].name).toBe(name)
    }
  )
})

test('a total row without coordinates is reported as a total', () => {
  const { problems } = parseSiteText('Name;Lat;Lon;kWp\nBarn;50;3;9\nSumme;;;9')
  expect(problems).toEqual([{ row: 3, error: 'totalRow' }])
})

test('an invalid row named Total that has a mounting is reported by its own cause', () => {
  const { problems } = parseSiteText('name,lat,lon,mounting\nTotal,95,3,Open air')
  expect(problems).toMatchObject([{ row: 2, column: 'lat', error: 'outOfRange' }])
})
