import { clamp, range, sum } from '../utils/math.js'

/**
 * A sky state stands for the hours of one month that share a time of day and a kind of sky.
 * Stored, it is these fields in order, as fixed-width base-36 numbers: value = digits × step + min.
 */
const FIELDS = [
  { name: 'hours', width: 1, step: 1, min: 0 },
  { name: 'sunHeightDeg', width: 2, step: 0.1, min: 0 },
  { name: 'sunAzimuthDeg', width: 2, step: 0.3, min: 0 },
  // W/m² on a surface that faces the sun.
  { name: 'beam', width: 2, step: 1.5, min: 0 },
  // W/m² on level ground.
  { name: 'diffuse', width: 2, step: 1, min: 0 },
  // Muneer's Kb: the share of the diffuse light that comes from around the sun.
  { name: 'clearness', width: 1, step: 1 / 35, min: 0 },
  { name: 'airC', width: 2, step: 0.2, min: -100 },
  { name: 'windMps', width: 1, step: 0.4, min: 0 },
]

const STATE_WIDTH = sum(FIELDS.map(({ width }) => width))

export const PACKED_STATES = new RegExp(`^(?:[0-9a-z]{${STATE_WIDTH}})*$`)

const packState = (state) =>
  FIELDS.map(({ name, width, step, min }) =>
    clamp(Math.round((state[name] - min) / step), 0, 36 ** width - 1)
      .toString(36)
      .padStart(width, '0')
  ).join('')

export const packStates = (states) => states.map(packState).join('')

export function unpackStates(text) {
  let at = 0
  return range(text.length / STATE_WIDTH).map(() => {
    const state = {}
    for (const { name, width, step, min } of FIELDS) {
      state[name] = parseInt(text.slice(at, at + width), 36) * step + min
      at += width
    }
    return state
  })
}
