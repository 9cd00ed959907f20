import type { MonthlyBy, Repeat } from '../contracts/repeat';
import { DAY } from '../durations';

interface DayFacts {
  month: number;
  date: number;
  /** 0 is Sunday. */
  weekday: number;
  /** 2 for the second Tuesday. */
  nth: number;
  daysLeft: number;
}

export function factsOf(day: string): DayFacts {
  const at = new Date(day);
  const month = at.getUTCMonth() + 1;
  const date = at.getUTCDate();
  const daysLeft = (Date.UTC(at.getUTCFullYear(), month, 0) - at.getTime()) / DAY;
  return { month, date, weekday: at.getUTCDay(), nth: Math.ceil(date / 7), daysLeft };
}

/** The ways to name this day within its month. */
export function monthlyChoices(day: string): MonthlyBy[] {
  const { nth, daysLeft } = factsOf(day);
  const fits = { date: true, lastDay: daysLeft === 0, weekday: nth < 5, lastWeekday: daysLeft < 7 };
  return (Object.keys(fits) as MonthlyBy[]).filter((choice) => fits[choice]);
}

/** A yearly event on 29 February comes every year unless told otherwise. */
export const monthlyByOf = ({ frequency, monthlyBy }: Repeat, day: string): MonthlyBy =>
  monthlyBy ?? (frequency === 'yearly' && day.endsWith('-02-29') ? 'lastDay' : 'date');

export const weekdaysOf = ({ weekdays }: Repeat, day: string): number[] =>
  [...new Set(weekdays ?? [factsOf(day).weekday])].sort((a, b) => a - b);

export const weekdayAfter = (weekday: number, days: number): number => (((weekday + days) % 7) + 7) % 7;

/**
 * The repeat that is meant once an occurrence has moved to another day.
 * `carried` of the days that it moved are shared by all weekdays, as when a new hour passes midnight.
 */
export function followDay(repeat: Repeat, from: string, to: string, carried = 0): Repeat {
  if (from === to && carried === 0) return repeat;
  const { monthlyBy } = repeat;
  const weekdays = repeat.weekdays?.map((day) => weekdayAfter(day, carried));
  const [left, taken] = [weekdayAfter(factsOf(from).weekday, carried), factsOf(to).weekday];
  return {
    ...repeat,
    weekdays: weekdays?.includes(taken) ? weekdays : weekdays?.map((day) => (day === left ? taken : day)),
    monthlyBy: monthlyBy && nearestChoice(monthlyBy, monthlyChoices(to)),
  };
}

function nearestChoice(wanted: MonthlyBy, choices: MonthlyBy[]): MonthlyBy {
  if (choices.includes(wanted)) return wanted;
  if (wanted === 'lastDay') return 'date';
  return wanted === 'weekday' ? 'lastWeekday' : 'weekday';
}
