import { calendarLimits, type Entry } from '@porchlight/common/contracts/calendar';
import { and, between, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { prepared } from '../../database/sql';
import { groups, memberships } from '../../models/groups';
import { posts } from '../../models/posts';
import { hasCover, previewJson } from '../posts/columns';
import type { Window } from '../repeats/occurrences';
import { dateOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { isShown } from '../visibility';
import { wholeDay } from './wholeDay';

const postsOnDays = prepared('calendar_posts', (db) => {
  const dated = db
    .select({
      id: posts.id,
      place: sql`row_number() over (partition by ${posts.date} order by ${posts.createdAt}, ${posts.id})`.as(
        'place',
      ),
    })
    .from(memberships)
    .innerJoin(posts, eq(posts.groupId, memberships.groupId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        between(posts.date, sql.placeholder('firstDay'), sql.placeholder('lastDay')),
        isNull(posts.partOf),
        hasCover,
        isShown(posts.authorProfileId),
      ),
    )
    .as('dated');
  return db
    .select({
      post: sql<NonNullable<Entry['post']>>`${previewJson()}`,
      day: posts.date,
      groupName: groups.name,
      colour: groups.colour,
    })
    .from(dated)
    .innerJoin(posts, eq(posts.id, dated.id))
    .innerJoin(groups, eq(groups.id, posts.groupId))
    .where(lte(dated.place, calendarLimits.postsPerDay));
});

/** The posts of my groups that have a cover, each on its own date. */
export async function postEntriesIn(db: Database, viewer: Viewer, window: Window): Promise<Entry[]> {
  const rows = await postsOnDays(db).execute({
    userId: viewer.id,
    blockedProfileIds: viewer.blockedProfileIds,
    firstDay: dateOf(window.fromWall),
    lastDay: dateOf(window.toWall - 1),
  });
  return rows
    .filter(({ post }) => post.cover)
    .map(({ post, day, groupName, colour }) => ({
      ...{ id: post.id, kind: 'post', title: post.title, post, groupId: post.groupId, groupName, colour },
      ...wholeDay(day),
      hasStory: true,
    }));
}
