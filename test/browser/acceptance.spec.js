import colors from '../../components/colors.json'
import { expect, test } from '../support/browserTest'
import { PARIS } from '../support/fixtures'

const PLANE = { tiltDeg: 30, azimuthDeg: 350 }
const CALCULATED_SITE = { sites: [PARIS], plane: PLANE, controls: { online: false } }

test('1. Empty start', async ({ app }) => {
  await app.launch()
  await expect(app.getText('No sites yet')).toBeVisible()
  await expect(app.getControl('Add site')).toBeVisible()
})

test('2. GPS site', async ({ app }) => {
  await app.launch()
  await app.tapControl('Add site')
  await app.fillField('Name', 'Home')
  await app.tapControl('Use my location')
  await expect(app.getControl('Latitude', 'textbox')).toHaveValue('48.8566')
  await expect(app.getControl('Longitude', 'textbox')).toHaveValue('2.3522')
  await app.tapControl('Save')
  await expect(app.getText(/^\d\d°$/)).toBeVisible()
  await expect(app.getText(/^\d{3}° S$/)).toBeVisible()
  await expect(app.getText(/^[\d,]+ kWh$/)).toBeVisible()
})

test('3. Manual entry with permission denied', async ({ app }) => {
  await app.launch({ controls: { locationAllowed: false } })
  await app.tapControl('Add site')
  await app.tapControl('Use my location')
  await expect(app.getText('Enter coordinates manually')).toBeVisible()
  await app.fillField('Name', 'Home')
  await app.fillField('Latitude', '48.85')
  await app.fillField('Longitude', '2.35')
  await app.tapControl('Save')
  await expect(app.getText('180° S')).toBeVisible()
})

test('4. Validation', async ({ app }) => {
  await app.launch()
  await app.addSite({ ...PARIS, latitude: 95 })
  await expect(app.getText('Out of range: use -90 to 90')).toBeVisible()
  expect(await app.readRecords()).toEqual([])
})

test('5. Conversion', async ({ app }) => {
  await app.launch({ controls: { pvgis: 'aspect −22' } })
  await app.addSite(PARIS)
  // The answer must also hold after the climate has been downloaded and checked against it.
  await expect.poll(() => app.readRecords('climate')).toHaveLength(1)
  await app.page.waitForTimeout(1000)
  await expect(app.getText('158° SSE')).toBeVisible()
  await expect(app.getText('South-Southeast')).toBeVisible()
})

test('6. Offline with a cached result', async ({ app }) => {
  await app.launch(CALCULATED_SITE)
  await app.openSite(PARIS.name)
  await app.tapControl('Recalculate')
  await expect(app.getText('No connection. Showing last saved result')).toBeVisible()
  await expect(app.getText('350° N')).toBeVisible()
})

test('7. Stale result', async ({ app }) => {
  await app.launch({ ...CALCULATED_SITE, controls: { pvgis: 'never answers' } })
  await app.openSite(PARIS.name)
  await app.tapControl('Edit')
  await app.fillField('Longitude', '2.5')
  await app.tapControl('Save')
  await expect(app.getText('Stale – recalculate')).toBeVisible()
})

test('8. Tilt alignment', async ({ app }) => {
  await app.launch(CALCULATED_SITE)
  await app.setPhone({ tiltDeg: 30.5 })
  await app.openSite(PARIS.name)
  await app.tapControl('Align tilt')
  await expect(app.getByTestId('dial')).toHaveAttribute('fill', colors.go)
  await app.tapControl('Mark aligned')
  await expect(app.getText('Aligned saved')).toBeVisible()
  expect(await app.readLogs()).toMatchObject([
    { kind: 'tilt', targetDeg: 30, measuredDeg: 30.5, deltaDeg: 0.5, headingRef: null },
  ])
})

test('9. Direction wraparound', async ({ app }) => {
  await app.launch(CALCULATED_SITE)
  await app.setPhone({ headingDeg: 5 })
  await app.openSite(PARIS.name)
  await app.tapControl('Align direction')
  await expect(app.getByTestId('measured')).toHaveText('5° N')
  await expect(app.getByTestId('difference')).toHaveText('+15°')
  await expect(app.getByTestId('arrow-left')).toBeVisible()
})

test('10. Delete a site', async ({ app }) => {
  await app.launch({ ...CALCULATED_SITE, rowCount: 2 })
  expect(await app.readLogs()).toHaveLength(4)
  await app.dragFinger(await app.getCenter(app.getSiteRow(PARIS.name)), { x: -160, y: 0 })
  await app.tapControl('Delete')
  await app.tapDialogButton('Delete')
  await expect(app.getText('No sites yet')).toBeVisible()
  expect(await app.readRecords()).toEqual([])
})

test('11. Service refusal', async ({ app }) => {
  await app.launch({ controls: { pvgis: '400' } })
  await app.addSite(PARIS)
  await expect(app.getText('No solar data for this location')).toBeVisible()
  expect(await app.readRecords()).toMatchObject([{ result: null }])
})
