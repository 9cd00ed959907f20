import { DAY } from '@porchlight/common/durations';
import type { Timing } from '../../models/eventShapes';
import { END_OF_TIME, instantOf, midnightOf, START_OF_TIME, timeOfDay, wallOf } from '../repeats/wallClock';
import { Skip, type Component } from './components';
import { readDuration, stampsOf, type Stamp } from './stamps';
import type { FileZone, ZoneReader } from './zones';

/** Apple gives a birthday of unknown year the year 1604. */
const EARLIEST_SERIES = Date.UTC(1600, 0);

export interface Clocks {
  zoneOf: ZoneReader;
  /** Where a time without a zone is read. */
  floating: string;
}

export interface Times {
  timing: Timing;
  zone: FileZone;
  /** The start and length on the zone's wall clock. */
  first: number;
  length: number;
}

export function place(
  { wall, tzid }: Stamp,
  clocks: Clocks,
): { zone: FileZone; wall: number; instant: number } {
  const zone =
    tzid && tzid !== 'UTC'
      ? clocks.zoneOf(tzid, wall)
      : { name: tzid || clocks.floating, shift: 0, lasts: true };
  return { zone, wall: wall + zone.shift, instant: instantOf(wall + zone.shift, zone.name) };
}

export function wallIn(zone: string, stamp: Stamp, clocks: Clocks): number {
  const placed = place(stamp, { ...clocks, floating: zone });
  return placed.zone.name === zone ? placed.wall : wallOf(placed.instant, zone);
}

function endOf(start: Stamp, end: Stamp | string, clocks: Clocks): { end: number; length: number } {
  const { zone, wall } = place(start, clocks);
  if (typeof end === 'string') {
    const duration = readDuration(end || 'PT0S');
    if (!duration || Math.abs(duration.days * DAY) > END_OF_TIME) throw new Skip('badDates');
    const { days, milliseconds } = duration;
    return { end: instantOf(wall + days * DAY, zone.name) + milliseconds, length: days * DAY + milliseconds };
  }
  const stamp = end.isDate || !end.tzid ? { ...end, tzid: start.tzid } : end;
  return { end: place(stamp, clocks).instant, length: wallIn(zone.name, stamp, clocks) - wall };
}

/** `end` is a stamp, a duration, or empty. */
export function timesOf(start: Stamp, end: Stamp | string, clocks: Clocks): Times {
  const { zone, wall: first, instant } = place(start, clocks);
  const ending = endOf(start, end, clocks);
  if (ending.length < 0 && ending.end < instant) throw new Skip('badDates');
  // Holiday feeds end a day on the day itself, and others give no end.
  const length = start.isDate
    ? Math.max(1, Math.ceil(ending.length / DAY)) * DAY
    : Math.max(0, ending.length);
  const exactEnd = start.isDate || ending.end <= instant ? instant + length : ending.end;
  if (exactEnd >= END_OF_TIME) throw new Skip('badDates');
  return { timing: { allDay: start.isDate, start: instant, end: exactEnd }, zone, first, length };
}

const asDate = ({ wall }: Stamp): Stamp => ({ wall: midnightOf(wall + DAY - 1), isDate: true, tzid: 'UTC' });

export function readTimes(event: Component, clocks: Clocks): Times {
  const [start] = stampsOf(event, 'dtstart');
  const [end] = stampsOf(event, 'dtend');
  if (!start) throw new Skip('badDates');
  if (start.wall < (event.text('rrule') ? EARLIEST_SERIES : START_OF_TIME)) throw new Skip('badDates');
  // Outlook writes a whole day as midnight to midnight in its zone.
  const allDay =
    start.isDate || (event.is('x-microsoft-cdo-alldayevent', 'TRUE') && timeOfDay(start.wall) === 0);
  const read = (stamp: Stamp): Stamp => (allDay ? asDate(stamp) : stamp);
  return timesOf(read(start), end ? read(end) : event.text('duration'), clocks);
}
