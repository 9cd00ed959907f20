import { randomUUID } from 'node:crypto';
import { eventLimits } from '@porchlight/common/contracts/events';
import { DAY } from '@porchlight/common/durations';
import { and, count, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { prepared } from '../../database/sql';
import { found, HttpError } from '../../lib/errors';
import { FairQueue } from '../../lib/queues';
import { eventExceptions, personalEvents } from '../../models/events';
import type { EventContent, Exception, StoredEvent } from '../../models/eventShapes';
import { eventReminders } from '../../models/reminders';
import { announceChange } from '../announce';
import { END_OF_TIME } from '../repeats/wallClock';

export const SHORT_REACH = 10 * DAY;

const {
  reachFrom: _from,
  reachTo: _to,
  isLong: _long,
  supersededBy: _by,
  ...storedColumns
} = getTableColumns(personalEvents);

const everyColumnReplaced = Object.fromEntries(
  Object.keys(getTableColumns(personalEvents)).map((name) => [
    name,
    sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ]),
);

/** A column for a query on `personalEvents`. */
export const exceptionsWhere = (condition?: SQL): SQL<Exception[]> => sql`
  case when ${personalEvents.recurrence} is null then '[]' else (
    select coalesce(json_agg(json_build_object('slot', slot, 'changes', changes) order by slot), '[]')
    from ${eventExceptions} where ${and(eq(eventExceptions.eventId, personalEvents.id), condition)}
  ) end`;

const writes = new FairQueue({ budgetPerUser: 1 });

/**
 * One user's writes take turns, so that none works from a stale series or slips past a cap.
 * On one server they wait before taking a connection, or a long import could leave none for other users.
 */
export function changeCalendar<Result>(
  { db, clock }: Context,
  userId: string,
  change: (tx: Queries) => Promise<Result>,
): Promise<Result> {
  return writes.run(userId, () =>
    db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`calendar ${userId}`}, 0)),
        set_config('porchlight.changed_at', ${clock.now().toISOString()}, true)`);
      const result = await change(tx);
      await tx.update(eventReminders).set({ dueAt: clock.now() }).where(isNull(eventReminders.dueAt));
      await announceChange(tx, { userId }, 'calendar');
      return result;
    }),
  );
}

export const wholeEvent = { ...storedColumns, exceptions: exceptionsWhere() };

export function loadEvents(queries: Queries, userId: string, which: SQL): Promise<StoredEvent[]> {
  return queries
    .select(wholeEvent)
    .from(personalEvents)
    .where(and(eq(personalEvents.userId, userId), which));
}

/** Another user's event looks the same as a missing one. */
export const isOwnEvent = and(
  eq(personalEvents.userId, sql.placeholder('userId')),
  eq(personalEvents.id, sql.placeholder('id')),
);

const ownEvent = prepared('own_event', (queries: Queries) =>
  queries.select(wholeEvent).from(personalEvents).where(isOwnEvent),
);

export const ownEventsIn =
  (tx: Queries, userId: string) =>
  (id: string): Promise<StoredEvent[]> =>
    ownEvent(tx).execute({ userId, id });

export const freshEvent = (
  content: EventContent,
  userId: string,
  id: string = randomUUID(),
): StoredEvent => ({
  ...content,
  id,
  userId,
  uid: randomUUID(),
  familyId: null,
  importId: null,
  moves: [],
  editedAt: null,
});

/** Whole rows as one JSON parameter: building one parameter for each value would hold up the server in an import. */
export function asRows<Table extends PgTable>(table: Table, rows: Table['$inferInsert'][]): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([name, column]) => `"${name}" ${column.getSQLType()}`,
  );
  return sql`select * from jsonb_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(columns.join())})`;
}

function rowsOf({ exceptions, ...event }: StoredEvent): {
  row: typeof personalEvents.$inferInsert;
  exceptionRows: (typeof eventExceptions.$inferInsert)[];
} {
  const { recurrence } = event;
  const length = recurrence?.length ?? 0;
  const exceptionRows = exceptions.map(({ slot, changes }) => ({
    eventId: event.id,
    slot,
    changes,
    reachFrom: Math.min(slot, changes?.timing?.start ?? slot) - DAY,
    reachTo: Math.max(slot + length, changes?.timing?.end ?? slot) + DAY,
  }));
  const end = recurrence ? (recurrence.last ?? END_OF_TIME) + length : event.end;
  const reachFrom = Math.min(event.start - DAY, ...exceptionRows.map((row) => row.reachFrom));
  const reachTo = Math.max(end + DAY, ...exceptionRows.map((row) => row.reachTo));
  return { row: { ...event, reachFrom, reachTo, isLong: reachTo - reachFrom > SHORT_REACH }, exceptionRows };
}

/** Has the next reminder of these events worked out, from the time of `changeCalendar`. One that is due stays owed. */
async function resetReminders(tx: Queries, events: StoredEvent[]): Promise<void> {
  const rows = events
    .filter(
      ({ reminderMin, exceptions }) =>
        reminderMin !== null || exceptions.some(({ changes }) => typeof changes?.reminderMin === 'number'),
    )
    .map(({ id }) => ({ eventId: id }));
  if (rows.length === 0) return;
  // The time always changes, so that a job that read the event before this edit reads it again.
  const dueAt = sql`least(
    ${eventReminders.dueAt} - interval '1 millisecond',
    nullif(current_setting('porchlight.changed_at', true), '')::timestamptz)`;
  await tx
    .insert(eventReminders)
    .select(asRows(eventReminders, rows))
    .onConflictDoUpdate({ target: eventReminders.eventId, set: { dueAt } });
}

/** Adds or replaces whole events. An id that another user holds is refused. */
export async function saveEvents(tx: Queries, events: StoredEvent[]): Promise<void> {
  if (events.length === 0) return;
  if (events.some(({ exceptions }) => exceptions.length > eventLimits.exceptionsPerSeries)) {
    throw new HttpError(409, 'tooManyExceptions', { limit: eventLimits.exceptionsPerSeries });
  }
  const parts = events.map(rowsOf);
  const { rowCount } = await tx
    .insert(personalEvents)
    .select(
      asRows(
        personalEvents,
        parts.map(({ row }) => row),
      ),
    )
    .onConflictDoUpdate({
      target: personalEvents.id,
      set: everyColumnReplaced,
      setWhere: sql`${personalEvents.userId} = excluded.user_id`,
    });
  if (rowCount !== events.length) throw new HttpError(409, 'idTaken');

  const ids = events.map(({ id }) => id);
  await tx.delete(eventExceptions).where(inArray(eventExceptions.eventId, ids));
  const exceptions = parts.flatMap(({ exceptionRows }) => exceptionRows);
  if (exceptions.length > 0) await tx.insert(eventExceptions).select(asRows(eventExceptions, exceptions));
  await resetReminders(tx, events);
}

/** Call after adding events: its refusal rolls them back. */
export async function enforceLimits(tx: Queries, userId: string): Promise<void> {
  const [counts] = await tx
    .select({ events: count(), series: count(personalEvents.recurrence) })
    .from(personalEvents)
    .where(eq(personalEvents.userId, userId));
  const { events, series } = found(counts);
  const { perUser, seriesPerUser } = eventLimits;
  if (events > perUser) throw new HttpError(409, 'calendarFull', { limit: perUser });
  if (series > seriesPerUser) throw new HttpError(409, 'tooManySeries', { limit: seriesPerUser });
}
