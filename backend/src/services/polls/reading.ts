import type { Page } from '@porchlight/common/contracts/paging';
import { pollLimits, type Poll, type PollOption, type SharedPoll } from '@porchlight/common/contracts/polls';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database, Queries } from '../../database/connect';
import { preparedRows } from '../../database/preparedRows';
import { iso } from '../../database/sql';
import { found } from '../../lib/errors';
import { AFTER_ALL, byTimeAndId, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { chatMessages, pollReads } from '../../models/chat';
import { memberships, profiles } from '../../models/groups';
import { pollOptions, polls, votes } from '../../models/polls';
import { requireAccess, type Access, type Right } from '../access';
import { announce, announceChange } from '../announce';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';

const isThePoll = eq(polls.id, sql.placeholder('pollId'));
const viewerId = sql.placeholder('userId');

// The votes of someone who has left are kept, and count again if they come back.
const options = sql<PollOption[]>`(
  select json_agg(json_build_object(
    'id', ${pollOptions.id},
    'start', ${iso(pollOptions.start)},
    'durationMin', ${pollOptions.durationMin},
    'place', ${pollOptions.place},
    'counts', tally.counts,
    'answers', tally.answers
  ) order by ${pollOptions.start}, ${pollOptions.place}, ${pollOptions.durationMin})
  from ${pollOptions}, lateral (
    select
      json_build_object(
        'yes', count(*) filter (where ${votes.answer} = 'yes'),
        'maybe', count(*) filter (where ${votes.answer} = 'maybe'),
        'no', count(*) filter (where ${votes.answer} = 'no')
      ) as counts,
      coalesce(json_object_agg(${votes.userId}, ${votes.answer}), '{}') as answers
    from ${votes}
    join ${memberships} on ${memberships.groupId} = ${polls.groupId} and ${memberships.userId} = ${votes.userId}
    where ${votes.optionId} = ${pollOptions.id}
  ) tally
  where ${pollOptions.pollId} = ${polls.id}
)`;

const unreadCount = sql<number>`(
  select count(*)::int from (
    select ${chatMessages.profileId}, ${chatMessages.sentAt} from ${chatMessages}
    where ${chatMessages.pollId} = ${polls.id} and ${chatMessages.sequence} > coalesce(${pollReads.lastSequence}, 0)
    order by ${chatMessages.sequence} desc limit ${sql.raw(String(pollLimits.unread))}
  ) unread
  where unread.sent_at >= (
    select ${memberships.joinedAt} from ${memberships}
    where ${memberships.groupId} = ${polls.groupId} and ${memberships.userId} = ${viewerId}
  ) and not exists (select from ${profiles} mine where mine.id = unread.profile_id and mine.user_id = ${viewerId})
)`;

const lastSequence = sql<number>`coalesce((
  select ${chatMessages.sequence} from ${chatMessages}
  where ${chatMessages.pollId} = ${polls.id} order by ${chatMessages.sequence} desc limit 1
), 0)`;

const sharedColumns = {
  id: polls.id,
  groupId: polls.groupId,
  creatorProfileId: polls.creatorProfileId,
  creator: authorColumns,
  title: polls.title,
  state: polls.state,
  confirmedOptionId: polls.confirmedOptionId,
  deadline: polls.deadline,
  createdAt: polls.createdAt,
  version: polls.version,
  options,
};

const byCreator = eq(profiles.id, polls.creatorProfileId);

const pollsAsSeen = (db: Database, where: SQL | undefined) =>
  db
    .select({ ...sharedColumns, readUpTo: pollReads.lastSequence, unreadCount, lastSequence })
    .from(polls)
    .leftJoin(profiles, byCreator)
    .leftJoin(pollReads, and(eq(pollReads.pollId, polls.id), eq(pollReads.userId, viewerId)))
    .where(where);

const pollAsSeen = preparedRows('poll_as_seen', (db) => pollsAsSeen(db, isThePoll));

const pollsOfGroup = preparedRows('polls_of_group', (db) =>
  pollsAsSeen(
    db,
    and(
      eq(polls.groupId, sql.placeholder('groupId')),
      sql`(${polls.createdAt}, ${polls.id}) < (${sql.placeholder('createdAt')}, ${sql.placeholder('pollId')})`,
    ),
  )
    .orderBy(desc(polls.createdAt), desc(polls.id))
    .limit(limits.pageSize + 1),
);

const pollAsShared = preparedRows('poll_as_shared', (db) =>
  db.select(sharedColumns).from(polls).leftJoin(profiles, byCreator).where(isThePoll),
);

const pollOwnership = preparedRows('poll_ownership', (db) =>
  db
    .select({ groupId: polls.groupId, authorUserId: profiles.userId })
    .from(polls)
    .leftJoin(profiles, byCreator)
    .where(isThePoll),
);

export async function requirePollAccess(
  context: Context,
  viewer: Viewer,
  pollId: string,
  right?: Right,
): Promise<Access<{ groupId: string }>> {
  const [poll] = await pollOwnership(context.db).execute({ pollId });
  return requireAccess(context, viewer, poll, right);
}

export async function findSharedPoll(
  { db }: Context,
  pollId: string,
): Promise<Serializable<SharedPoll> | undefined> {
  const [poll] = await pollAsShared(db).execute({ pollId });
  return poll;
}

/** For a viewer who has already been admitted. */
export async function readPoll({ db }: Context, viewer: Viewer, pollId: string): Promise<Serializable<Poll>> {
  const [poll] = await pollAsSeen(db).execute({ pollId, userId: viewer.id });
  return found(poll);
}

export async function getPoll(context: Context, viewer: Viewer, pollId: string): Promise<Serializable<Poll>> {
  const [poll] = await pollAsSeen(context.db).execute({ pollId, userId: viewer.id });
  return (await requireAccess(context, viewer, poll)).record;
}

export async function listPolls(
  context: Context,
  viewer: Viewer,
  { groupId, cursor }: { groupId: string; cursor?: string },
): Promise<Page<Serializable<Poll>>> {
  await requireAccess(context, viewer, { groupId });
  const [createdAt, pollId] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const rows = await pollsOfGroup(context.db).execute({ groupId, userId: viewer.id, createdAt, pollId });
  return toPage(rows, limits.pageSize, (poll) => [poll.createdAt, poll.id]);
}

export async function announcePoll(queries: Queries, groupId: string, pollId: string): Promise<void> {
  await announce(queries, { kind: 'poll', to: { groupId }, id: pollId });
  await announceChange(queries, { groupId }, 'calendar', 'search');
}
