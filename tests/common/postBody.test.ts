import { randomUUID } from 'node:crypto';
import { coverOf, plainTextOf, postBody } from '@porchlight/common/contracts/postBody';
import { getSchema } from '@tiptap/core';
import Highlight from '@tiptap/extension-highlight';
import StarterKit from '@tiptap/starter-kit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const doc = (...content: object[]) => ({ type: 'doc', content });
const words = (text: string, ...marks: object[]) => ({
  type: 'paragraph',
  content: [{ type: 'text', text, ...(marks.length && { marks }) }],
});
const photo = (attrs: object = {}) => ({
  type: 'photo',
  attrs: { mediaId: randomUUID(), size: 'small', cornerRadius: 24, ...attrs },
});
const link = (href: string, attrs: object = {}) => words('here', { type: 'link', attrs: { href, ...attrs } });
const errorOf = (body: unknown) => postBody.safeParse(body).error?.issues[0]?.message;

function quoted(depth: number) {
  let block: object = words('deep');
  for (let level = 1; level < depth; level += 1) block = { type: 'blockquote', content: [block] };
  return doc(block);
}

test('what Tiptap writes, with its default attributes, is kept as it is', () => {
  const item = { type: 'listItem', content: [words('boots')] };
  const written = getSchema([StarterKit, Highlight])
    .nodeFromJSON(
      doc(
        { ...words('Day one'), type: 'heading' },
        words('all', ...['bold', 'italic', 'underline', 'strike', 'highlight'].map((type) => ({ type }))),
        link('https://example.com/a?b=c'),
        link('mailto:mo@example.com'),
        { type: 'paragraph', content: [{ type: 'hardBreak', marks: [{ type: 'bold' }] }] },
        { type: 'orderedList', content: [item] },
        { type: 'blockquote', content: [{ type: 'bulletList', content: [item] }] },
        { type: 'horizontalRule' },
        { type: 'paragraph' },
      ),
    )
    .toJSON();
  const body = JSON.parse(JSON.stringify(doc(...written.content, photo())));
  expect(postBody.parse(body)).toStrictEqual(body);
});

test('code keeps its words as plain text', () => {
  const body = postBody.parse(
    doc({ ...words('a'), type: 'codeBlock', attrs: { language: null } }, words('b', { type: 'code' })),
  );
  expect(JSON.stringify(body)).not.toContain('code');
  expect(plainTextOf(body)).toBe('a\nb');
});

test.each([
  ['an unknown node', { type: 'iframe' }],
  ['an unknown mark', words('x', { type: 'textStyle' })],
  ['an unknown attribute', { ...words('x'), attrs: { onclick: 'x' } }],
  ['a styled link', link('https://example.com', { class: 'x' })],
  ['a script link', link('javascript:alert(1)')],
  ['a data link', link('data:text/html,x')],
  ['a relative link', link('//example.com')],
  ['bare text', { type: 'text', text: 'x' }],
  ['text that cannot be stored', words('a\0b')],
  ['a photo inside a quote', { type: 'blockquote', content: [photo()] }],
  ['a photo with an address', photo({ src: 'https://example.com/a.jpg' })],
  ['another size', photo({ size: 'huge' })],
  ['a radius of 33', photo({ cornerRadius: 33 })],
  ['a radius of -1', photo({ cornerRadius: -1 })],
  ['a radius of 1.5', photo({ cornerRadius: 1.5 })],
])('%s is refused', (_, block) => {
  expect(postBody.safeParse(doc(block)).success).toBe(false);
});

test('each limit is reached, and one more is refused by name', () => {
  const photos = (count: number) => doc(...Array.from({ length: count }, () => photo()));
  expect(errorOf(photos(100))).toBeUndefined();
  expect(errorOf(photos(101))).toBe('postTooManyPhotos:100');
  expect(errorOf(doc(words('🙂'.repeat(60_000)), words('가'.repeat(40_000))))).toBeUndefined();
  expect(errorOf(doc(words('🙂'.repeat(100_001))))).toBe('postTooLong:100000');
  expect(errorOf(quoted(20))).toBeUndefined();
  expect(errorOf(quoted(21))).toBe('postTooDeep:20');
  expect(errorOf(quoted(100_000))).toBe('postTooDeep:20');
  expect(errorOf({ type: 'doc', content: Array(200_000).fill({ type: 'paragraph' }) })).toBe(
    'postTooIntricate',
  );
});

test('a photo cannot appear twice, however its id is spelt', () => {
  const mediaId = randomUUID();
  expect(errorOf(doc(photo({ mediaId }), photo({ mediaId: mediaId.toUpperCase() })))).toBe('photoTwice');
});

test('any other JSON is refused without a crash', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      for (const body of [value, { type: 'doc', content: [value] }, doc({ type: 'photo', attrs: value })]) {
        expect(postBody.safeParse(body).success).toBe(false);
      }
    }),
    { seed: 20270107 },
  );
});

test('the cover is the chosen photo, or else the first', () => {
  const [first, chosen] = [photo(), photo({ cover: true })];
  expect(coverOf(postBody.parse(doc(first, chosen)))).toEqual(chosen.attrs);
  expect(coverOf(postBody.parse(doc(first, photo())))).toEqual(first.attrs);
});
