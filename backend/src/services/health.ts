import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from './refusal';

export async function checkHealth({ db, log }: Context): Promise<{ ok: true }> {
  await db.execute(sql`select 1`).catch((error: unknown) => {
    log.error({ err: error }, 'The database failed a health check');
    throw new Refusal(503, 'serverFault');
  });
  return { ok: true };
}
