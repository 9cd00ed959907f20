import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { HOUR } from '@porchlight/common/durations';
import { sql } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import type { Context } from '../../context';
import { translatorFor } from '../../lib/i18n';
import { media } from '../../models/media';
import { spendAttempt, type Allowance } from '../attempts';
import { tryOpenPhotoFile, type PhotoRecord } from '../media/files';
import type { Viewer } from '../sessions';

export interface ZipEntry {
  path: string;
  content: string | Readable;
  compress?: boolean;
}

async function feed(
  zip: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  mtime: Date,
  closed: AbortSignal,
): Promise<void> {
  // The library keeps what each entry was added with until the end, so that must not be the entry's own stream.
  let source: Readable;
  const current = (give: (error: null, stream: Readable) => void): void => give(null, source);
  for await (const { path, content, compress } of entries) {
    source = addAbortSignal(
      closed,
      typeof content === 'string' ? Readable.from(Buffer.from(content)) : content,
    );
    zip.addReadStreamLazy(path, { mtime, compress }, current);
    await finished(source);
  }
  zip.end();
}

/** Asks for each entry only when the reader has taken the last. A reader that hangs up ends it all. */
export function zipOf(entries: AsyncIterable<ZipEntry>, madeAt: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const closed = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  output.once('close', () => closed.abort());
  zip.on('error', fail);
  feed(zip, entries, madeAt, closed.signal).catch(fail);
  return output;
}

const exportAllowance: Allowance = { name: 'export', attempts: 60, within: HOUR };

export async function startExport(
  context: Context,
  viewer: Viewer,
  entries: AsyncIterable<ZipEntry>,
): Promise<Readable> {
  await spendAttempt(context, exportAllowance, viewer.id);
  return zipOf(entries, context.clock.now());
}

type Picture = Pick<typeof media.$inferSelect, 'format'>;

/** The full-size files of the selected photos, together. */
export const photoBytes = sql`coalesce(sum(${media.bytes}), 0)`.mapWith(Number);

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
  const lines = [translatorFor(language)('exporting.missingPhotos'), '', ...missing, ''];
  if (missing.size > 0) yield { path: 'MISSING-PHOTOS.txt', content: lines.join('\n') };
}
