import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';
import { readers, wantedVariantsOf } from './variants';

// SCENES and VARIANTS are patterns that narrow the run. STRIP=1 draws docs/screenshots.png instead.
const captures = Object.keys(readers)
  .filter((reader) => wantedVariantsOf(reader).length > 0)
  .map((name) => ({ name, testMatch: 'capture.spec.ts' }));

export default defineConfig({
  ...browserTests,
  testDir: '.',
  outputDir: '../../test-results/screens',
  globalSetup: ['../support/templateDatabase.ts', '../e2e/support/exportApp.ts'],
  globalTeardown: './gallery.ts',
  timeout: 0,
  workers: '50%',
  reportSlowTests: null,
  use: { ...browserTests.use, actionTimeout: 10_000 },
  projects: process.env.STRIP ? [{ name: 'strip', testMatch: 'strip.spec.ts' }] : captures,
});
