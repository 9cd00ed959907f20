import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { postsApi, type BlogQuery } from '@porchlight/common/contracts/posts';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { bodyOf, photoNode, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const mo = await server.signUp('Mo');
const ana = await server.signUp('Ana');

async function allPages(endpoint: typeof postsApi.list | typeof postsApi.photos, query: BlogQuery) {
  const pages = [await mo.call(endpoint, { query })];
  for (let cursor; (cursor = pages.at(-1)!.nextCursor);)
    pages.push(await mo.call(endpoint, { query: { ...query, cursor } }));
  return pages.map(({ items }) => items.map(({ id }) => id));
}

test('posts come by the date they are about, twenty at a time, from any month and by any author', async () => {
  const { id: groupId } = await mo.gather('Lake crew', ana, await server.signUp('Kai'));
  const dates = ['2026-12-31', '2025-02-28', '2027-01-01'];
  const published = [];
  for (let index = 0; index < 45; index += 1) {
    published.unshift(await publish(index % 3 === 1 ? ana : mo, groupId, { date: dates[index % 3] }));
  }
  const inOrder = published.sort((a, b) => b.date.localeCompare(a.date)).map(({ id }) => id);
  const authorProfileId = published.at(-1)!.authorProfileId!;

  const pages = await allPages(postsApi.list, { groupId });
  expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(pages.flat()).toEqual(inOrder);
  expect((await allPages(postsApi.list, { groupId, month: '2026-12' })).flat()).toEqual(inOrder.slice(15));
  expect((await allPages(postsApi.list, { groupId, authorProfileId })).flat()).toEqual(inOrder.slice(30));

  expect(await mo.call(postsApi.outline, { query: { groupId } })).toMatchObject({
    months: ['2027-01', '2026-12', '2025-02'],
    authors: [{ nickname: 'Ana' }, { nickname: 'Mo' }],
  });
  expect((await mo.call(postsApi.outline, { query: { groupId, authorProfileId } })).months).toEqual([
    '2025-02',
  ]);
  const other = await mo.gather('Choir');
  expect(await allPages(postsApi.list, { groupId: other.id, authorProfileId })).toEqual([[]]);
});

test('the posts and photos of deleted accounts can be chosen as those of former members', async () => {
  const jo = await server.signUp('Jo');
  const { id: groupId } = await mo.gather('Lake crew', jo);
  const body = bodyOf(photoNode((await uploadPhoto(jo, groupId, 'post')).id));
  const post = await publish(jo, groupId, { date: '2025-02-28', body });
  await publish(mo, groupId);
  expect((await mo.call(postsApi.outline, { query: { groupId } })).hasFormerMembers).toBe(false);
  await jo.call(meApi.delete, { query: { posts: 'keep' } });

  const query = { groupId, authorProfileId: 'former' };
  expect(await mo.call(postsApi.outline, { query })).toMatchObject({
    months: ['2025-02'],
    authors: [{ nickname: 'Mo' }],
    hasFormerMembers: true,
  });
  expect(await allPages(postsApi.list, query)).toEqual([[post.id]]);
  expect(await allPages(postsApi.photos, query)).toEqual([[post.photos[0]!.id]]);
});

test('the photo grid pages through the middle of a post without a gap', async () => {
  const { id: groupId } = await mo.gather('Lake crew');
  const nodes = [];
  for (let count = 0; count < 7; count += 1)
    nodes.push(photoNode((await uploadPhoto(mo, groupId, 'post')).id));
  const photoIds = [];
  for (let month = 1; month <= 9; month += 1) {
    const post = await publish(mo, groupId, { date: `2026-0${month}-01`, body: bodyOf(...nodes) });
    await publish(mo, groupId, { date: `2026-0${month}-02` });
    photoIds.unshift(...post.photos.map(({ id }) => id));
  }
  expect(await allPages(postsApi.photos, { groupId })).toEqual([photoIds.slice(0, 60), photoIds.slice(60)]);
  expect(await allPages(postsApi.photos, { groupId, month: '2026-01' })).toEqual([photoIds.slice(-7)]);
});

test('a post is unread until opened, but not for its author or for someone who joined later', async () => {
  const { id: groupId, inviteCode } = await mo.gather('Lake crew', ana);
  const { id } = await publish(ana, groupId);
  const newcomer = await server.signUp('Jo');
  await newcomer.call(groupsApi.join, { body: { inviteCode } });
  const unreadFor = async (person: typeof mo) =>
    (await person.call(postsApi.list, { query: { groupId } })).items[0]!.unread;

  expect(await Promise.all([mo, ana, newcomer].map(unreadFor))).toEqual([true, false, false]);
  await mo.call(postsApi.markRead, { params: { id } });
  expect(await unreadFor(mo)).toBe(false);
});

test('each person has one heart to give and take back, and the others hear of it', async () => {
  const { id: groupId } = await mo.gather('Lake crew', ana);
  const params = { id: (await publish(ana, groupId)).id };
  const socket = await ana.socket();
  for (const person of [mo, mo, ana]) await person.call(postsApi.giveHeart, { params });

  expect((await socket.next('changed')).topics).toContain('posts');
  expect((await ana.call(postsApi.get, { params })).hearts).toMatchObject([
    { nickname: 'Mo' },
    { nickname: 'Ana' },
  ]);
  await mo.call(postsApi.takeHeartBack, { params });
  expect((await ana.call(postsApi.list, { query: { groupId } })).items).toMatchObject([{ heartCount: 1 }]);
});

test('"a year ago" brings back the nearest post within a week, from the latest year that has one', async () => {
  const { id: groupId } = await mo.gather('Lake crew');
  for (const date of ['2027-02-22', '2027-03-02', '2025-03-10', '2028-02-29'])
    await publish(mo, groupId, { date });
  const memoryOn = async (today: string) =>
    (await mo.call(postsApi.memory, { query: { groupId, today } })).memory;

  expect(await memoryOn('2028-02-29')).toMatchObject({ yearsAgo: 1, post: { date: '2027-03-02' } });
  expect(await memoryOn('2028-03-10')).toMatchObject({ yearsAgo: 3, post: { date: '2025-03-10' } });
  expect(await memoryOn('2028-07-01')).toBeNull();
});

test('a stranger gets none of the lists, and a bad month or cursor is named', async () => {
  const { id: groupId } = await mo.gather('Lake crew');
  for (const endpoint of [postsApi.list, postsApi.photos, postsApi.outline, postsApi.memory]) {
    expect((await ana.attempt(endpoint, { query: { groupId, today: '2027-01-07' } })).status).toBe(404);
  }
  for (const [field, value] of [
    ['month', '2026-13'],
    ['cursor', 'nonsense'],
  ] as const) {
    expect(await mo.attempt(postsApi.list, { query: { groupId, [field]: value } })).toMatchObject({
      status: 400,
      body: { error: { fields: { [field]: expect.any(String) } } },
    });
  }
});
