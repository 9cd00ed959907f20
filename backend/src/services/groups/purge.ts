import { eq, lte, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { Database } from '../../database/connect';
import { chatMessages } from '../../models/chat';
import { groups } from '../../models/groups';
import { media } from '../../models/media';
import { polls } from '../../models/polls';
import { posts } from '../../models/posts';
import { ERASED } from './deletion';

type GroupTable = PgTable & Record<'id' | 'groupId', PgColumn>;

/** In this order, no delete cascades to a whole history. A poll takes its votes along, and a post its comments. */
const batchSizes: [GroupTable, number][] = [
  [chatMessages, 2000],
  [polls, 20],
  [posts, 20],
  [media, 200],
];

/** Deletes one batch of a group's records, or at last the group. Says whether anything is left. */
async function purgeBatch(db: Database, groupId: string): Promise<boolean> {
  for (const [table, size] of batchSizes) {
    const batch = await db.select({ id: table.id }).from(table).where(eq(table.groupId, groupId)).limit(size);
    if (batch.length === 0) continue;
    await db.delete(table).where(sql`${table.id} = any(${sql.param(batch.map(({ id }) => id))})`);
    return true;
  }
  await db.delete(groups).where(eq(groups.id, groupId));
  return false;
}

/** Groups take turns, so that a large one holds up no other. The photo sweep then removes their files. */
export async function purgeDeletedGroups({ db, clock }: Context): Promise<void> {
  const due = await db
    .update(groups)
    .set(ERASED)
    .where(lte(groups.purgeAt, clock.now()))
    .returning({ id: groups.id });
  for (let group = due.shift(); group; group = due.shift()) {
    if (await purgeBatch(db, group.id)) due.push(group);
  }
}
