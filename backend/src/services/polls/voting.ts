import type { NewVote, Poll } from '@porchlight/common/contracts/polls';
import { isPast } from '@porchlight/common/rules/polls';
import { and, eq, exists, gt, isNull, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { found, HttpError } from '../../lib/errors';
import { FairQueue } from '../../lib/queues';
import type { Serializable } from '../../lib/serializable';
import { pollOptions, polls, votes } from '../../models/polls';
import { announcing } from '../announce';
import type { Viewer } from '../sessions';
import { optionIsComing } from './conditions';
import { loadOptions } from './options';
import { getPoll, requirePollAccess } from './reading';

const given = sql.placeholder;

/** By poll id. Votes and messages lock their poll, so they wait for each other here, without a connection. */
export const pollWrites = new FairQueue({ budgetPerUser: 1 });

/** Raising the version locks the poll's row, so a vote lands wholly before a confirm or not at all. */
const saveVote = prepared('save_vote', (db) => {
  const hasOption = exists(
    db
      .select({ id: pollOptions.id })
      .from(pollOptions)
      .where(
        and(
          eq(pollOptions.id, given('optionId')),
          eq(pollOptions.pollId, polls.id),
          optionIsComing(given('now')),
          or(isNull(pollOptions.askedAt), lte(pollOptions.askedAt, given('votedAt'))),
          sql`((${pollOptions.start}, ${pollOptions.durationMin}) = (${given('start')}, ${given('durationMin')}::bigint)) is not false`,
        ),
      ),
  );
  // After a wait for the lock, subqueries still see the options as they were before it.
  const isUnrevised = sql`${polls.revision} = (select seen.revision from ${polls} seen where seen.id = ${given('pollId')})`;
  const beforeDeadline = or(isNull(polls.deadline), gt(polls.deadline, given('now')));
  const open = db.$with('open_poll').as(
    db
      .update(polls)
      .set({ version: sql`${polls.version} + 1` })
      .where(
        and(eq(polls.id, given('pollId')), eq(polls.state, 'open'), beforeDeadline, hasOption, isUnrevised),
      )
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

/** A device whose clock runs ahead must not outrank the answers that follow. */
export const chosenAtOf = (stamp: string | undefined, now: Date): Date =>
  stamp && new Date(stamp) < now ? new Date(stamp) : now;

export async function castVote(
  context: Context,
  viewer: Viewer,
  pollId: string,
  { optionId, answer, votedAt, seen }: NewVote,
): Promise<Serializable<Poll>> {
  await requirePollAccess(context, viewer, pollId);
  const now = context.clock.now();
  const chosenAt = chosenAtOf(votedAt, now);
  const values = {
    pollId,
    optionId,
    answer,
    userId: viewer.id,
    now: now.toISOString(),
    votedAt: chosenAt.toISOString(),
    start: seen ? new Date(seen.start).toISOString() : null,
    durationMin: seen?.durationMin ?? null,
  };
  for (;;) {
    const saved = await pollWrites.run(pollId, () => saveVote(context.db).execute(values));
    const poll = await getPoll(context, viewer, pollId);
    if (saved.length > 0) return poll;
    const option = found((await loadOptions(context.db, pollId)).find(({ id }) => id === optionId));
    if (poll.state !== 'open' || (poll.deadline && new Date(poll.deadline) <= now))
      throw new HttpError(409, 'votingClosed');
    if (isPast(option, now.getTime())) throw new HttpError(409, 'optionPassed');
    const hasMoved = seen && (values.start !== option.start || seen.durationMin !== option.durationMin);
    if (hasMoved || (option.askedAt && option.askedAt > chosenAt)) throw new HttpError(409, 'timeChanged');
    // It met an edit of something else, so it goes again.
  }
}
