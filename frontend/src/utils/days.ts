// Days are YYYY-MM-DD and months YYYY-MM, so both compare as text. Sums run in UTC, where every day is as long.
import { ianaZone } from '@porchlight/common/contracts/fields';
import { DAY } from '@porchlight/common/durations';
import { limits } from '@porchlight/common/limits';
import type { DayRange } from '@porchlight/common/rules/calendarLayout';
import { spanOf, type Span } from '@porchlight/common/rules/clash';
import { dayOf, daysBetween, deviceZone } from './dates';
import { useNow } from './serverClock';

/** A month is fetched with a margin, which must also lie in the years that the server takes. */
export const shownYears = { first: limits.firstYear + 1, last: limits.lastYear - 1 };

export const yearOf = (dayOrMonth: string): number => Number(dayOrMonth.slice(0, 4));
export const monthOf = (day: string): string => day.slice(0, 7);
export const numberOf = (day: string): number => Number(day.slice(8));
export const firstDayOf = (month: string): string => `${month}-01`;

export const canShow = (dayOrMonth: string): boolean =>
  yearOf(dayOrMonth) >= shownYears.first && yearOf(dayOrMonth) <= shownYears.last;

export const addDays = (day: string, count: number): string =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);

export const addMonths = (month: string, count: number): string =>
  monthOf(new Date(Date.UTC(yearOf(month), Number(month.slice(5)) - 1 + count)).toISOString());

/** Weekdays count from 0 for Sunday. */
export function weekOf(day: string, firstWeekday: number): string[] {
  const place = (new Date(day).getUTCDay() - firstWeekday + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(day, index - place));
}

export function weeksOf(month: string, firstWeekday: number): string[][] {
  return Array.from({ length: 6 }, (_, row) =>
    weekOf(addDays(firstDayOf(month), row * 7), firstWeekday),
  ).filter((week) => week.some((day) => monthOf(day) === month));
}

/** The days here that a span touches. One that ends at midnight leaves the next day alone. */
export const dayRangeOf = ({ from, to }: Span): DayRange => ({
  firstDay: dayOf(from),
  lastDay: dayOf(Math.max(from, to - 1)),
});

/** From midnight to midnight here, which a clock change makes 23 or 25 hours. */
export const spanOfDay = (day: string): Span => spanOf({ start: day, end: addDays(day, 1) });

export const lengthOf = ({ firstDay, lastDay }: DayRange): number => daysBetween(firstDay, lastDay) + 1;

export const daysIn = (range: DayRange): string[] =>
  Array.from({ length: lengthOf(range) }, (_, index) => addDays(range.firstDay, index));

export const daysOfMonth = (month: string): string[] =>
  daysIn({ firstDay: firstDayOf(month), lastDay: addDays(firstDayOf(addMonths(month, 1)), -1) });

/** `days` follow each other. */
export function onDays<Item extends DayRange>(items: Item[], days: string[]): Item[] {
  const [first = '', last = ''] = [days[0], days.at(-1)];
  return items.filter(({ firstDay, lastDay }) => firstDay <= last && first <= lastDay);
}

export const onDay = <Item extends DayRange>(items: Item[], day: string): Item[] => onDays(items, [day]);

export const useToday = (): string => dayOf(useNow());

/** The date in another zone at a moment. For a zone that this device does not know, it is the date here. */
export function dayInZone(moment: string, zone: string | null): string {
  const here = dayOf(moment);
  if (!zone || zone === deviceZone() || !ianaZone(zone)) return here;
  const there = Number(
    new Intl.DateTimeFormat('en', { timeZone: zone, day: 'numeric' }).format(new Date(moment)),
  );
  return [0, 1, -1, 2, -2].map((days) => addDays(here, days)).find((day) => numberOf(day) === there) ?? here;
}
