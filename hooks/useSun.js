import { useEffect, useMemo, useReducer } from 'react'
import { shadowWait } from '../instruments/shadow'
import { sunAt } from '../solar/sun'
import { useApp } from './useApp'

/** The sun turns under 0.05° in this time. */
const REFRESH_MS = 2000

/** The sun's bearing at a site, kept up to date, and the `wait` for a usable shadow, if any. Null unless `wanted`. */
export function useSun(site, wanted) {
  const { clock } = useApp().services
  const [, refresh] = useReducer((count) => count + 1, 0)
  useEffect(() => (wanted ? clock.after(REFRESH_MS, refresh) : undefined))
  const nowMs = wanted ? Math.round(clock.now() / REFRESH_MS) * REFRESH_MS : null
  return useMemo(
    () =>
      nowMs && { nowMs, azimuthDeg: sunAt(nowMs, site).azimuthDeg, wait: shadowWait(nowMs, site) },
    [nowMs, site]
  )
}
