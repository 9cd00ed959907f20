import { randomUUID } from 'node:crypto';
import { createLog } from '@porchlight/backend/log';
import { readSettings } from '@porchlight/backend/settings';
import { flashApi } from '@porchlight/common/contracts/flash';
import { mediaApi } from '@porchlight/common/contracts/media';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY, HOUR } from '@porchlight/common/durations';
import { afterEach, expect, test, vi } from 'vitest';
import type { Person } from '../support/person';
import { makePhoto, photoForm, storedFiles, uploadPhoto } from '../support/photos';
import { bodyOf, photoNode, publish } from '../support/posts';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile({ log: createLog('silent') });
const { storage } = server.context.gateways;
const [mo, ana, stranger] = [
  await server.signUp('Mo'),
  await server.signUp('Ana'),
  await server.signUp('Kai'),
];
const { id: groupId } = await mo.gather('Lake crew', ana);
const photo = await makePhoto();

afterEach(() => void vi.restoreAllMocks());

const statusFor = async (person: Person, id: string) =>
  (await person.attempt(mediaApi.get, { params: { id } })).status;

const send = (person: Person, query: object = {}) =>
  person.attempt(mediaApi.upload, { query: { groupId, purpose: 'post', ...query }, body: photoForm(photo) });

const remove = (person: Person, from: string) =>
  mo.fetch(`/groups/${from}/members/${person.id}`, { method: 'DELETE' });

/** Runs something in the middle of the next upload, after its first file is written. */
function midUpload(event: () => Promise<unknown>) {
  const { put } = storage;
  vi.spyOn(storage, 'put').mockImplementationOnce(async (name, bytes) => {
    await put(name, bytes);
    await event();
  });
}

async function passTime(milliseconds: number) {
  server.clock.advance(milliseconds);
  await server.catchUp();
}

test("an upload is its uploader's alone until it is published, and then its members' alone", async () => {
  const choir = await mo.gather('Choir', ana);
  const { id } = await uploadPhoto(ana, choir.id);
  const statuses = () => Promise.all([ana, mo, stranger].map((person) => statusFor(person, id)));
  expect(await statuses()).toEqual([200, 404, 404]);
  await publish(ana, choir.id, { body: bodyOf(photoNode(id)) });
  expect(await statuses()).toEqual([200, 200, 404]);
  expect((await mo.fetch(`/media/${id}`)).headers.get('cache-control')).toBe('private, no-cache');
  await remove(ana, choir.id);
  expect(await statuses()).toEqual([404, 200, 404]);
  expect((await send(ana, { groupId: choir.id })).status).toBe(404);
});

test('an upload that is repeated, even at once, is stored once, and its id is nobody else’s', async () => {
  const before = await storedFiles(server);
  const id = randomUUID();
  const answers = [...(await Promise.all([send(mo, { id }), send(mo, { id })])), await send(mo, { id })];
  expect(answers).toMatchObject(Array(3).fill({ status: 201, body: { id, width: 160 } }));
  for (const taken of [await send(ana, { id }), await send(mo, { id, purpose: 'flash' })])
    expect(taken).toMatchObject({ status: 409, body: { error: { code: 'idTaken' } } });
  expect(await storedFiles(server)).toHaveLength(before.length + 2);
});

test('storage that fails halfway leaves no file, no record and no charge, and a retry works', async () => {
  const before = await storedFiles(server);
  const id = randomUUID();
  midUpload(() => Promise.reject(new Error('The disk is full.')));
  expect((await send(ana, { id, purpose: 'flash' })).status).toBe(500);
  expect(await storedFiles(server)).toEqual(before);
  expect(await statusFor(ana, id)).toBe(404);
  expect((await send(ana, { id, purpose: 'flash' })).status).toBe(201);
  expect((await ana.call(flashApi.quota)).used).toBe(1);
});

test('files that a failed upload could not take back are swept once storage works again', async () => {
  const before = await storedFiles(server);
  const broken = vi.spyOn(storage, 'remove').mockRejectedValue(new Error('Storage is away.'));
  midUpload(() => Promise.reject(new Error('Storage is away.')));
  await send(mo);
  await passTime(HOUR);
  expect(await storedFiles(server)).toHaveLength(before.length + 2);
  broken.mockRestore();
  await server.catchUp();
  expect(await storedFiles(server)).toEqual(before);
});

