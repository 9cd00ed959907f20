import { isDeepStrictEqual } from 'node:util';
import type { Queries } from '../../database/connect';
import type { Changes, Details, Exception, Move, StoredEvent } from '../../models/eventShapes';
import { counterpartOf, hourShiftOf } from '../repeats/moves';
import { currentAt, recurrenceOf, slotNamed } from '../repeats/occurrences';
import { hasSlot } from '../repeats/slots';
import { standingAlone } from './details';
import { MOVES_KEPT, type Located } from './locate';
import { reschedule, type Wish } from './reschedule';
import { splitAt } from './split';
import { freshEvent, holdToCaps, saveEvents } from './store';
import { relink, storyLinksOf } from './storyLinks';

interface SeriesEdit extends Wish {
  /** Only those that differ from the edited occurrence. */
  details: Partial<Details>;
}

/** What the whole series now has is no longer the edited occurrence's own. */
function handedToSeries({ event, slot }: Located, edit: SeriesEdit): Exception[] {
  const retimed = !isDeepStrictEqual(edit.timing, currentAt(event, slot).timing);
  const staysOwn = ([name]: [string, unknown]): boolean =>
    name === 'timing' ? !retimed : !(name in edit.details);
  return event.exceptions.map((exception) =>
    exception.slot === slot && exception.changes
      ? { slot, changes: Object.fromEntries(Object.entries(exception.changes).filter(staysOwn)) }
      : exception,
  );
}

/** A count that the user left alone goes on counting across the split. */
function withCountLeft(edit: SeriesEdit, whole: StoredEvent, part: StoredEvent): SeriesEdit {
  const { repeat } = edit;
  if (!repeat?.count || repeat.count !== whole.recurrence?.count) return edit;
  return { ...edit, repeat: { ...repeat, count: part.recurrence?.count ?? 1 } };
}

/**
 * Edits a whole event, or its part from one occurrence on. Exceptions and posts' links follow their occurrences.
 * An occurrence that the new rule has no place for stays as an event of its own, if it was changed or written about.
 */
export async function editSeries(
  tx: Queries,
  { event, slot }: Located,
  edit: SeriesEdit,
  scope: 'following' | 'all',
): Promise<Located> {
  const [earlier, part] = scope === 'following' ? splitAt(event, slot) : [undefined, event];
  const { schedule, ...slots } = reschedule(part, slot, withCountLeft(edit, event, part));
  const edited: StoredEvent = { ...part, ...edit.details, ...schedule, exceptions: [] };
  const move: Move = { before: recurrenceOf(part), after: recurrenceOf(edited), ...slots, toId: edited.id };

  const newSlotOf = (old: number): number | undefined => {
    if (!edited.recurrence) return old === slot ? move.toSlot : undefined;
    return hasSlot(move.before, old) ? counterpartOf(move, old) : old + hourShiftOf(move);
  };
  const loose = new Map<number, StoredEvent>();
  const cutLoose = (old: number): Located => {
    const alone = loose.get(old) ?? {
      ...freshEvent(standingAlone(part, old), part.userId),
      importId: part.importId,
    };
    loose.set(old, alone);
    return { event: alone, slot: old };
  };

  const exceptions = new Map<number, Changes | null>();
  for (const { slot: old, changes } of edited.recurrence ? handedToSeries({ event: part, slot }, edit) : []) {
    const next = newSlotOf(old);
    if (next !== undefined && !exceptions.has(next)) exceptions.set(next, changes);
    else if (changes && old <= (move.after.last ?? old)) cutLoose(old);
  }
  edited.exceptions = [...exceptions].map(([at, changes]) => ({ slot: at, changes }));

  for (const link of await storyLinksOf(tx, event.userId, [event.id])) {
    const old = slotNamed(part, Date.parse(link.occurrenceStart ?? ''));
    if (old === undefined) continue;
    const next = loose.has(old) ? undefined : newSlotOf(old);
    await relink(
      tx,
      link,
      next === undefined || exceptions.get(next) === null ? cutLoose(old) : { event: edited, slot: next },
    );
  }

  const namesake = earlier ?? edited;
  if (earlier || !isDeepStrictEqual(move.before, move.after))
    namesake.moves = [...event.moves, move].slice(-MOVES_KEPT);
  const events = [...new Set([namesake, edited]), ...loose.values()];
  await saveEvents(tx, events);
  if (events.length > 1 || (edited.recurrence && !event.recurrence)) await holdToCaps(tx, event.userId);
  return { event: edited, slot: newSlotOf(slot) ?? move.after.first };
}
