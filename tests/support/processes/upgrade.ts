import { cp } from 'node:fs/promises';
import { Person } from '../person';
import type { Release } from '../releases';
import type { Environment } from './launch';
import type { Site } from './site';

/** Puts a release's data on an unmigrated site, and starts today's server on it at the moment it was kept. */
export async function upgradeFrom(release: Release, site: Site, settings?: Environment) {
  await site.db.query(`${release.dump}; reset all`);
  await cp(release.mediaDir, site.settings.MEDIA_DIR, { recursive: true });
  site.advanceClock(Date.parse(release.now) - Date.now());
  const { url } = await site.startServer({ PUBLIC_URL: release.publicUrl, ...settings });
  return (name: string) => {
    const { id, token } = release.people[name];
    return new Person(url, token, id, name, `${name.toLowerCase()}@example.com`);
  };
}
