import type { Entry } from '@porchlight/common/contracts/calendar';
import { DAY } from '@porchlight/common/durations';
import { meetupReminderMinutes } from '@porchlight/common/rules/reminders';
import { and, eq, inArray, lt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/connect';
import { prepared, type RowOf } from '../../database/sql';
import { groups, memberships } from '../../models/groups';
import { attendance, pollOptions, polls, votes } from '../../models/polls';
import { posts } from '../../models/posts';
import { reminderTimeOf, timingOfOption } from '../dates';
import {
  attendanceOf,
  attendanceOfMembers,
  isRepeating,
  mayAttend,
  optionHasNotEnded,
} from '../polls/conditions';
import { chosenReminders } from '../polls/reminders';
import { hasCover, previewJson } from '../posts/columns';
import { overlaps, type Window } from '../repeats/occurrences';
import { momentOf } from '../repeats/wallClock';
import { isShown, profilesBlockedBy } from '../visibility';

const myVote = alias(votes, 'my_vote');
const isConfirmed = and(eq(polls.state, 'confirmed'), eq(polls.confirmedOptionId, pollOptions.id));
const isMyOpenOption = and(eq(polls.state, 'open'), inArray(myVote.answer, ['yes', 'maybe']));

const goingCount = sql<number>`(case ${polls.state}
  when 'confirmed' then (select count(*) from ${attendanceOfMembers} and ${attendance.answer} = 'yes')
  else (select count(*) from ${votes}
    join ${memberships} voter on voter.group_id = ${polls.groupId} and voter.user_id = ${votes.userId}
    where ${votes.optionId} = ${pollOptions.id} and ${votes.answer} = 'yes') end)::int`;

const blocked = profilesBlockedBy(sql.placeholder('userId'));

const firstPost = sql<Entry['post'] | null>`(select ${previewJson(blocked)} from ${posts}
  where ${and(eq(posts.linkedEntryId, polls.id), eq(posts.groupId, polls.groupId), isShown(posts.authorProfileId, blocked))}
  order by ${hasCover} desc, ${posts.createdAt} limit 1)`;

/** Starts from the user's memberships, so that it can give nothing of any other group. */
const myOptions = (db: Database, reminders = sql<number[] | null>`null`) =>
  db
    .select({
      id: polls.id,
      state: polls.state,
      title: polls.title,
      optionId: pollOptions.id,
      start: pollOptions.start,
      durationMin: pollOptions.durationMin,
      day: pollOptions.day,
      days: pollOptions.days,
      place: pollOptions.place,
      groupId: groups.id,
      groupName: groups.name,
      colour: groups.colour,
      note: polls.note,
      revision: polls.revision,
      repeats: isRepeating,
      myVote: myVote.answer,
      myAttendance: attendanceOf(polls.id, memberships.userId),
      goingCount,
      post: firstPost,
      reminders,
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
      optionHasNotEnded(sql.placeholder('from')),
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

const meetupsToAttend = prepared('calendar_meetups_to_attend', (db) =>
  myOptions(db, chosenReminders(polls.id, memberships.userId)).where(
    and(
      isMine,
      isConfirmed,
      optionHasNotEnded(sql.placeholder('from')),
      mayAttend(polls.id, memberships.userId),
      eq(memberships.muted, false),
    ),
  ),
);

const optionsWithWords = prepared('calendar_options_with_words', (db) =>
  myOptions(db).where(
    and(
      isMine,
      or(isConfirmed, isMyOpenOption),
      sql`${polls.searchWords} @@ ${sql.placeholder('tsquery')}::tsquery`,
    ),
  ),
);

function entryOf(option: RowOf<typeof optionsInWindow>): Entry {
  const { id, title, optionId, place, groupId, groupName, colour, state, note, repeats, post } = option;
  const timing = timingOfOption(option);
  const start = momentOf(timing.start, timing.allDay);
  const confirmed = state === 'confirmed';
  const myAnswer = confirmed ? option.myAttendance : option.myVote;
  return {
    id,
    title,
    optionId,
    place,
    groupId,
    groupName,
    colour,
    myAnswer,
    goingCount: option.goingCount,
    kind: confirmed ? 'meetup' : 'option',
    occurrenceStart: start,
    start,
    end: momentOf(timing.end, timing.allDay),
    allDay: timing.allDay,
    busy: confirmed && myAnswer !== 'no',
    hasStory: !!post,
    post: post ?? undefined,
    hasNote: note !== '' || undefined,
    repeats: repeats || undefined,
  };
}

export async function meetupEntriesIn(db: Database, userId: string, window: Window): Promise<Entry[]> {
  // Whole days are stored as they fall in the poll's zone, which is under two days from any other.
  const options = await optionsInWindow(db).execute({
    userId,
    from: new Date(window.from - 2 * DAY).toISOString(),
    to: new Date(window.to + 2 * DAY).toISOString(),
  });
  return options.filter((option) => overlaps(timingOfOption(option), window)).map(entryOf);
}

/** The meetups and open options on a user's calendar whose polls have these words, in any order. */
export async function meetupEntriesWith(
  db: Database,
  userId: string,
  tsquery: string,
): Promise<{ entry: Entry; note: string }[]> {
  const options = await optionsWithWords(db).execute({ userId, tsquery });
  return options.map((option) => ({ entry: entryOf(option), note: option.note }));
}

/** Every reminder of the coming meetups that a user is going to, or might, outside muted groups. */
export async function meetupRemindersOf(
  db: Database,
  userId: string,
  now: number,
  zone: string,
): Promise<{ at: number; entry: Entry }[]> {
  const meetups = await meetupsToAttend(db).execute({ userId, from: new Date(now - DAY).toISOString() });
  return meetups.flatMap((meetup) => {
    const [entry, timing] = [entryOf(meetup), timingOfOption(meetup)];
    return meetupReminderMinutes(meetup.reminders, timing.allDay).map((reminderMin) => ({
      at: reminderTimeOf(timing, reminderMin, zone),
      entry: { ...entry, reminderMin },
    }));
  });
}

export type MeetupEntry = Entry & { note: string; revision: number };

/** All of a user's confirmed meetups, or the one of a poll. */
export async function confirmedMeetups(
  db: Database,
  userId: string,
  pollId?: string,
): Promise<MeetupEntry[]> {
  const options = await (pollId ? meetupOfPoll : everyMeetup)(db).execute({ userId, pollId });
  return options.map((option) => ({ ...entryOf(option), note: option.note, revision: option.revision }));
}
