import { randomUUID } from 'node:crypto';
import { eventLimits, type DeletedEvent, type EventTarget } from '@porchlight/common/contracts/events';
import type { Page } from '@porchlight/common/contracts/paging';
import { DAY, later } from '@porchlight/common/durations';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { prepared } from '../../database/sql';
import { found } from '../../lib/errors';
import { AFTER_ALL, byTimeAndId, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { eventDeletions, eventEdits } from '../../models/events';
import type { Deletion, EventContent } from '../../models/eventShapes';
import { momentOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { standingAlone, withException } from './details';
import { requireEditable } from './followed';
import { locate, type Located } from './locate';
import { loadSeries, saveChanges, scopeOf, selectParts } from './series';
import { changeCalendar, ownEventsIn } from './store';

async function takeOut(tx: Queries, now: Date, located: Located, target: EventTarget): Promise<Deletion> {
  const { event, slot } = located;
  const scope = scopeOf(event, target);
  if (scope === 'this') {
    await saveChanges(tx, now, [withException(event, slot, null)]);
    const exceptions = event.exceptions.filter((exception) => exception.slot === slot);
    return { scope, slot, before: { ...event, exceptions } };
  }

  const { earlier, parts, head } = selectParts(await loadSeries(tx, event), located, scope);
  const whole = head ? parts.slice(1) : parts;
  const removedIds = whole.map(({ id }) => id);
  await saveChanges(tx, now, earlier.slice(-1), removedIds);
  return {
    scope: earlier.length > 0 ? 'following' : 'all',
    slot,
    before: head ? { ...event, exceptions: found(parts[0]).exceptions } : event,
    otherParts: whole.filter((part) => part !== event),
  };
}

export function deleteEvent(
  context: Context,
  viewer: Viewer,
  id: string,
  target: EventTarget,
): Promise<{ deletionId: string }> {
  return changeCalendar(context, viewer.id, async (tx) => {
    const now = context.clock.now();
    const located = await locate(ownEventsIn(tx, viewer.id), id, target.occurrenceStart);
    await requireEditable(tx, located.event);
    const deletionId = randomUUID();
    await tx.insert(eventDeletions).values({
      id: deletionId,
      userId: viewer.id,
      deletion: await takeOut(tx, now, located, target),
      deletedAt: now,
      expiresAt: later(now, eventLimits.deletedDays * DAY),
    });
    return { deletionId };
  });
}

const { id, userId, deletedAt, expiresAt } = eventDeletions;

const deletionsBefore = prepared('event_deletions_of_user', (db) =>
  db
    .select({
      id,
      deletedAt,
      expiresAt,
      scope: sql<Deletion['scope']>`deletion -> 'scope'`,
      slot: sql<number>`deletion -> 'slot'`,
      // A series may have thousands of exceptions, and a row shows one occurrence.
      event: sql<EventContent>`deletion -> 'before' || jsonb_build_object('exceptions',
        jsonb_path_query_array(deletion, '$.before.exceptions[*] ? (@.slot == $.slot)'))`,
    })
    .from(eventDeletions)
    .where(
      and(
        eq(userId, sql.placeholder('userId')),
        gt(expiresAt, sql.placeholder('now')),
        sql`(${deletedAt}, ${id}) < (${sql.placeholder('beforeAt')}, ${sql.placeholder('beforeId')})`,
      ),
    )
    .orderBy(desc(deletedAt), desc(id))
    .limit(limits.pageSize + 1),
);

export async function listDeletions(
  { db, clock }: Context,
  ownerId: string,
  cursor?: string,
): Promise<Page<Serializable<DeletedEvent>>> {
  const [beforeAt, beforeId] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const now = clock.now().toISOString();
  const rows = await deletionsBefore(db).execute({ userId: ownerId, now, beforeAt, beforeId });
  const items = rows.map(({ event, slot, ...row }) => {
    const { title, place, note, allDay, start, end } = standingAlone(event, slot);
    const times = { allDay, start: momentOf(start, allDay), end: momentOf(end, allDay) };
    return { ...row, title, place, note, ...times, repeats: event.recurrence !== null };
  });
  return toPage(items, limits.pageSize, (item) => [item.deletedAt, item.id]);
}

export function eraseDeletion(context: Context, viewer: Viewer, deletionId: string): Promise<void> {
  return changeCalendar(context, viewer.id, async (tx) => {
    const isMine = and(eq(id, deletionId), eq(userId, viewer.id));
    found((await tx.delete(eventDeletions).where(isMine).returning({ id }))[0]);
  });
}

/** What another device deleted after `upTo` stays, since the user has not seen it in the list. */
export function eraseAllDeletions(context: Context, viewer: Viewer, upTo: string): Promise<void> {
  return changeCalendar(context, viewer.id, async (tx) => {
    await tx.delete(eventDeletions).where(and(eq(userId, viewer.id), lte(deletedAt, new Date(upTo))));
  });
}

export async function forgetDeletedEvents({ db, clock }: Context): Promise<void> {
  await db.delete(eventDeletions).where(lte(expiresAt, clock.now()));
  await db.delete(eventEdits).where(lte(eventEdits.expiresAt, clock.now()));
}
