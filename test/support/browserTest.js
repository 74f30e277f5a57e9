import { test as baseTest, expect } from '@playwright/test'
import { AppDriver } from './AppDriver'

export { expect }

/** Adds the `app` fixture. Any uncaught error or request to another host fails the test. */
export const test = baseTest.extend({
  app: async ({ page, locale }, runTest) => {
    const violations = []
    page.on('pageerror', (error) => violations.push(error.message))
    page.on('request', (request) => {
      if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) violations.push(request.url())
    })
    await runTest(new AppDriver(page, locale))
    expect(violations).toEqual([])
  },
})
