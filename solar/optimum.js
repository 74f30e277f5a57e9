import { Failure } from '../utils/failure.js'
import { maxBy } from '../utils/math.js'
import { aspectFromAzimuth } from './angles.js'
import { ruleOfThumb } from './geography.js'
import { figuresOf } from './result.js'
import { getSiteYield } from './siteYield.js'

/** South of here, PVGIS's own search often ends on a flat panel or a wall. See docs/figures.md. */
const TRUSTED_FROM_LATITUDE = 23.5
const FLAT_SLOPE = -1

const inRange = (answer) => answer !== null && answer.slopeDeg >= 0 && answer.slopeDeg <= 90
const isValid = (answer) => inRange(answer) || answer?.slopeDeg === FLAT_SLOPE
const highestYield = (candidates) => maxBy(candidates, (figures) => figures.yearlyYieldKwh)

function nullOn500(failure) {
  if (failure.details?.status === 500) return null
  throw failure
}

/**
 * Finds a site's best plane by PVGIS's own yields. `ask(parameters)` sends one PVcalc request and
 * resolves to its answer. Both methods resolve to a Result's figures, or reject with a Failure.
 */
export function createChooser(site, ask) {
  const askFor = (plane) =>
    ask({
      lat: site.latitude,
      lon: site.longitude,
      peakpower: site.peakPowerKw,
      loss: site.systemLossPct,
      ...(site.mounting === 'building' && { mountingplace: 'building' }),
      ...plane,
    })

  // PVGIS echoes an aspect of 180 as −179, so the one asked for is the one kept.
  async function askFacing(azimuthDeg, slope) {
    const aspect = aspectFromAzimuth(azimuthDeg)
    return { ...(await askFor({ ...slope, aspect })), aspectDeg: aspect }
  }

  async function askPlane({ tiltDeg, azimuthDeg }) {
    const answer = await askFacing(azimuthDeg, { angle: tiltDeg })
    if (!isValid(answer)) throw new Failure('badReply')
    return answer
  }

  async function askFacingEquator() {
    const thumb = ruleOfThumb(site.latitude)
    const answer = await askFacing(thumb.azimuthDeg, { optimalinclination: 1 }).catch(nullOn500)
    return isValid(answer) ? answer : askPlane(thumb)
  }

  /** Gives `figures` itself, unless PVGIS rates the best plane of this climate higher. */
  async function challenge(figures, climate) {
    const plane = getSiteYield({ site, result: figures }, climate).challenger()
    return plane ? highestYield([figures, figuresOf(await askPlane(plane), site)]) : figures
  }

  async function choose(climate) {
    const answers = [await askFor({ optimalangles: 1 }).catch(nullOn500)]
    if (site.latitude < TRUSTED_FROM_LATITUDE || !inRange(answers[0])) {
      answers.push(await askFacingEquator())
    }
    const figures = highestYield(answers.filter(isValid).map((answer) => figuresOf(answer, site)))
    return climate ? challenge(figures, climate) : figures
  }

  return { choose, challenge }
}
