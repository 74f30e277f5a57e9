import { azimuthFromAspect, cardinalOf } from './angles.js'

const INPUT_NAMES = ['latitude', 'longitude', 'peakPowerKw', 'systemLossPct', 'mounting']

/** Under this tilt, a panel's direction changes its yield very little. */
export const NEARLY_FLAT_DEG = 5

/** The parts of a site that a result depends on. */
const getInputs = (site) => Object.fromEntries(INPUT_NAMES.map((name) => [name, site[name]]))

export const sameInputs = (a, b) => INPUT_NAMES.every((name) => a[name] === b[name])

export const isFresh = (result) => result?.status === 'fresh'

export const planeOf = (result) => ({
  tiltDeg: result.optimalTiltDeg,
  azimuthDeg: result.optimalAzimuthDeg,
})

export const kwhPerKwp = (result) => result.yearlyYieldKwh / result.inputs.peakPowerKw

/** A PVcalc answer as the figures of a Result. PVGIS gives a flat panel as a slope of −1. */
export function figuresOf(answer, site) {
  const optimalAzimuthDeg = azimuthFromAspect(answer.aspectDeg)
  return {
    optimalTiltDeg: Math.max(0, answer.slopeDeg),
    pvgisAspectDeg: answer.aspectDeg,
    optimalAzimuthDeg,
    cardinal: cardinalOf(optimalAzimuthDeg),
    yearlyYieldKwh: answer.yearlyKwh,
    monthlyYieldKwh: answer.monthlyKwh,
    yearlyDeviationKwh: answer.yearlyDeviationKwh,
    radiationDb: answer.radiationDb,
    inputs: getInputs(site),
  }
}
