import { defineConfig } from '@playwright/test'
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  )
  .find(existsSync)

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // `page.route` cannot see what passes through one. Tests of offline starts allow it again.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    // Without one, Playwright uses the browser that `npx playwright install chromium` fetches.
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? onPath },
  },
})
