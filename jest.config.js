const { transformIgnorePatterns: expoPatterns } = require('jest-expo/jest-preset')

const ESM_PACKAGES = 'd3-.*|internmap|@exodus|html-escaper|magvar|suncalc|react-error-boundary'

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.test.js'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: expoPatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`)
  ),
  // Metro resolves this entry to its source. In the CommonJS build, Babel cannot find the worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.js'],
})

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/*.test.js'],
      transform: {
        '\\.m?js$': [
          'babel-jest',
          { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
      setupFiles: ['<rootDir>/test/support/setupProperties.js'],
      // Global lookups are slow in Jest's sandbox, and the yield model makes millions of Math calls.
      sandboxInjectedGlobals: ['Math'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
}
