// Writes the README's screenshots from the output of `npm run build:dev`.
import { AppDriver } from '../../test/support/AppDriver'
import { launchChromium } from '../../test/support/chromium'
import { showScreenState } from '../../test/support/screenStates'
import { serveDirectory } from '../../test/support/serveBuilds'

const STATE_NAMES = [
  'result-fresh',
  'tilt-aligned',
  'direction-point',
  'roof-chart',
  'compare-ranked',
]

async function writeScreenshots() {
  const [server, browser] = await Promise.all([serveDirectory('dev/dist'), launchChromium()])
  for (const name of STATE_NAMES) {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width: 360, height: 700 },
      deviceScaleFactor: 1.5,
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
    })
    await showScreenState(new AppDriver(page), name)
    await page.evaluate(() => document.activeElement.blur())
    await page.waitForTimeout(1000)
    await page.screenshot({ path: `docs/images/${name}.png` })
    await page.close()
  }
  await Promise.all([browser.close(), server.close()])
}

writeScreenshots()
