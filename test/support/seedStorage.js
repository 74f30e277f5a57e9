import { aspectFromAzimuth } from '../../solar/angles'
import { targetOf } from '../../solar/target'
import { createBearingMeasurement, createTiltMeasurement, INSTANT_PVGIS } from './fixtures'
import { dumpStorage } from './memoryStorage'
import { openTestStores } from './testServices'

async function addRowLogs({ sites, logs }, siteId, rowCount) {
  const { tiltDeg, azimuthDeg } = targetOf(sites.get(siteId))
  for (let row = 1; row <= rowCount; row++) {
    const errorDeg = (row % 3) - 1
    const measurements = [
      createTiltMeasurement(tiltDeg + 0.3 * errorDeg + 0.4, tiltDeg),
      createBearingMeasurement(azimuthDeg + errorDeg, azimuthDeg),
    ]
    await logs.add(siteId, measurements, { row, calibrated: true })
  }
}

/**
 * Returns the storage entries of an app that holds `sites`, written by the app's own stores.
 * `plane` fixes the optimum of every result. `rowCount` logs that many rows at the first site.
 */
export async function buildStorageEntries({
  sites = [],
  plane,
  withResults = true,
  withClimates = false,
  rowCount = 0,
  calibrated = false,
  settings = {},
}) {
  const fixedPlane = plane && { slope: plane.tiltDeg, aspect: aspectFromAzimuth(plane.azimuthDeg) }
  const stores = await openTestStores(
    plane || withClimates
      ? { controls: { pvgis: { plane: fixedPlane } } }
      : { pvgis: INSTANT_PVGIS }
  )
  const siteIds = await stores.sites.add(sites)
  for (const siteId of siteIds) {
    if (withResults) await stores.results.calculate(siteId)
    if (withClimates) await stores.climates.prepare(siteId)
  }
  if (rowCount > 0) await addRowLogs(stores, siteIds[0], rowCount)
  if (calibrated) await stores.level.calibrate({ x: 0, y: 0, z: 1 })
  for (const [name, value] of Object.entries(settings)) await stores.settings.set(name, value)
  return dumpStorage(stores.storage)
}
