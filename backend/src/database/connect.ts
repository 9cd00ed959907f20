import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Compiling a query with many subqueries takes far longer than running it.
    options: '-c jit=off',
  });
  // Without listeners a broken connection ends the process. The pool replaces it by itself.
  const report = (error: Error): void => log.warn({ err: error }, 'A database connection broke');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return drizzle({ client: pool, casing: 'snake_case' });
}
