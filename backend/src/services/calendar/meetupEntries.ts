import type { Entry } from '@porchlight/common/contracts/calendar';
import { pollLimits } from '@porchlight/common/contracts/polls';
import { MINUTE } from '@porchlight/common/durations';
import { and, eq, exists, gt, inArray, lt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/connect';
import { prepared, type RowOf } from '../../database/sql';
import { groups, memberships } from '../../models/groups';
import { pollOptions, polls, votes } from '../../models/polls';
import { posts } from '../../models/posts';
import type { Window } from '../repeats/occurrences';
import { momentOf } from '../repeats/wallClock';

const myVote = alias(votes, 'my_vote');
const voter = alias(memberships, 'voter');
const isVoterOf = and(eq(voter.groupId, polls.groupId), eq(voter.userId, votes.userId));
const isConfirmed = and(eq(polls.state, 'confirmed'), eq(polls.confirmedOptionId, pollOptions.id));
const isMyOpenOption = and(eq(polls.state, 'open'), inArray(myVote.answer, ['yes', 'maybe']));

/** Starts from the user's memberships, so that it can give nothing of any other group. */
const myOptions = (db: Database) =>
  db
    .select({
      id: polls.id,
      state: polls.state,
      title: polls.title,
      optionId: pollOptions.id,
      start: pollOptions.start,
      durationMin: pollOptions.durationMin,
      place: pollOptions.place,
      groupId: groups.id,
      groupName: groups.name,
      colour: groups.colour,
      myAnswer: myVote.answer,
      goingCount: db.$count(
        votes,
        and(
          eq(votes.optionId, pollOptions.id),
          eq(votes.answer, 'yes'),
          exists(db.select({ userId: voter.userId }).from(voter).where(isVoterOf)),
        ),
      ),
      postCount: db.$count(posts, and(eq(posts.linkedEntryId, polls.id), eq(posts.groupId, polls.groupId))),
    })
    .from(memberships)
    .innerJoin(pollOptions, eq(pollOptions.groupId, memberships.groupId))
    .innerJoin(polls, eq(polls.id, pollOptions.pollId))
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(myVote, and(eq(myVote.optionId, pollOptions.id), eq(myVote.userId, memberships.userId)));

const isMine = eq(memberships.userId, sql.placeholder('userId'));

const optionsInWindow = prepared('calendar_options', (db) =>
  myOptions(db).where(
    and(
      isMine,
      gt(pollOptions.start, sql.placeholder('from')),
      lt(pollOptions.start, sql.placeholder('to')),
      or(isConfirmed, isMyOpenOption),
    ),
  ),
);

const everyMeetup = prepared('calendar_meetups', (db) =>
  myOptions(db).where(and(isMine, isConfirmed)).orderBy(pollOptions.start, polls.id),
);

const meetupOfPoll = prepared('calendar_meetup', (db) =>
  myOptions(db).where(and(isMine, isConfirmed, eq(polls.id, sql.placeholder('pollId')))),
);

function entryOf(option: RowOf<typeof optionsInWindow>): Entry {
  const { id, title, optionId, place, groupId, groupName, colour, myAnswer, goingCount } = option;
  const { state, durationMin, postCount } = option;
  const start = momentOf(option.start.getTime());
  const confirmed = state === 'confirmed';
  return {
    id,
    title,
    optionId,
    place,
    groupId,
    groupName,
    colour,
    myAnswer,
    goingCount,
    kind: confirmed ? 'meetup' : 'option',
    occurrenceStart: start,
    start,
    end: momentOf(option.start.getTime() + durationMin * MINUTE),
    allDay: false,
    busy: confirmed,
    hasStory: postCount > 0,
  };
}

export async function meetupEntriesIn(db: Database, userId: string, { from, to }: Window): Promise<Entry[]> {
  const options = await optionsInWindow(db).execute({
    userId,
    from: new Date(from - pollLimits.longestMin * MINUTE).toISOString(),
    to: new Date(to).toISOString(),
  });
  return options.map(entryOf).filter(({ end }) => Date.parse(end) > from);
}

/** All of a user's confirmed meetups, or the one of a poll. */
export async function confirmedMeetups(db: Database, userId: string, pollId?: string): Promise<Entry[]> {
  const options = await (pollId ? meetupOfPoll : everyMeetup)(db).execute({ userId, pollId });
  return options.map(entryOf);
}
