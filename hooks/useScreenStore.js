import { useNavigation } from '@react-navigation/native'
import { useCallback, useSyncExternalStore } from 'react'
import { useApp } from './useApp'

export const UNFOCUSED_UPDATE_DELAY_MS = 250

/**
 * Like zustand's `useStore`, but throttled while another screen covers this one, so that a store
 * update renders the focused screen first. Regaining focus flushes the pending update.
 */
export function useScreenStore(store, selector) {
  const navigation = useNavigation()
  const { clock } = useApp().services

  const subscribe = useCallback(
    (onChange) => {
      let cancelTimer = null
      function flushUpdate() {
        cancelTimer?.()
        cancelTimer = null
        onChange()
      }
      const removeFocusListener = navigation.addListener('focus', flushUpdate)
      const unsubscribe = store.subscribe(() => {
        if (navigation.isFocused()) flushUpdate()
        else if (!cancelTimer) cancelTimer = clock.after(UNFOCUSED_UPDATE_DELAY_MS, flushUpdate)
      })
      return () => {
        cancelTimer?.()
        removeFocusListener()
        unsubscribe()
      }
    },
    [store, navigation, clock]
  )

  return useSyncExternalStore(subscribe, () => selector(store.getState()))
}
