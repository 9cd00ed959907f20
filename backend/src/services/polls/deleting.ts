import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { HttpError } from '../../lib/errors';
import { notificationBatches as batches } from '../../models/notifications';
import { meetupSeries, polls } from '../../models/polls';
import { isCancellationQueued } from '../activities';
import { announceChange } from '../announce';
import { lockGroup } from '../groups/membership';
import type { Viewer } from '../sessions';
import { lockPoll, requirePollAccess } from './reading';

/** A meetup is in people's calendars, so it goes only once they have been sent its cancellation. */
export async function deletePoll(context: Context, viewer: Viewer, pollId: string): Promise<void> {
  const { groupId } = (await requirePollAccess(context, viewer, pollId, 'owner')).record;
  await context.db.transaction(async (tx) => {
    await lockGroup(tx, groupId);
    const { state, confirmedOptionId, familyId } = await lockPoll(tx, pollId);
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
    // A repeat ends with its last coming date, or it would bring the meetup back.
    if (
      familyId &&
      !(await tx.$count(
        polls,
        and(eq(polls.seriesId, familyId), gt(polls.confirmedStart, context.clock.now())),
      ))
    )
      await tx.delete(meetupSeries).where(eq(meetupSeries.id, familyId));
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
