import { expect, test } from '../support/browserTest'
import { PARIS } from '../support/fixtures'

const MARKUP_NAME = '<b>A & B'

test.beforeEach(async ({ app }) => {
  await app.launch({ sites: [{ ...PARIS, name: MARKUP_NAME }], withClimates: true, rowCount: 6 })
  await app.openSite(MARKUP_NAME)
})

async function openReport(app) {
  // An open print dialog would block page.pdf().
  await app.page.context().addInitScript('window.print = () => {}')
  const popup = app.page.waitForEvent('popup')
  await app.tapControl('Site report (PDF)')
  const reportPage = await popup
  await reportPage.getByRole('contentinfo').waitFor()
  return reportPage
}

test('Site result summarises the rows', async ({ app }) => {
  await expect(app.getControl('History')).toContainText('6 of 6 rows aligned')
})

test('deleting a log marks its angle as missing', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 1200 })
  await app.tapControl('History')
  await app.tapControl(/^Delete log: Row 6 · Direction/)
  await app.tapDialogButton('Delete')
  await expect(app.getText('5 of 6 rows aligned')).toBeVisible()
  await expect(app.getText('Missing')).toBeVisible()
})

test('the report keeps markup in a name as text', async ({ app }) => {
  const reportPage = await openReport(app)
  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText(MARKUP_NAME)
})

test('the report lists each row with its method', async ({ app }) => {
  const reportPage = await openReport(app)
  await expect(
    reportPage.getByRole('row', { name: /^Row \d 39\.\d°.*Level.*° S.*Point$/ })
  ).toHaveCount(6)
})

test('the report of six rows prints on one page', async ({ app }) => {
  const pdf = await (await openReport(app)).pdf({ preferCSSPageSize: true })
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1)
})
