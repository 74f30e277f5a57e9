import serveStatic from 'serve-handler'
import { startLoopbackServer } from './loopbackServer'

export const serveDirectory = (directory) =>
  startLoopbackServer((request, response) => serveStatic(request, response, { public: directory }))

/** Playwright's global setup: serves both web builds on free ports, and returns the teardown. */
export default async function serveBuilds() {
  const [devServer, releaseServer] = await Promise.all(['dev/dist', 'dist'].map(serveDirectory))
  process.env.DEV_BUILD_URL = devServer.url
  process.env.RELEASE_BUILD_URL = releaseServer.url
  return () => Promise.all([devServer.close(), releaseServer.close()])
}
