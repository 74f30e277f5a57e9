import { sum } from '../utils/math'
import { writeBackup } from './backupFile'
import { logsKey, SETTINGS_KEY, siteKey } from './format'
import { checkLogLimits } from './logs'
import { mergeLogs, mergeRecords, mergeSettings } from './merge'
import { timestamp } from './time'

const SITES_PER_WRITE = 20

export function createBackups({ services, vault, queue, sites, logs, settings }) {
  /** What one site of a backup would become here, or null if the phone's copy cannot be read. */
  async function planSite({ logs: theirLogs, ...theirs }) {
    const { id } = theirs.site
    const ours = sites.get(id)
    const ourLogs = ours ? await logs.read(id).catch(() => null) : []
    if (!ourLogs || vault.isUnreadable(siteKey(id))) return null
    const record = ours ? mergeRecords(ours, theirs) : theirs
    const merged = mergeLogs(ourLogs, theirLogs)
    const newLogs = merged.length - ourLogs.length
    return { id, record, logs: merged, newLogs, isNew: !ours, isChanged: record !== ours }
  }

  async function plan(backup) {
    const planned = (await Promise.all(backup.sites.map(planSite))).filter(Boolean)
    const changes = planned.filter(({ isChanged, newLogs }) => isChanged || newLogs > 0)
    const newSites = changes.filter(({ isNew }) => isNew).length
    sites.checkRoom(newSites)
    const logCounts = new Map(changes.map((change) => [change.id, change.logs.length]))
    checkLogLimits(logCounts, sites)

    const merged = mergeSettings(settings.getState(), backup.settings)
    const summary = {
      newSites,
      updatedSites: changes.length - newSites,
      unchangedSites: planned.length - changes.length,
      skippedSites: backup.sites.length - planned.length,
      newLogs: sum(changes.map(({ newLogs }) => newLogs)),
      settingsChange: merged !== settings.getState() && !vault.isUnreadable(SETTINGS_KEY),
    }
    return { changes, logCounts, settings: merged, summary }
  }

  /** Every readable site with its logs, and how many records had to be left out. */
  const collect = () =>
    sites.inBulk(async () => {
      const withLogs = async (record) => ({
        ...record,
        logs: await logs.read(record.site.id).catch(() => []),
      })
      const entries = await Promise.all(sites.all().map(withLogs))
      return { entries, leftOut: vault.getState().unreadable.size }
    })

  return {
    collect,

    write: (entries) =>
      writeBackup({
        createdAt: timestamp(services.clock),
        settings: settings.getState(),
        sites: entries,
      }),

    preview: (backup) => queue.alone(async () => (await plan(backup)).summary),

    /** Sites are written before their logs, which a start in between would otherwise sweep away. */
    restore: (backup) =>
      sites.inBulk(async () => {
        await sites.sweep()
        const { changes, logCounts, summary, settings: merged } = await plan(backup)
        logs.close()
        await sites.put(
          changes.map(({ record }) => record),
          logCounts
        )
        const entries = changes
          .filter(({ newLogs }) => newLogs > 0)
          .map((change) => [logsKey(change.id), { logs: change.logs }])
        while (entries.length > 0) await vault.write(entries.splice(0, SITES_PER_WRITE))
        if (summary.settingsChange) await settings.put(merged)
        return summary
      }),
  }
}
