import { setImmediate } from 'node:timers/promises';
import { calendarLimits } from '@porchlight/common/contracts/calendar';
import { and, eq, gt, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { Database, Queries } from '../../database/connect';
import { preparedRows } from '../../database/preparedRows';
import { eventExceptions, personalEvents } from '../../models/events';
import { memberships } from '../../models/groups';
import { posts } from '../../models/posts';
import { exceptionsWhere, SHORT_REACH } from '../events/store';
import { LOWEST_ID } from '../paging';
import type { Window } from '../repeats/occurrences';
import type { ListedEvent } from './personalEntry';

type EventKey = [reachFrom: number, id: string];
export type EventInWindow = ListedEvent & { reachFrom: number; stories: string[] | null };

const BEFORE_ALL: EventKey = [Number.MIN_SAFE_INTEGER, LOWEST_ID];
const LONGEST_TURN_MS = 10;

const {
  id,
  title,
  place,
  busy,
  reminderMin,
  allDay,
  start,
  end,
  recurrence,
  reachFrom,
  reachTo,
  isLong,
  userId,
} = personalEvents;
const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];

export const stories: SQL<string[] | null> = sql`(
  select json_agg(linked_occurrence_start) from ${posts}, ${memberships} where ${and(
    eq(posts.linkedEntryId, id),
    eq(memberships.groupId, posts.groupId),
    eq(memberships.userId, userId),
  )})`;

const eventsQuery = preparedRows('events_in_window', (db) =>
  db
    .select({
      ...{ id, title, place, busy, reminderMin, allDay, start, end, recurrence, reachFrom, stories },
      exceptions: exceptionsWhere(and(gt(eventExceptions.reachTo, from), lt(eventExceptions.reachFrom, to))),
    })
    .from(personalEvents)
    .where(
      and(
        eq(userId, sql.placeholder('userId')),
        or(isLong, and(not(isLong), lt(reachTo, sql.placeholder('shortTo')))),
        gt(reachTo, from),
        lt(reachFrom, to),
        sql`(${reachFrom}, ${id}) > (${sql.placeholder('afterReach')}, ${sql.placeholder('afterId')})`,
      ),
    )
    .orderBy(reachFrom, id)
    .limit(calendarLimits.entriesPerPage),
);

/**
 * Visits, earliest first, the events that may have an occurrence in a window, until `visit` says stop.
 * However many there are, other requests get their turn in between.
 */
export async function visitEvents(
  db: Database,
  ownerId: string,
  window: Window,
  visit: (event: EventInWindow) => 'more' | 'stop',
  after: EventKey = BEFORE_ALL,
): Promise<void> {
  const events = await eventsQuery(db).execute({
    userId: ownerId,
    from: window.from,
    to: window.to,
    shortTo: window.to + SHORT_REACH,
    afterReach: after[0],
    afterId: after[1],
  });
  let turnStart = performance.now();
  for (const event of events) {
    if (visit(event) === 'stop') return;
    if (event.recurrence && performance.now() - turnStart > LONGEST_TURN_MS) {
      await setImmediate();
      turnStart = performance.now();
    }
  }
  const last = events[calendarLimits.entriesPerPage - 1];
  if (last) await visitEvents(db, ownerId, window, visit, [last.reachFrom, last.id]);
}

export async function storiesOf(queries: Queries, eventId: string): Promise<string[] | null> {
  const [event] = await queries.select({ stories }).from(personalEvents).where(eq(id, eventId));
  return event?.stories ?? null;
}
