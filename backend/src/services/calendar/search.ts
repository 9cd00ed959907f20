import {
  calendarLimits,
  type CalendarSearch,
  type Entry,
  type FoundEntries,
} from '@porchlight/common/contracts/calendar';
import { DAY } from '@porchlight/common/durations';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared, type RowOf } from '../../database/sql';
import { translatorFor } from '../../lib/i18n';
import { LOWEST_ID } from '../../lib/paging';
import { createPause, type Pause } from '../../lib/timing';
import { eventExceptions, personalEvents } from '../../models/events';
import type { Changes, Details, Recurrence } from '../../models/eventShapes';
import { followOfEvent, isNotSuperseded } from '../events/followed';
import { ownEventsIn } from '../events/store';
import { occurrenceAt, windowOf } from '../repeats/occurrences';
import { lastSlotOf, RuleLimitError, slotBatches } from '../repeats/slots';
import { instantOf, wallOf } from '../repeats/wallClock';
import { findTerm, parseQuery, type SearchQuery } from '../search/query';
import { fold, lexemesOf } from '../search/words';
import type { Viewer } from '../sessions';
import { birthdayEntriesIn } from '../sharing/birthdays';
import { linkedPosts } from './eventsInWindow';
import { meetupEntriesWith } from './meetupEntries';
import { entryOf } from './personalEntry';

const BATCH_SIZE = 500;
/** Reaches the next 29 February. */
const FURTHEST_AHEAD = 8 * 366 * DAY;

const {
  id,
  familyId,
  title,
  place,
  note,
  busy,
  reminderMin,
  allDay,
  start,
  end,
  recurrence,
  isLong,
  reachTo,
} = personalEvents;

/** PostgreSQL cannot fold text as we do, so it rules out only plain ASCII that lacks a word. */
const mayMatch = (text: SQL): SQL =>
  sql`(octet_length(${text}) > length(${text}) or lower(${text} collate "C") like all(${sql.placeholder('patterns')}::text[]))`;

const hasException = (condition?: SQL): SQL<boolean | null> => sql`(${recurrence} is not null and (
  select true from ${eventExceptions} where ${and(eq(eventExceptions.eventId, id), condition)} limit 1))`;

const eventText = sql`(${title} || ' ' || ${place} || ' ' || ${note})`;
const changedText = sql`concat_ws(' ', ${eventText}, changes ->> 'title', changes ->> 'place', changes ->> 'note')`;

/** In the index's order: long events and series, then the others from the future into the past. */
const candidates = prepared('events_to_search', (db) =>
  db
    .select({
      ...{ id, familyId, title, place, note, busy, reminderMin, allDay, start, end, recurrence },
      ...{ isLong, reachTo, linkedPosts },
      hasExceptions: hasException(),
      follow: followOfEvent,
    })
    .from(personalEvents)
    .where(
      and(
        eq(personalEvents.userId, sql.placeholder('userId')),
        sql`(${isLong}, ${reachTo}, ${id}) < (${sql.placeholder('isLong')}, ${sql.placeholder('reachTo')}, ${sql.placeholder('id')})`,
        isNotSuperseded,
        or(mayMatch(eventText), hasException(mayMatch(changedText))),
      ),
    )
    .orderBy(desc(isLong), desc(reachTo), desc(id))
    .limit(BATCH_SIZE),
);
type Candidate = RowOf<typeof candidates>;

interface Hit {
  entry: Entry;
  isPast: boolean;
  /** From now to its start, or back to its end. */
  distance: number;
}

const nearestFirst = (a: Hit, b: Hit): number =>
  Number(a.isPast) - Number(b.isPast) || a.distance - b.distance;

/** Keeps, of the entries that share a key, the next one or else the latest. */
class Hits {
  private readonly byKey = new Map<string, Hit>();

  constructor(
    private readonly query: SearchQuery,
    readonly now: number,
    private readonly zone: string,
  ) {}

  matches(details: Pick<Details, 'title' | 'place' | 'note'>): boolean {
    const text = fold([details.title, details.place, details.note].join('\n'));
    return this.query.terms.every((term) => findTerm(text, term));
  }

  add(key: string, entry: Entry): Hit {
    const now = entry.allDay ? wallOf(this.now, this.zone) : this.now;
    const age = now - Date.parse(entry.end);
    const hit = { entry, isPast: age >= 0, distance: age >= 0 ? age : Date.parse(entry.start) - now };
    const known = this.byKey.get(key);
    if (!known || nearestFirst(hit, known) < 0) this.byKey.set(key, hit);
    return hit;
  }

