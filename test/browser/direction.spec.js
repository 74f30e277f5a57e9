import { shadowIn } from '../../dev/standIns/pose'
import { cosDeg, sinDeg } from '../../solar/angles'
import { sunAt } from '../../solar/sun'
import { expect, test } from '../support/browserTest'
import { CAPE_TOWN } from '../support/fixtures'
import { getClockShift } from '../support/screenStates'

const MORNING = '2027-01-07T07:00Z'

async function openDirectionScreen(app, controls) {
  await app.launch({
    sites: [CAPE_TOWN],
    plane: { tiltDeg: 30, azimuthDeg: 10 },
    calibrated: true,
    controls: { online: false, headingDeg: 10, ...getClockShift(MORNING), ...controls },
  })
  await app.openSite(CAPE_TOWN.name)
  await app.tapControl('Align direction')
}

test('without location permission both angles are magnetic', async ({ app }) => {
  await openDirectionScreen(app, { locationAllowed: false })
  await expect(app.getText('Magnetic (approx.) · true target 10° N')).toBeVisible()
  await app.tapControl('Mark aligned')
  await expect
    .poll(() => app.readLogs())
    .toMatchObject([{ targetDeg: 37, measuredDeg: 37, headingRef: 'magnetic' }])
})

test('a tilted phone is asked to be level', async ({ app }) => {
  await openDirectionScreen(app, { tiltDeg: 30 })
  await expect(app.getByTestId('instruction')).toHaveText('Hold the phone level')
  await expect(app.getControl('Mark aligned')).toBeDisabled()
})

for (const controls of [{ compassAccuracy: 1 }, { platform: 'ios', magnetometer: 'zero' }]) {
  test(`the figure-8 hint shows with ${JSON.stringify(controls)}`, async ({ app }) => {
    await openDirectionScreen(app, controls)
    await expect(app.getText('Move phone in a figure-8')).toBeVisible()
  })
}

test('the dial takes the short way across north', async ({ app }) => {
  await openDirectionScreen(app)
  await expect(app.getByTestId('compass-card')).toHaveAttribute('style', /rotate\(-10deg\)/)
  await app.setPhone({ headingDeg: 350 })
  await expect(app.getByTestId('compass-card')).toHaveAttribute('style', /rotate\(10deg\)/)
})

for (const platform of ['android', 'ios']) {
  test(`On panel logs direction and tilt with one tap on ${platform}`, async ({ app }) => {
    await openDirectionScreen(app, { platform, tiltDeg: 30, spinDeg: 130 })
    await app.tapControl('On panel', 'radio')
    await app.tapControl('Mark aligned')
    await expect
      .poll(() => app.readLogs())
      .toMatchObject([
        { measuredDeg: 10, method: 'panel', headingRef: 'true' },
        { measuredDeg: 30, kind: 'tilt' },
      ])
  })
}

test('On panel offers Point under 10° of tilt', async ({ app }) => {
  await openDirectionScreen(app, { tiltDeg: 5 })
  await app.tapControl('On panel', 'radio')
  await app.tapControl('Use Point')
  await expect(app.getControl('Point', 'radio')).toBeChecked()
})

test('nearby steel offers Sun shadow', async ({ app }) => {
  await openDirectionScreen(app, { steelUt: 20 })
  await app.tapControl('Use Sun shadow')
  await expect(app.getControl('Sun shadow', 'radio')).toBeChecked()
})

test('dragging onto the shadow measures the bearing without a compass', async ({ app }) => {
  const pose = { tiltDeg: 2, headingDeg: 12 }
  await openDirectionScreen(app, { ...pose, magnetometer: 'missing' })
  await app.tapControl('Use Sun shadow')
  await app.getText('Drag a line onto the shadow').waitFor()
  const shadowDeg = shadowIn(pose, sunAt(Date.parse(MORNING), CAPE_TOWN))
  await app.dragFinger(await app.getCenter(app.getByTestId('dial')), {
    x: 100 * sinDeg(shadowDeg),
    y: -100 * cosDeg(shadowDeg),
  })
  await expect(app.getByTestId('measured')).toHaveText('12° NNE')
  await app.tapControl('Mark aligned')
  await expect
    .poll(() => app.readLogs())
    .toMatchObject([{ measuredDeg: 12, method: 'shadow', headingRef: 'true' }])
})

test('Sun shadow says when to return while the sun is too high', async ({ app }) => {
  await openDirectionScreen(app, getClockShift('2027-01-07T11:00Z'))
  await app.tapControl('Sun shadow', 'radio')
  await expect(app.getText(/^Come back at 12:5\d\.$/)).toBeVisible()
})

test('the open Sun shadow screen follows the clock', async ({ app }) => {
  await openDirectionScreen(app)
  await app.tapControl('Sun shadow', 'radio')
  await app.getText('Drag a line onto the shadow').waitFor()
  await app.setPhone(getClockShift('2027-01-07T11:00Z'))
  await expect(app.getText('The sun is too high')).toBeVisible()
})
