import { rankSites } from '../../solar/ranking'
import { searchSites, sortSites } from '../../utils/siteOrder'

const createRecord = (name, yearlyYieldKwh, peakPowerKw = 1, status = 'fresh') => ({
  site: { name, peakPowerKw },
  result: yearlyYieldKwh ? { yearlyYieldKwh, status, inputs: { peakPowerKw } } : null,
})
const getNames = (records) => records.map(({ site }) => site.name)

const RECORDS = [
  createRecord('Hall 10', 9000, 10),
  createRecord('École Nord', 1500),
  createRecord('Hall 2', 2000, 1, 'stale'),
  createRecord('Große Straße'),
]

test.each([
  ['ECOLE', ['École Nord']],
  ['nord éco', ['École Nord']],
  ['strasse', ['Große Straße']],
  ['.*', []],
])('searching %j finds %j', (query, expected) => {
  expect(getNames(searchSites(RECORDS, query))).toEqual(expected)
})

test('sorting by name ignores accents and orders numbers by value', () => {
  expect(getNames(sortSites(RECORDS, 'name'))).toEqual([
    'École Nord',
    'Große Straße',
    'Hall 2',
    'Hall 10',
  ])
})

test('sorting by yield puts uncalculated sites last', () => {
  expect(getNames(sortSites(RECORDS, 'yield'))).toEqual([
    'Hall 10',
    'Hall 2',
    'École Nord',
    'Große Straße',
  ])
})

test.each([
  ['perKwp', [1500, 900]],
  ['yearly', [9000, 1500]],
])('ranking by %s is descending', (measure, expected) => {
  expect(rankSites(RECORDS, measure).ranked.map(({ value }) => value)).toEqual(expected)
})

test('the total excludes stale and uncalculated sites', () => {
  const { totalKwh, uncounted } = rankSites(RECORDS, 'yearly')
  expect(totalKwh).toBe(10_500)
  expect(getNames(uncounted)).toEqual(['Hall 2', 'Große Straße'])
})
