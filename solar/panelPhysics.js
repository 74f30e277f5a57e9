import { range } from '../utils/math.js'
import { cosDeg, RAD_PER_DEG, sinDeg } from './angles.js'

// PVGIS's published chain: Muneer's sky (1990), Martin and Ruiz's reflection (2001), Faiman's
// module temperature (2008) and Huld's power (2011). Each formula is split into what depends on the
// sky and what depends on the tilt, which leaves the inner loop only products and sums.

const ALBEDO = 0.2
const REFLECTION = 0.155
const LOW_SUN_RAD = 0.1
const MUNEER_N_IN_SHADE = 0.25227

/** A state's hours are spread about its sun, so it passes behind a plane over ± this cosine. */
const EDGE = 0.07

/** Faiman's U0 and U1, by PVGIS's `mountingplace`. */
const COOLING = { free: [26.9, 6.2], building: [20, 3.2] }

const passesGlass = (x) => 1 - Math.exp(-x / REFLECTION)
const diffusePassesGlass = (x) => passesGlass((4 * x) / (3 * Math.PI) - 0.074 * x * x)

const COSINE_STEPS = 1024
const MAX_IRRADIANCE = 1500

export const AZIMUTH_STEP_DEG = 10
const DIRECTIONS = range(360 / AZIMUTH_STEP_DEG).map((index) => ({
  east: sinDeg(index * AZIMUTH_STEP_DEG),
  north: cosDeg(index * AZIMUTH_STEP_DEG),
}))

// Hermes interprets, so a look-up beats the formula. Built on first use, to keep start-up short.
let tables
function buildTables() {
  const logs = range(MAX_IRRADIANCE + 1).map((watts) => Math.log((watts + 0.5) / 1000))
  return {
    beamPasses: range(COSINE_STEPS + 1).map(
      (step) => passesGlass((step + 0.5) / COSINE_STEPS) / passesGlass(1)
    ),
    efficiencyAt25C: logs.map((log) => 1 - 0.017237 * log - 0.040465 * log * log),
    efficiencyPerC: logs.map((log) => -0.004702 + 0.000149 * log + 0.00017 * log * log),
  }
}

export function skyTerms(state, mounting) {
  const { hours, sunHeightDeg, sunAzimuthDeg, beam, diffuse, clearness, airC, windMps } = state
  const height = sunHeightDeg * RAD_PER_DEG
  const up = Math.sin(height)
  // A sun below the horizon gets no direction, which puts it behind every plane.
  const level = height > 0 ? Math.cos(height) : 0
  const east = level * sinDeg(sunAzimuthDeg)
  const north = level * cosDeg(sunAzimuthDeg)
  const low = height < LOW_SUN_RAD
  const dome = diffuse * (1 - clearness)
  const [stillCooling, windCooling] = COOLING[mounting]
  return {
    hours,
    toward: DIRECTIONS.map((direction) => east * direction.east + north * direction.north),
    up,
    low,
    beam,
    diffuse,
    dome,
    horizon: dome * (0.00263 - 0.712 * clearness - 0.6883 * clearness ** 2),
    halo: (diffuse * clearness) / (low ? 0.1 - 0.008 * height : up),
    airAbove25C: airC - 25,
    heating: 1 / (stillCooling + windCooling * windMps),
  }
}

function tiltTerms(tiltDeg) {
  const tilt = tiltDeg * RAD_PER_DEG
  const sin = Math.sin(tilt)
  const cos = Math.cos(tilt)
  const sky = diffusePassesGlass(sin + (Math.PI - tilt - sin) / (1 + cos))
  const groundPasses = tilt && diffusePassesGlass(sin + (tilt - sin) / (1 - cos))
  return {
    sin,
    cos,
    sky,
    dome: (sky * (1 + cos)) / 2,
    horizon: sky * (sin - tilt * cos - (Math.PI * (1 - cos)) / 2),
    ground: (groundPasses * ALBEDO * (1 - cos)) / 2,
  }
}

/** Diffuse light in W/m²: `shade` with the sun behind, else `base + halo × cosine of incidence`. */
function diffuseLight(sky, tilt) {
  const shade = sky.diffuse * (tilt.dome + tilt.horizon * MUNEER_N_IN_SHADE + tilt.ground)
  if (tilt.sin === 0 || sky.up === 0) return { shade, base: shade, halo: 0 }
  const halo = sky.halo * tilt.sky
  const ground = (sky.beam * sky.up + sky.diffuse) * tilt.ground
  // For a low sun, Muneer counts only the level part of the cosine.
  const uncounted = sky.low ? halo * sky.up * tilt.cos : 0
  const base = sky.dome * tilt.dome + sky.horizon * tilt.horizon + ground - uncounted
  return { shade, base, halo }
}

/**
 * What one tilt makes under these skies, at each step round the compass, in kWh per kWp before system
 * losses. All directions share most of the work.
 */
export function energyRing(skies, tiltDeg) {
  const { beamPasses, efficiencyAt25C, efficiencyPerC } = (tables ??= buildTables())
  const tilt = tiltTerms(tiltDeg)
  const { sin, cos } = tilt
  const [count, steps, maxWatts, edge] = [DIRECTIONS.length, COSINE_STEPS, MAX_IRRADIANCE, EDGE]
  const ring = DIRECTIONS.map(() => 0)
  for (const sky of skies) {
    const { toward, beam, airAbove25C, heating } = sky
    const { shade, base, halo } = diffuseLight(sky, tilt)
    const ramp = (base - shade) / (2 * edge)
    const lift = sky.up * cos
    const kwhPerWatt = sky.hours / 1000
    let lastWatts = 0
    let kwh = 0
    for (let index = 0; index < count; index++) {
      const cosine = lift + sin * toward[index]
      let watts = shade
      if (cosine > -edge) watts = cosine > edge ? base : shade + (cosine + edge) * ramp
      if (cosine > 0) watts += cosine * (halo + beam * beamPasses[(cosine * steps) | 0])
      if (watts !== lastWatts) {
        if (watts < 0) continue
        const row = watts < maxWatts ? watts | 0 : maxWatts
        const heat = airAbove25C + heating * watts
        const efficiency = efficiencyAt25C[row] + heat * (efficiencyPerC[row] + 0.000005 * heat)
        kwh = efficiency > 0 ? kwhPerWatt * watts * efficiency : 0
        lastWatts = watts
      }
      ring[index] += kwh
    }
  }
  return ring
}
