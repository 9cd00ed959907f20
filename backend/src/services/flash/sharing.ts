import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { flashLimits, type FlashPhoto } from '@porchlight/common/contracts/flash';
import type { StoredMedia } from '@porchlight/common/contracts/media';
import { later } from '@porchlight/common/durations';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { HttpError } from '../../lib/errors';
import { flashPhotos } from '../../models/flash';
import { media } from '../../models/media';
import { requireAccess, viewerValues, type Right } from '../access';
import { recordActivity } from '../activities';
import { announceChange } from '../announce';
import { openPhotoFile, sizesOf } from '../media/files';
import { findRepeat, inTurn, storePhoto, type Destination } from '../media/store';
import type { Viewer } from '../sessions';
import { isShown, NO_BLOCKS } from '../visibility';
import { spendQuota } from './quota';

interface NewFlashPhoto extends Record<'id' | 'groupId' | 'profileId', string> {
  sortAt?: string;
  allowsPosts: boolean;
}

/** Call it in the transaction that records the upload. The flash photo takes the upload's id. */
export async function shareAsFlash(
  tx: Queries,
  viewer: Viewer,
  { id, groupId, profileId, sortAt, allowsPosts }: NewFlashPhoto,
  now: Date,
): Promise<void> {
  await spendQuota(tx, viewer, now);
  await tx.insert(flashPhotos).values({
    id,
    groupId,
    mediaId: id,
    uploaderProfileId: profileId,
    createdAt: now,
    expiresAt: later(now, flashLimits.lifetime),
    sortAt: sortAt ? new Date(sortAt) : null,
    allowsPosts,
  });
  await recordActivity(tx, { kind: 'flashUploaded', groupId, actorProfileId: profileId, flashPhotoId: id });
  await announceChange(tx, { groupId }, 'flash');
}

async function mediaOfLiveFlash(
  context: Context,
  viewer: Viewer,
  id: string,
  right: Right,
): Promise<typeof media.$inferSelect & Pick<FlashPhoto, 'uploaderProfileId' | 'allowsPosts'>> {
  const { uploaderProfileId, allowsPosts } = flashPhotos;
  const [candidate] = await context.db
    .select({ ...getTableColumns(media), uploaderProfileId, allowsPosts, authorUserId: media.uploaderId })
    .from(flashPhotos)
    .innerJoin(media, eq(media.id, flashPhotos.mediaId))
    .where(
      and(eq(flashPhotos.id, id), gt(flashPhotos.expiresAt, context.clock.now()), isShown(uploaderProfileId)),
    )
    .execute(viewerValues(viewer));
  return (await requireAccess(context, viewer, candidate, right)).record;
}

/** The photo still counts towards its month. */
export async function removeFlashPhoto(context: Context, viewer: Viewer, id: string): Promise<void> {
  const { id: mediaId, groupId } = await mediaOfLiveFlash(
    context,
    { ...viewer, ...NO_BLOCKS },
    id,
    'authorOrOwner',
  );
  await context.db.transaction(async (tx) => {
    await tx.delete(media).where(eq(media.id, mediaId));
    await announceChange(tx, { groupId }, 'flash', 'notifications');
  });
}

/** Copies that were made while it was allowed stay. */
export async function allowPosts(
  context: Context,
  viewer: Viewer,
  id: string,
  allowsPosts: boolean,
): Promise<void> {
  const { groupId } = await mediaOfLiveFlash(context, viewer, id, 'author');
  await context.db.transaction(async (tx) => {
    await tx.update(flashPhotos).set({ allowsPosts }).where(eq(flashPhotos.id, id));
    await announceChange(tx, { groupId }, 'flash');
  });
}

/** The copy has files of its own, so it outlives the flash. A friend's is credited to them wherever it is used. */
export async function keepFlashPhoto(
  context: Context,
  viewer: Viewer,
  id: string,
  copyId: string = randomUUID(),
): Promise<StoredMedia> {
  const original = await mediaOfLiveFlash(context, viewer, id, 'member');
  const isOwn = original.uploaderId === viewer.id;
  if (!isOwn && !original.allowsPosts) throw new HttpError(403, 'flashNotForPosts');
  const credit = !isOwn && { hasCredit: true, creditProfileId: original.uploaderProfileId };
  const { groupId, format, width, height, placeholder } = original;
  const destination: Destination = { id: copyId, groupId, uploaderId: viewer.id, purpose: 'post', ...credit };
  return inTurn(viewer.id, async () => {
    const repeat = await findRepeat(context.db, destination);
    if (repeat) return repeat;
    const files = await Promise.all(
      sizesOf(width).map(async (size) => ({
        size,
        bytes: await buffer(await openPhotoFile(context, original, size)),
      })),
    );
    return storePhoto(context, destination, { format, width, height, placeholder, files });
  });
}
