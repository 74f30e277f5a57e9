const { chromium } = require('@playwright/test')
const which = require('which')

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** CHROMIUM_PATH, else the first on the PATH, else Playwright's own. */
exports.launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean),
  // No name resolves, so nothing that a test opens can reach past this machine.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
}

exports.launchChromium = (extraArgs = []) =>
  chromium.launch({ ...exports.launchOptions, args: [...exports.launchOptions.args, ...extraArgs] })
