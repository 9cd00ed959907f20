import { frequencies, repeatLimits, type MonthlyBy, type Repeat } from '@porchlight/common/contracts/repeat';
import { factsOf, monthlyByOf, monthlyChoices, weekdaysOf } from '@porchlight/common/rules/repeatDays';
import type { Recurrence } from '../../models/eventShapes';
import { endingOf } from './endings';

export type RuleParts = Record<string, string | undefined>;

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const DEFAULT_PARTS = ['INTERVAL=1', 'WKST=MO'];

export const readRule = (rule: string): RuleParts =>
  Object.fromEntries(rule.split(';').map((part) => part.split('=')));

/** One spelling for each rule: FREQ first, as old readers need, then the rest in order. */
export function writeRule({ FREQ, ...rest }: RuleParts): string {
  const parts = Object.entries(rest).flatMap(([name, value]) => (value ? `${name}=${value}` : []));
  return [`FREQ=${FREQ}`, ...parts.filter((part) => !DEFAULT_PARTS.includes(part)).sort()].join(';');
}

function dayOfMonthParts(monthlyBy: MonthlyBy, day: string): RuleParts {
  const { date, nth, weekday } = factsOf(day);
  return {
    date: { BYMONTHDAY: String(date) },
    lastDay: { BYMONTHDAY: '-1' },
    weekday: { BYDAY: `${nth}${WEEKDAYS[weekday]}` },
    lastWeekday: { BYDAY: `-1${WEEKDAYS[weekday]}` },
  }[monthlyBy];
}

export function ruleOf(repeat: Repeat, day: string): string {
  const { frequency, interval = 1, weekStart = 1 } = repeat;
  const parts: RuleParts = { FREQ: frequency.toUpperCase(), INTERVAL: String(interval) };
  if (frequency === 'daily') return writeRule(parts);
  if (frequency === 'weekly') {
    const days = weekdaysOf(repeat, day).map((weekday) => WEEKDAYS[weekday]);
    return writeRule({ ...parts, BYDAY: days.join(), WKST: WEEKDAYS[weekStart] });
  }
  if (frequency === 'yearly') parts.BYMONTH = String(factsOf(day).month);
  return writeRule({ ...parts, ...dayOfMonthParts(monthlyByOf(repeat, day), day) });
}

/** A rule as the editor shows it from one of its days, or null when the editor has no words for it. */
export function patternOf(rule: string, day: string): Repeat | null {
  const { FREQ, INTERVAL, WKST = 'MO', BYDAY, BYMONTHDAY, BYMONTH, BYSETPOS, ...others } = readRule(rule);
  const frequency = frequencies.find((name) => name.toUpperCase() === FREQ);
  const interval = Number(INTERVAL ?? 1);
  const { weekday, date, month } = factsOf(day);
  if (!frequency || interval > repeatLimits.interval || Object.keys(others).length > 0) return null;

  if (frequency === 'daily' || frequency === 'weekly') {
    if (BYMONTHDAY || BYMONTH || BYSETPOS) return null;
    if (frequency === 'daily' && !BYDAY) return { frequency, interval };
    const weekdays = [...new Set(BYDAY?.split(',').map((name) => WEEKDAYS.indexOf(name)) ?? [weekday])];
    if (weekdays.includes(-1) || (frequency === 'daily' && interval > 1)) return null;
    return { frequency: 'weekly', interval, weekdays, weekStart: WEEKDAYS.indexOf(WKST) };
  }

  const namesMonth = frequency === 'yearly' && (BYMONTH || BYDAY || BYMONTHDAY);
  if (BYMONTH !== (namesMonth ? String(month) : undefined) || (BYSETPOS && !BYDAY)) return null;
  // Outlook writes "the second Tuesday" with BYSETPOS.
  const given = BYDAY
    ? { BYDAY: (BYSETPOS ?? '') + BYDAY, BYMONTHDAY }
    : { BYMONTHDAY: BYMONTHDAY ?? String(date) };
  const monthlyBy = monthlyChoices(day).find(
    (by) => writeRule(dayOfMonthParts(by, day)) === writeRule(given),
  );
  return monthlyBy ? { frequency, interval, monthlyBy } : null;
}

/** A series as the editor shows it from one of its days. A split one ends as a whole. */
export function repeatOf(recurrence: Recurrence, day: string, parts = [recurrence]): Repeat | null {
  const pattern = patternOf(recurrence.rule, day);
  return pattern && { ...pattern, ...endingOf(parts) };
}
