import type { EventTarget, Scope } from '@porchlight/common/contracts/events';
import type { StoredEvent } from '../../models/eventShapes';
import { found, Refusal } from '../refusal';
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
  loadOwn: (id: string) => Promise<Event[]>,
  id: string,
  occurrenceStart?: string,
): Promise<Located<Event>> {
  let event = found((await loadOwn(id))[0]);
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
    if (move.toId !== event.id) event = found((await loadOwn(move.toId))[0]);
  }
  throw new Refusal(404, 'notFound');
}

/** An event that does not repeat has only itself, and "following" from the first occurrence is all of them. */
export function scopeOf({ event, slot }: Located, { scope, occurrenceStart }: EventTarget): Scope {
  if (!event.recurrence || (scope === 'following' && slot <= event.recurrence.first)) return 'all';
  return scope ?? (occurrenceStart ? 'this' : 'all');
}
