import { createStore } from 'zustand/vanilla'
import { Failure } from '../utils/failure'
import { MAX_SITES } from '../utils/limits'
import { climateKey, isSiteKey, ownerOf, siteKey, SiteRecord } from './format'
import { createLogCounts } from './logCounts'
import { createRecords, newTarget, withPlan, withStatus } from './siteRecord'
import { readClimate } from './storedClimate'
import { timestampAfter } from './time'

/** Every site's record, by id. The state changes only once storage has. */
export function createSites({ services, vault, queue, settings }) {
  const { clock } = services
  const store = createStore(() => ({ status: 'loading', records: new Map() }))
  const get = (siteId) => store.getState().records.get(siteId)

  /** Work that was queued for a site which has since been deleted ends here. */
  function existing(siteId) {
    if (!get(siteId)) throw new Failure('cancelled')
    return get(siteId)
  }

  // Stored with each site, so that checking MAX_LOGS loads no logs. Each count is an upper bound.
  let logCounts = createLogCounts()

  const write = (records, counts) =>
    vault.write(
      records.map((record) => {
        const { id } = record.site
        return [siteKey(id), { ...record, logCount: counts?.get(id) ?? logCounts.getCount(id) }]
      })
    )

  /** Logs and climates whose site is gone, or has moved on. */
  const leftovers = () =>
    vault.keys().filter((key) => {
      const siteId = ownerOf(key)
      if (!siteId) return false
      const record = get(siteId)
      if (!record) return !vault.has(siteKey(siteId))
      return key.includes(':climate:') && key !== climateKey(record.site)
    })

  const sweep = () => vault.remove(leftovers())

  // What a failed sweep leaves can no longer be reached, and the next start sweeps again.
  const trySweep = () => sweep().catch(() => {})

  /** `alongside` reads whatever else must be in place before the sites are shown. */
  async function load(alongside) {
    try {
      await vault.refreshKeys()
    } catch {
      return store.setState({ status: 'failed', records: new Map() })
    }
    const keys = vault.keys().filter(isSiteKey)
    const [read] = await Promise.all([vault.readMany(keys, SiteRecord), alongside?.()])
    const stored = read.filter(Boolean)
    logCounts = createLogCounts()
    for (const { site, logCount } of stored) logCounts.setCount(site.id, logCount)
    const records = new Map(stored.map((record) => [record.site.id, withStatus(record)]))
    store.setState({ status: 'ready', records })
    await trySweep()
  }

  /** For callers that already hold the queue. */
  async function put(changed, counts) {
    const checked = changed.map(withStatus)
    await write(checked, counts)
    counts?.forEach((count, siteId) => logCounts.setCount(siteId, count))
    const records = new Map(store.getState().records)
    for (const record of checked) records.set(record.site.id, record)
    store.setState({ records })
  }

  /** A write of many keys can fail half done, and then only storage knows what it holds. */
  const inBulk = (task) =>
    queue.alone(async () => {
      try {
        if (store.getState().status === 'failed') throw new Failure('unreadable')
        return await task()
      } catch (failure) {
        await load()
        throw failure
      }
    })

  function checkRoom(newSites) {
    if (store.getState().records.size + newSites > MAX_SITES)
      throw new Failure('tooManySites', { max: MAX_SITES })
  }

  const change = (siteId, update) =>
    queue.inTurn(siteId, async () => {
      await put([await update(existing(siteId))])
    })

  return {
    ...store,
    get,
    existing,
    all: () => [...store.getState().records.values()],
    load,
    put,
    sweep,
    inBulk,
    checkRoom,
    change,

    logCountOf: (siteId) => logCounts.getCount(siteId),
    totalLogCount: () => logCounts.getTotal(),

    async putLogCount(siteId, count) {
      await write([get(siteId)], new Map([[siteId, count]]))
      logCounts.setCount(siteId, count)
    },

    /** Resolves to the new sites' ids. */
    add: (fieldsList) =>
      inBulk(async () => {
        checkRoom(fieldsList.length)
        const records = createRecords(fieldsList, settings.getState(), services)
        await put(records)
        return records.map(({ site }) => site.id)
      }),

    /** The copy shares the result and the climate, so it works offline. Resolves to its id. */
    duplicate: (siteId, name) =>
      inBulk(async () => {
        checkRoom(1)
        const original = existing(siteId)
        const [{ site, plan }] = createRecords(
          [{ ...original.site, name }],
          settings.getState(),
          services
        )
        const result = original.result && {
          ...original.result,
          id: services.newId(),
          siteId: site.id,
        }
        const climate = await readClimate(vault, original.site)
        if (climate) await vault.write([[climateKey(site), { climate }]])
        await put([{ site, result, plan }])
        return site.id
      }),

    async edit(siteId, fields) {
      await change(siteId, ({ site, ...rest }) => ({
        ...rest,
        site: { ...site, ...fields, updatedAt: timestampAfter(site.updatedAt, clock) },
      }))
      await queue.alone(trySweep)
    },

    setRoof: (siteId, roof) => change(siteId, (record) => withPlan(record, { roof }, clock)),

    /** A null plane returns the target to the best. */
    setTarget: (siteId, plane, source) =>
      change(siteId, (record) =>
        withPlan(record, { target: plane && newTarget(plane, source, record.site) }, clock)
      ),

    /** The sites' own keys go first, so an interrupted delete leaves nothing that can be seen. */
    remove: (siteIds) =>
      inBulk(async () => {
        await vault.remove(siteIds.map(siteKey))
        const records = new Map(store.getState().records)
        for (const siteId of siteIds) {
          records.delete(siteId)
          logCounts.setCount(siteId, 0)
        }
        store.setState({ records })
        await trySweep()
      }),
  }
}
