import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo } from 'react'
import { useApp } from './useApp'
import { useScreenStore } from './useScreenStore'

export const useSetting = (name) => useScreenStore(useApp().settings, (settings) => settings[name])

export const useCalibration = () => useScreenStore(useApp().level, (state) => state.calibration)

/** Undefined once the site is deleted. */
export const useRecord = (siteId) =>
  useScreenStore(useApp().sites, ({ records }) => records.get(siteId))

export const useRecordsById = () => useScreenStore(useApp().sites, (state) => state.records)

export function useRecords() {
  const recordsById = useRecordsById()
  return useMemo(() => [...recordsById.values()], [recordsById])
}

/** A site's logs, loaded on demand. `logs` is null while loading, and when `failed` is true. */
export function useLogs(siteId) {
  const store = useApp().logs
  const state = useScreenStore(store, (logsState) => logsState)
  const isLoaded = state.siteId === siteId
  useFocusEffect(
    useCallback(() => {
      if (!isLoaded) store.open(siteId)
    }, [store, siteId, isLoaded])
  )
  return isLoaded ? state : { logs: null, failed: false }
}
