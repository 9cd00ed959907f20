import { photoSizes, type BodyBlock } from '@porchlight/common/contracts/postBody';
import {
  changePhotos,
  closeUp,
  joinRow,
  leaveRow,
  movePhoto,
  moveRow,
  photosInRow,
  removePhotos,
  rowsOf,
  stepPhoto,
} from '@porchlight/common/rules/photoRows';
import { applyLayout, postLayouts } from '@porchlight/common/rules/postLayouts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const seeded = { seed: 20270108, numRuns: 200 };
const signs = { small: '', medium: '+', full: '!' };
const text: BodyBlock = { type: 'paragraph' };

/** A word is a row and a letter a small photo; `+` makes it medium and `!` full. `_` is a paragraph. */
const page = (rows: string, numbered = true): BodyBlock[] =>
  rows.split(' ').flatMap<BodyBlock>((word, row) =>
    word === '_'
      ? text
      : Array.from(word.matchAll(/(\w)(\W?)/g), ([, mediaId, sign]) => {
          const size = photoSizes.find((each) => signs[each] === sign)!;
          return { type: 'photo', attrs: { mediaId, size, cornerRadius: 8, ...(numbered && { row }) } };
        }),
  );
const drawn = (blocks: BodyBlock[]) =>
  rowsOf(blocks)
    .map(
      (row) =>
        photosInRow(row)
          .map(({ mediaId, size }) => mediaId + signs[size])
          .join('') || '_',
    )
    .join(' ');
const resize = (ids: string, size) => (blocks) => changePhotos(blocks, [...ids], { size });

test.each<[string, string, (blocks: BodyBlock[]) => BodyBlock[], string]>([
  ['removing one of a pair', 'ab', (all) => removePhotos(all, ['a']), 'b!'],
  ['removing from a mosaic', 'a+bc', (all) => removePhotos(all, ['c']), 'ab'],
  ['leaving from the front', 'abc', (all) => leaveRow(all, 'a'), 'a! bc'],
  ['leaving from the middle', 'abc', (all) => leaveRow(all, 'b'), 'ac b!'],
  ['joining from afar', 'a! _ bc', (all) => joinRow(all, 'c', 'a', 'before'), 'ca _ b!'],
  ['joining a full row', 'abc d!', (all) => joinRow(all, 'd', 'c', 'after'), 'abc d!'],
  ['trading places in a mosaic', 'a+bc', (all) => stepPhoto(all, 'b', -1), 'b+ac'],
  ['stepping out of a row', 'abc _', (all) => stepPhoto(all, 'c', 1), 'ab c! _'],
  ['stepping past a row', 'abc d+', (all) => stepPhoto(all, 'd', -1), 'd+ abc'],
  ['moving a photo to the top', '_ abc', (all) => movePhoto(all, 'c', 0), 'c! _ ab'],
  ['moving a paragraph down', '_ ab c!', (all) => moveRow(all, 0, 2), 'ab _ c!'],
  ['enlarging one of a pair', 'ab', resize('a', 'medium'), 'a+ b!'],
  ['enlarging the last of three', 'abc', resize('c', 'medium'), 'abc+'],
  ['shrinking the large one', 'a+bc', resize('a', 'small'), 'abc'],
  ['shrinking beside a small one', 'a b!', resize('b', 'small'), 'ab'],
  ['shrinking several', 'a! b! c! d!', resize('abcd', 'small'), 'ab cd'],
  ['enlarging a whole row', 'abc', resize('abc', 'full'), 'a! b! c!'],
  ['typing inside a row', 'abc', (all) => closeUp(all, all.toSpliced(1, 0, text)), 'a! _ bc'],
])('%s: %s', (_, before, edit, after) => expect(drawn(edit(page(before)))).toBe(after));

test('in a post without row numbers, an edit leaves the other pairs as they are', () => {
  const before = page('ab cd e _ f', false);
  expect(closeUp(before, before)).toEqual(before);
  expect(drawn(removePhotos(before, ['a']))).toBe('b! cd e _ f');
  expect(removePhotos(before, ['a']).slice(1)).toEqual(before.slice(2));
  expect(drawn(moveRow(before, 2, 0))).toBe('e ab cd _ f');
});

