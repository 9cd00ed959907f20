import { MINUTE, SECOND } from '@porchlight/common/durations';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const casing = 'snake_case';

/** Drizzle's own never gives back a connection whose BEGIN failed, and reuses one whose ROLLBACK timed out. */
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  const sessions = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle({ client, casing });
    sessions.set(client, session);
    let isInDoubt = false;
    try {
      return await session.transaction(work, config);
    } catch (error) {
      isInDoubt = error instanceof DrizzleQueryError;
      throw error;
    } finally {
      client.release(isInDoubt);
    }
  };
}

export function connectDatabase(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    // When the network goes silent, these free our connections, and the locks that other servers wait for.
    query_timeout: MINUTE,
    statement_timeout: MINUTE,
    idle_in_transaction_session_timeout: 30 * SECOND,
    // Compiling a query with many subqueries takes far longer than running it.
    // Priced for spinning disks, a cached plan would sort a big group's whole history to find one page.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // Without listeners a broken connection ends the process. The pool replaces it by itself.
  const report = (error: Error): void => log.warn({ err: error }, 'A database connection broke');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return Object.assign(drizzle({ client: pool, casing }), { transaction: transactionsOn(pool) });
}

/** For long work, without the pool's time limits. Closing the connection frees any lock that the work took. */
export async function withOwnConnection<Result>(
  connectionString: string | undefined,
  work: (db: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 10 * SECOND,
    options: '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=5',
  });
  // A break also fails the query that meets it.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return await work(drizzle({ client, casing }));
  } finally {
    await client.end();
  }
}
