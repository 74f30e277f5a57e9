import { readFileSync } from 'node:fs'
import { getSiteYield } from '../../solar/siteYield'
import { readBackup } from '../../store/backupFile'
import backupSample from '../data/format-1/backup.json'
import storageSample from '../data/format-1/storage.json'
import { createMemoryStorage } from '../support/memoryStorage'
import { openTestStores } from '../support/testServices'

// Both samples hold the same data in format version 1. Never regenerate them: add a migration.

describe('version 1 storage', () => {
  let stores

  beforeEach(async () => {
    stores = await openTestStores({ storage: createMemoryStorage(storageSample) })
  })

  test('opens with every site, result and log', async () => {
    expect(await stores.backups.collect()).toMatchObject({
      entries: backupSample.sites,
      leftOut: 0,
    })
  })

  test('opens with its settings', () => {
    expect(stores.settings.getState()).toMatchObject(backupSample.settings)
  })

  test('opens with its calibration', () => {
    expect(stores.level.getState().calibration.normal).toEqual({ x: 0.02, y: -0.01, z: 0.99975 })
  })

  test('opens with a usable climate', async () => {
    const [record] = stores.sites.all()
    const siteYield = getSiteYield(record, await stores.climates.read(record.site))
    expect(siteYield.estimate(record.plan.roof).percentOfBest).toBeCloseTo(87.5, 0)
  })
})

test('a version 1 backup restores every site, result and log', async () => {
  const { backups } = await openTestStores()
  await backups.restore(readBackup(readFileSync('test/data/format-1/backup.json')))
  expect((await backups.collect()).entries).toMatchObject(backupSample.sites)
})
