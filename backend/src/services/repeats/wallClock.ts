import { DAY, SECOND } from '@porchlight/common/durations';
import { limits } from '@porchlight/common/limits';
import { memoize } from '@porchlight/common/memoize';
import { Temporal } from 'temporal-polyfill';

export const START_OF_TIME = Date.UTC(limits.firstYear, 0);
export const END_OF_TIME = Date.UTC(limits.lastYear + 1, 0);

const dayNumberOf = (time: number): number => Math.floor(time / DAY);
export const midnightOf = (wall: number): number => dayNumberOf(wall) * DAY;
export const timeOfDay = (wall: number): number => wall - midnightOf(wall);
export const endOfDay = (wall: number): number => midnightOf(wall) + DAY - SECOND;

/** 0 is Sunday. */
export const weekdayOf = (wall: number): number => new Date(wall).getUTCDay();

/** Counted from January 1970. */
export function monthNumberOf(wall: number): number {
  const date = new Date(wall);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

export const startOfMonth = (monthNumber: number): number => Date.UTC(1970, monthNumber);

// A month has hundreds of times to write, which `toISOString` is slow at. Everyone's share the same halves.
const dateText = memoize(2000, (day: number) => new Date(day * DAY).toISOString().slice(0, 10));
const timeText = memoize(2000, (time: number) => new Date(time).toISOString().slice(10));

export const dateOf = (wall: number): string => dateText(dayNumberOf(wall));

/** As the API writes it: a date for what lasts all day, otherwise an instant. */
export const momentOf = (time: number, allDay = false): string =>
  allDay ? dateOf(time) : dateOf(time) + timeText(timeOfDay(time));

/** 20270318T190000 */
export const compactTime = (time: number): string => momentOf(time).slice(0, 19).replace(/[-:]/g, '');

/** A zone's offsets before and after its clock change on or next to one day. */
interface Offsets {
  before: number;
  after: number;
  changeAt: number;
}

function offsetsAround(day: number, zone: string): Offsets {
  const at = (edge: number) => Temporal.Instant.fromEpochMilliseconds(edge * DAY).toZonedDateTimeISO(zone);
  const start = at(day - 1);
  const [before, after] = [start.offsetNanoseconds / 1e6, at(day + 2).offsetNanoseconds / 1e6];
  const change = before === after ? null : start.getTimeZoneTransition('next');
  return { before, after, changeAt: change?.epochMilliseconds ?? Infinity };
}

// Temporal is slow, so it is asked about each day of a zone only once.
const offsetsIn = memoize(100, (zone: string) => memoize(4000, (day: number) => offsetsAround(day, zone)));

export function wallOf(instant: number, zone: string): number {
  if (zone === 'UTC') return instant;
  const { before, after, changeAt } = offsetsIn(zone)(dayNumberOf(instant));
  return instant + (instant < changeAt ? before : after);
}

/** As RFC 5545 reads them: a skipped time moves on with the clocks, and a doubled time is the first. */
export function instantOf(wall: number, zone: string): number {
  if (zone === 'UTC') return wall;
  const { before, after, changeAt } = offsetsIn(zone)(dayNumberOf(wall));
  return wall - (wall < changeAt + Math.max(before, after) ? before : after);
}
