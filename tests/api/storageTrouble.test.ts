import { existsSync } from 'node:fs';
import { mkdir, rm, symlink, truncate } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pathInFolder } from '@porchlight/backend/gateways/folderStorage';
import { createLog } from '@porchlight/backend/log';
import { media } from '@porchlight/backend/models/media';
import { fullSizeName } from '@porchlight/backend/services/media/files';
import { checkStorage } from '@porchlight/backend/services/media/integrity';
import { eq } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, expect, test, vi } from 'vitest';
import type { Person } from '../support/person';
import { uploadPhoto } from '../support/photos';
import { bodyOf, photoNode, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

let errors: object[] = [];
const server = await serverPerFile({
  log: createLog('error', { write: (line) => errors.push(JSON.parse(line)) }),
});
const { storage } = server.context.gateways;
const folder = server.context.settings.MEDIA_DIR!;

afterEach(() => {
  vi.restoreAllMocks();
  errors = [];
});

async function blogWithTwoPhotos() {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const [first, second] = [await uploadPhoto(mo, groupId), await uploadPhoto(mo, groupId)];
  await publish(mo, groupId, {
    title: 'Sunrise',
    date: '2026-01-03',
    body: bodyOf(photoNode(first.id), photoNode(second.id)),
  });
  const [{ storageKey }] = await server.db.select().from(media).where(eq(media.id, second.id));
  return { mo, groupId, mediaId: second.id, file: fullSizeName(storageKey) };
}

const unzip = async (person: Person, path: string) =>
  unzipSync(new Uint8Array(await (await person.fetch(path)).arrayBuffer()));

test.skipIf(!existsSync('/dev/full'))(
  'a full disk is named in the log, stops no start, and tells uploaders why',
  async () => {
    const { mo, groupId, mediaId } = await blogWithTwoPhotos();
    const { put } = storage;
    const full = vi.spyOn(storage, 'put').mockImplementation(async (name, bytes) => {
      await mkdir(dirname(pathInFolder(folder, name)), { recursive: true });
      await symlink('/dev/full', pathInFolder(folder, name));
      await put(name, bytes);
    });
    await checkStorage(server.context);
    await expect(uploadPhoto(mo, groupId)).rejects.toThrow(/507.*no room for more photos/);
    const err = { code: 'ENOSPC', folder };
    expect(errors).toMatchObject([
      { err, msg: expect.stringContaining('full') },
      { err, route: 'POST /media' },
    ]);
    expect((await mo.fetch(`/media/${mediaId}`)).status).toBe(200);

    full.mockRestore();
    expect(await uploadPhoto(mo, groupId)).toMatchObject({ width: 160 });
  },
);

test.each([
  ['missing', (path: string) => rm(path)],
  ['empty', (path: string) => truncate(path)],
  ['cut short', (path: string) => truncate(path, 100)],
])('a file that is %s is logged, and named to its readers and in their exports', async (_, damage) => {
  const { mo, groupId, mediaId, file } = await blogWithTwoPhotos();
  await damage(pathInFolder(folder, file));

  const response = await mo.fetch(`/media/${mediaId}`);
  expect([response.status, (await response.json()).error.code]).toEqual([410, 'photoMissing']);
  expect(errors).toMatchObject([{ level: 50, mediaId, file }]);
  expect((await (await server.signUp('Stranger')).fetch(`/media/${mediaId}`)).status).toBe(404);

  const blog = await unzip(mo, `/groups/${groupId}/export`);
  const page = strFromU8(blog['posts/2026-01-03-1/index.html']);
  expect(Object.keys(blog).filter((name) => name.endsWith('.jpg'))).toEqual([
    'posts/2026-01-03-1/photo-1.jpg',
  ]);
  expect(strFromU8(blog['MISSING-PHOTOS.txt'])).toContain('posts/2026-01-03-1/photo-2.jpg');
  expect(strFromU8(blog['index.html'])).toContain('Sunrise</a> · Photo 2');
  expect(page).toContain('Photo 2: the file is missing');
  expect(page).not.toContain('photo-2.jpg');
  expect(strFromU8((await unzip(mo, '/me/export'))['MISSING-PHOTOS.txt'])).toContain(`photos/${mediaId}.jpg`);
});

test('a photo that is deleted as it is fetched is no loss', async () => {
  const { mo, mediaId } = await blogWithTwoPhotos();
  vi.spyOn(storage, 'open').mockImplementation(async () => {
    await server.db.delete(media).where(eq(media.id, mediaId));
    return null;
  });
  expect((await mo.fetch(`/media/${mediaId}`)).status).toBe(404);
  expect(errors).toEqual([]);
});
