import { DAY, later } from '@porchlight/common/durations';
import { reminderKey } from '@porchlight/common/rules/reminders';
import { and, count, eq, gt, inArray, isNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/connect';
import { prepared, type RowOf } from '../database/sql';
import { createPause, type Pause } from '../lib/timing';
import { eventExceptions, personalEvents } from '../models/events';
import { kindsOff, notificationBatches as batches } from '../models/notifications';
import { eventReminders } from '../models/reminders';
import { users } from '../models/users';
import { announceChange } from '../services/announce';
import { nextReminderOf, type EventReminder } from '../services/calendar/reminders';
import { loadPhoneReminders } from '../services/devices';
import { exceptionsWhere } from '../services/events/store';
import { RuleLimitError } from '../services/repeats/slots';
import { momentOf } from '../services/repeats/wallClock';
import { deliveryOf } from './batches';
import { REMINDER_GRACE } from './kinds';

const kind = 'eventReminder';

const EVENTS_AT_ONCE = 200;
/** So that an imported series that repeats every minute cannot bury the inbox. */
const MAX_PER_DAY = 60;
/** Within the two years that `nextReminderOf` looks ahead. */
const LOOK_AGAIN_AFTER = 365 * DAY;

const dueEvents = prepared('events_with_due_reminders', (db) => {
  const { id, userId, title, place, reminderMin, allDay, start, end, zone, recurrence, reachTo } =
    personalEvents;
  return db
    .select({
      ...{ id, userId, title, place, reminderMin, allDay, start, end, zone, recurrence, reachTo },
      exceptions: exceptionsWhere(gt(eventExceptions.reachTo, sql.placeholder('since'))),
      isWanted: sql<boolean>`${isNull(personalEvents.supersededBy)} and not exists (
        select from ${kindsOff} where ${kindsOff.userId} = ${userId} and ${kindsOff.kind} = ${kind})`,
      dueAt: sql`${eventReminders.dueAt}`.mapWith(eventReminders.dueAt),
      userZone: users.zone,
    })
    .from(eventReminders)
    .innerJoin(personalEvents, eq(id, eventReminders.eventId))
    .innerJoin(users, eq(users.id, userId))
    .where(lte(eventReminders.dueAt, sql.placeholder('now')))
    .orderBy(eventReminders.dueAt)
    .limit(EVENTS_AT_ONCE);
});
type DueEvent = RowOf<typeof dueEvents>;

interface Review {
  event: DueEvent;
  due?: EventReminder<DueEvent>;
  /** Null once the event is over. */
  nextAt: number | null;
}

async function review({ log }: Context, event: DueEvent, now: number, pause: Pause): Promise<Review> {
  const after = (time: number) => nextReminderOf(event, time, event.userZone ?? event.zone, pause);
  try {
    let due: Review['due'];
    let next = await after(Math.max(Number(event.dueAt) - 1, now - DAY));
    // Of those that a stopped server missed, only the last is given.
    for (; next && next.at <= now; next = await after(next.at)) due = next;
    const isInTime = due && now < Math.max(due.at + REMINDER_GRACE, due.occurrence.timing.start);
    const nextAt = next?.at ?? (event.reachTo > now + LOOK_AGAIN_AFTER ? now + LOOK_AGAIN_AFTER : null);
    return { event, due: isInTime && event.isWanted ? due : undefined, nextAt };
  } catch (err) {
    if (!(err instanceof RuleLimitError)) throw err;
    log.error({ err, eventId: event.id }, "A repeating event's reminder was left out");
    return { event, nextAt: now + DAY };
  }
}

/** Gives the ids of the events that were moved on. The others were edited meanwhile, or another server took them. */
async function moveOn(tx: Queries, reviews: Review[]): Promise<Set<string>> {
  const steps = reviews.map(({ event, nextAt }) => ({
    id: event.id,
    was: event.dueAt,
    next: nextAt && new Date(nextAt),
  }));
  const isAsRead = sql`event_id = step.id and due_at = step.was`;
  const { rows } = await tx.execute<{ id: string }>(sql`
    with step as (
      select * from json_to_recordset(${JSON.stringify(steps)}) as given(id uuid, was timestamptz, next timestamptz)),
    moved as (
      update ${eventReminders} set due_at = step.next from step where ${isAsRead} and step.next is not null
      returning step.id),
    ended as (delete from ${eventReminders} using step where ${isAsRead} and step.next is null returning step.id)
    select id from moved union all select id from ended`);
  return new Set(rows.map(({ id }) => id));
}

async function notificationsOf(
  context: Context,
  reminders: EventReminder<DueEvent>[],
): Promise<(typeof batches.$inferInsert & { eventId: string })[]> {
  if (reminders.length === 0) return [];
  const userIds = [...new Set(reminders.map(({ event }) => event.userId))];
  const ringsOnPhone = await loadPhoneReminders(context, userIds);
  const counts = await context.db
    .select({ userId: batches.recipientId, given: count() })
    .from(batches)
    .where(
      and(
        inArray(batches.recipientId, userIds),
        gt(batches.lastAt, later(context.clock.now(), -DAY)),
        eq(batches.kind, kind),
      ),
    )
    .groupBy(batches.recipientId);
  const givenToday = new Map(counts.map(({ userId, given }) => [userId, given]));

  return reminders.flatMap(({ event, occurrence: { name, timing, changes }, ...reminder }) => {
    const given = givenToday.get(event.userId) ?? 0;
    if (given >= MAX_PER_DAY) return [];
    givenToday.set(event.userId, given + 1);
    const [at, key] = [new Date(reminder.at), reminderKey(event.id, reminder.at)];
    const { title, place, zone } = { ...event, ...changes };
    const { allDay } = timing;
    const [start, end] = [momentOf(timing.start, allDay), momentOf(timing.end, allDay)];
    return {
      ...deliveryOf({ kind, at, wasRung: ringsOnPhone(event.userId, key) }, event.userZone),
      kind,
      recipientId: event.userId,
      eventId: event.id,
      subject: `${kind} ${key}`,
      occurrence: { occurrenceStart: momentOf(name, event.allDay), title, place, zone, allDay, start, end },
      firstAt: at,
      lastAt: at,
      deliverAt: at,
    };
  });
}

/** Puts personal reminders in the inbox. It reads only the events that have one due, or were just saved. */
export async function remindOfEvents(context: Context): Promise<void> {
  const { db, clock } = context;
  for (;;) {
    const [now, pause] = [clock.now(), createPause()];
    const events = await dueEvents(db).execute({ now, since: Number(now) - 2 * DAY });
    if (events.length === 0) return;
    const reviews: Review[] = [];
    for (const event of events) {
      reviews.push(await review(context, event, Number(now), pause));
      await pause();
    }
    const notifications = await notificationsOf(
      context,
      reviews.flatMap(({ due }) => due ?? []),
    );
    const given = await db.transaction(async (tx) => {
      const taken = await moveOn(tx, reviews);
      const rows = notifications.filter(({ eventId }) => taken.has(eventId));
      if (rows.length > 0) await tx.insert(batches).values(rows).onConflictDoNothing();
      return rows;
    });
    for (const userId of new Set(given.map(({ recipientId }) => recipientId)))
      await announceChange(db, { userId }, 'notifications');
    if (events.length < EVENTS_AT_ONCE) return;
  }
}
