import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { failedIn, type MediaStorage } from './mediaStorage';

export const PRIVATE_FOLDER = 0o700;
export const PRIVATE_FILE = 0o600;

/** Subfolders keep any one listing short. */
export const pathInFolder = (folder: string, name: string): string => join(folder, name.slice(0, 2), name);

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export function folderStorage(folder: string): MediaStorage {
  const pathOf = (name: string): string => pathInFolder(folder, name);
  const size = (name: string): Promise<number | null> =>
    stat(pathOf(name)).then((file) => file.size, nullIfMissing);
  return {
    async put(name, bytes) {
      await mkdir(dirname(pathOf(name)), { recursive: true, mode: PRIVATE_FOLDER }).catch(failedIn(folder));
      await writeFile(pathOf(name), bytes, { flush: true, mode: PRIVATE_FILE }).catch(failedIn(folder));
    },
    async open(name, minBytes = 0) {
      const bytes = await size(name);
      if (!bytes || bytes < minBytes) return null;
      // Knowing the end saves the read that would find it.
      return open(pathOf(name)).then((file) => file.createReadStream({ end: bytes - 1 }), nullIfMissing);
    },
    size,
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
