import { ne, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { withOwnConnection, type Queries } from '../../database/connect';
import type { MediaStorage } from '../../gateways/mediaStorage';
import { media } from '../../models/media';
import { users } from '../../models/users';
import { storedFilesOf, type StoredFile } from '../media/files';
import {
  acceptedLosses,
  damageOf,
  photoRecord,
  requireOwnStorage,
  type DamagedFile,
} from '../media/integrity';
import { takeBackupLock } from '../media/sweep';
import type { BackupFolder } from './BackupFolder';
import { pgDump, userIdsIn } from './pgDump';

const COPIED_AT_ONCE = 8;

interface BackupReport {
  generation: string;
  files: number;
  /** Files that the storage has lost, other than those whose loss was accepted. */
  damaged: DamagedFile[];
}

/** A database is known by its accounts. They survive a restore or a move, and one that was made anew has none of them. */
async function requireOwnFolder(db: Queries, folder: BackupFolder): Promise<void> {
  const dump = await folder.findDump();
  const ids = dump ? await userIdsIn(dump) : [];
  if (ids.length > 0 && !(await db.$count(users, sql`${users.id} = any(${sql.param(ids)})`)))
    throw new Error(
      'the folder belongs to another database: this one has none of the accounts in its last backup. ' +
        'Nothing was changed. Restore from it, or back up into another folder.',
    );
}

/** Gives the files of the lasting photos in the dump. Both are read from one snapshot. */
const dumpRecords = (db: Queries, databaseUrl: string, file: string): Promise<StoredFile[]> =>
  db.transaction(
    async (tx) => {
      const { rows } = await tx.execute<{ snapshot: string }>(sql`select pg_export_snapshot() as snapshot`);
      await pgDump(databaseUrl, ['--format=custom', `--snapshot=${rows[0]?.snapshot}`, `--file=${file}`]);
      const photos = await tx.select(photoRecord).from(media).where(ne(media.purpose, 'flash'));
      return photos.flatMap(storedFilesOf);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

/** A stored file never changes, so an earlier copy is replaced only if that is the shorter. */
async function ensureCopy(
  storage: MediaStorage,
  folder: BackupFolder,
  file: StoredFile,
): Promise<DamagedFile[]> {
  const [size, sizeOfCopy] = await Promise.all([storage.size(file.name), folder.photos.size(file.name)]);
  if ((size ?? 0) > (sizeOfCopy ?? 0)) await folder.addPhotoFile(file.name, () => storage.open(file.name));
  return damageOf(file, size);
}

/** Adds a generation while servers go on running. No earlier one is touched until it is whole. */
export const backUp = (
  databaseUrl: string,
  storage: MediaStorage,
  folder: BackupFolder,
  now: Date,
): Promise<BackupReport> =>
  withOwnConnection(databaseUrl, async (db) => {
    await db.execute(takeBackupLock);
    await requireOwnFolder(db, folder);
    await requireOwnStorage(db, storage);
    await folder.adoptUndated();
    const accepted = await acceptedLosses(storage);
    let outcomes: DamagedFile[][] = [];
    const generation = await folder.addGeneration(now, async (dump) => {
      const files = await dumpRecords(db, databaseUrl, dump);
      outcomes = await pLimit(COPIED_AT_ONCE).map(files, (file) => ensureCopy(storage, folder, file));
      // This fails if the connection, and with it the lock, was lost on the way.
      await db.execute(takeBackupLock);
      return files.map(({ name }) => name);
    });
    await folder.prune();
    return {
      generation,
      files: outcomes.length,
      damaged: outcomes.flat().filter(({ mediaId }) => !accepted.has(mediaId)),
    };
  });
