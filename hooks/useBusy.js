import { useRef, useState } from 'react'

/** Gives `[run, busy]`. While the action is under way, a second tap does nothing. */
export function useBusy(action) {
  const [busy, setBusy] = useState(false)
  const running = useRef(false)

  async function run(...args) {
    if (running.current) return
    running.current = true
    setBusy(true)
    try {
      await action(...args)
    } finally {
      running.current = false
      setBusy(false)
    }
  }

  return [run, busy]
}
