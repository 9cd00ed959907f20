import ICAL from 'ical.js';
import { tzlib_get_ical_block } from 'timezones-ical-library';
import type { Details, Recurrence, StoredEvent, Timing } from '../../models/eventShapes';
import type { MeetupEntry } from '../calendar/meetupEntries';
import { occurrenceAt } from '../repeats/occurrences';
import { hasSlot } from '../repeats/slots';
import { compactTime, instantOf, wallOf } from '../repeats/wallClock';
import { meetupUid, ownerMark, PRODUCT_ID } from './identity';

/** A property in jCal, RFC 7265. ical.js escapes and folds it, so users' text stays text. */
type Line = [name: string, parameters: object, type: string, value: string];

const LINE_END = '\r\n';

const written = (line: Line): string =>
  ICAL.stringify.property(line, ICAL.design.icalendar, false) + LINE_END;

// A file has no way to hold control characters other than tabs and line breaks.
const text = (name: string, value: string): string =>
  value && written([name, {}, 'text', value.replace(/[^\P{Cc}\t\n]/gu, '')]);

const plain = (...lines: string[]): string =>
  lines.map((line) => ICAL.helpers.foldline(line) + LINE_END).join('');

function stamp(name: string, wall: number, allDay: boolean, zone: string): string {
  if (allDay) return plain(`${name};VALUE=DATE:${compactTime(wall).slice(0, 8)}`);
  return plain(
    zone === 'UTC' ? `${name}:${compactTime(wall)}Z` : `${name};TZID=${zone}:${compactTime(wall)}`,
  );
}

function times({ allDay, start, end }: Timing, zone: string): string {
  // The second run of an hour that the clocks repeat can be written only in UTC.
  const isPlain = (time: number): boolean => instantOf(wallOf(time, zone), zone) === time;
  const used = !allDay && isPlain(start) && isPlain(end) ? zone : 'UTC';
  return (
    stamp('DTSTART', wallOf(start, used), allDay, used) + stamp('DTEND', wallOf(end, used), allDay, used)
  );
}

function alarm({ title, reminderMin }: Details): string {
  if (reminderMin === null) return '';
  const trigger = `TRIGGER:${reminderMin > 0 ? '-' : ''}PT${Math.abs(reminderMin)}M`;
  return plain('BEGIN:VALARM', 'ACTION:DISPLAY', trigger) + text('description', title) + plain('END:VALARM');
}

const vevent = (uid: string, now: Date, schedule: string, details: Details): string =>
  [
    plain('BEGIN:VEVENT', `DTSTAMP:${compactTime(now.getTime())}Z`),
    text('uid', uid),
    schedule,
    text('summary', details.title),
    text('location', details.place),
    text('description', details.note),
    details.busy ? '' : plain('TRANSP:TRANSPARENT'),
    alarm(details),
    plain('END:VEVENT'),
  ].join('');

function rrule({ rule, zone, last, count }: Recurrence, allDay: boolean): string {
  if (!rule) return '';
  if (last === null) return plain(`RRULE:${rule}`);
  const until = allDay ? compactTime(last).slice(0, 8) : `${compactTime(instantOf(last, zone))}Z`;
  return plain(`RRULE:${rule};${count === null ? `UNTIL=${until}` : `COUNT=${count}`}`);
}

/** The event's own VEVENT, and then one for each occurrence that differs from it. */
export function* writeEvent(event: StoredEvent, now: Date): Generator<string> {
  const { uid, zone, allDay, recurrence, exceptions } = event;
  // By this, an import knows the parts of a split series for one.
  const series = plain(`X-PORCHLIGHT-SERIES:${event.familyId ?? event.id}`);
  if (!recurrence) return yield vevent(uid, now, series + times(event, zone), event);
  const at = (name: string, slot: number): string => stamp(name, slot, allDay, zone);

  const schedule = [
    series,
    at('DTSTART', recurrence.first),
    at('DTEND', recurrence.first + recurrence.length),
    rrule(recurrence, allDay),
  ];
  for (const { slot, changes } of exceptions) {
    if (!changes) schedule.push(at('EXDATE', slot));
    else if (!hasSlot(recurrence, slot)) schedule.push(at('RDATE', slot));
  }
  yield vevent(uid, now, schedule.join(''), event);

  for (const { slot, changes } of exceptions) {
    if (!changes || Object.keys(changes).length === 0) continue;
    const { timing } = occurrenceAt(event, slot, changes);
    yield vevent(uid, now, at('RECURRENCE-ID', slot) + times(timing, zone), { ...event, ...changes });
  }
}

type WrittenMeetup = Pick<
  MeetupEntry,
  'id' | 'revision' | 'title' | 'place' | 'note' | 'groupName' | 'start' | 'end' | 'allDay' | 'busy'
>;

export function writeMeetup(meetup: WrittenMeetup, now: Date, moreLines: string[] = []): string {
  const { id, revision, title, place, note, groupName, start, end, allDay, busy } = meetup;
  const schedule = times({ allDay, start: Date.parse(start), end: Date.parse(end) }, 'UTC');
  return vevent(meetupUid(id), now, plain(`SEQUENCE:${revision}`, ...moreLines) + schedule, {
    title,
    place,
    busy,
    note: [groupName, note].filter(Boolean).join('\n\n'),
    reminderMin: null,
  });
}

export function writeZone(zone: string): string {
  const [definition] = zone === 'UTC' ? [] : tzlib_get_ical_block(zone);
  // The library names a zone after the one whose rules it shares.
  return definition ? definition.replace(/^TZID:.*/m, `TZID:${zone}`) + LINE_END : '';
}

export const fileStart = (userId: string): string =>
  plain('BEGIN:VCALENDAR', 'VERSION:2.0', `PRODID:${PRODUCT_ID}`, `X-PORCHLIGHT-OWNER:${ownerMark(userId)}`);
export const CALENDAR_NAME = plain('X-WR-CALNAME:Porchlight');
export const REFRESH_HOURLY = plain('REFRESH-INTERVAL;VALUE=DURATION:PT1H', 'X-PUBLISHED-TTL:PT1H');
export const FILE_END = plain('END:VCALENDAR');

/** A meetup as a mail carries it (RFC 5546). It is published, so that no calendar mails an answer back. */
export function writeMeetupMessage(
  meetup: WrittenMeetup,
  now: Date,
  { userId, method, organizer }: { userId: string; method: 'PUBLISH' | 'CANCEL'; organizer: string },
): string {
  const status = method === 'CANCEL' ? 'CANCELLED' : 'CONFIRMED';
  const event = writeMeetup(meetup, now, [`STATUS:${status}`, `ORGANIZER;CN=Porchlight:mailto:${organizer}`]);
  return fileStart(userId) + plain(`METHOD:${method}`) + event + FILE_END;
}
