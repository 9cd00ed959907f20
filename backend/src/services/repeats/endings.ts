import { repeatLimits, type Repeat } from '@porchlight/common/contracts/repeat';
import type { Recurrence } from '../../models/eventShapes';
import { lastOfCount, slotBatches } from './slots';
import { dateOf, endOfDay, timeOfDay } from './wallClock';

export type Ending = Pick<Repeat, 'until' | 'count'>;

/** The order of a split series' parts. */
export const byPlaceInSeries = (a: Recurrence, b: Recurrence): number =>
  Number(a.last === null) - Number(b.last === null) || a.first - b.first;

/** How many slots these have. It stops once that is more than a count can be. */
export function countOf(parts: Recurrence[]): number {
  let count = 0;
  for (const part of parts) {
    count += part.count ?? 0;
    for (const slots of part.count ? [] : slotBatches(part, part.first, Infinity)) {
      count += slots.length;
      if (count > repeatLimits.count) return count;
    }
  }
  return count;
}

/** How a series ends, however many parts it has. */
export function endingOf(parts: Recurrence[]): Ending {
  const lastStart = Math.max(...parts.map(({ first, last }) => (last ?? Infinity) - timeOfDay(first)));
  if (lastStart === Infinity) return {};
  const count = parts.toSorted(byPlaceInSeries).at(-1)?.count && countOf(parts);
  return count && count <= repeatLimits.count ? { count } : { until: dateOf(lastStart) };
}

/** Cuts parts short or lets the last go on, so that together they end like this. One left with no slot goes. */
export function withEnding(
  parts: (Recurrence | undefined)[],
  { until, count }: Ending,
): (Recurrence | undefined)[] {
  const last = until ? endOfDay(Date.parse(until)) : null;
  const final = parts.findLast(Boolean);
  let left = count ?? Infinity;
  return parts.map((part) => {
    if (!part || left < 1 || part.first > (last ?? Infinity)) return undefined;
    if (!count) {
      const endsHere = part === final || (part.last ?? Infinity) > (last ?? Infinity);
      return { ...part, last: endsHere ? last : part.last, count: null };
    }
    const own = part === final ? left : Math.min(left, countOf([part]));
    left -= own;
    return left > 0 ? { ...part, count: null } : { ...part, last: lastOfCount(part, own), count: own };
  });
}
