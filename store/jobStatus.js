import { createStore } from 'zustand/vanilla'

/** By site id: `{ busy }` while its job runs, `{ failure }` after one failed, otherwise nothing. */
export function createJobStatus() {
  const store = createStore(() => ({}))

  async function track(siteId, outcome) {
    const running = { busy: true }
    store.setState({ [siteId]: running })
    const failure = await outcome
    const { [siteId]: status, ...others } = store.getState()
    if (status === running) {
      const failed = failure && failure.reason !== 'cancelled'
      store.setState(failed ? { ...others, [siteId]: { failure } } : others, true)
    }
    return failure
  }

  return { store, track }
}
