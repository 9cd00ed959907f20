import { pollLimits, type OptionTime, type PollOption } from '@porchlight/common/contracts/polls';
import { MINUTES_A_DAY } from '@porchlight/common/durations';
import { spanOfOption } from '@porchlight/common/rules/clash';
import { isSameTime } from '@porchlight/common/rules/polls';
import dayjs from 'dayjs';
import { dayOf, daysBetween, timeOf, twoDigits } from '../../../utils/dates';
import { addDays } from '../../../utils/days';
import { minuteOfDay } from '../../../utils/timeSlot';

export const optionKinds = ['times', 'allDay', 'severalDays'] as const;

/** An option apart from its day. `time` is HH:mm and `minutes` a length, both by the clock on the wall. */
export interface Setting {
  kind: (typeof optionKinds)[number];
  time: string;
  minutes: number;
  days: number;
  place: string;
}

/** An option being added on a day. It follows the poll's usual setting, except in what was adjusted. */
export interface DraftOption extends Partial<Setting> {
  id: string;
  day: string;
}

/** What was adjusted about an option that the poll has already. */
export interface OptionEdit extends Partial<Omit<DraftOption, 'id'>> {
  id: string;
  isRemoved?: boolean;
}

export type ShownOption = OptionTime & { id: string; place: string };

export const eveningSetting: Setting = { kind: 'times', time: '19:00', minutes: 120, days: 3, place: '' };

const timeAt = (minute: number): string =>
  [Math.floor(minute / 60) % 24, minute % 60].map(twoDigits).join(':');

export function endOf({ time, minutes }: Setting): { time: string; daysLater: number } {
  const end = minuteOfDay(time) + minutes;
  return { time: timeAt(end), daysLater: Math.floor(end / MINUTES_A_DAY) };
}

/** A start for another option that day: when this one ends or, if that is past midnight, an hour from its start. */
export function anotherStart({ time, minutes }: Setting): string {
  const start = minuteOfDay(time);
  return timeAt([start + minutes, start + 60].find((minute) => minute < MINUTES_A_DAY) ?? start - 60);
}

/** Each day's times are read on that day's own clock, so they hold across a clock change. */
export function optionOf({ id, day, ...adjusted }: DraftOption, usual: Setting): ShownOption {
  const setting = { ...usual, ...adjusted };
  const { kind, place } = setting;
  if (kind !== 'times') {
    const days = kind === 'allDay' ? 1 : setting.days;
    return { id, place, day, days, start: dayjs(day).toISOString(), durationMin: days * MINUTES_A_DAY };
  }
  const start = dayjs(`${day}T${setting.time}`);
  const end = endOf(setting);
  const elapsed = dayjs(`${addDays(day, end.daysLater)}T${end.time}`).diff(start, 'minute');
  return { id, place, start: start.toISOString(), durationMin: Math.min(elapsed, pollLimits.longestMin) };
}

export const firstDayOfOption = ({ day, start }: OptionTime): string => day ?? dayOf(start);

export function settingOf(option: PollOption): Setting {
  const { days, place } = option;
  if (days)
    return { ...eveningSetting, place, ...(days > 1 ? { kind: 'severalDays', days } : { kind: 'allDay' }) };
  const { from, to } = spanOfOption(option);
  const minutes = daysBetween(from, to) * MINUTES_A_DAY + minuteOfDay(timeOf(to)) - minuteOfDay(timeOf(from));
  return { ...eveningSetting, place, minutes, time: timeOf(from) };
}

/** A stored option with its edit. A time that reads the same stays exactly as it is stored. */
export function editedOption(stored: PollOption, edit: OptionEdit | undefined): ShownOption {
  const [unedited, usual] = [{ id: stored.id, day: firstDayOfOption(stored) }, settingOf(stored)];
  const edited = optionOf({ ...unedited, ...edit }, usual);
  return isSameTime(edited, optionOf(unedited, usual)) ? { ...stored, place: edited.place } : edited;
}

export const withEdit = (edits: OptionEdit[], edit: OptionEdit): OptionEdit[] => [
  ...edits.filter(({ id }) => id !== edit.id),
  { ...edits.find(({ id }) => id === edit.id), ...edit },
];
