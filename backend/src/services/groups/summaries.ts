import { groupLimits, type GroupSummary } from '@porchlight/common/contracts/groups';
import type { Page } from '@porchlight/common/contracts/paging';
import { REPEAT_NOTICE } from '@porchlight/common/rules/polls';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { iso, jsonOf, literal, prepared } from '../../database/sql';
import { BEFORE_ALL, byTimeAndId, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { flashPhotos } from '../../models/flash';
import { groups, memberships, profiles } from '../../models/groups';
import { pollOptions, polls } from '../../models/polls';
import { posts } from '../../models/posts';
import { memberColumns, profileInUse } from '../authors';
import {
  attendanceOf,
  givenNow as now,
  hasVoted,
  isRepeating,
  optionEnd,
  optionHasNotEnded,
  optionIsComing,
} from '../polls/conditions';
import { groupMemory, latestPhotos } from '../posts/memories';
import type { Viewer } from '../sessions';
import { birthdayDatesFrom, comingBirthdays } from '../sharing/birthdays';
import { unreadCounts } from '../unread';
import { isPostShown, isShown } from '../visibility';
import { asMember, groupColumns } from './groups';

/** A look-up for each option in date order, where a join would read every poll. */
const ofItsPoll = (value: SQLWrapper): SQL =>
  sql`(select ${value} from ${polls} where ${polls.id} = ${pollOptions.pollId})`;

const confirmedOptions = sql`${pollOptions} where ${pollOptions.groupId} = ${groups.id}
  and ${ofItsPoll(sql`${polls.state} = 'confirmed' and ${polls.confirmedOptionId} = ${pollOptions.id}`)}`;

const faces = sql<GroupSummary['faces']>`to_json(array(
  select ${jsonOf(memberColumns)}
  from ${memberships}
  join ${profiles} on ${profiles.id} = ${profileInUse}
  where ${memberships.groupId} = ${groups.id}
  order by ${memberships.joinedAt}, ${memberships.userId} limit 5))`;

const nextMeetup = sql<GroupSummary['nextMeetup']>`(
  select json_build_object(
    'pollId', ${pollOptions.pollId}, 'title', ${ofItsPoll(polls.title)},
    'start', ${iso(pollOptions.start)}, 'end', ${iso(optionEnd)}, 'day', ${pollOptions.day}, 'days', ${pollOptions.days})
  from ${confirmedOptions} and ${optionHasNotEnded(now)}
  order by ${pollOptions.start} limit 1)`;

const ofLastMeetup = (value: SQLWrapper): SQL<string | null> => sql`(
  select ${value}
  from ${confirmedOptions} and ${pollOptions.start} < ${now} and ${optionEnd} <= ${now}
  order by ${pollOptions.start} desc limit 1)`;

// "is true" keeps the planner off the index of every open poll on the server.
const needsVote = sql<GroupSummary['needsVote']>`to_json(array(
  select json_build_object('pollId', ${polls.id}, 'title', ${polls.title}, 'deadline', ${iso(polls.deadline)})
  from ${polls}
  where ${polls.id} = any(array(
      select ${pollOptions.pollId} from ${pollOptions}
      where ${pollOptions.groupId} = ${groups.id} and ${optionIsComing(now)}))
    and (${polls.state} = 'open') is true and (${polls.deadline} is null or ${polls.deadline} > ${now})
    and not ${hasVoted(polls.id, memberships.userId, now)}
  order by ${polls.deadline}, ${polls.createdAt} limit 20))`;

const needsAnswer = sql<GroupSummary['needsAnswer']>`to_json(array(
  select json_build_object(
    'pollId', ${pollOptions.pollId}, 'title', ${ofItsPoll(polls.title)},
    'start', ${iso(pollOptions.start)}, 'day', ${pollOptions.day})
  from ${confirmedOptions} and ${optionIsComing(now)} and ${attendanceOf(pollOptions.pollId, memberships.userId)} is null
    and (${pollOptions.start} < ${now} + ${literal(REPEAT_NOTICE)} * interval '1 millisecond'
      or not ${ofItsPoll(isRepeating)})
  order by ${pollOptions.start} limit 20))`;

const flash = sql<GroupSummary['flash']>`(
  select json_build_object('count', count(*), 'expiresAt', ${iso(sql`min(${flashPhotos.expiresAt})`)})
  from ${flashPhotos} where ${flashPhotos.groupId} = ${groups.id} and ${flashPhotos.expiresAt} > ${now}
    and ${isShown(flashPhotos.uploaderProfileId)}
  having count(*) > 0)`;

const lastPostAt = sql<string | null>`(
  select ${iso(sql`max(${posts.createdAt})`)} from ${posts}
  where ${posts.groupId} = ${groups.id} and ${isPostShown()})`;

const summariesAfter = prepared('group_summaries', (db) => {
  const { joinedAt, groupId } = memberships;
  const card = {
    joinedAt,
    unread: unreadCounts,
    faces,
    nextMeetup,
    needsVote,
    needsAnswer,
    birthdays: comingBirthdays,
    flash,
    lastPostAt,
    lastMetAt: ofLastMeetup(iso(pollOptions.start)),
    lastMetDay: ofLastMeetup(pollOptions.day),
    photos: latestPhotos,
    memory: groupMemory,
  };
  return asMember(
    db
      .select({ ...groupColumns, ...card })
      .from(memberships)
      .$dynamic(),
    sql`(${joinedAt}, ${groupId}) > (${sql.placeholder('joinedAt')}, ${sql.placeholder('groupId')})`,
  )
    .orderBy(joinedAt, groupId)
    .limit(groupLimits.groupsPerPage + 1);
});

export async function listGroups(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor, today }: { cursor?: string; today?: string },
): Promise<Serializable<Page<GroupSummary>>> {
  const [joinedAt, groupId] = readCursor(byTimeAndId, cursor) ?? BEFORE_ALL;
  const rows = await summariesAfter(db).execute({
    userId: viewer.id,
    blockedProfileIds: viewer.blockedProfileIds,
    now: clock.now().toISOString(),
    joinedAt,
    groupId,
    today,
    birthdayDates: birthdayDatesFrom(today ?? clock.now().toISOString().slice(0, 10)),
  });
  return toPage(rows, groupLimits.groupsPerPage, (group) => [group.joinedAt, group.id]);
}
