import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { DeviceFixture, ServerFixture } from '../../dev/server/fixtures/shapes';

/** What each release stored, as `npm run fixtures` wrote it then. */
export const releases = readdirSync('tests/fixtures')
  .filter((name) => /^\d+\.\d+\.\d+$/.test(name))
  .map((version) => {
    const pathOf = (name: string) => resolve('tests/fixtures', version, name);
    const read = (name: string) => readFileSync(pathOf(name), 'utf8');
    return {
      ...(JSON.parse(read('server.json')) as ServerFixture),
      version,
      device: JSON.parse(read('device.json')) as DeviceFixture,
      dump: read('database.sql'),
      mediaDir: pathOf('media'),
    };
  });

export type Release = (typeof releases)[number];
