import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { found } from '../../lib/errors';
import { createPause } from '../../lib/timing';
import type { Changes, Details, Move, PostLink, StoredEvent } from '../../models/eventShapes';
import { counterpartOf, shifted } from '../repeats/moves';
import { currentAt, occurrenceAt, recurrenceOf, slotNamed } from '../repeats/occurrences';
import { hasSlot, lastSlotOf, seekSlots } from '../repeats/slots';
import { midnightOf } from '../repeats/wallClock';
import { standingAlone } from './details';
import { MOVES_KEPT, type Located } from './locate';
import { reschedule, type NewSchedule, type RequestedSchedule } from './reschedule';
import type { Selection } from './series';
import { freshEvent } from './store';

interface SeriesEdit extends RequestedSchedule {
  /** Only those that differ from the edited occurrence. */
  details: Partial<Details>;
}

export interface EditResult {
  saved: StoredEvent[];
  removedIds: string[];
  relinks: [PostLink, Located][];
  edited: Located;
}

interface MovedPart {
  next?: StoredEvent;
  move?: Move;
  newSlotOf(old: number): number | undefined;
}

function movePart(
  part: StoredEvent,
  plan: NewSchedule,
  details: Partial<Details>,
  editedSlot: number,
): MovedPart {
  if (!plan.schedule) return { newSlotOf: () => undefined };
  const next: StoredEvent = { ...part, ...details, ...plan.schedule, exceptions: [] };
  // An event that left its series starts one of its own when it repeats again.
  if (next.recurrence && !part.recurrence) next.familyId = null;
  const [before, after] = [recurrenceOf(part), recurrenceOf(next)];
  const move = { id: randomUUID(), before, after, shift: plan.shift, toId: next.id };
  const isUnmoved = isDeepStrictEqual(before, after);

  function newSlotOf(old: number): number | undefined {
    if (!part.recurrence || !next.recurrence) return old === editedSlot ? after.first : undefined;
    if (isUnmoved) return old;
    if (hasSlot(before, old)) return counterpartOf(move, old);
    // An added date stays on its day, while a stray deleted one must not meet the new rule.
    return currentAt(part, old).changes && old + plan.hourShift;
  }
  return { next, move, newSlotOf };
}

/** What is still the edited occurrence's own: not what its series now has, but the times that were typed for it. */
function ownChanges(before: Located, after: Located, edit: SeriesEdit, toDay?: number): Changes | undefined {
  const { changes = {}, timing } = currentAt(before.event, before.slot);
  const own: Changes = Object.fromEntries(
    Object.entries(changes).filter(([name]) => !(name in edit.details)),
  );
  const isAdded = !hasSlot(recurrenceOf(after.event), after.slot);
  if (!isDeepStrictEqual(edit.timing, timing)) {
    const movedByPattern = !isAdded && toDay !== undefined && midnightOf(after.slot) !== toDay;
    if (movedByPattern || isDeepStrictEqual(edit.timing, occurrenceAt(after.event, after.slot).timing))
      delete own.timing;
    else own.timing = edit.timing;
  }
  return isAdded || Object.keys(own).length > 0 ? own : undefined;
}

/** Stands in for an edited occurrence that the series no longer has. */
function nearestTo(slot: number, parts: StoredEvent[]): Located {
  const event = found(parts.find((part) => lastSlotOf(recurrenceOf(part)) >= slot) ?? parts.at(-1));
  const recurrence = recurrenceOf(event);
  const [next = Infinity] = seekSlots(recurrence, Math.max(slot, recurrence.first), 1);
  return { event, slot: Math.min(next, lastSlotOf(recurrence)) };
}

/**
 * Edits the selected parts of a series. Exceptions and posts' links follow their occurrences.
 * An occurrence that the new rule has no place for stays as an event of its own, if it was changed or written about.
 */
export async function editSeries(
  selection: Selection,
  { event, slot }: Located,
  edit: SeriesEdit,
  links: PostLink[],
): Promise<EditResult> {
  const { parts, head } = selection;
  const own = head ? found(parts[0]) : event;
  const { plans, toDay } = await reschedule(selection, { event: own, slot }, edit);
  const final = plans.findLast(({ schedule }) => schedule)?.schedule?.recurrence;
  const end = final ? (final.last ?? Infinity) : -Infinity;

  const kept: StoredEvent[] = [];
  const others: StoredEvent[] = [];
  const removedIds: string[] = [];
  const relinks: EditResult['relinks'] = [];
  let edited: Located | undefined;
  const pause = createPause();

  for (const [index, part] of parts.entries()) {
    const plan = found(plans[index]);
    const { next, move, newSlotOf } = movePart(part, plan, edit.details, slot);
    const loose = new Map<number, StoredEvent>();
    const detach = (old: number): Located => {
      const alone = { ...freshEvent(standingAlone(part, old), part.userId), importId: part.importId };
      if (!loose.has(old)) loose.set(old, alone);
      return { event: found(loose.get(old)), slot: old };
    };

    const isCutOff = (old: number): boolean =>
      shifted(old, 'months' in plan.shift ? [] : plan.shift.byWeekday) > end;
    const exceptions = new Map<number, Changes | null>();
    for (const { slot: old, changes } of final ? part.exceptions : []) {
      const at = newSlotOf(old);
      if (at !== undefined && !exceptions.has(at)) exceptions.set(at, changes);
      else if (changes && Object.keys(changes).length > 0 && !isCutOff(old)) detach(old);
      await pause();
    }
    for (const skipped of plan.skipped) if (!exceptions.has(skipped)) exceptions.set(skipped, null);

    const editedSlot = part === own ? newSlotOf(slot) : undefined;
    if (next && editedSlot !== undefined) {
      edited = { event: next, slot: editedSlot };
      const changes = final && part.recurrence && ownChanges({ event: part, slot }, edited, edit, toDay);
      if (changes) exceptions.set(editedSlot, changes);
      else exceptions.delete(editedSlot);
    }

    for (const link of links.filter(({ eventId }) => eventId === (part === own ? event : part).id)) {
      const old = slotNamed(part, Date.parse(link.occurrenceStart ?? ''));
      if (old === undefined) continue;
      const at = loose.has(old) ? undefined : newSlotOf(old);
      const stays = next && at !== undefined && exceptions.get(at) !== null;
      relinks.push([link, stays ? { event: next, slot: at } : detach(old)]);
    }

    // Old names lead to the event that had them.
    const idHolder = part === own && head ? { ...head } : next;
    if (idHolder && move && (idHolder !== next || !isDeepStrictEqual(move.before, move.after)))
      idHolder.moves = [...idHolder.moves, move].slice(-MOVES_KEPT);
    if (idHolder && idHolder !== next) others.push(idHolder);
    if (!idHolder) removedIds.push(part.id);
    if (next) {
      next.exceptions = [...exceptions].map(([at, changes]) => ({ slot: at, changes }));
      kept.push(next);
    }
    others.push(...loose.values());
  }
  return { saved: [...kept, ...others], removedIds, relinks, edited: edited ?? nearestTo(slot, kept) };
}
