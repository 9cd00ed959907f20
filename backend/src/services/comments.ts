import { randomUUID } from 'node:crypto';
import type { CommentedPhoto, NewComment, PhotoComment } from '@porchlight/common/contracts/comments';
import type { Page } from '@porchlight/common/contracts/paging';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, gt, lt, sql, type Column } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/connect';
import { prepared } from '../database/sql';
import { found, HttpError } from '../lib/errors';
import { AFTER_ALL, byTimeAndId, readCursor, toPage } from '../lib/paging';
import type { Serializable } from '../lib/serializable';
import { commentReads, photoComments } from '../models/comments';
import { flashPhotos } from '../models/flash';
import { profiles } from '../models/groups';
import { postPhotos, posts } from '../models/posts';
import { membershipIn, readWithAccess, requireAccess, type Access } from './access';
import { recordActivity } from './activities';
import { announceChange } from './announce';
import { authorColumns } from './authors';
import type { Viewer } from './sessions';

const given = sql.placeholder;

interface PhotoParent {
  groupId: string;
  /** Left out for a flash photo. */
  postId?: string;
}

const postPhotoParent = prepared('post_photo_parent', (db) =>
  db
    .select({ groupId: posts.groupId, postId: posts.id, membership: membershipIn(posts.groupId) })
    .from(postPhotos)
    .innerJoin(posts, eq(posts.id, postPhotos.postId))
    .where(eq(postPhotos.id, given('postPhotoId'))),
);

const flashPhotoParent = prepared('flash_photo_parent', (db) =>
  db
    .select({ groupId: flashPhotos.groupId, membership: membershipIn(flashPhotos.groupId) })
    .from(flashPhotos)
    .where(and(eq(flashPhotos.id, given('flashPhotoId')), gt(flashPhotos.expiresAt, given('now')))),
);

const requirePhotoAccess = (
  context: Context,
  viewer: Viewer,
  { postPhotoId, flashPhotoId }: { postPhotoId?: string | null; flashPhotoId?: string | null },
): Promise<Access<PhotoParent>> =>
  postPhotoId
    ? readWithAccess(context, viewer, postPhotoParent, { postPhotoId })
    : readWithAccess(context, viewer, flashPhotoParent, { flashPhotoId });

const withAuthors = (queries: Queries) =>
  queries
    .select({
      id: photoComments.id,
      postPhotoId: photoComments.postPhotoId,
      postId: photoComments.postId,
      flashPhotoId: photoComments.flashPhotoId,
      profileId: photoComments.profileId,
      text: photoComments.text,
      createdAt: photoComments.createdAt,
      author: authorColumns,
    })
    .from(photoComments)
    .leftJoin(profiles, eq(profiles.id, photoComments.profileId));

const announceComments = (tx: Queries, { groupId, postId }: PhotoParent): Promise<void> =>
  announceChange(tx, { groupId }, 'comments', postId ? 'posts' : 'flash');

const threadBy = (name: string, photoId: Column) =>
  prepared(name, (db) =>
    withAuthors(db)
      .where(
        and(
          eq(photoId, given('photoId')),
          sql`(${photoComments.createdAt}, ${photoComments.id}) < (${given('createdAt')}, ${given('id')})`,
        ),
      )
      .orderBy(desc(photoComments.createdAt), desc(photoComments.id))
      .limit(limits.pageSize + 1),
  );

const postPhotoThread = threadBy('post_photo_thread', photoComments.postPhotoId);
const flashPhotoThread = threadBy('flash_photo_thread', photoComments.flashPhotoId);

export async function listComments(
  context: Context,
  viewer: Viewer,
  { cursor, ...photo }: CommentedPhoto & { cursor?: string },
): Promise<Page<Serializable<PhotoComment>>> {
  await requirePhotoAccess(context, viewer, photo);
  const [createdAt, id] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const thread = (photo.postPhotoId ? postPhotoThread : flashPhotoThread)(context.db);
  const rows = await thread.execute({ photoId: photo.postPhotoId ?? photo.flashPhotoId, createdAt, id });
  return toPage(rows, limits.pageSize, (comment) => [comment.createdAt, comment.id]);
}

export async function addComment(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), text, postPhotoId, flashPhotoId }: NewComment,
): Promise<Serializable<PhotoComment>> {
  const photo = { postPhotoId, flashPhotoId };
  const { record: parent, profileId } = await requirePhotoAccess(context, viewer, photo);
  const { groupId, postId } = parent;
  return context.db.transaction(async (tx) => {
    const { rowCount } = await tx
      .insert(photoComments)
      .values({ id, ...photo, postId, profileId, text, createdAt: context.clock.now() })
      .onConflictDoNothing();
    if (rowCount) {
      await recordActivity(tx, {
        kind: 'photoCommented',
        commentId: id,
        groupId,
        actorProfileId: profileId,
      });
      await announceComments(tx, parent);
    }
    const [comment] = await withAuthors(tx).where(eq(photoComments.id, id));
    const isOnThisPhoto = (comment?.postPhotoId ?? comment?.flashPhotoId) === (postPhotoId ?? flashPhotoId);
    if (comment?.author?.userId !== viewer.id || !isOnThisPhoto) throw new HttpError(409, 'idTaken');
    return comment;
  });
}

/** The marker only moves forward, and never past now. */
export async function markCommentsSeen(
  context: Context,
  viewer: Viewer,
  { upTo, ...photo }: CommentedPhoto & { upTo: string },
): Promise<void> {
  const { db, clock } = context;
  await requirePhotoAccess(context, viewer, photo);
  const seenAt = new Date(Math.min(Date.parse(upTo), clock.now().getTime()));
  const { rowCount } = await db
    .insert(commentReads)
    .values({ ...photo, userId: viewer.id, seenAt })
    .onConflictDoUpdate({
      target: [photo.postPhotoId ? commentReads.postPhotoId : commentReads.flashPhotoId, commentReads.userId],
      set: { seenAt },
      setWhere: lt(commentReads.seenAt, seenAt),
    });
  if (rowCount) await announceChange(db, { userId: viewer.id }, 'notifications');
}

export async function removeComment(context: Context, viewer: Viewer, id: string): Promise<void> {
  const comment = found((await withAuthors(context.db).where(eq(photoComments.id, id)))[0]);
  const { record: parent } = await requirePhotoAccess(context, viewer, comment);
  await requireAccess(context, viewer, { ...parent, authorUserId: comment.author?.userId }, 'authorOrOwner');
  await context.db.transaction(async (tx) => {
    await tx.delete(photoComments).where(eq(photoComments.id, id));
    await announceComments(tx, parent);
    await announceChange(tx, { groupId: parent.groupId }, 'notifications');
  });
}
