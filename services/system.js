import { nativeApplicationVersion } from 'expo-application'
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { getLocales } from 'expo-localization'
import { hide } from 'expo-splash-screen'
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native'

// Haptics and the wake lock are comforts: a phone that refuses them still aligns a panel.
const ignore = () => {}

export const system = {
  platform: Platform.OS,
  appVersion: nativeApplicationVersion,
  locales: getLocales,
  hideSplash: hide,
  openSettings: () => Linking.openSettings(),
  tick: () => impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),

  // iOS is 'inactive' behind a permission prompt, which must not restart what asked for it.
  isInForeground: () => AppState.currentState !== 'background',

  watchForeground(onChange) {
    const subscription = AppState.addEventListener('change', onChange)
    return () => subscription.remove()
  },

  /** Gives a function that lets the screen sleep again. */
  keepAwake(tag) {
    const activated = activateKeepAwakeAsync(tag).catch(ignore)
    return () => {
      activated.then(() => deactivateKeepAwake(tag)).catch(ignore)
    }
  },
}
