import { createPvcalcResponse, PARIS } from '../support/fixtures'
import { createManualPvgis, flushTasks } from '../support/manualPvgis'
import { openTestStores } from '../support/testServices'

jest.useFakeTimers()

let stores, siteIds, requests

async function respondTo(index, response = createPvcalcResponse()) {
  requests[index].respond(response)
  await flushTasks()
}

beforeEach(async () => {
  const pvgis = createManualPvgis()
  requests = pvgis.requests
  stores = await openTestStores({ pvgis })
  siteIds = await stores.sites.add(Array(5).fill(PARIS))
  stores.batch.start('results', siteIds)
  await flushTasks()
})

test('at most three sites are in flight', async () => {
  expect(requests).toHaveLength(3)
  await respondTo(0)
  expect(requests).toHaveLength(4)
})

test('a calculation that the user waits for is not queued behind the batch', async () => {
  stores.results.calculate(siteIds[4])
  await flushTasks()
  await respondTo(3)
  expect(stores.sites.get(siteIds[4]).result.status).toBe('fresh')
})

test('one failure does not stop the other sites', async () => {
  await respondTo(0, { status: 400, body: '' })
  for (const index of [1, 2, 3, 4]) await respondTo(index)
  expect(stores.batch.getState()).toMatchObject({ running: false, done: 5 })
  expect(Object.keys(stores.batch.getState().failures)).toEqual([siteIds[0]])
})

test.each([429, 529])('HTTP %d pauses every worker for 2 s', async (status) => {
  await respondTo(0, { status, body: '' })
  await respondTo(1)
  expect(requests).toHaveLength(3)
  await jest.advanceTimersByTimeAsync(2000)
  expect(requests).toHaveLength(5)
})

test('cancelling aborts the requests in flight and starts no more', async () => {
  stores.batch.cancel()
  await flushTasks()
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, true, true])
})
