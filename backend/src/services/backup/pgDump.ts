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

export async function userIdsIn(dump: string): Promise<string[]> {
  const options = ['--data-only', '--schema=public', '--table=users', '--file=-', dump];
  const { stdout } = await run('pg_restore', options, { maxBuffer: Infinity });
  return stdout.match(/^[0-9a-f-]{36}(?=\t)/gm) ?? [];
}
