import { createStore } from 'zustand/vanilla'
import { Failure } from '../utils/failure'
import { readJson } from '../utils/schemas'
import { FORMAT_VERSION, KEY_PREFIX } from './format'

const failWith = (reason) => () => Promise.reject(new Failure(reason))

/**
 * Storage as versioned records, checked on reading. Its state maps each key that could not be read
 * to why: 'damaged' for what the key holds, or 'unread' for a read that failed and may yet work.
 */
export function createVault(storage) {
  const store = createStore(() => ({ unreadable: new Map() }))
  let known = new Set()
  // While this is false, any key may hold a record that was never read.
  let areKeysLoaded = false

  function note(key, why) {
    if (store.getState().unreadable.get(key) === why) return
    const unreadable = new Map(store.getState().unreadable)
    if (why) unreadable.set(key, why)
    else unreadable.delete(key)
    store.setState({ unreadable })
  }

  function check(key, text, schema) {
    const missing = text === null
    const record = missing ? null : readJson(schema, text)
    if (missing) known.delete(key)
    note(key, missing || record ? undefined : 'damaged')
    return record
  }

  async function readOne(key, schema) {
    try {
      return check(key, await storage.read(key), schema)
    } catch {
      note(key, 'unread')
      return null
    }
  }

  /** Each key's record, or null. One bad value can fail a whole call, so each is then tried alone. */
  const readMany = (keys, schema) =>
    storage.readMany(keys).then(
      (pairs) => pairs.map(([key, text]) => check(key, text, schema)),
      () => Promise.all(keys.map((key) => readOne(key, schema)))
    )

  const isUnreadable = (key) => store.getState().unreadable.has(key)

  return {
    ...store,
    readMany,
    isUnreadable,
    has: (key) => known.has(key),
    keys: () => [...known],

    async refreshKeys() {
      areKeysLoaded = false
      const storedKeys = await storage.keys().catch(failWith('unreadable'))
      known = new Set(storedKeys.filter((key) => key.startsWith(KEY_PREFIX)))
      areKeysLoaded = true
      for (const key of store.getState().unreadable.keys()) if (!known.has(key)) note(key)
    },

    /** The record, or null if there is none. Rejects if there is one that cannot be read. */
    async read(key, schema) {
      if (!known.has(key)) return null
      const record = await readOne(key, schema)
      if (isUnreadable(key)) throw new Failure('unreadable')
      return record
    },

    /** Takes `[key, record]` pairs, and never writes over what could not be read. */
    async write(entries) {
      if (entries.length === 0) return
      if (!areKeysLoaded || entries.some(([key]) => isUnreadable(key))) {
        throw new Failure('unreadable')
      }
      // Known before the write, since one that fails may still have stored some of them.
      for (const [key] of entries) known.add(key)
      const toText = ([key, record]) => [
        key,
        JSON.stringify({ version: FORMAT_VERSION, ...record }),
      ]
      await storage.write(entries.map(toText)).catch(failWith('writeFailed'))
    },

    async remove(keys) {
      if (keys.length === 0) return
      await storage.remove(keys).catch(failWith('deleteFailed'))
      for (const key of keys) {
        known.delete(key)
        note(key)
      }
    },
  }
}
