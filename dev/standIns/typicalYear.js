import { randomLcg } from 'd3-random'
import { cosDeg, sinDeg } from '../../solar/angles.js'
import { sunAt } from '../../solar/sun.js'
import { clamp, range, roundTo } from '../../utils/math.js'

const OFFSET_HOURS = 0.5
const YEAR_START = Date.UTC(2019, 0, 1)

/**
 * A made-up but plausible year in the shape of PVGIS's `tmy` reply, always the same for one place.
 * `afternoonCloud` (0–1) gives the clear mornings of a tropical highland.
 */
export function makeTypicalYear({ latitude, longitude }, { afternoonCloud = 0, cloud } = {}) {
  const random = randomLcg(Math.round(Math.abs(latitude * 7919 + longitude * 104729)))
  // Deserts lie near 25°, with cloud towards the equator and the poles.
  const usualCloud = cloud ?? 0.22 + Math.min(0.4, Math.abs(Math.abs(latitude) - 25) / 70)

  const hours = range(365).flatMap((day) => {
    const summer = -cosDeg(((day + 10) * 360) / 365) * (latitude / 60)
    const dayCloud = usualCloud - 0.12 * summer + (random() - 0.5) * 0.9
    return range(24).map((hour) => {
      const time = YEAR_START + (day * 24 + hour) * 3.6e6
      const sun = sunAt(time + OFFSET_HOURS * 3.6e6, { latitude, longitude })
      const up = Math.max(0, sinDeg(sun.heightDeg))
      const afternoon = sun.azimuthDeg > 180 ? 1 : -0.6
      const cover = clamp(dayCloud + afternoon * afternoonCloud + (random() - 0.5) * 0.4, 0, 1)
      const clearBeam = up && 1367 * 0.72 ** ((1 / (up + 0.02)) ** 0.678) * up
      const beam = clearBeam * (1 - cover) ** 1.3
      const diffuse = 95 * up ** 0.6 + clearBeam * cover * (0.75 - 0.55 * cover)
      return {
        'time(UTC)': new Date(time)
          .toISOString()
          .slice(0, 16)
          .replace(/[-:]/g, '')
          .replace('T', ':'),
        T2m: roundTo(25 - latitude ** 2 / 160 + 11 * summer + 6 * up, 2),
        RH: roundTo(50 + 40 * cover, 2),
        'G(h)': roundTo(beam + diffuse, 2),
        'Gb(n)': roundTo(up && beam / up, 2),
        'Gd(h)': roundTo(diffuse, 2),
        'IR(h)': roundTo(280 + 80 * cover, 2),
        WS10m: roundTo(0.5 + 4 * random(), 2),
        WD10m: Math.floor(360 * random()),
        SP: 101325,
      }
    })
  })

  return {
    inputs: {
      location: { latitude, longitude, elevation: 0, irradiance_time_offset: OFFSET_HOURS },
      meteo_data: { radiation_db: 'Simulated' },
    },
    outputs: { tmy_hourly: hours },
  }
}
