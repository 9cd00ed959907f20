import type { Author } from '@porchlight/common/contracts/author';
import type { Post, PostPhoto } from '@porchlight/common/contracts/posts';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { jsonOf, prepared } from '../../database/sql';
import type { Serializable } from '../../lib/serializable';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postHearts, postPhotos, posts } from '../../models/posts';
import { membershipIn, readWithAccess, type Access, type Right } from '../access';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';
import { headColumns, photoColumns, unlessPersonal } from './columns';

const membership = membershipIn(posts.groupId);

const postById = prepared('post_by_id', (db) =>
  db
    .select({
      ...headColumns,
      membership,
      version: posts.version,
      body: posts.body,
      linkedOccurrenceStart: unlessPersonal(posts.linkedOccurrenceStart),
      link: posts.link,
      photos: sql<PostPhoto[]>`to_json(array(
        select ${jsonOf(photoColumns)} from ${postPhotos} join ${media} on ${media.id} = ${postPhotos.mediaId}
        where ${postPhotos.postId} = ${posts.id} order by ${postPhotos.order}
      ))`,
      hearts: sql<Author[]>`to_json(array(
        select ${jsonOf(authorColumns)} from ${postHearts} join ${profiles} on ${profiles.id} = ${postHearts.profileId}
        where ${postHearts.postId} = ${posts.id} order by ${postHearts.createdAt}
      ))`,
    })
    .from(posts)
    .leftJoin(profiles, eq(profiles.id, posts.authorProfileId))
    .where(eq(posts.id, sql.placeholder('id'))),
);

export const getPost = async (context: Context, viewer: Viewer, id: string): Promise<Serializable<Post>> =>
  (await readWithAccess(context, viewer, postById, { id })).record;

/** It checks no access: the caller does. */
export async function findPost(
  { db, clock }: Context,
  viewer: Viewer,
  id: string,
): Promise<Serializable<Post> | undefined> {
  const [row] = await postById(db).execute({ id, viewerId: viewer.id, now: clock.now() });
  if (!row) return undefined;
  const { membership: _, ...post } = row;
  return post;
}

const ownershipOf = prepared('post_ownership', (db) =>
  db
    .select({ groupId: posts.groupId, authorUserId: profiles.userId, membership })
    .from(posts)
    .leftJoin(profiles, eq(profiles.id, posts.authorProfileId))
    .where(eq(posts.id, sql.placeholder('id'))),
);

export const requirePostAccess = async (
  context: Context,
  viewer: Viewer,
  id: string,
  right?: Right,
): Promise<Access<{ groupId: string }>> => readWithAccess(context, viewer, ownershipOf, { id }, right);
