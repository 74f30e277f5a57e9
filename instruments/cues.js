import { clamp } from '../utils/math.js'

/** Once aligned, the cues hold until this far outside the tolerance, so its edge cannot chatter. */
const RELEASE_DEG = { tilt: 0.3, azimuth: 2 }

const BEEP_MS_PER_DEG = { tilt: 90, azimuth: 25 }
const QUICKEST_BEEP_MS = 150
const SLOWEST_BEEP_MS = 1200
const SPEECH_PAUSE_MS = 3000

/** Decides, reading by reading, what the user feels and hears while their eyes are on the panel. */
export function createCues() {
  let holding = false
  let beepedAt = -Infinity
  let spokeAt = -Infinity
  let spoken = null

  return ({ measurement, obstacle }, instruction, nowMs) => {
    const live = obstacle ? null : measurement
    const outsideDeg = live ? Math.abs(live.deltaDeg) - live.toleranceDeg : Infinity
    const tick = !holding && outsideDeg <= 0
    holding = tick || (holding && live !== null && outsideDeg <= RELEASE_DEG[live.kind])

    const pauseMs = live && QUICKEST_BEEP_MS + outsideDeg * BEEP_MS_PER_DEG[live.kind]
    const beepDue = nowMs - beepedAt >= clamp(pauseMs, QUICKEST_BEEP_MS, SLOWEST_BEEP_MS)
    const beep = live !== null && !holding && beepDue
    if (beep) beepedAt = nowMs

    const speak = instruction !== spoken && (tick || nowMs - spokeAt >= SPEECH_PAUSE_MS)
    if (speak) [spoken, spokeAt] = [instruction, nowMs]

    return { tick, hold: holding, beep, speak }
  }
}
