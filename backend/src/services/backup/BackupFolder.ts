import { constants, existsSync } from 'node:fs';
import {
  chmod,
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { folderStorage, pathInFolder, PRIVATE_FILE, PRIVATE_FOLDER } from '../../gateways/folderStorage';
import type { MediaStorage } from '../../gateways/mediaStorage';
import { flashStorageKeysIn } from './pgDump';

const DAYS_KEPT = 14;

const DUMP = 'database.dump';
const FILE_LIST = 'files.txt';
const generationName = /^\d{4}-\d\d-\d\dT[\d.-]+Z$/;
const photoFileName = /^[0-9a-f-]{36}-\w+(\.part)?$/;
const storageKeyOf = (name: string): string => name.slice(0, name.lastIndexOf('-'));

/** Of names in order: all from the newest one's day, and the last of each earlier day on which there was one. */
export function generationsToKeep(names: string[]): string[] {
  const dayOf = (name = ''): string => name.slice(0, 10);
  const days = [...new Set(names.map(dayOf))].slice(-DAYS_KEPT);
  return names.filter((name, index) => {
    const day = dayOf(name);
    return day === days.at(-1) || (days.includes(day) && day !== dayOf(names[index + 1]));
  });
}

async function flush(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/**
 * `generations/<time>/` has a dump and the list of its photo files, which all generations share in `photo-files/`.
 * `database.dump` is a copy of the newest dump. Everything is written under another name first.
 */
export class BackupFolder {
  readonly photos: Pick<MediaStorage, 'open' | 'size'>;
  private readonly photoFolder: string;
  private readonly generationFolder: string;
  private readonly newestDump: string;

  constructor(folder: string) {
    this.photoFolder = resolve(folder, 'photo-files');
    this.generationFolder = resolve(folder, 'generations');
    this.newestDump = resolve(folder, DUMP);
    this.photos = folderStorage(this.photoFolder);
  }

  /** Oldest first. */
  async generations(): Promise<string[]> {
    const names = existsSync(this.generationFolder) ? await readdir(this.generationFolder) : [];
    return names.filter((name) => generationName.test(name)).sort();
  }

  /** The newest dump whose time starts with `when`. Release 1.1.0 wrote one, with no generation. */
  async findDump(when = ''): Promise<string | undefined> {
    const name = (await this.generations()).findLast((time) => time.startsWith(when));
    if (name) return join(this.generationFolder, name, DUMP);
    return !when && existsSync(this.newestDump) ? this.newestDump : undefined;
  }

  /** Makes a generation of a backup from release 1.1.0, so that it lapses like any other and loses its flash photos. */
  async adoptUndated(): Promise<void> {
    if ((await this.findDump()) !== this.newestDump) return;
    await this.addGeneration((await stat(this.newestDump)).mtime, async (dump) => {
      await copyFile(this.newestDump, dump, constants.COPYFILE_FICLONE);
      const files = await this.photoFiles();
      for (const folder of new Set(files.map(({ parentPath }) => parentPath)))
        await chmod(folder, PRIVATE_FOLDER);
      const flashKeys = new Set(await flashStorageKeysIn(dump));
      return files.map(({ name }) => name).filter((name) => !flashKeys.has(storageKeyOf(name)));
    });
  }

  /** `write` fills the dump, adds the photo files and gives their names. */
  async addGeneration(time: Date, write: (dump: string) => Promise<string[]>): Promise<string> {
    const name = time.toISOString().replaceAll(':', '-');
    const unfinished = join(this.generationFolder, 'unfinished');
    const dump = join(unfinished, DUMP);
    try {
      for (const folder of [unfinished, this.photoFolder])
        await mkdir(folder, { recursive: true, mode: PRIVATE_FOLDER });
      await writeFile(dump, '', { mode: PRIVATE_FILE });
      const files = await write(dump);
      await writeFile(join(unfinished, FILE_LIST), files.join('\n'), { mode: PRIVATE_FILE, flush: true });
      await flush(dump);
      await copyFile(dump, `${this.newestDump}.part`, constants.COPYFILE_FICLONE);
      await flush(`${this.newestDump}.part`);
      await rename(unfinished, join(this.generationFolder, name));
      await rename(`${this.newestDump}.part`, this.newestDump);
      return name;
    } finally {
      for (const path of [unfinished, `${this.newestDump}.part`])
        await rm(path, { recursive: true, force: true });
    }
  }

  async addPhotoFile(name: string, openContent: () => Promise<Readable | null>): Promise<void> {
    const path = pathInFolder(this.photoFolder, name);
    await mkdir(dirname(path), { recursive: true, mode: PRIVATE_FOLDER });
    const copy = await open(`${path}.part`, 'w', PRIVATE_FILE);
    try {
      const content = await openContent();
      if (!content) throw new Error(`${name} vanished from the storage.`);
      await writeFile(copy, content);
      await copy.sync();
    } finally {
      await copy.close();
    }
    await rename(`${path}.part`, path);
  }

  /** Removes the generations that have lapsed, and then the photo files that no other lists. */
  async prune(): Promise<void> {
    const all = await this.generations();
    const kept = generationsToKeep(all);
    const listed = new Set<string>();
    for (const name of kept)
      for (const file of (await readFile(join(this.generationFolder, name, FILE_LIST), 'utf8')).split('\n'))
        listed.add(file);
    for (const name of all)
      if (!kept.includes(name)) await rm(join(this.generationFolder, name), { recursive: true });
    for (const { name, parentPath } of await this.photoFiles())
      if (!listed.has(name)) await rm(join(parentPath, name));
  }

  private async photoFiles(): Promise<{ name: string; parentPath: string }[]> {
    const entries = await readdir(this.photoFolder, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile() && photoFileName.test(entry.name));
  }
}
