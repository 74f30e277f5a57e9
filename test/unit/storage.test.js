import { logsKey, SETTINGS_KEY, siteKey } from '../../store/format'
import { createTiltMeasurement, generateSites, PARIS, SYDNEY } from '../support/fixtures'
import { createMemoryStorage, dumpStorage } from '../support/memoryStorage'
import { openTestStores } from '../support/testServices'

const MEASUREMENT = createTiltMeasurement(30.5, 30)

let stores, storage, parisId, sydneyId

const addLogs = (logCount = 1, row = 1) =>
  stores.logs.add(parisId, Array(logCount).fill(MEASUREMENT), { row, calibrated: false })
const getSiteNames = () => stores.sites.all().map(({ site }) => site.name)

async function restartApp() {
  stores = await openTestStores({ storage })
}

beforeEach(async () => {
  storage = createMemoryStorage()
  for (const method of ['read', 'readMany', 'write', 'remove']) jest.spyOn(storage, method)
  await restartApp()
  parisId = (await stores.sites.add([PARIS]))[0]
  sydneyId = (await stores.sites.add([SYDNEY]))[0]
  await addLogs()
})

test('a start reads no logs', async () => {
  jest.clearAllMocks()
  await restartApp()
  expect([storage.read.mock.calls, storage.readMany.mock.calls].flat(3)).toEqual([
    siteKey(parisId),
    siteKey(sydneyId),
  ])
})

test('concurrent log writes are all stored, in order', async () => {
  await Promise.all([addLogs(1, 2), addLogs(1, 3), addLogs(1, 4)])
  await restartApp()
  expect((await stores.logs.read(parisId)).map(({ row }) => row)).toEqual([1, 2, 3, 4])
})

test('a failed write rejects and leaves the state unchanged', async () => {
  storage.write.mockRejectedValueOnce(new Error('SQLITE_FULL'))
  await expect(stores.sites.edit(parisId, { name: 'Renamed' })).rejects.toMatchObject({
    reason: 'writeFailed',
  })
  expect(getSiteNames()).toEqual([PARIS.name, SYDNEY.name])
})

describe('deletion', () => {
  test('removes the site key before its logs', async () => {
    await stores.sites.remove([parisId])
    expect(storage.remove.mock.calls).toEqual([[[siteKey(parisId)]], [[logsKey(parisId)]]])
  })

  test('is completed by the next start after an interruption', async () => {
    storage.entries.delete(siteKey(parisId))
    await restartApp()
    expect(await storage.keys()).toEqual([siteKey(sydneyId)])
  })

  test('of all data removes every key', async () => {
    await stores.settings.set('tone', true)
    await stores.upkeep.deleteAll()
    expect(dumpStorage(storage)).toEqual({})
  })

  test('of all data removes exported files', async () => {
    const clearFiles = jest.spyOn(stores.services.files, 'clear')
    await stores.upkeep.deleteAll()
    expect(clearFiles).toHaveBeenCalledTimes(1)
  })
})

describe('a corrupt record', () => {
  test('leaves the other sites usable and is reported', async () => {
    storage.entries.set(siteKey(parisId), '{"version":1')
    await restartApp()
    expect(getSiteNames()).toEqual([SYDNEY.name])
    expect([...stores.vault.getState().unreadable]).toEqual([[siteKey(parisId), 'damaged']])
  })

  test('of a site keeps that site’s logs in storage', async () => {
    storage.entries.set(siteKey(parisId), '{"version":2}')
    await restartApp()
    expect(await storage.keys()).toContain(logsKey(parisId))
  })

  test.each([
    ['logs', () => logsKey(parisId), () => addLogs()],
    ['settings', () => SETTINGS_KEY, () => stores.settings.set('tone', true)],
  ])('of %s is never overwritten', async (_, getKey, runWrite) => {
    storage.entries.set(getKey(), 'corrupt')
    await restartApp()
    await expect(runWrite()).rejects.toMatchObject({ reason: 'unreadable' })
    expect(storage.entries.get(getKey())).toBe('corrupt')
  })
})

describe('a failed read', () => {
  beforeEach(async () => {
    storage.readMany.mockRejectedValueOnce(new Error('I/O error'))
    storage.read.mockRejectedValueOnce(new Error('I/O error'))
    await restartApp()
  })

  test('is recovered by a retry', async () => {
    expect(getSiteNames()).toEqual([SYDNEY.name])
    await stores.upkeep.retry()
    expect(getSiteNames()).toEqual([PARIS.name, SYDNEY.name])
  })

  test('does not make the record discardable', async () => {
    await stores.upkeep.discardDamaged()
    expect(await storage.keys()).toContain(siteKey(parisId))
  })
})

test('settings are not overwritten when the key list could not be read', async () => {
  await stores.settings.set('tiltToleranceDeg', 2)
  jest.spyOn(storage, 'keys').mockRejectedValueOnce(new Error('I/O error'))
  await restartApp()
  await expect(stores.settings.set('tone', true)).rejects.toMatchObject({ reason: 'unreadable' })
})

describe('limits', () => {
  test('site 2,001 is rejected', async () => {
    await stores.sites.add(generateSites(1998))
    await expect(stores.sites.add([PARIS])).rejects.toMatchObject({ reason: 'tooManySites' })
  })

  test('log 2,001 of a site is rejected', async () => {
    await addLogs(1999)
    await expect(addLogs()).rejects.toMatchObject({ reason: 'siteLogsFull' })
  })
})
