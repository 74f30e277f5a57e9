import { createStores } from '../store/createStores'
import { createPhone } from './standIns/phone'
import { createStandIns } from './standIns/services'

const SITES = [
  ['Paris workshop', 48.8566, 2.3522, 9],
  ['Cape Town depot', -33.9249, 18.4241, 120],
  ['Sydney terrace', -33.8688, 151.2093, 6.6],
  ['Nairobi clinic', -1.2921, 36.8219, 15],
  ['Phoenix carport', 33.4484, -112.074, 42],
  ['Tromsø boathouse', 69.6492, 18.9553, 4],
  ['São Paulo school', -23.5505, -46.6333, 30],
  ['München balcony', 48.1374, 11.5755, 0.8],
].map(([name, latitude, longitude, peakPowerKw]) => ({ name, latitude, longitude, peakPowerKw }))

/** Stores the samples that are missing, with simulated results whatever the panel is set to. */
export async function loadSampleSites(real) {
  const { upkeep, sites, results } = createStores(
    createStandIns(createPhone({ latencyMs: 0 }), real)
  )
  await upkeep.open()
  const names = sites.all().map(({ site }) => site.name)
  const siteIds = await sites.add(SITES.filter(({ name }) => !names.includes(name)))
  for (const siteId of siteIds) await results.calculate(siteId)
}
