import { createLocation } from './location'
import { count, remember } from './phone'
import { createPvgisStandIn } from './pvgis'
import { createSensors } from './sensors'

function createStorage(phone, real) {
  const unless = (fault, call) => (argument) =>
    phone.getState().storage === fault
      ? Promise.reject(new Error(`Storage is ${fault}`))
      : call(argument)
  return {
    ...real,
    keys: unless('unreadable', real.keys),
    read: unless('unreadable', real.read),
    write: unless('full', (entries) => {
      count(phone, 'writes')
      return real.write(entries)
    }),
  }
}

const createSystem = (phone, real) => ({
  ...real,
  platform: phone.getState().platform,
  isInForeground: () => phone.getState().inForeground,
  watchForeground: (onChange) =>
    phone.subscribe((now, before) => now.inForeground !== before.inForeground && onChange()),
  openSettings: () => phone.setState({ motionAllowed: true }),
  tick: () => count(phone, 'ticks'),
  announce: (text) => remember(phone, 'spoken', text),
  keepAwake() {
    count(phone, 'awake')
    return () => count(phone, 'awake', -1)
  },
})

const countingTone = (phone, tone) => ({
  beep() {
    count(phone, 'beeps')
    tone.beep()
  },
  hold(holding) {
    phone.output.setState({ holding })
    tone.hold(holding)
  },
  close() {
    phone.output.setState({ holding: false })
    tone.close()
  },
})

/** The services of a simulated phone. What it does not simulate is taken from `real`. */
export function createStandIns(phone, real) {
  const clock = { ...real.clock, now: () => real.clock.now() + phone.getState().clockShiftMs }
  const system = createSystem(phone, real.system)
  phone.subscribe(({ platform }) => (system.platform = platform))
  return {
    ...real,
    ...createSensors(phone),
    clock,
    system,
    location: createLocation(phone, clock),
    network: { isConnected: async () => phone.getState().online },
    pvgis: createPvgisStandIn(phone, clock, real.pvgis),
    storage: createStorage(phone, real.storage),
    openTone: () => countingTone(phone, real.openTone()),
  }
}
