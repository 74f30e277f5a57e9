import { expect, test } from '../support/browserTest'
import { NAIROBI, PARIS, SYDNEY } from '../support/fixtures'

for (const [behaviour, message] of [
  ['network error', 'Connect to calculate'],
  ['429', 'Service slow, try again'],
  ['HTML page', /^The reply was not solar data/],
]) {
  test(`PVGIS failure "${behaviour}" shows its message`, async ({ app }) => {
    await app.launch({ controls: { pvgis: behaviour } })
    await app.addSite(PARIS)
    await expect(app.getText(message)).toBeVisible()
  })
}

test('a request that never resolves times out', async ({ app, page }) => {
  await page.clock.install()
  await app.launch({ controls: { pvgis: 'never answers' } })
  await app.addSite(PARIS)
  await expect(app.getText('Fetching solar data…')).toBeVisible()
  await page.clock.fastForward(20_000)
  await expect(app.getText('Service slow, try again')).toBeVisible()
})

test('Sydney faces north although PVGIS’s own optimum is flat', async ({ app }) => {
  await app.launch({ controls: { pvgis: 'faulty south' } })
  await app.addSite(SYDNEY)
  await expect(app.getText('0° N')).toBeVisible()
  await expect(app.getText('32°')).toBeVisible()
})

test('back from a new result goes to the list', async ({ app }) => {
  await app.launch()
  await app.addSite(PARIS)
  await app.getText('Optimal tilt').waitFor()
  await app.tapControl('Back')
  await expect(app.getSiteRow(PARIS.name)).toContainText('39° · 180° S')
})

test('the list shows the stale badge', async ({ app }) => {
  await app.launch({ sites: [PARIS], controls: { online: false } })
  await app.openSite(PARIS.name)
  await app.tapControl('Edit')
  await app.tapControl('Built into the roof', 'radio')
  await app.tapControl('Save')
  await app.getText('Optimal tilt').waitFor()
  await app.tapControl('Back')
  await expect(app.getSiteRow(PARIS.name)).toContainText('Stale – recalculate')
})

test('a typed target can be aligned to offline, and is not stored as a result', async ({ app }) => {
  await app.launch({ controls: { online: false } })
  await app.addSite(PARIS)
  await app.tapControl('Type a target')
  await app.fillField('Tilt (°)', '0')
  await app.fillField('Direction (°)', '0')
  await app.tapControl('Use as target')
  await app.tapControl('Align tilt')
  await expect(app.getByTestId('instruction')).toHaveText('Aligned')
  expect(await app.readRecords('site')).toMatchObject([{ result: null }])
})

test('a better optimum asks before it moves a target that has logs', async ({ app }) => {
  await app.launch({ sites: [NAIROBI], plane: { tiltDeg: 20, azimuthDeg: 180 }, rowCount: 1 })
  await app.openSite(NAIROBI.name)
  await app.tapControl('Keep target')
  await app.tapControl('Align tilt')
  await expect(app.getByTestId('target')).toHaveText('20°')
})

test('a duplicate keeps the result', async ({ app }) => {
  await app.launch({ sites: [PARIS], controls: { online: false } })
  await app.openSite(PARIS.name)
  await app.tapControl('Duplicate')
  await expect(app.getControl(`${PARIS.name} (copy)`, 'heading')).toBeVisible()
  await expect(app.getText('180° S')).toBeVisible()
})

test('a result that arrives behind another screen starts its climate download', async ({ app }) => {
  await app.launch({ controls: { latencyMs: 1000 } })
  await app.addSite(PARIS)
  await app.tapControl(app.translate('result.edit'))
  await expect
    .poll(() => app.getPhoneOutput('requests'))
    .toContainEqual(expect.objectContaining({ endpoint: 'tmy' }))
})
