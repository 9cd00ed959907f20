import { truncate } from '@porchlight/common/contracts/fields';
import { photoRadiusOf, type Look } from '@porchlight/common/contracts/look';
import { coverOf, photosOf, type PostBody } from '@porchlight/common/contracts/postBody';
import { MAX_PARTS, POST_TITLE_LENGTH } from '@porchlight/common/contracts/posts';
import { radiusInTheme } from '@porchlight/common/rules/photoRows';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queries } from '../../database/connect';
import { HttpError, invalidField } from '../../lib/errors';
import { posts } from '../../models/posts';
import { searchWordsOf } from '../search/words';
import { isShown, type Blocker } from '../visibility';
import { mapPhotos } from './bodyFormat';
import { storePhotos } from './photos';

// A part is a post that belongs to another. It keeps a copy of that post's heading, which it needs
// wherever it shows by itself: on the photo wall, in search, in the first apps, and once it stands alone.

const PARTS_BYTES = 2 * 1024 * 1024;

export type Heading = Pick<typeof posts.$inferSelect, 'title' | 'date' | 'themeId' | 'look'>;

/** Holds a post that can take another part until the transaction ends. */
export async function lockForPart(
  tx: Queries,
  { blockedProfileIds }: Blocker,
  groupId: string,
  id: string,
): Promise<Heading> {
  const { title, date, themeId, look, partOf, closed } = posts;
  const [post] = await tx
    .select({ heading: { title, date, themeId, look }, partOf, closed })
    .from(posts)
    .where(and(eq(posts.id, id), eq(posts.groupId, groupId), isShown(posts.authorProfileId)))
    .for('no key update')
    .execute({ blockedProfileIds });
  if (!post) throw new HttpError(404, 'mainPostGone');
  if (post.partOf) throw invalidField('partOf', 'badValue');
  if (post.closed) throw new HttpError(409, 'closedToParts');
  if ((await tx.$count(posts, eq(posts.partOf, id))) >= MAX_PARTS)
    throw new HttpError(409, 'tooManyParts', { limit: MAX_PARTS });
  return post.heading;
}

/** A post is read with all its parts, so their size is bounded together. Call it after writing one. */
export async function requirePartsFit(tx: Queries, postId: string): Promise<void> {
  const [parts] = await tx
    .select({ bytes: sql`sum(octet_length(${posts.body}::text))`.mapWith(Number) })
    .from(posts)
    .where(eq(posts.partOf, postId));
  if (parts && parts.bytes > PARTS_BYTES) throw new HttpError(413, 'partsTooLarge');
}

/** A part's theme can change while its writer is away, so the server sets the corners that follow it. */
export const withCornersOf = ({ cornerStyle }: Look, body: PostBody): PostBody =>
  mapPhotos(body, (photo) => ({ ...photo, cornerRadius: radiusInTheme(photo, photoRadiusOf[cornerStyle]) }));

/** A part that was given a title of its own keeps it. */
export async function copyHeadingToParts(
  tx: Queries,
  before: { id: string; title: string; look: Look },
  { title, date, themeId, look }: Heading,
): Promise<void> {
  const isPart = eq(posts.partOf, before.id);
  await tx
    .update(posts)
    .set({ title: sql`coalesce(nullif(${posts.title}, ${before.title}), ${title})`, date, themeId, look })
    .where(isPart);
  if (look.cornerStyle === before.look.cornerStyle) return;
  for (const part of await tx
    .select({ id: posts.id, body: posts.body, cover: posts.cover })
    .from(posts)
    .where(isPart)) {
    const body = withCornersOf(look, part.body);
    const cornerRadius = coverOf(body)?.cornerRadius;
    if (!part.cover || cornerRadius === undefined) continue;
    await tx
      .update(posts)
      .set({ body, cover: { ...part.cover, cornerRadius } })
      .where(eq(posts.id, part.id));
    await storePhotos(tx, part.id, photosOf(body));
  }
}

/** For a post that is taken down: its title must not live on under a friend's name. */
export async function retitleParts(tx: Queries, postId: string): Promise<void> {
  const main = alias(posts, 'main');
  const parts = await tx
    .select({ id: posts.id, excerpt: posts.excerpt, date: posts.date })
    .from(posts)
    .innerJoin(main, and(eq(main.id, posts.partOf), eq(main.title, posts.title)))
    .where(eq(posts.partOf, postId));
  for (const { id, excerpt, date } of parts)
    await tx
      .update(posts)
      .set({ title: truncate(excerpt, POST_TITLE_LENGTH).trim() || date })
      .where(eq(posts.id, id));
}

/** Makes the chosen parts posts of their own, which are found by their title and keep their post's meetup. */
export async function detachParts(tx: Queries, chosen: SQL | undefined): Promise<void> {
  const main = alias(posts, 'main');
  const { id, title } = posts;
  const { linkedEntryType, linkedEntryId, link } = main;
  const parts = await tx
    .select({ id, title, linked: { linkedEntryType, linkedEntryId, link } })
    .from(posts)
    .innerJoin(main, eq(main.id, posts.partOf))
    .where(chosen);
  for (const part of parts) {
    await tx
      .update(posts)
      .set({
        ...(part.linked.linkedEntryType === 'meetup' && part.linked),
        partOf: null,
        searchWords: sql`${posts.searchWords} || ${searchWordsOf(part.title)}::tsvector`,
        version: sql`${posts.version} + 1`,
      })
      .where(eq(posts.id, part.id));
  }
}

/** Deletes all that these profiles wrote. Friends' parts of it stand alone from then on. */
export async function deletePostsBy(tx: Queries, profileIds: string[]): Promise<void> {
  const isTheirs = inArray(posts.authorProfileId, profileIds);
  const theirs = tx.select({ id: posts.id }).from(posts).where(isTheirs).for('no key update');
  // Locked in a statement of its own, so that the next one sees a part that was being added.
  await theirs;
  await detachParts(tx, inArray(posts.partOf, theirs));
  await tx.delete(posts).where(isTheirs);
}
