import { useLayoutEffect, useMemo, useState } from 'react'
import { createStore } from 'zustand/vanilla'
import { applyCalibration } from '../instruments/calibration'
import { earthFieldAt } from '../instruments/magnetism'
import { useApp } from './useApp'
import { useCalibration } from './useStored'

/** A store of what `read`, from instruments/readings.js, makes of the calibrated sensors. */
export function useReading(sensors, read, setup) {
  const normal = useCalibration()?.normal
  const [reading] = useState(() => createStore(() => read({}, setup)))

  useLayoutEffect(() => {
    function update(state) {
      const gravity = applyCalibration(state.gravity, normal)
      const field = applyCalibration(state.field, normal)
      reading.setState(read({ ...state, gravity, field }, setup, reading.getState()), true)
    }
    update(sensors.getState())
    return sensors.subscribe(update)
  }, [sensors, reading, read, setup, normal])

  return reading
}

export function useEarthField(site) {
  const { clock } = useApp().services
  return useMemo(() => earthFieldAt(site, clock.now()), [site, clock])
}