test('no run of edits loses a photo, strands a small one or shares a row number', () => {
  const [id, place] = [fc.constantFrom(...'abcdefghi'), fc.nat(8)];
  const anyEdit = fc.oneof(
    fc.tuple(fc.constant(joinRow), id, id, fc.constantFrom('before', 'after')),
    fc.tuple(fc.constant(leaveRow), id),
    fc.tuple(fc.constant(movePhoto), id, place),
    fc.tuple(fc.constant(moveRow), place, place),
    fc.tuple(fc.constant(stepPhoto), id, fc.constantFrom(-1, 1)),
    fc.tuple(fc.constant(changePhotos), fc.array(id), fc.record({ size: fc.constantFrom('medium', 'full') })),
    fc.tuple(fc.constant(applyLayout), fc.constantFrom(...postLayouts), fc.array(id)),
  );
  fc.assert(
    fc.property(fc.boolean(), fc.array(anyEdit), (numbered, edits) => {
      const start = page('ab c! _ de fg _ hi', numbered);
      const blocks = edits.reduce((all, [edit, ...rest]) => edit(all, ...rest), start);
      expect(drawn(blocks).match(/\w/g)!.sort().join('')).toBe('__abcdefghi');
      expect(drawn(blocks)).not.toMatch(/(^| )[a-i]( |$)/);
      const numbers = rowsOf(blocks).flatMap((row) => photosInRow(row)[0]?.row ?? []);
      expect(new Set(numbers.filter((row) => row >= 0)).size).toBe(numbers.length);
    }),
    seeded,
  );
});

const picked = (ratios: (number | null)[]): BodyBlock[] =>
  ratios.map((ratio, index) => {
    const attrs = { mediaId: (index + 10).toString(36), size: 'full', cornerRadius: index } as const;
    return ratio ? { type: 'photo', attrs: { ...attrs, width: 1200 * ratio, height: 1200 } } : text;
  });

test.each([
  ['pairs', 'ab cd e! fg'],
  ['grid', 'ab cd efg'],
  ['oneByOne', 'a! b! c! d! e! f! g!'],
  ['magazine', 'a! bcd+ e! fg'],
] as const)('%s gives %s', (layout, rows) => {
  expect(drawn(applyLayout(picked([1.5, 1.33, 1.33, 0.75, 4, 0.75, 0.75]), layout))).toBe(rows);
});

const shapesOf = (blocks) => blocks.map(({ attrs }) => attrs.shape ?? '-').join(' ');

test('a layout for a selection leaves the rest, and the squares of a grid go with it', () => {
  const grid = applyLayout(page('a+ b! c! de'), 'grid', [...'bcd']);
  expect([drawn(grid), shapesOf(grid)]).toEqual(['a+ bcd e!', '- square square square -']);
  expect(shapesOf(applyLayout(grid, 'pairs'))).toBe('- - - - -');
});

test('trying layouts costs no shape that the writer chose', () => {
  const shaped = (blocks, shapes) =>
    Object.keys(shapes).reduce((all, id) => changePhotos(all, [id], { shape: shapes[id] }), blocks);
  const chosen = shaped(page('a! b! c! d!'), { a: 'square', b: 'arch', c: 'circle' });
  expect(shapesOf(applyLayout(chosen, 'magazine'))).toBe('square arch circle -');
  const grid = applyLayout(applyLayout(chosen, 'grid'), 'grid');
  expect(shapesOf(grid)).toBe('square square circle square');
  expect(shapesOf(applyLayout(grid, 'pairs'))).toBe('square arch circle -');
  const rechosen = shaped(shaped(grid, { b: 'tall', d: 'wide' }), { d: 'square' });
  expect(shapesOf(applyLayout(rechosen, 'oneByOne'))).toBe('square tall circle square');
});

test('every layout keeps the order, the text and the corners, and strands nothing', () => {
  const anyRatios = fc.array(fc.constantFrom(null, 0.1, 0.56, 0.75, 1, 1.33, 1.78, 6), {
    maxLength: 26,
    size: 'max',
  });
  const kept = (blocks) => blocks.map(({ attrs }) => attrs && [attrs.mediaId, attrs.cornerRadius]);
  fc.assert(
    fc.property(fc.constantFrom(...postLayouts), anyRatios, (layout, ratios) => {
      const blocks = applyLayout(picked(ratios), layout);
      expect(kept(blocks)).toEqual(kept(picked(ratios)));
      expect(drawn(blocks)).not.toMatch(/(^| )[a-z]( |$)/);
    }),
    seeded,
  );
});
