import { readdirSync, readFileSync } from 'node:fs'
import { isDeepStrictEqual } from 'node:util'
import { createPvgis } from '../../services/pvgis'
import { readPvcalc } from '../../solar/pvgisReply'
import { figuresOf } from '../../solar/result'
import { requestPvgis } from '../../store/pvgisRequest'
import { startLoopbackServer } from '../support/loopbackServer'
import { createTestServices } from '../support/testServices'
import { readJsonFile } from './dataFiles'

/** Serves the file at `path` over HTTP, and returns what the real client and parser make of it. */
async function fetchFigures(path, status) {
  const server = await startLoopbackServer((request, response) =>
    response.writeHead(status).end(readFileSync(path))
  )
  const { services } = createTestServices({ pvgis: createPvgis(server.url) })
  try {
    return figuresOf(
      readPvcalc(await requestPvgis(services, 'PVcalc', {}, new AbortController().signal)),
      {}
    )
  } catch (failure) {
    return failure
  } finally {
    await server.close()
  }
}

function getExpectedFigures({ inputs, outputs }) {
  const { slope, azimuth } = inputs.mounting_system.fixed
  return {
    optimalTiltDeg: slope.value,
    optimalAzimuthDeg: Math.round(azimuth.value + 180) % 360,
    yearlyYieldKwh: outputs.totals.fixed.E_y,
    yearlyDeviationKwh: outputs.totals.fixed.SD_y,
    monthlyYieldKwh: outputs.monthly.fixed.map((month) => month.E_m),
    radiationDb: inputs.meteo_data.radiation_db,
  }
}

const compareFields = (fileName, actual, expected) => ({
  name: `${fileName}, wrong fields`,
  value: Object.keys(expected).filter((key) => !isDeepStrictEqual(actual[key], expected[key]))
    .length,
  limit: 0,
})

export async function validateReplies(directory) {
  const checks = []
  for (const fileName of readdirSync(`${directory}/pvcalc`)) {
    const path = `${directory}/pvcalc/${fileName}`
    checks.push(
      compareFields(fileName, await fetchFigures(path, 200), getExpectedFigures(readJsonFile(path)))
    )
  }
  for (const fileName of readdirSync(`${directory}/errors`)) {
    const failure = await fetchFigures(`${directory}/errors/${fileName}`, 400)
    checks.push(
      compareFields(fileName, failure, { reason: fileName.includes('sea') ? 'overSea' : 'noData' })
    )
  }
  return checks
}
