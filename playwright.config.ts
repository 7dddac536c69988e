import {defineConfig} from '@playwright/test';
import {chromiumLaunchOptions} from './scripts/support/chromium';

export default defineConfig({
  testDir: 'test/acceptance',
  testMatch: '*.spec.ts',
  globalSetup: './test/acceptance/globalSetup.ts',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'hu-HU',
    // Far from Budapest, so that any use of the device's own zone shows.
    timezoneId: 'America/Los_Angeles',
    contextOptions: {reducedMotion: 'reduce'},
    // Requests that pass through one are hidden from `page.route`.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
