import { fieldError } from '@porchlight/common/contracts/errors';
import {
  newOption,
  newPoll,
  pollLimits,
  type NewOption,
  type OptionTime,
  type Poll,
  type PollChanges,
} from '@porchlight/common/contracts/polls';
import { MINUTES_A_DAY } from '@porchlight/common/durations';
import { confirmedOption, hasPassed, optionErrors } from '@porchlight/common/rules/polls';
import dayjs from 'dayjs';
import { z } from 'zod';
import { dayOf, timeOf, twoDigits } from '../../../utils/dates';
import { addDays } from '../../../utils/days';
import { serverNow } from '../../../utils/serverClock';

/** A time and place. `time` is HH:mm and `minutes` a length, both by the clock on the wall. */
export interface Setting {
  time: string;
  minutes: number;
  place: string;
}

/** A picked day. It follows the plan's usual setting, except in what was adjusted. */
export interface DraftOption extends Partial<Setting> {
  id: string;
  day: string;
}

/** What the poll editor holds. */
export interface PollFormValues {
  title: string;
  usual: Setting;
  options: DraftOption[];
  deadline: { day: string; time: string } | null;
}

export const minuteOfDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export function endOf({ time, minutes }: Setting): { time: string; daysLater: number } {
  const end = minuteOfDay(time) + minutes;
  const parts = [Math.floor(end / 60) % 24, end % 60];
  return {
    time: parts.map(twoDigits).join(':'),
    daysLater: Math.floor(end / MINUTES_A_DAY),
  };
}

/** Each day's times are read on that day's own clock, so they hold across a clock change. */
export function optionOf(draftOption: DraftOption, usual: Setting): NewOption & OptionTime {
  const setting = { ...usual, ...draftOption };
  const start = dayjs(`${draftOption.day}T${setting.time}`);
  const end = endOf(setting);
  const elapsed = dayjs(`${addDays(draftOption.day, end.daysLater)}T${end.time}`).diff(start, 'minute');
  return {
    id: draftOption.id,
    start: start.toISOString(),
    durationMin: Math.min(elapsed, pollLimits.longestMin),
    place: setting.place,
  };
}

/** Starts from a poll's title, time and place, or from an evening. */
export function valuesFrom(poll: Poll | undefined, deadline?: string | null): PollFormValues {
  const model = poll && (confirmedOption(poll) ?? poll.options[0]);
  return {
    title: poll?.title ?? '',
    usual: model
      ? { time: timeOf(model.start), minutes: model.durationMin, place: model.place }
      : { time: '19:00', minutes: 120, place: '' },
    options: [],
    deadline: deadline ? { day: dayOf(deadline), time: timeOf(deadline) } : null,
  };
}

/** The evening before the first option, or else the next hour but one. */
export function suggestDeadline(starts: string[]): NonNullable<PollFormValues['deadline']> {
  const soonest = dayjs(serverNow()).add(2, 'hour').startOf('hour');
  const [first = soonest.add(3, 'day')] = [...starts].sort();
  const eve = dayjs(first).subtract(1, 'day').hour(20).startOf('hour');
  const moment = (eve.isAfter(soonest) ? eve : soonest).toISOString();
  return { day: dayOf(moment), time: timeOf(moment) };
}

const proposal = newPoll
  .pick({ title: true, deadline: true })
  .extend({ options: z.array(newOption.required({ start: true, durationMin: true })) });
export type PollInput = z.infer<typeof proposal>;

/** Checks a plan by the server's own rules. A deadline that was left as it is may have passed. */
export function pollFormSchema(edited: Poll | undefined): z.ZodType<PollInput, PollFormValues> {
  function deadlineOf({ deadline }: PollFormValues): PollInput['deadline'] {
    if (!deadline) return null;
    const moment = dayjs(`${deadline.day}T${deadline.time}`);
    return edited?.deadline && moment.isSame(edited.deadline, 'minute')
      ? edited.deadline
      : moment.toISOString();
  }
  return z
    .custom<PollFormValues>()
    .transform((values): z.input<typeof proposal> => ({
      title: values.title,
      options: values.options.map((draftOption) => optionOf(draftOption, values.usual)),
      deadline: deadlineOf(values),
    }))
    .pipe(
      proposal.superRefine(({ options, deadline }, context) => {
        const report = (message: string, ...path: PropertyKey[]): void =>
          context.addIssue({ code: 'custom', path, message });
        if (!edited && options.length === 0) report(fieldError('noDayPicked'), 'options');
        optionErrors(options, edited?.options ?? [], serverNow()).forEach(
          (error, index) => error && report(error, 'options', index, 'day'),
        );
        if (deadline !== edited?.deadline && hasPassed(deadline, serverNow()))
          report(fieldError('timePassed'), 'deadline');
      }),
    );
}

/** Turns what the server holds of the options that were sent earlier into those that are wanted now. */
export function optionChanges(stored: Poll['options'], sent: NewOption[], wanted: NewOption[]): PollChanges {
  const storedIds = stored.map(({ id }) => id).filter((id) => sent.some((option) => option.id === id));
  const isStored = (option: NewOption): option is NewOption & { id: string } =>
    storedIds.includes(option.id ?? '');
  return {
    addOptions: wanted.filter((option) => !isStored(option)),
    changeOptions: wanted.filter(isStored),
    removeOptions: storedIds.filter((id) => !wanted.some((option) => option.id === id)),
  };
}
