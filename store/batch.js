import { createStore } from 'zustand/vanilla'
import { range } from '../utils/math'
import { BATCH_RESULT, CLIMATE, MAX_SITES_AT_ONCE } from './scheduler'
import { sleep } from './time'

const BACK_OFF_MS = [2000, 6000, 18_000]
const IDLE = { running: false, step: null, total: 0, done: 0, failures: {}, backingOff: false }

/** "Calculate all": one `step`, 'results' or 'climates', over many sites. */
export function createBatch({ services, scheduler, results, climates }) {
  const store = createStore(() => IDLE)
  const steps = {
    results: { kind: BATCH_RESULT, attempt: (siteId) => results.calculate(siteId, BATCH_RESULT) },
    climates: { kind: CLIMATE, attempt: climates.prepare },
  }
  let current = null

  /** When PVGIS is busy, every worker of the run waits, not only the one that was told. */
  function backOff(run, ms) {
    const pause = Promise.all([run.pause, sleep(services.clock, ms)]).then(() => {
      if (run.pause !== pause) return
      run.pause = null
      if (run === current) store.setState({ backingOff: false })
    })
    run.pause = pause
    store.setState({ backingOff: true })
  }

  async function settle(run, siteId) {
    for (let tries = 0; ; tries++) {
      while (run.pause) await run.pause
      if (run !== current) return null
      const failure = await run.attempt(siteId)
      if (run !== current || failure?.reason !== 'busy' || tries === BACK_OFF_MS.length)
        return failure
      backOff(run, BACK_OFF_MS[tries])
    }
  }

  async function work(run) {
    while (run.waiting.length > 0) {
      const siteId = run.waiting.shift()
      const failure = await settle(run, siteId)
      if (run !== current) return
      const failed = failure && failure.reason !== 'cancelled' && { [siteId]: failure }
      store.setState(({ done, failures }) => ({
        done: done + 1,
        failures: { ...failures, ...failed },
      }))
    }
  }

  function cancel() {
    if (current) scheduler.cancelKind(current.kind)
    current = null
    store.setState({ running: false, backingOff: false })
  }

  return {
    ...store,
    cancel,

    clear() {
      cancel()
      store.setState(IDLE)
    },

    async start(step, siteIds) {
      cancel()
      const run = (current = { ...steps[step], waiting: [...siteIds], pause: null })
      store.setState({ ...IDLE, running: true, step, total: siteIds.length })
      await Promise.all(range(MAX_SITES_AT_ONCE).map(() => work(run)))
      if (run !== current) return
      current = null
      store.setState({ running: false })
    },
  }
}
