import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import { later, MINUTE } from '@porchlight/common/durations';
import { and, eq, gte, inArray, lte, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/connect';
import { memberships } from '../models/groups';
import { kindsOff, notificationBatches as batches } from '../models/notifications';
import { posts } from '../models/posts';
import { announceChange } from '../services/announce';

/** News joins a burst when it comes within this long of the last. */
const BURST_GAP = 10 * MINUTE;

/** How long each kind of burst gathers before its push. Comments wait anew after each one. */
const gatherFor: Partial<Record<NotificationKind, number>> = {
  comments: BURST_GAP,
  chat: MINUTE,
  flash: 2 * MINUTE,
  newMember: 2 * MINUTE,
};

export interface News {
  kind: NotificationKind;
  groupId: string;
  /** Tells this news from other news of its kind. */
  about: string;
  at: Date;
  /** Narrows the group's memberships to those who should hear. */
  audience: SQL | undefined;
  actorProfileId?: string;
  pollId?: string;
  postId?: string;
}

/** Whether the selected membership's user takes this kind from this group. */
export const wantsKind = (kind: NotificationKind | SQLWrapper): SQL<boolean> =>
  sql`(not ${memberships.muted} and not exists (
    select from ${kindsOff} where ${kindsOff.userId} = ${memberships.userId} and ${kindsOff.kind} = ${kind}))`;

/** Jobs may run out of order, so news can turn out to link two bursts. */
async function joinBursts(tx: Queries, subject: string, at: Date): Promise<void> {
  await tx.execute(sql`
    with absorbed as (
      delete from ${batches} second using ${batches} first
      where first.subject = ${subject} and second.subject = ${subject} and first.recipient_id = second.recipient_id
        and first.last_at = ${at} and second.first_at = ${at} and first.first_at < second.first_at
      returning first.id, second.last_at, second.deliver_at)
    update ${batches} set last_at = absorbed.last_at, deliver_at = absorbed.deliver_at
    from absorbed where ${batches.id} = absorbed.id`);
}

/** Puts news in each hearer's inbox, in a row of its own or in a running burst. Telling twice changes nothing. */
export async function tell({ db }: Context, { about, at, audience, ...news }: News): Promise<void> {
  const { kind, groupId } = news;
  const subject = `${kind} ${about}`;
  const wait = gatherFor[kind];
  const deliverAt = later(at, wait ?? 0);

  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${kind + groupId}))`);
    if (news.postId) {
      // The post may have gone since the job looked, and must not go before its rows are in.
      const held = await tx
        .select({ id: posts.id })
        .from(posts)
        .where(eq(posts.id, news.postId))
        .for('key share');
      if (held.length === 0) return;
    }
    const hearers = await tx
      .select({
        recipientId: memberships.userId,
        batch: { id: batches.id, firstAt: batches.firstAt, lastAt: batches.lastAt, read: batches.read },
      })
      .from(memberships)
      .leftJoin(
        batches,
        and(
          eq(batches.subject, subject),
          eq(batches.recipientId, memberships.userId),
          wait === undefined
            ? undefined
            : and(gte(batches.lastAt, later(at, -BURST_GAP)), lte(batches.firstAt, later(at, BURST_GAP))),
          kind === 'comments' ? sql`(${not(batches.sent)} or ${gte(batches.lastAt, at)})` : undefined,
        ),
      )
      .where(and(eq(memberships.groupId, groupId), wantsKind(kind), audience))
      .for('key share', { of: memberships });

    const fresh = hearers.filter(({ batch }) => !batch);
    const running = hearers.flatMap(({ batch }) =>
      batch && wait !== undefined && (at > batch.lastAt || at < batch.firstAt) ? [batch] : [],
    );
    if (fresh.length > 0) {
      await tx.insert(batches).values(
        fresh.map(({ recipientId }) => ({
          ...news,
          subject,
          recipientId,
          firstAt: at,
          lastAt: at,
          deliverAt,
        })),
      );
    }
    if (running.length > 0) {
      await tx
        .update(batches)
        .set({
          firstAt: sql`least(${batches.firstAt}, ${at})`,
          lastAt: sql`greatest(${batches.lastAt}, ${at})`,
          read: false,
          ...(kind === 'comments' && { deliverAt: sql`greatest(${batches.deliverAt}, ${deliverAt})` }),
        })
        .where(
          inArray(
            batches.id,
            running.map(({ id }) => id),
          ),
        );
    }
    if (new Set(hearers.map(({ recipientId }) => recipientId)).size < hearers.length)
      await joinBursts(tx, subject, at);
    // A lively chat would otherwise have every member fetch their inbox for each message.
    if (fresh.length > 0 || running.some(({ read }) => read || kind !== 'chat')) {
      await announceChange(tx, { groupId }, 'notifications');
    }
  });
}
