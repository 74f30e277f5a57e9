const {
  name,
  slug,
  version,
  userInterfaceStyle,
  backgroundColor,
  experiments,
} = require('../app.config')

module.exports = { name, slug, version, userInterfaceStyle, backgroundColor, experiments }
