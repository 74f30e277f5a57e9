const { name, slug, version, userInterfaceStyle, backgroundColor } = require('../app.config')

const web = { bundler: 'metro', favicon: '../assets/icon.png' }

module.exports = { name, slug, version, userInterfaceStyle, backgroundColor, web }
