import type { GroupSummary } from '@porchlight/common/contracts/groups';
import type { Memory } from '@porchlight/common/contracts/posts';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { jsonOf, literal, prepared } from '../../database/sql';
import type { Serializable } from '../../lib/serializable';
import { groups, profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postPhotos, posts } from '../../models/posts';
import { requireAccess, viewerValues } from '../access';
import type { Viewer } from '../sessions';
import { isPostShown, isShown } from '../visibility';
import { hasCover, pictureColumns, previewJson, summaryColumns } from './columns';

const MEMORY_YEARS = literal(20);
const DAYS_EITHER_SIDE = literal(7);
/** Bounds the work in a very busy blog. */
const POSTS_EITHER_SIDE = literal(10);
const CARD_PHOTOS = literal(3);

/** How full and how well loved the selected post is. Photos and comments count only so far, so that hearts decide. */
export const postScore = sql<number>`(3 * ${posts.heartCount} + least(${posts.commentCount}, 10)
  + least(${posts.photoCount} + ${posts.partPhotoCount}, 8) + 2 * coalesce(cardinality(${posts.partProfileIds}), 0)
  + length(${posts.excerpt}) / 60)`;

const today = sql`(select ${sql.placeholder('today')}::date)`;
const thatDay = sql`(${today} - make_interval(years => years_ago::int))::date`;

/** One row: the best post from about this day last year, or else from the latest earlier year that has one. */
function memoryIn(groupId: SQLWrapper): SQL {
  const candidates = sql`select ${posts.id}, ${posts.date}, ${hasCover} as has_photo, ${postScore} as score
    from ${posts} where ${posts.groupId} = ${groupId} and ${posts.partOf} is null and ${isShown(posts.authorProfileId)}`;
  const blogAge = sql`(
    select coalesce(${today} + ${DAYS_EITHER_SIDE} - min(${posts.date}), 0) / 365 from ${posts} where ${posts.groupId} = ${groupId})`;
  return sql`(
    select years_ago::int, best.id, best.score
    from generate_series(1, least(${blogAge}, ${MEMORY_YEARS})) with ordinality as years(step, years_ago)
    cross join lateral (
      select id, score from (
        (${candidates} and ${posts.date} between ${thatDay} - ${DAYS_EITHER_SIDE} and ${thatDay}
          order by ${posts.date} desc limit ${POSTS_EITHER_SIDE})
        union all
        (${candidates} and ${posts.date} between ${thatDay} + 1 and ${thatDay} + ${DAYS_EITHER_SIDE}
          order by ${posts.date} limit ${POSTS_EITHER_SIDE})
      ) as near
      order by has_photo desc, score desc, abs(date - ${thatDay}), id limit 1
    ) as best
    order by years.years_ago limit 1) as memory`;
}

const memoryOf = prepared('blog_memory', (db) =>
  db
    .select({ yearsAgo: sql<number>`memory.years_ago`, ...summaryColumns })
    .from(posts)
    .innerJoin(memoryIn(sql.placeholder('groupId')), sql`memory.id = ${posts.id}`)
    .leftJoin(profiles, eq(profiles.id, posts.authorProfileId)),
);

export async function findMemory(
  context: Context,
  viewer: Viewer,
  { groupId, today }: { groupId: string; today: string },
): Promise<{ memory: Serializable<Memory> | null }> {
  await requireAccess(context, viewer, { groupId });
  const [row] = await memoryOf(context.db).execute({ groupId, today, ...viewerValues(viewer) });
  if (!row) return { memory: null };
  const { yearsAgo, ...post } = row;
  return { memory: { yearsAgo, post } };
}

/** For the selected group's card. Without the placeholder `today` it is null. */
export const groupMemory = sql<GroupSummary['memory']>`case when ${today} is not null then (
  select json_build_object('yearsAgo', memory.years_ago, 'score', memory.score,
    'post', (select ${previewJson()} from ${posts} where ${posts.id} = memory.id))
  from ${memoryIn(groups.id)}) end`;

const latestWithPhotos = sql`from ${posts} where ${posts.groupId} = ${groups.id} and ${posts.photoCount} > 0 and ${isPostShown()}
  order by ${posts.date} desc, ${posts.createdAt} desc, ${posts.id} desc limit ${CARD_PHOTOS}`;

/** The covers of the selected group's latest posts. Only where those are too few does it read their other photos. */
export const latestPhotos = sql<GroupSummary['photos']>`to_json(array(
  (select cover from (select ${posts.cover}, ${posts.date}, ${posts.partOf} ${latestWithPhotos}) as latest
    order by date desc, part_of nulls first)
  union all
  select (
    select ${jsonOf({ ...pictureColumns, crop: sql`other.crop`, turn: sql`other.turn` })}
    from ${media} where ${media.id} = other.media_id)
  from (select ${posts.id}, ${posts.cover} ${latestWithPhotos}) as latest cross join lateral (
    select ${postPhotos.mediaId}, ${postPhotos.crop}, ${postPhotos.turn} from ${postPhotos}
    where ${postPhotos.postId} = latest.id and ${postPhotos.mediaId} <> (latest.cover ->> 'mediaId')::uuid
    order by ${postPhotos.order} limit ${CARD_PHOTOS}) as other
  limit ${CARD_PHOTOS}))`;
