import type { Page } from '@porchlight/common/contracts/paging';
import { pollLimits, type Meetup } from '@porchlight/common/contracts/polls';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { literal, prepared } from '../../database/sql';
import { BEFORE_ALL, byTimeAndId, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { groups, memberships } from '../../models/groups';
import { pollOptions, polls } from '../../models/polls';
import type { Viewer } from '../sessions';
import { attendanceOf, givenNow, optionIsComing } from './conditions';

type Listing = (context: Context, viewer: Viewer, cursor?: string) => Promise<Page<Serializable<Meetup>>>;

const most = literal(pollLimits.meetupsPerPage + 1);

interface Choice {
  from: SQLWrapper;
  /** Of the selected membership's group. */
  where: SQL | undefined;
  /** An option's start and id. */
  key: SQL;
}

/** Lists some options across the viewer's groups, reading at most a page of each group. */
function listingOf(name: string, { from, where, key }: Choice): Listing {
  const onPage = sql`${pollOptions.id} = any(array(
    select head.id from ${memberships}, lateral (
      select ${key} from ${from}
      where ${where} and (${key}) > (${sql.placeholder('start')}, ${sql.placeholder('optionId')})
      order by ${key} limit ${most}
    ) as head (start, id)
    where ${memberships.userId} = ${sql.placeholder('userId')}
    order by head.start, head.id limit ${most}))`;
  const query = prepared(name, (db) =>
    db
      .select({
        pollId: polls.id,
        optionId: pollOptions.id,
        groupId: polls.groupId,
        groupName: groups.name,
        title: polls.title,
        start: pollOptions.start,
        durationMin: pollOptions.durationMin,
        day: pollOptions.day,
        days: pollOptions.days,
        place: pollOptions.place,
        note: polls.note,
        revision: polls.revision,
        myAnswer: attendanceOf(polls.id, sql.placeholder('userId')),
      })
      .from(pollOptions)
      .innerJoin(polls, eq(polls.id, pollOptions.pollId))
      .innerJoin(groups, eq(groups.id, pollOptions.groupId))
      .where(onPage)
      .orderBy(pollOptions.start, pollOptions.id),
  );
  return async ({ db, clock }, viewer, cursor) => {
    const [start, optionId] = readCursor(byTimeAndId, cursor) ?? BEFORE_ALL;
    const rows = await query(db).execute({
      userId: viewer.id,
      start,
      optionId,
      now: clock.now().toISOString(),
    });
    return toPage(rows, pollLimits.meetupsPerPage, (row) => [row.start, row.optionId]);
  };
}

export const listMeetups = listingOf('my_confirmed_meetups', {
  from: polls,
  where: sql`${polls.groupId} = ${memberships.groupId} and ${polls.state} = 'confirmed'`,
  key: sql`${polls.confirmedStart}, ${polls.confirmedOptionId}`,
});

export const listOpenOptions = listingOf('my_open_options', {
  from: pollOptions,
  where: and(
    eq(pollOptions.groupId, memberships.groupId),
    optionIsComing(givenNow),
    sql`(select ${polls.state} from ${polls} where ${polls.id} = ${pollOptions.pollId}) = 'open'`,
  ),
  key: sql`${pollOptions.start}, ${pollOptions.id}`,
});
