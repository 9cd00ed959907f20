import { id, instant } from '@porchlight/common/contracts/fields';
import type { Page } from '@porchlight/common/contracts/paging';
import { pollLimits, type Meetup } from '@porchlight/common/contracts/polls';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { groups, memberships } from '../../models/groups';
import { pollOptions, polls } from '../../models/polls';
import type { Outgoing } from '../outgoing';
import { readCursor, toPage } from '../paging';
import type { Viewer } from '../sessions';

type Listing = (context: Context, viewer: Viewer, cursor?: string) => Promise<Page<Outgoing<Meetup>>>;

const sortKey = z.tuple([instant, id]);

/** Lists the options that meet these conditions, across the viewer's groups. */
function listingOf(name: string, ...conditions: SQL[]): Listing {
  const query = prepared((db) =>
    db
      .select({
        pollId: polls.id,
        optionId: pollOptions.id,
        groupId: polls.groupId,
        groupName: groups.name,
        title: polls.title,
        start: pollOptions.start,
        durationMin: pollOptions.durationMin,
        place: pollOptions.place,
      })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .innerJoin(pollOptions, eq(pollOptions.groupId, memberships.groupId))
      .innerJoin(polls, eq(polls.id, pollOptions.pollId))
      .where(
        and(
          eq(memberships.userId, sql.placeholder('userId')),
          sql`(${pollOptions.start}, ${pollOptions.id}) > (${sql.placeholder('start')}, ${sql.placeholder('optionId')})`,
          ...conditions,
        ),
      )
      .orderBy(pollOptions.start, pollOptions.id)
      .limit(pollLimits.meetupsPerPage + 1)
      .prepare(name),
  );
  return async ({ db, clock }, viewer, cursor) => {
    const [after, optionId = null] = readCursor(sortKey, cursor) ?? [];
    const start = after ? new Date(after).toISOString() : '-infinity';
    const rows = await query(db).execute({
      userId: viewer.id,
      start,
      optionId,
      now: clock.now().toISOString(),
    });
    return toPage(rows, pollLimits.meetupsPerPage, (row) => [row.start, row.optionId]);
  };
}

export const listMeetups = listingOf(
  'my_confirmed_meetups',
  eq(polls.state, 'confirmed'),
  eq(polls.confirmedOptionId, pollOptions.id),
);

export const listOpenOptions = listingOf(
  'my_open_options',
  eq(polls.state, 'open'),
  gt(pollOptions.start, sql.placeholder('now')),
);
