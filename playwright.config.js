const { defineConfig } = require('@playwright/test')
const { launchOptions } = require('./test/support/chromium')

module.exports = defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/serveBuilds.js',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    baseURL: process.env.DEV_BUILD_URL,
    actionTimeout: 20_000,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
  },
})
