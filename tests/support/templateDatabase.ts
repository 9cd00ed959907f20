import { randomUUID } from 'node:crypto';
import { connectDatabase } from '@porchlight/backend/database/connect';
import { migrateDatabase } from '@porchlight/backend/database/migrate';
import { createLog } from '@porchlight/backend/log';
import { dropDatabase, ensureDatabase, urlOfDatabase } from '../../dev/server/postgres';

const freshName = () => `porchlight_test_${randomUUID().slice(0, 8)}`;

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
  return () => dropDatabase(name);
}

export async function cloneDatabase(template = process.env.PORCHLIGHT_TEMPLATE) {
  const name = freshName();
  await ensureDatabase(name, template);
  return { url: urlOfDatabase(name), drop: () => dropDatabase(name) };
}
