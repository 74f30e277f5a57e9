// Writes the README's screenshots from the output of `npm run build:dev`.
import { runWithApp } from '../../test/support/runWithApp'
import { showScreenState } from '../../test/support/screenStates'

const STATE_NAMES = [
  'result-fresh',
  'tilt-aligned',
  'direction-point',
  'roof-chart',
  'compare-ranked',
]

const PAGE_OPTIONS = { viewport: { width: 360, height: 700 }, deviceScaleFactor: 1.5 }

async function writeScreenshots() {
  for (const name of STATE_NAMES) {
    await runWithApp(PAGE_OPTIONS, async (app) => {
      await showScreenState(app, name)
      await app.page.evaluate(() => document.activeElement.blur())
      await app.page.waitForTimeout(1000)
      await app.page.screenshot({ path: `docs/images/${name}.png` })
    })
  }
}

writeScreenshots()
