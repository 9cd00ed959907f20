import { StartupError } from '@porchlight/backend/settings';
import { config } from 'dotenv';
import pg from 'pg';

config({ quiet: true });

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/porchlight';

/** The address of another database on the same server. */
export function urlOfDatabase(name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

const advice = (cause: string): string =>
  `PostgreSQL cannot be used (${cause}).
Start it, and set DATABASE_URL in the environment or in .env to a role that may create databases:
  sudo -u postgres psql -c "CREATE ROLE porchlight LOGIN CREATEDB PASSWORD 'porchlight'"
  DATABASE_URL=postgres://porchlight:porchlight@localhost:5432/porchlight`;

export async function onServer<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({ connectionString: urlOfDatabase('postgres'), connectionTimeoutMillis: 20_000 });
    await client.connect();
    return await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(advice(message || String(code)));
  } finally {
    await client?.end();
  }
}

const hasDatabase = async (client: pg.Client, name: string): Promise<boolean> =>
  (await client.query('select from pg_database where datname = $1', [name])).rowCount === 1;

export const ensureDatabase = (name: string, template = 'template0'): Promise<void> =>
  onServer(async (client) => {
    if (await hasDatabase(client, name)) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
    );
  });

/** Does without `with (force)`, which a plain role is refused whenever autovacuum is in the database. */
export const dropDatabase = (name: string): Promise<void> =>
  onServer(async (client) => {
    if (!(await hasDatabase(client, name))) return;
    const database = pg.escapeIdentifier(name);
    await client.query(`alter database ${database} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    await client.query(`drop database ${database}`);
  });

/** Creates the database that DATABASE_URL names, if it is missing, and gives its name. */
export async function ensureOwnDatabase(): Promise<string> {
  if (!URL.canParse(databaseUrl)) throw new StartupError(advice('DATABASE_URL is no address'));
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await ensureDatabase(name);
  return name;
}
