import type { MeetupChange } from '@porchlight/common/contracts/chat';
import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import { later } from '@porchlight/common/durations';
import { and, eq, gte, inArray, lte, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/connect';
import { isMissingReference } from '../database/errors';
import { memberships } from '../models/groups';
import { kindsOff, notificationBatches as batches } from '../models/notifications';
import { polls } from '../models/polls';
import { users } from '../models/users';
import { announce, changeAnnouncement } from '../services/announce';
import { seenCondition } from './counts';
import { BURST_GAP, kindRules } from './kinds';
import { mailTimeOf, MORNING_LENGTH } from './mail/topics';

/** Past this many hearers, one announcement to their group is cheaper than one to each. */
const MAX_ANNOUNCED_SINGLY = 10;

export interface NotificationInput {
  kind: NotificationKind;
  groupId: string;
  /** Tells this news from other news of its kind. */
  about: string;
  at: Date;
  /** When the latest news on the same subject came, if that is known. Its own telling then has nothing to write. */
  until?: Date;
  /** Narrows the group's memberships to those who should hear. */
  audience: SQL | undefined;
  actorProfileId?: string;
  pollId?: string;
  postId?: string;
  changes?: MeetupChange[];
  isMailed?: boolean;
  /** A reminder that the recipient's phone gave by itself is only kept in the inbox. */
  wasRung?: boolean;
}

/** The columns that say how a new notification reaches someone in this zone. */
export function deliveryOf(
  {
    kind,
    at,
    isMailed = true,
    wasRung = false,
  }: Pick<NotificationInput, 'kind' | 'at' | 'isMailed' | 'wasRung'>,
  zone: string | null,
): Pick<typeof batches.$inferInsert, 'read' | 'sent' | 'mailTopic' | 'mailAt'> {
  const { mailTopic, isQuiet } = kindRules[kind];
  if (wasRung) return { read: true, sent: true };
  return { sent: isQuiet, mailTopic, mailAt: isMailed ? mailTimeOf(mailTopic ?? 'digest', at, zone) : null };
}

/** Whether the selected membership's user takes this kind from this group. */
export const wantsKind = (kind: NotificationKind | SQLWrapper): SQL<boolean> =>
  sql`(${memberships.muted} is not true and not exists (
    select from ${kindsOff} where ${kindsOff.userId} = ${memberships.userId} and ${kindsOff.kind} = ${kind}))`;

/** Jobs may run out of order, so news can turn out to link two bursts. */
async function joinBursts(tx: Queries, subject: string, at: Date): Promise<void> {
  await tx.execute(sql`
    with absorbed as (
      delete from ${batches} second using ${batches} first
      where first.subject = ${subject} and second.subject = ${subject} and first.recipient_id = second.recipient_id
        and first.last_at >= ${at} and second.first_at = ${at} and first.first_at < second.first_at
      returning first.id, second.last_at, second.deliver_at)
    update ${batches} set last_at = absorbed.last_at, deliver_at = absorbed.deliver_at
    from absorbed where ${batches.id} = absorbed.id`);
}

function findRecipients(
  tx: Queries,
  { kind, groupId, at, audience }: NotificationInput,
  subject: string,
  now: Date,
) {
  const rules = kindRules[kind];
  const { gathersFor, waitsForQuiet } = rules;
  const isNew = sql<boolean>`(${at} not between ${batches.firstAt} and ${batches.lastAt})`;
  const sawPushed = seenCondition(rules, now, sql`coalesce(${batches.pushedUpTo}, ${batches.lastAt})`);
  return tx
    .select({
      recipientId: memberships.userId,
      zone: sql<
        string | null
      >`(select ${users.zone} from ${users} where ${users.id} = ${memberships.userId})`,
      batchId: batches.id,
      isNew,
      wasRead: sql<boolean>`${isNew} and (${batches.read} or ${seenCondition(rules, now)})`,
      needsPush: sql<boolean>`${at} > ${batches.lastAt} and ${batches.sent} and (${batches.read} or ${sawPushed})`,
    })
    .from(memberships)
    .leftJoin(
      batches,
      and(
        eq(batches.subject, subject),
        eq(batches.recipientId, memberships.userId),
        gathersFor
          ? and(gte(batches.lastAt, later(at, -BURST_GAP)), lte(batches.firstAt, later(at, BURST_GAP)))
          : undefined,
        // Of two bursts that began after late news, only the first reaches back for it.
        gathersFor
          ? sql`not exists (select from ${batches} earlier
              where earlier.subject = ${subject} and earlier.recipient_id = ${batches.recipientId}
                and earlier.first_at >= ${at} and earlier.first_at < ${batches.firstAt})`
          : undefined,
        waitsForQuiet ? sql`(${not(batches.sent)} or ${gte(batches.lastAt, at)})` : undefined,
      ),
    )
    .where(and(eq(memberships.groupId, groupId), wantsKind(kind), audience))
    .for('key share', { of: memberships });
}

async function writeBatches(tx: Queries, notification: NotificationInput, now: Date): Promise<void> {
  const { kind, groupId, about, at, until = at, actorProfileId, pollId, postId, changes } = notification;
  const { gathersFor = 0, waitsForQuiet, saysWhen } = kindRules[kind];
  const subject = `${kind} ${about}`;
  const deliverAt = later(at, gathersFor);

  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${kind + groupId}))`);
  const recipients = await findRecipients(tx, notification, subject, now);
  const fresh = recipients.filter(({ batchId }) => !batchId);
  const running = gathersFor ? recipients.filter(({ isNew }) => isNew) : [];
  const caughtUp = running.filter(({ needsPush }) => needsPush);
  const batchesOf = (some: typeof recipients): SQL =>
    inArray(
      batches.id,
      some.flatMap(({ batchId }) => batchId ?? []),
    );

  if (fresh.length > 0) {
    const [poll] =
      saysWhen && pollId
        ? await tx.select({ revision: polls.revision }).from(polls).where(eq(polls.id, pollId))
        : [];
    const batch = {
      kind,
      groupId,
      subject,
      actorProfileId,
      pollId,
      postId,
      changes,
      revision: poll?.revision,
      firstAt: at,
      lastAt: until,
      deliverAt,
    };
    await tx
      .insert(batches)
      .values(
        fresh.map(({ recipientId, zone }) => ({ ...batch, ...deliveryOf(notification, zone), recipientId })),
      );
  }
  if (running.length > 0) {
    await tx
      .update(batches)
      .set({
        firstAt: sql`least(${batches.firstAt}, ${at})`,
        lastAt: sql`greatest(${batches.lastAt}, ${until})`,
        read: false,
        // A burst that goes on after this morning's digest waits for the next.
        mailAt: sql`coalesce(${batches.mailAt}, ${later(at, MORNING_LENGTH)})`,
        ...(waitsForQuiet && { deliverAt: sql`greatest(${batches.deliverAt}, ${deliverAt})` }),
      })
      .where(batchesOf(running));
  }
  if (caughtUp.length > 0) {
    // Under its old id, a gateway would take the new push for a retry.
    await tx
      .update(batches)
      .set({ id: sql`default`, sent: false, attempts: 0, deliverAt })
      .where(batchesOf(caughtUp));
  }
  if (new Set(recipients.map(({ recipientId }) => recipientId)).size < recipients.length)
    await joinBursts(tx, subject, at);

  // A lively chat would otherwise have every member fetch their inbox for each message.
  const changed = [...fresh, ...running.filter(({ wasRead }) => wasRead || kind !== 'chat')];
  const audiences =
    changed.length > MAX_ANNOUNCED_SINGLY
      ? [{ groupId }]
      : changed.map(({ recipientId }) => ({ userId: recipientId }));
  if (audiences.length > 0)
    await announce(tx, ...audiences.map((to) => changeAnnouncement(to, ['notifications'])));
}

/** Puts news in each hearer's inbox, in a row of its own or in a running burst. Telling twice changes nothing. */
export async function notify({ db, clock, log }: Context, notification: NotificationInput): Promise<void> {
  try {
    await db.transaction((tx) => writeBatches(tx, notification, clock.now()));
  } catch (error) {
    if (!isMissingReference(error)) throw error;
    log.info({ kind: notification.kind }, 'News was dropped: its subject was deleted meanwhile');
  }
}
