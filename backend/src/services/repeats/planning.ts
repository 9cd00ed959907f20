import type { EventFields } from '@porchlight/common/contracts/events';
import type { Frequency, Repeat } from '@porchlight/common/contracts/repeat';
import { DAY, SECOND } from '@porchlight/common/durations';
import type { Recurrence, Timing } from '../../models/eventShapes';
import { refusedField } from '../refusal';
import { ruleOf } from './ruleText';
import { expandRule, lastOfCount, seekSlots } from './slots';
import { dateOf, midnightOf, timeOfDay } from './wallClock';

/** Longer occurrences would pile up on every day of the calendar. */
export const LONGEST_REPEATED = 366 * DAY;

const periodDays: Record<Frequency, number> = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };

/** Times are kept to the second, as calendar files hold them. */
export function readTiming({ allDay, ...moments }: Pick<EventFields, keyof Timing>): Timing {
  const read = (field: 'start' | 'end'): number => {
    if (moments[field].includes('T') === allDay) throw refusedField(field, 'badValue');
    return Math.floor(Date.parse(moments[field]) / SECOND) * SECOND;
  };
  const [start, end] = [read('start'), read('end')];
  if (end < start + (allDay ? DAY : 0)) throw refusedField('end', 'endBeforeStart');
  return { allDay, start, end };
}

interface Placement {
  zone: string;
  /** Where the occurrence in the editor starts. It moves on to the first day that the rule has. */
  slot: number;
  length: number;
  /** For a series that began before that occurrence: about where it should begin now. */
  firstNear?: number;
}

export interface Plan {
  recurrence: Recurrence;
  slot: number;
}

export function planSeries(repeat: Repeat, { zone, length, firstNear, ...wanted }: Placement): Plan {
  const day = dateOf(wanted.slot);
  const rule = ruleOf(repeat, day);
  const everyPeriod = ruleOf({ ...repeat, interval: 1 }, day);
  const [slot = wanted.slot] = seekSlots({ rule: everyPeriod, first: wanted.slot }, wanted.slot, 1);

  let first = slot;
  if (firstNear !== undefined) {
    const reach = periodDays[repeat.frequency] * (repeat.interval ?? 1) * DAY;
    const from = midnightOf(firstNear - reach) + timeOfDay(slot);
    // When periods are skipped, only some beginnings lead to the edited occurrence.
    first =
      expandRule({ rule: everyPeriod, first: from }, from, Math.min(firstNear + reach, slot) + 1)
        .sort((a, b) => Math.abs(a - firstNear) - Math.abs(b - firstNear) || b - a)
        .find((candidate) => expandRule({ rule, first: candidate }, slot, slot + 1).length > 0) ?? slot;
  }

  const { until, count = null } = repeat;
  let last = count === null ? null : lastOfCount({ rule, first }, count);
  if (until) last = Date.parse(until) + DAY - SECOND;
  if (last !== null && last < first) throw refusedField('repeat.until', 'repeatEndsEarly');
  if (length > LONGEST_REPEATED) throw refusedField('end', 'tooLongToRepeat');
  return { recurrence: { rule, zone, first, length, last, count }, slot };
}
