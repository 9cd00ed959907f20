import { DAY } from '@porchlight/common/durations';
import type { Move } from '../../models/eventShapes';
import { readRule } from './ruleText';
import { hasSlot, slotsBetween } from './slots';
import { timeOfDay } from './wallClock';

const halfPeriodDays: Record<string, number> = { WEEKLY: 3, MONTHLY: 15, YEARLY: 182 };

export const hourShiftOf = ({ fromSlot, toSlot }: Move): number => timeOfDay(toSlot) - timeOfDay(fromSlot);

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

/** The slot that an old one became: on its own day, else moved like the edited one, else the nearest. */
export function counterpartOf(move: Move, slot: number): number | undefined {
  const { after, fromSlot, toSlot } = move;
  if (slot === fromSlot) return hasSlot(after, toSlot) ? toSlot : undefined;
  const hourShift = hourShiftOf(move);
  return [slot + hourShift, slot + toSlot - fromSlot, nearestSlot(move, slot, hourShift)].find(
    (other) => other !== undefined && other !== toSlot && hasSlot(after, other),
  );
}
