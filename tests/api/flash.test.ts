import { randomUUID } from 'node:crypto';
import { photoComments } from '@porchlight/backend/models/comments';
import { flashPhotos, monthlyQuotas } from '@porchlight/backend/models/flash';
import { discardedFiles, media } from '@porchlight/backend/models/media';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { pathOf } from '@porchlight/common/contracts/endpoint';
import { exportsApi } from '@porchlight/common/contracts/exports';
import { flashApi } from '@porchlight/common/contracts/flash';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { mediaApi } from '@porchlight/common/contracts/media';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { eq } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import type { Person } from '../support/person';
import { makePhoto, photoForm, storedFiles, uploadPhoto } from '../support/photos';
import { bodyOf, photoNode, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
server.clock.set('2027-03-10T12:00:00Z');
const photo = await makePhoto();

async function lakeCrew() {
  const [mo, jo, ana] = [
    await server.signUp('Mo'),
    await server.signUp('Jo'),
    await server.signUp('Ana', { isPremium: true }),
  ];
  const { id: groupId } = await mo.gather('Lake crew', jo, ana);
  return {
    mo,
    jo,
    ana,
    groupId,
    share: async (person: Person) => (await uploadPhoto(person, groupId, 'flash', photo)).id,
    tryToShare: async (person: Person, id?: string, bytes: Uint8Array = photo) =>
      (
        await person.attempt(mediaApi.upload, {
          query: { groupId, purpose: 'flash', id },
          body: photoForm(bytes),
        })
      ).status,
    live: async () => (await mo.call(flashApi.list, { query: { groupId } })).items,
  };
}

const haveUsed = ({ id: userId }: Person, count: number) =>
  server.db
    .insert(monthlyQuotas)
    .values({ userId, count, month: server.clock.now().toISOString().slice(0, 7) });

test('check 7: after 24 hours a flash photo is gone, and then so are its files and comments', async () => {
  const { mo, jo, groupId, share, live } = await lakeCrew();
  const socket = await mo.socket();
  const id = await share(jo);
  expect(await socket.next('changed')).toMatchObject({ groupId, topics: ['flash'] });
  await mo.call(commentsApi.create, { body: { flashPhotoId: id, text: 'What a sky' } });
  expect((await mo.fetch(`/media/${id}?width=342`)).headers.get('cache-control')).toContain('no-store');

  server.clock.advance(DAY - MINUTE);
  await server.catchUp();
  expect(await live()).toMatchObject([{ id, mediaId: id, width: 160, commentCount: 1 }]);

  server.clock.advance(MINUTE);
  expect(await live()).toEqual([]);
  expect(await mo.call(flashApi.grid, { query: { groupId } })).toMatchObject({ items: [], rolls: [] });
  for (const path of [`/media/${id}`, `/media/${id}?width=342`])
    expect((await jo.fetch(path)).status).toBe(404);
  expect((await jo.attempt(flashApi.keep, { params: { id }, body: {} })).status).toBe(404);

  await server.catchUp();
  expect(await storedFiles(server)).toEqual([]);
  for (const table of [flashPhotos, media, photoComments, discardedFiles])
    expect(await server.db.$count(table)).toBe(0);
});

test('check 8: the 101st photo of a free month needs premium, until the next UTC month', async () => {
  server.clock.set('2027-12-31T23:50:00Z');
  const { jo, tryToShare } = await lakeCrew();
  await haveUsed(jo, 100);
  expect(await tryToShare(jo)).toBe(402);
  expect(await jo.call(flashApi.quota)).toEqual({
    used: 100,
    limit: 100,
    resetsAt: '2028-01-01T00:00:00.000Z',
  });
  server.clock.advance(10 * MINUTE);
  expect(await tryToShare(jo)).toBe(201);
  expect((await jo.call(flashApi.quota)).used).toBe(1);
});

test('the limit holds under parallel uploads, and a spent premium quota is 429', async () => {
  const { ana, tryToShare, live } = await lakeCrew();
  await haveUsed(ana, 997);
  const statuses = await Promise.all(Array.from({ length: 20 }, () => tryToShare(ana)));
  expect(statuses.sort()).toEqual([...Array(3).fill(201), ...Array(17).fill(429)]);
  expect(await live()).toHaveLength(3);
  expect(await ana.call(flashApi.quota)).toMatchObject({ used: 1000, limit: 1000 });
});

test("a failed upload costs nothing, and neither does a retry of the month's last", async () => {
  const { jo, tryToShare, live } = await lakeCrew();
  await haveUsed(jo, 99);
  const id = randomUUID();
  expect(await tryToShare(jo, id, Buffer.from('no photo'))).toBe(415);
  expect(await Promise.all(Array.from({ length: 6 }, () => tryToShare(jo, id)))).toEqual(Array(6).fill(201));
  expect(await live()).toHaveLength(1);
  expect((await jo.call(flashApi.quota)).used).toBe(100);
});

test('pages run newest first, or by uploader from whoever shared last', async () => {
  const { mo, jo, ana, groupId, share } = await lakeCrew();
  const shared: { id: string; by: Person }[] = [];
  for (const by of [ana, mo, jo, mo, ...Array<Person>(32).fill(jo), ana])
    shared.unshift({ id: await share(by), by });
  const idsOf = (...people: Person[]) =>
    people.flatMap((person) => shared.filter(({ by }) => by === person).map(({ id }) => id));

  async function walk(
    list: typeof flashApi.list | typeof flashApi.grid,
    profileId?: string,
    cursor?: string,
  ): Promise<string[]> {
    const { items, nextCursor } = await mo.call(list, { query: { groupId, profileId, cursor } });
    return [...items.map(({ id }) => id), ...(nextCursor ? await walk(list, profileId, nextCursor) : [])];
  }

  const { rolls, items } = await mo.call(flashApi.grid, { query: { groupId } });
  expect(items).toHaveLength(30);
  expect(rolls.map(({ uploader, count }) => `${uploader.nickname} ${count}`)).toEqual([
    'Ana 2',
    'Jo 33',
    'Mo 2',
  ]);
  expect(await walk(flashApi.grid)).toEqual(idsOf(ana, jo, mo));
  expect(await walk(flashApi.list)).toEqual(shared.map(({ id }) => id));
  expect(await walk(flashApi.list, rolls[1]!.uploader.id)).toEqual(idsOf(jo));

  const elsewhere = { groupId: (await mo.gather('Choir')).id, profileId: rolls[1]!.uploader.id };
  expect((await mo.call(flashApi.list, { query: elsewhere })).items).toEqual([]);
});

test('only the uploader or the owner removes a photo early, and it still counts', async () => {
  const { mo, jo, ana, share, live } = await lakeCrew();
  const [first, second] = [await share(jo), await share(jo)];
  const removing = async (person: Person, id: string) =>
    (await person.attempt(flashApi.remove, { params: { id } })).status;
  expect(await removing(await server.signUp('Kai'), first)).toBe(404);
  expect(await removing(ana, first)).toBe(403);
  expect([await removing(jo, first), await removing(mo, second)]).toEqual([204, 204]);
  expect(await live()).toEqual([]);
  expect((await jo.fetch(`/media/${first}`)).status).toBe(404);
  expect((await jo.call(flashApi.quota)).used).toBe(2);
});

test('a kept photo outlives its flash, and nobody keeps another person’s', async () => {
  const { mo, jo, groupId, share } = await lakeCrew();
  const id = await share(jo);
  const original = await (await mo.fetch(`/media/${id}`)).arrayBuffer();
  expect((await mo.attempt(flashApi.keep, { params: { id }, body: {} })).status).toBe(403);
  await expect(publish(mo, groupId, { body: bodyOf(photoNode(id)) })).rejects.toThrow('photosMissing');

  const keeping = { params: { id }, body: { id: randomUUID() } };
  const copy = await jo.call(flashApi.keep, keeping);
  expect(await jo.call(flashApi.keep, keeping)).toEqual(copy);
  server.clock.advance(2 * DAY);
  await server.catchUp();
  await publish(jo, groupId, { body: bodyOf(photoNode(copy.id)) });
  expect(Buffer.from(await (await mo.fetch(`/media/${copy.id}`)).arrayBuffer())).toEqual(
    Buffer.from(original),
  );
});

test('photos are new until I have looked, and looking does not cover later ones', async () => {
  const { mo, jo, groupId, share } = await lakeCrew();
  const unseen = async () => (await mo.call(groupsApi.list, { query: {} })).items[0]!.unread.flash;
  await share(jo);
  expect(await unseen()).toBe(1);
  for (const upTo of ['2199-01-01T00:00:00Z', '2000-01-01T00:00:00Z'])
    await mo.call(flashApi.markSeen, { body: { groupId, upTo } });
  expect(await unseen()).toBe(0);
  await share(jo);
  expect(await unseen()).toBe(1);
});

test('a pick is paged in its own order, and looking at its first photo covers the rest', async () => {
  const { mo, jo, groupId } = await lakeCrew();
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  const pickedAt = server.clock.now().getTime();
  for (const position of [1, 0, 2]) {
    const sortAt = new Date(pickedAt - position).toISOString();
    await jo.call(mediaApi.upload, {
      query: { groupId, purpose: 'flash', id: ids[position], sortAt },
      body: photoForm(photo),
    });
  }
  const first = await mo.call(flashApi.grid, { query: { groupId, limit: 1 } });
  const rest = await mo.call(flashApi.grid, { query: { groupId, cursor: first.nextCursor! } });
  const all = await mo.call(flashApi.list, { query: { groupId } });
  expect([first, rest, all].map(({ items }) => items.map(({ id }) => id))).toEqual([
    [ids[0]],
    ids.slice(1),
    ids,
  ]);

  await mo.call(flashApi.markSeen, { body: { groupId, upTo: first.items[0]!.createdAt } });
  expect((await mo.call(groupsApi.list, { query: {} })).items[0]!.unread.flash).toBe(0);
});

test('after days of downtime, two clean-ups at once clear a backlog of several batches', async () => {
  const { jo, groupId, share } = await lakeCrew();
  const id = await share(jo);
  const [upload] = await server.db.select().from(media).where(eq(media.id, id));
  const [flash] = await server.db.select().from(flashPhotos).where(eq(flashPhotos.id, id));
  const ids = Array.from({ length: 500 }, () => randomUUID());
  await server.db.insert(media).values(ids.map((each) => ({ ...upload!, id: each, storageKey: each })));
  await server.db.insert(flashPhotos).values(ids.map((each) => ({ ...flash!, id: each, mediaId: each })));
  server.clock.advance(5 * DAY);
  await Promise.all([server.catchUp(), server.catchUp()]);
  expect(await server.db.$count(media, eq(media.groupId, groupId))).toBe(0);
  expect(await server.db.$count(discardedFiles)).toBe(0);
});

test("a friend's photo can go in my post only while they allow it, and is credited for as long as it is there", async () => {
  const { mo, jo, ana, groupId, share } = await lakeCrew();
  const [mine, withheld] = [await share(mo), await share(jo)];
  const { id } = await jo.call(mediaApi.upload, {
    query: { groupId, purpose: 'flash', allowsPosts: 'true' },
    body: photoForm(photo),
  });
  const offered = async () =>
    (await mo.call(flashApi.forPosts, { query: { groupId } })).items.map((each) => each.id).sort();
  const keep = (id: string) => mo.call(flashApi.keep, { params: { id }, body: {} });
  expect(await offered()).toEqual([mine, id].sort());
  await expect(keep(withheld)).rejects.toThrow('flashNotForPosts');

  const body = bodyOf(photoNode((await keep(id)).id), photoNode((await keep(mine)).id));
  await jo.call(flashApi.allowPosts, { params: { id }, body: { allowsPosts: false } });
  expect(await offered()).toEqual([mine]);
  await expect(keep(id)).rejects.toThrow('flashNotForPosts');

  server.clock.advance(DAY);
  expect(await offered()).toEqual([]);
  await server.catchUp();
  const params = { id: (await publish(mo, groupId, { body })).id };
  const credits = async () => (await ana.call(postsApi.get, { params })).photos.map(({ credit }) => credit);
  async function exported() {
    const zip = unzipSync(
      new Uint8Array(await (await ana.fetch(pathOf(exportsApi.blog, { id: groupId }))).arrayBuffer()),
    );
    return Object.values(zip)
      .map((file) => strFromU8(file, true))
      .join()
      .match(/Photo by [^<"]+/g);
  }
  expect(await credits()).toMatchObject([{ author: { nickname: 'Jo' } }, null]);
  expect(new Set(await exported())).toEqual(new Set(['Photo by Jo']));

  await jo.call(meApi.delete, { query: { posts: 'delete' } });
  expect(await credits()).toEqual([{ author: null }, null]);
  expect(new Set(await exported())).toEqual(new Set(['Photo by Former member']));
});
