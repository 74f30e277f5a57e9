/** The number of logs of each site, with a running total that keeps the limit check O(1). */
export function createLogCounts() {
  const countsBySiteId = new Map()
  let totalCount = 0
  const getCount = (siteId) => countsBySiteId.get(siteId) ?? 0

  return {
    getCount,
    getTotal: () => totalCount,
    setCount(siteId, count) {
      totalCount += count - getCount(siteId)
      countsBySiteId.set(siteId, count)
    },
  }
}
