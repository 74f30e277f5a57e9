import { targetOf } from '../../solar/target'
import { createPvcalcResponse, createTiltMeasurement, PARIS, SYDNEY } from '../support/fixtures'
import { createManualPvgis, flushTasks } from '../support/manualPvgis'
import { dumpStorage } from '../support/memoryStorage'
import { openTestStores } from '../support/testServices'

jest.useFakeTimers()

let stores, siteId, requests

const getRecord = () => stores.sites.get(siteId)

async function completeCalculation(plane) {
  const outcome = stores.results.calculate(siteId)
  await flushTasks()
  requests.at(-1).respond(createPvcalcResponse(plane))
  await outcome
}

beforeEach(async () => {
  const pvgis = createManualPvgis()
  requests = pvgis.requests
  stores = await openTestStores({ pvgis })
  siteId = (await stores.sites.add([PARIS]))[0]
})

describe('requests', () => {
  test('a second calculation joins the one in flight', async () => {
    stores.results.calculate(siteId)
    stores.results.calculate(siteId)
    await flushTasks()
    expect(requests).toHaveLength(1)
  })

  test('a request that never resolves times out after 20 s', async () => {
    stores.results.calculate(siteId)
    await jest.advanceTimersByTimeAsync(19_999)
    expect(stores.results.getState()[siteId]).toEqual({ busy: true })
    await jest.advanceTimersByTimeAsync(1)
    expect(stores.results.getState()[siteId].failure.reason).toBe('timeout')
  })

  test('the two requests of a southern site are sequential', async () => {
    await stores.sites.edit(siteId, SYDNEY)
    stores.results.calculate(siteId)
    await flushTasks()
    expect(requests).toHaveLength(1)
    requests[0].respond(createPvcalcResponse())
    await flushTasks()
    expect(requests).toHaveLength(2)
  })

  test.each([
    ['an input edit', () => stores.sites.edit(siteId, { peakPowerKw: 2 })],
    ['deleting the site', () => stores.sites.remove([siteId])],
    ['deleting all data', () => stores.upkeep.deleteAll()],
  ])('%s aborts the request and discards its late response', async (_, runAction) => {
    stores.results.calculate(siteId)
    await flushTasks()
    await runAction()
    requests[0].respond(createPvcalcResponse())
    await flushTasks()
    expect(requests[0].signal.aborted).toBe(true)
    expect(JSON.stringify(dumpStorage(stores.storage))).not.toContain('optimalTiltDeg')
  })

  test('a rename does not abort the request', async () => {
    stores.results.calculate(siteId)
    await stores.sites.edit(siteId, { name: 'Renamed' })
    await flushTasks()
    requests[0].respond(createPvcalcResponse())
    await flushTasks()
    expect(getRecord()).toMatchObject({ site: { name: 'Renamed' }, result: { status: 'fresh' } })
  })

  test('a recalculation preempts a climate download', async () => {
    stores.climates.prepare(siteId)
    await flushTasks()
    stores.results.calculate(siteId)
    await flushTasks()
    expect(requests.map(({ endpoint, signal }) => [endpoint, signal.aborted])).toEqual([
      ['tmy', true],
      ['PVcalc', false],
    ])
  })
})

describe('after a result', () => {
  beforeEach(() => completeCalculation({ slope: 36 }))

  test.each([
    { latitude: 48.9 },
    { longitude: 2.4 },
    { peakPowerKw: 2 },
    { systemLossPct: 0 },
    { mounting: 'building' },
  ])('editing %j makes it stale', async (fields) => {
    await stores.sites.edit(siteId, fields)
    expect(getRecord().result.status).toBe('stale')
  })

  test('it stays the target when the site moves 49 km', async () => {
    await stores.sites.edit(siteId, { latitude: 49.29 })
    expect(targetOf(getRecord()).tiltDeg).toBe(36)
  })

  test('it is no target when the site moves 51 km', async () => {
    await stores.sites.edit(siteId, { latitude: 49.31 })
    expect(targetOf(getRecord())).toBeNull()
  })

  test('an unused target follows a new optimum', async () => {
    await completeCalculation({ slope: 40 })
    expect(targetOf(getRecord())).toMatchObject({ tiltDeg: 40, source: 'best' })
  })

  test('a target with logs waits for confirmation', async () => {
    await stores.logs.add(siteId, [createTiltMeasurement(36, 36)], { row: 1, calibrated: true })
    await completeCalculation({ slope: 40 })
    expect(targetOf(getRecord())).toMatchObject({ tiltDeg: 36, source: 'pending' })
  })

  test('a target that is being aligned to waits for confirmation', async () => {
    stores.activity.openDial(siteId)
    await completeCalculation({ slope: 40 })
    expect(targetOf(getRecord())).toMatchObject({ tiltDeg: 36, source: 'pending' })
  })

  test('a roof target survives a new optimum', async () => {
    await stores.sites.setTarget(siteId, { tiltDeg: 25, azimuthDeg: 248 }, 'roof')
    await completeCalculation({ slope: 40 })
    expect(targetOf(getRecord())).toMatchObject({ tiltDeg: 25, source: 'roof' })
  })
})
