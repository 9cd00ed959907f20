import { defineConfig } from '@playwright/test';

// Playwright is only the runner here. Debian's WebKit is driven over WebDriver.
export default defineConfig({
  globalSetup: ['../support/templateDatabase.ts', '../e2e/support/exportApp.ts'],
  outputDir: '../../test-results/webkit',
  workers: 1,
  timeout: 400_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
});
