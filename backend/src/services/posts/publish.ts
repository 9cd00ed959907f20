import { randomUUID } from 'node:crypto';
import { day } from '@porchlight/common/contracts/fields';
import { coverOf, photosOf } from '@porchlight/common/contracts/postBody';
import type { NewPost, Post } from '@porchlight/common/contracts/posts';
import { defaultBlogThemeId } from '@porchlight/common/themes/builtIn';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { jsonOf, prepared } from '../../database/sql';
import { HttpError } from '../../lib/errors';
import { JsonText } from '../../lib/serializable';
import { media } from '../../models/media';
import { deletedPosts, postPhotos, posts } from '../../models/posts';
import { requireAccess } from '../access';
import { queueing, type Activity } from '../activities';
import { announcing, groupChangeJson } from '../announce';
import type { Viewer } from '../sessions';
import { lookOfTheme } from '../themes';
import { pictureColumns } from './columns';
import { digestText } from './digest';
import { dateIn, noLink, resolveLink, type StoredLink } from './links';
import { lockForPart, requirePartsFit, withCornersOf, type Heading } from './parts';
import { mediaIdsOf, photoRowsOf, requireUploads } from './photos';
import { findPost } from './read';

const given = sql.placeholder;

/**
 * Saves a post and its photos, queues the activity and announces, in one round trip. It gives the uploads that
 * the author may use. With one of them missing, or an id that is or was in use, it writes nothing.
 */
const savePost = prepared('save_post', (db: Queries) => {
  // The lock keeps the sweep from deleting an upload that is about to be used.
  const uploads = db.$with('uploads').as(
    db
      .select({ id: media.id })
      .from(media)
      .where(
        and(
          sql`${media.id} = any(${given('mediaIds')})`,
          eq(media.groupId, given('groupId')),
          eq(media.uploaderId, given('userId')),
          eq(media.purpose, 'post'),
        ),
      )
      .orderBy(media.id)
      .for('key share'),
  );
  const coverStyle = {
    cornerRadius: sql`${given('coverRadius')}::int`,
    crop: sql`${given('coverCrop')}::json`,
    turn: sql`${given('coverTurn')}::int`,
  };
  const cover = sql`(
    select json_strip_nulls(${jsonOf({ ...pictureColumns, ...coverStyle })})
    from ${media} where ${media.id} = ${given('coverId')}
  )`;
  const saved = db.$with('saved', { id: posts.id }).as(
    sql`insert into ${posts} (
        id, group_id, author_profile_id, part_of, title, date, body, theme_id, look,
        linked_entry_type, linked_entry_id, linked_occurrence_start, link,
        excerpt, cover, photo_count, plain_text, search_words, created_at, updated_at
      )
      select
        ${given('id')}, ${given('groupId')}, ${given('profileId')}, ${given('partOf')}, ${given('title')}, ${given('date')},
        ${given('body')}, ${given('themeId')}, ${given('look')},
        ${given('linkedEntryType')}, ${given('linkedEntryId')}, ${given('linkedOccurrenceStart')}, ${given('link')},
        ${given('excerpt')}, ${cover}, ${given('photoCount')}, ${given('plainText')}, ${given('searchWords')},
        ${given('now')}, ${given('now')}
      where (select count(*) from ${uploads}) = ${given('photoCount')}
        and not exists (select from ${deletedPosts} where ${deletedPosts.id} = ${given('id')})
      on conflict do nothing
      returning id`,
  );
  const photos = db.$with('photos', {}).as(
    sql`insert into ${postPhotos} (post_id, media_id, size, corner_radius, crop, turn, caption, "order")
      select saved.id, photo.* from ${saved}, json_to_recordset(${given('photos')})
        as photo("mediaId" uuid, size text, "cornerRadius" int, crop json, turn int, caption text, "order" int)`,
  );
  return db
    .with(uploads, saved, photos)
    .select({
      uploadIds: sql<string[]>`coalesce(json_agg(id), '[]')`,
      job: sql`(select ${queueing(given('activity'))} from ${saved})`,
      announced: sql`(select ${announcing(given('announcement'))} from ${saved})`,
    })
    .from(uploads);
});

type SignedPost = NewPost & { id: string; profileId: string; userId: string; now: Date };

async function storePost(
  queries: Queries,
  { id, groupId, partOf, body, profileId, userId, now }: SignedPost,
  { title, date, themeId, look }: Heading,
  linked: StoredLink,
): Promise<void> {
  const [photos, cover] = [photosOf(body), coverOf(body)];
  const activity: Activity = { kind: 'postPublished', postId: id, groupId, actorProfileId: profileId };
  const [outcome] = await savePost(queries).execute({
    ...digestText(title, body, !!partOf),
    ...linked,
    id,
    groupId,
    profileId,
    partOf,
    userId,
    date,
    themeId,
    look,
    now,
    mediaIds: mediaIdsOf(photos),
    photos: JSON.stringify(photoRowsOf(photos)),
    photoCount: photos.length,
    coverId: cover?.mediaId,
    coverRadius: cover?.cornerRadius,
    coverCrop: cover?.crop,
    coverTurn: cover?.turn,
    activity: JSON.stringify(activity),
    announcement: groupChangeJson(groupId, 'posts', 'calendar', 'search'),
  });
  requireUploads(photos, outcome?.uploadIds ?? []);
}

async function insertPost(context: Context, viewer: Viewer, input: SignedPost): Promise<undefined> {
  const { groupId, partOf, title = '', themeId = defaultBlogThemeId, now } = input;
  if (partOf) {
    await context.db.transaction(async (tx) => {
      const heading = await lockForPart(tx, viewer, groupId, partOf);
      const body = withCornersOf(heading.look, input.body);
      await storePost(tx, { ...input, body }, { ...heading, title: title || heading.title }, noLink);
      await requirePartsFit(tx, partOf);
    });
    return;
  }
  const look = await lookOfTheme(context, viewer, themeId);
  const linked = await resolveLink(context, viewer, groupId, input);
  const date = input.date ?? day.safeParse(linked.link?.date).data ?? dateIn(input.zone, now);
  await storePost(context.db, input, { title, date, themeId, look }, linked);
}

/** A repeat gives the post as it is stored, whatever the repeat says, and even if its theme or entry has gone. */
export async function publishPost(context: Context, viewer: Viewer, input: NewPost): Promise<JsonText<Post>> {
  const { id = randomUUID(), groupId } = input;
  const { profileId } = await requireAccess(context, viewer, { groupId });
  const signed = { ...input, id, profileId, userId: viewer.id, now: context.clock.now() };
  const httpError = await insertPost(context, viewer, signed).catch((error: unknown) => {
    if (error instanceof HttpError) return error;
    throw error;
  });
  const post = await findPost(context, viewer, id);
  const wasDeleted = and(eq(deletedPosts.id, id), eq(deletedPosts.groupId, groupId));
  if (!post && (await context.db.$count(deletedPosts, wasDeleted))) throw new HttpError(409, 'postDeleted');
  if (!post) throw httpError ?? new HttpError(404, 'notFound');
  if (post.authorUserId !== viewer.id || post.groupId !== groupId) throw new HttpError(409, 'idTaken');
  return new JsonText(post.json);
}
