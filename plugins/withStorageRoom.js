const { withGradleProperties } = require('expo/config-plugins')

// Android caps AsyncStorage at 6 MB. At the app's limits it holds about 60 MB, and SQLite needs slack.
const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' }

module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [...gradle.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }))
