import type { BlogOutline, BlogQuery } from '@porchlight/common/contracts/posts';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { jsonOf, prepared } from '../../database/sql';
import { found } from '../../lib/errors';
import { groups, profiles } from '../../models/groups';
import { posts } from '../../models/posts';
import { inAccessibleGroup, listWithAccess } from '../access';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';
import { isPostShown, isShown } from '../visibility';
import { perAuthorFilter, previewJson } from './columns';

/** Hops down the index a month at a time, so that the cost follows the months and not the posts. */
const monthsWhere = (chosen: SQL | undefined): SQL<string[]> => sql`to_json(array(
  with recursive hops(latest) as (
    select 'infinity'::date
    union all
    select (
      select ${posts.date} from ${posts}
      where ${chosen} and ${isPostShown()} and ${posts.date} < date_trunc('month', latest::timestamp)::date
      order by ${posts.date} desc limit 1
    ) from hops where latest is not null
  )
  select to_char(latest::timestamp, 'YYYY-MM') from hops where isfinite(latest) order by latest desc))`;

const authors = sql<BlogOutline['authors']>`to_json(array(
  select ${jsonOf(authorColumns)} from ${profiles}
  where ${eq(profiles.groupId, groups.id)} and ${isShown(profiles.id)}
    and (select max(${posts.date}) from ${posts}
      where ${and(eq(posts.authorProfileId, profiles.id), isPostShown())}) is not null
  order by ${profiles.nickname}, ${profiles.id}))`;

const hasFormerMembers = sql<boolean>`exists (
  select from ${posts} where ${and(eq(posts.groupId, groups.id), isNull(posts.authorProfileId))})`;

const pinned = sql<BlogOutline['pinned']>`(
  select ${previewJson()} from ${posts} where ${and(eq(posts.groupId, groups.id), sql`${posts.pinned}`, isShown(posts.authorProfileId))})`;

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
