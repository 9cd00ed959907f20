import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';
import { waitingWorkers } from './tests/support/workers.ts';

const shared = {
  // Far from UTC and from the users in the tests, so that a date read in the host's zone shows.
  env: { TZ: 'America/Los_Angeles' },
  execArgv: ['--max-semi-space-size=64'],
  testTimeout: 90_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 20_000 } },
};

/** These wait for child processes to start, so they must find none that an earlier file left idle. */
const watchingChildren = ['tests/api/calendarFileLoad.test.ts'];

/** Some files wait for real time limits and for the turn of a real minute. The others can run meanwhile. */
class WaitersFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const waits = ({ moduleId }: TestSpecification) => Number(/severalServers|outages/.test(moduleId));
    return (await super.sort(files)).sort((a, b) => waits(b) - waits(a));
  }
}

export default defineConfig({
  test: {
    maxWorkers: waitingWorkers,
    sequence: { sequencer: WaitersFirst },
    globalSetup: 'tests/support/templateDatabase.ts',
    projects: [
      // Each file has a server and a database of its own, so the files can share loaded modules.
      {
        test: {
          ...shared,
          name: 'api',
          include: ['tests/api/**/*.test.ts'],
          exclude: watchingChildren,
          isolate: false,
        },
      },
      { test: { ...shared, name: 'children', include: watchingChildren } },
      {
        test: {
          ...shared,
          name: 'common',
          include: ['tests/common/**/*.test.ts'],
          setupFiles: 'tests/support/withoutNativeModules.ts',
        },
      },
    ],
  },
});
