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
import {
  comingOptions,
  confirmedOption,
  hasPassed,
  isBeforeDeadline,
  isSameTime,
  optionErrors,
  latestDeadlineFor,
} from '@porchlight/common/rules/polls';
import dayjs from 'dayjs';
import { z } from 'zod';
import { dayOf, timeOf, type Moment } from '../../../utils/dates';
import type { TimeSlot } from '../../../utils/routes';
import { serverNow } from '../../../utils/serverClock';
import { readSlot } from '../../../utils/timeSlot';
import {
  editedOption,
  eveningSetting,
  firstDayOfOption,
  optionOf,
  settingOf,
  type DraftOption,
  type OptionEdit,
  type Setting,
  type ShownOption,
} from './draftOptions';

export interface Deadline {
  day: string;
  time: string;
}

/** What the poll editor holds. */
export interface PollFormValues {
  title: string;
  note: string;
  usual: Setting;
  options: DraftOption[];
  edits: OptionEdit[];
  deadline: Deadline | null;
  /** The date is being set without a vote. */
  confirmed: boolean;
}

const deadlineAt = (moment: Moment): Deadline => ({ day: dayOf(moment), time: timeOf(moment) });

/** Starts from a poll's words, time and place, or from an evening. */
export function valuesFrom(poll: Poll | undefined, deadline?: string | null): PollFormValues {
  const model = poll && (confirmedOption(poll) ?? poll.options[0]);
  return {
    title: poll?.title ?? '',
    note: poll?.note ?? '',
    usual: model ? settingOf(model) : eveningSetting,
    options: [],
    edits: [],
    deadline: deadline ? deadlineAt(deadline) : null,
    confirmed: false,
  };
}

/** Starts with a slot as its first option, unless that has passed. */
export function valuesAt(slot: TimeSlot, optionId: string): PollFormValues {
  const { date, time = eveningSetting.time, minutes = eveningSetting.minutes } = readSlot(slot);
  const usual = { ...eveningSetting, time, minutes };
  const isComing = date && dayjs(`${date}T${time}`).isAfter(serverNow());
  return { ...valuesFrom(undefined), usual, options: isComing ? [{ id: optionId, day: date }] : [] };
}

/** The evening before the first option, or else the next hour but one, but never after that option. */
export function suggestDeadline(options: OptionTime[], now: number): Deadline {
  const soonest = dayjs(now).add(2, 'hour').startOf('hour');
  const [first] = comingOptions(options, now).sort(
    (a, b) => latestDeadlineFor(a, now) - latestDeadlineFor(b, now),
  );
  const firstDay = dayjs(first ? firstDayOfOption(first) : soonest.add(3, 'day'));
  const eve = firstDay.subtract(1, 'day').hour(20).startOf('hour');
  return deadlineAt(
    Math.min(Math.max(eve.valueOf(), soonest.valueOf()), first ? latestDeadlineFor(first, now) : Infinity),
  );
}

function deadlineOf({ deadline, confirmed }: PollFormValues, edited: Poll | undefined): string | null {
  if (!deadline || confirmed) return null;
  const moment = dayjs(`${deadline.day}T${deadline.time}`);
  return edited?.deadline && moment.isSame(edited.deadline, 'minute')
    ? edited.deadline
    : moment.toISOString();
}

/** One of the options on screen, with what is wrong with it. */
export interface CheckedOption {
  option: ShownOption;
  /** As the poll has it, unless it is being added. */
  stored?: Poll['options'][number];
  error?: string;
}

/** Checks by the server's own rules. An option that was left as it is may have passed. */
export function checkOptions(values: PollFormValues, edited: Poll | undefined, now: number): CheckedOption[] {
  const kept = (edited?.options ?? []).flatMap((stored) => {
    const edit = values.edits.find(({ id }) => id === stored.id);
    return edit?.isRemoved ? [] : { stored, option: editedOption(stored, edit) };
  });
  const all: CheckedOption[] = [
    ...kept,
    ...values.options.map((draft) => ({ option: optionOf(draft, values.usual) })),
  ];
  // A deadline that is being set gets the error itself.
  const keptDeadline =
    edited?.state === 'open' && deadlineOf(values, edited) === edited.deadline ? edited.deadline : null;

  function errorOf({ option, stored }: CheckedOption, index: number): string | undefined {
    const isMoved = !stored || !isSameTime(stored, option);
    if (!isMoved && stored.place === option.place) return undefined;
    if (option.durationMin < pollLimits.shortestMin)
      return fieldError('optionTooShort', pollLimits.shortestMin);
    const others = all.slice(0, Math.max(index, kept.length)).filter((other) => other.option !== option);
    const keepsStart = stored && (stored.day ?? stored.start) === (option.day ?? option.start);
    const [broken] = optionErrors(
      [option],
      others.map((other) => other.option),
      keepsStart ? -Infinity : now,
    );
    if (isMoved && !broken && isBeforeDeadline(option, keptDeadline, now))
      return fieldError('beforeDeadline');
    return broken ?? newOption.safeParse(inputOf(option)).error?.issues[0]?.message;
  }
  return all.map((checked, index) => ({ ...checked, error: errorOf(checked, index) }));
}

