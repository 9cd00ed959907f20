import { id, instant } from '@porchlight/common/contracts/fields';
import type { Page } from '@porchlight/common/contracts/paging';
import type { Poll, PollsQuery } from '@porchlight/common/contracts/polls';
import { limits } from '@porchlight/common/limits';
import { REPEAT_NOTICE } from '@porchlight/common/rules/polls';
import { and, desc, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { literal, prepared } from '../../database/sql';
import { AFTER_ALL, BEFORE_ALL, byTimeAndId, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { profiles } from '../../models/groups';
import { pollOptions, polls } from '../../models/polls';
import { inAccessibleGroup, listWithAccess, ofMembership } from '../access';
import type { Viewer } from '../sessions';
import {
  attendanceOf,
  givenNow as now,
  hasVoted,
  isRepeating,
  memberMaySettle,
  optionHasNotEnded,
  optionIsComing,
} from './conditions';
import { byCreator, viewerColumns } from './reading';

const given = sql.placeholder;

/** The agenda's sections, as `agendaPosition` gives them in the app. */
const [NEEDS_ME, COMING, REST] = [0, 1, 2];

/** The option by which the selected poll is still ahead, if it is. */
const nextOption = sql`(
  select ${pollOptions.start}, ${optionIsComing(now)} as is_coming from ${pollOptions}
  where ${pollOptions.pollId} = ${polls.id} and case ${polls.state}
    when 'open' then ${optionIsComing(now)}
    when 'confirmed' then ${pollOptions.id} = ${polls.confirmedOptionId} and ${optionHasNotEnded(now)} end
  order by ${pollOptions.start} limit 1)`;

const needsMe = sql`case
  when ${polls.state} = 'confirmed' then next.is_coming and ${attendanceOf(polls.id, given('viewerId'))} is null
    and (not ${isRepeating} or next.start < ${now} + ${literal(REPEAT_NOTICE)} * interval '1 millisecond')
  when ${polls.deadline} <= ${now} then ${ofMembership(polls.groupId, memberMaySettle)}
  else not ${hasVoted(polls.id, given('viewerId'), now)} end`;

const pollsAhead = prepared('polls_ahead', (db) => {
  const [section, at] = [sql<number>`place.section`, sql`place.start`.mapWith(polls.createdAt)];
  return db
    .select({ ...viewerColumns, section, at })
    .from(polls)
    .crossJoinLateral(
      sql`(select next.start, case when ${needsMe} then ${literal(NEEDS_ME)} else ${literal(COMING)} end as section
        from ${nextOption} next offset 0) place`,
    )
    .leftJoin(profiles, byCreator)
    .where(
      and(
        sql`${polls.id} = any(array(select ${pollOptions.pollId} from ${pollOptions}
          where ${inAccessibleGroup(pollOptions.groupId)} and ${optionHasNotEnded(now)}))`,
        sql`(${section}, ${at}, ${polls.id}) > (${given('section')}, ${given('at')}, ${given('pollId')})`,
      ),
    )
    .orderBy(section, at, polls.id)
    .limit(limits.pageSize + 1);
});

const newestBy = (name: string, date: SQLWrapper, filter?: SQL) =>
  prepared(name, (db) =>
    db
      .select({
        ...viewerColumns,
        section: sql<number>`${literal(REST)}`,
        at: sql`${date}`.mapWith(polls.createdAt),
      })
      .from(polls)
      .leftJoin(profiles, byCreator)
      .where(
        and(
          inAccessibleGroup(polls.groupId),
          sql`(${date}, ${polls.id}) < (${given('at')}, ${given('pollId')})`,
          filter,
        ),
      )
      .orderBy(desc(date), desc(polls.id))
      .limit(limits.pageSize + 1),
  );

const newestPolls = newestBy('polls_of_group', polls.createdAt);

const pollsBehind = newestBy(
  'polls_behind',
  sql`coalesce(${polls.confirmedStart}, ${polls.createdAt})`,
  isNull(sql`(select next.start from ${nextOption} next)`),
);

const agendaKey = z.tuple([z.coerce.number().int().min(NEEDS_ME).max(REST), instant, id]);

async function readNewest(context: Context, viewer: Viewer, { groupId, cursor }: PollsQuery) {
  const [at, pollId] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const rows = await listWithAccess(context, viewer, groupId, newestPolls, { at, pollId });
  return toPage(rows, limits.pageSize, (poll) => [poll.at, poll.id]);
}

async function readAgenda(context: Context, viewer: Viewer, { groupId, cursor }: PollsQuery) {
  const [section, ...position] = readCursor(agendaKey, cursor) ?? [NEEDS_ME, ...BEFORE_ALL];
  const [at, pollId] = position;
  const rows =
    section === REST
      ? []
      : await listWithAccess(context, viewer, groupId, pollsAhead, { section, at, pollId });
  if (rows.length <= limits.pageSize) {
    const [before, beforeId] = section === REST ? position : AFTER_ALL;
    rows.push(
      ...(await listWithAccess(context, viewer, groupId, pollsBehind, { at: before, pollId: beforeId })),
    );
  }
  return toPage(rows, limits.pageSize, (poll) => [poll.section, poll.at, poll.id]);
}

export async function listPolls(
  context: Context,
  viewer: Viewer,
  query: PollsQuery,
): Promise<Page<Serializable<Poll>>> {
  const { items, nextCursor } = await (query.order === 'agenda' ? readAgenda : readNewest)(
    context,
    viewer,
    query,
  );
  return { items: items.map(({ section: _section, at: _at, ...poll }) => poll), nextCursor };
}
