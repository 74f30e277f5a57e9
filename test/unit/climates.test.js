import { makeTypicalYear } from '../../dev/standIns/typicalYear'
import { NAIROBI, PARIS, SYDNEY } from '../support/fixtures'
import { openTestStores } from '../support/testServices'

async function openCalculatedSite(siteFields, controls) {
  const stores = await openTestStores({ controls })
  const [siteId] = await stores.sites.add([siteFields])
  await stores.results.calculate(siteId)
  return { ...stores, siteId }
}

const countDownloads = (phone) =>
  phone.output.getState().requests.filter(({ endpoint }) => endpoint === 'tmy').length
const getClimateKeys = (storage) =>
  [...storage.entries.keys()].filter((key) => key.includes(':climate:'))

afterEach(() => jest.useRealTimers())

test.each([
  [{ peakPowerKw: 4 }, 1],
  [{ longitude: 2.4 }, 2],
])('after editing %j there have been %d downloads', async (fields, expected) => {
  const { climates, sites, siteId, phone } = await openCalculatedSite(PARIS)
  await climates.prepare(siteId)
  await sites.edit(siteId, fields)
  await climates.prepare(siteId)
  expect(countDownloads(phone)).toBe(expected)
})

test('deleting a site deletes its climate', async () => {
  const { climates, sites, siteId, storage } = await openCalculatedSite(PARIS)
  await climates.prepare(siteId)
  expect(getClimateKeys(storage)).toHaveLength(1)
  await sites.remove([siteId])
  expect(getClimateKeys(storage)).toEqual([])
})

test('a duplicated site reuses the climate', async () => {
  const { climates, sites, siteId, phone } = await openCalculatedSite(PARIS)
  await climates.prepare(siteId)
  await climates.prepare(await sites.duplicate(siteId, 'Copy'))
  expect(countDownloads(phone)).toBe(1)
})

test('a failed download leaves the result fresh', async () => {
  const { climates, sites, siteId } = await openCalculatedSite(PARIS, { pvgis: 'no climate' })
  expect(await climates.prepare(siteId)).toMatchObject({ reason: 'serviceFault' })
  expect(sites.get(siteId).result.status).toBe('fresh')
})

test.each([
  ['HTML', () => '<html></html>'],
  ['the year of another location', () => JSON.stringify(makeTypicalYear(SYDNEY))],
  [
    'a non-numeric irradiance',
    () => JSON.stringify(makeTypicalYear(PARIS)).replace('"G(h)":0', '"G(h)":null'),
  ],
])('a response with %s is not stored', async (_, createBody) => {
  const { climates, sites, storage } = await openTestStores({
    pvgis: { get: async () => ({ status: 200, body: createBody() }) },
  })
  const [siteId] = await sites.add([PARIS])
  expect(await climates.prepare(siteId)).toMatchObject({ reason: 'badReply' })
  expect(getClimateKeys(storage)).toEqual([])
})

test('condensing waits until no alignment screen is active', async () => {
  const { climates, activity, siteId, storage } = await openCalculatedSite(PARIS)
  jest.useFakeTimers()
  const closeDial = activity.openDial(siteId)
  climates.prepare(siteId)
  await jest.advanceTimersByTimeAsync(5000)
  expect(getClimateKeys(storage)).toEqual([])
  closeDial()
  await jest.advanceTimersByTimeAsync(1000)
  expect(getClimateKeys(storage)).toHaveLength(1)
})

describe('a tropical site with clear mornings', () => {
  let stores

  beforeEach(async () => {
    stores = await openCalculatedSite(NAIROBI, { pvgis: 'clear mornings' })
    await stores.climates.prepare(stores.siteId)
  })

  test('faces east once its climate is checked', () => {
    expect(stores.sites.get(stores.siteId).result.cardinal).toBe('E')
  })

  test('still faces east after a recalculation', async () => {
    await stores.results.calculate(stores.siteId)
    expect(stores.sites.get(stores.siteId).result.cardinal).toBe('E')
  })
})
