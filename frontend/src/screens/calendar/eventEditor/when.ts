import type { Entry } from '@porchlight/common/contracts/calendar';
import { day } from '@porchlight/common/contracts/fields';
import { HOUR, MINUTE } from '@porchlight/common/durations';
import dayjs from 'dayjs';
import { z } from 'zod';
import { dayOf, daysBetween, timeOf } from '../../../utils/dates';
import { addDays, dayInZone } from '../../../utils/days';
import type { TimeSlot } from '../../../utils/routes';
import { serverNow } from '../../../utils/serverClock';
import { readSlot } from '../../../utils/timeSlot';

/** An event's times as its fields show them: on this device's clock, and with the last day included. */
export const when = z.object({
  allDay: z.boolean(),
  startDay: day,
  startTime: z.string(),
  endDay: day,
  endTime: z.string(),
});
export type When = z.infer<typeof when>;

type Times = Pick<Entry, 'allDay' | 'start' | 'end'>;

const USUAL_START = '09:00';

// Sums on the clock's face are done in UTC, where no hour is skipped.
const onFace = (date: string, time = '00:00'): number => Date.parse(`${date}T${time}:00Z`);

function lasting(startDay: string, startTime: string, length: number, allDay: boolean): When {
  const end = new Date(onFace(startDay, startTime) + length).toISOString();
  return { allDay, startDay, startTime, endDay: end.slice(0, 10), endTime: end.slice(11, 16) };
}

/** Where the slot leaves them open, it lasts an hour and starts at the next full one. */
export function firstWhen(slot: TimeSlot): When {
  const nextHour = dayjs(serverNow()).add(1, 'hour').startOf('hour');
  const { date = dayOf(nextHour), time, minutes = 60 } = readSlot(slot);
  const usual = date === dayOf(nextHour) ? timeOf(nextHour) : USUAL_START;
  return lasting(date, time ?? usual, minutes * MINUTE, false);
}

export function whenOf({ allDay, start, end }: Times): When {
  if (allDay) return { ...lasting(start, USUAL_START, HOUR, true), endDay: addDays(end, -1) };
  return {
    allDay,
    startDay: dayOf(start),
    startTime: timeOf(start),
    endDay: dayOf(end),
    endTime: timeOf(end),
  };
}

const lengthOf = ({ startDay, startTime, endDay, endTime }: When): number =>
  onFace(endDay, endTime) - onFace(startDay, startTime);

export const endsBeforeStart = (value: When): boolean =>
  value.allDay ? value.endDay < value.startDay : lengthOf(value) < 0;

export function timesOf(value: When): Times {
  const { allDay, startDay, startTime, endDay, endTime } = value;
  if (allDay) return { allDay, start: startDay, end: addDays(endDay, 1) };
  const start = dayjs(`${startDay}T${startTime}`);
  const end = dayjs(`${endDay}T${endTime}`);
  // A start that the clocks skip moves on, and may pass the end.
  return {
    allDay,
    start: start.toISOString(),
    end: (end.isAfter(start) ? end : start.add(lengthOf(value))).toISOString(),
  };
}

/** How many days another zone's date is ahead of this device's when the event starts. */
export function daysAheadIn(zone: string, { allDay, startDay, startTime }: When): number {
  return allDay ? 0 : daysBetween(startDay, dayInZone(dayjs(`${startDay}T${startTime}`).toISOString(), zone));
}

/** The end moves along, so that the event keeps its length. */
export function startingAt(value: When, start: Partial<Pick<When, 'startDay' | 'startTime'>>): When {
  const moved = { ...value, ...start };
  // Moving the start is also a way to mend an end that was put too early.
  return endsBeforeStart(value)
    ? moved
    : lasting(moved.startDay, moved.startTime, lengthOf(value), value.allDay);
}

export function withAllDay(value: When, allDay: boolean): When {
  // An end at midnight leaves the next day alone, and goes back there when the hours return.
  const endDay = value.endTime === '00:00' ? addDays(value.endDay, allDay ? -1 : 1) : value.endDay;
  const next = { ...value, allDay, endDay };
  return endsBeforeStart(next) ? lasting(value.startDay, value.startTime, HOUR, allDay) : next;
}
