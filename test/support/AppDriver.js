import { readFileSync } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'
import { createI18n } from '../../localization/i18n'
import { buildStorageEntries } from './seedStorage'

const TOUCH_MOVE_COUNT = 12
const TAP_DURATION_MS = 80

function presetBrowser({ entries, controls }) {
  window.simulatedPhone = controls
  // The script also runs after a reload, which must keep what the app has stored since.
  if (sessionStorage.getItem('seeded')) return
  sessionStorage.setItem('seeded', 'true')
  for (const [key, text] of Object.entries(entries)) localStorage.setItem(key, text)
}

/** Page object for the dev build. Its locators skip the hidden screens of the navigation stack. */
export class AppDriver {
  constructor(page, language = 'en') {
    this.page = page
    this.translate = createI18n(language).t
  }

  /** `controls` presets the simulated phone. The other options are those of `buildStorageEntries`. */
  async launch({ controls, extraEntries, ...seed } = {}) {
    const entries = { ...(await buildStorageEntries(seed)), ...extraEntries }
    await this.page.addInitScript(presetBrowser, {
      entries,
      controls: { latencyMs: 0, ...controls },
    })
    await this.page.goto('/')
    await this.page.getByRole('heading', { name: 'Noonmark' }).waitFor()
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true })
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true })
  }

  getSiteRow(name) {
    return this.getByTestId('site-row').filter({ has: this.page.getByText(name, { exact: true }) })
  }

  /** Returns the first line of each row, top to bottom. Recycled rows are not in DOM order. */
  getRowTitles(rowLocator = this.getByTestId('site-row')) {
    return rowLocator.evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n')[0])
    )
  }

  tapControl(name, role) {
    return this.getControl(name, role).tap()
  }

  tapDialogButton(name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap()
  }

  fillField(label, text) {
    return this.getControl(label, 'textbox').or(this.getControl(label, 'searchbox')).fill(text)
  }

  openSite(name) {
    return this.getSiteRow(name).tap()
  }

  async addSite({ name, latitude, longitude }) {
    await this.tapControl(this.translate('sites.add'))
    await this.fillField(this.translate('form.name'), name)
    await this.fillField(this.translate('form.latitude'), String(latitude))
    await this.fillField(this.translate('form.longitude'), String(longitude))
    await this.tapControl(this.translate('form.save'))
  }

  setPhone(controls) {
    return this.page.evaluate((changes) => window.simulatedPhone.setState(changes), controls)
  }

  getPhoneOutput(name) {
    return this.page.evaluate((key) => window.simulatedPhone.output.getState()[key], name)
  }

  /** Returns the parsed records whose key starts with `noonmark:<type>`. */
  readRecords(type = '') {
    return this.page.evaluate(
      (prefix) =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .sort()
          .map((key) => JSON.parse(localStorage.getItem(key))),
      `noonmark:${type}`
    )
  }

  async readLogs() {
    return (await this.readRecords('logs')).flatMap(({ logs }) => logs)
  }

  async sendCdpCommand(method, parameters) {
    this.cdpSession ??= await this.page.context().newCDPSession(this.page)
    return this.cdpSession.send(method, parameters)
  }

  dispatchTouch(type, point) {
    return this.sendCdpCommand('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    })
  }

  /** A finger's tap. It ends after TAP_DURATION_MS, even if the page is still handling its start. */
  tapPoint(point) {
    return Promise.all([
      this.dispatchTouch('touchStart', point),
      sleep(TAP_DURATION_MS).then(() => this.dispatchTouch('touchEnd')),
    ])
  }

  /** Playwright's own tap is shorter than a frame, and so preloads nothing. */
  async tapWithFinger(locator) {
    await this.tapPoint(await this.getCenter(locator))
  }

  /** Raw touch events are not auto-waited, and must not arrive before deferred content is painted. */
  waitForIdleFrame() {
    return this.page.evaluate(async () => {
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }))
      await new Promise(requestAnimationFrame)
      await new Promise(requestAnimationFrame)
    })
  }

  async getCenter(locator) {
    await locator.waitFor()
    await this.waitForIdleFrame()
    const { x, y, width, height } = await locator.boundingBox()
    return { x: x + width / 2, y: y + height / 2 }
  }

  /** Drags one finger from `start` by `offset`, with real touch events. */
  async dragFinger(start, offset) {
    await this.waitForIdleFrame()
    await this.dispatchTouch('touchStart', start)
    for (let step = 1; step <= TOUCH_MOVE_COUNT; step++) {
      const fraction = step / TOUCH_MOVE_COUNT
      await this.dispatchTouch('touchMove', {
        x: start.x + offset.x * fraction,
        y: start.y + offset.y * fraction,
      })
    }
    // A finger that lifts while moving starts a fling, during which Chromium drops the next tap.
    await this.page.waitForTimeout(150)
    await this.dispatchTouch('touchEnd')
  }

  async uploadFile(buttonName, contents) {
    const chooser = this.page.waitForEvent('filechooser')
    await this.tapControl(buttonName)
    await (
      await chooser
    ).setFiles({ name: 'upload', mimeType: 'text/plain', buffer: Buffer.from(contents) })
  }

  /** Returns the text of the file that the button downloads. */
  async downloadFile(buttonName) {
    const download = this.page.waitForEvent('download')
    await this.tapControl(buttonName)
    return readFileSync(await (await download).path(), 'utf8')
  }
}
