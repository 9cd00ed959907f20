import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedRows } from '../database/preparedRows';
import { memberships } from '../models/groups';
import type { Audience } from './announce';

const membersOf = preparedRows('audience_members', (db) =>
  db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, sql.placeholder('groupId'))),
);

/** Read for every event, so that a removed member hears nothing more. */
export async function userIdsOf({ db }: Context, audience: Audience): Promise<string[]> {
  if ('userId' in audience) return [audience.userId];
  return (await membersOf(db).execute(audience)).map(({ userId }) => userId);
}
