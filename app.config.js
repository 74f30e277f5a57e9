const colors = require('./components/colors.json')
const { ios: prompts } = require('./localization/en/permissions.json')
const { version } = require('./package.json')

const ID = 'app.noonmark'
const LANGUAGES = ['en', 'fr', 'de', 'es', 'it']

module.exports = {
  name: 'Noonmark',
  slug: 'noonmark',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.screen,
  icon: './assets/icon.png',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  locales: Object.fromEntries(
    LANGUAGES.map((code) => [code, `./localization/${code}/permissions.json`])
  ),
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    // The instruments read the device's own axes, so the screen must not turn.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.screen },
    // Without it, Android 12 and later deliver the sensors at about 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries and the project template ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { bundler: 'metro', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: colors.screen },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: prompts.NSMotionUsageDescription,
      },
    ],
    ['expo-sensors', { motionPermission: prompts.NSMotionUsageDescription }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    './plugins/withStorageRoom',
  ],
}
