import { baseKindOf, type Notification } from '@porchlight/common/contracts/notifications';
import type { Page } from '@porchlight/common/contracts/paging';
import { DAY, later } from '@porchlight/common/durations';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, gt, lt, lte, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/sql';
import { translatorFor } from '../lib/i18n';
import { AFTER_ALL, byTimeAndId, readCursor, toPage } from '../lib/paging';
import type { Serializable } from '../lib/serializable';
import { groups } from '../models/groups';
import { notificationBatches as batches, pollViews } from '../models/notifications';
import { polls } from '../models/polls';
import { announceChange } from '../services/announce';
import { requirePollAccess } from '../services/polls/reading';
import type { Viewer } from '../services/sessions';
import { batchCount, batchIsRead, tally } from './counts';
import { factColumns, pathOf, textOf } from './text';

const KEPT_FOR = 90 * DAY;

const isMine = eq(batches.recipientId, sql.placeholder('userId'));

const inboxPage = prepared('inbox_page', (db) =>
  db
    .select({ ...factColumns, read: batchIsRead })
    .from(batches)
    .leftJoin(groups, eq(groups.id, batches.groupId))
    .crossJoinLateral(tally)
    .where(
      and(
        isMine,
        sql`(${batches.lastAt}, ${batches.id}) < (${sql.placeholder('beforeAt')}, ${sql.placeholder('beforeId')})`,
        gt(batchCount, 0),
      ),
    )
    .orderBy(desc(batches.lastAt), desc(batches.id))
    .limit(limits.pageSize + 1),
);

const newestUnread = prepared('inbox_newest_unread', (db) =>
  db
    .select({ id: batches.id })
    .from(batches)
    .crossJoinLateral(tally)
    .where(and(isMine, not(batchIsRead), gt(batchCount, 0)))
    .orderBy(desc(batches.lastAt))
    .limit(sql.placeholder('limit')),
);

export async function listInbox(
  { db, clock }: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Serializable<Notification>>> {
  const [beforeAt, beforeId] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const rows = await inboxPage(db).execute({ userId: viewer.id, now: clock.now(), beforeAt, beforeId });
  const items = rows.map((row) => {
    const { id, kind, groupId, groupName, count, lastAt, read } = row;
    return {
      id,
      kind: baseKindOf(kind),
      exactKind: kind,
      groupId,
      groupName: row.eventId ? translatorFor(viewer.language)('inbox.myCalendar') : groupName,
      count,
      lastAt,
      read,
      text: textOf(row, viewer),
      path: pathOf(row),
    };
  });
  return toPage(items, limits.pageSize, (item) => [item.lastAt, item.id]);
}

export async function countUnread({ db, clock }: Context, viewer: Viewer, limit: number): Promise<number> {
  return (await newestUnread(db).execute({ userId: viewer.id, now: clock.now(), limit })).length;
}

export async function markInboxRead({ db }: Context, viewer: Viewer, upTo: string): Promise<void> {
  const { rowCount } = await db
    .update(batches)
    .set({ read: true })
    .where(and(eq(batches.recipientId, viewer.id), not(batches.read), lte(batches.lastAt, new Date(upTo))));
  if (rowCount) await announceChange(db, { userId: viewer.id }, 'notifications');
}

export async function markPollSeen(
  context: Context,
  viewer: Viewer,
  pollId: string,
  seen: number,
): Promise<void> {
  const { db } = context;
  await requirePollAccess(context, viewer, pollId);
  const revision = sql`least(${seen}, ${db.select({ revision: polls.revision }).from(polls).where(eq(polls.id, pollId))})`;
  const { rowCount } = await db
    .insert(pollViews)
    .values({ pollId, userId: viewer.id, revision })
    .onConflictDoUpdate({
      target: [pollViews.pollId, pollViews.userId],
      set: { revision: sql`excluded.revision` },
      setWhere: sql`excluded.revision > ${pollViews.revision}`,
    });
  // A repeat's date is announced with no new revision, so only an opening after that shows it was seen.
  const read = await db
    .update(batches)
    .set({ read: true })
    .where(
      and(
        eq(batches.pollId, pollId),
        eq(batches.recipientId, viewer.id),
        eq(batches.kind, 'confirmed'),
        not(batches.read),
        lte(batches.revision, seen),
      ),
    );
  if (rowCount || read.rowCount) await announceChange(db, { userId: viewer.id }, 'notifications');
}

export async function forgetOldNotifications({ db, clock }: Context): Promise<void> {
  await db.delete(batches).where(lt(batches.lastAt, later(clock.now(), -KEPT_FOR)));
}
