import { orientationOf } from '../../instruments/orientation'
import { headingDelta, wrapDeg } from '../../solar/angles'
import { sleep } from '../../store/time'
import { fieldIn, gravityIn } from './pose'
import { earthAround, listen } from './sensors'

const ACCURACY_M = { precise: 6, slow: 6, approximate: 2400 }

function trueHeadingOf(magneticDeg, controls) {
  if (controls.gps === 'no fix') return -1
  const sum = magneticDeg + earthAround(controls).declinationDeg
  return controls.platform === 'ios' ? wrapDeg(sum) : sum % 360
}

export const createLocation = (phone, clock) => ({
  requestPermission: async () => phone.getState().locationAllowed,

  async position() {
    const { latitude, longitude, gps } = phone.getState()
    if (gps === 'no fix') return new Promise(() => {})
    await sleep(clock, gps === 'slow' ? 3000 : 0)
    return { latitude, longitude, accuracy: ACCURACY_M[gps] }
  },

  /** Like the real ones, it speaks only after a change: of 1° on iOS, and 2.03° on Android. */
  async watchHeading(onHeading, onError) {
    const { platform, magnetometer } = phone.getState()
    if (platform === 'ios' && magnetometer === 'missing') onError('Heading is unavailable')
    let last = { magHeading: NaN }
    return listen(phone, 100, (controls) => {
      if (controls.magnetometer !== 'working' || !controls.locationAllowed) return
      const { topBearingDeg: magHeading } = orientationOf(
        gravityIn(controls),
        fieldIn(controls, earthAround(controls))
      )
      const still =
        Math.abs(headingDelta(magHeading, last.magHeading)) < (platform === 'ios' ? 0.99 : 2.03)
      if (still && last.accuracy === controls.compassAccuracy) return
      last = {
        magHeading,
        trueHeading: trueHeadingOf(magHeading, controls),
        accuracy: controls.compassAccuracy,
      }
      onHeading(last)
    })
  },
})
