import type { Readable } from 'node:stream';
import { photoWidths } from '@porchlight/common/contracts/media';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { MediaStorage } from '../../gateways/mediaStorage';
import { HttpError } from '../../lib/errors';
import { media } from '../../models/media';

export type Size = 'full' | (typeof photoWidths)[number];

/** A photo as it is stored. */
export interface ImageVariants {
  format: 'jpeg' | 'png';
  width: number;
  height: number;
  placeholder: string;
  files: { size: Size; bytes: Uint8Array }[];
}

export const fileName = (storageKey: string, size: Size): string => `${storageKey}-${size}`;

export const fullSizeName = (storageKey: string): string => fileName(storageKey, 'full');

/** The smaller sizes that a photo has. It is never enlarged, so the first that holds it whole is the last. */
export const widthsOf = (photoWidth: number): Exclude<Size, 'full'>[] =>
  photoWidths.filter((_, index) => (photoWidths[index - 1] ?? 0) < photoWidth);

export const sizesOf = (photoWidth: number): Size[] => ['full', ...widthsOf(photoWidth)];

export interface PhotoRecord {
  id: string;
  storageKey: string;
  width: number;
  /** Of the full size. */
  bytes: number;
}

/** A file that a record points to. With fewer than `minBytes`, it is damaged. */
export interface StoredFile {
  mediaId: string;
  name: string;
  minBytes: number;
}

export const storedFile = ({ id, storageKey, bytes }: PhotoRecord, size: Size): StoredFile => ({
  mediaId: id,
  name: fileName(storageKey, size),
  minBytes: size === 'full' ? bytes : 1,
});

export const storedFilesOf = (photo: PhotoRecord): StoredFile[] =>
  sizesOf(photo.width).map((size) => storedFile(photo, size));

export function sizeToServe(photoWidth: number, wanted: number | undefined): Size {
  if (wanted === undefined) return 'full';
  return photoWidths.find((width) => width >= Math.min(wanted, photoWidth)) ?? 'full';
}

export async function removeFiles(storage: MediaStorage, storageKey: string): Promise<void> {
  for (const size of ['full', ...photoWidths] as const) await storage.remove(fileName(storageKey, size));
}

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
  if (content === 'deleted') throw new HttpError(404, 'notFound');
  if (content === 'missing') throw new HttpError(410, 'photoMissing');
  return content;
}
