import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { shadowWait } from '../instruments/shadow'
import { sunAt } from '../solar/sun'
import { useApp } from './useApp'

/** The sun turns under 0.05° in this time. */
const REFRESH_MS = 2000

/** Returns the clock's time rounded to REFRESH_MS, or null unless `isEnabled`. */
function useClockTime(isEnabled) {
  const { clock } = useApp().services
  const subscribe = useCallback(
    (onChange) => {
      let cancelTimer
      function pollClock() {
        onChange()
        cancelTimer = clock.after(REFRESH_MS, pollClock)
      }
      if (isEnabled) pollClock()
      return () => cancelTimer?.()
    },
    [clock, isEnabled]
  )
  return useSyncExternalStore(subscribe, () =>
    isEnabled ? Math.round(clock.now() / REFRESH_MS) * REFRESH_MS : null
  )
}

/** Returns the sun's current bearing and any `wait` for a usable shadow, or null unless `isEnabled`. */
export function useSun(site, isEnabled) {
  const nowMs = useClockTime(isEnabled)
  return useMemo(
    () =>
      nowMs && { nowMs, azimuthDeg: sunAt(nowMs, site).azimuthDeg, wait: shadowWait(nowMs, site) },
    [nowMs, site]
  )
}
