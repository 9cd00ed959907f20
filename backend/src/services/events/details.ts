import { isDeepStrictEqual } from 'node:util';
import type { Changes, Details, EventContent, Timing } from '../../models/eventShapes';
import { currentAt, occurrenceAt } from '../repeats/occurrences';

export const detailNames = ['title', 'place', 'note', 'busy', 'reminderMin'] as const;

export const changedDetails = (from: Details, to: Partial<Details>): Partial<Details> =>
  Object.fromEntries(
    detailNames
      .filter((name) => to[name] !== undefined && to[name] !== from[name])
      .map((name) => [name, to[name]]),
  );

/** An event that does not repeat. A date is the same in every zone. */
export function loneEvent(details: Details, { allDay, start, end }: Timing, zone: string): EventContent {
  const { title, place, note, busy, reminderMin } = details;
  const timing = { allDay, start, end, zone: allDay ? 'UTC' : zone };
  return { title, place, note, busy, reminderMin, ...timing, recurrence: null, exceptions: [] };
}

/** One occurrence as it stands, cut loose from its series. */
export function standingAlone(event: EventContent, slot: number): EventContent {
  const { changes, timing } = currentAt(event, slot);
  return loneEvent({ ...event, ...changes }, timing, event.zone);
}

/** Only what differs is kept, so that the occurrence follows its series in everything else. */
export function changesFrom(series: EventContent, slot: number, wanted: Details & Timing): Changes {
  const timing = { allDay: wanted.allDay, start: wanted.start, end: wanted.end };
  const moved = !isDeepStrictEqual(timing, occurrenceAt(series, slot).timing);
  return { ...changedDetails(series, wanted), ...(moved && { timing }) };
}

export const withException = <Event extends EventContent>(
  event: Event,
  slot: number,
  changes: Changes | null,
): Event => ({
  ...event,
  exceptions: [...event.exceptions.filter((exception) => exception.slot !== slot), { slot, changes }],
});
