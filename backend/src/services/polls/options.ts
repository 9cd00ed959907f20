import { randomUUID } from 'node:crypto';
import { fieldError } from '@porchlight/common/contracts/errors';
import { pollLimits, type NewOption, type OptionTime } from '@porchlight/common/contracts/polls';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { comingOptions, hasPassed, isBeforeDeadline, optionErrors } from '@porchlight/common/rules/polls';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { found, HttpError, invalidField } from '../../lib/errors';
import { pollOptions } from '../../models/polls';
import { instantOf } from '../repeats/wallClock';
import { searchWordsOf } from '../search/words';

export type Option = Required<OptionTime> & { id: string; place: string };

type StoredOption = Option & { askedAt: Date | null };

export const timeOf = ({ start, durationMin, day, days }: Option): Required<OptionTime> => ({
  start,
  durationMin,
  day,
  days,
});

export function wholeDays(day: string, days: number, zone: string): Required<OptionTime> {
  const midnightAfter = (count: number): number => instantOf(Date.parse(day) + count * DAY, zone);
  const durationMin = Math.round((midnightAfter(days) - midnightAfter(0)) / MINUTE);
  return { day, days, durationMin, start: new Date(midnightAfter(0)).toISOString() };
}

/** Reads the option at `field` of a request. What it leaves out stays as it was `before`. */
export function readOption(
  field: string,
  input: Partial<NewOption>,
  zone: string | null | undefined,
  before?: Option,
): Option {
  const { id = randomUUID(), place = before?.place ?? '' } = input;
  const day = input.day ?? (input.start ? null : before?.day);
  if (day) {
    if (input.start || input.durationMin) throw invalidField(`${field}.day`, 'timeOrDays');
    if (!zone) throw invalidField('zone', 'required');
    return { id, place, ...wholeDays(day, input.days ?? before?.days ?? 1, zone) };
  }
  if (input.days) throw invalidField(`${field}.day`, input.start ? 'timeOrDays' : 'required');
  const { start, durationMin } = { ...(!before?.day && before), ...input };
  if (!start || !durationMin) throw invalidField(`${field}.${start ? 'durationMin' : 'start'}`, 'required');
  return { id, place, start: new Date(start).toISOString(), durationMin, day: null, days: null };
}

export const timeFieldOf = (field: string, { day }: Option): string => `${field}.${day ? 'day' : 'start'}`;

/** Checks options that are being added to those that a poll has. */
export function checkNewOptions(
  field: 'options' | 'addOptions',
  added: Option[],
  existing: Option[],
  now: Date,
): void {
  const fields: Record<string, string> = {};
  const errors = optionErrors(added, existing, now.getTime());
  added.forEach((option, index) => {
    const error = errors[index];
    if (error) fields[timeFieldOf(`${field}.${index}`, option)] = fieldError(error);
  });
  if (added.length + existing.length > pollLimits.options)
    fields[field] = fieldError('tooMany', pollLimits.options);
  if (Object.keys(fields).length > 0) throw new HttpError(400, 'invalid', { fields });
}

export function checkDeadline(deadline: string | null | undefined, options: Option[], now: Date): void {
  if (hasPassed(deadline, now.getTime())) throw invalidField('deadline', 'timePassed');
  if (
    comingOptions(options, now.getTime()).some((option) => isBeforeDeadline(option, deadline, now.getTime()))
  )
    throw invalidField('deadline', 'deadlineTooLate');
}

export async function loadOptions(queries: Queries, pollId: string): Promise<StoredOption[]> {
  const { id, start, durationMin, day, days, place, askedAt } = pollOptions;
  const rows = await queries
    .select({ id, start, durationMin, day, days, place, askedAt })
    .from(pollOptions)
    .where(eq(pollOptions.pollId, pollId));
  return rows.map((row) => ({ ...row, start: row.start.toISOString() }));
}

export const loadConfirmedOption = async (
  queries: Queries,
  poll: { id: string; confirmedOptionId: string | null },
): Promise<StoredOption> =>
  found((await loadOptions(queries, poll.id)).find(({ id }) => id === poll.confirmedOptionId));

export async function insertOptions(
  tx: Queries,
  { id: pollId, groupId }: { id: string; groupId: string },
  options: Option[],
  askedAt: Date | null = null,
): Promise<void> {
  if (options.length === 0) return;
  const inserted = await tx
    .insert(pollOptions)
    .values(options.map((option) => ({ ...option, pollId, groupId, askedAt, start: new Date(option.start) })))
    .onConflictDoNothing()
    .returning({ id: pollOptions.id });
  if (inserted.length < options.length) throw new HttpError(409, 'idTaken');
}

export async function updateOption(tx: Queries, option: Option, askedAt?: Date): Promise<void> {
  await tx
    .update(pollOptions)
    .set({ ...option, askedAt, start: new Date(option.start) })
    .where(eq(pollOptions.id, option.id));
}

/** A poll's columns once it is settled on this option. */
export const confirmedOn = (
  { id, start }: Option,
  now: Date,
): { state: 'confirmed'; confirmedOptionId: string; confirmedStart: Date; remindersDueAt: Date } => ({
  state: 'confirmed',
  confirmedOptionId: id,
  confirmedStart: new Date(start),
  remindersDueAt: now,
});

export const pollSearchWords = (
  { title, note }: { title: string; note: string },
  options: Option[],
): string => searchWordsOf(title, ...options.map(({ place }) => place), note);
