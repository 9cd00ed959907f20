import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import { fieldError } from '@porchlight/common/contracts/errors';
import {
  eventFields,
  newEvent,
  type EventChanges,
  type EventFields,
  type NewEvent,
} from '@porchlight/common/contracts/events';
import type { Repeat } from '@porchlight/common/contracts/repeat';
import { followDay } from '@porchlight/common/rules/repeatDays';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';
import { daysBetween, deviceZone } from '../../../utils/dates';
import { addDays } from '../../../utils/days';
import { daysAheadIn, endsBeforeStart, timesOf, when, whenOf, type When } from './when';

const details = eventFields.pick({ title: true, place: true, note: true, busy: true, reminderMin: true });

export const eventValues = details.extend({
  when: when.refine((value) => !endsBeforeStart(value), fieldError('endBeforeStart')),
  repeating: z.object({
    /** `imported` is a rule that the editor can keep or replace, but not show. */
    rule: z.union([eventFields.shape.repeat, z.literal('imported')]),
    /** The rule's day when it was chosen. From there it follows the start. */
    chosenOn: z.string(),
    zone: z.string(),
    /** From the start's day here to the rule's day, when the rule was chosen. */
    daysAhead: z.number(),
    /** How much of that is because this occurrence alone was moved. The rest is the zone's, and depends on the hour. */
    daysFromMove: z.number(),
    /** Where a duplicate gets an imported rule from. */
    original: newEvent.shape.repeatLike,
  }),
});
export type EventValues = z.infer<typeof eventValues>;

type Schedule = Pick<EventValues, 'when' | 'repeating'>;

export const blankValues = (value: When): EventValues => ({
  title: '',
  place: '',
  note: '',
  busy: true,
  reminderMin: null,
  when: value,
  repeating: { rule: null, chosenOn: value.startDay, zone: deviceZone(), daysAhead: 0, daysFromMove: 0 },
});

export function valuesOf(entry: EntryDetail): EventValues {
  const {
    title,
    place,
    note = '',
    busy,
    reminderMin = null,
    repeat,
    repeatDay,
    zone,
    occurrenceStart,
  } = entry;
  const values = { ...blankValues(whenOf(entry)), title, place, note, busy, reminderMin };
  if (!entry.repeats || !repeatDay || !zone) return values;
  const repeating = {
    rule: repeat ?? ('imported' as const),
    chosenOn: repeatDay,
    zone: occurrenceStart.includes('T') ? zone : deviceZone(),
    daysAhead: daysBetween(values.when.startDay, repeatDay),
  };
  const daysFromMove = repeating.daysAhead - daysAheadIn(repeating.zone, values.when);
  return { ...values, repeating: { ...repeating, daysFromMove } };
}

/** A duplicate starts at the occurrence that it was made from, even one that was moved, and repeats from there. */
export function duplicateOf(entry: EntryDetail): EventValues {
  const { id, start, occurrenceStart } = entry;
  const values = valuesOf(entry);
  const moved = start !== occurrenceStart && { zone: deviceZone(), daysAhead: 0, daysFromMove: 0 };
  return { ...values, repeating: { ...values.repeating, ...moved, original: { id, occurrenceStart } } };
}

const daysAheadOf = ({ when: times, repeating }: Schedule): number =>
  daysAheadIn(repeating.zone, times) + repeating.daysFromMove;

export const ruleDayOf = (values: Schedule): string => addDays(values.when.startDay, daysAheadOf(values));

export const withRule = (values: Schedule, rule: Repeat | null): Schedule['repeating'] => ({
  ...values.repeating,
  rule,
  chosenOn: ruleDayOf(values),
  daysAhead: daysAheadOf(values),
});

export function repeatOf(values: Schedule): Repeat | null {
  const { rule, chosenOn, daysAhead } = values.repeating;
  if (!rule || rule === 'imported') return null;
  return followDay(rule, chosenOn, ruleDayOf(values), daysAheadOf(values) - daysAhead);
}

export function fieldsOf(values: EventValues): NewEvent {
  const { rule, zone, original } = values.repeating;
  const repeating = rule === 'imported' ? { repeatLike: original } : { repeat: repeatOf(values) };
  return { ...details.parse(values), ...timesOf(values.when), zone, ...repeating };
}

/** Only what was changed is sent, so that an edit made meanwhile on another device stays. */
export function changesOf(values: EventValues, initial: EventValues): EventChanges {
  const fields = fieldsOf(values);
  const changed: (keyof EventFields)[] = details
    .keyof()
    .options.filter((name) => values[name] !== initial[name]);
  if (when.keyof().options.some((name) => values.when[name] !== initial.when[name]))
    changed.push('allDay', 'start', 'end', 'zone');
  if (hashKey([values.repeating.rule]) !== hashKey([initial.repeating.rule])) changed.push('repeat', 'zone');
  return Object.fromEntries(changed.map((name) => [name, fields[name]]));
}
