import { SECOND } from '@porchlight/common/durations';
import ICAL from 'ical.js';
import { dateOf } from '../repeats/wallClock';
import { Skip, type Component } from './components';

/** A date or time as a file writes it. Without a `tzid`, a time floats. */
export interface Stamp {
  wall: number;
  isDate: boolean;
  tzid?: string;
  /** What follows the slash of a period: its end or its length. */
  periodEnd?: string;
}

const stampForm =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?(\d\d))?(?:\.\d+)?([+-]\d\d(?::?\d\d)?)?)?(Z)?$/i;

/** The value's own form says whether it is a date, since files often leave VALUE=DATE out. */
export function readStamp(value: string, tzid?: string): Stamp {
  // A stray space before a fold lands in the middle of a date.
  const [start = '', periodEnd] = value.replace(/\s/g, '').split('/');
  const [, year, month, day, hour, minute = '00', second = '00', offset, utc] = start.match(stampForm) ?? [];
  const date = `${year}-${month}-${day}`;
  const wall = Date.parse(`${date}T${hour ?? '00'}:${minute}:${second}Z`);
  if (Number.isNaN(wall) || dateOf(Date.parse(date)) !== date) throw new Skip('badDates');
  return { wall, isDate: !hour, tzid: utc || !hour ? 'UTC' : (offset ?? tzid?.trim()), periodEnd };
}

export const stampsOf = (component: Component, name: string): Stamp[] =>
  component.all(name).flatMap(({ value, parameters }) =>
    value
      .split(',')
      .filter((part) => part.trim())
      .map((part) => readStamp(part, parameters.tzid)),
  );

/** Days go by the calendar, and the rest by the stopwatch. */
export function readDuration(value: string): { days: number; milliseconds: number } | undefined {
  if (!/^[+-]?P(\d+[WD])*(T(\d+[HMS])*)?$/i.test(value) || !/\d/.test(value)) return undefined;
  const { isNegative, weeks, days, hours, minutes, seconds } = ICAL.Duration.fromString(value.toUpperCase());
  const sign = isNegative ? -1 : 1;
  return {
    days: sign * (weeks * 7 + days),
    milliseconds: sign * ((hours * 60 + minutes) * 60 + seconds) * SECOND,
  };
}
