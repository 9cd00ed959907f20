import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStorage } from './mediaStorage';

/** Subfolders keep any one listing short. */
export const pathInFolder = (folder: string, name: string): string => join(folder, name.slice(0, 2), name);

export function folderStorage(folder: string): MediaStorage {
  const pathOf = (name: string): string => pathInFolder(folder, name);
  return {
    async put(name, bytes) {
      await mkdir(dirname(pathOf(name)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(name), bytes, { flush: true });
    },
    async open(name) {
      try {
        return (await open(pathOf(name))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
