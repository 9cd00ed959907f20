import { pollLimits, type Poll, type PollOption, type SharedPoll } from '@porchlight/common/contracts/polls';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { iso, prepared } from '../../database/sql';
import { found } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { chatMessages } from '../../models/chat';
import { memberships, profiles } from '../../models/groups';
import { attendance, meetupSeries, pollOptions, polls, votes } from '../../models/polls';
import { posts } from '../../models/posts';
import { membershipIn, readWithAccess, type Access, type Right } from '../access';
import { announcing, groupChangeJson, type Announcement } from '../announce';
import { memberColumns } from '../authors';
import { coverWithParts } from '../posts/columns';
import type { Viewer } from '../sessions';
import { chatReadUpTo, unreadMessages, viewerIn } from '../unread';
import { isShown, type Blocker } from '../visibility';
import { attendanceOfMembers } from './conditions';

const isThePoll = eq(polls.id, sql.placeholder('pollId'));
const member = viewerIn(polls.groupId);
const membership = membershipIn(polls.groupId);

// The votes of someone who has left are kept, and count again if they come back.
const options = sql<PollOption[]>`(
  select json_agg(json_build_object(
    'id', ${pollOptions.id},
    'start', ${iso(pollOptions.start)},
    'durationMin', ${pollOptions.durationMin},
    'day', ${pollOptions.day},
    'days', ${pollOptions.days},
    'place', ${pollOptions.place},
    'askedAt', ${iso(pollOptions.askedAt)},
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
  where ${chatMessages.pollId} = ${polls.id} and ${isShown(chatMessages.profileId)}
  order by ${chatMessages.sequence} desc limit 1
), 0)`.mapWith(Number);

const sharedColumns = {
  id: polls.id,
  groupId: polls.groupId,
  creatorProfileId: polls.creatorProfileId,
  creator: memberColumns,
  title: polls.title,
  note: polls.note,
  zone: polls.zone,
  state: polls.state,
  confirmedOptionId: polls.confirmedOptionId,
  deadline: polls.deadline,
  createdAt: polls.createdAt,
  version: polls.version,
  revision: polls.revision,
  options,
  attendance: sql<Poll['attendance']>`(
    select coalesce(json_object_agg(${attendance.userId}, ${attendance.answer}), '{}') from ${attendanceOfMembers})`,
  remindedAt: polls.remindedAt,
  repeat: sql<Poll['repeat']>`(
    select ${meetupSeries.repeat} from ${meetupSeries} where ${meetupSeries.id} = ${polls.familyId})`,
  cover: sql<Poll['cover']>`(
    select ${coverWithParts()} from ${posts}
    where ${posts.linkedEntryId} = ${polls.id} and ${isShown(posts.authorProfileId)}
      and (${posts.groupId} = ${polls.groupId} and ${posts.linkedEntryType} = 'meetup' and ${coverWithParts()} is not null) is true
    order by ${posts.createdAt} limit 1)`,
};

export const byCreator: SQL = eq(profiles.id, polls.creatorProfileId);

export const viewerColumns = { ...sharedColumns, readUpTo, unreadCount, lastSequence };

const pollAsSeen = prepared('poll_as_seen', (db) =>
  db
    .select({ ...viewerColumns, membership })
    .from(polls)
    .leftJoin(profiles, byCreator)
    .where(isThePoll),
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

export type PollAccess = Access<{ groupId: string; authorUserId: string | null }>;

export const requirePollAccess = (
  context: Context,
  viewer: Viewer,
  pollId: string,
  right?: Right,
): Promise<PollAccess> => readWithAccess(context, viewer, pollOwnership, { pollId }, right);

export async function findSharedPoll(
  { db }: Context,
  pollId: string,
  { blockedProfileIds }: Blocker,
): Promise<Serializable<SharedPoll> | undefined> {
  const [poll] = await pollAsShared(db).execute({ pollId, blockedProfileIds });
  return poll;
}

export const getPoll = async (
  context: Context,
  viewer: Viewer,
  pollId: string,
): Promise<Serializable<Poll>> => (await readWithAccess(context, viewer, pollAsSeen, { pollId })).record;

/** For apps up to 1.1.0, which show the confirmed option's answers as who is going. */
export function withAttendanceAsVotes(poll: Serializable<Poll>): Serializable<Poll> {
  const counts = { yes: 0, maybe: 0, no: 0 };
  for (const answer of Object.values(poll.attendance)) counts[answer] += 1;
  return {
    ...poll,
    options: poll.options.map((option) =>
      option.id === poll.confirmedOptionId ? { ...option, counts, answers: poll.attendance } : option,
    ),
  };
}

export type PollRow = typeof polls.$inferSelect;

/** Every write to a poll, its options, answers or chat holds this lock. */
export async function lockPoll(tx: Queries, pollId: string): Promise<PollRow> {
  const [poll] = await tx.select().from(polls).where(eq(polls.id, pollId)).for('no key update');
  return found(poll);
}

/** What open apps hear of a poll that was started or revised, as JSON. */
export const pollAnnouncements = (groupId: string, id: string): Record<'poll' | 'elsewhere', string> => ({
  poll: JSON.stringify({ kind: 'poll', to: { groupId }, id } satisfies Announcement),
  elsewhere: groupChangeJson(groupId, 'calendar', 'search'),
});

function announcingPoll(groupId: string, id: string): Record<'poll' | 'elsewhere', SQL> {
  const { poll, elsewhere } = pollAnnouncements(groupId, id);
  return { poll: announcing(poll), elsewhere: announcing(elsewhere) };
}

export async function announcePoll(queries: Queries, groupId: string, pollId: string): Promise<void> {
  const { poll, elsewhere } = announcingPoll(groupId, pollId);
  await queries.execute(sql`select ${poll}, ${elsewhere}`);
}

/** Stores a locked poll's next revision, and tells open apps. */
export async function revisePoll(
  tx: Queries,
  { id, groupId, version, revision }: PollRow,
  changes: Partial<PollRow>,
): Promise<void> {
  await tx
    .update(polls)
    .set({ ...changes, version: version + 1, revision: revision + 1 })
    .where(eq(polls.id, id))
    .returning(announcingPoll(groupId, id));
}
