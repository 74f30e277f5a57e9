import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo } from 'react'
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

/** A site's logs, loaded on demand. `logs` is null while loading, and when `failed` is true. */
export function useLogs(siteId) {
  const store = useApp().logs
  const state = useStore(store)
  const isLoaded = state.siteId === siteId
  useFocusEffect(
    useCallback(() => {
      if (!isLoaded) store.open(siteId)
    }, [store, siteId, isLoaded])
  )
  return isLoaded ? state : { logs: null, failed: false }
}
