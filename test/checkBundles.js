// Checks the output of `npm run build:native`.
const assert = require('node:assert/strict')
const { readFileSync, statSync } = require('node:fs')

const OUTPUT_DIRECTORY = 'dist-native'
const MAX_BYTECODE_BYTES = 5_000_000

const readJsonFile = (path) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'))

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = readJsonFile('metadata.json').fileMetadata[platform]
  const { sources } = readJsonFile(`${bundle}.map`)
  const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundle}`)
  const devSources = sources.filter((path) => /^\/(dev|test|bench)\//.test(path))
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length

  assert(sources.includes('/App.js'), `${platform}: the source map does not list /App.js`)
  assert.equal(devSources.length, 0, `${platform}: the bundle includes ${devSources}`)
  assert.equal(
    fontCount,
    2,
    `${platform}: expected 2 fonts (Baumans, Ionicons), found ${fontCount}`
  )
  assert(size <= MAX_BYTECODE_BYTES, `${platform}: ${size} bytes exceeds ${MAX_BYTECODE_BYTES}`)
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${fontCount} fonts, no dev code`)
}
