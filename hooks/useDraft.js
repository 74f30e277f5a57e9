import { useCallback, useEffect, useRef, useState } from 'react'
import { useApp } from './useApp'
import { useAttempt } from './useAttempt'

const PAUSE_MS = 300

/**
 * Gives `[value, change]` for a stored value that a finger drags. A change shows at once, and is
 * saved after a pause or on leaving. If that fails, the user is told and the stored value is back.
 */
export function useDraft(stored, save) {
  const { clock } = useApp().services
  const attempt = useAttempt()
  const [draft, setDraft] = useState(null)
  const pending = useRef(null)

  const change = useCallback(
    (value) => {
      const mine = { value }
      async function flush() {
        pending.current.cancel()
        pending.current = null
        await attempt(save(value))
        setDraft((current) => (current === mine ? null : current))
      }
      pending.current?.cancel()
      pending.current = { flush, cancel: clock.after(PAUSE_MS, flush) }
      setDraft(mine)
    },
    [attempt, clock, save]
  )

  useEffect(() => () => void pending.current?.flush(), [])

  return [draft ? draft.value : stored, change]
}
