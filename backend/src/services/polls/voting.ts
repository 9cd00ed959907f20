import type { NewVote, Poll } from '@porchlight/common/contracts/polls';
import { and, eq, exists, gt, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { HttpError } from '../../lib/errors';
import { FairQueue } from '../../lib/queues';
import type { Serializable } from '../../lib/serializable';
import { pollOptions, polls, votes } from '../../models/polls';
import { announcing } from '../announce';
import type { Viewer } from '../sessions';
import { getPoll, requirePollAccess } from './reading';
import { checkOptionOf } from './settling';

const given = sql.placeholder;

/** By poll id. Votes and messages lock their poll, so they wait for each other here, without a connection. */
export const pollWrites = new FairQueue({ budgetPerUser: 1 });

/** Raising the version locks the poll's row, so a vote lands wholly before a confirm or not at all. */
const saveVote = prepared('save_vote', (db) => {
  const hasOption = exists(
    db
      .select({ id: pollOptions.id })
      .from(pollOptions)
      .where(and(eq(pollOptions.id, given('optionId')), eq(pollOptions.pollId, polls.id))),
  );
  const beforeDeadline = or(isNull(polls.deadline), gt(polls.deadline, given('now')));
  const open = db.$with('open_poll').as(
    db
      .update(polls)
      .set({ version: sql`${polls.version} + 1` })
      .where(and(eq(polls.id, given('pollId')), eq(polls.state, 'open'), beforeDeadline, hasOption))
      .returning({ id: polls.id, groupId: polls.groupId, version: polls.version }),
  );
  const saved = db.$with('saved').as(
    db
      .insert(votes)
      .select(
        sql`select ${open.id}, ${given('optionId')}, ${given('userId')}, ${given('answer')}, ${given('votedAt')} from ${open}`,
      )
      .onConflictDoUpdate({
        target: [votes.optionId, votes.userId],
        set: {
          answer: sql`case when excluded.updated_at >= ${votes.updatedAt} then excluded.answer else ${votes.answer} end`,
          updatedAt: sql`greatest(excluded.updated_at, ${votes.updatedAt})`,
        },
      })
      .returning(),
  );
  const announcement = sql`json_build_object(
    'kind', 'frame',
    'to', json_build_object('groupId', ${open.groupId}),
    'frame', json_build_object(
      'type', 'vote:update', 'groupId', ${open.groupId}, 'pollId', ${open.id}, 'version', ${open.version},
      'optionId', ${saved.optionId}, 'userId', ${saved.userId}, 'answer', ${saved.answer}
    )
  )`;
  return db
    .with(open, saved)
    .select({ announced: announcing(announcement) })
    .from(open)
    .crossJoin(saved);
});

export async function castVote(
  context: Context,
  viewer: Viewer,
  pollId: string,
  { optionId, answer, votedAt }: NewVote,
): Promise<Serializable<Poll>> {
  await requirePollAccess(context, viewer, pollId);
  const now = context.clock.now();
  // A device whose clock runs ahead must not outrank the votes that follow.
  const chosenAt = votedAt && new Date(votedAt) < now ? new Date(votedAt) : now;
  const saved = await pollWrites.run(pollId, () =>
    saveVote(context.db).execute({
      pollId,
      optionId,
      answer,
      userId: viewer.id,
      now: now.toISOString(),
      votedAt: chosenAt.toISOString(),
    }),
  );
  if (saved.length === 0) {
    await checkOptionOf(context, pollId, optionId);
    throw new HttpError(409, 'votingClosed');
  }
  return getPoll(context, viewer, pollId);
}
