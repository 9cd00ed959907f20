import type { EventTarget, Scope } from '@porchlight/common/contracts/events';
import { DAY, SECOND } from '@porchlight/common/durations';
import { and, eq, inArray, isNotNull, ne, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { personalEvents } from '../../models/events';
import type { Recurrence, StoredEvent } from '../../models/eventShapes';
import { byPlaceInSeries } from '../repeats/endings';
import { recurrenceOf, timingAt } from '../repeats/occurrences';
import { expandRule, seekSlots } from '../repeats/slots';
import { END_OF_TIME } from '../repeats/wallClock';
import type { Located } from './locate';
import { freshEvent, loadEvents, saveEvents } from './store';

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

// "This and following" stores a series as several events, its parts. To its owner it is still one.

export const seriesIdOf = ({ id, familyId }: StoredEvent): string => familyId ?? id;

/** The parts of this event's series, in order. */
export async function loadSeries(tx: Queries, event: StoredEvent): Promise<StoredEvent[]> {
  if (!event.familyId || !event.recurrence) return [event];
  const { id, familyId, recurrence } = personalEvents;
  const isOtherPart = and(eq(familyId, event.familyId), ne(id, event.id), isNotNull(recurrence)) as SQL;
  const parts = [event, ...(await loadEvents(tx, event.userId, isOtherPart))];
  return parts.sort((a, b) => byPlaceInSeries(recurrenceOf(a), recurrenceOf(b)));
}

/** An event that does not repeat has only itself. */
export const scopeOf = ({ recurrence }: StoredEvent, { scope, occurrenceStart }: EventTarget): Scope =>
  recurrence ? (scope ?? (occurrenceStart ? 'this' : 'all')) : 'all';

export interface Selection<Part = StoredEvent> {
  /** As it is stored. */
  series: Part[];
  /** The parts that stay as they are, and those that the user means. */
  earlier: Part[];
  parts: Part[];
  /** The last of `earlier`, if it had to be cut from the first of `parts`. */
  head?: Part;
}

export function selectParts(series: StoredEvent[], { event, slot }: Located, scope: Scope): Selection {
  const index = scope === 'all' ? 0 : series.indexOf(event);
  const [earlier, parts] = [series.slice(0, index), series.slice(index)];
  if (scope === 'all' || slot <= recurrenceOf(event).first) return { series, earlier, parts };
  const [head, rest] = splitAt(event, slot);
  return { series, earlier: [...earlier, head], parts: parts.with(0, rest), head };
}

/** Stores what its owner changed, which an import must then leave alone. */
export async function saveChanges(
  tx: Queries,
  now: Date,
  saved: StoredEvent[],
  removedIds: string[] = [],
): Promise<void> {
  if (removedIds.length > 0) await tx.delete(personalEvents).where(inArray(personalEvents.id, removedIds));
  await saveEvents(
    tx,
    saved.map((event) => ({ ...event, editedAt: now.getTime() })),
  );
}
