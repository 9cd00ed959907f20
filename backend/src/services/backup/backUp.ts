import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { withOwnConnection, type Queries } from '../../database/connect';
import { pathInFolder } from '../../gateways/folderStorage';
import type { MediaStorage } from '../../gateways/mediaStorage';
import { media } from '../../models/media';
import { fileName, sizesOf } from '../media/files';
import { takeBackupLock } from './lock';
import { pgDump } from './pgDump';

const COPIED_AT_ONCE = 4;

interface BackupReport {
  files: number;
  /** Files that a record points to and the storage has lost. */
  missing: string[];
}

/** Gives the names of the files that the dump points to. Both are read from one snapshot. */
const dumpRecords = (db: Queries, databaseUrl: string, file: string): Promise<string[]> =>
  db.transaction(
    async (tx) => {
      const { rows } = await tx.execute<{ snapshot: string }>(sql`select pg_export_snapshot() as snapshot`);
      await pgDump(databaseUrl, ['--format=custom', `--snapshot=${rows[0]?.snapshot}`, `--file=${file}`]);
      const photos = await tx.select({ key: media.storageKey, width: media.width }).from(media);
      return photos.flatMap(({ key, width }) => sizesOf(width).map((size) => fileName(key, size)));
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

/** A stored file never changes, so an earlier backup's copy will do. Gives false if there is no such file. */
async function ensureCopy(storage: MediaStorage, name: string, path: string): Promise<boolean> {
  if (existsSync(path)) return true;
  await mkdir(dirname(path), { recursive: true });
  const content = await storage.open(name);
  if (!content) return false;
  await writeFile(`${path}.part`, content, { flush: true });
  await rename(`${path}.part`, path);
  return true;
}

async function removeAllBut(names: Set<string>, folder: string): Promise<void> {
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true }))
    if (entry.isFile() && !names.has(entry.name)) await rm(join(entry.parentPath, entry.name));
}

/**
 * Writes `database.dump` and, under `photo-files`, exactly the files that it points to, while servers go on running.
 * An earlier backup in the folder stays whole until this one is.
 */
export function backUp(databaseUrl: string, storage: MediaStorage, folder: string): Promise<BackupReport> {
  const [dump, files] = [join(folder, 'database.dump'), join(folder, 'photo-files')];
  return withOwnConnection(databaseUrl, async (db) => {
    await mkdir(files, { recursive: true, mode: 0o700 });
    await db.execute(takeBackupLock);
    await writeFile(`${dump}.part`, '', { mode: 0o600 });
    const names = await dumpRecords(db, databaseUrl, `${dump}.part`);
    const copied = await pLimit(COPIED_AT_ONCE).map(names, (name) =>
      ensureCopy(storage, name, pathInFolder(files, name)),
    );
    // This fails if the connection, and with it the lock, was lost on the way.
    await db.execute(takeBackupLock);
    await rename(`${dump}.part`, dump);
    await removeAllBut(new Set(names), files);
    return { files: names.length, missing: names.filter((_, index) => !copied[index]) };
  });
}
