import { randomUUID } from 'node:crypto';
import type {
  CommentedPhoto,
  NewComment,
  NewPostComment,
  PhotoComment,
  PostComment,
} from '@porchlight/common/contracts/comments';
import type { Page } from '@porchlight/common/contracts/paging';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, gt, lt, sql, type Column } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/connect';
import { jsonOf, literal, prepared } from '../database/sql';
import { found, HttpError } from '../lib/errors';
import { AFTER_ALL, byTimeAndId, readCursor, toPage } from '../lib/paging';
import type { Serializable } from '../lib/serializable';
import { commentReads, photoComments } from '../models/comments';
import { flashPhotos } from '../models/flash';
import { profiles } from '../models/groups';
import { media } from '../models/media';
import { postPhotos, posts } from '../models/posts';
import { membershipIn, readWithAccess, requireAccess, viewerValues, type Access } from './access';
import { recordActivity } from './activities';
import { announceChange } from './announce';
import { authorColumns } from './authors';
import { mainPostId, pictureColumns, withShownParts } from './posts/columns';
import { searchWordsOf } from './search/words';
import type { Viewer } from './sessions';
import { isPostShown, isShown, NO_BLOCKS } from './visibility';

const given = sql.placeholder;

/** A photo if one is named, or else a whole post. */
type Subject = Partial<Record<'postPhotoId' | 'flashPhotoId' | 'postId', string | null>>;

interface Parent {
  groupId: string;
  /** Left out for a flash photo. */
  postId?: string;
}

const postPhotoParent = prepared('post_photo_parent', (db) =>
  db
    .select({
      groupId: posts.groupId,
      postId: posts.id,
      membership: membershipIn(posts.groupId, isPostShown()),
    })
    .from(postPhotos)
    .innerJoin(posts, eq(posts.id, postPhotos.postId))
    .where(eq(postPhotos.id, given('postPhotoId'))),
);

const flashPhotoParent = prepared('flash_photo_parent', (db) =>
  db
    .select({
      groupId: flashPhotos.groupId,
      membership: membershipIn(flashPhotos.groupId, isShown(flashPhotos.uploaderProfileId)),
    })
    .from(flashPhotos)
    .where(and(eq(flashPhotos.id, given('flashPhotoId')), gt(flashPhotos.expiresAt, given('now')))),
);

// A part has no thread of its own.
const threadParent = prepared('thread_parent', (db) =>
  db
    .select({
      groupId: posts.groupId,
      postId: mainPostId,
      membership: membershipIn(posts.groupId, isPostShown()),
    })
    .from(posts)
    .where(eq(posts.id, given('postId'))),
);

function requireSubjectAccess(
  context: Context,
  viewer: Viewer,
  { postPhotoId, flashPhotoId, postId }: Subject,
): Promise<Access<Parent>> {
  if (postPhotoId) return readWithAccess(context, viewer, postPhotoParent, { postPhotoId });
  if (flashPhotoId) return readWithAccess(context, viewer, flashPhotoParent, { flashPhotoId });
  return readWithAccess(context, viewer, threadParent, { postId });
}

const commentColumns = {
  id: photoComments.id,
  postPhotoId: photoComments.postPhotoId,
  postId: photoComments.postId,
  flashPhotoId: photoComments.flashPhotoId,
  profileId: photoComments.profileId,
  text: photoComments.text,
  createdAt: photoComments.createdAt,
  author: authorColumns,
};

const withAuthors = (queries: Queries) =>
  queries
    .select(commentColumns)
    .from(photoComments)
    .leftJoin(profiles, eq(profiles.id, photoComments.profileId));

const announceComments = (tx: Queries, { groupId, postId }: Parent): Promise<void> =>
  announceChange(tx, { groupId }, 'comments', postId ? 'posts' : 'flash');

const pastCursor = sql`(${photoComments.createdAt}, ${photoComments.id}) < (${given('createdAt')}, ${given('id')})`;
const newestFirst = sql`${desc(photoComments.createdAt)}, ${desc(photoComments.id)}`;

const threadBy = (name: string, photoId: Column) =>
  prepared(name, (db) =>
    withAuthors(db)
      .where(and(eq(photoId, given('photoId')), pastCursor, isShown(photoComments.profileId)))
      .orderBy(newestFirst)
      .limit(limits.pageSize + 1),
  );

const postPhotoThread = threadBy('post_photo_thread', photoComments.postPhotoId);
const flashPhotoThread = threadBy('flash_photo_thread', photoComments.flashPhotoId);

