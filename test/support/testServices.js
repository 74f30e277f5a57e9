import { createPhone } from '../../dev/standIns/phone'
import { createStandIns } from '../../dev/standIns/services'
import { clock } from '../../services/clock'
import { createStores } from '../../store/createStores'
import { createTestId } from './fixtures'
import { createMemoryStorage } from './memoryStorage'

/**
 * Returns `{ phone, services }`: the dev stand-ins on in-memory storage.
 * `controls` presets the simulated phone, and every other option replaces one service.
 */
export function createTestServices({
  controls,
  storage = createMemoryStorage(),
  ...overrides
} = {}) {
  const phone = createPhone({ latencyMs: 0, ...controls })
  const services = createStandIns(phone, {
    clock,
    storage,
    newId: createTestId,
    files: { clear: async () => {} },
    system: {
      locales: () => [{ languageCode: 'en', regionCode: 'GB', decimalSeparator: '.' }],
      hideSplash: () => {},
    },
  })
  return { phone, services: { ...services, ...overrides } }
}

/** Builds and loads the stores, as an app start does. Takes the options of `createTestServices`. */
export async function openTestStores(options) {
  const { phone, services } = createTestServices(options)
  const stores = createStores(services)
  await stores.upkeep.open()
  return { ...stores, phone, storage: services.storage }
}