test('a sweep spares an upload under way, and one that it overtook is not recorded', async () => {
  const [spared, overtaken] = [randomUUID(), randomUUID()];
  midUpload(() => server.catchUp());
  await send(mo, { id: spared });
  expect(await statusFor(mo, spared)).toBe(200);

  const before = await storedFiles(server);
  midUpload(() => passTime(HOUR));
  expect((await send(mo, { id: overtaken })).status).toBe(500);
  expect(await storedFiles(server)).toEqual(before);
});

test('someone who is removed while uploading adds nothing', async () => {
  const flat = await mo.gather('Flat 4B', ana);
  midUpload(() => remove(ana, flat.id));
  expect((await send(ana, { groupId: flat.id, purpose: 'flash' })).status).toBe(404);
  expect((await mo.call(flashApi.list, { query: { groupId: flat.id } })).items).toEqual([]);
});

test('a flash upload that is cancelled is not shared and costs nothing', async () => {
  const before = await storedFiles(server);
  const cancel = new AbortController();
  const hungUp = new Promise((resolve) =>
    server.app.server.once('request', ({ socket }) => socket.once('close', resolve)),
  );
  midUpload(() => {
    cancel.abort();
    return hungUp;
  });
  const sending = { method: 'POST', body: photoForm(photo), signal: cancel.signal };
  await expect(mo.fetch(`/media?groupId=${groupId}&purpose=flash`, sending)).rejects.toThrow('aborted');
  await expect.poll(() => storedFiles(server), { timeout: 10_000 }).toEqual(before);
  expect((await mo.call(flashApi.quota)).used).toBe(0);
});

test('uploads that nothing uses go after 30 days, and an old draft can send its copy again', async () => {
  const [used, unused, unworn] = [
    await uploadPhoto(mo, groupId),
    await uploadPhoto(mo, groupId),
    await uploadPhoto(mo, groupId, 'avatar'),
  ];
  await publish(mo, groupId, { body: bodyOf(photoNode(used.id)) });
  const statuses = () => Promise.all([used, unused, unworn].map(({ id }) => statusFor(mo, id)));
  await passTime(29 * DAY);
  expect(await statuses()).toEqual([200, 200, 200]);
  await passTime(DAY);
  expect(await statuses()).toEqual([200, 404, 404]);
  await send(mo, { id: unused.id });
  expect(await statuses()).toEqual([200, 200, 404]);
});

test("lasting photos stop at one person's allowance, also in a rush, until room is made", async () => {
  vi.spyOn(server.context.settings, 'PHOTO_GB_PER_USER', 'get').mockReturnValue(0.0005);
  const jo = await server.signUp('Jo');
  const { id: groupId } = await jo.gather('Darkroom', stranger);
  const before = await storedFiles(server);
  const ids = Array.from({ length: 4 }, () => randomUUID());
  const statuses = await Promise.all(ids.map(async (id) => (await send(jo, { groupId, id })).status));
  expect(statuses.toSorted()).toEqual([201, 201, 409, 409]);
  expect(await storedFiles(server)).toHaveLength(before.length + 4);

  const flash = await uploadPhoto(jo, groupId, 'flash');
  const full = refusal(409, 'photoStorageFull');
  expect(await jo.attempt(flashApi.keep, { params: { id: flash.id }, body: {} })).toMatchObject(full);
  expect(await send(jo, { groupId, purpose: 'avatar' })).toMatchObject(full);
  expect((await send(stranger, { groupId })).status).toBe(201);

  const post = await publish(jo, groupId, { body: bodyOf(photoNode(ids[statuses.indexOf(201)])) });
  await jo.call(postsApi.remove, { params: post });
  expect((await send(jo, { groupId })).status).toBe(201);
});

test('photos need a folder, or all of the S3 settings', () => {
  expect(() => readSettings({})).toThrow('MEDIA_DIR must');
  expect(() => readSettings({ S3_BUCKET: 'photos' })).toThrow(
    /MAIL_FROM.*\nS3_ENDPOINT must.*\nS3_ACCESS_KEY_ID/,
  );
});
