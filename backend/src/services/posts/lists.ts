import { day, id, instant } from '@porchlight/common/contracts/fields';
import type { Page } from '@porchlight/common/contracts/paging';
import type { BlogPhoto, BlogQuery, EntryPostsQuery, PostSummary } from '@porchlight/common/contracts/posts';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, gt, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import type { Context } from '../../context';
import { iso, jsonOf, literal, prepared } from '../../database/sql';
import { LOWEST_ID, readCursor, toJsonPage, toPage } from '../../lib/paging';
import type { JsonText, Serializable } from '../../lib/serializable';
import { memberships, profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postPhotos, posts } from '../../models/posts';
import { listWithAccess, viewerValues, wantedGroupId } from '../access';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';
import { isPostUnread, viewerIn } from '../unread';
import { isPostShown } from '../visibility';
import { authorJson, perAuthorFilter, photoColumns, summaryColumns } from './columns';
import { occurrenceKey } from './links';

const PHOTOS_PER_PAGE = 60;

const given = sql.placeholder;
const moment = instant.transform((value) => new Date(value));
const postKey = z.tuple([day, moment, id]);
const photoKey = z.tuple([day, moment, id, z.coerce.number().pipe(z.int32())]);

const latestFirst = [desc(posts.date), desc(posts.createdAt), desc(posts.id)];
const position = sql`(${posts.date}, ${posts.createdAt}, ${posts.id})`;
const start = sql`(${given('date')}, ${given('createdAt')}, ${given('postId')})`;

/** Where a page begins: at its cursor, or just past the chosen month, or past every post. */
function startOf(
  key: [string, Date, string, ...unknown[]] | undefined,
  month?: string,
): { date: string; createdAt: Date | string; postId: string } {
  if (key) return { date: key[0], createdAt: key[1], postId: key[2] };
  const date = month ? Temporal.PlainDate.from(`${month}-01`).add({ months: 1 }).toString() : 'infinity';
  return { date, createdAt: '-infinity', postId: LOWEST_ID };
}

const pageWhere = <Query extends PgSelect>(query: Query, filter: SQL | undefined): Query =>
  query
    .where(and(filter, sql`${position} < ${start}`, isPostShown()))
    .orderBy(...latestFirst)
    .limit(limits.pageSize + 1);

const isAuthor = eq(profiles.id, posts.authorProfileId);

const sortKeyOf = (post: Serializable<PostSummary>): (string | Date)[] => [
  post.date,
  post.createdAt,
  post.id,
];

/** The busiest list leaves PostgreSQL as JSON, since reading its cells and writing them out again took half its time. */
const summaryJson = sql<string>`${jsonOf({
  ...summaryColumns,
  author: authorJson,
  unread: isPostUnread(viewerIn(wantedGroupId)),
  createdAt: iso(posts.createdAt),
  updatedAt: iso(posts.updatedAt),
})}::text`;

/** A page of an author's own posts, and the posts that hold a part of theirs. */
const writtenOrAddedTo = (byAuthor: SQL | undefined): SQL => sql`${posts.id} = any(array(
  (select ${posts.id} from ${posts} where ${byAuthor} and ${posts.partOf} is null and ${position} < ${start}
    order by ${sql.join(latestFirst, sql`, `)} limit ${literal(limits.pageSize + 1)})
  union all select ${posts.partOf} from ${posts} where ${byAuthor} and ${posts.partOf} is not null))`;

const postsBy = perAuthorFilter('posts', (name, filter, isByAuthor) =>
  prepared(name, (db) =>
    pageWhere(
      db.select({ json: summaryJson }).from(posts).leftJoin(profiles, isAuthor).$dynamic(),
      isByAuthor ? writtenOrAddedTo(filter) : and(filter, isNull(posts.partOf)),
    ),
  ),
);

export async function listPosts(
  context: Context,
  viewer: Viewer,
  { groupId, authorProfileId, month, cursor }: BlogQuery,
): Promise<JsonText<Page<PostSummary>>> {
  const values = { authorProfileId, ...startOf(readCursor(postKey, cursor), month) };
  const rows = await listWithAccess(context, viewer, groupId, postsBy(authorProfileId), values);
  return toJsonPage<PostSummary>(rows, limits.pageSize, sortKeyOf);
}

const entryPosts = prepared('entry_posts', (db) =>
  pageWhere(
    db.select(summaryColumns).from(posts).leftJoin(profiles, isAuthor).$dynamic(),
    and(
      eq(posts.linkedEntryId, given('entryId')),
      eq(posts.linkedEntryType, given('kind')),
      inArray(
        posts.groupId,
        sql`(select ${memberships.groupId} from ${memberships} where ${memberships.userId} = ${given('viewerId')})`,
      ),
      or(
        eq(posts.linkedEntryType, 'meetup'),
        and(
          eq(profiles.userId, given('viewerId')),
          sql`(${posts.linkedOccurrenceStart} = ${given('occurrence')}) is not false`,
        ),
      ),
    ),
  ),
);

/** Only posts in the viewer's groups, and of a personal event only the viewer's own. */
export async function listPostsOfEntry(
  { db }: Context,
  viewer: Viewer,
  { kind, entryId, occurrenceStart, cursor }: EntryPostsQuery,
): Promise<Page<Serializable<PostSummary>>> {
  const occurrence = occurrenceStart ? occurrenceKey(occurrenceStart) : null;
  const from = startOf(readCursor(postKey, cursor));
  const rows = await entryPosts(db).execute({ kind, entryId, occurrence, ...viewerValues(viewer), ...from });
  return toPage(rows, limits.pageSize, sortKeyOf);
}

const photosWhere = (name: string, filter: SQL | undefined) =>
  prepared(name, (db) =>
    db
      .select({
        ...photoColumns,
        postId: posts.id,
        postTitle: posts.title,
        date: posts.date,
        createdAt: posts.createdAt,
        author: authorColumns,
      })
      .from(posts)
      .leftJoin(profiles, eq(profiles.id, posts.authorProfileId))
      .innerJoin(postPhotos, eq(postPhotos.postId, posts.id))
      .innerJoin(media, eq(media.id, postPhotos.mediaId))
      .where(
        and(
          filter,
          isPostShown(),
          sql`${posts.photoCount} > 0 and ${position} <= ${start}`,
          or(ne(posts.id, given('postId')), gt(postPhotos.order, given('order'))),
        ),
      )
      .orderBy(...latestFirst, postPhotos.order)
      .limit(PHOTOS_PER_PAGE + 1),
  );

const photosBy = perAuthorFilter('post_photos', photosWhere);

export async function listBlogPhotos(
  context: Context,
  viewer: Viewer,
  { groupId, authorProfileId, month, cursor }: BlogQuery,
): Promise<Page<Serializable<BlogPhoto>>> {
  const key = readCursor(photoKey, cursor);
  const rows = await listWithAccess(context, viewer, groupId, photosBy(authorProfileId), {
    authorProfileId,
    order: key?.[3] ?? 0,
    ...startOf(key, month),
  });
  const page = toPage(rows, PHOTOS_PER_PAGE, (row) => [row.date, row.createdAt, row.postId, row.order]);
  // The time was only for the cursor, and JSON leaves out what is undefined.
  return { ...page, items: page.items.map((photo) => ({ ...photo, createdAt: undefined })) };
}
