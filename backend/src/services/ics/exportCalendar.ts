import { Readable } from 'node:stream';
import { importLimits, MAX_IMPORT_BYTES } from '@porchlight/common/contracts/calendarFiles';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../database/connect';
import { found, HttpError } from '../../lib/errors';
import { FairQueue } from '../../lib/queues';
import { createPause } from '../../lib/timing';
import { eventExceptions, personalEvents } from '../../models/events';
import { confirmedMeetups } from '../calendar/meetupEntries';
import { followOfEvent, isNotSuperseded } from '../events/followed';
import { loadEvents } from '../events/store';
import type { Viewer } from '../sessions';
import {
  CALENDAR_NAME,
  FILE_END,
  fileStart,
  REFRESH_HOURLY,
  writeEvent,
  writeMeetup,
  writeZone,
} from './writeFile';

/** About how much of a calendar is in memory at once. An event counts as at least `EVENT_BYTES`. */
const BATCH_BYTES = 200_000;
const EVENT_BYTES = 2000;

/** A user's further exports wait, and hold nothing meanwhile. */
const exporting = new FairQueue({ budgetPerUser: 2 });

const MAX_FEEDS_WAITING = 20;

/** What a feed does differently from an export. */
interface Variant {
  queueKey?: string;
  head?: string;
  only?: SQL;
}

interface Piece {
  text: string;
  vevents: number;
}

/** The ids of a user's own events in order, with commas between those to load together. */
function batchesOf(db: Database, userId: string, only?: SQL): Promise<{ ids: string; zones: string[] }[]> {
  const { id, zone, start, note, recurrence } = personalEvents;
  const exceptionBytes = db
    .select({
      bytes: sql`coalesce(sum(50 + coalesce(octet_length(${eventExceptions.changes}::text), 0)), 0)`,
    })
    .from(eventExceptions)
    .where(eq(eventExceptions.eventId, id));
  const bytes = sql`${EVENT_BYTES} + octet_length(${note}) + case when ${recurrence} is null then 0 else ${exceptionBytes} end`;
  const batch = sql`floor(sum(${bytes}) over (order by ${start}, ${id}) / ${BATCH_BYTES})`.as('batch');
  const events = db
    .select({ id, zone, batch })
    .from(personalEvents)
    .where(and(eq(personalEvents.userId, userId), isNull(followOfEvent), only))
    .as('events');
  return db
    .select({
      ids: sql<string>`string_agg(${events.id}::text, ',')`,
      zones: sql<string[]>`array_agg(distinct ${events.zone})`,
    })
    .from(events)
    .groupBy(sql`batch`)
    .orderBy(sql`batch`);
}

/** The file's head, and then one event at a time. Only a very large series comes in several pieces. */
async function* calendarPieces(
  { db, clock }: Context,
  userId: string,
  { queueKey = userId, head = '', only }: Variant = {},
): AsyncGenerator<Piece> {
  const release = await exporting.acquire(queueKey);
  try {
    const [now, pause] = [clock.now(), createPause()];
    const batches = await batchesOf(db, userId, only);
    const zones = [...new Set(batches.flatMap((batch) => batch.zones))];
    yield { text: fileStart(userId) + CALENDAR_NAME + head + zones.map(writeZone).join(''), vevents: 0 };

    for (const { ids } of batches) {
      for (const event of await loadEvents(db, userId, inArray(personalEvents.id, ids.split(',')))) {
        let piece = { text: '', vevents: 0 };
        for (const vevent of writeEvent(event, now)) {
          if (piece.text.length > BATCH_BYTES) {
            yield piece;
            piece = { text: '', vevents: 0 };
          }
          piece = { text: piece.text + vevent, vevents: piece.vevents + 1 };
          await pause();
        }
        yield piece;
      }
    }
    for await (const text of meetupEvents(db, userId, now)) yield { text, vevents: 1 };
  } finally {
    release();
  }
}

export async function* meetupEvents(db: Database, userId: string, now: Date): AsyncGenerator<string> {
  const pause = createPause();
  for (const meetup of await confirmedMeetups(db, userId)) {
    yield writeMeetup(meetup, now);
    await pause();
  }
}

async function* calendarText(context: Context, userId: string, variant?: Variant): AsyncGenerator<string> {
  for await (const { text } of calendarPieces(context, userId, variant)) yield text;
  yield FILE_END;
}

/** The same calendar in as few files as can each be imported again. Read each to its end before the next. */
export async function* importableFiles(
  context: Context,
  userId: string,
): AsyncGenerator<AsyncGenerator<string>> {
  const pieces = calendarPieces(context, userId);
  try {
    const head: string = (await pieces.next()).value.text;
    let next = await pieces.next();
    async function* file(): AsyncGenerator<string> {
      yield head;
      let [vevents, bytes] = [0, Buffer.byteLength(head + FILE_END)];
      for (; !next.done; next = await pieces.next()) {
        vevents += next.value.vevents;
        bytes += Buffer.byteLength(next.value.text);
        if (vevents > importLimits.events || bytes > MAX_IMPORT_BYTES) break;
        yield next.value.text;
      }
      yield FILE_END;
    }
    do yield file();
    while (!next.done);
  } finally {
    await pieces.return(undefined);
  }
}

/** A user's events and confirmed meetups, read from the database only as fast as they are sent. */
export const exportCalendar = (context: Context, userId: string): Readable =>
  Readable.from(calendarText(context, userId), { objectMode: false });

/** The same for calendar apps. They wait in a line of their own, so that they cannot hold up the user's exports. */
export function personalFeed(context: Context, userId: string): Readable {
  const variant = { queueKey: `feed ${userId}`, head: REFRESH_HOURLY, only: isNotSuperseded };
  if (exporting.lengthOf(variant.queueKey) >= MAX_FEEDS_WAITING) throw new HttpError(429, 'tooFast');
  return Readable.from(calendarText(context, userId, variant), { objectMode: false });
}

export async function exportMeetup(context: Context, viewer: Viewer, id: string): Promise<string> {
  const meetup = found((await confirmedMeetups(context.db, viewer.id, id))[0]);
  return fileStart(viewer.id) + writeMeetup(meetup, context.clock.now()) + FILE_END;
}
