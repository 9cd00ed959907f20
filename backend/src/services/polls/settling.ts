import type { Poll } from '@porchlight/common/contracts/polls';
import { isPast, maySettle } from '@porchlight/common/rules/polls';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found, HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { groups } from '../../models/groups';
import { attendance, votes } from '../../models/polls';
import { recordActivity } from '../activities';
import type { Viewer } from '../sessions';
import { confirmedOn, loadOptions } from './options';
import { getPoll, lockPoll, requirePollAccess, revisePoll, type PollAccess } from './reading';

/** The owner confirms, changes and cancels meetups, and may let members do so with their own. */
export async function requireRightToSettle(
  queries: Queries,
  viewer: Viewer,
  { role, record: { groupId, authorUserId } }: PollAccess,
): Promise<void> {
  const membersSettle =
    role === 'member' &&
    (await queries.$count(groups, and(eq(groups.id, groupId), groups.membersSettle))) > 0;
  if (!maySettle({ role, membersSettle }, authorUserId === viewer.id)) throw new HttpError(403, 'ownerOnly');
}

export async function confirmPoll(
  context: Context,
  viewer: Viewer,
  pollId: string,
  { optionId, revision = Infinity }: { optionId: string; revision?: number },
): Promise<Serializable<Poll>> {
  const access = await requirePollAccess(context, viewer, pollId);
  await requireRightToSettle(context.db, viewer, access);
  await context.db.transaction(async (tx) => {
    const poll = await lockPoll(tx, pollId);
    const option = found((await loadOptions(tx, pollId)).find(({ id }) => id === optionId));
    if (poll.state !== 'open') throw new HttpError(409, 'pollSettled');
    if (isPast(option, context.clock.now().getTime())) throw new HttpError(409, 'optionPassed');
    if ((poll.fieldEdits[`${optionId} time`]?.revision ?? 0) > revision)
      throw new HttpError(409, 'optionChanged');

    const { userId, answer, updatedAt } = votes;
    await tx
      .insert(attendance)
      .select(
        tx
          .select({ pollId: votes.pollId, userId, answer, updatedAt })
          .from(votes)
          .where(eq(votes.optionId, optionId)),
      );
    await recordActivity(tx, {
      kind: 'pollConfirmed',
      groupId: poll.groupId,
      pollId,
      actorProfileId: access.profileId,
    });
    await revisePoll(tx, poll, confirmedOn(option, context.clock.now()));
  });
  return getPoll(context, viewer, pollId);
}

/** Of a repeating meetup, this skips one occurrence. */
export async function cancelPoll(
  context: Context,
  viewer: Viewer,
  pollId: string,
): Promise<Serializable<Poll>> {
  const access = await requirePollAccess(context, viewer, pollId);
  await requireRightToSettle(context.db, viewer, access);
  await context.db.transaction(async (tx) => {
    const poll = await lockPoll(tx, pollId);
    if (poll.state === 'cancelled') throw new HttpError(409, 'pollSettled');
    await recordActivity(tx, {
      kind: 'pollCancelled',
      groupId: poll.groupId,
      pollId,
      actorProfileId: access.profileId,
    });
    await revisePoll(tx, poll, { state: 'cancelled' });
  });
  return getPoll(context, viewer, pollId);
}
