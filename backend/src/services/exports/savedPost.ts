import type { Author } from '@porchlight/common/contracts/author';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { photoComments } from '../../models/comments';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postHearts, postPhotos, posts } from '../../models/posts';
import { authorColumns } from '../authors';
import { photoFileName } from './zip';

export type SavedPhoto = typeof postPhotos.$inferSelect & {
  picture: typeof media.$inferSelect;
  /** Its name in the post's folder. */
  file: string;
  /** Set once the storage turns out to have lost it. */
  isMissing?: boolean;
  comments: { author: Author | null; text: string; createdAt: Date }[];
};

export type SavedPost = typeof posts.$inferSelect & {
  author: Author | null;
  photos: SavedPhoto[];
  hearts: Author[];
};

/** A post with all that its page shows, or nothing if it was deleted while the export ran. */
export async function readSavedPost(db: Queries, postId: string): Promise<SavedPost | undefined> {
  const [row] = await db
    .select({ post: posts, author: authorColumns })
    .from(posts)
    .leftJoin(profiles, eq(profiles.id, posts.authorProfileId))
    .where(eq(posts.id, postId));
  const photos = await db
    .select({ photo: postPhotos, picture: media })
    .from(postPhotos)
    .innerJoin(media, eq(media.id, postPhotos.mediaId))
    .where(eq(postPhotos.postId, postId))
    .orderBy(postPhotos.order);
  const { postPhotoId, text, createdAt } = photoComments;
  const comments = await db
    .select({ postPhotoId, text, createdAt, author: authorColumns })
    .from(photoComments)
    .leftJoin(profiles, eq(profiles.id, photoComments.profileId))
    .where(eq(photoComments.postId, postId))
    .orderBy(createdAt);
  const hearts = await db
    .select(authorColumns)
    .from(postHearts)
    .innerJoin(profiles, eq(profiles.id, postHearts.profileId))
    .where(eq(postHearts.postId, postId))
    .orderBy(postHearts.createdAt);
  return (
    row && {
      ...row.post,
      author: row.author,
      hearts,
      photos: photos.map(({ photo, picture }, index) => ({
        ...photo,
        picture,
        file: photoFileName(`photo-${index + 1}`, picture),
        comments: comments.filter((comment) => comment.postPhotoId === photo.id),
      })),
    }
  );
}
