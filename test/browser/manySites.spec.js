import { readFileSync } from 'node:fs'
import { SETTINGS_KEY } from '../../store/format'
import { parseSiteTable } from '../../utils/siteTable'
import expectedTable from '../data/cases/site-lists/expected.json'
import storageSample from '../data/format-1/storage.json'
import { expect, test } from '../support/browserTest'
import { generateSites, PARIS, SYDNEY } from '../support/fixtures'

const readCaseFile = (name) => readFileSync(`test/data/cases/site-lists/${name}`)

test('import, calculate all, compare and export', async ({ app }) => {
  await app.launch()
  await app.tapControl('Import')
  await app.uploadFile('Choose a CSV file', readCaseFile('excel-german-windows-1252.csv'))
  await app.tapControl('Add 3 sites')

  await app.tapControl('Calculate all')
  await app.tapControl('Calculate 3 sites')
  await app.tapControl('Download 3 climates (4 MB)')
  await app.tapControl('Done')

  await app.tapControl('Compare')
  await app.tapControl('Yearly kWh', 'radio')
  await expect
    .poll(() => app.getRowTitles(app.getControl(/ kWh, /)))
    .toEqual(['Depot, Hall B', 'École Nord', 'Südhof'])

  const csv = await app.downloadFile('Export sites (CSV)')
  expect(parseSiteTable(Buffer.from(csv)).sites).toMatchObject(
    [1, 0, 2].map((index) => expectedTable.sites[index])
  )
})

test('the import preview names rejected rows before anything is saved', async ({ app }) => {
  await app.launch()
  await app.tapControl('Import')
  await app.uploadFile('Choose a CSV file', readCaseFile('two-bad-rows.csv'))
  await expect(app.getText(/^Row \d/)).toHaveText(['Row 3 · lat', 'Row 5 · lat · 95'])
  expect(await app.readRecords()).toEqual([])
})

test('a pasted row identical to a saved site is not added', async ({ app }) => {
  await app.launch({ sites: [PARIS] })
  await app.tapControl('Import')
  await app.fillField(
    'Or paste rows, with their headings',
    `Name\tLat\tLon\n${PARIS.name}\t48,85\t2,35\nBarn\t50\t3`
  )
  await app.tapControl('Preview')
  await app.tapControl('Add 1 site')
  await expect.poll(() => app.getRowTitles()).toEqual(['Barn', 'Paris workshop'])
})

test('the preview follows an edit of the pasted rows', async ({ app }) => {
  await app.launch()
  await app.tapControl('Import')
  await app.fillField('Or paste rows, with their headings', 'Name,Lat,Lon\nBarn,50,3')
  await app.tapControl('Preview')
  await app.tapControl('Back')
  await app.fillField('Or paste rows, with their headings', 'Name,Lat,Lon\nShed,50,3')
  await app.tapControl('Preview')
  await expect(app.getText('Shed')).toBeVisible()
})

test('Calculate all lists failures and retries them', async ({ app }) => {
  await app.launch({ sites: [PARIS, SYDNEY], withResults: false, controls: { online: false } })
  await app.tapControl('Calculate all')
  await app.tapControl('Calculate 2 sites')
  await expect(app.getText('No connection')).toHaveCount(2)
  await app.setPhone({ online: true })
  await app.tapControl('Try again')
  await expect(app.getControl('Results', 'progressbar')).toHaveAttribute('aria-valuenow', '100')
})

test('Compare shows a roof’s percent of the best', async ({ app }) => {
  const { [SETTINGS_KEY]: frenchSettings, ...siteEntries } = storageSample
  await app.launch({ extraEntries: siteEntries })
  await app.tapControl('Compare')
  await expect(app.getText('Roof: 88% of the best')).toBeVisible()
})

test('search ignores case and accents', async ({ app }) => {
  await app.launch({ sites: generateSites(10) })
  await app.fillField('Search sites', 'ECOLE')
  await expect.poll(() => app.getRowTitles()).toEqual(['École 1', 'École 8'])
})

test('a long press starts a selection that can be deleted', async ({ app }) => {
  await app.launch({ sites: generateSites(3) })
  await app.dispatchTouch('touchStart', await app.getCenter(app.getSiteRow('Depot 2')))
  await app.getText('1 selected').waitFor()
  await app.dispatchTouch('touchEnd')
  await app.getSiteRow('École 1').tap()
  await app.tapControl('Delete')
  await app.tapDialogButton('Delete')
  await expect.poll(() => app.getRowTitles()).toEqual(['Town hall 3'])
})

test('a covered list keeps only its visible rows mounted', async ({ app, page }) => {
  await app.launch({ sites: generateSites(100) })
  await app.tapControl('Settings')
  await page.waitForTimeout(500)
  await app.tapControl('Back')
  expect(await page.getByTestId('site-row').count()).toBeLessThan(15)
})

test('a vertical drag on a row scrolls the list', async ({ app }) => {
  await app.launch({ sites: generateSites(8) })
  await app.getSiteRow('Clinic 7').waitFor()
  await app.dragFinger({ x: 180, y: 530 }, { x: 0, y: -500 })
  await expect(app.getSiteRow('Town hall 3')).toBeInViewport()
})

test('a swiped row does not offer to delete the site that replaces it', async ({ app }) => {
  await app.launch({ sites: generateSites(20) })
  await app.dragFinger(await app.getCenter(app.getSiteRow('Bäckerei 4')), { x: -160, y: 0 })
  await app.getControl('Delete').waitFor()
  await app.fillField('Search sites', 'hall')
  await expect(app.getControl('Delete')).toBeHidden()
})
