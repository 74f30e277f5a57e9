import { useApp } from './useApp'

/** Reads `t` from the app's context, since useTranslation adds a subscription to every caller. */
export function useText() {
  const { t, format } = useApp()
  return { t, format }
}
