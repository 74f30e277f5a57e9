/** Implements the storage service on `entries`, a Map from key to text that tests can inspect. */
export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries))
  return {
    entries,
    keys: async () => [...entries.keys()],
    read: async (key) => entries.get(key) ?? null,
    readMany: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    write: async (pairs) => pairs.forEach(([key, text]) => entries.set(key, text)),
    remove: async (keys) => keys.forEach((key) => entries.delete(key)),
  }
}

export const dumpStorage = (storage) => Object.fromEntries(storage.entries)
