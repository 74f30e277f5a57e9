import { expect, test } from '../support/browserTest'
import { PARIS } from '../support/fixtures'

test('a pasted pair fills both coordinate fields', async ({ app }) => {
  await app.launch()
  await app.tapControl('Add site')
  await app.fillField('Longitude', `33°55'12"S 18°25'12"E`)
  await expect(app.getControl('Latitude', 'textbox')).toHaveValue('-33.92')
  await expect(app.getControl('Longitude', 'textbox')).toHaveValue('18.42')
})

test('the hemisphere switch negates a coordinate', async ({ app }) => {
  await app.launch()
  await app.tapControl('Add site')
  await app.fillField('Latitude', '33,92')
  await app.tapControl('South', 'radio')
  await expect(app.getControl('Latitude', 'textbox')).toHaveValue('-33,92')
})

test('zero is a valid coordinate', async ({ app }) => {
  await app.launch()
  await app.addSite({ name: 'Origin', latitude: 0, longitude: 0 })
  await expect(app.getText('0.0000° N, 0.0000° E')).toBeVisible()
})

test('a late GPS fix does not overwrite typing', async ({ app, page }) => {
  await page.clock.install()
  await app.launch({ controls: { gps: 'slow' } })
  await app.tapControl('Add site')
  await app.tapControl('Use my location')
  await app.fillField('Latitude', '12')
  await page.clock.runFor(5000)
  await expect(app.getControl('Latitude', 'textbox')).toHaveValue('12')
})

test('an approximate GPS fix shows its accuracy', async ({ app }) => {
  await app.launch({ controls: { gps: 'approximate' } })
  await app.tapControl('Add site')
  await app.tapControl('Use my location')
  await expect(app.getText('Accurate to about 2.4 km')).toBeVisible()
})

test('a failed write shows an error and keeps the typed text', async ({ app }) => {
  await app.launch({ controls: { storage: 'full' } })
  await app.addSite(PARIS)
  await expect(app.getText(/^Could not save/)).toBeVisible()
  await expect(app.getControl('Name', 'textbox')).toHaveValue(PARIS.name)
})

test('going back asks before discarding typed text', async ({ app }) => {
  await app.launch()
  await app.tapControl('Add site')
  await app.fillField('Name', 'Barn')
  await app.tapControl('Back')
  await app.tapDialogButton('Discard')
  await expect(app.getText('No sites yet')).toBeVisible()
})
