import { useDeferredValue } from 'react'
import { useIsPreloaded } from '../hooks/useIsPreloaded'

/**
 * Shows `fallback` in the first paint, then mounts `children` in a background render. That render
 * waits while the screen is preloaded: the tap would discard it, and NativeWind leaks discarded renders.
 */
export default function Deferred({ fallback = null, children }) {
  const isMounted = useDeferredValue(!useIsPreloaded(), false)
  return isMounted ? children : fallback
}
