import * as v from 'valibot'
import { condenseMonth } from '../solar/climate'
import { distanceKm } from '../solar/geography'
import { isFresh } from '../solar/result'
import { SAME_PLACE_KM } from '../solar/target'
import { Failure } from '../utils/failure'
import { readJson } from '../utils/schemas'
import { climateKey } from './format'
import { createJobStatus } from './jobStatus'
import { CLIMATE } from './scheduler'
import { readClimate } from './storedClimate'

export const CLIMATE_DOWNLOAD_MB = 1.3

/** Fetches and stores each site's typical year. The state is each site's job status. */
export function createClimates({ vault, queue, sites, activity, scheduler, results }) {
  const { store, track } = createJobStatus()

  // The last climate that was read, so that the screens of one site can render it synchronously.
  let cache = null
  const getCached = (site) =>
    cache?.key === climateKey(site) && vault.has(cache.key) ? cache.climate : null

  async function loadClimate(site) {
    const climate = getCached(site) ?? (await readClimate(vault, site))
    cache = { key: climateKey(site), climate }
    return climate
  }

  /** A month at a time, and only while neither a finger nor a dial could be kept waiting. */
  async function condense(body, site, signal) {
    await activity.untilQuiet(signal)
    const reply = readJson(v.unknown(), body)
    const climate = []
    while (climate.length < 12) {
      await activity.untilQuiet(signal)
      if (signal.aborted) throw new Failure('cancelled')
      try {
        climate.push(condenseMonth(reply, climate.length))
      } catch {
        throw new Failure('badReply')
      }
    }
    const elsewhere = distanceKm(reply.inputs.location, site) > SAME_PLACE_KM
    if (elsewhere || !climate.some(Boolean)) throw new Failure('badReply')
    return climate
  }

  async function download(site, { request, signal }) {
    const body = await request('tmy', { lat: site.latitude, lon: site.longitude })
    const climate = await condense(body, site, signal)
    await queue.inTurn(site.id, () => {
      if (signal.aborted) throw new Failure('cancelled')
      return vault.write([[climateKey(site), { climate }]])
    })
    return climate
  }

  return {
    ...store,
    has: (site) => vault.has(climateKey(site)),
    read: loadClimate,
    getCached,

    /** Fetches the climate if it is missing, then checks the result by it. Null, or the failure. */
    async prepare(siteId) {
      const site = sites.get(siteId)?.site
      if (!site) return new Failure('cancelled')
      const outcome = scheduler.run(site, CLIMATE, async (job) => {
        const climate = (await loadClimate(site)) ?? (await download(site, job))
        const result = sites.get(siteId)?.result
        if (isFresh(result) && !job.signal.aborted) await results.check(result, climate, job)
      })
      return track(siteId, outcome)
    },
  }
}
