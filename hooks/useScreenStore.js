import { useNavigation } from '@react-navigation/native'
import { useCallback, useSyncExternalStore } from 'react'

/**
 * Like zustand's `useStore`, but paused while another screen covers this one. It catches up on
 * 'focus', or on 'transitionStart' when a back swipe reveals the screen before it has focus.
 */
export function useScreenStore(store, selector) {
  const navigation = useNavigation()

  const subscribe = useCallback(
    (onChange) => {
      const cleanups = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
        navigation.addListener('transitionStart', onChange),
      ]
      return () => cleanups.forEach((cleanUp) => cleanUp())
    },
    [store, navigation]
  )

  return useSyncExternalStore(subscribe, () => selector(store.getState()))
}