export async function listComments(
  context: Context,
  viewer: Viewer,
  { cursor, ...photo }: CommentedPhoto & { cursor?: string },
): Promise<Page<Serializable<PhotoComment>>> {
  await requireSubjectAccess(context, viewer, photo);
  const [createdAt, id] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const thread = (photo.postPhotoId ? postPhotoThread : flashPhotoThread)(context.db);
  const rows = await thread.execute({
    photoId: photo.postPhotoId ?? photo.flashPhotoId,
    createdAt,
    id,
    ...viewerValues(viewer),
  });
  return toPage(rows, limits.pageSize, (comment) => [comment.createdAt, comment.id]);
}

// A page from the post and from each part, so that the cost does not follow the thread's length.
const newestInThread = sql`array(
  select newest.id from unnest(${withShownParts(given('postId'))}) as shown (id), lateral (
    select ${photoComments.id}, ${photoComments.createdAt} from ${photoComments}
    where ${photoComments.postId} = shown.id and ${pastCursor} and ${isShown(photoComments.profileId)}
    order by ${newestFirst} limit ${literal(limits.pageSize + 1)}) newest
  order by newest.created_at desc, newest.id desc limit ${literal(limits.pageSize + 1)})`;

const postThread = prepared('post_thread', (db) =>
  db
    .select({
      ...commentColumns,
      photo: sql<PostComment['photo']>`(
        select ${jsonOf({ ...pictureColumns, crop: postPhotos.crop, turn: postPhotos.turn })}
        from ${postPhotos} join ${media} on ${media.id} = ${postPhotos.mediaId}
        where ${postPhotos.id} = ${photoComments.postPhotoId})`,
    })
    .from(photoComments)
    .leftJoin(profiles, eq(profiles.id, photoComments.profileId))
    .where(sql`${photoComments.id} = any(${newestInThread})`)
    .orderBy(newestFirst),
);

export async function listPostComments(
  context: Context,
  viewer: Viewer,
  { cursor, ...post }: { postId: string; cursor?: string },
): Promise<Page<Serializable<PostComment>>> {
  const { postId } = (await requireSubjectAccess(context, viewer, post)).record;
  const [createdAt, id] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const rows = await postThread(context.db).execute({ postId, createdAt, id, ...viewerValues(viewer) });
  return toPage(rows, limits.pageSize, (comment) => [comment.createdAt, comment.id]);
}

const idOfSubject = ({ postPhotoId, flashPhotoId, postId }: Subject): Subject['postId'] =>
  postPhotoId ?? flashPhotoId ?? postId;

export async function addComment(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), text, ...named }: NewComment | NewPostComment,
): Promise<Serializable<PhotoComment>> {
  const { record: parent, profileId } = await requireSubjectAccess(context, viewer, named);
  const { groupId, postId } = parent;
  const subject = { ...named, postId };
  const searchWords = postId ? searchWordsOf(text) : '';
  return context.db.transaction(async (tx) => {
    const { rowCount } = await tx
      .insert(photoComments)
      .values({ id, ...subject, groupId, searchWords, profileId, text, createdAt: context.clock.now() })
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
    if (comment?.author?.userId !== viewer.id || idOfSubject(comment) !== idOfSubject(subject))
      throw new HttpError(409, 'idTaken');
    return comment;
  });
}

/** The marker only moves forward, and never past now. */
export async function markCommentsSeen(
  context: Context,
  viewer: Viewer,
  { upTo, ...subject }: Subject & { upTo: string },
): Promise<void> {
  const { db, clock } = context;
  const { record: parent } = await requireSubjectAccess(context, viewer, subject);
  const seenAt = new Date(Math.min(Date.parse(upTo), clock.now().getTime()));
  const key = subject.postId ? 'postId' : subject.postPhotoId ? 'postPhotoId' : 'flashPhotoId';
  const { rowCount } = await db
    .insert(commentReads)
    .values({ ...subject, postId: subject.postId && parent.postId, userId: viewer.id, seenAt })
    .onConflictDoUpdate({
      target: [commentReads[key], commentReads.userId],
      set: { seenAt },
      setWhere: lt(commentReads.seenAt, seenAt),
    });
  if (rowCount) await announceChange(db, { userId: viewer.id }, 'notifications');
}

export async function removeComment(context: Context, viewer: Viewer, id: string): Promise<void> {
  const comment = found((await withAuthors(context.db).where(eq(photoComments.id, id)))[0]);
  const { record: parent } = await requireSubjectAccess(context, { ...viewer, ...NO_BLOCKS }, comment);
  await requireAccess(context, viewer, { ...parent, authorUserId: comment.author?.userId }, 'authorOrOwner');
  await context.db.transaction(async (tx) => {
    await tx.delete(photoComments).where(eq(photoComments.id, id));
    await announceComments(tx, parent);
    await announceChange(tx, { groupId: parent.groupId }, 'notifications', 'search');
  });
}
