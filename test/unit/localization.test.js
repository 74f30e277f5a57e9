import { readdirSync, readFileSync } from 'node:fs'
import { createFormat } from '../../localization/format'
import { createI18n, pickLocale, TEXTS } from '../../localization/i18n'

const SOURCE_DIRECTORIES = [
  'components',
  'hooks',
  'localization',
  'screens',
  'solar',
  'store',
  'utils',
]

const flattenTexts = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`)
  )

const getPlaceholdersByKey = (texts) =>
  Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()])
  )
const readPermissionTexts = (language) =>
  JSON.parse(readFileSync(`localization/${language}/permissions.json`, 'utf8'))
const createLocaleFormat = (locale) => createFormat(createI18n(locale).t, locale)

function findInSource(pattern) {
  const paths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`)
  )
  return paths
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, key]) => key))
}

describe.each(['fr', 'de', 'es', 'it'])('%s', (language) => {
  test('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(TEXTS[language])).toEqual(getPlaceholdersByKey(TEXTS.en))
  })

  test('has every permission prompt', () => {
    expect(getPlaceholdersByKey(readPermissionTexts(language))).toEqual(
      getPlaceholdersByKey(readPermissionTexts('en'))
    )
  })

  test('has 16 compass points, 16 compass names and 12 months', () => {
    const { compass, months } = TEXTS[language]
    expect(
      [compass.points, compass.names, months].map((list) => new Set(list.split(/,\s*/)).size)
    ).toEqual([16, 16, 12])
  })
})

test.each([
  ['translation key', /\bt\('([\w.]+)'/g, ''],
  ['error code', /(?:new Failure\(|refused\(|failWith\(|\{ error: )'(\w+)'/g, 'problem.'],
])('every literal %s in the source has an English text', (_, pattern, prefix) => {
  const i18n = createI18n('en')
  const keys = findInSource(pattern)
  expect(keys.length).toBeGreaterThan(30)
  expect(
    keys.filter((key) => key !== 'cancelled' && !i18n.exists(prefix + key, { count: 1 }))
  ).toEqual([])
})

test.each([
  ['en-GB', '203° SSW'],
  ['fr-FR', '203° SSO'],
])('%s names compass points', (locale, expected) => {
  expect(createLocaleFormat(locale).bearing(203)).toBe(expected)
})

test.each([
  ['en-GB', '11,590 kWh'],
  ['de-DE', '11.590 kWh'],
])('%s groups digits', (locale, expected) => {
  expect(createLocaleFormat(locale).kwh(11_590)).toBe(expected)
})

test.each([
  [null, ['de-CH'], 'de-CH'],
  [null, ['nl-BE', 'fr-BE'], 'fr-BE'],
  [null, ['ja-JP'], 'en-GB'],
  ['it', ['en-US'], 'it-IT'],
])('setting %s on a phone in %j selects %s', (setting, tags, expected) => {
  const phoneLocales = tags.map((tag) => ({
    languageCode: tag.slice(0, 2),
    regionCode: tag.slice(3),
  }))
  expect(pickLocale(setting, phoneLocales)).toBe(expected)
})
