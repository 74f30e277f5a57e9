import { isSiteKey, ownerOf } from './format'

/** What concerns all of the stored data at once. */
export function createUpkeep({ services, vault, queue, sites, logs, settings, level, batch }) {
  // A record that cannot be read leaves its defaults in force, and the vault lists it for the user.
  const loadOthers = () => Promise.allSettled([settings.load(), level.load()])

  function load() {
    logs.close()
    return sites.load(loadOthers)
  }

  return {
    open: () => queue.alone(load),

    /** Reads again whatever could not be read. */
    retry: () =>
      queue.alone(async () => {
        await load()
        const owners = [...vault.getState().unreadable.keys()].map(ownerOf).filter(sites.get)
        await Promise.allSettled(owners.map(logs.read))
      }),

    /** Only on the user's word, and only records that were read and found damaged. */
    discardDamaged: () =>
      sites.inBulk(async () => {
        const damaged = [...vault.getState().unreadable].filter(([, why]) => why === 'damaged')
        await vault.remove(damaged.map(([key]) => key))
        await load()
      }),

    deleteAll: () =>
      queue.alone(async () => {
        batch.clear()
        try {
          await vault.refreshKeys()
          await vault.remove(vault.keys().filter(isSiteKey))
          await vault.remove(vault.keys())
          await services.files.clear()
        } finally {
          await load()
        }
      }),
  }
}
