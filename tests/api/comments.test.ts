import { randomUUID } from 'node:crypto';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { flashApi } from '@porchlight/common/contracts/flash';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY } from '@porchlight/common/durations';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { bodyOf, photoNode, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const mo = await server.signUp('Mo');
const ana = await server.signUp('Ana');
const kai = await server.signUp('Kai');
const stranger = await server.signUp('Sam');
const { id: groupId } = await mo.gather('Lake crew', ana, kai);
const { id: mediaId } = await uploadPhoto(ana, groupId, 'post');

async function freshPhoto() {
  const post = await publish(ana, groupId, { body: bodyOf(photoNode(mediaId)) });
  return { postPhotoId: post.photos[0]!.id };
}

test('comments are announced, counted and paged from the newest', async () => {
  const photo = await freshPhoto();
  const socket = await ana.socket();
  const texts = Array.from({ length: 23 }, (_, index) => `Comment ${index}`);
  for (const text of texts) await kai.call(commentsApi.create, { body: { ...photo, text } });

  await expect
    .poll(() => socket.frames)
    .toContainEqual({ type: 'changed', groupId, topics: ['comments', 'posts'] });
  const first = await ana.call(commentsApi.list, { query: photo });
  const second = await ana.call(commentsApi.list, { query: { ...photo, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(texts.reverse());
  expect(second.nextCursor).toBeNull();
  expect((await ana.call(postsApi.list, { query: { groupId } })).items[0]?.commentCount).toBe(23);
});

test('a comment has 1 to 500 characters, and exactly one photo', async () => {
  const photo = await freshPhoto();
  const statusOf = async (body: object) => (await kai.attempt(commentsApi.create, { body })).status;
  expect(await statusOf({ ...photo, text: '🌄'.repeat(500) })).toBe(201);
  expect(await statusOf({ ...photo, text: 'x'.repeat(501) })).toBe(400);
  expect(await statusOf({ ...photo, text: ' \n ' })).toBe(400);
  expect(await statusOf({ text: 'Where?' })).toBe(400);
  expect(await statusOf({ ...photo, flashPhotoId: randomUUID(), text: 'Both' })).toBe(400);
});

test('a retry makes one comment, and its id gives nothing to anyone else', async () => {
  const photo = await freshPhoto();
  const body = { ...photo, id: randomUUID(), text: 'Tom & "Jo" <3' };
  const [comment, repeat] = await Promise.all([1, 2].map(() => kai.call(commentsApi.create, { body })));
  expect(repeat).toEqual(comment);
  expect((await ana.attempt(commentsApi.create, { body })).status).toBe(409);
  expect((await kai.attempt(commentsApi.create, { body: { ...body, ...(await freshPhoto()) } })).status).toBe(
    409,
  );
  expect((await ana.call(commentsApi.list, { query: photo })).items).toEqual([comment]);
});

test("a comment is deleted by its writer or the group's owner, and strangers find nothing", async () => {
  const photo = await freshPhoto();
  const body = { ...photo, text: 'Lovely' };
  const statuses = [];
  for (const person of [stranger, ana, kai, mo]) {
    const { id } = await kai.call(commentsApi.create, { body });
    statuses.push((await person.attempt(commentsApi.remove, { params: { id } })).status);
  }
  expect(statuses).toEqual([404, 403, 204, 204]);
  expect((await ana.call(commentsApi.list, { query: photo })).items).toHaveLength(2);
  expect((await stranger.attempt(commentsApi.list, { query: photo })).status).toBe(404);
  expect((await stranger.attempt(commentsApi.create, { body })).status).toBe(404);
});

test("a flash photo's comments go the moment it expires", async () => {
  await uploadPhoto(ana, groupId, 'flash');
  const photo = { flashPhotoId: (await kai.call(flashApi.list, { query: { groupId } })).items[0]!.id };
  const body = { ...photo, text: 'Saving this one' };
  const comment = await kai.call(commentsApi.create, { body });
  expect((await ana.call(commentsApi.list, { query: photo })).items).toEqual([comment]);

  server.clock.advance(DAY);
  expect((await ana.attempt(commentsApi.list, { query: photo })).status).toBe(404);
  expect((await kai.attempt(commentsApi.create, { body })).status).toBe(404);
  expect((await kai.attempt(commentsApi.remove, { params: { id: comment.id } })).status).toBe(404);
});
