import { found, HttpError } from '../../lib/errors';
import type { StoredEvent } from '../../models/eventShapes';
import { counterpartOf } from '../repeats/moves';
import { recurrenceOf, slotNamed } from '../repeats/occurrences';
import { slotAt } from '../repeats/slots';
import { instantOf } from '../repeats/wallClock';

export const MOVES_KEPT = 10;

export interface Located<Event extends StoredEvent = StoredEvent> {
  event: Event;
  slot: number;
}

/** Finds one of a user's occurrences, by its present name or by one that edits have since replaced. */
export async function locate<Event extends StoredEvent>(
  loadOwn: (id: string, name?: number) => Promise<Event[]>,
  id: string,
  occurrenceStart?: string,
): Promise<Located<Event>> {
  let event = found((await loadOwn(id, occurrenceStart ? Date.parse(occurrenceStart) : undefined))[0]);
  if (!occurrenceStart) return { event, slot: recurrenceOf(event).first };
  let name = Date.parse(occurrenceStart);
  for (let hop = 0; hop <= MOVES_KEPT; hop++) {
    const slot = slotNamed(event, name);
    if (slot !== undefined) return { event, slot };
    const move = event.moves.findLast(({ before }) => slotAt(before, name) !== undefined);
    if (!move && !event.recurrence) return { event, slot: recurrenceOf(event).first };
    const wasDeleted = event.recurrence && slotAt(event.recurrence, name) !== undefined;
    if (!move || wasDeleted) break;
    name = instantOf(found(counterpartOf(move, found(slotAt(move.before, name)))), move.after.zone);
    event = found((await loadOwn(move.toId, name))[0]);
  }
  throw new HttpError(404, 'notFound');
}
