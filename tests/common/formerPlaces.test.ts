import { photosInRow, removePhotos, restorePhotos, rowsOf } from '@porchlight/common/rules/photoRows';
import { formerPlaces } from '@porchlight/frontend/src/screens/editor/publish/sendDraft';
import { expect, test } from 'vitest';
import { bodyOf, paragraph, photoNode } from '../support/posts';

/** A digit is a photo, and a letter a paragraph. */
const body = (blocks: string) =>
  bodyOf(...[...blocks].map((name) => (/\d/.test(name) ? photoNode(name) : paragraph(name))));

test.each([
  ['a1b', 'ab', '1', 'a1b'],
  ['1ab', 'xab', '1', 'x1ab'],
  ['ab1', 'abx', '1', 'ab1x'],
  ['a1b', 'xyAb', '1', 'xyA1b'],
  ['ab1c', 'xaBC', '1', 'xaB1C'],
  ['a123b4', 'ab', '134', 'a13b4'],
  ['a12b', 'b1a', '2', 'b12a'],
  ['ab1c', '', '1', '1'],
])('with %s edited into %s, photos %s come back as %s', (published, draft, photos, expected) => {
  const blocks = [...draft];
  for (const { attrs, index } of formerPlaces(body(published), body(draft), [...photos]))
    blocks.splice(index, 0, attrs.mediaId);
  expect(blocks.join('')).toBe(expected);
});

test.each(['1', '2', '3', '12', '23', '13', '123'])('photos %s come back into their row', (photos) => {
  const published = bodyOf(
    paragraph('a'),
    ...[...'123'].map((id) => photoNode(id, { size: 'small', row: 1 })),
    paragraph('b'),
  );
  const content = removePhotos(published.content, [...photos]);
  const restored = restorePhotos(content, formerPlaces(published, { ...published, content }, [...photos]));
  const rows = rowsOf(restored).map((row) =>
    photosInRow(row)
      .map(({ mediaId }) => mediaId)
      .join(''),
  );
  expect(rows).toEqual(['', '123', '']);
});
