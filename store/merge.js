import { sameInputs } from '../solar/result'

// How a backup joins what the phone has. A tie keeps the phone's, so a second restore changes nothing.

const newer = (ours, theirs, time) => (theirs[time] > ours[time] ? theirs : ours)

/** A result for the site as it now is beats a later one for other inputs. */
function mergeResults(ours, theirs, site) {
  if (!ours || !theirs) return ours ?? theirs
  const [oursFits, theirsFits] = [ours, theirs].map(({ inputs }) => sameInputs(inputs, site))
  if (oursFits !== theirsFits) return oursFits ? ours : theirs
  return newer(ours, theirs, 'fetchedAt')
}

/** Gives `ours` itself if the backup has nothing newer. */
export function mergeRecords(ours, theirs) {
  const site = newer(ours.site, theirs.site, 'updatedAt')
  const plan = newer(ours.plan, theirs.plan, 'updatedAt')
  const result = mergeResults(ours.result, theirs.result, site)
  const unchanged = site === ours.site && plan === ours.plan && result === ours.result
  return unchanged ? ours : { site, result, plan }
}

export function mergeLogs(ours, theirs) {
  const known = new Set(ours.map(({ id }) => id))
  const added = theirs.filter(({ id }) => !known.has(id))
  return [...ours, ...added].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
}

/** Gives `ours` itself if the backup has nothing newer. */
export const mergeSettings = (ours, theirs) =>
  Object.entries(theirs.changedAt)
    .filter(([name, time]) => time > (ours.changedAt[name] ?? ''))
    .reduce(
      (merged, [name, time]) => ({
        ...merged,
        [name]: theirs[name],
        changedAt: { ...merged.changedAt, [name]: time },
      }),
      ours
    )
