import { readBackup } from '../../store/backupFile'
import { MAX_LOGS, MAX_NAME_LENGTH, MAX_SITES } from '../../utils/limits'
import {
  createBearingMeasurement,
  createTiltMeasurement,
  INSTANT_PVGIS,
  PARIS,
  SYDNEY,
} from '../support/fixtures'
import { createMemoryStorage, dumpStorage } from '../support/memoryStorage'
import { buildStorageEntries } from '../support/seedStorage'
import { openTestStores } from '../support/testServices'

const collectEntries = async ({ backups }) => (await backups.collect()).entries
const createBackupText = async (stores) => stores.backups.write(await collectEntries(stores))
const parseBackupText = (text) => readBackup(Buffer.from(text))

let source, siteId, backupText

const restoreInto = (stores) => stores.backups.restore(parseBackupText(backupText))

beforeEach(async () => {
  const entries = await buildStorageEntries({
    sites: [PARIS, SYDNEY],
    rowCount: 2,
    calibrated: true,
    settings: { tiltToleranceDeg: 2 },
  })
  source = await openTestStores({ storage: createMemoryStorage(entries) })
  siteId = source.sites.all()[0].site.id
  backupText = await createBackupText(source)
})

describe('on another phone', () => {
  let destination

  beforeEach(async () => {
    destination = await openTestStores()
    await restoreInto(destination)
  })

  test('every site, result and log is restored', async () => {
    expect(await collectEntries(destination)).toEqual(await collectEntries(source))
  })

  test('the settings are restored', () => {
    expect(destination.settings.getState().tiltToleranceDeg).toBe(2)
  })

  test('the level calibration is not restored', () => {
    expect(destination.level.getState().calibration).toBeNull()
  })

  test('a second restore changes nothing', async () => {
    const entriesBefore = dumpStorage(destination.storage)
    await restoreInto(destination)
    expect(dumpStorage(destination.storage)).toEqual(entriesBefore)
  })
})

test('a restore keeps a newer edit', async () => {
  await source.sites.edit(siteId, { name: 'Renamed' })
  await restoreInto(source)
  expect(source.sites.get(siteId).site.name).toBe('Renamed')
})

test('a restore keeps a newer log', async () => {
  await source.logs.add(siteId, [createTiltMeasurement(37, 37)], { row: 3, calibrated: true })
  await restoreInto(source)
  expect((await source.logs.read(siteId)).map(({ row }) => row)).toEqual([1, 1, 2, 2, 3])
})

test('a preview writes nothing', async () => {
  const { backups, storage } = await openTestStores()
  expect(await backups.preview(parseBackupText(backupText))).toMatchObject({
    newSites: 2,
    newLogs: 4,
  })
  expect(dumpStorage(storage)).toEqual({})
})

test.each([1, 2, 3])(
  'a restore interrupted at write %d completes when repeated',
  async (failingWrite) => {
    const storage = createMemoryStorage()
    let writeCount = 0
    const write = (pairs) =>
      ++writeCount === failingWrite ? Promise.reject(new Error('I/O error')) : storage.write(pairs)
    await expect(
      restoreInto(await openTestStores({ storage: { ...storage, write } }))
    ).rejects.toThrow('writeFailed')
    await restoreInto(await openTestStores({ storage }))

    const uninterrupted = await openTestStores()
    await restoreInto(uninterrupted)
    expect(dumpStorage(storage)).toEqual(dumpStorage(uninterrupted.storage))
  }
)

test.each([
  ['notBackup', () => 'name,lat,lon'],
  ['backupCut', (text) => text.slice(0, -20)],
  ['backupNewer', (text) => text.replace('"version":1', '"version":2')],
  ['backupDamaged', (text) => text.replace('"latitude":48.85', '"latitude":95')],
  ['fileTooLarge', () => Buffer.alloc(50 * 1024 * 1024 + 1)],
])('an invalid file fails with %s', (reason, corruptText) => {
  expect(() => parseBackupText(corruptText(backupText))).toThrow(reason)
})

describe('at the site and log limits', () => {
  let fullStores, siteIds

  beforeAll(async () => {
    // JSON escapes a lone surrogate to six bytes, the most that one character can take.
    const largestSite = {
      name: '\ud800'.repeat(MAX_NAME_LENGTH),
      latitude: -100 / 3,
      longitude: -400 / 3,
      peakPowerKw: 1000 / 3,
      systemLossPct: 100 / 3,
      mounting: 'building',
    }
    const largestMeasurement = {
      ...createBearingMeasurement(340, 350),
      headingRef: 'magnetic',
      declinationDeg: -179,
      method: 'shadow',
      toleranceDeg: 10,
    }
    fullStores = await openTestStores({ pvgis: INSTANT_PVGIS })
    siteIds = await fullStores.sites.add(Array(MAX_SITES).fill(largestSite))
    for (const id of siteIds) {
      await fullStores.results.calculate(id)
      await fullStores.sites.setTarget(id, { tiltDeg: 26.6, azimuthDeg: 359 }, 'pending')
      await fullStores.logs.add(id, Array(MAX_LOGS / MAX_SITES).fill(largestMeasurement), {
        row: null,
        calibrated: false,
      })
    }
  })

  test('the backup can be read back', async () => {
    expect(parseBackupText(await createBackupText(fullStores)).sites).toHaveLength(MAX_SITES)
  })

  test('one more log is rejected', async () => {
    await expect(
      fullStores.logs.add(siteIds[0], [createTiltMeasurement(1, 1)], { row: 1, calibrated: true })
    ).rejects.toThrow('logsFull')
  })
})
