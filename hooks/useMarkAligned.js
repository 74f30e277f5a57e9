import { useRef, useState } from 'react'
import { useStore } from 'zustand'
import { sleep } from '../store/time'
import { useApp } from './useApp'
import { useAttempt } from './useAttempt'
import { useCalibration } from './useStored'
import { useText } from './useText'

const DOUBLE_TAP_MS = 800

/** `onPress` comes a moment after `onPressOut`, and only to a button that is still enabled. */
const RELEASE_MS = 150

/** The props of "Mark aligned". A finger rocks the phone, so it logs what showed as it came down. */
export function useMarkAligned(reading, siteId, row) {
  const { logs, services } = useApp()
  const { t } = useText()
  const attempt = useAttempt()
  const calibrated = useCalibration() !== null
  const aligned = useStore(reading, ({ loggable }) => loggable.length > 0)
  const [held, setHeld] = useState(false)
  const press = useRef({ shown: null, cancelRelease: null, justLogged: new Set() })

  function hold(shown) {
    press.current.cancelRelease?.()
    press.current.shown = shown
    setHeld(shown !== null)
  }

  async function onPress() {
    const { shown, justLogged } = press.current
    const { loggable, tilt } = shown ?? reading.getState()
    if (loggable.length === 0 || justLogged.has(row)) return
    justLogged.add(row)
    const confirmation = t(tilt && !tilt.within ? 'align.savedDirection' : 'align.saved')
    await attempt(logs.add(siteId, loggable, { row, calibrated }), confirmation)
    await sleep(services.clock, DOUBLE_TAP_MS)
    justLogged.delete(row)
  }

  return {
    disabled: !aligned && !held,
    delayPressIn: 0,
    onPress,
    onPressIn: () => hold(reading.getState()),
    onPressOut() {
      press.current.cancelRelease = services.clock.after(RELEASE_MS, () => hold(null))
    },
  }
}
