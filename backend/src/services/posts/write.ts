import { photosOf } from '@porchlight/common/contracts/postBody';
import type { Post, PostChanges } from '@porchlight/common/contracts/posts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found, HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { postHearts, postReads, posts } from '../../models/posts';
import { announceChange } from '../announce';
import type { Viewer } from '../sessions';
import { lookOfTheme } from '../themes';
import { withUnseenAttrs } from './bodyFormat';
import { digestPhotos, digestText } from './digest';
import { keepsLink, resolveLink } from './links';
import {
  lockUploads,
  mediaIdsOf,
  mediaIdsOfPost,
  ownPictures,
  startGracePeriod,
  storePhotos,
} from './photos';
import { getPost, requirePostAccess } from './read';

/** Holds the post until the transaction ends, and gives its version. */
async function lockPost(tx: Queries, id: string): Promise<number> {
  const [post] = await tx
    .select({ version: posts.version })
    .from(posts)
    .where(eq(posts.id, id))
    .for('no key update');
  return found(post).version;
}

const announceRewrite = (tx: Queries, groupId: string): Promise<void> =>
  announceChange(tx, { groupId }, 'posts', 'polls', 'calendar', 'search', 'notifications');

export async function editPost(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: PostChanges,
  isFirstFormat: boolean,
): Promise<Serializable<Post>> {
  await requirePostAccess(context, viewer, id, 'author');
  const stored = found((await context.db.select().from(posts).where(eq(posts.id, id)))[0]);
  const { groupId, version } = stored;
  if (changes.version !== version) throw new HttpError(409, 'postChanged');

  const {
    title = stored.title,
    body: given = stored.body,
    date = stored.date,
    themeId = stored.themeId,
  } = changes;
  const body = isFirstFormat ? withUnseenAttrs(given, stored.body) : given;
  const keepsLook = themeId === stored.themeId && !changes.refreshTheme;
  const look = keepsLook ? stored.look : await lookOfTheme(context, viewer, themeId);
  const linked = keepsLink(stored, changes) ? {} : await resolveLink(context, viewer, groupId, changes);
  const words = digestText(title, body);
  const photos = photosOf(body);

  await context.db.transaction(async (tx) => {
    if ((await lockPost(tx, id)) !== version) throw new HttpError(409, 'postChanged');
    const before = await mediaIdsOfPost(tx, id);
    const uploads = await lockUploads(tx, [...before, ...mediaIdsOf(photos)]);
    const pictures = ownPictures(uploads, photos, groupId, viewer.id);
    const content = { ...words, ...digestPhotos(body, pictures), ...linked, date, themeId, look };
    await tx
      .update(posts)
      .set({ ...content, version: version + 1, updatedAt: context.clock.now() })
      .where(eq(posts.id, id));
    await storePhotos(tx, id, photos);
    const removed = before.filter((mediaId) => !photos.some((photo) => photo.mediaId === mediaId));
    await startGracePeriod(tx, removed, context.clock.now());
    await announceRewrite(tx, groupId);
  });
  return getPost(context, viewer, id);
}

export async function removePost(context: Context, viewer: Viewer, id: string): Promise<void> {
  const { record } = await requirePostAccess(context, viewer, id, 'authorOrOwner');
  await context.db.transaction(async (tx) => {
    await lockPost(tx, id);
    const mediaIds = await mediaIdsOfPost(tx, id);
    await lockUploads(tx, mediaIds);
    // Photos first: a comment that is being added holds its photo before its post.
    await storePhotos(tx, id, []);
    await tx.delete(posts).where(eq(posts.id, id));
    await startGracePeriod(tx, mediaIds, context.clock.now());
    await announceRewrite(tx, record.groupId);
  });
}

export async function markPostRead(context: Context, viewer: Viewer, postId: string): Promise<void> {
  await requirePostAccess(context, viewer, postId);
  const { db } = context;
  const { rowCount } = await db.insert(postReads).values({ postId, userId: viewer.id }).onConflictDoNothing();
  if (rowCount) await announceChange(db, { userId: viewer.id }, 'groups');
}

export async function setHeart(
  context: Context,
  viewer: Viewer,
  postId: string,
  given: boolean,
): Promise<void> {
  const { record, profileId } = await requirePostAccess(context, viewer, postId);
  await context.db.transaction(async (tx) => {
    const { rowCount } = await (given
      ? tx
          .insert(postHearts)
          .values({ postId, userId: viewer.id, profileId, createdAt: context.clock.now() })
          .onConflictDoNothing()
      : tx.delete(postHearts).where(and(eq(postHearts.postId, postId), eq(postHearts.userId, viewer.id))));
    if (rowCount) await announceChange(tx, { groupId: record.groupId }, 'posts');
  });
}
