import { useEffect, useState } from 'react'
import { createCalibrationRun } from '../instruments/calibrationRun'
import { useApp } from './useApp'
import { useAttempt } from './useAttempt'

const NOT_STARTED = {}

/** Runs a level calibration on these sensors. `state.normal` is set only once it has been saved. */
export function useCalibrationRun(sensors) {
  const { level, services } = useApp()
  const attempt = useAttempt()
  const [run, setRun] = useState(null)
  const [state, setState] = useState(NOT_STARTED)

  useEffect(() => {
    if (!run) return
    const stop = sensors.subscribe(async ({ latest }) => {
      if (!latest?.gravity) return
      const next = run.add(latest)
      if (next.progress === 1 || next.normal) services.system.tick()
      if (!next.step) stop()
      const failed = next.normal && !(await attempt(level.calibrate(next.normal)))
      setState(failed ? NOT_STARTED : next)
    })
    return stop
  }, [run, sensors, level, services, attempt])

  return {
    state,
    confirmTurn: () => run.confirmTurn(),
    start() {
      setRun(createCalibrationRun())
      setState({ step: 1, progress: 0 })
    },
  }
}
