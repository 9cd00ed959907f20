import { pollLimits, type Answer } from '@porchlight/common/contracts/polls';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { literal } from '../../database/sql';
import { groups, memberships, profiles } from '../../models/groups';
import { attendance, meetupSeries, pollOptions, polls, votes } from '../../models/polls';

// The rules of common/src/rules/polls.ts, for queries that filter or sort by them.

type Now = SQLWrapper | Date;

/** The placeholder `now`. Inside a subquery it cannot sway the planner, so a long query is planned only once. */
export const givenNow: SQL = sql`(select ${sql.placeholder('now')}::timestamptz)`;

export const optionEnd: SQL = sql`(${pollOptions.start} + ${pollOptions.durationMin} * interval '1 minute')`;

// In these two, the first comparison bounds the index scan.

export const optionIsComing = (now: Now): SQL =>
  sql`(${pollOptions.start} > ${now}::timestamptz - interval '24 hours'
    and (${pollOptions.day} is not null or ${pollOptions.start} > ${now}))`;

export const optionHasNotEnded = (now: Now): SQL =>
  sql`(${pollOptions.start} > ${now}::timestamptz - ${literal(pollLimits.longestDays + 1)} * interval '1 day'
    and ${optionEnd} > ${now})`;

/** Whether a user has answered a coming option, and each one that was added or moved since the poll began. */
export const hasVoted = (pollId: SQLWrapper | string, userId: SQLWrapper, now: Now): SQL => sql`((
  select bool_or(vote.answer is not null) and bool_and(vote.answer is not null or ${pollOptions.askedAt} is null)
  from ${pollOptions} left join lateral (
    select ${votes.answer} from ${votes}
    where ${votes.optionId} = ${pollOptions.id} and ${votes.userId} = ${userId} limit 1) vote on true
  where ${pollOptions.pollId} = ${pollId} and ${optionIsComing(now)}) is true)`;

export const attendanceOf = (pollId: SQLWrapper | string, userId: SQLWrapper): SQL<Answer | null> => sql`(
  select ${attendance.answer} from ${attendance}
  where ${attendance.pollId} = ${pollId} and ${attendance.userId} = ${userId})`;

/** Whether a user is going to a meetup, or might. */
export const mayAttend = (pollId: SQLWrapper, userId: SQLWrapper): SQL =>
  sql`${attendanceOf(pollId, userId)} <> 'no'`;

/** Whether an open poll lacks a user's vote, or a confirmed meetup their answer. */
export const awaitsAnswer = (pollId: SQLWrapper | string, userId: SQLWrapper, now: Now): SQL => sql`(
  case (select asked.state from ${polls} asked where asked.id = ${pollId})
    when 'open' then not ${hasVoted(pollId, userId, now)}
    when 'confirmed' then ${attendanceOf(pollId, userId)} is null
    else false end)`;

/** Whether the selected membership's user may confirm, change or cancel the selected poll. */
export const memberMaySettle: SQL<boolean> = sql`((${memberships.role} = 'owner' or (
  (select settled.members_settle from ${groups} settled where settled.id = ${memberships.groupId})
  and (select creator.user_id from ${profiles} creator where creator.id = ${polls.creatorProfileId}) = ${memberships.userId}
)) is true)`;

/** The selected poll's attendance. That of someone who has left is kept, and counts again if they come back. */
export const attendanceOfMembers: SQL = sql`${attendance}
  join ${memberships} attendee on attendee.group_id = ${polls.groupId} and attendee.user_id = ${attendance.userId}
  where ${attendance.pollId} = ${polls.id}`;

/** Whether the selected poll is a date of a repeat that has not been ended. */
export const isRepeating = sql<boolean>`(${polls.familyId} is not null and (
  select true from ${meetupSeries} where ${meetupSeries.id} = ${polls.familyId}) is not null)`;