const timeInputOf = ({ start, durationMin, day, days }: OptionTime): Partial<NewOption> =>
  day ? { day, days } : { start, durationMin };

const inputOf = (option: ShownOption): PollInput['options'][number] => ({
  ...timeInputOf(option),
  id: option.id,
  place: option.place,
});

/** Names only what was adjusted, so that someone else's change to the rest of an option stays. */
function editsOf({ edits }: PollFormValues, edited: Poll | undefined): PollInput['edits'] {
  return edits.flatMap((edit) => {
    const { id, place, isRemoved, ...timing } = edit;
    const stored = edited?.options.find((option) => option.id === id);
    if (!stored) return [];
    const time = Object.keys(timing).length > 0 && timeInputOf(editedOption(stored, edit));
    return { ...time, id, place, isRemoved };
  });
}

const pollInput = newPoll.pick({ title: true, note: true, deadline: true, confirmed: true }).extend({
  options: z.custom<(NewOption & { id: string })[]>(),
  edits: z.custom<(Partial<NewOption> & Pick<OptionEdit, 'id' | 'isRemoved'>)[]>(),
});
export type PollInput = z.infer<typeof pollInput>;

/** A deadline that was left as it is may have passed. */
export function pollFormSchema(edited: Poll | undefined): z.ZodType<PollInput, PollFormValues> {
  return z.custom<PollFormValues>().transform((values, context) => {
    const report = (message: string, ...path: PropertyKey[]): void =>
      context.addIssue({ code: 'custom', path, message });
    const now = serverNow();
    const checked = checkOptions(values, edited, now);
    const optionError =
      checked.length > 0 ? checked.find(({ error }) => error)?.error : fieldError('noDayPicked');
    if (optionError) report(optionError, 'options');

    const deadline = deadlineOf(values, edited);
    if (deadline !== edited?.deadline) {
      const coming = comingOptions(
        checked.map(({ option }) => option),
        now,
      );
      if (hasPassed(deadline, now)) report(fieldError('timePassed'), 'deadline');
      if (coming.some((option) => isBeforeDeadline(option, deadline, now)))
        report(fieldError('deadlineTooLate'), 'deadline');
    }
    const options = values.options.map((draft) => inputOf(optionOf(draft, values.usual)));
    const parsed = pollInput.safeParse({ ...values, deadline, options, edits: editsOf(values, edited) });
    for (const { message, path } of parsed.error?.issues ?? []) report(message, ...path);
    return parsed.data ?? z.NEVER;
  });
}

/** `sent` are the options of earlier tries, which the stored poll may hold. They turn into those wanted now. */
export function optionChanges(
  stored: Poll,
  sent: PollInput['options'],
  { options: wanted, edits }: PollInput,
): Required<Pick<PollChanges, 'addOptions' | 'changeOptions' | 'removeOptions'>> {
  const storedIds = stored.options
    .map(({ id }) => id)
    .filter((id) => sent.some((option) => option.id === id));
  const setId = storedIds.find((id) => id === stored.confirmedOptionId);
  // A date that a lost try has set is moved, since a meetup's option cannot be replaced.
  const options = setId && wanted.length === 1 ? wanted.map((option) => ({ ...option, id: setId })) : wanted;
  return {
    addOptions: options.filter(({ id }) => !storedIds.includes(id)),
    changeOptions: [
      ...options.filter(({ id }) => storedIds.includes(id)),
      ...edits.filter(({ isRemoved }) => !isRemoved),
    ],
    removeOptions: [
      ...storedIds.filter((id) => !options.some((option) => option.id === id)),
      ...edits.filter(({ isRemoved }) => isRemoved).map(({ id }) => id),
    ],
  };
}
