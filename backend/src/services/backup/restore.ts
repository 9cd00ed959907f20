import { buffer } from 'node:stream/consumers';
import { and, eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { withOwnConnection } from '../../database/connect';
import type { MediaStorage } from '../../gateways/mediaStorage';
import { media } from '../../models/media';
import { checkAllPhotos, type DamagedFile } from '../media/integrity';
import type { BackupFolder } from './BackupFolder';
import { pgRestore } from './pgDump';

const COPIED_AT_ONCE = 8;

/** Puts back the files that the backup has whole, and gives the rest. */
export async function repairFiles(
  storage: MediaStorage,
  folder: BackupFolder,
  damaged: DamagedFile[],
): Promise<DamagedFile[]> {
  const left = await pLimit(COPIED_AT_ONCE).map(damaged, async (file) => {
    const copy = await folder.photos.open(file.name, file.minBytes);
    if (copy) await storage.put(file.name, await buffer(copy));
    return copy ? [] : [file];
  });
  return left.flat();
}

/** Fills an empty database from a dump, and the storage with its photos. Gives the files that the backup lacks. */
export const restore = (
  databaseUrl: string,
  storage: MediaStorage,
  folder: BackupFolder,
  dump: string,
): Promise<DamagedFile[]> =>
  withOwnConnection(databaseUrl, async (db) => {
    const { rowCount } = await db.execute(sql`select from pg_tables where schemaname = 'public'`);
    if (rowCount)
      throw new Error('the database is not empty. Make a new one, and start no server on it yet.');
    await pgRestore(databaseUrl, dump);
    const lacking = await repairFiles(storage, folder, (await checkAllPhotos(db, storage)).damaged);
    // A dump cannot leave out rows, so the records of flash photos go now.
    const ids = sql.param(lacking.map(({ mediaId }) => mediaId));
    const flash = await db
      .delete(media)
      .where(and(eq(media.purpose, 'flash'), sql`${media.id} = any(${ids})`))
      .returning({ id: media.id });
    const gone = new Set(flash.map(({ id }) => id));
    return lacking.filter(({ mediaId }) => !gone.has(mediaId));
  });
