import { useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { getSiteYield } from '../solar/siteYield'
import { climateKey } from '../store/format'
import { useApp } from './useApp'

/** The site's yield model, or null until both a result and its climate are stored. */
export function useSiteYield({ site, result }, isEnabled = true) {
  const { climates } = useApp()
  const key = climateKey(site)
  const isStored = useStore(climates, () => isEnabled && climates.has(site))
  const [loaded, setLoaded] = useState(() => ({ key, climate: climates.getCached(site) }))
  const climate = loaded.key === key ? loaded.climate : null

  useEffect(() => {
    if (!isStored || climate) return
    climates.read(site).then((storedClimate) => setLoaded({ key, climate: storedClimate }))
  }, [climates, site, key, isStored, climate])

  return useMemo(() => getSiteYield({ site, result }, climate), [site, result, climate])
}
