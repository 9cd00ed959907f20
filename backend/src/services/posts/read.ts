import type { Author } from '@porchlight/common/contracts/author';
import type { Post, PostPhoto } from '@porchlight/common/contracts/posts';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { preparedRows, type RowOf } from '../../database/preparedRows';
import { jsonOf } from '../../database/sql';
import type { Serializable } from '../../lib/serializable';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postHearts, postPhotos, posts } from '../../models/posts';
import { requireAccess, type Access, type Right } from '../access';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';
import { headColumns, photoColumns, unlessPersonal } from './columns';

const postById = preparedRows('post_by_id', (db) =>
  db
    .select({
      ...headColumns,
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

/** It checks no access: the caller does. */
export const findPost = async (
  { db }: Context,
  viewer: Viewer,
  id: string,
): Promise<RowOf<typeof postById> | undefined> =>
  (await postById(db).execute({ id, viewerId: viewer.id }))[0];

export async function getPost(context: Context, viewer: Viewer, id: string): Promise<Serializable<Post>> {
  return (await requireAccess(context, viewer, await findPost(context, viewer, id))).record;
}

const ownershipOf = preparedRows('post_ownership', (db) =>
  db
    .select({ groupId: posts.groupId, authorUserId: profiles.userId })
    .from(posts)
    .leftJoin(profiles, eq(profiles.id, posts.authorProfileId))
    .where(eq(posts.id, sql.placeholder('id'))),
);

interface Ownership {
  groupId: string;
  authorUserId: string | null;
}

const findOwnership = async ({ db }: Context, id: string): Promise<Ownership | undefined> =>
  (await ownershipOf(db).execute({ id }))[0];

export const requirePostAccess = async (
  context: Context,
  viewer: Viewer,
  id: string,
  right?: Right,
): Promise<Access<Ownership>> => requireAccess(context, viewer, await findOwnership(context, id), right);
