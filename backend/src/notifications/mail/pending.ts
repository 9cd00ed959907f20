import type { MailTopic } from '@porchlight/common/contracts/mail';
import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import { DAY } from '@porchlight/common/durations';
import { comingOptions, hasEnded } from '@porchlight/common/rules/polls';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared, type RowOf } from '../../database/sql';
import { groups, memberships } from '../../models/groups';
import { notificationBatches as batches } from '../../models/notifications';
import { wantsKind } from '../batches';
import { batchIsRead, tally } from '../counts';
import { REMINDER_GRACE } from '../kinds';
import { factColumns } from '../text';

/** News that could not be mailed for this long is given up. */
const MAX_AGE = 3 * DAY;

const pendingRows = prepared('pending_mail', (db) =>
  db
    .select({
      ...factColumns,
      subject: batches.subject,
      colour: groups.colour,
      mailTopic: batches.mailTopic,
      isDue: sql<boolean>`${batches.mailAt} <= ${sql.placeholder('now')}`,
      isWanted: sql<boolean>`${wantsKind(batches.kind)} and not ${batchIsRead}`,
    })
    .from(batches)
    .leftJoin(groups, eq(groups.id, batches.groupId))
    .leftJoin(
      memberships,
      and(eq(memberships.groupId, groups.id), eq(memberships.userId, batches.recipientId)),
    )
    .crossJoinLateral(tally)
    .where(and(eq(batches.recipientId, sql.placeholder('userId')), isNotNull(batches.mailAt)))
    .orderBy(batches.lastAt),
);

/** A notification that waits to be mailed. */
export type Pending = RowOf<typeof pendingRows>;

const asksForVotes: NotificationKind[] = ['newPoll', 'newDates', 'deadlineNear'];

function isOutdated({ kind, lastAt, poll, occurrence }: Pending, now: number): boolean {
  if (now - Number(lastAt) > MAX_AGE) return true;
  if (occurrence) return now > Math.max(Number(lastAt) + REMINDER_GRACE, Date.parse(occurrence.start));
  if (!poll) return false;
  const stillMatters =
    (kind === 'changed' || kind === 'cancelled') && !poll.options.every((option) => hasEnded(option, now));
  if (!stillMatters && comingOptions(poll.options, now - REMINDER_GRACE).length === 0) return true;
  return poll.state === 'cancelled'
    ? kind !== 'cancelled'
    : poll.state !== 'open' && asksForVotes.includes(kind);
}

/** A null time takes them off the list. */
export async function reschedule(
  { db }: Context,
  rows: Pending[],
  mailAt: Date | null,
  mailTopic?: MailTopic,
): Promise<void> {
  if (rows.length === 0) return;
  await db
    .update(batches)
    .set({ mailAt, mailTopic })
    .where(sql`${batches.id} = any(${sql.param(rows.map(({ id }) => id))})`);
}

/** What a user has still not seen and still wants, oldest first. The rest is taken off the list. */
export async function takePending(context: Context, userId: string): Promise<Pending[]> {
  const now = context.clock.now();
  const rows = await pendingRows(context.db).execute({ userId, now });
  const isWorthMailing = (row: Pending): boolean =>
    row.isWanted && row.count > 0 && !isOutdated(row, Number(now));
  await reschedule(
    context,
    rows.filter((row) => row.isDue && !isWorthMailing(row)),
    null,
  );
  return rows.filter(isWorthMailing);
}

export type Several<Item> = [Item, ...Item[]];

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string | null): Several<Item>[] {
  const byKey = new Map<string | null, Several<Item>>();
  for (const item of items) {
    const others = byKey.get(keyOf(item));
    if (others) others.push(item);
    else byKey.set(keyOf(item), [item]);
  }
  return [...byKey.values()];
}
