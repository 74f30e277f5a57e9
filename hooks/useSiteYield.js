import { useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { isFresh } from '../solar/result'
import { siteYieldOf } from '../solar/siteYield'
import { climateKey } from '../store/format'
import { useApp } from './useApp'

/** The site's yield model, or null until both a result and its climate are on the phone. */
export function useSiteYield({ site, result }, wanted = true) {
  const { climates } = useApp()
  const stored = useStore(climates, () => wanted && climates.has(site))
  const [loaded, setLoaded] = useState(null)
  const climate = loaded?.key === climateKey(site) ? loaded.climate : null

  useEffect(() => {
    if (!stored || climate) return
    climates.read(site).then((read) => setLoaded({ key: climateKey(site), climate: read }))
  }, [climates, site, stored, climate])

  return useMemo(() => siteYieldOf({ site, result }, climate), [site, result, climate])
}

/** Once a fresh result is on screen, fetches its climate in the background. */
export function useClimateFetch({ site, result }) {
  const { climates, results } = useApp()
  const calculating = useStore(results, (statuses) => statuses[site.id]?.busy)
  const resultId = isFresh(result) && !calculating ? result.id : null
  useEffect(() => {
    if (resultId) climates.prepare(site.id)
  }, [climates, site.id, resultId])
}
