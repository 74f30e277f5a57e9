import AsyncStorage from '@react-native-async-storage/async-storage'

/** Text by key. `readMany` gives `[key, text]` pairs, and `write` takes them. */
export const storage = {
  keys: () => AsyncStorage.getAllKeys(),
  // Not a multiGet of one key: AsyncStorage pools those, and fails them all together.
  read: (key) => AsyncStorage.getItem(key),
  readMany: (keys) => AsyncStorage.multiGet(keys),
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
}
