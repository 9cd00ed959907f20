import type { BlogOutline, BlogQuery, Memory } from '@porchlight/common/contracts/posts';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { jsonOf, literal, prepared } from '../../database/sql';
import { found } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { groups, profiles } from '../../models/groups';
import { posts } from '../../models/posts';
import { inAccessibleGroup, listWithAccess, requireAccess } from '../access';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';
import { perAuthorFilter, previewJson, summaryColumns } from './columns';

const MEMORY_YEARS = 20;
const MEMORY_DAYS_EITHER_SIDE = 7;

/** Hops down the index a month at a time, so that the cost follows the months and not the posts. */
const monthsWhere = (chosen: SQL | undefined): SQL<string[]> => sql`to_json(array(
  with recursive hops(latest) as (
    select 'infinity'::date
    union all
    select (
      select ${posts.date} from ${posts}
      where ${chosen} and ${posts.date} < date_trunc('month', latest::timestamp)::date
      order by ${posts.date} desc limit 1
    ) from hops where latest is not null
  )
  select to_char(latest::timestamp, 'YYYY-MM') from hops where isfinite(latest) order by latest desc))`;

const authors = sql<BlogOutline['authors']>`to_json(array(
  select ${jsonOf(authorColumns)} from ${profiles}
  where ${eq(profiles.groupId, groups.id)}
    and (select max(${posts.date}) from ${posts} where ${eq(posts.authorProfileId, profiles.id)}) is not null
  order by ${profiles.nickname}, ${profiles.id}))`;

const hasFormerMembers = sql<boolean>`exists (
  select from ${posts} where ${and(eq(posts.groupId, groups.id), isNull(posts.authorProfileId))})`;

const pinned = sql<BlogOutline['pinned']>`(
  select ${previewJson} from ${posts} where ${and(eq(posts.groupId, groups.id), sql`${posts.pinned}`)})`;

const outlineBy = perAuthorFilter('blog_outline', (name, chosen) =>
  prepared(name, (db) =>
    db
      .select({ months: monthsWhere(chosen), authors, hasFormerMembers, pinned })
      .from(groups)
      .where(inAccessibleGroup(groups.id)),
  ),
);

export async function outlineBlog(
  context: Context,
  viewer: Viewer,
  { groupId, authorProfileId }: BlogQuery,
): Promise<BlogOutline> {
  const [outline] = await listWithAccess(context, viewer, groupId, outlineBy(authorProfileId), {
    authorProfileId,
  });
  return found(outline);
}

const thatDay = sql`(${sql.placeholder('today')}::date - make_interval(years => years_ago))::date`;

const memoryOf = prepared('blog_memory', (db) =>
  db
    .select({ yearsAgo: sql<number>`nearest.years_ago`, ...summaryColumns })
    .from(posts)
    .innerJoin(
      sql`(
        select years_ago, near.id from generate_series(1, ${literal(MEMORY_YEARS)}) as years_ago cross join lateral (
          (select id, date from ${posts} where group_id = ${sql.placeholder('groupId')} and part_of is null and date <= ${thatDay}
            order by date desc, created_at desc limit 1)
          union all
          (select id, date from ${posts} where group_id = ${sql.placeholder('groupId')} and part_of is null and date > ${thatDay}
            order by date, created_at limit 1)
        ) as near
        where abs(near.date - ${thatDay}) <= ${MEMORY_DAYS_EITHER_SIDE}
        order by years_ago, abs(near.date - ${thatDay}), near.date limit 1
      ) as nearest`,
      sql`nearest.id = ${posts.id}`,
    )
    .leftJoin(profiles, eq(profiles.id, posts.authorProfileId)),
);

/** The post nearest to this day last year, or else in the latest earlier year that has one. */
export async function findMemory(
  context: Context,
  viewer: Viewer,
  { groupId, today }: { groupId: string; today: string },
): Promise<{ memory: Serializable<Memory> | null }> {
  await requireAccess(context, viewer, { groupId });
  const [row] = await memoryOf(context.db).execute({ groupId, today, viewerId: viewer.id });
  if (!row) return { memory: null };
  const { yearsAgo, ...post } = row;
  return { memory: { yearsAgo, post } };
}
