import { useIsFocused } from '@react-navigation/native'
import { useEffect, useId, useRef, useState, useSyncExternalStore } from 'react'
import { createStore } from 'zustand/vanilla'
import { watchSensors } from '../store/sensors'
import { useApp } from './useApp'
import { useIsPreloaded } from './useIsPreloaded'

/** Whether this screen is the one in front of the user. */
export function useIsLive() {
  const { system } = useApp().services
  const inForeground = useSyncExternalStore(system.watchForeground, system.isInForeground)
  return useIsFocused() && inForeground
}

/**
 * Returns a store of the sensor state, so that a sample re-renders only its subscribers. Sensors and
 * wake lock are active while the screen is focused and in the foreground.
 */
export function useSensors({ compass = false, requestLocation = false, siteId }) {
  const { services, activity } = useApp()
  const [store] = useState(() => createStore(() => ({})))
  const isLive = useIsLive()
  const isPreloaded = useIsPreloaded()
  const wakeLockTag = useId()
  const locationPermission = useRef(false)

  // Requested once per mount: Android's prompt backgrounds the app, which restarts the sensors.
  useEffect(() => {
    if (isPreloaded || !requestLocation) return
    locationPermission.current = services.location.requestPermission()
  }, [services, isPreloaded, requestLocation])

  useEffect(() => {
    if (!isLive) return
    const cleanups = [activity.openDial(siteId), services.system.keepAwake(wakeLockTag)]
    return () => cleanups.forEach((cleanUp) => cleanUp())
  }, [services, activity, isLive, siteId, wakeLockTag])

  useEffect(() => {
    if (!isLive) return
    const options = { compass, trueNorth: locationPermission.current }
    const stopSensors = watchSensors(services, options, store.setState)
    return () => {
      stopSensors()
      store.setState({}, true)
    }
  }, [services, store, isLive, compass])

  return store
}
