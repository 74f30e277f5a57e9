import { expect, test } from '../support/browserTest'
import { PARIS } from '../support/fixtures'
import { getClockShift } from '../support/screenStates'

const getTiltField = (app) => app.getControl('Tilt (°)', 'textbox')
const getDirectionField = (app) => app.getControl('Direction (°)', 'textbox')

test.describe('offline, with a stored climate', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({
      sites: [PARIS],
      withClimates: true,
      calibrated: true,
      controls: {
        online: false,
        tiltDeg: 25,
        headingDeg: 248,
        ...getClockShift('2027-01-07T12:00Z'),
      },
    })
    await app.openSite(PARIS.name)
    await app.tapControl('My roof')
    await app.getText('100% of the best').waitFor()
  })

  test('a typed plane gives its share of the best', async ({ app }) => {
    await getTiltField(app).fill('25')
    await getDirectionField(app).fill('WSW')
    await expect(app.getByTestId('roof-answer')).toContainText('88% of the best985 kWh a year')
  })

  test('a roof pitch is converted to degrees and saved on leaving', async ({ app }) => {
    await getTiltField(app).fill('6:12')
    await app.tapControl('Back')
    await expect(app.getControl('My roof')).toContainText('26.6° · 180° S')
  })

  test('dragging on the chart sets the plane', async ({ app }) => {
    await app.dragFinger(await app.getCenter(app.getControl(/^Yield by tilt/, 'img')), {
      x: -110,
      y: 0,
    })
    await expect(getTiltField(app)).toHaveValue('90')
    await expect(getDirectionField(app)).toHaveValue('270')
  })

  test('dragging the slider sets the tilt', async ({ app }) => {
    await app.dragFinger(await app.getCenter(app.getControl('Tilt (°)', 'slider')), {
      x: -130,
      y: 0,
    })
    await expect(getTiltField(app)).toHaveValue('0')
  })

  test('the phone measures the roof', async ({ app }) => {
    await app.tapControl('Measure with phone')
    await app.tapControl('Use tilt and direction')
    await expect(getTiltField(app)).toHaveValue('25')
    await expect(getDirectionField(app)).toHaveValue('248')
  })

  test('the best tilt for a north-facing roof is flat', async ({ app }) => {
    await getDirectionField(app).fill('0')
    await expect(app.getControl('Best tilt for this direction')).toContainText('direction0°')
    await app.tapControl('Best tilt for this direction')
    await expect(getTiltField(app)).toHaveValue('0')
  })

  test('the roof can be the target, and the target can return to the best', async ({ app }) => {
    await getTiltField(app).fill('25')
    await app.tapControl('Use as target')
    await app.tapControl('Back')
    await app.tapControl('Align tilt')
    await expect(app.getByTestId('instruction')).toHaveText('Aligned')
    await app.tapControl('Use the best')
    await expect(app.getByTestId('instruction')).toHaveText('Raise 14.0°')
  })

  test('the alignment screen shows the share of the best at the measured tilt', async ({ app }) => {
    await app.tapControl('Back')
    await app.tapControl('Align tilt')
    await expect(app.getText(/^97\.\d% of the best here$/)).toBeVisible()
  })

  test('the current season’s tilt can be the target', async ({ app }) => {
    await app.tapControl('Seasons')
    await app.tapControl(/^Use 5\d° as target$/)
    await expect(app.getText('Target: seasonal tilt')).toBeVisible()
  })

  test('opening Frame scrolls its figures into view', async ({ app }) => {
    await app.tapControl('Frame')
    await expect(app.getText('Gap between rows')).toBeInViewport()
  })

  test('Frame converts its height to inches', async ({ app }) => {
    await getTiltField(app).fill('30')
    await app.tapControl('Frame')
    await app.fillField('Panel length, up the slope', '254')
    await app.tapControl('in', 'radio')
    await expect(app.getText('50.0 in').last()).toBeVisible()
  })
})

test('a failed climate download can be retried', async ({ app }) => {
  await app.launch({ sites: [PARIS], controls: { pvgis: 'no climate' } })
  await app.openSite(PARIS.name)
  await app.tapControl('My roof')
  await app.getControl('Try again').waitFor()
  await app.setPhone({ pvgis: 'normal' })
  await app.tapControl('Try again')
  await expect(app.getText('100% of the best')).toBeVisible()
})
