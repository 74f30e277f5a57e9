import { expect, test } from '../support/browserTest'
import { PARIS } from '../support/fixtures'

test('calibrating removes the error of a camera bump', async ({ app }) => {
  await app.launch({ sites: [PARIS], controls: { online: false, bumpDeg: 2, tiltDeg: 30 } })
  await app.openSite(PARIS.name)
  await app.tapControl('Align tilt')
  await expect(app.getByTestId('measured')).toHaveText('28.1°')

  await app.setPhone({ tiltDeg: 1 })
  await app.tapControl('Calibrate')
  await app.tapControl('Start')
  await app.getText('Turned 0° of 180°').waitFor()
  await app.setPhone({ spinDeg: 180 })
  await app.tapControl('Done')

  await app.setPhone({ tiltDeg: 30 })
  await expect(app.getByTestId('measured')).toHaveText('30.0°')
})

test('a rejected attempt keeps the previous calibration', async ({ app }) => {
  await app.launch({ calibrated: true, controls: { tiltDeg: 180 } })
  const recordsBefore = await app.readRecords('calibration')
  await app.tapControl('Settings')
  await app.tapControl('Calibrate')
  await app.tapControl('Start')
  await app.getText('The calibration is unchanged.').waitFor()
  expect(await app.readRecords('calibration')).toEqual(recordsBefore)
})

test('Settings resets the calibration', async ({ app }) => {
  await app.launch({ calibrated: true })
  await app.tapControl('Settings')
  await app.tapControl('Reset')
  await app.tapDialogButton('Reset')
  await expect(app.getText('Not calibrated')).toBeVisible()
})
