import { DELETED_GROUP_DAYS, type DeletedGroup } from '@porchlight/common/contracts/deletedGroups';
import { groupLimits, type Group } from '@porchlight/common/contracts/groups';
import type { Page } from '@porchlight/common/contracts/paging';
import { pollLimits } from '@porchlight/common/contracts/polls';
import { DAY, later, MINUTE } from '@porchlight/common/durations';
import { and, desc, eq, exists, gt, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { Database, Queries } from '../../database/connect';
import { iso } from '../../database/sql';
import { found, HttpError } from '../../lib/errors';
import { AFTER_ALL, byTimeAndId, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { chatMessages } from '../../models/chat';
import { drafts } from '../../models/drafts';
import { groups, memberships, suspendedMemberships } from '../../models/groups';
import { media } from '../../models/media';
import { notificationBatches as batches } from '../../models/notifications';
import { pollOptions, polls } from '../../models/polls';
import { posts } from '../../models/posts';
import { lockUser } from '../access';
import { announceChange } from '../announce';
import { optionHasNotEnded } from '../polls/conditions';
import { remindersReviewed } from '../polls/reminders';
import type { Viewer } from '../sessions';
import { forgetUnsharedPhoneTimes } from '../sharing/phoneTimes';
import { asOwner, getGroup } from './groups';
import { announceDeparture, requireRoomForGroup } from './membership';

type Membership = typeof memberships.$inferSelect;
type NoticeKind = 'groupDeleted' | 'groupRestored';

const subjectOf = (kind: NoticeKind, groupId: string): string => `${kind} ${groupId}`;

const deletedBy = (userId: string): SQL | undefined =>
  and(eq(groups.ownerId, userId), isNotNull(groups.purgeAt));

/** One that was cancelled counts, since that news goes with the memberships if it has not been mailed. */
async function hasComingMeetup(tx: Queries, groupId: string, now: Date): Promise<boolean> {
  const coming = await tx
    .select({ id: polls.id })
    .from(pollOptions)
    .innerJoin(polls, and(eq(polls.id, pollOptions.pollId), eq(polls.confirmedOptionId, pollOptions.id)))
    .where(and(eq(pollOptions.groupId, groupId), optionHasNotEnded(now)))
    .limit(1);
  return coming.length > 0;
}

/** Not left to a job, which could find the group erased. Those who muted it get only the inbox row. */
async function notifyMembers(
  tx: Queries,
  kind: NoticeKind,
  { id, name }: Pick<Group, 'id' | 'name'>,
  members: Membership[],
  at: Date,
): Promise<void> {
  const about = kind === 'groupDeleted' ? { deletedGroup: { id, name } } : { groupId: id };
  const notice = { ...about, kind, subject: subjectOf(kind, id), firstAt: at, lastAt: at, deliverAt: at };
  // The minute is for an owner who deleted it by mistake.
  const mail = (await hasComingMeetup(tx, id, at))
    ? { mailTopic: 'meetups' as const, mailAt: later(at, MINUTE) }
    : { mailAt: at };
  const rows = members
    .filter(({ role }) => role !== 'owner')
    .map(({ userId, muted }) => ({
      ...notice,
      recipientId: userId,
      sent: muted,
      ...(muted ? { mailAt: null } : mail),
    }));
  if (rows.length > 0) await tx.insert(batches).values(rows);
}

/** Every way to a group's records goes through a membership, so setting those aside closes them all. */
export async function deleteGroup(context: Context, viewer: Viewer, groupId: string): Promise<void> {
  const now = context.clock.now();
  await asOwner(context, viewer, groupId, async (tx) => {
    const [group] = await tx
      .update(groups)
      .set({ purgeAt: later(now, DELETED_GROUP_DAYS * DAY) })
      .where(eq(groups.id, groupId))
      .returning();
    const members = await tx.delete(memberships).where(eq(memberships.groupId, groupId)).returning();
    await tx.insert(suspendedMemberships).values(members);
    await notifyMembers(tx, 'groupDeleted', found(group), members, now);
    for (const { userId, sharesFreeTimes } of members) {
      if (sharesFreeTimes) await forgetUnsharedPhoneTimes(tx, userId);
      await announceDeparture(tx, userId);
    }
  });
}

export async function restoreGroup(
  context: Context,
  viewer: Viewer,
  groupId: string,
): Promise<Serializable<Group>> {
  await context.db.transaction(async (tx) => {
    await lockUser(tx, viewer.id);
    const isOwn = and(eq(groups.id, groupId), eq(groups.ownerId, viewer.id));
    const group = found((await tx.select().from(groups).where(isOwn).for('no key update'))[0]);
    if (!group.purgeAt) return;
    const now = context.clock.now();
    if (group.purgeAt <= now) throw new HttpError(404, 'notFound');
    await requireRoomForGroup(tx, viewer.id);

    await tx.update(groups).set({ purgeAt: null }).where(isOwn);
    const members = await tx
      .delete(suspendedMemberships)
      .where(eq(suspendedMemberships.groupId, groupId))
      .returning();
    await tx.insert(memberships).values(members);
    // A reminder that fell due meanwhile found nobody going, and set no next one.
    const mayBeAhead = gt(polls.confirmedStart, later(now, -(pollLimits.longestDays + 1) * DAY));
    await tx
      .update(polls)
      .set(remindersReviewed(now))
      .where(and(eq(polls.groupId, groupId), mayBeAhead));
    await tx.delete(batches).where(eq(batches.subject, subjectOf('groupDeleted', groupId)));
    await notifyMembers(tx, 'groupRestored', group, members, now);
    await announceChange(tx, { groupId }, 'groups', 'polls', 'posts', 'calendar', 'notifications', 'search');
  });
  return getGroup(context, viewer, groupId);
}

/** Long past on every server's clock, so that none brings back what another is purging. */
export const ERASED = { purgeAt: new Date(0) };

export async function eraseGroup({ db }: Context, viewer: Viewer, groupId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(groups)
      .set(ERASED)
      .where(and(eq(groups.id, groupId), deletedBy(viewer.id)));
    if (!rowCount) throw new HttpError(404, 'notFound');
    await announceChange(tx, { userId: viewer.id }, 'groups');
  });
}

