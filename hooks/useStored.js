import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { useApp } from './useApp'

export const useSetting = (name) => useStore(useApp().settings, (settings) => settings[name])

export const useCalibration = () => useStore(useApp().level, ({ calibration }) => calibration)

/** Undefined once the site is deleted. */
export const useRecord = (siteId) => useStore(useApp().sites, ({ records }) => records.get(siteId))

export function useRecords() {
  const records = useStore(useApp().sites, (state) => state.records)
  return useMemo(() => [...records.values()], [records])
}

/** A site's logs, loaded on demand. `logs` is null while loading, and if they `failed` to. */
export function useLogs(siteId) {
  const store = useApp().logs
  const open = useStore(store)
  const wanted = useIsFocused() && open.siteId !== siteId
  useEffect(() => {
    if (wanted) store.open(siteId)
  }, [store, siteId, wanted])
  return open.siteId === siteId ? open : { logs: null, failed: false }
}
