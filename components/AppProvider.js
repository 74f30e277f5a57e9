import Ionicons from '@expo/vector-icons/Ionicons'
import { Baumans_400Regular } from '@expo-google-fonts/baumans'
import { useFonts } from 'expo-font'
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { NoonmarkContext } from '../hooks/useApp'
import { createFormat } from '../localization/format'
import { createI18n, memoizeTranslate, pickLocale } from '../localization/i18n'
import { createStores } from '../store/createStores'

/** Builds the stores and the language, and keeps the splash screen up until the data is read. */
export default function AppProvider({ services, children }) {
  const { system } = services
  const [stores] = useState(() => createStores(services))
  const [fontsLoaded, fontError] = useFonts({ Baumans: Baumans_400Regular, ...Ionicons.font })
  const opened = useStore(stores.sites, ({ status }) => status !== 'loading')
  const ready = opened && Boolean(fontsLoaded || fontError)

  // Android keeps the app running while its language is changed in the phone's settings.
  const language = useStore(stores.settings, (settings) => settings.language)
  const locale = useSyncExternalStore(system.watchForeground, () =>
    pickLocale(language, system.locales())
  )
  const i18n = useMemo(() => createI18n(locale), [locale])
  const translation = useTranslation('common', { i18n })
  const t = useMemo(() => memoizeTranslate(translation.t), [translation.t])
  const app = useMemo(
    () => ({ ...stores, t, format: createFormat(t, locale) }),
    [stores, t, locale]
  )

  useEffect(() => void stores.upkeep.open(), [stores])
  useEffect(() => {
    if (ready) system.hideSplash()
  }, [ready, system])

  return <NoonmarkContext value={app}>{ready && children}</NoonmarkContext>
}
