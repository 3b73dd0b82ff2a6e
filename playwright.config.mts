import { defineConfig } from '@playwright/test'

import { findChromium } from './dev/scripts/prerequisites'

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  tsconfig: 'dev/tsconfig.json',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic']
    },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Los_Angeles'
  },
  projects: [
    { name: 'export', testMatch: 'support/exportPreview.setup.ts', timeout: 600_000 },
    { name: 'app', testIgnore: ['**/e2e/web/**', '**/e2e/screenshots/**'], dependencies: ['export'] },
    { name: 'web', testDir: 'e2e/web' },
    { name: 'screenshots', testDir: 'e2e/screenshots', dependencies: ['export'], timeout: 300_000 }
  ]
})
