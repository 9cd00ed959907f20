import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { HttpError } from '../../lib/errors';
import { notificationBatches as batches } from '../../models/notifications';
import { meetupSeries, polls } from '../../models/polls';
import { isCancellationQueued } from '../activities';
import { announceChange } from '../announce';
import { lockGroup } from '../groups/membership';
import { midnightOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { lockPoll, requirePollAccess } from './reading';

/** A repeat must not bring a deleted date back. It ends with its last coming one. */
async function keepOutOfSeries(tx: Queries, seriesId: string, slot: number, now: Date): Promise<void> {
  const isTheSeries = eq(meetupSeries.id, seriesId);
  const deletedDays = sql`${meetupSeries.deletedDays} || ${midnightOf(slot)}::bigint`;
  if (await tx.$count(polls, and(eq(polls.seriesId, seriesId), gt(polls.confirmedStart, now))))
    await tx.update(meetupSeries).set({ deletedDays }).where(isTheSeries);
  else await tx.delete(meetupSeries).where(isTheSeries);
}

/** A meetup is in people's calendars, so it goes only once they have been sent its cancellation. */
export async function deletePoll(context: Context, viewer: Viewer, pollId: string): Promise<void> {
  const { groupId } = (await requirePollAccess(context, viewer, pollId, 'owner')).record;
  await context.db.transaction(async (tx) => {
    await lockGroup(tx, groupId);
    const { state, confirmedOptionId, familyId, seriesSlot } = await lockPoll(tx, pollId);
    if (state === 'confirmed') throw new HttpError(409, 'cancelFirst');
    const isUnmailed = and(
      eq(batches.pollId, pollId),
      eq(batches.kind, 'cancelled'),
      // What was left for a digest carries no file, and would hold the owner up for a day.
      eq(batches.mailTopic, 'meetups'),
      isNotNull(batches.mailAt),
    );
    // In this order, since the job writes its notices before it leaves the queue.
    if (
      confirmedOptionId &&
      ((await isCancellationQueued(tx, pollId)) || (await tx.$count(batches, isUnmailed)))
    )
      throw new HttpError(409, 'cancellationUnsent');
    await tx.delete(polls).where(eq(polls.id, pollId));
    if (familyId) await keepOutOfSeries(tx, familyId, seriesSlot ?? 0, context.clock.now());
    await announceChange(
      tx,
      { groupId },
      'polls',
      'messages',
      'groups',
      'calendar',
      'search',
      'notifications',
    );
  });
}
