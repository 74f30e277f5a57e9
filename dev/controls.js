import { FAULTS } from './standIns/pvgis'

const slider = (name, label, min, max, step) => ({ name, label, limits: { min, max, step } })
const choice = (name, label, values) => ({
  name,
  label,
  options: values.map((value) => ({ value, text: String(value) })),
})
const toggle = (name, label, on, off) => ({
  name,
  label,
  options: [
    { value: true, text: on },
    { value: false, text: off },
  ],
})

/** The panel's sections, and which of the simulated phone's controls each sets. */
export const SECTIONS = {
  Pose: [
    slider('tiltDeg', 'Phone tilt', 0, 180, 0.5),
    slider('headingDeg', 'Phone heading', 0, 360, 1),
    slider('spinDeg', 'Spin on the panel', 0, 360, 5),
  ],
  Network: [
    toggle('online', 'Connection', 'online', 'offline'),
    choice('pvgis', 'PVGIS', [
      'normal',
      'aspect −22',
      'faulty south',
      'clear mornings',
      'no climate',
      ...Object.keys(FAULTS),
      'Live PVGIS',
    ]),
    slider('latencyMs', 'Reply time (ms)', 0, 5000, 100),
  ],
  Sensors: [
    slider('noise', 'Noise (1 is a phone at rest)', 0, 10, 0.5),
    slider('bumpDeg', 'Camera bump (°)', 0, 6, 0.5),
    slider('steelUt', 'Nearby steel (µT)', 0, 40, 1),
    choice('compassAccuracy', 'Compass accuracy', [0, 1, 2, 3]),
    choice('accelerometer', 'Accelerometer', ['working', 'silent', 'missing']),
    choice('magnetometer', 'Magnetometer', ['working', 'zero', 'missing']),
    choice('platform', 'Signs and quirks of', ['android', 'ios']),
  ],
  Position: [
    slider('latitude', 'Degrees north', -90, 90, 0.01),
    slider('longitude', 'Degrees east', -180, 180, 0.01),
    toggle('carried', 'While a site is open, the phone is', 'at that site', 'still here'),
    choice('gps', 'GPS', ['precise', 'approximate', 'slow', 'no fix']),
  ],
  System: [
    toggle('locationAllowed', 'Location permission', 'granted', 'denied'),
    toggle('motionAllowed', 'Motion permission', 'granted', 'denied'),
    toggle('inForeground', 'The app is in the', 'foreground', 'background'),
    choice('storage', 'Storage', ['working', 'full', 'unreadable']),
  ],
}

/** On a real phone these change only while the app is away, so a change sends it there and back. */
export const NEED_A_RETURN = [
  'platform',
  'accelerometer',
  'magnetometer',
  'motionAllowed',
  'locationAllowed',
]
