import { AppDriver } from './AppDriver'
import { launchChromium } from './chromium'
import { serveDirectory } from './serveBuilds'

/** Serves `buildDirectory` to a touch-screen Chromium page, and returns `runScenario(app)`. */
export async function runWithApp(
  { buildDirectory = 'dev/dist', browserArgs, ...pageOptions },
  runScenario
) {
  const [server, browser] = await Promise.all([
    serveDirectory(buildDirectory),
    launchChromium(browserArgs),
  ])
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      ...pageOptions,
    })
    return await runScenario(new AppDriver(page))
  } finally {
    await Promise.all([browser.close(), server.close()])
  }
}
