import { useDeferredValue } from 'react'

/** Shows `fallback` in the first paint, then mounts `children` in a background render. */
export default function Deferred({ fallback = null, children }) {
  const isMounted = useDeferredValue(true, false)
  return isMounted ? children : fallback
}
