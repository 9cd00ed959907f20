import { fieldFault } from '@porchlight/common/contracts/errors';
import {
  newOption,
  newPoll,
  pollLimits,
  type NewOption,
  type Poll,
  type PollChanges,
} from '@porchlight/common/contracts/polls';
import { confirmedOption, hasPassed, optionFaults } from '@porchlight/common/rules/polls';
import dayjs from 'dayjs';
import { z } from 'zod';
import { dayOf, timeOf, twoDigits } from '../../../utils/dates';
import { addDays } from '../../../utils/days';
import { serverNow } from '../../../utils/serverClock';

export const MINUTES_A_DAY = 1440;

/** A time and place. `time` is HH:mm and `minutes` a length, both by the clock on the wall. */
export interface Setting {
  time: string;
  minutes: number;
  place: string;
}

/** A picked day. It follows the plan's usual setting, except in what was adjusted. */
export interface Offer extends Partial<Setting> {
  id: string;
  day: string;
}

/** What the poll editor holds. */
export interface Plan {
  title: string;
  usual: Setting;
  options: Offer[];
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
export function optionOf(offer: Offer, usual: Setting): NewOption {
  const setting = { ...usual, ...offer };
  const start = dayjs(`${offer.day}T${setting.time}`);
  const end = endOf(setting);
  const elapsed = dayjs(`${addDays(offer.day, end.daysLater)}T${end.time}`).diff(start, 'minute');
  return {
    id: offer.id,
    start: start.toISOString(),
    durationMin: Math.min(elapsed, pollLimits.longestMin),
    place: setting.place,
  };
}

/** Starts from a poll's title, time and place, or from an evening. */
export function planFrom(poll: Poll | undefined, deadline?: string | null): Plan {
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
export function suggestDeadline(starts: string[]): NonNullable<Plan['deadline']> {
  const soonest = dayjs(serverNow()).add(2, 'hour').startOf('hour');
  const [first = soonest.add(3, 'day')] = [...starts].sort();
  const eve = dayjs(first).subtract(1, 'day').hour(20).startOf('hour');
  const moment = (eve.isAfter(soonest) ? eve : soonest).toISOString();
  return { day: dayOf(moment), time: timeOf(moment) };
}

const proposal = newPoll.pick({ title: true, deadline: true }).extend({ options: z.array(newOption) });
export type Proposal = z.infer<typeof proposal>;

/** Checks a plan by the server's own rules. A deadline that was left as it is may have passed. */
export function planSchema(edited: Poll | undefined): z.ZodType<Proposal, Plan> {
  function deadlineOf({ deadline }: Plan): Proposal['deadline'] {
    if (!deadline) return null;
    const moment = dayjs(`${deadline.day}T${deadline.time}`);
    return edited?.deadline && moment.isSame(edited.deadline, 'minute')
      ? edited.deadline
      : moment.toISOString();
  }
  return z
    .custom<Plan>()
    .transform((plan): z.input<typeof proposal> => ({
      title: plan.title,
      options: plan.options.map((offer) => optionOf(offer, plan.usual)),
      deadline: deadlineOf(plan),
    }))
    .pipe(
      proposal.superRefine(({ options, deadline }, context) => {
        const report = (message: string, ...path: PropertyKey[]): void =>
          context.addIssue({ code: 'custom', path, message });
        if (!edited && options.length === 0) report(fieldFault('noDayPicked'), 'options');
        optionFaults(options, edited?.options ?? [], serverNow()).forEach(
          (fault, index) => fault && report(fault, 'options', index, 'day'),
        );
        if (deadline !== edited?.deadline && hasPassed(deadline, serverNow()))
          report(fieldFault('timePassed'), 'deadline');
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
