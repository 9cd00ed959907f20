import { photosOf } from '@porchlight/common/contracts/postBody';
import type { Post, PostChanges } from '@porchlight/common/contracts/posts';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found, HttpError } from '../../lib/errors';
import type { JsonText } from '../../lib/serializable';
import { groups } from '../../models/groups';
import { deletedPosts, postReads, posts } from '../../models/posts';
import { announceChange } from '../announce';
import type { Viewer } from '../sessions';
import { lookOfTheme } from '../themes';
import { NO_BLOCKS } from '../visibility';
import { withUnseenAttrs } from './bodyFormat';
import { withParts } from './columns';
import { digestPhotos, digestText } from './digest';
import { keepsLink, resolveLink } from './links';
import { copyHeadingToParts, detachParts, requirePartsFit, retitleParts, withCornersOf } from './parts';
import {
  lockUploads,
  mediaIdsOf,
  mediaIdsOfPost,
  ownPictures,
  startGracePeriod,
  storePhotos,
} from './photos';
import { getPost, lockPost, requirePostAccess } from './read';

const announceRewrite = (tx: Queries, groupId: string): Promise<void> =>
  announceChange(tx, { groupId }, 'posts', 'comments', 'polls', 'calendar', 'search', 'notifications');

export async function editPost(
  context: Context,
  viewer: Viewer,
  id: string,
  wanted: PostChanges,
  isFirstFormat: boolean,
): Promise<JsonText<Post>> {
  await requirePostAccess(context, viewer, id, 'author');
  const stored = found((await context.db.select().from(posts).where(eq(posts.id, id)))[0]);
  const { groupId, version, partOf } = stored;
  if (wanted.version !== version) throw new HttpError(409, 'postChanged');
  // A part's date and theme are its post's.
  const changes: PostChanges = partOf ? { version, title: wanted.title, body: wanted.body } : wanted;

  const {
    title = stored.title,
    body: given = stored.body,
    date = stored.date,
    themeId = stored.themeId,
  } = changes;
  const whole = isFirstFormat ? withUnseenAttrs(given, stored.body) : given;
  const body = partOf ? withCornersOf(stored.look, whole) : whole;
  const keepsLook = themeId === stored.themeId && !changes.refreshTheme;
  const look = keepsLook ? stored.look : await lookOfTheme(context, viewer, themeId);
  const linked = keepsLink(stored, changes) ? {} : await resolveLink(context, viewer, groupId, changes);
  const words = digestText(title, body, !!partOf);
  const photos = photosOf(body);
  // What a part copied from its post may have changed since it was read here.
  const heading = partOf ? { title: changes.title } : { date, themeId, look };

  await context.db.transaction(async (tx) => {
    if ((await lockPost(tx, id)) !== version) throw new HttpError(409, 'postChanged');
    const before = await mediaIdsOfPost(tx, id);
    const uploads = await lockUploads(tx, [...before, ...mediaIdsOf(photos)]);
    const pictures = ownPictures(uploads, photos, groupId, viewer.id);
    const content = { ...words, ...digestPhotos(body, pictures), ...linked, ...heading };
    await tx
      .update(posts)
      .set({ ...content, version: version + 1, updatedAt: context.clock.now() })
      .where(eq(posts.id, id));
    if (partOf) await requirePartsFit(tx, partOf);
    else await copyHeadingToParts(tx, stored, { title, date, themeId, look });
    await storePhotos(tx, id, photos);
    const removed = before.filter((mediaId) => !photos.some((photo) => photo.mediaId === mediaId));
    await startGracePeriod(tx, removed, context.clock.now());
    await announceRewrite(tx, groupId);
  });
  return getPost(context, viewer, id);
}

export async function removePost(
  context: Context,
  viewer: Viewer,
  id: string,
  wasReported = false,
): Promise<void> {
  const { record } = await requirePostAccess(context, { ...viewer, ...NO_BLOCKS }, id, 'authorOrOwner');
  await context.db.transaction(async (tx) => {
    await lockPost(tx, id);
    if (wasReported || record.authorUserId !== viewer.id) await retitleParts(tx, id);
    await detachParts(tx, eq(posts.partOf, id));
    const mediaIds = await mediaIdsOfPost(tx, id);
    await lockUploads(tx, mediaIds);
    // Photos first: a comment that is being added holds its photo before its post.
    await storePhotos(tx, id, []);
    await tx.delete(posts).where(eq(posts.id, id));
    await tx.insert(deletedPosts).values({ id, groupId: record.groupId }).onConflictDoNothing();
    await startGracePeriod(tx, mediaIds, context.clock.now());
    await announceRewrite(tx, record.groupId);
  });
}

export async function detachPart(
  context: Context,
  viewer: Viewer,
  id: string,
  partId: string,
): Promise<void> {
  const { record } = await requirePostAccess(context, viewer, id, 'author');
  await context.db.transaction(async (tx) => {
    await lockPost(tx, id);
    // One that stands alone already is no fault: a second tap finds it so.
    const isThePart = and(eq(posts.id, partId), eq(posts.groupId, record.groupId));
    if (!(await tx.$count(posts, isThePart))) throw new HttpError(404, 'notFound');
    await detachParts(tx, and(isThePart, eq(posts.partOf, id)));
    await announceRewrite(tx, record.groupId);
  });
}

export async function setClosed(
  context: Context,
  viewer: Viewer,
  id: string,
  closed: boolean,
): Promise<void> {
  const { record } = await requirePostAccess(context, viewer, id, 'author');
  await context.db.transaction(async (tx) => {
    await tx.update(posts).set({ closed }).where(eq(posts.id, id));
    await announceChange(tx, { groupId: record.groupId }, 'posts');
  });
}

export async function setPinned(
  context: Context,
  viewer: Viewer,
  id: string,
  pinned: boolean,
): Promise<void> {
  const { groupId, mainPostId } = (await requirePostAccess(context, viewer, id, 'owner')).record;
  await context.db.transaction(async (tx) => {
    // Pins from two devices take turns.
    await tx.select({ id: groups.id }).from(groups).where(eq(groups.id, groupId)).for('no key update');
    await lockPost(tx, mainPostId);
    if (pinned)
      await tx
        .update(posts)
        .set({ pinned: false })
        .where(and(eq(posts.groupId, groupId), sql`${posts.pinned}`));
    await tx.update(posts).set({ pinned }).where(eq(posts.id, mainPostId));
    await announceChange(tx, { groupId }, 'posts');
  });
}

/** Its parts are read with it. */
export async function markPostRead(context: Context, viewer: Viewer, postId: string): Promise<void> {
  await requirePostAccess(context, viewer, postId);
  const { db } = context;
  const { rowCount } = await db
    .insert(postReads)
    .select(sql`select unnest(${withParts(postId)}), ${viewer.id}::uuid`)
    .onConflictDoNothing();
  if (rowCount) await announceChange(db, { userId: viewer.id }, 'groups');
}
