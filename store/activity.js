import { createStore } from 'zustand/vanilla'
import { sleep } from './time'

const TOUCH_MS = 250

/** What the user is in the middle of, which background work must not disturb. Never stored. */
export function createActivity({ services: { clock } }) {
  const store = createStore(() => ({ rows: {} }))
  const dials = new Set()
  let touchedAt = -Infinity
  const isBusy = () => dials.size > 0 || Math.abs(clock.now() - touchedAt) < TOUCH_MS

  return {
    ...store,

    /** The row being aligned at a site: a number, or null for none. */
    setRow: (siteId, row) => store.setState(({ rows }) => ({ rows: { ...rows, [siteId]: row } })),

    /** A dial is live, for a site or for none, until the returned function is called. */
    openDial(siteId) {
      const dial = { siteId }
      dials.add(dial)
      return () => dials.delete(dial)
    },

    isAligning: (siteId) => [...dials].some((dial) => dial.siteId === siteId),

    noteTouch() {
      touchedAt = clock.now()
    },

    /** Lets waiting events through, and resolves once no dial is live and no finger is busy. */
    async untilQuiet(signal) {
      await sleep(clock, 0)
      while (isBusy() && !signal.aborted) await sleep(clock, TOUCH_MS)
    },
  }
}
