import { DAY } from '@porchlight/common/durations';
import { limits } from '@porchlight/common/limits';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

export const START_OF_TIME = Date.UTC(limits.firstYear, 0);
export const END_OF_TIME = Date.UTC(limits.lastYear + 1, 0);

export const midnightOf = (wall: number): number => Math.floor(wall / DAY) * DAY;
export const timeOfDay = (wall: number): number => wall - midnightOf(wall);
export const dateOf = (wall: number): string => new Date(wall).toISOString().slice(0, 10);

/** As the API writes it: a date for what lasts all day, otherwise an instant. */
export const momentOf = (time: number, allDay: boolean): string =>
  allDay ? dateOf(time) : new Date(time).toISOString();

/** 20270318T190000 */
export const compactTime = (time: number): string =>
  new Date(time).toISOString().slice(0, 19).replace(/[-:]/g, '');

const exactOffset = (time: number, zone: string): number =>
  Temporal.Instant.fromEpochMilliseconds(time).toZonedDateTimeISO(zone).offsetNanoseconds / 1e6;

const midnightOffsets = new LRUCache<string, number>({ max: 20_000 });

function offsetOnDay(dayNumber: number, zone: string): number {
  const key = `${dayNumber} ${zone}`;
  let offset = midnightOffsets.get(key);
  if (offset === undefined) midnightOffsets.set(key, (offset = exactOffset(dayNumber * DAY, zone)));
  return offset;
}

/** Temporal is slow, so it is asked about single times only near a clock change. */
function steadyOffset(time: number, zone: string): number | undefined {
  if (zone === 'UTC') return 0;
  const dayNumber = Math.floor(time / DAY);
  const offset = offsetOnDay(dayNumber - 1, zone);
  return offset === offsetOnDay(dayNumber + 2, zone) ? offset : undefined;
}

export const wallOf = (instant: number, zone: string): number =>
  instant + (steadyOffset(instant, zone) ?? exactOffset(instant, zone));

/** As RFC 5545 reads them: a skipped time moves on with the clocks, and a doubled time is the first. */
export function instantOf(wall: number, zone: string): number {
  const offset = steadyOffset(wall, zone);
  if (offset !== undefined) return wall - offset;
  return Temporal.PlainDateTime.from(new Date(wall).toISOString().slice(0, -1)).toZonedDateTime(zone)
    .epochMilliseconds;
}
