import { randomUUID } from 'node:crypto';
import { fieldError } from '@porchlight/common/contracts/errors';
import type { NewPoll, Poll } from '@porchlight/common/contracts/polls';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { pollReads } from '../../models/chat';
import { profiles } from '../../models/groups';
import { attendance, polls } from '../../models/polls';
import { requireAccess } from '../access';
import { recordActivity } from '../activities';
import type { Viewer } from '../sessions';
import {
  checkDeadline,
  checkNewOptions,
  confirmedOn,
  insertOptions,
  pollSearchWords,
  readOption,
} from './options';
import { announcePoll, getPoll } from './reading';
import { requireRightToSettle } from './settling';

async function checkIsRetry(tx: Queries, viewer: Viewer, groupId: string, pollId: string): Promise<void> {
  const [creator] = await tx
    .select({ userId: profiles.userId, groupId: profiles.groupId })
    .from(polls)
    .innerJoin(profiles, eq(profiles.id, polls.creatorProfileId))
    .where(eq(polls.id, pollId));
  if (creator?.userId !== viewer.id || creator.groupId !== groupId) throw new HttpError(409, 'idTaken');
}

export async function createPoll(
  context: Context,
  viewer: Viewer,
  input: NewPoll,
): Promise<Serializable<Poll>> {
  const { id: pollId = randomUUID(), groupId, title, note = '', zone, confirmed } = input;
  const access = await requireAccess(context, viewer, { groupId, authorUserId: viewer.id });
  const options = input.options.map((option, index) => readOption(`options.${index}`, option, zone));
  if (confirmed) {
    await requireRightToSettle(context.db, viewer, access);
    if (options.length > 1)
      throw new HttpError(400, 'invalid', { fields: { options: fieldError('tooMany', 1) } });
  }
  const chosen = confirmed ? options[0] : undefined;
  const deadline = chosen ? null : input.deadline;
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    const [created] = await tx
      .insert(polls)
      .values({
        id: pollId,
        groupId,
        creatorProfileId: access.profileId,
        title,
        note,
        zone,
        deadline: deadline ? new Date(deadline) : null,
        searchWords: pollSearchWords({ title, note }, options),
        createdAt: now,
        ...(chosen && confirmedOn(chosen, now)),
      })
      .onConflictDoNothing()
      .returning({ id: polls.id, groupId: polls.groupId });
    if (!created) return checkIsRetry(tx, viewer, groupId, pollId);
    // Checked only now, since a late retry's options may have passed meanwhile.
    checkNewOptions('options', options, [], now);
    checkDeadline(deadline, options, now);
    await insertOptions(tx, created, options);
    await tx.insert(pollReads).values({ pollId, userId: viewer.id, lastSequence: 0 });
    if (chosen)
      await tx.insert(attendance).values({ pollId, userId: viewer.id, answer: 'yes', updatedAt: now });
    const kind = chosen ? 'pollConfirmed' : 'pollCreated';
    await recordActivity(tx, { kind, groupId, pollId, actorProfileId: access.profileId });
    await announcePoll(tx, groupId, pollId);
  });
  return getPoll(context, viewer, pollId);
}
