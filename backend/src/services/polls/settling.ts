import type { Poll } from '@porchlight/common/contracts/polls';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found, HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { pollOptions, polls } from '../../models/polls';
import { recordActivity } from '../activities';
import type { Viewer } from '../sessions';
import { announcePoll, getPoll, requirePollAccess } from './reading';

const moves = {
  confirmed: { from: ['open'], kind: 'pollConfirmed' },
  cancelled: { from: ['open', 'confirmed'], kind: 'pollCancelled' },
} as const;

type Outcome = { state: 'confirmed'; confirmedOptionId: string } | { state: 'cancelled' };

export async function checkOptionOf(
  { db }: Context,
  pollId: string,
  optionId: string,
): Promise<{ start: Date }> {
  const [option] = await db
    .select({ start: pollOptions.start })
    .from(pollOptions)
    .where(and(eq(pollOptions.id, optionId), eq(pollOptions.pollId, pollId)));
  return found(option);
}

/** Confirms or cancels. The update is conditional, so of two that race, one wins. */
export async function settlePoll(
  context: Context,
  viewer: Viewer,
  pollId: string,
  outcome: Outcome,
): Promise<Serializable<Poll>> {
  const { record, profileId } = await requirePollAccess(context, viewer, pollId, 'owner');
  const option =
    outcome.state === 'confirmed'
      ? await checkOptionOf(context, pollId, outcome.confirmedOptionId)
      : undefined;
  const { from, kind } = moves[outcome.state];
  await context.db.transaction(async (tx) => {
    const [moved] = await tx
      .update(polls)
      .set({ ...outcome, confirmedStart: option?.start, version: sql`${polls.version} + 1` })
      .where(and(eq(polls.id, pollId), inArray(polls.state, from)))
      .returning({ id: polls.id });
    if (!moved) throw new HttpError(409, 'pollSettled');
    await recordActivity(tx, { kind, groupId: record.groupId, pollId, actorProfileId: profileId });
    await announcePoll(tx, record.groupId, pollId);
  });
  return getPoll(context, viewer, pollId);
}
