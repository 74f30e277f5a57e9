import { expect, test } from '../support/browserTest'
import { PARIS } from '../support/fixtures'

test('the dev entry loads sample sites from its drawer', async ({ app }) => {
  await app.launch()
  await app.tapControl('Simulated phone')
  await app.tapControl('Load sample sites')
  await expect(app.getSiteRow('Cape Town depot')).toContainText('kWh a year')
})

test.describe('the production entry', () => {
  test.use({ baseURL: process.env.RELEASE_BUILD_URL })

  // The site has no result, so the app has no reason to send a request.
  test('reports the tilt sensor as unavailable in a browser', async ({ app }) => {
    await app.launch({ sites: [PARIS], withResults: false })
    await app.openSite(PARIS.name)
    await app.tapControl('Use a rule of thumb')
    await app.tapControl('Align tilt')
    await expect(app.getText('Tilt sensor not available on this device')).toBeVisible()
  })
})
