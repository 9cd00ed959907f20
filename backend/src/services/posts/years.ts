import { yearLimits, type GroupYear, type YearQuery } from '@porchlight/common/contracts/years';
import { sql, type SQL } from 'drizzle-orm';
import { Temporal } from 'temporal-polyfill';
import type { Context } from '../../context';
import { iso, jsonOf, literal, prepared } from '../../database/sql';
import { found } from '../../lib/errors';
import { groups, memberships, profiles } from '../../models/groups';
import { media } from '../../models/media';
import { attendance, pollOptions, polls } from '../../models/polls';
import { postPhotos, posts } from '../../models/posts';
import { inAccessibleGroup, listWithAccess } from '../access';
import { authorColumns, profileInUse } from '../authors';
import { attendanceOfMembers, givenNow } from '../polls/conditions';
import type { Viewer } from '../sessions';
import { isPostShown, isShown } from '../visibility';
import {
  mainPostId,
  photoColumns,
  pictureColumns,
  previewJson,
  shownCounts,
  withShownParts,
} from './columns';
import { dateIn } from './links';
import { postScore } from './memories';

const given = sql.placeholder;

const groupPosts = sql`${posts.groupId} = ${groups.id} and ${isPostShown()}`;
const yearPosts = sql`${groupPosts} and ${posts.date} >= ${given('firstDay')} and ${posts.date} < ${given('endDay')}`;

const pastMeetups = sql`${polls.groupId} = ${groups.id} and ${polls.state} = 'confirmed' and ${polls.confirmedStart} <= ${givenNow}`;
const meetupDay = sql`(select ${pollOptions.day} from ${pollOptions} where ${pollOptions.id} = ${polls.confirmedOptionId})`;

// Whole days go by their date, whose start is under two days from the viewer's. The first comparison bounds the scan.
const beginsFrom = (day: string, instant: string): SQL =>
  sql`${polls.confirmedStart} > ${given(instant)}::timestamptz - interval '2 days'
    and coalesce(${meetupDay} >= ${given(day)}, ${polls.confirmedStart} >= ${given(instant)})`;
const beginsBefore = (day: string, instant: string): SQL =>
  sql`${polls.confirmedStart} < ${given(instant)}::timestamptz + interval '2 days'
    and coalesce(${meetupDay} < ${given(day)}, ${polls.confirmedStart} < ${given(instant)})`;

const yearMeetups = sql`${pastMeetups} and ${beginsFrom('firstDay', 'start')} and ${beginsBefore('endDay', 'end')}`;

const counts = sql<GroupYear['counts']>`(
  select ${jsonOf({
    meetups: sql`(select count(*) from ${polls} where ${yearMeetups})`,
    posts: sql`count(*) filter (where ${posts.partOf} is null)`,
    photos: sql`coalesce(sum(${posts.photoCount}), 0)`,
    hearts: sql`coalesce(sum(${shownCounts.heartCount}), 0)`,
  })} from ${posts} where ${yearPosts})`;

// Each post gives its best photo before any gives a second, so that one good day does not fill the page.
const photos = sql<GroupYear['photos']>`to_json(array(
  select (select ${jsonOf({
    ...pictureColumns,
    id: sql`photo.id`,
    crop: sql`photo.crop`,
    turn: sql`photo.turn`,
    postId: sql`loved.id`,
    postTitle: sql`loved.title`,
  })} from ${media} where ${media.id} = photo.media_id)
  from (
    select ${posts.id}, ${posts.title}, ${posts.cover}, ${postScore} as score from ${posts}
    where ${yearPosts} and ${posts.partOf} is null and ${shownCounts.photoCount} > 0
    order by score desc, ${posts.id} limit ${literal(yearLimits.photos)}
  ) as loved cross join lateral (
    select ${postPhotos.id}, ${postPhotos.mediaId}, ${postPhotos.crop}, ${postPhotos.turn}, row_number() over (
      order by ${photoColumns.commentCount} desc, ${postPhotos.mediaId} = (loved.cover ->> 'mediaId')::uuid desc,
        ${postPhotos.order}, ${postPhotos.id}) as place
    from ${postPhotos} where ${postPhotos.postId} = any(${withShownParts(sql`loved.id`)})
    order by place limit ${literal(yearLimits.photosOfPost)}
  ) as photo
  order by photo.place, loved.score desc, loved.id limit ${literal(yearLimits.photos)}))`;

