import { expect, test } from '../support/browserTest'
import { PARIS, SYDNEY } from '../support/fixtures'

test.beforeEach(async ({ app }) => {
  await app.launch({
    sites: [PARIS, SYDNEY],
    rowCount: 2,
    settings: { defaultLossPct: 10 },
    controls: { online: false, tiltDeg: 38.5 },
  })
  await app.tapControl('Settings')
})

test('back up, delete all and restore', async ({ app }) => {
  const recordsBefore = await app.readRecords()
  const backup = await app.downloadFile('Back up')
  await app.tapControl('Delete all data')
  await app.tapDialogButton('Delete')
  await app.getText('No sites yet').waitFor()
  expect(await app.readRecords()).toEqual([])

  await app.tapControl('Settings')
  await app.tapControl('Restore a backup')
  await app.uploadFile('Choose a backup file', backup)
  await app.tapControl('Restore')
  await app.getText('Backup restored').waitFor()
  expect(await app.readRecords()).toEqual(recordsBefore)
})

test('a wider tilt tolerance applies to alignment', async ({ app }) => {
  await app.tapControl('Increase: Tilt tolerance')
  await app.tapControl('Back')
  await app.openSite(PARIS.name)
  await app.tapControl('Align tilt')
  await expect(app.getByTestId('difference')).toHaveText('+1.5°')
  await expect(app.getControl('Mark aligned')).toBeEnabled()
})

test('a default typed with a decimal comma applies to a new site', async ({ app }) => {
  await app.fillField('Default peak power (kWp)', '6,6')
  await app.tapControl('Back')
  await app.tapControl('Add site')
  await expect(app.getControl('Peak power (kWp)', 'textbox')).toHaveValue('6.6')
})

test('the chosen language persists across a restart', async ({ app, page }) => {
  await app.tapControl('Deutsch', 'radio')
  await app.getText('Einstellungen').waitFor()
  await page.reload()
  await expect(app.getText('48,8500° N, 2,3500° O')).toBeVisible()
})

test('a change of language reaches the covered sites list', async ({ app }) => {
  await app.tapControl('Deutsch', 'radio')
  await app.tapControl('Zurück')
  await expect(app.getText('48,8500° N, 2,3500° O')).toBeVisible()
})
