import { createStore } from 'zustand/vanilla'
import { CALIBRATION_KEY, CalibrationRecord } from './format'
import { timestamp } from './time'

/** The level's calibration. It belongs to this phone, so it is kept out of settings and backups. */
export function createLevel({ services, vault, queue }) {
  const store = createStore(() => ({ calibration: null }))

  const save = (calibration) =>
    queue.inTurn(CALIBRATION_KEY, async () => {
      await vault.write([[CALIBRATION_KEY, { calibration }]])
      store.setState({ calibration })
    })

  return {
    ...store,
    async load() {
      const record = await vault.read(CALIBRATION_KEY, CalibrationRecord)
      store.setState({ calibration: record?.calibration ?? null })
    },
    calibrate: (normal) => save({ normal, createdAt: timestamp(services.clock) }),
    reset: () => save(null),
  }
}
