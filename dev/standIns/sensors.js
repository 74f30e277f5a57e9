import { randomLcg, randomNormal } from 'd3-random'
import { earthFieldAt } from '../../instruments/magnetism'
import { scale } from '../../instruments/vector'
import { count, placeOf } from './phone'
import { fieldIn, gravityIn } from './pose'

/** Standard deviations of a resting Nexus 5, the noisiest of three recorded phones. */
export const NOISE_G = { x: 0.0019, y: 0.0019, z: 0.0042 }
export const NOISE_UT = { x: 0.65, y: 0.65, z: 0.65 }

export function createNoise(seed) {
  const normal = randomNormal.source(randomLcg(seed))()
  return ({ x, y, z }, size) => ({
    x: x + size.x * normal(),
    y: y + size.y * normal(),
    z: z + size.z * normal(),
  })
}

/** Calls back at a steady rate, and counts as one of the phone's listeners until it is stopped. */
export function listen(phone, intervalMs, callback) {
  const timer = setInterval(() => callback(phone.getState()), intervalMs)
  count(phone, 'listeners')
  return () => {
    clearInterval(timer)
    count(phone, 'listeners', -1)
  }
}

const earthFields = new WeakMap()

export function earthAround(controls) {
  const place = placeOf(controls)
  if (!earthFields.has(place))
    earthFields.set(place, earthFieldAt(place, Date.now() + controls.clockShiftMs))
  return earthFields.get(place)
}

/** Raw samples with each platform's own signs, so that the app's own maths runs on them. */
export function createSensors(phone) {
  const addNoise = createNoise(1)

  const sensor = (name, sampleOf) => ({
    isAvailable: async () => phone.getState()[name] !== 'missing',
    requestPermission: async () => phone.getState().motionAllowed,
    watch: (intervalMs, onSample) =>
      listen(phone, intervalMs, (controls) => {
        if (controls[name] === 'working') onSample(sampleOf(controls))
        if (controls[name] === 'zero') onSample({ x: 0, y: 0, z: 0 })
      }),
  })

  return {
    accelerometer: sensor('accelerometer', (controls) =>
      scale(
        addNoise(gravityIn(controls), scale(NOISE_G, controls.noise)),
        controls.platform === 'ios' ? -1 : 1
      )
    ),
    magnetometer: sensor('magnetometer', (controls) =>
      addNoise(fieldIn(controls, earthAround(controls)), scale(NOISE_UT, controls.noise))
    ),
  }
}
