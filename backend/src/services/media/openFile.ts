import type { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { media } from '../../models/media';
import { Refusal } from '../refusal';
import { storedFile, type PhotoRecord, type Size } from './files';

/** A file outlives its record, so one that is not there was either deleted a moment ago or is lost. */
export async function tryOpenPhotoFile(
  { db, gateways, log }: Context,
  photo: PhotoRecord,
  size: Size,
): Promise<Readable | 'deleted' | 'missing'> {
  const { name, minBytes } = storedFile(photo, size);
  const content = await gateways.storage.open(name, minBytes);
  if (content) return content;
  if (!(await db.$count(media, eq(media.id, photo.id)))) return 'deleted';
  log.error({ mediaId: photo.id, file: name }, "A photo's file is missing, empty or cut short");
  return 'missing';
}

export async function openPhotoFile(context: Context, photo: PhotoRecord, size: Size): Promise<Readable> {
  const content = await tryOpenPhotoFile(context, photo, size);
  if (content === 'deleted') throw new Refusal(404, 'notFound');
  if (content === 'missing') throw new Refusal(410, 'photoMissing');
  return content;
}
