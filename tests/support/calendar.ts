import { calendarApi, type Entry } from '@porchlight/common/contracts/calendar';
import { calendarFilesApi } from '@porchlight/common/contracts/calendarFiles';
import { eventsApi, type EventChanges, type NewEvent, type Scope } from '@porchlight/common/contracts/events';
import type { Person } from './person';

export const BERLIN = 'Europe/Berlin';

const asInstant = (moment: string) => new Date(moment).toISOString();

/** An hour of swimming in Berlin, unless told otherwise. */
export const addEvent = (person: Person, fields: Partial<NewEvent> & { start: string }) =>
  person.call(eventsApi.create, {
    body: {
      title: 'Swim',
      zone: BERLIN,
      end: new Date(Date.parse(fields.start) + 3_600_000).toISOString(),
      ...fields,
    },
  });

export const editEntry = (
  person: Person,
  { id, occurrenceStart }: Entry,
  scope: Scope,
  changes: EventChanges,
) => person.call(eventsApi.update, { params: { id }, body: { occurrenceStart, scope, ...changes } });

export const deleteEntry = (person: Person, { id, occurrenceStart }: Entry, scope: Scope) =>
  person.call(eventsApi.remove, { params: { id }, query: { occurrenceStart, scope } });

export async function entriesOf(person: Person, from: string, to: string, zone = BERLIN) {
  const entries: Entry[] = [];
  let cursor: string | undefined;
  do {
    const page = await person.call(calendarApi.list, {
      query: { from: asInstant(from), to: asInstant(to), zone, cursor },
    });
    entries.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return entries;
}

/** To the minute, in UTC. */
export const startsOf = async (...window: Parameters<typeof entriesOf>) =>
  (await entriesOf(...window)).map(({ start }) => start.slice(0, 16));

/** Lines may be separated by " / " as well as by line breaks. */
export const calendarFile = (...parts: string[]) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\n').replace(/ \/ |\n/g, '\r\n');

export const vevent = (...lines: string[]) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\n');

export const importFile = (person: Person, file: string | Buffer, zone = BERLIN, type = 'text/calendar') =>
  person.call(calendarFilesApi.import, { query: { zone }, body: new Blob([file], { type }) });
