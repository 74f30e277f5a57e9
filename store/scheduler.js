import { createChooser } from '../solar/optimum'
import { readPvcalc } from '../solar/pvgisReply'
import { sameInputs } from '../solar/result'
import { Failure } from '../utils/failure'
import { requestPvgis } from './pvgisRequest'

export const MAX_SITES_AT_ONCE = 3

/** Kinds of job, the most urgent first. */
export const AWAITED_RESULT = 0
export const BATCH_RESULT = 1
export const CLIMATE = 2

/**
 * Owns every PVGIS request. A site has one job at a time, whose requests go one after another. A job
 * is cancelled when its site's inputs change, when the site is deleted, or for a more urgent job.
 */
export function createScheduler({ services, sites }) {
  const jobs = new Map()

  function startNext() {
    const all = [...jobs.values()]
    let running = all.filter((job) => job.running).length
    for (const job of all.filter(({ running }) => !running).sort((a, b) => a.kind - b.kind)) {
      if (job.kind !== AWAITED_RESULT && running >= MAX_SITES_AT_ONCE) return
      running++
      job.running = true
      job.start()
    }
  }

  function cancel(isUnwanted) {
    for (const job of [...jobs.values()].filter(isUnwanted)) {
      jobs.delete(job.site.id)
      job.controller.abort()
      job.start()
    }
  }

  sites.subscribe(({ records }) =>
    cancel(({ site }) => !records.has(site.id) || !sameInputs(site, records.get(site.id).site))
  )

  async function perform(job, task) {
    const { site, controller } = job
    const { signal } = controller
    const request = (endpoint, parameters) => requestPvgis(services, endpoint, parameters, signal)
    const chooser = createChooser(site, (parameters) =>
      request('PVcalc', parameters).then(readPvcalc)
    )
    try {
      await new Promise((resolve) => (job.start = resolve))
      if (signal.aborted) throw new Failure('cancelled')
      await task({ request, chooser, signal })
      return null
    } catch (failure) {
      return signal.aborted ? new Failure('cancelled') : failure
    } finally {
      if (jobs.get(site.id) === job) jobs.delete(site.id)
      startNext()
    }
  }

  return {
    cancelKind: (kind) => cancel((job) => job.kind === kind),

    /** Resolves to null, or to the job's failure. Asking again for the same thing joins that job. */
    run(site, kind, task) {
      const current = jobs.get(site.id)
      if (current && (current.kind === CLIMATE) === (kind === CLIMATE)) {
        current.kind = Math.min(current.kind, kind)
      } else if (current && kind === CLIMATE) {
        return Promise.resolve(new Failure('cancelled'))
      } else {
        cancel((job) => job === current)
        const job = { site, kind, controller: new AbortController() }
        jobs.set(site.id, job)
        job.outcome = perform(job, task)
      }
      startNext()
      return jobs.get(site.id).outcome
    },
  }
}
