import { useRef, useState } from 'react'
import useLatestCallback from 'use-latest-callback'

/** Returns `[runAction, isBusy]`. `runAction` is stable, and ignores calls while `action` is pending. */
export function useBusy(action) {
  const [isBusy, setIsBusy] = useState(false)
  const isPending = useRef(false)

  const runAction = useLatestCallback(async () => {
    if (isPending.current) return
    isPending.current = true
    setIsBusy(true)
    try {
      await action()
    } finally {
      isPending.current = false
      setIsBusy(false)
    }
  })

  return [runAction, isBusy]
}