const faces = sql<GroupYear['faces']>`to_json(array(
  select ${jsonOf({
    author: jsonOf(authorColumns),
    meetups: sql`coalesce(came.times, 0)`,
    posts: sql`coalesce(wrote.times, 0)`,
    postId: sql`wrote.best_id`,
  })}
  from ${memberships} join ${profiles} on ${profiles.id} = ${profileInUse}
  left join (
    select ${attendance.userId}, count(*) as times from ${polls} join ${attendance} on ${attendance.pollId} = ${polls.id}
    where ${yearMeetups} and ${attendance.answer} = 'yes' group by 1
  ) as came on came.user_id = ${memberships.userId}
  left join (
    select ${profiles.userId}, count(distinct ${mainPostId}) as times,
      (array_agg(${mainPostId} order by ${postScore} desc, ${posts.id}))[1] as best_id
    from ${posts} join ${profiles} on ${profiles.id} = ${posts.authorProfileId} where ${yearPosts} group by 1
  ) as wrote on wrote.user_id = ${memberships.userId}
  where ${memberships.groupId} = ${groups.id} and coalesce(came.times, wrote.times) > 0 and ${isShown(profiles.id)}
  order by ${memberships.joinedAt}, ${memberships.userId}))`;

type MeetupStart = { start: string; day: string | null };
type MeetupRow = Omit<GroupYear['meetups'][number], 'date'> & MeetupStart;

const meetups = sql<MeetupRow[]>`to_json(array(
  select ${jsonOf({
    pollId: polls.id,
    title: polls.title,
    start: iso(polls.confirmedStart),
    day: meetupDay,
    went: sql`(select count(*) from ${attendanceOfMembers} and ${attendance.answer} = 'yes')`,
    post: sql`(
      select ${previewJson()} from ${posts}
      where ${posts.linkedEntryId} = ${polls.id} and ${posts.linkedEntryType} = 'meetup' and (${groupPosts}) is true
      order by ${postScore} desc, ${posts.id} limit 1)`,
  })}
  from ${polls} where ${yearMeetups} order by ${polls.confirmedStart} limit ${literal(yearLimits.meetups)}))`;

interface Nearest {
  day: string | null;
  meetup: MeetupStart | null;
}

const nearest = (order: SQL, ofPosts: SQL, ofMeetups: SQL): SQL<Nearest> =>
  sql`${jsonOf({
    day: sql`(select ${posts.date} from ${posts}
      where ${groupPosts} and ${posts.date} ${ofPosts} order by ${posts.date} ${order} limit 1)`,
    meetup: sql`(select ${jsonOf({ start: iso(polls.confirmedStart), day: meetupDay })} from ${polls}
      where ${pastMeetups} and ${ofMeetups} order by ${polls.confirmedStart} ${order} limit 1)`,
  })}`;

const yearOf = prepared('group_year', (db) =>
  db
    .select({
      counts,
      photos,
      faces,
      meetups,
      before: nearest(sql`desc`, sql`< ${given('firstDay')}`, beginsBefore('firstDay', 'start')),
      after: nearest(sql`asc`, sql`>= ${given('endDay')}`, beginsFrom('endDay', 'end')),
    })
    .from(groups)
    // With a join, Drizzle names each column's table, which the subqueries need.
    .crossJoin(sql`(select) as nothing`)
    .where(inAccessibleGroup(groups.id)),
);

export async function getYear(
  context: Context,
  viewer: Viewer,
  { groupId, year, zone }: YearQuery,
): Promise<GroupYear> {
  const [firstDay, endDay] = [`${year}-01-01`, `${year + 1}-01-01`];
  const [start, end] = [firstDay, endDay].map((day) =>
    Temporal.PlainDate.from(day).toZonedDateTime(zone).toInstant().toString(),
  );
  const [row] = await listWithAccess(context, viewer, groupId, yearOf, { firstDay, endDay, start, end });
  const { before, after, meetups, ...lists } = found(row);
  const dateOf = ({ day, start }: MeetupStart): string => day ?? dateIn(zone, new Date(start));
  const yearsOf = ({ day, meetup }: Nearest): number[] =>
    [day, meetup && dateOf(meetup)].flatMap((date) => (date ? parseInt(date) : [])).sort();
  return {
    ...lists,
    meetups: meetups.map(({ start, day, ...meetup }) => ({
      ...meetup,
      date: dateOf({ start, day }),
    })),
    previous: yearsOf(before).at(-1) ?? null,
    next: yearsOf(after)[0] ?? null,
  };
}
