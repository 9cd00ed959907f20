import { DAY, SECOND } from '@porchlight/common/durations';
import type { Recurrence, StoredEvent } from '../../models/eventShapes';
import { recurrenceOf, timingAt } from '../repeats/occurrences';
import { expandRule, seekSlots } from '../repeats/slots';
import { END_OF_TIME } from '../repeats/wallClock';
import { freshEvent } from './store';

/** Far enough to find the next 29 February. */
const LOOK_AHEAD = 8 * 366 * DAY;

export function partBefore(event: StoredEvent, slot: number): StoredEvent {
  const recurrence = recurrenceOf(event);
  return {
    ...event,
    recurrence: { ...recurrence, last: Math.min(slot - SECOND, recurrence.last ?? slot), count: null },
    exceptions: event.exceptions.filter((exception) => exception.slot < slot),
  };
}

function recurrenceFrom(whole: Recurrence, slot: number): Recurrence {
  // The slot may be an added date, in which case the rule resumes later or never.
  const [first] = seekSlots(whole, slot, 1, Math.min((whole.last ?? END_OF_TIME) + 1, slot + LOOK_AHEAD));
  if (first === undefined) return { ...whole, rule: '', first: slot, last: slot, count: null };
  const count = whole.count && whole.count - 1 - expandRule(whole, whole.first + 1, first).length;
  return { ...whole, first, count };
}

/** Two series that together give the occurrences of the one. */
export function splitAt(event: StoredEvent, slot: number): [StoredEvent, StoredEvent] {
  const familyId = event.familyId ?? event.id;
  const recurrence = recurrenceFrom(recurrenceOf(event), slot);
  const rest = {
    ...event,
    ...timingAt(recurrence, event.allDay, recurrence.first),
    recurrence,
    exceptions: event.exceptions.filter((exception) => exception.slot >= slot),
  };
  return [
    { ...partBefore(event, slot), familyId },
    { ...freshEvent(rest, event.userId), familyId, importId: event.importId },
  ];
}
