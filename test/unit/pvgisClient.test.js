import { once } from 'node:events'
import { clock } from '../../services/clock'
import { createPvgis } from '../../services/pvgis'
import pvgisAddress from '../../services/pvgisAddress.json'
import { createPvcalcResponse, PARIS } from '../support/fixtures'
import { startLoopbackServer } from '../support/loopbackServer'
import { dumpStorage } from '../support/memoryStorage'
import { openTestStores } from '../support/testServices'

const MINIMAL_REPLY = JSON.stringify({
  inputs: { mounting_system: { fixed: { slope: { value: 36 }, azimuth: { value: -2 } } } },
  outputs: { totals: { fixed: { E_y: 1012.4 } } },
})

let server, stores, siteId, handleRequest, startTimer

function setResponse({ status, body }) {
  handleRequest = (request, response) =>
    response.writeHead(status, { 'set-cookie': 'id=1' }).end(body)
}

beforeEach(async () => {
  setResponse(createPvcalcResponse())
  server = await startLoopbackServer((request, response) => handleRequest(request, response))
  startTimer = jest.fn(clock.after)
  stores = await openTestStores({
    pvgis: createPvgis(server.url),
    clock: { ...clock, after: startTimer },
  })
  siteId = (await stores.sites.add([PARIS]))[0]
  await stores.results.calculate(siteId)
})

afterEach(() => server.close())

test('the production address is versioned HTTPS', () => {
  expect(pvgisAddress.url).toBe('https://re.jrc.ec.europa.eu/api/v5_3')
})

test('a request holds only coordinates and system parameters', () => {
  const [{ path, query }] = server.requests
  expect(path).toBe('/PVcalc')
  expect(query).toEqual({
    lat: '48.85',
    lon: '2.35',
    peakpower: '1',
    loss: '14',
    optimalangles: '1',
    outputformat: 'json',
  })
})

test('a reply with only slope, aspect and yield is valid', async () => {
  setResponse({ status: 200, body: MINIMAL_REPLY })
  await stores.results.calculate(siteId)
  expect(stores.sites.get(siteId).result).toMatchObject({
    optimalTiltDeg: 36,
    optimalAzimuthDeg: 178,
    yearlyYieldKwh: 1012.4,
    radiationDb: null,
  })
})

test.each([
  ['a location over the sea', 400, '{"message":"Location over the sea"}', 'overSea'],
  ['a location out of coverage', 400, '{"message":"No coverage"}', 'noData'],
  ['rate limiting', 429, '', 'busy'],
  ['overload', 529, '', 'busy'],
  ['a server error', 500, '', 'serviceFault'],
  ['an HTML page', 200, '<html>Sign in</html>', 'badReply'],
  ['an empty body', 200, '', 'badReply'],
  ['a missing slope', 200, MINIMAL_REPLY.replace('slope', 'other'), 'badReply'],
  ['a missing aspect', 200, MINIMAL_REPLY.replace('azimuth', 'other'), 'badReply'],
  ['a null yield', 200, MINIMAL_REPLY.replace('1012.4', 'null'), 'badReply'],
])('%s fails without changing storage', async (_, status, body, reason) => {
  const entriesBefore = dumpStorage(stores.storage)
  setResponse({ status, body })
  expect(await stores.results.calculate(siteId)).toMatchObject({ reason })
  expect(dumpStorage(stores.storage)).toEqual(entriesBefore)
})

test('a dropped connection fails as offline', async () => {
  handleRequest = (request, response) => response.destroy()
  expect(await stores.results.calculate(siteId)).toMatchObject({ reason: 'offline' })
})

test('no request is sent while offline', async () => {
  stores.phone.setState({ online: false })
  expect(await stores.results.calculate(siteId)).toMatchObject({ reason: 'offline' })
  expect(server.requests).toHaveLength(1)
})

test('the timeout closes the connection', async () => {
  let connectionClosed
  handleRequest = (request, response) => {
    connectionClosed = once(response, 'close')
    const [, onTimeout] = startTimer.mock.lastCall
    onTimeout()
  }
  expect(await stores.results.calculate(siteId)).toMatchObject({ reason: 'timeout' })
  await connectionClosed
})
