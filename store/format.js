import * as v from 'valibot'
import { CARDINALS } from '../solar/angles'
import { Kwh } from '../solar/pvgisReply'
import { PACKED_STATES } from '../solar/skyStates'
import { MAX_LOGS_PER_SITE, MAX_NAME_LENGTH, MAX_ROW } from '../utils/limits'
import { between } from '../utils/schemas'
import { MOUNTINGS, PEAK_POWER, SYSTEM_LOSS } from '../utils/siteFields'
import { SITE_ORDERS } from '../utils/siteOrder'

// What is stored and backed up. A change here needs a new version and a migration: docs/data.md.

export const FORMAT_VERSION = 1

export const KEY_PREFIX = 'noonmark:'
export const SETTINGS_KEY = 'noonmark:settings'
export const CALIBRATION_KEY = 'noonmark:calibration'
export const siteKey = (siteId) => `noonmark:site:${siteId}`
export const isSiteKey = (key) => key.startsWith(siteKey(''))
export const logsKey = (siteId) => `noonmark:logs:${siteId}`

/** With the place in the key, a site that has moved can never be given its old climate. */
export const climateKey = ({ id, latitude, longitude }) =>
  `noonmark:climate:${id}:${latitude},${longitude}`

/** The id of the site that a key belongs to, or undefined. */
export const ownerOf = (key) => /^noonmark:(?:site|logs|climate):([^:]+)/.exec(key)?.[1]

export const TILT_TOLERANCE = { min: 0.5, max: 5, step: 0.5 }
export const AZIMUTH_TOLERANCE = { min: 1, max: 10, step: 1 }

export const DEFAULT_SETTINGS = {
  tiltToleranceDeg: 1,
  azimuthToleranceDeg: 3,
  defaultPeakPowerKw: 1,
  defaultLossPct: 14,
  tone: false,
  siteOrder: 'newest',
  // Null follows the phone.
  language: null,
  units: null,
  changedAt: {},
}

const within = ({ min, max }) => between(min, max)
const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/

const Id = v.pipe(v.string(), v.uuid())
export const Time = v.custom(
  (text) => typeof text === 'string' && ISO_TIME.test(text) && !Number.isNaN(Date.parse(text))
)
const Tilt = between(0, 90)
const Bearing = between(0, 359)
const Turn = between(-180, 180)

const place = { latitude: between(-90, 90), longitude: between(-180, 180) }
const plane = { tiltDeg: Tilt, azimuthDeg: Bearing }
const inputs = {
  ...place,
  peakPowerKw: within(PEAK_POWER),
  systemLossPct: within(SYSTEM_LOSS),
  mounting: v.picklist(MOUNTINGS),
}

const Site = v.object({
  id: Id,
  // The limit counts characters, and an emoji is two of a string's units.
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(2 * MAX_NAME_LENGTH)),
  ...inputs,
  locationSource: v.picklist(['gps', 'manual']),
  createdAt: Time,
  updatedAt: Time,
})

const Result = v.object({
  id: Id,
  siteId: Id,
  optimalTiltDeg: Tilt,
  pvgisAspectDeg: between(-360, 360),
  optimalAzimuthDeg: Bearing,
  cardinal: v.picklist(CARDINALS),
  yearlyYieldKwh: Kwh,
  monthlyYieldKwh: v.nullable(v.pipe(v.array(Kwh), v.length(12))),
  yearlyDeviationKwh: v.nullable(Kwh),
  radiationDb: v.nullable(v.pipe(v.string(), v.maxLength(40))),
  inputs: v.object(inputs),
  fetchedAt: Time,
  status: v.picklist(['fresh', 'stale']),
})

// A target is 'pending' while the user has yet to say whether it follows a new best, then 'kept'.
const Target = v.object({
  ...plane,
  source: v.picklist(['roof', 'season', 'typed', 'thumb', 'pending', 'kept']),
  place: v.object(place),
})

const Plan = v.object({
  roof: v.nullable(v.object(plane)),
  target: v.nullable(Target),
  updatedAt: Time,
})

const AlignmentLog = v.object({
  id: Id,
  siteId: Id,
  kind: v.picklist(['tilt', 'azimuth']),
  targetDeg: Bearing,
  measuredDeg: Bearing,
  deltaDeg: Turn,
  headingRef: v.nullable(v.picklist(['true', 'magnetic'])),
  declinationDeg: v.nullable(Turn),
  row: v.nullable(v.pipe(between(1, MAX_ROW), v.integer())),
  method: v.picklist(['level', 'point', 'panel', 'shadow']),
  calibrated: v.boolean(),
  disturbed: v.boolean(),
  toleranceDeg: between(0, AZIMUTH_TOLERANCE.max),
  createdAt: Time,
})

export const Logs = v.pipe(v.array(AlignmentLog), v.maxLength(MAX_LOGS_PER_SITE))

export const Settings = v.object({
  tiltToleranceDeg: within(TILT_TOLERANCE),
  azimuthToleranceDeg: within(AZIMUTH_TOLERANCE),
  defaultPeakPowerKw: within(PEAK_POWER),
  defaultLossPct: within(SYSTEM_LOSS),
  tone: v.boolean(),
  siteOrder: v.picklist(Object.keys(SITE_ORDERS)),
  language: v.nullable(v.pipe(v.string(), v.length(2))),
  units: v.nullable(v.picklist(['metric', 'imperial'])),
  changedAt: v.record(v.picklist(Object.keys(DEFAULT_SETTINGS)), Time),
})

export const siteParts = { site: Site, result: v.nullable(Result), plan: Plan }

const stored = (entries) => v.object({ version: v.literal(FORMAT_VERSION), ...entries })
const Lean = between(-0.2, 0.2)

export const SiteRecord = stored({ ...siteParts, logCount: between(0, MAX_LOGS_PER_SITE) })
export const LogsRecord = stored({ logs: Logs })
export const SettingsRecord = stored({ settings: Settings })

export const ClimateRecord = stored({
  climate: v.pipe(v.array(v.pipe(v.string(), v.regex(PACKED_STATES))), v.length(12)),
})

export const CalibrationRecord = stored({
  calibration: v.nullable(
    v.object({ normal: v.object({ x: Lean, y: Lean, z: between(0.9, 1.001) }), createdAt: Time })
  ),
})
