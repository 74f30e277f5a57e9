import { useNavigation } from '@react-navigation/native'
import useLatestCallback from 'use-latest-callback'
import { useApp } from './useApp'

const PRELOAD_TIMEOUT_MS = 1000

/**
 * Returns stable Pressable props that open a screen. The screen mounts, hidden, while the finger is
 * down. If the press is cancelled, it unmounts after PRELOAD_TIMEOUT_MS or on the next preload.
 */
export function useScreenLink(screenName, params) {
  const navigation = useNavigation()
  const { clock } = useApp().services
  const getPreloadedRoute = () => navigation.getState().preloadedRoutes[0]

  function removePreloadedRoute() {
    if (getPreloadedRoute()) navigation.reset({ ...navigation.getState(), preloadedRoutes: [] })
  }

  function preloadScreen() {
    // A tap shorter than a frame has already navigated.
    if (!navigation.isFocused()) return
    removePreloadedRoute()
    navigation.preload(screenName, params)
    const { key } = getPreloadedRoute()
    clock.after(PRELOAD_TIMEOUT_MS, () => {
      if (getPreloadedRoute()?.key === key) removePreloadedRoute()
    })
  }

  function openScreen() {
    // Otherwise navigate would reuse the state of a screen that was preloaded with other params.
    if (getPreloadedRoute()?.params !== params) removePreloadedRoute()
    navigation.navigate(screenName, params)
  }

  // One frame later, so that the pressed style commits first.
  const onPressIn = useLatestCallback(() => requestAnimationFrame(preloadScreen))
  const onPress = useLatestCallback(openScreen)
  return { delayPressIn: 0, onPressIn, onPress }
}
