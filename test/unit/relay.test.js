import { createRelay } from '../../dev/relay'
import { createPvgis } from '../../services/pvgis'
import { startLoopbackServer } from '../support/loopbackServer'

let upstream, devServer

beforeEach(async () => {
  upstream = await startLoopbackServer((request, response) => {
    if (request.url.includes('drop')) response.destroy()
    else response.writeHead(400, { 'set-cookie': 'id=1' }).end('over the sea')
  })
  const relayRequest = createRelay(upstream.url)
  devServer = await startLoopbackServer((request, response) =>
    relayRequest(request, response, () => response.writeHead(404).end())
  )
})

afterEach(() => Promise.all([upstream.close(), devServer.close()]))

test.each(['PVcalc', 'tmy'])('relays a %s request and its response', async (endpoint) => {
  const response = await createPvgis(`${devServer.url}/pvgis`).get(endpoint, { lat: -33.9 })
  expect(upstream.requests).toMatchObject([{ path: `/${endpoint}`, query: { lat: '-33.9' } }])
  expect(response).toEqual({ status: 400, body: 'over the sea' })
})

test('relays no cookie in either direction', async () => {
  const response = await fetch(`${devServer.url}/pvgis/tmy?lat=1`, { headers: { cookie: 'a=b' } })
  expect(upstream.requests[0].headers.cookie).toBeUndefined()
  expect(response.headers.get('set-cookie')).toBeNull()
})

test('leaves other paths to the dev server', async () => {
  expect((await fetch(`${devServer.url}/pvgis/other?lat=1`)).status).toBe(404)
  expect(upstream.requests).toEqual([])
})

test('an upstream failure reaches the client as a network error', async () => {
  await expect(createPvgis(`${devServer.url}/pvgis`).get('tmy', { drop: 1 })).rejects.toThrow(
    'socket hang up'
  )
})
