import { useIsFocused } from '@react-navigation/native'
import { useEffect, useId, useState, useSyncExternalStore } from 'react'
import { createStore } from 'zustand/vanilla'
import { watchSensors } from '../store/sensors'
import { useApp } from './useApp'

/** Whether this screen is the one in front of the user. */
export function useIsLive() {
  const { system } = useApp().services
  const inForeground = useSyncExternalStore(system.watchForeground, system.isInForeground)
  return useIsFocused() && inForeground
}

// Asked once a screen: Android's prompt sends the app to the background, which restarts the sensors.
function useLocationPermission(wanted) {
  const { location } = useApp().services
  const [granted, setGranted] = useState(false)
  useEffect(() => {
    if (wanted) location.requestPermission().then(setGranted, () => {})
  }, [location, wanted])
  return granted
}

/**
 * A store of the sensors' state, so that a sample renders only what subscribes to it. The sensors
 * run, and the screen stays awake, while the screen is live. `siteId` is the site being aligned.
 */
export function useSensors({ compass = false, askLocation = false, siteId }) {
  const { services, activity } = useApp()
  const [store] = useState(() => createStore(() => ({})))
  const live = useIsLive()
  const trueNorth = useLocationPermission(askLocation)
  const tag = useId()

  useEffect(() => {
    if (!live) return
    const stops = [activity.openDial(siteId), services.system.keepAwake(tag)]
    return () => stops.forEach((stop) => stop())
  }, [services, activity, live, siteId, tag])

  useEffect(() => {
    if (!live) return
    const stop = watchSensors(services, { compass, trueNorth }, store.setState)
    return () => {
      stop()
      store.setState({}, true)
    }
  }, [services, store, live, compass, trueNorth])

  return store
}
