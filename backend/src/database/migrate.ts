import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { migrationsFolder } from '../paths';
import { withOwnConnection, type Database } from './connect';

/** Brings the schema up to date. Servers that start together take turns. */
export const migrateDatabase = ({ $client: pool }: Database): Promise<void> =>
  withOwnConnection(pool.options.connectionString, async (db) => {
    await db.execute(sql`select pg_advisory_lock(hashtext('porchlight migrations'))`);
    await migrate(db, { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  });
