import { defineConfig } from 'vitest/config';
import { workers } from './tests/support/workers';

const shared = {
  // Far from UTC and from the users in the tests, so that a date read in the host's zone shows.
  env: { TZ: 'America/Los_Angeles' },
  testTimeout: 90_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    maxWorkers: workers,
    globalSetup: 'tests/support/templateDatabase.ts',
    projects: [
      // Each file has a server and a database of its own, so the files can share loaded modules.
      { test: { ...shared, name: 'api', include: ['tests/api/**/*.test.ts'], isolate: false } },
      { test: { ...shared, name: 'common', include: ['tests/common/**/*.test.ts'] } },
    ],
  },
});
