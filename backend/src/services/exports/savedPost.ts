import type { Author } from '@porchlight/common/contracts/author';
import { writersOf } from '@porchlight/common/contracts/posts';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { photoComments } from '../../models/comments';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postHearts, postPhotos, posts } from '../../models/posts';
import { authorColumns } from '../authors';
import { isShown, type Blocker } from '../visibility';
import { photoFileName } from './zip';

export type SavedPhoto = typeof postPhotos.$inferSelect & {
  picture: typeof media.$inferSelect;
  /** Its name in the post's folder. */
  file: string;
  /** Set once the storage turns out to have lost it. */
  isMissing?: boolean;
  creditedTo: Author | null;
};

export type SavedPart = typeof posts.$inferSelect & { author: Author | null };

export type SavedPost = SavedPart & {
  parts: SavedPart[];
  writers: (Author | null)[];
  /** Its own and then its parts', with `order` counted through them all. */
  photos: SavedPhoto[];
  hearts: Author[];
  thread: { author: Author | null; text: string; createdAt: Date; photo?: SavedPhoto }[];
};

/** A post with all that its page shows, or nothing if it was deleted while the export ran. */
export async function readSavedPost(
  db: Queries,
  { blockedProfileIds }: Blocker,
  postId: string,
): Promise<SavedPost | undefined> {
  const rows = await db
    .select({ post: posts, author: authorColumns })
    .from(posts)
    .leftJoin(profiles, eq(profiles.id, posts.authorProfileId))
    .where(and(or(eq(posts.id, postId), eq(posts.partOf, postId)), isShown(posts.authorProfileId)))
    .orderBy(posts.createdAt, posts.id)
    .execute({ blockedProfileIds });
  const written = rows.map(({ post, author }) => ({ ...post, author }));
  const post = written.find(({ id }) => id === postId);
  if (!post) return undefined;
  const parts = written.filter((part) => part !== post);
  const ids = [post, ...parts].map(({ id }) => id);

  const photoRows = await db
    .select({ photo: postPhotos, picture: media, creditedTo: authorColumns })
    .from(postPhotos)
    .innerJoin(media, eq(media.id, postPhotos.mediaId))
    .leftJoin(profiles, eq(profiles.id, media.creditProfileId))
    .where(inArray(postPhotos.postId, ids))
    .orderBy(postPhotos.order);
  const photos = ids
    .flatMap((id) => photoRows.filter(({ photo }) => photo.postId === id))
    .map(({ photo, ...facts }, order) => ({
      ...photo,
      ...facts,
      order,
      file: photoFileName(`photo-${order + 1}`, facts.picture),
    }));
  const photosById = new Map<string | null, SavedPhoto>(photos.map((photo) => [photo.id, photo]));

  const { postPhotoId, text, createdAt } = photoComments;
  const comments = await db
    .select({ postPhotoId, text, createdAt, author: authorColumns })
    .from(photoComments)
    .leftJoin(profiles, eq(profiles.id, photoComments.profileId))
    .where(and(inArray(photoComments.postId, ids), isShown(photoComments.profileId)))
    .orderBy(createdAt, photoComments.id)
    .execute({ blockedProfileIds });
  const hearts = await db
    .select(authorColumns)
    .from(postHearts)
    .innerJoin(profiles, eq(profiles.id, postHearts.profileId))
    .where(and(eq(postHearts.postId, postId), isShown(postHearts.profileId)))
    .orderBy(postHearts.createdAt)
    .execute({ blockedProfileIds });
  return {
    ...post,
    parts,
    writers: writersOf({ author: post.author, partAuthors: parts.map(({ author }) => author) }),
    photos,
    hearts,
    thread: comments.map((comment) => ({ ...comment, photo: photosById.get(comment.postPhotoId) })),
  };
}
