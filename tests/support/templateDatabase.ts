import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { connectDatabase } from '@porchlight/backend/database/connect';
import { migrateDatabase } from '@porchlight/backend/database/migrate';
import { createLog } from '@porchlight/backend/log';
import { dropDatabase, ensureDatabase, urlOfDatabase } from '../../dev/server/postgres';

const freshName = () => `porchlight_test_${randomUUID().slice(0, 8)}`;

/** For what a run's test files build and share. From there, the server's packages can be imported. */
export const folderOfRun = () => resolve('backend/node_modules/.cache', process.env.PORCHLIGHT_TEMPLATE!);

/** Global set-up: migrates once, so that each test file only has to clone. */
export default async function makeTemplateDatabase() {
  const name = freshName();
  await ensureDatabase(name).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
  const db = connectDatabase(urlOfDatabase(name), createLog('silent'));
  await migrateDatabase(db);
  await db.$client.end();
  process.env.PORCHLIGHT_TEMPLATE = name;
  return () => dropDatabase(name).finally(() => rm(folderOfRun(), { recursive: true, force: true }));
}

export async function cloneDatabase(template = process.env.PORCHLIGHT_TEMPLATE) {
  const name = freshName();
  await ensureDatabase(name, template);
  return { url: urlOfDatabase(name), drop: () => dropDatabase(name) };
}
