import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { media } from '../../models/media';
import { fullSizeName } from '../media/files';
import type { ZipEntry } from './zip';

type Picture = Pick<typeof media.$inferSelect, 'storageKey' | 'format'>;

/** The full-size files of the selected photos, together. */
export const photoBytes = sql<number>`coalesce(sum(${media.bytes}), 0)`;

export const photoFileName = (stem: string, { format }: Picture): string =>
  `${stem}.${format === 'jpeg' ? 'jpg' : format}`;

/** A photo at full size, or nothing if it was deleted while the export ran. */
export async function* photoEntry(
  { gateways }: Context,
  path: string,
  picture: Picture,
): AsyncGenerator<ZipEntry> {
  const content = await gateways.storage.open(fullSizeName(picture.storageKey));
  if (content) yield { path, content, compress: false };
}
