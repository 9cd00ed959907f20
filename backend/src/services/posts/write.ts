import { randomUUID } from 'node:crypto';
import { day } from '@porchlight/common/contracts/fields';
import { photosOf } from '@porchlight/common/contracts/postBody';
import type { NewPost, Post, PostChanges } from '@porchlight/common/contracts/posts';
import { defaultBlogThemeId } from '@porchlight/common/themes/builtIn';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { posts } from '../../models/posts';
import { admit } from '../access';
import { announceChange } from '../announce';
import { recordHappening } from '../happenings';
import type { Outgoing } from '../outgoing';
import { found, Refusal } from '../refusal';
import type { Viewer } from '../sessions';
import { lookOfTheme } from '../themes';
import { digestPhotos, digestWords } from './digest';
import { dateIn, keepsLink, resolveLink } from './links';
import {
  dropUnusedUploads,
  lockUploads,
  mediaIdsOf,
  mediaIdsOfPost,
  ownPictures,
  storePhotos,
} from './photos';
import { admitToPost, findOwnership, getPost } from './read';

async function insertPost(
  context: Context,
  viewer: Viewer,
  profileId: string,
  input: NewPost & { id: string },
): Promise<void> {
  const { id, groupId, title, body, themeId = defaultBlogThemeId } = input;
  const now = context.clock.now();
  const look = await lookOfTheme(context, viewer, themeId);
  const linked = await resolveLink(context, viewer, groupId, input);
  const date = input.date ?? day.safeParse(linked.link?.date).data ?? dateIn(input.zone, now);
  const words = digestWords(title, body);
  const photos = photosOf(body);
  await context.db.transaction(async (tx) => {
    const pictures = ownPictures(await lockUploads(tx, mediaIdsOf(photos)), photos, groupId, viewer.id);
    const content = { ...words, ...digestPhotos(body, pictures), ...linked, date, themeId, look };
    const { rowCount } = await tx
      .insert(posts)
      .values({ ...content, id, groupId, authorProfileId: profileId, createdAt: now, updatedAt: now })
      .onConflictDoNothing();
    if (!rowCount) return;
    await storePhotos(tx, id, photos);
    await recordHappening(tx, { kind: 'postPublished', postId: id, groupId, actorProfileId: profileId });
    await announceChange(tx, { groupId }, 'posts', 'calendar', 'search');
  });
}

/** A repeat gives the post as it is stored, whatever the repeat says. */
export async function publishPost(context: Context, viewer: Viewer, input: NewPost): Promise<Outgoing<Post>> {
  const { id = randomUUID(), groupId } = input;
  const { profileId } = await admit(context, viewer, { groupId });
  if (!(await findOwnership(context, id))) await insertPost(context, viewer, profileId, { ...input, id });
  const stored = found(await findOwnership(context, id));
  if (stored.authorUserId !== viewer.id || stored.groupId !== groupId) throw new Refusal(409, 'idTaken');
  return getPost(context, viewer, id);
}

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
  announceChange(tx, { groupId }, 'posts', 'calendar', 'search', 'notifications');

export async function editPost(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: PostChanges,
): Promise<Outgoing<Post>> {
  await admitToPost(context, viewer, id, 'author');
  const stored = found((await context.db.select().from(posts).where(eq(posts.id, id)))[0]);
  const { groupId, version } = stored;
  if (changes.version !== version) throw new Refusal(409, 'postChanged');

  const { title = stored.title, body = stored.body, date = stored.date, themeId = stored.themeId } = changes;
  const keepsLook = themeId === stored.themeId && !changes.refreshTheme;
  const look = keepsLook ? stored.look : await lookOfTheme(context, viewer, themeId);
  const linked = keepsLink(stored, changes) ? {} : await resolveLink(context, viewer, groupId, changes);
  const words = digestWords(title, body);
  const photos = photosOf(body);

  await context.db.transaction(async (tx) => {
    if ((await lockPost(tx, id)) !== version) throw new Refusal(409, 'postChanged');
    const before = await mediaIdsOfPost(tx, id);
    const uploads = await lockUploads(tx, [...before, ...mediaIdsOf(photos)]);
    const pictures = ownPictures(uploads, photos, groupId, viewer.id);
    const content = { ...words, ...digestPhotos(body, pictures), ...linked, date, themeId, look };
    await tx
      .update(posts)
      .set({ ...content, version: version + 1, updatedAt: context.clock.now() })
      .where(eq(posts.id, id));
    await storePhotos(tx, id, photos);
    await dropUnusedUploads(tx, before);
    await announceRewrite(tx, groupId);
  });
  return getPost(context, viewer, id);
}

export async function removePost(context: Context, viewer: Viewer, id: string): Promise<void> {
  const { record } = await admitToPost(context, viewer, id, 'authorOrOwner');
  await context.db.transaction(async (tx) => {
    await lockPost(tx, id);
    const mediaIds = await mediaIdsOfPost(tx, id);
    await lockUploads(tx, mediaIds);
    // Photos first: a comment that is being added holds its photo before its post.
    await storePhotos(tx, id, []);
    await tx.delete(posts).where(eq(posts.id, id));
    await dropUnusedUploads(tx, mediaIds);
    await announceRewrite(tx, record.groupId);
  });
}
