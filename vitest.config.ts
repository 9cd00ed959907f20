import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/{api,common}/**/*.test.ts'],
    globalSetup: 'tests/support/templateDatabase.ts',
    // Far from UTC and from the users in the tests, so that a date read in the host's zone shows.
    env: { TZ: 'America/Los_Angeles' },
    maxWorkers: '100%',
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
