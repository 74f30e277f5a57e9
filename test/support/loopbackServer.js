import { once } from 'node:events'
import { createServer } from 'node:http'

/** Serves `handleRequest` on 127.0.0.1. `requests` records each request's path, query and headers. */
export async function startLoopbackServer(handleRequest) {
  const requests = []
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1')
    requests.push({
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: request.headers,
    })
    handleRequest(request, response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    async close() {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    },
  }
}
