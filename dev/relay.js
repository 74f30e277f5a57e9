const RELAYED = /^\/pvgis\/((?:PVcalc|tmy)\?.*)$/

/** Middleware that passes the app's two requests on to PVGIS, which a browser may not call itself. */
exports.createRelay = (upstream) => async (request, response, next) => {
  const [, call] = RELAYED.exec(request.url) ?? []
  if (!call || request.method !== 'GET') return next()
  const controller = new AbortController()
  response.on('close', () => controller.abort())
  try {
    const reply = await fetch(`${upstream}/${call}`, {
      signal: controller.signal,
      redirect: 'error',
    })
    const body = await reply.text()
    response.writeHead(reply.status, { 'content-type': 'text/plain; charset=utf-8' }).end(body)
  } catch {
    response.destroy()
  }
}
