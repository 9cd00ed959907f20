import type { Page } from '@porchlight/common/contracts/paging';
import { blockTopics, safetyLimits, type BlockedPerson } from '@porchlight/common/contracts/safety';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { prepared } from '../database/sql';
import { found, HttpError, invalidField } from '../lib/errors';
import type { Serializable } from '../lib/serializable';
import { memberships, profiles } from '../models/groups';
import { blocks } from '../models/safety';
import { lockUser } from './access';
import { announceChange } from './announce';
import { profileInUse } from './authors';
import type { Viewer } from './sessions';

const blockOf = (viewer: Viewer, blockedId: string): SQL | undefined =>
  and(eq(blocks.userId, viewer.id), eq(blocks.blockedId, blockedId));

const blockedPeople = prepared('blocked_people', (db) =>
  db
    .select({ userId: blocks.blockedId, name: blocks.name, createdAt: blocks.createdAt })
    .from(blocks)
    .where(eq(blocks.userId, sql.placeholder('userId')))
    .orderBy(desc(blocks.createdAt), blocks.blockedId),
);

export async function listBlocked(
  { db }: Context,
  viewer: Viewer,
): Promise<Page<Serializable<BlockedPerson>>> {
  return { items: await blockedPeople(db).execute({ userId: viewer.id }), nextCursor: null };
}

/** The name that the viewer knows someone by, who is or was in one of their groups. Anyone else is not found. */
async function requireKnownName({ db, clock }: Context, viewer: Viewer, userId: string): Promise<string> {
  const mine = alias(memberships, 'mine');
  const [profile] = await db
    .select({ name: profiles.nickname })
    .from(profiles)
    .innerJoin(mine, and(eq(mine.groupId, profiles.groupId), eq(mine.userId, viewer.id)))
    .leftJoin(memberships, and(eq(memberships.groupId, profiles.groupId), eq(memberships.userId, userId)))
    .where(eq(profiles.userId, userId))
    // A profile that they made but never used is theirs alone.
    .orderBy(sql`${profiles.id} = ${profileInUse} desc nulls last`, profiles.createdAt)
    .limit(1)
    .execute({ now: clock.now() });
  return found(profile).name;
}

export async function blockUser(context: Context, viewer: Viewer, blockedId: string): Promise<void> {
  const { db, clock } = context;
  const { id: userId } = viewer;
  if (blockedId === userId) throw invalidField('userId', 'badValue');
  if (await db.$count(blocks, blockOf(viewer, blockedId))) return;
  const name = await requireKnownName(context, viewer, blockedId);
  await db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await tx.insert(blocks).values({ userId, blockedId, name, createdAt: clock.now() }).onConflictDoNothing();
    const limit = safetyLimits.blocks;
    if ((await tx.$count(blocks, eq(blocks.userId, userId))) > limit)
      throw new HttpError(409, 'tooManyBlocks', { limit });
    await announceChange(tx, { userId }, ...blockTopics);
  });
}

export async function unblockUser(context: Context, viewer: Viewer, blockedId: string): Promise<void> {
  const { rowCount } = await context.db.delete(blocks).where(blockOf(viewer, blockedId));
  if (rowCount) await announceChange(context.db, { userId: viewer.id }, ...blockTopics);
  else await requireKnownName(context, viewer, blockedId);
}