/** For an account that is being deleted: nobody is left to bring its groups back, or to read its notices. */
export async function abandonDeletedGroups(tx: Queries, userId: string): Promise<void> {
  await tx
    .update(groups)
    .set({ ...ERASED, ownerId: null })
    .where(deletedBy(userId));
  await tx.delete(batches).where(eq(batches.recipientId, userId));
}

export async function listDeletedGroups(
  { db, clock }: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<DeletedGroup>> {
  const [beforeAt, beforeId] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const { id, name, colour, purgeAt } = groups;
  const rows = await db
    .select({ id, name, colour, purgeAt: sql<string>`${iso(purgeAt)}` })
    .from(groups)
    .where(
      and(
        eq(groups.ownerId, viewer.id),
        gt(purgeAt, clock.now()),
        sql`(${purgeAt}, ${id}) < (${beforeAt}, ${beforeId})`,
      ),
    )
    .orderBy(desc(purgeAt), desc(id))
    .limit(groupLimits.groupsPerPage + 1);
  return toPage(rows, groupLimits.groupsPerPage, (group) => [group.purgeAt, group.id]);
}

export async function getDeletionStatus(
  { db }: Context,
  viewer: Viewer,
  groupId: string,
): Promise<{ deleted: boolean }> {
  const owned = db
    .select({ id: groups.id })
    .from(groups)
    .where(and(eq(groups.id, groupId), deletedBy(viewer.id)));
  const notified = db
    .select({ id: batches.id })
    .from(batches)
    .where(and(eq(batches.subject, subjectOf('groupDeleted', groupId)), eq(batches.recipientId, viewer.id)));
  const { rows } = await db.execute<{ deleted: boolean }>(
    sql`select ${exists(owned)} or ${exists(notified)} as deleted`,
  );
  return found(rows[0]);
}

type GroupTable = PgTable & Record<'id' | 'groupId', PgColumn>;

/** In this order, no delete cascades to a whole history. A poll takes its votes along, and a post its comments. */
const batchSizes: [GroupTable, number][] = [
  [chatMessages, 2000],
  [polls, 20],
  [posts, 20],
  [drafts, 200],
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
