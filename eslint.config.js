const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const PURE = ['solar', 'instruments', 'utils']
const OUTSIDE = ['services', 'dev', 'test', 'bench']
const folders = (names) => names.map((name) => `./${name}`)
const forbid = (target, from) => ({ target: folders(target), from: folders(from) })

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      'dist-native/',
      '**/.expo/',
      'android/',
      'ios/',
      'test-results/',
      'coverage/',
    ],
  },
  expo,
  {
    rules: {
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbid(['index.js', 'services'], ['dev', 'test', 'bench']),
            forbid(['services', 'localization'], ['screens', 'components', 'hooks', 'store']),
            forbid(['App.js', 'screens', 'localization'], OUTSIDE),
            forbid(['components'], [...OUTSIDE, 'screens']),
            forbid(['hooks'], [...OUTSIDE, 'screens', 'components']),
            forbid(['store'], [...OUTSIDE, 'screens', 'components', 'hooks', 'localization']),
            forbid(PURE, [...OUTSIDE, 'screens', 'components', 'hooks', 'store', 'localization']),
          ],
        },
      ],
    },
  },
  {
    files: PURE.map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|nativewind|i18next|zustand)' }] },
      ],
      // With their extensions written out, these files also run in plain Node.
      'import/extensions': ['error', 'ignorePackages'],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'test/**', 'bench/**', 'dev/relay.js', 'dev/tools/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-console': 'off' },
  },
])
