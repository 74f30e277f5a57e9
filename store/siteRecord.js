import { sameInputs } from '../solar/result'
import { timestamp, timestampAfter } from './time'

// A site's record is `{ site, result, plan }`. The plan holds the user's own roof and target.

export const siteDefaults = (settings) => ({
  peakPowerKw: settings.defaultPeakPowerKw,
  systemLossPct: settings.defaultLossPct,
  mounting: 'free',
  locationSource: 'manual',
})

/** The records share one timestamp, so that the sites of one import sort by name. */
export function createRecords(fieldsList, settings, { clock, newId }) {
  const now = timestamp(clock)
  return fieldsList.map((fields) => ({
    site: { ...siteDefaults(settings), ...fields, id: newId(), createdAt: now, updatedAt: now },
    result: null,
    plan: { roof: null, target: null, updatedAt: now },
  }))
}

/** A result is fresh exactly while its site has the inputs that it was computed from. */
export function withStatus({ site, result, plan }) {
  const status = result && sameInputs(result.inputs, site) ? 'fresh' : 'stale'
  return {
    site,
    result: !result || result.status === status ? result : { ...result, status },
    plan,
  }
}

export const withPlan = (record, changes, clock) => ({
  ...record,
  plan: { ...record.plan, ...changes, updatedAt: timestampAfter(record.plan.updatedAt, clock) },
})

export const newTarget = ({ tiltDeg, azimuthDeg }, source, { latitude, longitude }) => ({
  tiltDeg,
  azimuthDeg,
  source,
  place: { latitude, longitude },
})
