import { photoSizes } from '@porchlight/common/contracts/postBody';
import {
  intoLines,
  photoLooks,
  photoSpaceOf,
  placeLine,
  sizesInLook,
  type PhotoLook,
  type PhotoToPlace,
} from '@porchlight/common/rules/photoLayout';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const seeded = { seed: 20270107, numRuns: 300 };
const phone = photoSpaceOf(390, 844);
const landscape = { width: 4000, height: 3000, cornerRadius: 12 };
const boxesOf = (photos: PhotoToPlace[], space = phone) => placeLine(photos, space).map(({ box }) => box);

const side = fc.integer({ min: 1, max: 2560 });
const anyPhoto = fc.record({
  size: fc.constantFrom(...photoSizes),
  cornerRadius: fc.integer({ min: 0, max: 32 }),
  width: side,
  height: side,
});
const anySpace = fc
  .tuple(fc.integer({ min: 280, max: 600 }), fc.integer({ min: 320, max: 1400 }))
  .map(([width, height]) => photoSpaceOf(width, height));
const linesOf = (photos: PhotoToPlace[]) => intoLines(photos, ({ size }) => size === 'small');

describe('on a phone 390 points wide', () => {
  test.each([
    ['full', 0, 350],
    ['medium', 43.75, 262.5],
    ['small', 89.5, 171],
  ] as const)('a %s photo starts at %d and is %d wide', (size, left, width) => {
    const [box] = boxesOf([{ ...landscape, size }]);
    expect(box).toEqual({
      left: expect.closeTo(left),
      width: expect.closeTo(width),
      height: expect.closeTo(width * 0.75),
      radius: 12,
    });
  });

  test('a wide and a square small photo share the line two to one', () => {
    const wide = { size: 'small', cornerRadius: 0, width: 200, height: 100 } as const;
    expect(boxesOf([wide, { ...wide, width: 100 }])).toEqual([
      { left: 0, width: 228, height: 114, radius: 0 },
      { left: 236, width: 114, height: 114, radius: 0 },
    ]);
  });

  test('a long screenshot is narrowed until it fits the screen', () => {
    expect(boxesOf([{ size: 'full', cornerRadius: 32, width: 100, height: 1800 }])).toEqual([
      { left: 156, width: 38, height: 684, radius: 19 },
    ]);
  });
});

test('any photos keep their shape, stay in the column and on the screen, and are centred', () => {
  fc.assert(
    fc.property(fc.array(anyPhoto), anySpace, (photos, space) => {
      for (const line of linesOf(photos)) {
        const placed = placeLine(line, space);
        for (const { photo, box } of placed) {
          expect(box.width / box.height / (photo.width / photo.height)).toBeCloseTo(1, 9);
          expect(box.height).toBeLessThanOrEqual(space.maxHeight);
          expect(box.left).toBeGreaterThan(-1e-9);
          expect(box.radius).toBe(Math.min(photo.cornerRadius, Math.min(box.width, box.height) / 2));
        }
        const last = placed.at(-1)!.box;
        expect(space.columnWidth - last.left - last.width).toBeCloseTo(placed[0]!.box.left, 6);
      }
    }),
    seeded,
  );
});

test('a pair has one height, an 8-point gap, and fills the column unless it is too tall', () => {
  fc.assert(
    fc.property(anyPhoto, anyPhoto, anySpace, (one, other, space) => {
      const [left, right] = boxesOf(
        [
          { ...one, size: 'small' },
          { ...other, size: 'small' },
        ],
        space,
      );
      expect(left!.height).toBe(right!.height);
      expect(right!.left - left!.left - left!.width).toBeCloseTo(8, 6);
      if (left!.height < space.maxHeight) expect(left!.left).toBeCloseTo(0, 6);
    }),
    seeded,
  );
});

test('lines keep the order, pair only small photos, and never leave two neighbours unpaired', () => {
  fc.assert(
    fc.property(fc.array(anyPhoto, { maxLength: 100, size: 'max' }), (photos) => {
      const lines = linesOf(photos);
      expect(lines.flat()).toEqual(photos);
      const pattern = lines.map((line) => `[${line.map(({ size }) => size[0]).join('')}]`).join('');
      expect(pattern).toMatch(/^(\[(f|m|s|ss)\])*$/);
      expect(pattern).not.toContain('[s][s');
    }),
    seeded,
  );
});

test('one lead photo, then pairs', () => {
  const blocks = ['text', 'photo', 'photo', 'photo', 'photo', 'text', 'photo', 'photo'] as const;
  expect(sizesInLook('leadThenPairs', blocks)).toEqual([
    'full',
    'small',
    'small',
    'medium',
    'small',
    'small',
  ]);
});

test('every look sizes every photo, and leaves no small one alone', () => {
  const anyLook = fc.constantFrom(...(Object.keys(photoLooks) as PhotoLook[]));
  fc.assert(
    fc.property(anyLook, fc.array(fc.constantFrom('photo', 'text')), (look, blocks) => {
      const sizes = sizesInLook(look, blocks);
      expect(sizes).toHaveLength(blocks.filter((block) => block === 'photo').length);
      const page = blocks.map((block) => (block === 'text' ? 't' : sizes.shift()![0])).join('');
      expect(page.replaceAll('ss', '')).not.toContain('s');
    }),
    seeded,
  );
});
