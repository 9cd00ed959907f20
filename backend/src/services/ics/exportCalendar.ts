import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { importLimits, MOST_IMPORT_BYTES } from '@porchlight/common/contracts/calendarFiles';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { personalEvents } from '../../models/events';
import { confirmedMeetups } from '../calendar/meetupEntries';
import { getEntry } from '../calendar/oneEntry';
import { loadEvents } from '../events/store';
import type { Viewer } from '../sessions';
import { CALENDAR_NAME, FILE_END, FILE_START, writeEvent, writeMeetup, writeZone } from './writeFile';

const EVENTS_AT_ONCE = 100;

/** The file's head, and then one VEVENT at a time. */
async function* calendarPieces({ db, clock }: Context, userId: string): AsyncGenerator<string> {
  const now = clock.now();
  const events = await db
    .select({ id: personalEvents.id, zone: personalEvents.zone })
    .from(personalEvents)
    .where(eq(personalEvents.userId, userId))
    .orderBy(personalEvents.start);
  yield FILE_START + CALENDAR_NAME + [...new Set(events.map(({ zone }) => zone))].map(writeZone).join('');

  for (let from = 0; from < events.length; from += EVENTS_AT_ONCE) {
    const ids = events.slice(from, from + EVENTS_AT_ONCE).map(({ id }) => id);
    for (const event of await loadEvents(db, userId, inArray(personalEvents.id, ids)))
      yield* writeEvent(event, now);
  }
  for (const meetup of await confirmedMeetups(db, userId)) yield writeMeetup(meetup, now);
}

async function* calendarText(context: Context, userId: string): AsyncGenerator<string> {
  yield* calendarPieces(context, userId);
  yield FILE_END;
}

/** The same calendar in as few files as can each be imported again. */
export async function* importableFiles(context: Context, userId: string): AsyncGenerator<string> {
  const pieces = calendarPieces(context, userId);
  const head: string = (await pieces.next()).value;
  const blank = { text: head, events: 0, bytes: Buffer.byteLength(head + FILE_END) };
  let file = blank;
  for await (const event of pieces) {
    const bytes = Buffer.byteLength(event);
    if (file.events === importLimits.events || file.bytes + bytes > MOST_IMPORT_BYTES) {
      yield file.text + FILE_END;
      file = blank;
    }
    file = { text: file.text + event, events: file.events + 1, bytes: file.bytes + bytes };
    // No reader sets the pace here, and one series can take seconds to write.
    await setImmediate();
  }
  yield file.text + FILE_END;
}

/** A user's events and confirmed meetups, read from the database only as fast as they are sent. */
export const exportCalendar = (context: Context, userId: string): Readable =>
  Readable.from(calendarText(context, userId), { objectMode: false });

export async function exportMeetup(context: Context, viewer: Viewer, id: string): Promise<string> {
  const meetup = await getEntry(context, viewer, { kind: 'meetup', id });
  return FILE_START + writeMeetup(meetup, context.clock.now()) + FILE_END;
}
