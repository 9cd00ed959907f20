import type { EventFields } from '@porchlight/common/contracts/events';
import type { Repeat } from '@porchlight/common/contracts/repeat';
import { DAY, SECOND } from '@porchlight/common/durations';
import { invalidField } from '../../lib/errors';
import type { Recurrence, Timing } from '../../models/eventShapes';
import { withEnding } from './endings';
import { ruleOf } from './ruleText';
import { seekSlots } from './slots';
import { dateOf } from './wallClock';

/** Longer occurrences would pile up on every day of the calendar. */
export const MAX_REPEATED_DURATION = 366 * DAY;

/** Times are kept to the second, as calendar files hold them. */
export function readTiming({ allDay, ...moments }: Pick<EventFields, keyof Timing>): Timing {
  const read = (field: 'start' | 'end'): number => {
    if (moments[field].includes('T') === allDay) throw invalidField(field, 'badValue');
    return Math.floor(Date.parse(moments[field]) / SECOND) * SECOND;
  };
  const [start, end] = [read('start'), read('end')];
  if (end < start + (allDay ? DAY : 0)) throw invalidField('end', 'endBeforeStart');
  return { allDay, start, end };
}

/** A new series. It begins on the first day that its rule has, from the given start on. */
export function buildRecurrence(repeat: Repeat, once: Recurrence): Recurrence {
  const day = dateOf(once.first);
  const everyPeriod = ruleOf({ ...repeat, interval: 1 }, day);
  const [first = once.first] = seekSlots({ rule: everyPeriod, first: once.first }, once.first, 1);
  const [recurrence] = withEnding([{ ...once, rule: ruleOf(repeat, day), first }], repeat);
  if (!recurrence) throw invalidField('repeat.until', 'repeatEndsEarly');
  if (once.length > MAX_REPEATED_DURATION) throw invalidField('end', 'tooLongToRepeat');
  return recurrence;
}
