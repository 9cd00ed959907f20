import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { media } from '../../models/media';
import type { PhotoRecord } from '../media/files';
import { tryOpenPhotoFile } from '../media/openFile';
import type { Viewer } from '../sessions';
import { wordsIn } from '../translator';
import type { ZipEntry } from './zip';

type Picture = Pick<typeof media.$inferSelect, 'format'>;

/** The full-size files of the selected photos, together. */
export const photoBytes = sql<number>`coalesce(sum(${media.bytes}), 0)`;

export const photoFileName = (stem: string, { format }: Picture): string =>
  `${stem}.${format === 'jpeg' ? 'jpg' : format}`;

/** A photo at full size, or nothing if it was deleted while the export ran. If its file is lost, `missing` gets the path. */
export async function* photoEntry(
  context: Context,
  path: string,
  photo: PhotoRecord,
  missing: Set<string>,
): AsyncGenerator<ZipEntry> {
  const content = await tryOpenPhotoFile(context, photo, 'full');
  if (content === 'missing') missing.add(path);
  else if (content !== 'deleted') yield { path, content, compress: false };
}

export function* missingPhotosEntry({ language }: Viewer, missing: Set<string>): Generator<ZipEntry> {
  const lines = [wordsIn(language)('exporting.missingPhotos'), '', ...missing, ''];
  if (missing.size > 0) yield { path: 'MISSING-PHOTOS.txt', content: lines.join('\n') };
}
