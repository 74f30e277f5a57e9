import { useCallback, useEffect, useRef } from 'react'
import { parseSiteText } from '../utils/siteTable'
import { useApp } from './useApp'

const DEBOUNCE_MS = 300

/** Returns `getTable()` for `text`. It is precomputed once typing pauses, so that no tap waits for it. */
export function usePastedTable(text) {
  const { clock } = useApp().services
  const cache = useRef(null)

  const getTable = useCallback(() => {
    if (cache.current?.text !== text) cache.current = { text, table: parseSiteText(text) }
    return cache.current.table
  }, [text])

  useEffect(() => clock.after(DEBOUNCE_MS, getTable), [clock, getTable])

  return getTable
}
