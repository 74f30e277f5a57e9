const { name, slug, version, userInterfaceStyle, backgroundColor } = require('../app.config')

module.exports = { name, slug, version, userInterfaceStyle, backgroundColor }
