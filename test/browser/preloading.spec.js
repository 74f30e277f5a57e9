import { expect, test } from '../support/browserTest'
import { generateSites, PARIS } from '../support/fixtures'

test('a preloaded site form focuses its name field', async ({ app }) => {
  await app.launch()
  await app.tapWithFinger(app.getControl('Add site'))
  await expect(app.getControl('Name', 'textbox')).toBeFocused()
})

test('a preloaded instrument draws its dial', async ({ app }) => {
  await app.launch({ sites: [PARIS] })
  await app.openSite(PARIS.name)
  await app.tapWithFinger(app.getControl('Align tilt'))
  await expect(app.getByTestId('dial')).toBeVisible()
})

test('a preloaded chart follows a drag', async ({ app }) => {
  await app.launch({ sites: [PARIS], withClimates: true })
  await app.openSite(PARIS.name)
  await app.getControl('My roof').scrollIntoViewIfNeeded()
  await app.tapWithFinger(app.getControl('My roof'))
  const center = await app.getCenter(app.getControl(/^Yield by tilt/, 'img'))
  await app.dragFinger(center, { x: -110, y: 0 })
  await expect(app.getControl('Direction (°)', 'textbox')).toHaveValue('270')
})

test('a scroll that starts on a row does not block the next tap', async ({ app }) => {
  await app.launch({ sites: generateSites(20) })
  await app.dragFinger(await app.getCenter(app.getByTestId('site-row').nth(2)), { x: 0, y: -100 })
  await app.tapWithFinger(app.getControl('Select sites'))
  await expect(app.getText('0 selected')).toBeVisible()
})
