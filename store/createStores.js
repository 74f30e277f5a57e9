import { createActivity } from './activity'
import { createBackups } from './backups'
import { createBatch } from './batch'
import { createClimates } from './climates'
import { createLevel } from './level'
import { createLogs } from './logs'
import { createResults } from './results'
import { createScheduler } from './scheduler'
import { createSettings } from './settings'
import { createSites } from './sites'
import { createUpkeep } from './upkeep'
import { createVault } from './vault'
import { createWriteQueue } from './writeQueue'

/** Builds the app's state on the services that it is handed. Each part uses only those above it. */
export function createStores(services) {
  const stores = { services, vault: createVault(services.storage), queue: createWriteQueue() }
  stores.settings = createSettings(stores)
  stores.level = createLevel(stores)
  stores.sites = createSites(stores)
  stores.logs = createLogs(stores)
  stores.activity = createActivity(stores)
  stores.scheduler = createScheduler(stores)
  stores.results = createResults(stores)
  stores.climates = createClimates(stores)
  stores.batch = createBatch(stores)
  stores.backups = createBackups(stores)
  stores.upkeep = createUpkeep(stores)
  return stores
}
