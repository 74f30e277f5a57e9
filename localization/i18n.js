// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import de from './de/common'
import en from './en/common'
import es from './es/common'
import fr from './fr/common'
import it from './it/common'

export const TEXTS = { en, fr, de, es, it }

/**
 * The locale to write in: the `chosen` language, else the phone's first that the app has, else
 * English. It keeps the phone's region where that goes with the language, for dates and numbers.
 */
export function pickLocale(chosen, phoneLocales) {
  const fits = ({ languageCode }) => (TEXTS[chosen] ? languageCode === chosen : TEXTS[languageCode])
  const { languageCode, regionCode } = phoneLocales.find(fits) ?? {}
  const language = languageCode ?? (TEXTS[chosen] ? chosen : 'en')
  return regionCode ? `${language}-${regionCode}` : TEXTS[language].locale
}

export function createI18n(locale) {
  const i18n = createInstance()
  i18n.init({
    lng: locale,
    fallbackLng: 'en',
    ns: ['common'],
    // Unless it is explicit, every call tests whether its key is natural language.
    keySeparator: '.',
    resources: Object.fromEntries(
      Object.entries(TEXTS).map(([code, common]) => [code, { common }])
    ),
    interpolation: { escapeValue: false },
    initAsync: false,
  })
  return i18n
}

/** Caches the calls without options. A screen makes dozens, and an export makes several per row. */
export function memoizeTranslate(translate) {
  const cache = new Map()
  return (key, options) => {
    if (options || typeof key !== 'string') return translate(key, options)
    if (!cache.has(key)) cache.set(key, translate(key))
    return cache.get(key)
  }
}
