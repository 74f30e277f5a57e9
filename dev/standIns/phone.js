import { createStore } from 'zustand/vanilla'

const AT_REST = {
  platform: 'android',
  // The surface that the phone lies on. With no spin, its top edge points the way that faces.
  tiltDeg: 0,
  headingDeg: 165,
  spinDeg: 0,
  // How far a camera bump tips the phone on both axes, and its accelerometer's bias on x and y.
  bumpDeg: 0,
  biasG: 0,
  // 1 is the noise of a real phone at rest.
  noise: 0,
  steelUt: 0,
  compassAccuracy: 3,
  latitude: 48.8566,
  longitude: 2.3522,
  // Where the phone is while a site is open, if it is carried there.
  carried: true,
  openSite: null,
  gps: 'precise',
  locationAllowed: true,
  motionAllowed: true,
  accelerometer: 'working',
  magnetometer: 'working',
  inForeground: true,
  online: true,
  pvgis: 'normal',
  latencyMs: 600,
  storage: 'working',
  clockShiftMs: 0,
}

/** The simulated phone: a store of its controls, and a store of what the app has made it do. */
export const createPhone = (controls) => ({
  ...createStore(() => ({ ...AT_REST, ...controls })),
  output: createStore(() => ({
    listeners: 0,
    awake: 0,
    ticks: 0,
    beeps: 0,
    holding: false,
    spoken: [],
    requests: [],
    writes: 0,
  })),
})

export const placeOf = (controls) => (controls.carried && controls.openSite) || controls

export const count = (phone, name, by = 1) =>
  phone.output.setState((output) => ({ [name]: output[name] + by }))

export const remember = (phone, name, item) =>
  phone.output.setState((output) => ({ [name]: [...output[name].slice(-49), item] }))
