import { DAY } from '@porchlight/common/durations';
import type { Changes, EventContent, Recurrence, Timing } from '../../models/eventShapes';
import { hasSlot, slotAt, slotsBetween } from './slots';
import { instantOf, wallOf } from './wallClock';

export type Schedule = Pick<EventContent, keyof Timing | 'recurrence' | 'exceptions'>;

export interface Occurrence {
  /** Where its series puts it, which names it even after it moved. */
  name: number;
  timing: Timing;
  changes?: Changes;
}

export interface Window {
  from: number;
  to: number;
  /** The same span on the viewer's clock, for what lasts all day. */
  fromWall: number;
  toWall: number;
}

export const windowOf = (from: number, to: number, zone: string): Window => ({
  from,
  to,
  fromWall: wallOf(from, zone),
  toWall: wallOf(to - 1, zone) + 1,
});

export function overlaps({ allDay, start, end }: Timing, window: Window): boolean {
  if (allDay) return start < window.toWall && end > window.fromWall;
  return start < window.to && (end > window.from || start === window.from);
}

export function timingAt({ zone, length }: Recurrence, allDay: boolean, slot: number): Timing {
  const start = instantOf(slot, zone);
  const end = instantOf(slot + length, zone);
  // A start that the clocks skipped moves on, and may pass the end.
  return { allDay, start, end: end > start ? end : start + length };
}

export function occurrenceAt(event: Schedule, slot: number, changes?: Changes): Occurrence {
  const { recurrence, allDay, start, end } = event;
  const timing = recurrence ? timingAt(recurrence, allDay, slot) : { allDay, start, end };
  return { name: timing.start, timing: changes?.timing ?? timing, changes };
}

/** The occurrence at a slot, with whatever was changed about it alone. */
export const currentAt = (event: Schedule, slot: number): Occurrence =>
  occurrenceAt(
    event,
    slot,
    event.exceptions.find((exception) => exception.slot === slot)?.changes ?? undefined,
  );

/** Those that may overlap the window, in whatever zone the series runs. */
export const slotsNear = (recurrence: Recurrence, window: Window): number[] =>
  slotsBetween(recurrence, window.from - recurrence.length - DAY, window.to + DAY);

export function occurrencesIn(event: Schedule, window: Window): Occurrence[] {
  const { recurrence, exceptions } = event;
  if (!recurrence) return overlaps(event, window) ? [occurrenceAt(event, event.start)] : [];
  const byName = new Map<number, Occurrence>();
  for (const slot of slotsNear(recurrence, window)) {
    const occurrence = occurrenceAt(event, slot);
    byName.set(occurrence.name, occurrence);
  }
  for (const { slot, changes } of exceptions) {
    const name = instantOf(slot, recurrence.zone);
    if (changes) byName.set(name, occurrenceAt(event, slot, changes));
    else byName.delete(name);
  }
  return [...byName.values()].filter(({ timing }) => overlaps(timing, window));
}

/** An event that does not repeat is a series of one. */
export function recurrenceOf({ recurrence, zone, start, end }: EventContent): Recurrence {
  if (recurrence) return recurrence;
  const first = wallOf(start, zone);
  return { rule: '', zone, first, length: Math.max(0, wallOf(end, zone) - first), last: first, count: null };
}

/** The slot of the occurrence with this name, unless there is none or it was deleted. */
export function slotNamed(event: EventContent, name: number): number | undefined {
  const recurrence = recurrenceOf(event);
  if (!event.recurrence) return name === event.start ? recurrence.first : undefined;
  const exception = event.exceptions.find(
    ({ slot }) => Math.abs(slot - name) < DAY && instantOf(slot, recurrence.zone) === name,
  );
  if (!exception) return slotAt(recurrence, name);
  return exception.changes ? exception.slot : undefined;
}

/** The slot from which a series' rule is read: an added date tells nothing about the rule. */
export const ruleSlotOf = (recurrence: Recurrence, slot: number): number =>
  hasSlot(recurrence, slot) ? slot : recurrence.first;
