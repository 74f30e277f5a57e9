import { pvcalcReply } from '../../dev/standIns/pvcalc'
import { compareBearing, compareTilt } from '../../instruments/measurement'
import { range, roundTo } from '../../utils/math'

export const PARIS = { name: 'Paris workshop', latitude: 48.85, longitude: 2.35 }
export const CAPE_TOWN = { name: 'Cape Town depot', latitude: -33.92, longitude: 18.42 }
export const SYDNEY = { name: 'Sydney terrace', latitude: -33.87, longitude: 151.21 }
export const NAIROBI = { name: 'Nairobi clinic', latitude: -1.29, longitude: 36.82 }
export const TROMSO = { name: 'Tromsø boathouse', latitude: 69.65, longitude: 18.96 }

const BUILDING_NAMES = [
  'École',
  'Depot',
  'Town hall',
  'Bäckerei',
  'Library',
  'Sports hall',
  'Clinic',
]

/** Returns `siteCount` distinct sites between 40° S and 60° N. */
export const generateSites = (siteCount) =>
  range(siteCount).map((index) => ({
    name: `${BUILDING_NAMES[index % BUILDING_NAMES.length]} ${index + 1}`,
    latitude: roundTo(60 - ((index * 37.1237) % 100), 4),
    longitude: roundTo(((index * 53.7719) % 240) - 120, 4),
    peakPowerKw: 3 + ((index * 7) % 40),
  }))

/** Returns a 200 response of the PVGIS service, with `yearlyKwh` spread evenly over the months. */
export function createPvcalcResponse({ slope = 36, aspect = 0, yearlyKwh = 1200 } = {}) {
  const monthlyKwh = Array(12).fill(yearlyKwh / 12)
  return { status: 200, body: JSON.stringify(pvcalcReply({ slope, aspect, monthlyKwh })) }
}

/** A PVGIS service that answers PVcalc at once, without simulating a climate. */
export const INSTANT_PVGIS = {
  get: async (endpoint, { lat, peakpower }) =>
    createPvcalcResponse({
      slope: Math.round(Math.abs(lat) * 0.75),
      aspect: lat < 0 ? 180 : 0,
      yearlyKwh: peakpower * (1900 - 15 * Math.abs(lat)),
    }),
}

export const createTiltMeasurement = (measuredDeg, targetDeg) => ({
  ...compareTilt(measuredDeg, targetDeg, 1),
  method: 'level',
})

export const createBearingMeasurement = (measuredDeg, targetDeg) => ({
  ...compareBearing(measuredDeg, targetDeg, 3),
  method: 'point',
  headingRef: 'true',
})

let idCount = 0

/** Returns a valid UUID that is unique within this process and the same on every run. */
export const createTestId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`
