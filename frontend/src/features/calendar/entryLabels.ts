import { DAY } from '@porchlight/common/durations';
import type { TFunction } from 'i18next';
import { dateFormats, type DateFormats } from '../../utils/dates';
import { lengthOf, spanOfDay } from '../../utils/days';
import type { ShownEntry } from '../../utils/shownEntry';
import { joinFacts } from '../../utils/text';

export function fillsDay(entry: ShownEntry, day: string): boolean {
  if (entry.allDay || entry.to - entry.from < DAY / 2) return entry.allDay;
  const { from, to } = spanOfDay(day);
  return entry.from <= from && entry.to >= to;
}

export const hoursOf = ({ from, to }: ShownEntry, dates: DateFormats): string =>
  from === to ? dates.time(from) : dates.hours(from, to);

/** The entry's time as it bears on one of its days: 18:00–20:00, Until 06:00, All day · day 2 of 3. */
export function timeOnDay(entry: ShownEntry, day: string, t: TFunction): string {
  const dates = dateFormats();
  const { from, to, firstDay } = entry;
  if (entry.kind === 'birthday') return '';
  if (fillsDay(entry, day)) {
    const count = { day: lengthOf({ firstDay, lastDay: day }), days: lengthOf(entry) };
    return joinFacts(t('calendar.allDay'), count.days > 1 && t('calendar.dayOfDays', count));
  }
  if (day > firstDay) return t('calendar.until', { time: dates.time(to) });
  return to - from < DAY ? hoursOf(entry, dates) : t('calendar.from', { time: dates.time(from) });
}

/** Its days and times in full. */
export function whenOf(entry: ShownEntry, dates: DateFormats): string {
  const { from, to, firstDay, lastDay } = entry;
  if (entry.allDay)
    return firstDay === lastDay ? dates.day(firstDay) : `${dates.day(firstDay)} – ${dates.day(lastDay)}`;
  return to - from < DAY
    ? `${dates.day(from)}, ${hoursOf(entry, dates)}`
    : `${dates.when(from)} – ${dates.when(to)}`;
}

/** Where it comes from, so that colour is not the only sign: Lake crew · 5 going. */
export const originOf = (
  { kind, groupName, calendarName, goingCount, myAnswer, to }: ShownEntry,
  now: number,
  t: TFunction,
): string =>
  joinFacts(
    kind === 'birthday' && t('sharing.birthday.kind'),
    groupName ?? calendarName,
    kind === 'option' && t('calendar.stillVoting'),
    myAnswer === 'no' && t('meetup.answers.no'),
    kind === 'meetup' && !!goingCount && to > now && t('calendar.going', { count: goingCount }),
  );

export const factsOnDay = (entry: ShownEntry, day: string, now: number, t: TFunction): string =>
  joinFacts(timeOnDay(entry, day, t), entry.place, originOf(entry, now, t));
