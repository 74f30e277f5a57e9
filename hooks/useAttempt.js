import { startTransition, useCallback } from 'react'
import Toast from 'react-native-toast-message'
import { useApp } from './useApp'

// A transition, so that the screen paints the outcome itself first.
const showToast = (options) => startTransition(() => Toast.show(options))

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
        if (confirmation) showToast({ type: 'success', text1: confirmation, visibilityTime: 2000 })
        return true
      } catch (failure) {
        if (failure.reason !== 'cancelled') {
          showToast({ type: 'error', text1: format.failure(failure), visibilityTime: 6000 })
        }
        return false
      }
    },
    [format]
  )
}
