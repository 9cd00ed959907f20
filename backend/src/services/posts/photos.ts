import type { Picture } from '@porchlight/common/contracts/media';
import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { HttpError } from '../../lib/errors';
import { media } from '../../models/media';
import { postPhotos } from '../../models/posts';
import { pictureColumns } from './columns';

interface Upload {
  picture: Picture;
  groupId: string;
  uploaderId: string | null;
  purpose: string;
}

/** Writes that share an upload take turns, so that none deletes what another is starting to use. */
export const lockUploads = (tx: Queries, mediaIds: string[]): Promise<Upload[]> =>
  tx
    .select({
      picture: pictureColumns,
      groupId: media.groupId,
      uploaderId: media.uploaderId,
      purpose: media.purpose,
    })
    .from(media)
    .where(inArray(media.id, mediaIds))
    .orderBy(media.id)
    .for('update');

/** The pictures of these photos. An upload that is not the author's own for this group counts as missing. */
export function ownPictures(
  uploads: Upload[],
  photos: PhotoAttrs[],
  groupId: string,
  userId: string,
): Map<string, Picture> {
  const pictures = new Map(
    uploads
      .filter((upload) => upload.groupId === groupId && upload.uploaderId === userId)
      .filter(({ purpose }) => purpose === 'post')
      .map(({ picture }) => [picture.mediaId, picture]),
  );
  requireUploads(photos, [...pictures.keys()]);
  return pictures;
}

/** Names each photo that has no upload among these, so that the app can send it again. */
export function requireUploads(photos: PhotoAttrs[], uploadIds: string[]): void {
  const missing = photos.filter(({ mediaId }) => !uploadIds.includes(mediaId));
  if (!missing.length) return;
  const fields = Object.fromEntries(missing.map(({ mediaId }) => [mediaId, 'photosMissing']));
  throw new HttpError(400, 'photosMissing', { fields });
}

export const photoRowsOf = (photos: PhotoAttrs[]): Omit<typeof postPhotos.$inferInsert, 'postId'>[] =>
  photos.map(({ mediaId, size, cornerRadius, crop, turn, caption }, order) => ({
    mediaId,
    size,
    cornerRadius,
    crop,
    turn,
    caption: caption ?? '',
    order,
  }));

export const mediaIdsOf = (photos: { mediaId: string }[]): string[] => photos.map(({ mediaId }) => mediaId);

export async function mediaIdsOfPost(tx: Queries, postId: string): Promise<string[]> {
  return mediaIdsOf(
    await tx.select({ mediaId: postPhotos.mediaId }).from(postPhotos).where(eq(postPhotos.postId, postId)),
  );
}

/** Makes the post's photo rows match its body. A photo that stays keeps its id, and so its comments. */
export async function storePhotos(tx: Queries, postId: string, photos: PhotoAttrs[]): Promise<void> {
  await tx
    .delete(postPhotos)
    .where(and(eq(postPhotos.postId, postId), notInArray(postPhotos.mediaId, mediaIdsOf(photos))));
  if (!photos.length) return;
  await tx
    .insert(postPhotos)
    .values(photoRowsOf(photos).map((row) => ({ ...row, postId })))
    .onConflictDoUpdate({
      target: [postPhotos.postId, postPhotos.mediaId],
      set: {
        size: sql`excluded.size`,
        cornerRadius: sql`excluded.corner_radius`,
        crop: sql`excluded.crop`,
        turn: sql`excluded.turn`,
        caption: sql`excluded.caption`,
        order: sql`excluded.order`,
      },
    });
}

/**
 * A draft on another device may still show photos that a post has lost. They stay, for their uploader alone, as
 * long as any unused upload does, counted from now.
 */
export async function startGracePeriod(tx: Queries, mediaIds: string[], now: Date): Promise<void> {
  if (mediaIds.length) await tx.update(media).set({ inUseAt: now }).where(inArray(media.id, mediaIds));
}

/** The same for a draft that leaves the server, whose writer can name any id in it. */
export async function keepDraftPhotos(
  tx: Queries,
  userId: string,
  mediaIds: string[],
  now: Date,
): Promise<void> {
  await tx
    .update(media)
    .set({ inUseAt: now })
    .where(and(sql`${media.id} = any(${sql.param(mediaIds)})`, eq(media.uploaderId, userId)));
}
