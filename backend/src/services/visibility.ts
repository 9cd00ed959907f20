import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { profiles } from '../models/groups';
import { posts } from '../models/posts';
import { blocks } from '../models/safety';

// What a reader's blocks hide. A request reads them with its session, and gives them to its queries as the
// placeholder `blockedProfileIds`. Queries that have only a user's id pass `profilesBlockedBy` instead.

export interface Blocker {
  blockedProfileIds: string[];
}

/** For removing things, which a block must not stand in the way of. */
export const NO_BLOCKS: Blocker = { blockedProfileIds: [] };

/** Every profile, in any group, of the people whom a user has blocked. */
export const profilesBlockedBy = (userId: SQLWrapper): SQL<string[]> => sql`array(
  select blocked.id from ${blocks} block join ${profiles} blocked on blocked.user_id = block.blocked_id
  where block.user_id = ${userId.getSQL()})`;

// Inside a subquery the value cannot sway the planner, so one plan serves everyone.
const blockedByViewer = sql`(select ${sql.placeholder('blockedProfileIds')}::uuid[])::uuid[]`;

/**
 * Whether what this profile writes and shares is shown. The planner expects "is not null" to pass nearly every
 * row, so it keeps the plan that it would have without this.
 */
export const isShown = (profileId: SQLWrapper, blocked: SQL = blockedByViewer): SQL =>
  sql`(case when ${profileId} = any(${blocked}) then null else true end is not null)`;

/** Spares a reader who has blocked nobody the work of `filtered`. */
export const ifBlocking = <Value>(
  filtered: SQL,
  otherwise: SQLWrapper,
  blocked: SQL = blockedByViewer,
): SQL<Value> => sql`(case when ${blocked} = '{}' then ${otherwise} else ${filtered} end)`;

/** Of the selected post or part. A part carries its post's title, so it is hidden with that post. */
export const isPostShown = (blocked?: SQL): SQL =>
  sql`(${isShown(posts.authorProfileId, blocked)} and ${isShown(
    sql`case when ${posts.partOf} is not null then (
    select whole.author_profile_id from ${posts} whole where whole.id = ${posts.partOf}) end`,
    blocked,
  )})`;

/** For what points to a post, such as a comment. True where it points to none. */
export const isOnShownPost = (postId: SQLWrapper, blocked?: SQL): SQL =>
  ifBlocking(
    sql`not exists (select from ${posts} where ${posts.id} = ${postId} and not ${isPostShown(blocked)} offset 0)`,
    sql`true`,
    blocked,
  );
