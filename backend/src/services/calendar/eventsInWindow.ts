import { setTimeout } from 'node:timers/promises';
import { and, desc, eq, gt, isNotNull, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database, Queries } from '../../database/connect';
import { literal, prepared } from '../../database/sql';
import { LOWEST_ID } from '../../lib/paging';
import { FairQueue } from '../../lib/queues';
import { createPause, type Pause } from '../../lib/timing';
import { eventExceptions, personalEvents } from '../../models/events';
import type { Exception } from '../../models/eventShapes';
import { memberships } from '../../models/groups';
import { posts } from '../../models/posts';
import { followOfEvent, isNotSuperseded } from '../events/followed';
import { SHORT_REACH } from '../events/store';
import { hasCover, previewJson } from '../posts/columns';
import type { Window } from '../repeats/occurrences';
import { RuleLimitError } from '../repeats/slots';
import { profilesBlockedBy } from '../visibility';
import type { LinkedPosts, ListedEvent } from './personalEntry';

type EventKey = [reachFrom: number, id: string];
type Span = Pick<Window, 'from' | 'to'>;
export type EventInWindow = ListedEvent & { reachFrom: number; linkedPosts: LinkedPosts };

const BEFORE_ALL: EventKey = [Number.MIN_SAFE_INTEGER, LOWEST_ID];
const BATCH_SIZE = 500;
/** A series with this many in the span gets a query of its own, if its turn comes. */
const INLINE_EXCEPTIONS = 12;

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

const blocked = profilesBlockedBy(userId);

// Of several posts on one occurrence, the last in this order is kept when the JSON is read.
export const linkedPosts: SQL<LinkedPosts> = sql`(
  select json_object_agg(linked_occurrence_start, ${previewJson(blocked)}
    order by ${hasCover}, ${desc(posts.createdAt)})
  from ${posts}, ${memberships} where ${and(
    eq(posts.linkedEntryId, id),
    isNotNull(posts.linkedOccurrenceStart),
    eq(memberships.groupId, posts.groupId),
    eq(memberships.userId, userId),
  )})`;

/** Whether the selected event may show between the placeholders of `boundsOf`. */
export const reachesSpan = and(
  or(isLong, and(not(isLong), lt(reachTo, sql.placeholder('shortTo')))),
  gt(reachTo, from),
  lt(reachFrom, to),
  isNotSuperseded,
);

export const boundsOf = (span: Span): Span & { shortTo: number } => ({
  from: span.from,
  to: span.to,
  shortTo: span.to + SHORT_REACH,
});

/** The same for the selected exception. */
export const isInSpan = and(gt(eventExceptions.reachTo, from), lt(eventExceptions.reachFrom, to));

// A list says only whether there is a note, and each may be 10,000 characters long.
const exceptionJson = sql`json_build_object('slot', slot, 'changes',
  case when changes ->> 'note' <> '' then changes || '{"note": "…"}' else changes end)`;

const firstExceptions = sql<Exception[]>`case when ${recurrence} is null then '[]' else (
  select coalesce(json_agg(${exceptionJson}), '[]') from (
    select slot, changes from ${eventExceptions} where ${and(eq(eventExceptions.eventId, id), isInSpan)}
    order by reach_to limit ${literal(INLINE_EXCEPTIONS)}
  ) few) end`;

const hasReminder = or(
  isNotNull(reminderMin),
  sql`${recurrence} is not null and (
    select true from ${eventExceptions}
    where ${eq(eventExceptions.eventId, id)} and changes ->> 'reminderMin' is not null limit 1)`,
);

const selectEvents = (db: Database, condition?: SQL) =>
  db
    .select({
      ...{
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
        linkedPosts,
      },
      note: sql<string>`left(note, 1)`,
      exceptions: firstExceptions,
      follow: followOfEvent,
    })
    .from(personalEvents)
    .where(
      and(
        eq(userId, sql.placeholder('userId')),
        reachesSpan,
        sql`(${reachFrom}, ${id}) > (${sql.placeholder('afterReach')}, ${sql.placeholder('afterId')})`,
        condition,
      ),
    )
    .orderBy(reachFrom, id)
    .limit(BATCH_SIZE);

const allEvents = prepared('events_in_window', (db) => selectEvents(db));
const eventsWithReminders = prepared('events_with_reminders', (db) => selectEvents(db, hasReminder));

const exceptionsQuery = prepared('exceptions_in_window', (db) =>
  db
    .select({
      deleted: sql<number[] | null>`json_agg(slot) filter (where changes is null)`,
      changed: sql<Exception[] | null>`json_agg(${exceptionJson}) filter (where changes is not null)`,
    })
    .from(eventExceptions)
    .where(and(eq(eventExceptions.eventId, sql.placeholder('eventId')), isInSpan)),
);

async function exceptionsIn(db: Database, eventId: string, span: Span): Promise<Exception[]> {
  const [row] = await exceptionsQuery(db).execute({ eventId, from: span.from, to: span.to });
  return (row?.changed ?? []).concat(row?.deleted?.map((slot) => ({ slot, changes: null })) ?? []);
}

const longReads = new FairQueue({ budgetPerUser: 1 });

interface EventSearch {
  ownerId: string;
  /** A visitor may bring its end forward, which spares reading what lies beyond. */
  span: Span;
  after?: EventKey;
  onlyWithReminders?: boolean;
}

type Verdict = 'more' | 'stop';

/**
 * Visits, earliest first, the events that may have an occurrence in a span, until `visit` says stop.
 * It holds one batch at a time and lets other requests run in between. One user's long reads take turns.
 */
export async function visitEvents(
  { db, log }: Context,
  { ownerId, span, after = BEFORE_ALL, onlyWithReminders }: EventSearch,
  visit: (event: EventInWindow, pause: Pause) => Verdict | Promise<Verdict>,
): Promise<void> {
  const query = (onlyWithReminders ? eventsWithReminders : allEvents)(db);
  let turn: Promise<() => void> | undefined;
  // A request takes several rounds of the event loop, and setImmediate would grant only one.
  const giveWay = (): Promise<void> => (turn ??= longReads.acquire(ownerId)).then(() => setTimeout(1));

  async function visitFrom([afterReach, afterId]: EventKey): Promise<void> {
    const events = await query.execute({ userId: ownerId, ...boundsOf(span), afterReach, afterId });
    const pause = createPause(giveWay);
    for (let event of events) {
      if (event.exceptions.length === INLINE_EXCEPTIONS)
        event = { ...event, exceptions: await exceptionsIn(db, event.id, span) };
      try {
        const verdict = visit(event, pause);
        if (verdict !== 'more' && (await verdict) === 'stop') return;
      } catch (err) {
        if (!(err instanceof RuleLimitError)) throw err;
        log.error({ err, eventId: event.id }, 'A repeating event was left out');
      }
      if (event.recurrence) await pause();
    }
    const last = events[BATCH_SIZE - 1];
    if (last) return visitFrom([last.reachFrom, last.id]);
  }

  try {
    // A read that is likely to be long waits before it takes a connection.
    if (onlyWithReminders || longReads.lengthOf(ownerId) > 0) await (turn = longReads.acquire(ownerId));
    await visitFrom(after);
  } finally {
    void turn?.then((finish) => finish());
  }
}

export async function linkedPostsOf(queries: Queries, eventId: string): Promise<LinkedPosts> {
  const [event] = await queries.select({ linkedPosts }).from(personalEvents).where(eq(id, eventId));
  return event?.linkedPosts ?? null;
}
