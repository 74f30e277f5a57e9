import { createStore } from 'zustand/vanilla'
import { DEFAULT_SETTINGS, SETTINGS_KEY, SettingsRecord } from './format'
import { timestampAfter } from './time'

export function createSettings({ services, vault, queue }) {
  const store = createStore(() => DEFAULT_SETTINGS)

  async function load() {
    const record = await vault.read(SETTINGS_KEY, SettingsRecord)
    store.setState(record?.settings ?? DEFAULT_SETTINGS)
  }

  /** For callers that already hold the queue. */
  async function put(settings) {
    await vault.write([[SETTINGS_KEY, { settings }]])
    store.setState(settings)
  }

  return {
    ...store,
    load,
    put,

    /** Each setting keeps its own time, so that a restore can take the newer of each. */
    set: (name, value) =>
      queue.inTurn(SETTINGS_KEY, () => {
        const { changedAt, ...values } = store.getState()
        const now = timestampAfter(changedAt[name], services.clock)
        return put({ ...values, [name]: value, changedAt: { ...changedAt, [name]: now } })
      }),
  }
}
