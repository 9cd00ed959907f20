import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { and, gt, inArray, ne, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { isOutOfSpace, type MediaStorage } from '../../gateways/mediaStorage';
import { media } from '../../models/media';
import { storedFilesOf, type PhotoRecord, type StoredFile } from './files';

const BATCH = 500;
const SAMPLE = 20;
const CHECKED_AT_ONCE = 16;

/** Kept in the storage itself, so that it excuses no other. It lists media ids, one on each line. */
const ACCEPTED_LOSSES = '00-accepted-losses';

export interface DamagedFile extends StoredFile {
  damage: 'missing' | 'empty' | 'cut short';
}

export const photoRecord = {
  id: media.id,
  storageKey: media.storageKey,
  width: media.width,
  bytes: media.bytes,
};

export const describeDamage = ({ name, damage, mediaId }: DamagedFile): string =>
  `${name} is ${damage} (photo ${mediaId})`;

export function damageOf(file: StoredFile, size: number | null): DamagedFile[] {
  if (size === null) return [{ ...file, damage: 'missing' }];
  return size < file.minBytes ? [{ ...file, damage: size ? 'cut short' : 'empty' }] : [];
}

/** Leaves out the photos that were deleted while their files were looked for. */
async function checkPhotos(
  db: Queries,
  storage: MediaStorage,
  photos: PhotoRecord[],
): Promise<{ whole: number; damaged: DamagedFile[] }> {
  const files = photos.flatMap(storedFilesOf);
  const found = await pLimit(CHECKED_AT_ONCE).map(files, async (file) =>
    damageOf(file, await storage.size(file.name)),
  );
  const damaged = found.flat();
  const ids = damaged.map(({ mediaId }) => mediaId);
  const remaining = await db.select({ id: media.id }).from(media).where(inArray(media.id, ids));
  const stillThere = new Set(remaining.map(({ id }) => id));
  return {
    whole: files.length - damaged.length,
    damaged: damaged.filter(({ mediaId }) => stillThere.has(mediaId)),
  };
}

/** Holds every record against its files. It is safe while servers run. */
export async function checkAllPhotos(
  db: Queries,
  storage: MediaStorage,
): Promise<{ photos: number; damaged: DamagedFile[] }> {
  const report = { photos: 0, damaged: [] as DamagedFile[] };
  let batch: PhotoRecord[] = [];
  do {
    const last = batch.at(-1);
    batch = await db
      .select(photoRecord)
      .from(media)
      .where(last && gt(media.id, last.id))
      .orderBy(media.id)
      .limit(BATCH);
    report.photos += batch.length;
    report.damaged.push(...(await checkPhotos(db, storage, batch)).damaged);
  } while (batch.length === BATCH);
  return report;
}

/** The photos whose files the operator has given up on. */
export async function acceptedLosses(storage: MediaStorage): Promise<Set<string>> {
  const list = (await storage.size(ACCEPTED_LOSSES)) && (await storage.open(ACCEPTED_LOSSES));
  return new Set(list ? (await text(list)).split('\n') : []);
}

export function acceptLosses(storage: MediaStorage, damaged: DamagedFile[]): Promise<void> {
  const ids = new Set(damaged.map(({ mediaId }) => mediaId));
  return storage.put(ACCEPTED_LOSSES, Buffer.from([...ids].join('\n')));
}

/** Throws if the storage has no file of a sample of the photos. Ids are random, so the first few are one. */
export async function requireOwnStorage(db: Queries, storage: MediaStorage): Promise<DamagedFile[]> {
  const lost = sql.param([...(await acceptedLosses(storage))]);
  const sample = await db
    .select(photoRecord)
    .from(media)
    // A backup has no flash photos.
    .where(and(ne(media.purpose, 'flash'), gt(media.bytes, 0), sql`${media.id} <> all(${lost})`))
    .orderBy(media.id)
    .limit(SAMPLE);
  const { whole, damaged } = await checkPhotos(db, storage, sample);
  if (whole === 0 && damaged.length > 0)
    throw new Error(
      "none of this database's photos were found in the storage. Is it mounted, readable and the right one? " +
        'If they are lost, `npm run check-photos` can repair them from a backup or accept the loss.',
    );
  return damaged;
}

/** For a server's start. A full disk does not stop it: chat needs no room, and the sweep may free some. */
export async function checkStorage({ db, gateways: { storage }, log }: Context): Promise<void> {
  const files = (await requireOwnStorage(db, storage)).map(({ name }) => name);
  if (files.length > 0) log.error({ files }, 'Photo files are missing. Run `npm run check-photos`.');
  const name = `00-write-check-${randomUUID()}`;
  try {
    await storage.put(name, Buffer.from(name));
    if (!(await storage.size(name))) throw new Error('what is written there cannot be read back.');
  } catch (error) {
    if (!isOutOfSpace(error)) throw error;
    log.error({ err: error }, 'The photo storage is full. Uploads are refused until there is room.');
  } finally {
    await storage.remove(name);
  }
}
