import { isDeepStrictEqual } from 'node:util';
import { and, eq, gt, inArray, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found, HttpError } from '../../lib/errors';
import { calendarImports, eventDeletions, personalEvents } from '../../models/events';
import type { Deletion, StoredEvent } from '../../models/eventShapes';
import { counterpartOf } from '../repeats/moves';
import { occurrenceAt, recurrenceOf, slotNamed } from '../repeats/occurrences';
import { hasSlot, lastSlotOf } from '../repeats/slots';
import { endOfDay } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { standingAlone } from './details';
import type { Located } from './locate';
import { postLinksOf, relink } from './postLinks';
import { partBefore, saveChanges, seriesIdOf, splitAt } from './series';
import { changeCalendar, enforceLimits, freshEvent, loadEvents } from './store';

interface Restored {
  /** None when the calendar has it all again already. */
  events: StoredEvent[];
  /** Where a slot of the deleted event is now, if that is somewhere new. */
  placeOf?(slot: number): Located | undefined;
}

/** Follows a deleted occurrence through the edits that its series has had since. */
function trace({ before, slot: deleted }: Deletion, present: StoredEvent[]): Located | undefined {
  let event = present.find(({ uid }) => uid === before.uid);
  let slot: number | undefined = deleted;
  let moves = event?.moves.filter((move) => !before.moves.some((old) => isDeepStrictEqual(old, move))) ?? [];
  for (let move = moves.shift(); move && event && slot !== undefined; move = moves.shift()) {
    if (!hasSlot(move.before, slot)) continue;
    slot = counterpartOf(move, slot);
    const { toId } = move;
    if (toId === event.id) continue;
    event = present.find(({ id }) => id === toId);
    moves = [...(event?.moves ?? [])];
  }
  return event && slot !== undefined ? { event, slot } : undefined;
}

/** It goes back into its series, or stands alone if that has no place for it any more. */
function restoreOccurrence(deletion: Deletion, present: StoredEvent[]): Restored {
  const { before, slot } = deletion;
  const gap = trace(deletion, present);
  let place: Located;
  if (gap?.event.exceptions.some((exception) => exception.slot === gap.slot && !exception.changes)) {
    const exceptions = [
      ...gap.event.exceptions.filter((exception) => exception.slot !== gap.slot),
      ...before.exceptions.map(({ changes }) => ({ slot: gap.slot, changes })),
    ];
    place = { event: { ...gap.event, exceptions }, slot: gap.slot };
  } else {
    const { name } = occurrenceAt(before, slot);
    if (present.some((part) => slotNamed(part, name) !== undefined)) return { events: [] };
    const alone = freshEvent(standingAlone(before, slot), before.userId);
    place = { event: { ...alone, importId: before.importId }, slot };
  }
  return { events: [place.event], placeOf: (old) => (old === slot ? place : undefined) };
}

/** A part without the days that its series has been extended over since. */
function uncovered(part: StoredEvent, present: StoredEvent[]): StoredEvent[] {
  const own = recurrenceOf(part);
  const earlier = present.flatMap(({ recurrence }) =>
    recurrence && recurrence.first < own.first ? recurrence : [],
  );
  const covered = Math.max(...earlier.map(lastSlotOf));
  if (!part.recurrence || earlier.length === 0 || endOfDay(covered) < own.first) return [part];
  return endOfDay(covered) < lastSlotOf(own) && covered < Infinity
    ? [splitAt(part, endOfDay(covered))[1]]
    : [];
}

/** Puts back only what this deletion took, so that other deletions and edits made since then stay. */
function restoreParts({ scope, slot, before, otherParts = [] }: Deletion, present: StoredEvent[]): Restored {
  const then = recurrenceOf(before);
  const wasCut = scope === 'following' && slot > then.first;
  const whole = wasCut ? otherParts : [before, ...otherParts];
  if (whole.some((part) => present.some(({ id, uid }) => id === part.id || uid === part.uid)))
    return { events: [] };

  const head = wasCut ? present.find(({ uid }) => uid === before.uid) : undefined;
  const [now, left] = [head?.recurrence, recurrenceOf(partBefore(before, slot))];
  if (head && now?.rule === left.rule && now.first === left.first && now.last === left.last) {
    const recurrence = { ...now, last: then.last, count: then.count };
    const exceptions = [
      ...head.exceptions.filter((exception) => exception.slot < slot),
      ...before.exceptions,
    ];
    return { events: [{ ...head, recurrence, exceptions }, ...otherParts] };
  }

  const [own] = uncovered(wasCut ? splitAt(before, slot)[1] : before, present);
  const events = [...(own ? [own] : []), ...otherParts.flatMap((part) => uncovered(part, present))];
  if (head && events.length > 0) events.push({ ...head, familyId: seriesIdOf(before) });
  const placeOf = (old: number): Located | undefined =>
    own && slotNamed(own, occurrenceAt(before, old).name) !== undefined
      ? { event: own, slot: old }
      : undefined;
  return { events, placeOf };
}

/** An event whose import has been removed since comes back as the user's own. */
async function withPresentImports(tx: Queries, events: StoredEvent[]): Promise<StoredEvent[]> {
  const wanted = events.flatMap(({ importId }) => importId ?? []);
  if (wanted.length === 0) return events;
  const imports = await tx.select().from(calendarImports).where(inArray(calendarImports.id, wanted));
  return events.map((event) =>
    imports.some(({ id }) => id === event.importId) ? event : { ...event, importId: null },
  );
}

export function undoDeletion(context: Context, viewer: Viewer, deletionId: string): Promise<void> {
  return changeCalendar(context, viewer.id, async (tx) => {
    const now = context.clock.now();
    const [row] = await tx
      .delete(eventDeletions)
      .where(
        and(
          eq(eventDeletions.id, deletionId),
          eq(eventDeletions.userId, viewer.id),
          gt(eventDeletions.expiresAt, now),
        ),
      )
      .returning();
    const { deletion } = found(row);
    const { before, otherParts = [] } = deletion;
    const isAmongTaken = (key: 'id' | 'uid'): SQL =>
      inArray(personalEvents[key], [before[key], ...otherParts.map((part) => part[key])]);
    const isRelated = or(
      isAmongTaken('id'),
      isAmongTaken('uid'),
      eq(personalEvents.familyId, seriesIdOf(before)),
    );
    const present = await loadEvents(tx, viewer.id, isRelated as SQL);

    const { events, placeOf } = (deletion.scope === 'this' ? restoreOccurrence : restoreParts)(
      deletion,
      present,
    );
    if (events.length === 0) throw new HttpError(409, 'alreadyOnCalendar');
    await saveChanges(tx, now, await withPresentImports(tx, events));
    await enforceLimits(tx, viewer.id);

    for (const link of placeOf ? await postLinksOf(tx, viewer.id, [before.id]) : []) {
      const name = Date.parse(link.occurrenceStart ?? '');
      // A name that its series has given to another occurrence since is that one's.
      if (present.some((event) => event.id === before.id && slotNamed(event, name) !== undefined)) continue;
      const old = slotNamed(before, name);
      const place = old === undefined ? undefined : placeOf?.(old);
      if (place) await relink(tx, link, place);
    }
  });
}
