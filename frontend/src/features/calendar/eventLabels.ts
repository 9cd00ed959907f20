import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import { ianaZone } from '@porchlight/common/contracts/fields';
import type { MonthlyBy, Repeat } from '@porchlight/common/contracts/repeat';
import { MINUTES_A_DAY } from '@porchlight/common/durations';
import { factsOf, monthlyByOf, weekdaysOf } from '@porchlight/common/rules/repeatDays';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { momentOfInput } from '../../device/Device';
import { dateFormats, deviceZone } from '../../utils/dates';

const weekdayKeys = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'] as const;
const nthKeys = ['first', 'second', 'third', 'fourth', 'fifth'] as const;
/** In Polish these days are feminine, and their ordinals agree. */
const feminineDays = ['su', 'we', 'sa'];

const keyOf = (weekday: number): (typeof weekdayKeys)[number] => weekdayKeys[weekday] ?? 'su';

/** Every 2 weeks */
export const describeInterval = ({ frequency, interval = 1 }: Repeat, t: TFunction): string =>
  interval === 1
    ? t(`events.repeat.each.${frequency}`)
    : t(`events.repeat.every.${frequency}`, { count: interval });

/** on the 31st, on the last day, on the second Tuesday */
export function describeDayOfMonth(
  { frequency }: Repeat,
  monthlyBy: MonthlyBy,
  day: string,
  t: TFunction,
): string {
  const { date, nth, weekday } = factsOf(day);
  const dates = dateFormats();
  if (monthlyBy === 'date') {
    if (frequency === 'yearly') return t('events.repeat.onDayOfYear', { date: dates.dayOfYear(day) });
    const form = new Intl.PluralRules('en', { type: 'ordinal' }).select(date) as
      'one' | 'two' | 'few' | 'other';
    return t(`events.repeat.onDate.${form}`, { date });
  }
  const position = (monthlyBy === 'weekday' && nthKeys[nth - 1]) || 'last';
  const gender = feminineDays.includes(keyOf(weekday)) ? 'onNthFeminine' : 'onNth';
  const which =
    monthlyBy === 'lastDay'
      ? t('events.repeat.onLastDay')
      : t(`events.repeat.${gender}.${position}`, {
          weekday: t(`events.repeat.oneWeekday.${keyOf(weekday)}`),
        });
  return frequency === 'yearly' ? t('events.repeat.inMonth', { which, month: dates.monthName(day) }) : which;
}

function describeWeekdays(weekdays: number[], weekStart: number, t: TFunction): string {
  if (weekdays.join() === '1,2,3,4,5') return t('events.repeat.onWorkdays');
  const inWeek = (weekday: number): number => (weekday - weekStart + 7) % 7;
  const names: string[] = weekdays
    .sort((a, b) => inWeek(a) - inWeek(b))
    .map((day) => t(`events.repeat.eachWeekday.${keyOf(day)}`));
  const days = names.reduce((others, last, index) =>
    t(index === names.length - 1 ? 'events.repeat.and' : 'events.repeat.comma', { others, last }),
  );
  return t('events.repeat.onWeekdays', { days });
}

/** A rule in words, as seen from one of its days. */
export function describeRule(repeat: Repeat, day: string, t: TFunction): string {
  const { frequency, weekStart = 1, until, count } = repeat;
  let rule = describeInterval(repeat, t);
  if (frequency !== 'daily') {
    const days =
      frequency === 'weekly'
        ? describeWeekdays(weekdaysOf(repeat, day), weekStart, t)
        : describeDayOfMonth(repeat, monthlyByOf(repeat, day), day, t);
    rule = t('events.repeat.withDays', { rule, days });
  }
  if (until) return t('events.repeat.untilDate', { rule, date: dateFormats().date(until) });
  return count ? t('events.repeat.withCount', { rule, times: t('events.repeat.times', { count }) }) : rule;
}

// The signs in Etc/GMT names are the opposite of everyone else's.
const cityOf = (zone: string): string =>
  zone.replace('Etc/GMT-', 'UTC+').replace('Etc/GMT+', 'UTC−').replace(/.*\//, '').replace(/_/g, ' ');

/** A rule's days are those of the event's own zone, which is named when it is not this device's. */
export const withZoneNamed = (rule: string, zone: string, t: TFunction): string =>
  ianaZone(zone) === ianaZone(deviceZone()) ? rule : t('events.repeat.inZone', { rule, city: cityOf(zone) });

/** Nothing for an entry that does not repeat. */
export function describeRepeat(
  { repeats, repeat, repeatDay, zone, occurrenceStart }: EntryDetail,
  t: TFunction,
): string | undefined {
  if (!repeats) return undefined;
  if (!repeat || !repeatDay) return t(repeat === null ? 'events.repeat.imported' : 'events.repeat.repeats');
  const rule = describeRule(repeat, repeatDay, t);
  return zone && occurrenceStart.includes('T') ? withZoneNamed(rule, zone, t) : rule;
}

export function describeReminder(minutes: number, allDay: boolean, t: TFunction): string {
  const days = Math.ceil(minutes / MINUTES_A_DAY);
  if (allDay) {
    const time = dateFormats().time(
      dayjs(momentOfInput('time', '00:00')).add(days * MINUTES_A_DAY - minutes, 'minute'),
    );
    return days > 0
      ? t('events.reminder.daysBeforeAt', { count: days, time })
      : t('events.reminder.onTheDay', { time });
  }
  if (minutes === 0) return t('events.reminder.atStart');
  if (minutes > 0 && minutes % MINUTES_A_DAY === 0) return t('events.reminder.daysBefore', { count: days });
  return t(minutes > 0 ? 'events.reminder.before' : 'events.reminder.after', {
    length: dateFormats().length(Math.abs(minutes)),
  });
}
