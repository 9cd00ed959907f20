import { DAY } from '@porchlight/common/durations';
import type { Move } from '../../models/eventShapes';
import { readRule } from './ruleText';
import { hasSlot, slotsBetween } from './slots';
import { timeOfDay } from './wallClock';

const halfPeriodDays: Record<string, number> = { WEEKLY: 3, MONTHLY: 15, YEARLY: 182 };

export const hourShiftOf = ({ fromSlot, toSlot }: Move): number => timeOfDay(toSlot) - timeOfDay(fromSlot);

/** The slot that an old one became: on its own day, else moved like the edited one, else the nearest new day. */
export function counterpartOf(move: Move, slot: number): number | undefined {
  const { before, after, fromSlot, toSlot } = move;
  if (slot === fromSlot) return hasSlot(after, toSlot) ? toSlot : undefined;
  const hourShift = hourShiftOf(move);
  const sameDay = slot + hourShift;
  const exact = [sameDay, slot + toSlot - fromSlot].find(
    (other) => other !== toSlot && hasSlot(after, other),
  );
  if (exact !== undefined) return exact;
  const reach = (halfPeriodDays[readRule(after.rule).FREQ ?? ''] ?? 0) * DAY;
  return slotsBetween(after, sameDay - reach, sameDay + reach + 1)
    .filter((other) => other !== toSlot && !hasSlot(before, other - hourShift))
    .sort((a, b) => Math.abs(a - sameDay) - Math.abs(b - sameDay))[0];
}
