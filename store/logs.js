import { createStore } from 'zustand/vanilla'
import { Failure } from '../utils/failure'
import { MAX_LOGS, MAX_LOGS_PER_SITE } from '../utils/limits'
import { logsKey, LogsRecord } from './format'
import { timestampAfter } from './time'

const NONE_OPEN = { siteId: null, logs: null, failed: false }

/** Throws if these sites (id → count) cannot have that many logs. */
export function checkLogLimits(counts, sites) {
  let total = sites.totalLogCount()
  for (const [siteId, count] of counts) {
    if (count > MAX_LOGS_PER_SITE) throw new Failure('siteLogsFull', { max: MAX_LOGS_PER_SITE })
    total += count - sites.logCountOf(siteId)
  }
  if (total > MAX_LOGS) throw new Failure('logsFull', { max: MAX_LOGS })
}

/** Alignment logs, oldest first. The state holds those of the one site that is open. */
export function createLogs({ services, vault, queue, sites }) {
  const store = createStore(() => NONE_OPEN)
  const close = () => store.setState(NONE_OPEN)

  sites.subscribe(({ records }) => {
    const { siteId } = store.getState()
    if (siteId && !records.has(siteId)) close()
  })

  /** Bypasses the cache, which a failed write can leave out of date. The caller holds the queue. */
  async function readLogs(siteId) {
    return (await vault.read(logsKey(siteId), LogsRecord))?.logs ?? []
  }

  const updateLogs = (siteId, task) =>
    queue.inTurn(siteId, async () => {
      sites.existing(siteId)
      const cache = store.getState()
      const logs = cache.siteId === siteId && cache.logs ? cache.logs : await readLogs(siteId)
      store.setState({ siteId, logs: await task(logs), failed: false })
    })

  const write = (siteId, logs) => vault.write([[logsKey(siteId), { logs }]])

  return {
    ...store,
    read: readLogs,
    close,

    open: (siteId) =>
      updateLogs(siteId, (logs) => logs).catch(() =>
        store.setState({ siteId, logs: null, failed: true })
      ),

    add: (siteId, measurements, { row, calibrated }) =>
      updateLogs(siteId, async (before) => {
        const logs = [...before]
        for (const { within, ...measurement } of measurements) {
          logs.push({
            id: services.newId(),
            siteId,
            headingRef: null,
            declinationDeg: null,
            disturbed: false,
            ...measurement,
            row,
            calibrated,
            createdAt: timestampAfter(logs[logs.length - 1]?.createdAt, services.clock),
          })
        }
        checkLogLimits([[siteId, logs.length]], sites)
        await sites.putLogCount(siteId, logs.length)
        await write(siteId, logs)
        return logs
      }),

    remove: (siteId, logId) =>
      updateLogs(siteId, async (before) => {
        const logs = before.filter(({ id }) => id !== logId)
        await write(siteId, logs)
        // The log is gone either way, and a count left too high is put right by the next log.
        await sites.putLogCount(siteId, logs.length).catch(() => {})
        return logs
      }),
  }
}
