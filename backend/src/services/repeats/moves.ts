import { DAY } from '@porchlight/common/durations';
import type { Move, Shift } from '../../models/eventShapes';
import { readRule } from './ruleText';
import { hasSlot, slotsBetween } from './slots';
import { monthNumberOf, startOfMonth, timeOfDay, weekdayOf } from './wallClock';

const halfPeriodDays: Record<string, number> = { WEEKLY: 3, MONTHLY: 15, YEARLY: 182 };

export const evenShift = (by: number): Extract<Shift, { byWeekday: unknown }> => ({
  byWeekday: Array<number>(7).fill(by),
});

export const shifted = (slot: number, byWeekday: number[]): number =>
  slot + (byWeekday[weekdayOf(slot)] ?? 0);

/** The new slot on an old one's own day, or else on the nearest day that the old rule did not have. */
export function nearestSlot(
  { before, after }: Pick<Move, 'before' | 'after'>,
  slot: number,
  hourShift: number,
): number | undefined {
  const sameDay = slot + hourShift;
  const reach = (halfPeriodDays[readRule(after.rule).FREQ ?? ''] ?? 0) * DAY;
  return slotsBetween(after, sameDay - reach, sameDay + reach + 1)
    .filter((other) => other === sameDay || !hasSlot(before, other - hourShift))
    .sort((a, b) => Math.abs(a - sameDay) - Math.abs(b - sameDay))[0];
}

/** The slot that an old one became, unless the new rule has no place for it. */
export function counterpartOf(move: Move, slot: number): number | undefined {
  const { after } = move;
  if ('shift' in move) {
    if ('byWeekday' in move.shift) {
      const next = shifted(slot, move.shift.byWeekday);
      return hasSlot(after, next) ? next : undefined;
    }
    const month = monthNumberOf(slot) + move.shift.months;
    return slotsBetween(after, startOfMonth(month), startOfMonth(month + 1))[0];
  }

  // Release 1.1 kept an occurrence on its own day, else moved it like the edited one, else to the nearest.
  const { fromSlot, toSlot } = move;
  if (slot === fromSlot) return hasSlot(after, toSlot) ? toSlot : undefined;
  const hourShift = timeOfDay(toSlot) - timeOfDay(fromSlot);
  return [slot + hourShift, slot + toSlot - fromSlot, nearestSlot(move, slot, hourShift)].find(
    (other) => other !== undefined && other !== toSlot && hasSlot(after, other),
  );
}
