import { randomUUID } from 'node:crypto';
import type { EventTarget } from '@porchlight/common/contracts/events';
import { HOUR, later } from '@porchlight/common/durations';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { eventDeletions, personalEvents } from '../../models/events';
import type { Deletion, Exception, StoredEvent } from '../../models/eventShapes';
import { found, Refusal } from '../refusal';
import { recurrenceOf } from '../repeats/occurrences';
import { hasSlot } from '../repeats/slots';
import type { Viewer } from '../sessions';
import { withException } from './details';
import { locate, scopeOf } from './locate';
import { partBefore } from './split';
import { changeCalendar, holdToCaps, loadEvents, ownEventsIn, saveEvents } from './store';

const UNDO_TIME = HOUR;

const isTakenBy =
  ({ scope, slot }: Pick<Deletion, 'scope' | 'slot'>) =>
  (exception: Exception): boolean =>
    ({ this: exception.slot === slot, following: exception.slot >= slot, all: true })[scope];

export function deleteEvent(
  context: Context,
  viewer: Viewer,
  id: string,
  target: EventTarget,
): Promise<{ deletionId: string }> {
  return changeCalendar(context, viewer.id, async (tx) => {
    const located = await locate(ownEventsIn(tx, viewer.id), id, target.occurrenceStart);
    const { event, slot } = located;
    const scope = scopeOf(located, target);
    if (scope === 'all') await tx.delete(personalEvents).where(eq(personalEvents.id, event.id));
    else
      await saveEvents(tx, [scope === 'this' ? withException(event, slot, null) : partBefore(event, slot)]);

    const before = { ...event, exceptions: event.exceptions.filter(isTakenBy({ scope, slot })) };
    const deletionId = randomUUID();
    await tx.insert(eventDeletions).values({
      id: deletionId,
      userId: viewer.id,
      deletion: { scope, slot, before },
      deletedAt: context.clock.now(),
      expiresAt: later(context.clock.now(), UNDO_TIME),
    });
    return { deletionId };
  });
}

/** Puts back only what this deletion took, so that other deletions and edits made since then stay. */
async function restored(tx: Queries, deletion: Deletion): Promise<StoredEvent | undefined> {
  const { scope, slot, before } = deletion;
  const [current] = await loadEvents(tx, before.userId, eq(personalEvents.uid, before.uid));
  if (scope === 'all') return current ? undefined : before;

  const [then, now] = [recurrenceOf(before), current?.recurrence];
  if (!current || now?.rule !== then.rule || now.first !== then.first) return undefined;
  const stillFits =
    scope === 'this'
      ? hasSlot(now, slot) === hasSlot(then, slot)
      : now.last === partBefore(before, slot).recurrence?.last;
  if (!stillFits) return undefined;
  const wasTaken = isTakenBy(deletion);
  return {
    ...current,
    recurrence: scope === 'this' ? now : { ...now, last: then.last, count: then.count },
    exceptions: [...current.exceptions.filter((exception) => !wasTaken(exception)), ...before.exceptions],
  };
}

export function undoDeletion(context: Context, viewer: Viewer, deletionId: string): Promise<void> {
  return changeCalendar(context, viewer.id, async (tx) => {
    const [row] = await tx
      .delete(eventDeletions)
      .where(
        and(
          eq(eventDeletions.id, deletionId),
          eq(eventDeletions.userId, viewer.id),
          gt(eventDeletions.expiresAt, context.clock.now()),
        ),
      )
      .returning();
    const event = await restored(tx, found(row).deletion);
    if (!event) throw new Refusal(409, 'cannotUndoDeletion');
    await saveEvents(tx, [event]);
    await holdToCaps(tx, viewer.id);
  });
}

export async function forgetDeletedEvents({ db, clock }: Context): Promise<void> {
  await db.delete(eventDeletions).where(lte(eventDeletions.expiresAt, clock.now()));
}
