import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** The password goes by the environment, since anyone on the machine can read a command line. */
async function runOn(databaseUrl: string, program: string, options: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  await run(program, ['--no-password', `--dbname=${url.href}`, ...options], { env });
}

export const pgDump = (databaseUrl: string, options: string[]): Promise<void> =>
  runOn(databaseUrl, 'pg_dump', options);

export const pgRestore = (databaseUrl: string, dump: string): Promise<void> =>
  runOn(databaseUrl, 'pg_restore', ['--single-transaction', '--no-owner', '--no-privileges', dump]);

/** One line for each row, with tabs between its values. */
async function rowsIn(dump: string, table: string): Promise<string> {
  const options = ['--data-only', '--schema=public', `--table=${table}`, '--file=-', dump];
  return (await run('pg_restore', options, { maxBuffer: Infinity })).stdout;
}

export const userIdsIn = async (dump: string): Promise<string[]> =>
  (await rowsIn(dump, 'users')).match(/^[0-9a-f-]{36}(?=\t)/gm) ?? [];

/** The storage key is the column after the purpose. */
export const flashStorageKeysIn = async (dump: string): Promise<string[]> =>
  (await rowsIn(dump, 'media')).match(/(?<=\tflash\t)[0-9a-f-]{36}/g) ?? [];
