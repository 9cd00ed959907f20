import type { Page } from '@porchlight/common/contracts/paging';
import { pollLimits, type Poll, type PollOption, type SharedPoll } from '@porchlight/common/contracts/polls';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { iso, prepared } from '../../database/sql';
import { AFTER_ALL, byTimeAndId, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { chatMessages } from '../../models/chat';
import { memberships, profiles } from '../../models/groups';
import { pollOptions, polls, votes } from '../../models/polls';
import {
  inAccessibleGroup,
  listWithAccess,
  membershipIn,
  readWithAccess,
  type Access,
  type Right,
} from '../access';
import { announce, announceChange } from '../announce';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';
import { chatReadUpTo, unreadMessages, viewerIn } from '../unread';

const isThePoll = eq(polls.id, sql.placeholder('pollId'));
const member = viewerIn(polls.groupId);
const membership = membershipIn(polls.groupId);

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
  select count(*)::int from (${unreadMessages(polls.id, member, pollLimits.unread)}) as unread)`;

const readUpTo: SQL<number | null> = chatReadUpTo(polls.id, member.userId).mapWith(Number);

const lastSequence = sql`coalesce((
  select ${chatMessages.sequence} from ${chatMessages}
  where ${chatMessages.pollId} = ${polls.id} order by ${chatMessages.sequence} desc limit 1
), 0)`.mapWith(Number);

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

const viewerColumns = { ...sharedColumns, readUpTo, unreadCount, lastSequence };

const pollAsSeen = prepared('poll_as_seen', (db) =>
  db
    .select({ ...viewerColumns, membership })
    .from(polls)
    .leftJoin(profiles, byCreator)
    .where(isThePoll),
);

const pollsOfGroup = prepared('polls_of_group', (db) =>
  db
    .select(viewerColumns)
    .from(polls)
    .leftJoin(profiles, byCreator)
    .where(
      and(
        inAccessibleGroup(polls.groupId),
        sql`(${polls.createdAt}, ${polls.id}) < (${sql.placeholder('createdAt')}, ${sql.placeholder('pollId')})`,
      ),
    )
    .orderBy(desc(polls.createdAt), desc(polls.id))
    .limit(limits.pageSize + 1),
);

const pollAsShared = prepared('poll_as_shared', (db) =>
  db.select(sharedColumns).from(polls).leftJoin(profiles, byCreator).where(isThePoll),
);

const pollOwnership = prepared('poll_ownership', (db) =>
  db
    .select({ groupId: polls.groupId, authorUserId: profiles.userId, membership })
    .from(polls)
    .leftJoin(profiles, byCreator)
    .where(isThePoll),
);

export const requirePollAccess = (
  context: Context,
  viewer: Viewer,
  pollId: string,
  right?: Right,
): Promise<Access<{ groupId: string }>> => readWithAccess(context, viewer, pollOwnership, { pollId }, right);

export async function findSharedPoll(
  { db }: Context,
  pollId: string,
): Promise<Serializable<SharedPoll> | undefined> {
  const [poll] = await pollAsShared(db).execute({ pollId });
  return poll;
}

export const getPoll = async (
  context: Context,
  viewer: Viewer,
  pollId: string,
): Promise<Serializable<Poll>> => (await readWithAccess(context, viewer, pollAsSeen, { pollId })).record;

export async function listPolls(
  context: Context,
  viewer: Viewer,
  { groupId, cursor }: { groupId: string; cursor?: string },
): Promise<Page<Serializable<Poll>>> {
  const [createdAt, pollId] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const rows = await listWithAccess(context, viewer, groupId, pollsOfGroup, { createdAt, pollId });
  return toPage(rows, limits.pageSize, (poll) => [poll.createdAt, poll.id]);
}

export async function announcePoll(queries: Queries, groupId: string, pollId: string): Promise<void> {
  await announce(queries, { kind: 'poll', to: { groupId }, id: pollId });
  await announceChange(queries, { groupId }, 'calendar', 'search');
}
