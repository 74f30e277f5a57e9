import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '../support/browserTest'
import { PARIS } from '../support/fixtures'
import { SCREEN_STATE_NAMES, showScreenState } from '../support/screenStates'

const INSTRUMENT_STATES = SCREEN_STATE_NAMES.filter((name) => /^(tilt|direction)-/.test(name))

const describeViolations = (violations) =>
  violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))

/** Runs in the page. Returns each text that is wider than its button or the viewport. */
function findOverflowingTexts() {
  const isOverflowing = (element) => {
    const bounds = element.getBoundingClientRect()
    const limits = (element.closest('button') ?? document.body).getBoundingClientRect()
    return bounds.width > 0 && (bounds.left < limits.left - 1 || bounds.right > limits.right + 1)
  }
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(isOverflowing)
    .map(({ textContent }) => textContent)
}

/** Runs in the page. Returns the name of each control under 48 px in either dimension. */
function findSmallControls() {
  const isSmall = ({ offsetWidth, offsetHeight }) =>
    offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 48
  const controls = document.querySelectorAll(
    'button, input, [role=radio], [role=switch], [role=checkbox], [role=slider]'
  )
  return [...controls].filter(isSmall).map(({ ariaLabel }) => ariaLabel)
}

for (const name of SCREEN_STATE_NAMES) {
  test(`${name} has no serious axe violation or small control`, async ({ app, page }) => {
    await showScreenState(app, name)
    const { violations } = await new AxeBuilder({ page })
      .exclude('[data-testid=toastAnimatedContainer]')
      .analyze()
    expect(
      describeViolations(
        violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))
      )
    ).toEqual([])
    expect(await page.evaluate(findSmallControls)).toEqual([])
  })
}

for (const name of INSTRUMENT_STATES) {
  test(`${name} fits 360 × 640 without scrolling`, async ({ app }) => {
    await showScreenState(app, name)
    const getOverflowPx = ({ scrollHeight, clientHeight }) => scrollHeight - clientHeight
    expect(await app.getByTestId('screen-content').evaluate(getOverflowPx)).toBe(0)
  })
}

for (const name of ['tilt-aligned', 'direction-magnetic', 'direction-too-flat']) {
  test(`the readouts of ${name} meet AAA contrast`, async ({ app, page }) => {
    await showScreenState(app, name)
    const { passes, violations } = await new AxeBuilder({ page })
      .include('[data-testid=instrument]')
      .withRules('color-contrast-enhanced')
      .analyze()
    expect(describeViolations(violations)).toEqual([])
    expect(passes).toHaveLength(1)
  })
}

test('the dial follows the heading with reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await showScreenState(app, 'direction-point')
  await expect(app.getByTestId('compass-card')).toHaveAttribute('style', /rotate\(-165deg\)/)
})

test('a toast does not fade in with reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await app.launch({ sites: [PARIS] })
  await app.openSite(PARIS.name)
  const toast = page.getByTestId('toastAnimatedContainer')
  await toast.evaluate((element) => {
    window.opacities = []
    const observer = new MutationObserver(() => window.opacities.push(element.style.opacity))
    observer.observe(element, { attributeFilter: ['style'] })
  })
  await app.tapControl(app.translate('sites.duplicate'))
  await expect(toast).toHaveCSS('opacity', '1')
  const opacities = await page.evaluate(() => window.opacities)
  expect(opacities.filter((opacity) => opacity > 0 && opacity < 1)).toEqual([])
})

test.describe('in German with text at 200%', () => {
  test.use({ locale: 'de-DE' })

  for (const name of SCREEN_STATE_NAMES) {
    test(`${name} has no overflowing text`, async ({ app, page }) => {
      await showScreenState(app, name)
      await page.addStyleTag({ content: 'html { font-size: 200% }' })
      expect(await page.evaluate(findOverflowingTexts)).toEqual([])
    })
  }
})
