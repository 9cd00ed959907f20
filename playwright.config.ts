import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/server/chromium';
import { workers } from './tests/support/workers';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: ['./tests/support/templateDatabase.ts', './tests/e2e/support/exportApp.ts'],
  fullyParallel: true,
  workers,
  forbidOnly: !!process.env.CI,
  // A shared machine can stall for longer than a toast shows. A test that needed its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // Pages live for seconds, and would spend many of them collecting garbage in a young heap that starts small.
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--disable-gpu', '--js-flags=--min-semi-space-size=64'],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 25_000,
  },
});
