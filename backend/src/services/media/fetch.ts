import type { Readable } from 'node:stream';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { HttpError } from '../../lib/errors';
import { flashPhotos } from '../../models/flash';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { membershipIn, readWithAccess } from '../access';
import type { Viewer } from '../sessions';
import { ifBlocking, isShown } from '../visibility';
import { openPhotoFile, sizeToServe } from './files';
import { isInUse } from './sweep';

interface ServedPhoto {
  type: string;
  isEphemeral: boolean;
  content: Readable;
}

const uploaderProfileId = sql`(select ${profiles.id} from ${profiles}
  where ${profiles.userId} = ${media.uploaderId} and ${profiles.groupId} = ${media.groupId} limit 1)`;

const mediaById = prepared('media_by_id', (db) =>
  db
    .select({
      groupId: media.groupId,
      uploaderId: media.uploaderId,
      purpose: media.purpose,
      storageKey: media.storageKey,
      format: media.format,
      width: media.width,
      bytes: media.bytes,
      expiresAt: flashPhotos.expiresAt,
      isInUse,
      membership: membershipIn(media.groupId, ifBlocking(isShown(uploaderProfileId), sql`true`)),
    })
    .from(media)
    .leftJoin(flashPhotos, eq(flashPhotos.mediaId, media.id))
    .where(eq(media.id, sql.placeholder('id'))),
);

/** Until something shows an upload to the group, it is its uploader's alone. */
export async function fetchPhoto(
  context: Context,
  viewer: Viewer,
  id: string,
  width: number | undefined,
): Promise<ServedPhoto> {
  const { record } = await readWithAccess(context, viewer, mediaById, { id });
  const isEphemeral = record.purpose === 'flash';
  const isVisible = isEphemeral
    ? record.expiresAt !== null && record.expiresAt > context.clock.now()
    : record.isInUse || record.uploaderId === viewer.id;
  if (!isVisible) throw new HttpError(404, 'notFound');

  const size = sizeToServe(record.width, width);
  const content = await openPhotoFile(context, { ...record, id }, size);
  return { type: `image/${size === 'full' ? record.format : 'webp'}`, isEphemeral, content };
}
