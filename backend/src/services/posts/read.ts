import type { Post, PostPart, PostPhoto } from '@porchlight/common/contracts/posts';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { iso, jsonOf, prepared, type RowOf } from '../../database/sql';
import { found } from '../../lib/errors';
import { JsonText } from '../../lib/serializable';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postHearts, postPhotos, posts } from '../../models/posts';
import { membershipIn, readWithAccess, viewerValues, type Access, type Right } from '../access';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';
import { isPostShown, isShown } from '../visibility';
import {
  authorJson,
  hasParts,
  headColumns,
  mainPostId,
  photoColumns,
  shownCounts,
  unlessPersonal,
} from './columns';

const membership = membershipIn(posts.groupId, isPostShown());

const photos = sql<PostPhoto[]>`to_json(array(
        select ${jsonOf(photoColumns)} from ${postPhotos} join ${media} on ${media.id} = ${postPhotos.mediaId}
        where ${postPhotos.postId} = ${posts.id} order by ${postPhotos.order}
      ))`;

const partJson = jsonOf({
  id: posts.id,
  author: authorJson,
  title: posts.title,
  version: posts.version,
  body: posts.body,
  photos,
  createdAt: iso(posts.createdAt),
});

// Inside, `posts` and `profiles` are the part's, so the post's id goes in under another name.
const parts = sql<PostPart[]>`case when ${hasParts} then (
  select to_json(array(
    select ${partJson} from ${posts} left join ${profiles} on ${profiles.id} = ${posts.authorProfileId}
    where ${posts.partOf} = main.id and ${isShown(posts.authorProfileId)} order by ${posts.createdAt}, ${posts.id}
  )) from (select ${posts.id}) as main) else '[]' end`;

/** It leaves PostgreSQL as JSON, since parsing a long post's bodies would take many times their size in memory. */
const postJson = sql<string>`${jsonOf({
  ...headColumns,
  author: authorJson,
  createdAt: iso(posts.createdAt),
  updatedAt: iso(posts.updatedAt),
  version: posts.version,
  body: posts.body,
  linkedOccurrenceStart: unlessPersonal(posts.linkedOccurrenceStart),
  link: posts.link,
  commentCount: shownCounts.commentCount,
  partOf: posts.partOf,
  closed: posts.closed,
  pinned: posts.pinned,
  photos,
  parts,
  hearts: sql`to_json(array(
    select ${jsonOf(authorColumns)} from ${postHearts} join ${profiles} on ${profiles.id} = ${postHearts.profileId}
    where ${postHearts.postId} = ${mainPostId} and ${isShown(postHearts.profileId)} order by ${postHearts.createdAt}
  ))`,
})}::text`;

const postById = prepared('post_by_id', (db) =>
  db
    .select({ groupId: posts.groupId, authorUserId: profiles.userId, membership, json: postJson })
    .from(posts)
    .leftJoin(profiles, eq(profiles.id, posts.authorProfileId))
    .where(eq(posts.id, sql.placeholder('id'))),
);

export const getPost = async (context: Context, viewer: Viewer, id: string): Promise<JsonText<Post>> =>
  new JsonText((await readWithAccess(context, viewer, postById, { id })).record.json);

/** It checks no access: the caller does. */
export async function findPost(
  { db, clock }: Context,
  viewer: Viewer,
  id: string,
): Promise<RowOf<typeof postById> | undefined> {
  return (await postById(db).execute({ id, ...viewerValues(viewer), now: clock.now() }))[0];
}

const ownershipOf = prepared('post_ownership', (db) =>
  db
    .select({ groupId: posts.groupId, mainPostId, authorUserId: profiles.userId, membership })
    .from(posts)
    .leftJoin(profiles, eq(profiles.id, posts.authorProfileId))
    .where(eq(posts.id, sql.placeholder('id'))),
);

export const requirePostAccess = async (
  context: Context,
  viewer: Viewer,
  id: string,
  right?: Right,
): Promise<Access<{ groupId: string; mainPostId: string; authorUserId: string | null }>> =>
  readWithAccess(context, viewer, ownershipOf, { id }, right);

/** Holds the post until the transaction ends, and gives its version. */
export async function lockPost(tx: Queries, id: string): Promise<number> {
  const [post] = await tx
    .select({ version: posts.version })
    .from(posts)
    .where(eq(posts.id, id))
    .for('no key update');
  return found(post).version;
}
