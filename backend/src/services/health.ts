import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from './refusal';

export async function checkHealth({ db }: Context): Promise<{ ok: true }> {
  await db.execute(sql`select 1`).catch(() => {
    throw new Refusal(503, 'serverFault');
  });
  return { ok: true };
}
