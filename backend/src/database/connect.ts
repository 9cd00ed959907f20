import { MINUTE, SECOND } from '@porchlight/common/durations';
import { Semaphore, withTimeout } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import pg from 'pg';
import type { Logger } from 'pino';
import { isLockConflict } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const casing = 'snake_case';

/** Transactions and retries each get only a part of the pool, so that reads always find a connection. */
const connections = { pool: 12, transactions: 6, retries: 3 };
const CONNECTION_TIMEOUT = 10 * SECOND;
const LOCK_TIMEOUT = 0.1 * SECOND;

/**
 * Work that meets a lock for longer than a moment is rolled back, and waits for its next try without a connection.
 * That also ends every deadlock. So a transaction's callback may run more than once.
 */
function lockRetrier(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  const retries = pLimit(connections.retries);
  return async (work) => {
    try {
      return await work();
    } catch (error) {
      if (!isLockConflict(error)) throw error;
      return pRetry(() => retries(work), {
        shouldRetry: (attempt) => isLockConflict(attempt.error),
        retries: Infinity,
        minTimeout: 20,
        maxTimeout: 0.5 * SECOND,
        randomize: true,
        maxRetryTime: MINUTE,
      });
    }
  };
}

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
      isInDoubt = error instanceof DrizzleQueryError && !isLockConflict(error);
      throw error;
    } finally {
      client.release(isInDoubt);
    }
  };
}

export function createPool(connectionString: string, log: Logger, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT,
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
  return pool;
}

export function connectDatabase(connectionString: string, log: Logger): Database {
  const pool = createPool(connectionString, log, {
    max: connections.pool,
    lock_timeout: LOCK_TIMEOUT,
    // A connection's query plans go with it, and planning a large query takes ten times as long as running it.
    idleTimeoutMillis: 3 * MINUTE,
  });
  const retryOnLock = lockRetrier();
  const transact = transactionsOn(pool);
  const slots = withTimeout(
    new Semaphore(connections.transactions),
    3 * CONNECTION_TIMEOUT,
    new Error('No database connection came free for a transaction'),
  );
  const query = (config: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> =>
    retryOnLock(() => pool.query(config, values));
  const transaction: Database['transaction'] = (work, config) =>
    retryOnLock(() => slots.runExclusive(() => transact(work, config)));
  // Outside transactions, Drizzle asks nothing else of its client.
  return Object.assign(drizzle({ client: { query } as pg.Pool, casing }), { $client: pool, transaction });
}

/** For long work, without the pool's time limits. Closing the connection frees any lock that the work took. */
export async function withOwnConnection<Result>(
  connectionString: string | undefined,
  work: (db: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT,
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
