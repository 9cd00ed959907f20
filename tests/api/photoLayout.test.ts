import { photosOf } from '@porchlight/common/contracts/postBody';
import { postsApi } from '@porchlight/common/contracts/posts';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { bodyOf, draftOf, paragraph, photoNode, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const ana = await server.signUp('Ana');
const { id: groupId } = await ana.gather('Lake crew');
const ids = await Promise.all([0, 1, 2, 3].map(async () => (await uploadPhoto(ana, groupId)).id));

const cropping = { crop: { x: 0.25, y: 0.6, zoom: 2.5 }, turn: 3 };
const composed = [
  { size: 'small', row: 1, shape: 'arch', ...cropping },
  { size: 'small', row: 1, shape: 'circle' },
  { size: 'medium', row: 2, align: 'left', shape: 'square', ownShape: 'tall' },
  { size: 'full', edgeToEdge: true },
] as const;
const nodesOf = (photos: readonly object[]) => photos.map((attrs, index) => photoNode(ids[index], attrs));
const body = bodyOf(...nodesOf(composed));
const plainBody = bodyOf(...nodesOf(composed.map(({ size }) => ({ size }))));

async function sendWithoutFormat(method: string, path: string, body: object) {
  const headers = { 'content-type': 'application/json' };
  return (await ana.fetch(path, { method, headers, body: JSON.stringify(body) })).json();
}

test('a crop and a turn reach the post, its card and the wall, and an edit takes them away', async () => {
  const post = await publish(ana, groupId, { body });
  expect(post.body).toEqual(body);
  const params = { id: post.id };
  const seen = async () =>
    [
      (await ana.call(postsApi.get, { params })).photos[0],
      (await ana.call(postsApi.list, { query: { groupId } })).items[0].cover,
      (await ana.call(postsApi.photos, { query: { groupId } })).items[0],
    ].map(({ crop = null, turn = null }) => ({ crop, turn }));
  expect(await seen()).toEqual(Array(3).fill(cropping));
  await ana.call(postsApi.update, { params, body: { version: 1, body: plainBody } });
  expect(await seen()).toEqual(Array(3).fill({ crop: null, turn: null }));
  await ana.call(postsApi.update, { params, body: { version: 2, body } });
  expect(await seen()).toEqual(Array(3).fill(cropping));
});

test('an app of 1.1.0 gets a body that it knows, and its edit keeps the rest', async () => {
  const path = `/posts/${(await publish(ana, groupId, { body })).id}`;
  const post = await (await ana.fetch(path)).json();
  expect(post.body).toEqual(plainBody);

  post.body.content[0].attrs.caption = 'The gate';
  post.body.content[1].attrs.size = 'full';
  post.body.content.push(paragraph('And home.'));
  expect((await sendWithoutFormat('PATCH', path, { version: 1, body: post.body })).body).toEqual(post.body);

  const [first, { row, ...second }, ...rest] = photosOf(body);
  expect(photosOf((await ana.call(postsApi.get, { params: { id: post.id } })).body)).toEqual([
    { ...first, caption: 'The gate' },
    { ...second, size: 'full' },
    ...rest,
  ]);
});

test('a program that writes the later attributes gets them back, though it names no format', async () => {
  const post = await sendWithoutFormat('POST', '/posts', draftOf(groupId, { body }));
  expect(post.body).toEqual(body);
  const centred = bodyOf({ ...paragraph('The end'), attrs: { centred: true } });
  const edited = await sendWithoutFormat('PATCH', `/posts/${post.id}`, { version: 1, body: centred });
  expect(edited.body).toEqual(centred);
});

test.each([
  [[{ shape: 'star' }], 'body.content.0.attrs.shape', 'badValue'],
  [[{ align: 'top' }], 'body.content.0.attrs.align', 'badValue'],
  [[{ edgeToEdge: 'yes' }], 'body.content.0.attrs.edgeToEdge', 'badValue'],
  [[{ turn: 90 }], 'body.content.0.attrs.turn', 'tooHigh:3'],
  [[{ row: -1 }], 'body.content.0.attrs.row', 'tooLow:0'],
  [[{ crop: { x: 0, y: 0, zoom: 5 } }], 'body.content.0.attrs.crop.zoom', 'tooHigh:4'],
  [[{ crop: { x: 0, zoom: 1 } }], 'body.content.0.attrs.crop.y', 'required'],
  [Array(4).fill({ row: 7 }), 'body', 'rowTooLong:3'],
])('%j is refused at %s', async (photos, field, fault) => {
  const reply = await ana.attempt(postsApi.create, {
    body: draftOf(groupId, { body: bodyOf(...nodesOf(photos)) }),
  });
  expect(reply).toMatchObject({ status: 400, body: { error: { fields: { [field]: fault } } } });
});
