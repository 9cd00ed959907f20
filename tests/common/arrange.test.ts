import { photoShapes, photoSizes, type BodyBlock } from '@porchlight/common/contracts/postBody';
import { joinRow, movePhoto, moveRow, rowsOf } from '@porchlight/common/rules/photoRows';
import { applyLayout, postLayouts } from '@porchlight/common/rules/postLayouts';
import {
  itemAt,
  layOutBoard,
  targetAt,
  type DropTarget,
  type ItemId,
} from '@porchlight/frontend/src/screens/editor/arrange/boardLayout';
import { moveTo, targetOf } from '@porchlight/frontend/src/screens/editor/arrange/moves';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paragraph, photoNode } from '../support/posts';

/** Each word is a row: a capital is a paragraph, and each small letter a photo. */
const blocks = 'T abc de U f'
  .split(' ')
  .flatMap<BodyBlock>((word, row) =>
    /[A-Z]/.test(word)
      ? paragraph(word)
      : [...word].map((id) => photoNode(id, { row, size: word[1] ? 'small' : 'full', width: 3, height: 4 })),
  );
const rows = rowsOf(blocks);
const board = layOutBoard(rows, 300);

function after(id: ItemId, target: DropTarget | undefined) {
  if (!target) return 'nothing';
  const { type, mediaId, besideId, side, index, gap } = moveTo(rows, id, target).command as any;
  const moved =
    type === 'joinRow'
      ? joinRow(blocks, mediaId, besideId, side)
      : type === 'moveRow'
        ? moveRow(blocks, index, gap)
        : movePhoto(blocks, mediaId, gap);
  return rowsOf(moved)
    .map((row: any) => row.photos?.map((photo: any) => photo.mediaId).join('') ?? row.content[0].text)
    .join(' ');
}

test.each([
  ['b', 'earlier', 'T bac de U f'],
  ['a', 'earlier', 'T a bc de U f'],
  ['b', 'later', 'T acb de U f'],
  ['e', 'later', 'T abc d e U f'],
  ['f', 'earlier', 'T abc de f U'],
  ['f', 'later', 'nothing'],
  ['a', 'joinBelow', 'T bc ade U f'],
  ['d', 'joinAbove', 'nothing'],
  ['b', 'leaveRow', 'T ac b de U f'],
  ['f', 'toTop', 'f T abc de U'],
  ['a', 'toEnd', 'T bc de U f a'],
  [0, 'earlier', 'nothing'],
  [0, 'later', 'abc T de U f'],
  [2, 'toTop', 'de T abc U f'],
] as const)('by button, %s %s gives %s', (id, name, result) => {
  expect(after(id, targetOf(rows, id, name))).toBe(result);
});

test.each([
  ['between two photos', 'f', 2, 150, 0.5, 'T abc dfe U'],
  ["past a row's end", 'a', 2, 340, 0.5, 'T bc dea U f'],
  ['beside a lone photo', 'd', 4, 20, 0.5, 'T abc e U df'],
  ["on a row's edge", 'f', 2, 150, 0.02, 'T abc f de U'],
  ['on a full row', 'f', 1, 150, 0.4, 'T f abc de U'],
  ['along its own row', 'a', 1, 280, 0.5, 'T bca de U f'],
  ['where it was', 'b', 1, 150, 0.5, 'nothing'],
  ['above the post', 'e', 0, 150, -5, 'e T abc d U f'],
  ['below the post', 0, 4, 150, 5, 'abc de U f T'],
  ['a row on a row', 4, 2, 150, 0.4, 'T abc f de U'],
] as const)('a drop %s', (_, id, index, x, share, result) => {
  const { top, height } = board.rows[index]!;
  expect(after(id, targetAt(board, id, { x, y: top + height * share }))).toBe(result);
});

test('whatever the shapes, each photo has a place of its own on the board that a finger can take', () => {
  const side = fc.integer({ min: 200, max: 4000 });
  const attrs = fc.record({
    width: side,
    height: side,
    size: fc.constantFrom(...photoSizes),
    shape: fc.option(fc.constantFrom(...photoShapes), { freq: 2 }),
    edgeToEdge: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(attrs, { maxLength: 9 }),
      fc.constantFrom(...postLayouts),
      fc.integer({ min: 256, max: 536 }),
      (photos, layout, width) => {
        const laidOut = applyLayout(
          photos.map((each, index) => photoNode(String(index), each)),
          layout,
        );
        const placed = layOutBoard(rowsOf(laidOut), width);
        for (const { top, height, tiles } of placed.rows) {
          for (const { photo, box } of tiles) {
            expect(Math.min(box.width, box.height)).toBeGreaterThan(43.9);
            expect(
              Math.min(box.left, width - box.left - box.width, height - box.top - box.height),
            ).toBeGreaterThan(-0.01);
            expect(itemAt(placed, { x: box.left + box.width / 2, y: top + box.top + box.height / 2 })).toBe(
              photo.mediaId,
            );
          }
        }
      },
    ),
    { seed: 20270107 },
  );
});