  /** Whether nothing that ended by then could still be listed. */
  isFullSince(time: number): boolean {
    const since = [...this.byKey.values()].filter(
      ({ isPast, distance }) => isPast && distance < this.now - time,
    );
    return since.length > calendarLimits.searchHits;
  }

  list(): FoundEntries {
    const all = [...this.byKey.values()].sort(nearestFirst);
    const items = [false, true]
      .flatMap((past) => all.filter(({ isPast }) => isPast === past).slice(0, calendarLimits.searchHits))
      .map(({ entry }) => entry);
    return { items, nextCursor: null, hasMore: items.length < all.length };
  }
}

/** Offers a series' slots from now on until one is still to come, or else backwards until one is taken. */
async function seekNearest(
  rule: Recurrence,
  now: number,
  take: (slot: number) => Hit | undefined,
  pause: Pause,
): Promise<void> {
  const from = Math.max(rule.first, now - rule.length - DAY);
  for (const slots of slotBatches(rule, from, from + FURTHEST_AHEAD)) {
    if (slots.some((slot) => take(slot)?.isPast === false)) return;
    await pause();
  }
  for (let slot = Math.min(from, (rule.last ?? Infinity) + 1); slot > rule.first; await pause()) {
    slot = lastSlotOf({ ...rule, last: slot - 1 });
    if (take(slot)) return;
  }
}

async function addEvent(
  { db }: Context,
  userId: string,
  row: Candidate,
  hits: Hits,
  pause: Pause,
): Promise<void> {
  const [stored] = row.hasExceptions ? await ownEventsIn(db, userId)(row.id) : [];
  const event = { ...row, exceptions: [], ...stored };
  const add = (slot: number, changes?: Changes): Hit => {
    const entry = entryOf(event, occurrenceAt(event, slot, changes), row.linkedPosts);
    return hits.add(`${(event.recurrence && event.familyId) ?? event.id} ${entry.title}`, entry);
  };

  for (const { slot, changes } of event.exceptions) {
    if (changes && hits.matches({ ...event, ...changes })) add(slot, changes);
    await pause();
  }
  if (!hits.matches(event)) return;
  if (!event.recurrence) return void add(event.start);
  const { zone } = event.recurrence;
  const excepted = new Set(event.exceptions.map(({ slot }) => instantOf(slot, zone)));
  const take = (slot: number): Hit | undefined =>
    excepted.has(instantOf(slot, zone)) ? undefined : add(slot);
  await seekNearest(event.recurrence, hits.now, take, pause);
}

async function addEvents(context: Context, userId: string, typed: string, hits: Hits): Promise<void> {
  const patterns = [...lexemesOf(fold(typed))]
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text))
    .map(({ text }) => `%${text}%`);
  const pause = createPause();
  let after: Pick<Candidate, 'isLong' | 'reachTo' | 'id'> | undefined = {
    isLong: true,
    reachTo: Number.MAX_SAFE_INTEGER,
    id: LOWEST_ID,
  };
  while (after && (after.isLong || !hits.isFullSince(after.reachTo))) {
    const rows: Candidate[] = await candidates(context.db).execute({ ...after, userId, patterns });
    for (const row of rows) {
      await addEvent(context, userId, row, hits, pause).catch((err: unknown) => {
        if (!(err instanceof RuleLimitError)) throw err;
        context.log.error({ err, eventId: row.id }, 'A repeating event was left out');
      });
      await pause();
    }
    after = rows[BATCH_SIZE - 1];
  }
}

/** Matches titles, places and notes as the Search tab does. A series is listed once, at its nearest match. */
export async function searchCalendar(
  context: Context,
  viewer: Viewer,
  { query: typed, zone }: CalendarSearch,
): Promise<FoundEntries> {
  const query = parseQuery(typed);
  const hits = new Hits(query, context.clock.now().getTime(), zone);
  if (query.terms.length === 0) return hits.list();
  const [meetups, birthdays] = await Promise.all([
    meetupEntriesWith(context.db, viewer.id, query.tsquery),
    birthdayEntriesIn(context, viewer.id, windowOf(hits.now, hits.now + 366 * DAY, zone)),
    addEvents(context, viewer.id, typed, hits),
  ]);
  for (const meetup of meetups) {
    const { entry } = meetup;
    if (hits.matches({ ...entry, note: meetup.note })) hits.add(entry.id, entry);
  }
  const note = translatorFor(viewer.language)('sharing.birthday.kind');
  for (const entry of birthdays) if (hits.matches({ ...entry, note })) hits.add(entry.id, entry);
  return hits.list();
}
