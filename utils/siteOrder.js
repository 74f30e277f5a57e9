import { fold } from './text.js'

const foldedNames = new WeakMap()

function namesOf(site) {
  if (!foldedNames.has(site)) {
    const search = fold(site.name)
    // Padded, so that "Hall 2" comes before "Hall 10". Intl.Collator is a native call a comparison.
    const order = search.replace(/\d+/g, (digits) => digits.padStart(12, '0'))
    foldedNames.set(site, { search, order })
  }
  return foldedNames.get(site)
}

const compare = (a, b) => (a < b ? -1 : Number(a > b))
const byName = (a, b) => compare(namesOf(a.site).order, namesOf(b.site).order)
const yieldOf = ({ result }) => result?.yearlyYieldKwh ?? -1

export const SITE_ORDERS = {
  newest: (a, b) => compare(b.site.createdAt, a.site.createdAt) || byName(a, b),
  name: byName,
  yield: (a, b) => yieldOf(b) - yieldOf(a) || byName(a, b),
}

export const sortSites = (records, order) => [...records].sort(SITE_ORDERS[order])

/** The records whose name holds every word of the query, blind to case and accents. */
export function searchSites(records, query) {
  const words = fold(query).split(/\s+/)
  return records.filter(({ site }) => words.every((word) => namesOf(site).search.includes(word)))
}
