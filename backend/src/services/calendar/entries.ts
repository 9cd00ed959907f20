import { calendarLimits, type CalendarWindow, type Entry } from '@porchlight/common/contracts/calendar';
import type { Page } from '@porchlight/common/contracts/paging';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../lib/paging';
import { occurrencesIn, windowOf } from '../repeats/occurrences';
import type { Viewer } from '../sessions';
import { birthdayEntriesIn } from '../sharing/birthdays';
import { visitEvents, type EventInWindow } from './eventsInWindow';
import { meetupEntriesIn } from './meetupEntries';
import { entryOf } from './personalEntry';
import { postEntriesIn } from './postEntries';

const eventKey = z.tuple([z.coerce.number().int(), z.uuid()]);

const compare = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** Each page is in order of time. A second page is needed only by a calendar too crowded to read. */
export async function listEntries(
  context: Context,
  viewer: Viewer,
  query: CalendarWindow,
): Promise<Page<Entry>> {
  const window = windowOf(Date.parse(query.from), Date.parse(query.to), query.zone);
  const after = readCursor(eventKey, query.cursor);
  const personal: Entry[] = [];
  let previous: EventInWindow | undefined;
  let nextCursor: string | null = null;

  const take = (event: EventInWindow): 'more' | 'stop' => {
    if (previous && personal.length >= calendarLimits.entriesPerPage) {
      nextCursor = toPage([previous, event], 1, ({ reachFrom, id }) => [reachFrom, id]).nextCursor;
      return 'stop';
    }
    for (const occurrence of occurrencesIn(event, window))
      personal.push(entryOf(event, occurrence, event.linkedPosts));
    previous = event;
    return 'more';
  };
  const [meetups, birthdays, posts] = await Promise.all([
    after ? [] : meetupEntriesIn(context.db, viewer.id, window),
    after || query.birthdays !== 'true' ? [] : birthdayEntriesIn(context, viewer.id, window),
    after || query.posts !== 'true' ? [] : postEntriesIn(context.db, viewer, window),
    visitEvents(context, { ownerId: viewer.id, span: window, after }, take),
  ]);
  const plans = personal.concat(meetups, birthdays);
  const linked = new Set(plans.map(({ post }) => post?.id));
  const items = plans
    .concat(posts.filter(({ id }) => !linked.has(id)))
    .sort((a, b) => compare(a.start, b.start) || compare(a.title, b.title));
  return { items, nextCursor };
}
