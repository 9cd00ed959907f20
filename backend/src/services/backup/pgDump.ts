import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The password goes by the environment, since anyone on the machine can read a command line. */
export async function pgDump(databaseUrl: string, options: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  await promisify(execFile)('pg_dump', ['--no-password', ...options, url.href], { env });
}
