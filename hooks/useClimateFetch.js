import { useEffect } from 'react'
import { useStore } from 'zustand'
import { isFresh } from '../solar/result'
import { useApp } from './useApp'
import { useIsPreloaded } from './useIsPreloaded'

/** Fetches the site's climate in the background once it has a fresh result, even while covered. */
export function useClimateFetch(siteId) {
  const { climates, results, sites } = useApp()
  const isPreloaded = useIsPreloaded()
  const result = useStore(sites, ({ records }) => records.get(siteId)?.result)
  const isCalculating = useStore(results, (statuses) => statuses[siteId]?.busy)
  const resultId = isFresh(result) && !isCalculating && !isPreloaded ? result.id : null
  useEffect(() => {
    if (resultId) climates.prepare(siteId)
  }, [climates, siteId, resultId])
}
