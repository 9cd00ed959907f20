import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { sessions } from '../models/signIn';

const sessionEnds = prepared((db) =>
  db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('session_ends'),
);

/** When each of these sessions ends, in milliseconds. A revoked one is left out. */
export async function endsOfSessions({ db }: Context, sessionIds: string[]): Promise<Map<string, number>> {
  const rows = await sessionEnds(db).execute({ sessionIds });
  return new Map(rows.map(({ id, expiresAt }) => [id, expiresAt.getTime()]));
}
