import * as v from 'valibot'
import { range } from '../utils/math.js'
import { between } from '../utils/schemas.js'
import { atan2Deg, bearingOf, cosDeg, sinDeg } from './angles.js'
import { packStates } from './skyStates.js'
import { sunAt } from './sun.js'

const MS_PER_HOUR = 3_600_000
const MONTH_START_DAYS = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334, 365]

/** Version 5.2 does not state its offset. This is that of its satellite data. */
const UNSTATED_OFFSET_HOURS = 0.1761

/** The sine of about 1°. An hour's light divided by a lower sun gives an impossible beam. */
const LOWEST_SUN = 0.02

/** A panel's heating goes as 1 / (wind + about 5 m/s), so that is how wind is averaged. */
const STILL_AIR_MPS = 5

const TypicalYear = v.object({
  inputs: v.object({
    location: v.object({
      latitude: between(-90, 90),
      longitude: between(-180, 180),
      irradiance_time_offset: v.nullish(between(-1, 1), UNSTATED_OFFSET_HOURS),
    }),
  }),
  outputs: v.object({
    tmy_hourly: v.custom((rows) => Array.isArray(rows) && rows.length === 8760),
  }),
})

const Hours = v.array(
  v.object({
    'time(UTC)': v.pipe(v.string(), v.regex(/^(19|20)\d{6}:\d{4}$/)),
    'G(h)': between(-50, 1600),
    'Gd(h)': between(-50, 1600),
    T2m: between(-100, 70),
    WS10m: between(-10, 120),
  })
)

/** Above the atmosphere, in W/m². */
const solarConstant = (dayOfYear) =>
  1367 * (1 + 0.03344 * Math.cos((2 * Math.PI * dayOfYear) / 365.25 - 0.048869))

function timeOf(label, month) {
  if (+label.slice(4, 6) !== month + 1) throw new RangeError(`${label} is out of order`)
  const [year, day] = [+label.slice(0, 4), +label.slice(6, 8)]
  return Date.UTC(year, month, day, +label.slice(9, 11), +label.slice(11))
}

function readHour(row, month, dayOfYear, place) {
  const timeMs = timeOf(row['time(UTC)'], month) + place.irradiance_time_offset * MS_PER_HOUR
  const { heightDeg, azimuthDeg } = sunAt(timeMs, place)
  const up = Math.max(0, sinDeg(heightDeg))
  const diffuse = Math.max(0, row['Gd(h)'])
  // Not Gb(n): in ERA5 years that was derived with the sun half an hour early, and favours east.
  const beam = up > 0 ? Math.max(0, row['G(h)'] - diffuse) / Math.max(up, LOWEST_SUN) : 0
  const ceiling = solarConstant(dayOfYear)
  return {
    east: cosDeg(heightDeg) * sinDeg(azimuthDeg),
    north: cosDeg(heightDeg) * cosDeg(azimuthDeg),
    up,
    beam: Math.min(beam, ceiling),
    diffuse,
    clearness: Math.min(beam / ceiling, 1),
    airC: row.T2m,
    windMps: Math.max(0, row.WS10m),
  }
}

function skyOf({ up, clearness }) {
  if (up === 0) return 'twilight'
  if (clearness < 0.06) return 'overcast'
  return clearness < 0.34 ? 'broken' : 'clear'
}

/** Each mean is weighted by the light that the quantity acts on. */
function mergeHours(hours) {
  let [east, north, up, beam, diffuse, clearness, airC, heating] = Array(8).fill(0)
  for (const hour of hours) {
    const light = hour.beam + hour.diffuse
    east += hour.east * light
    north += hour.north * light
    up += hour.up * light
    airC += hour.airC * light
    heating += light / (hour.windMps + STILL_AIR_MPS)
    beam += hour.beam
    diffuse += hour.diffuse
    clearness += hour.clearness * hour.diffuse
  }
  return {
    hours: hours.length,
    sunHeightDeg: atan2Deg(up, Math.hypot(east, north)),
    sunAzimuthDeg: bearingOf(east, north),
    beam: beam / hours.length,
    diffuse: diffuse / hours.length,
    clearness: diffuse && clearness / diffuse,
    airC: airC / (beam + diffuse),
    windMps: (beam + diffuse) / heating - STILL_AIR_MPS,
  }
}

/** One month (0–11) of a typical year as packed sky states. Throws if the reply is not sound. */
export function condenseMonth(tmyReply, month) {
  const { inputs, outputs } = v.parse(TypicalYear, tmyReply)
  const firstDay = MONTH_START_DAYS[month]
  const rows = outputs.tmy_hourly.slice(firstDay * 24, MONTH_START_DAYS[month + 1] * 24)
  const groups = {}
  v.parse(Hours, rows, { abortEarly: true }).forEach((row, index) => {
    if (row['G(h)'] <= 0) return
    const hour = readHour(row, month, firstDay + 1 + Math.floor(index / 24), inputs.location)
    if (hour.beam + hour.diffuse > 0) (groups[skyOf(hour) + (index % 24)] ??= []).push(hour)
  })
  return packStates(Object.values(groups).map(mergeHours))
}

/** The stored climate: one string of sky states for each month. */
export const condenseClimate = (tmyReply) =>
  range(12).map((month) => condenseMonth(tmyReply, month))
