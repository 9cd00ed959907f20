import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { migrationsFolder } from '../paths';
import type { Database } from './connect';

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrateDatabase({ $client: pool }: Database): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('porchlight migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
