import { contours } from 'd3-contour'
import { clamp, range } from '../utils/math.js'

const TILT_STEP_DEG = 5
const AZIMUTH_STEP_DEG = 10
const ROWS = 90 / TILT_STEP_DEG + 1
const COLUMNS = 360 / AZIMUTH_STEP_DEG + 1

// d3-contour puts sample i at i + 0.5, and closes its rings half a step outside the grid.
const planeAt = ([x, y]) => ({
  tiltDeg: clamp((y - 0.5) * TILT_STEP_DEG, 0, 90),
  azimuthDeg: clamp((x - 0.5) * AZIMUTH_STEP_DEG, 0, 360),
})

/** For each percent of the best, the closed rings of planes around all that reach it. */
export function yieldContours(siteYield, percents) {
  const values = range(ROWS * COLUMNS).map((index) => {
    const tiltDeg = Math.floor(index / COLUMNS) * TILT_STEP_DEG
    const azimuthDeg = (index % COLUMNS) * AZIMUTH_STEP_DEG
    return siteYield.estimate({ tiltDeg, azimuthDeg }).percentOfBest
  })
  return contours()
    .size([COLUMNS, ROWS])
    .thresholds(percents)(values)
    .map(({ value, coordinates }) => ({
      percent: value,
      rings: coordinates.flat().map((ring) => ring.map(planeAt)),
    }))
}
