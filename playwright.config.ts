import {defineConfig} from '@playwright/test';
import {chromiumLaunchOptions} from './scripts/support/chromium';

const COMMANDS = ['dev.spec.ts', 'release.spec.ts'];

export default defineConfig({
  testDir: 'test/acceptance',
  projects: [
    // The slowest start first, and take turns at starting their own emulators.
    {name: 'commands', testMatch: COMMANDS, workers: 1},
    {name: 'journeys', testIgnore: COMMANDS},
  ],
  fullyParallel: true,
  globalSetup: './test/acceptance/globalSetup.ts',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: {timeout: 45_000},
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
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
