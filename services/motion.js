import { Accelerometer, Magnetometer } from 'expo-sensors'
import { Platform } from 'react-native'

const adapt = (sensor) => ({
  // A browser may say that it has the sensor, and then throws when it is listened to.
  isAvailable: async () => Platform.OS !== 'web' && sensor.isAvailableAsync(),
  requestPermission: async () => (await sensor.requestPermissionsAsync()).granted,

  /** Gives a function that stops the watch. Samples keep the platform's own signs. */
  watch(intervalMs, onSample) {
    sensor.setUpdateInterval(intervalMs)
    const subscription = sensor.addListener(onSample)
    return () => subscription.remove()
  },
})

export const accelerometer = adapt(Accelerometer)
export const magnetometer = adapt(Magnetometer)
