const { spacing } = require('tailwindcss/defaultTheme')
const colors = require('./components/colors.json')

const toPixels = (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size)

module.exports = {
  content: { relative: true, files: ['./App.js', './{components,screens}/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Preflight applies only in a browser, where it overrides props such as placeholderTextColor.
  corePlugins: { preflight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    // A phone's large-text setting grows the type alone. In pixels, a browser's does the same.
    spacing: Object.fromEntries(
      Object.entries(spacing).map(([key, size]) => [key, toPixels(size)])
    ),
  },
}
