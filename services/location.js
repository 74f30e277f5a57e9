import * as Location from 'expo-location'

export const location = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** May never settle. */
  position: async () =>
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })).coords,

  /** Resolves to a function that stops the watch. */
  async watchHeading(onHeading, onError) {
    const subscription = await Location.watchHeadingAsync(onHeading, onError)
    return () => subscription.remove()
  },
}
