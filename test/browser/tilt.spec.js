import { expect, test } from '../support/browserTest'
import { PARIS } from '../support/fixtures'

test.beforeEach(async ({ app }) => {
  await app.launch({
    sites: [PARIS],
    plane: { tiltDeg: 30, azimuthDeg: 180 },
    controls: { online: false, tiltDeg: 30.5 },
  })
  await app.openSite(PARIS.name)
  await app.tapControl('Align tilt')
  await expect(app.getControl('Mark aligned')).toBeEnabled()
})

for (const [tiltDeg, instruction] of [
  [26.8, 'Raise 3.2°'],
  [31.1, 'Lower 1.1°'],
]) {
  test(`at ${tiltDeg}° it says "${instruction}" and cannot be marked`, async ({ app }) => {
    await app.setPhone({ tiltDeg })
    await expect(app.getByTestId('instruction')).toHaveText(instruction)
    await expect(app.getControl('Mark aligned')).toBeDisabled()
  })
}

test('a silent sensor disables Mark aligned', async ({ app }) => {
  await app.setPhone({ accelerometer: 'silent' })
  await expect(app.getControl('Mark aligned')).toBeDisabled()
})

for (const resource of ['listeners', 'awake']) {
  test(`leaving the screen releases "${resource}"`, async ({ app }) => {
    expect(await app.getPhoneOutput(resource)).toBe(1)
    await app.tapControl('Back')
    await expect.poll(() => app.getPhoneOutput(resource)).toBe(0)
  })
}

test('sensors stop in the background and resume in the foreground', async ({ app }) => {
  await app.setPhone({ inForeground: false })
  await expect.poll(() => app.getPhoneOutput('listeners')).toBe(0)
  await app.setPhone({ inForeground: true })
  await expect(app.getControl('Mark aligned')).toBeEnabled()
})

test('live readings write nothing to storage', async ({ app }) => {
  expect(await app.getPhoneOutput('writes')).toBe(0)
})

test('entering the tolerance gives one haptic tick', async ({ app }) => {
  expect(await app.getPhoneOutput('ticks')).toBe(1)
})

test('screen readers hear the instruction', async ({ app }) => {
  await app.setPhone({ tiltDeg: 20 })
  await expect.poll(() => app.getPhoneOutput('spoken')).toContain('Raise 10.0°')
})

test('the tone holds while aligned and beeps otherwise', async ({ app }) => {
  await app.tapControl('Guide tone', 'switch')
  await expect.poll(() => app.getPhoneOutput('holding')).toBe(true)
  await app.page.waitForTimeout(500)
  await app.setPhone({ tiltDeg: 27 })
  await expect.poll(() => app.getPhoneOutput('beeps')).toBeGreaterThan(1)
  expect(await app.getPhoneOutput('holding')).toBe(false)
})

test('the log holds the value shown at touch start', async ({ app }) => {
  await app.dispatchTouch('touchStart', await app.getCenter(app.getControl('Mark aligned')))
  await app.setPhone({ tiltDeg: 34 })
  await expect(app.getByTestId('instruction')).toContainText('Lower')
  await app.dispatchTouch('touchEnd')
  await expect.poll(() => app.readLogs()).toMatchObject([{ measuredDeg: 30.5 }])
})

test('a double tap logs once', async ({ app }) => {
  await app.getControl('Mark aligned').dblclick({ delay: 30 })
  await app.getText('Aligned saved').waitFor()
  expect(await app.readLogs()).toHaveLength(1)
})

test('the next row takes two taps', async ({ app }) => {
  await app.tapControl('Mark aligned')
  await app.tapControl('Next row')
  await app.tapControl('Mark aligned')
  await expect
    .poll(() => app.readLogs())
    .toMatchObject([{ row: 1 }, { row: 2, method: 'level', calibrated: false, toleranceDeg: 1 }])
})
