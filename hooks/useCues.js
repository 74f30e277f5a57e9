import { useEffect, useRef } from 'react'
import { createCues } from '../instruments/cues'
import { instructionFor } from '../localization/instruction'
import { useApp } from './useApp'
import { useIsLive } from './useSensors'
import { useSetting } from './useStored'
import { useText } from './useText'

/** Lets a reading be followed without looking: a haptic tick, the tone, and the screen reader. */
export function useCues(reading) {
  const { system, clock, openTone } = useApp().services
  const { t, format } = useText()
  const live = useIsLive()
  const sounding = useSetting('tone') && live
  const tone = useRef(null)

  useEffect(() => {
    if (!sounding) return
    const opened = (tone.current = { ...openTone(), held: false })
    return () => {
      tone.current = null
      opened.close()
    }
  }, [openTone, sounding])

  useEffect(() => {
    if (!live) return
    const cuesFor = createCues()
    return reading.subscribe((state) => {
      const instruction = instructionFor(state, { t, format })
      const { tick, hold, beep, speak } = cuesFor(state, instruction, clock.now())
      if (tick) system.tick()
      if (speak) system.announce(instruction)
      if (beep) tone.current?.beep()
      if (tone.current && tone.current.held !== hold) {
        tone.current.held = hold
        tone.current.hold(hold)
      }
    })
  }, [reading, live, system, clock, t, format])
}
