import { useCallback } from 'react'
import Toast from 'react-native-toast-message'
import { useApp } from './useApp'

/**
 * Gives `attempt(work, confirmation)`, which awaits the work and only then says how it went.
 * It resolves to whether the work succeeded.
 */
export function useAttempt() {
  const { format } = useApp()
  return useCallback(
    async (work, confirmation) => {
      try {
        await work
        if (confirmation) Toast.show({ type: 'success', text1: confirmation, visibilityTime: 2000 })
        return true
      } catch (failure) {
        if (failure.reason !== 'cancelled') {
          Toast.show({ type: 'error', text1: format.failure(failure), visibilityTime: 6000 })
        }
        return false
      }
    },
    [format]
  )
}
