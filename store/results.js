import { isLoggedAgainst } from '../instruments/rows'
import { samePlane } from '../solar/angles'
import { planeOf, sameInputs } from '../solar/result'
import { targetOf } from '../solar/target'
import { Failure } from '../utils/failure'
import { createJobStatus } from './jobStatus'
import { AWAITED_RESULT } from './scheduler'
import { newTarget, withPlan } from './siteRecord'
import { readClimate } from './storedClimate'
import { timestamp } from './time'

/** Targets that stand in for the best, and so follow it unless someone is working to them. */
const FOLLOWERS = ['best', 'thumb', 'pending']

/** Calculates and stores results. The state is each site's job status. */
export function createResults({ services, vault, sites, logs, activity, scheduler }) {
  const { store, track } = createJobStatus()
  const checkedIds = new Set()

  async function isInUse(siteId, target) {
    const logged = await logs.read(siteId).then(
      (all) => all.some((log) => isLoggedAgainst(log, target)),
      () => true
    )
    return logged || activity.isAligning(siteId)
  }

  /** A target in use stays where it is, as 'pending', until the user says whether it moves. */
  async function withResult(record, result) {
    const next = { ...record, result }
    const before = targetOf(record)
    if (!FOLLOWERS.includes(before?.source)) return next
    const stays = !samePlane(before, planeOf(result)) && (await isInUse(result.siteId, before))
    if (!stays && before.source === 'best') return next
    const target = stays ? newTarget(before, 'pending', record.site) : null
    return withPlan(next, { target }, services.clock)
  }

  /** Resolves to the new result's id. */
  async function save(siteId, figures, signal) {
    const result = {
      ...figures,
      id: services.newId(),
      siteId,
      fetchedAt: timestamp(services.clock),
    }
    await sites.change(siteId, (record) => {
      if (signal.aborted || !sameInputs(figures.inputs, record.site)) throw new Failure('cancelled')
      return withResult(record, result)
    })
    return result.id
  }

  return {
    ...store,

    /** Resolves to null, or to the failure. */
    async calculate(siteId, kind = AWAITED_RESULT) {
      const site = sites.get(siteId)?.site
      if (!site) return new Failure('cancelled')
      const outcome = scheduler.run(site, kind, async ({ chooser, signal }) => {
        const climate = await readClimate(vault, site)
        const resultId = await save(siteId, await chooser.choose(climate), signal)
        if (climate) checkedIds.add(resultId)
      })
      return track(siteId, outcome)
    },

    /** Within a climate job: puts the climate's best plane to PVGIS, if it beats this result. */
    async check(result, climate, { chooser, signal }) {
      if (checkedIds.has(result.id)) return
      await activity.untilQuiet(signal)
      const best = await chooser.challenge(result, climate)
      checkedIds.add(best === result ? result.id : await save(result.siteId, best, signal))
    },
  }
}
