import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/server/chromium';
import { workers } from './tests/support/workers';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: ['./tests/support/templateDatabase.ts', './tests/e2e/support/exportApp.ts'],
  fullyParallel: true,
  workers,
  forbidOnly: !!process.env.CI,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath(), args: ['--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 25_000,
  },
});
