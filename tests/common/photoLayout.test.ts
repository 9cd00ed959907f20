import { photoAlignments, photoShapes, photoSizes } from '@porchlight/common/contracts/postBody';
import {
  badgeInsetOf,
  fitCrop,
  photoSpaceOf,
  placePicture,
  placeRow,
  turnedOnce,
  type PhotoToPlace,
} from '@porchlight/common/rules/photoLayout';
import { photosInRow, rowsOf } from '@porchlight/common/rules/photoRows';
import { widthToFetch } from '@porchlight/common/rules/photoSize';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const seeded = { seed: 20270107, numRuns: 1000 };
const TINY = 1e-6;
const phone = photoSpaceOf(390, 844);
const landscape = { width: 4000, height: 3000, cornerRadius: 12, size: 'small', row: 1 } as const;
const boxesOf = (photos: PhotoToPlace[], space = phone) =>
  placeRow(photos, space).photos.map(({ box }) => box);
const rectsOf = (...photos: Partial<PhotoToPlace>[]) =>
  boxesOf(photos.map((photo) => ({ ...landscape, ...photo }))).map(({ left, top, width, height }) =>
    [left, top, width, height].map((side) => Math.round(side) || 0),
  );

const side = fc.oneof(fc.integer({ min: 1, max: 16_383 }), fc.integer({ min: 900, max: 2560 }));
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const plainAttrs = {
  size: fc.constantFrom(...photoSizes),
  cornerRadius: fc.integer({ min: 0, max: 32 }),
  width: side,
  height: side,
};
const anyPhoto = fc.record({
  ...plainAttrs,
  size: fc.constantFrom('small', ...photoSizes),
  row: fc.constant(1),
  shape: fc.constantFrom(null, null, ...photoShapes),
  turn: fc.integer({ min: 0, max: 3 }),
  crop: fc.option(fc.record({ x: between(0, 1), y: between(0, 1), zoom: between(1, 4) })),
  align: fc.option(fc.constantFrom(...photoAlignments)),
  edgeToEdge: fc.boolean(),
});
const anyRow = fc.array(anyPhoto, { minLength: 1, maxLength: 3 });
const anySpace = fc
  .tuple(fc.integer({ min: 320, max: 1200 }), fc.integer({ min: 320, max: 1400 }))
  .map(([width, height]) => photoSpaceOf(width, height));

describe('on a phone 390 points wide', () => {
  test.each([
    [{ size: 'full' }, [0, 0, 350, 263]],
    [{ size: 'medium' }, [44, 0, 263, 197]],
    [{ size: 'small', align: 'left' }, [0, 0, 171, 128]],
    [{ size: 'small', align: 'right', shape: 'tall' }, [179, 0, 171, 228]],
    [{ size: 'full', turn: 1 }, [0, 0, 350, 467]],
    [{ size: 'full', edgeToEdge: true, shape: 'wide' }, [-20, 0, 390, 219]],
  ] as const)('a photo with %o is at %o', (attrs, rect) => expect(rectsOf(attrs)).toEqual([rect]));

  test('one large stands beside two small, on either side', () => {
    const square = { shape: 'square' } as const;
    expect(rectsOf({ ...square, size: 'medium' }, square, square)).toEqual([
      [0, 0, 231, 231],
      [239, 0, 111, 111],
      [239, 119, 111, 111],
    ]);
    expect(rectsOf(square, square, { ...square, size: 'medium' })).toEqual([
      [0, 0, 111, 111],
      [0, 119, 111, 111],
      [119, 0, 231, 231],
    ]);
  });

  test('a portrait beside a panorama keeps a quarter of the column', () => {
    expect(rectsOf({ width: 3, height: 4 }, { width: 5, height: 1 })[0]![2]).toBeGreaterThanOrEqual(88);
  });

  test('a circle is round, and an arch keeps its own corners below', () => {
    const [circle, arch] = boxesOf([
      { ...landscape, shape: 'circle' },
      { ...landscape, shape: 'arch' },
    ]);
    expect(circle).toMatchObject({ width: 190, radius: 95, topRadius: 95 });
    expect(arch).toMatchObject({ width: 152, radius: 12, topRadius: 76 });
  });

  test.each([
    ['a full photo', {}, [350, 263], 1080],
    ['a full square', {}, [350, 350], 1080],
    ['one of three', {}, [111, 83], 480],
    ['one of three at zoom 2', { crop: { x: 0, y: 0, zoom: 2 } }, [111, 83], 720],
    ['a small one, turned', { turn: 1 }, [171, 228], 720],
    ['a full one at zoom 2', { crop: { x: 0, y: 0, zoom: 2 } }, [350, 263], undefined],
    [
      'a little picture at zoom 4',
      { width: 800, height: 600, crop: { x: 0, y: 0, zoom: 4 } },
      [350, 263],
      1080,
    ],
  ])('%s is fetched as sharp as it needs', (_, attrs, [width, height], fetched) => {
    expect(widthToFetch({ width: 2560, height: 1920, ...attrs }, { width, height }, 3)).toBe(fetched);
  });
});

test('in any row nothing overlaps or overflows, the order is kept, and every photo can be seen and captioned', () => {
  fc.assert(
    fc.property(anyRow, anySpace, (row, space) => {
      const { photos, captions, height } = placeRow(row, space);
      const margin = row.length === 1 && row[0]!.edgeToEdge && row[0]!.size === 'full' ? 20 : 0;
      expect(photos.map(({ photo }) => photo)).toEqual(row);
      expect(captions.flatMap((column) => column.photos)).toEqual(row);
      expect(height).toBeLessThanOrEqual(space.maxHeight);
      photos.forEach(({ photo, box }, index) => {
        expect(box.left).toBeGreaterThan(-margin - TINY);
        expect(box.left + box.width).toBeLessThan(space.columnWidth + margin + TINY);
        expect(box.top + box.height).toBeLessThan(height + TINY);
        expect(box.width).toBeGreaterThanOrEqual(70);
        expect(box.height).toBeGreaterThanOrEqual(56);
        if (photo.shape === 'circle') expect(box.width).toBeCloseTo(box.height, 6);
        for (const { box: earlier } of photos.slice(0, index)) {
          const gap = Math.max(
            box.left - earlier.left - earlier.width,
            box.top - earlier.top - earlier.height,
          );
          expect(gap).toBeGreaterThan(8 - TINY);
        }
      });
    }),
    seeded,
  );
});

test('any picture, however it is cropped and turned, fills its box and is not stretched', () => {
  fc.assert(
    fc.property(anyRow, anySpace, (row, space) => {
      for (const { photo, box } of placeRow(row, space).photos) {
        const { left, top, width, height, degrees } = placePicture(photo, box);
        expect(width / height / (photo.width / photo.height)).toBeCloseTo(1, 9);
        const [across, down] = degrees % 180 ? [height, width] : [width, height];
        expect(Math.abs(left + (width - box.width) / 2)).toBeLessThan((across - box.width) / 2 + TINY);
        expect(Math.abs(top + (height - box.height) / 2)).toBeLessThan((down - box.height) / 2 + TINY);
      }
    }),
    seeded,
  );
});

test('a turn keeps the same corner of the picture in view', () => {
  const square = { width: 100, height: 100 };
  const topLeft = { crop: { x: 0.25, y: 0.25, zoom: 2 } };
  expect(fitCrop({ ...square, ...turnedOnce(topLeft) }, square).crop).toEqual({ x: 0.75, y: 0.25, zoom: 2 });
  expect(turnedOnce(turnedOnce(turnedOnce(turnedOnce(topLeft))))).toEqual({ ...topLeft, turn: null });
});

test("a badge's corner lies inside any curve", () => {
  for (let radius = 9; radius < 600; radius += 1)
    expect(Math.SQRT2 * (radius - badgeInsetOf(radius))).toBeLessThan(radius);
});

/** The rule of release 1.1.0, which knew only sizes and corners. */
function placeAsReleased(photos, { columnWidth, maxHeight }) {
  const lines = [];
  for (const photo of photos) {
    const last = lines.at(-1);
    if (photo.size === 'small' && last?.length === 1 && last[0].size === 'small') last.push(photo);
    else lines.push([photo]);
  }
  const alone = { small: (columnWidth - 8) / 2, medium: columnWidth * 0.75, full: columnWidth };
  return lines.map((line) => {
    const shapes = line.reduce((sum, photo) => sum + photo.width / photo.height, 0);
    const height = Math.min(line.reduce((sum, { size }) => sum + alone[size], 0) / shapes, maxHeight);
    let left = (columnWidth - height * shapes - 8 * (line.length - 1)) / 2;
    return line.map((photo) => {
      const width = (height * photo.width) / photo.height;
      const radius = Math.min(photo.cornerRadius, width / 2, height / 2);
      const box = { left, top: 0, width, height, radius, topRadius: radius };
      left += width + 8;
      return Object.fromEntries(Object.entries(box).map(([name, value]) => [name, expect.closeTo(value, 8)]));
    });
  });
}

test('posts and drafts from 1.1.0 are placed exactly as they were, also once the editor has spelt out the rest', () => {
  const unset = { row: null, shape: null, crop: null, turn: null, align: null, edgeToEdge: null };
  fc.assert(
    fc.property(
      fc.array(fc.record(plainAttrs)),
      fc.constantFrom({}, unset),
      anySpace,
      (photos, rest, space) => {
        const rows = rowsOf(
          photos.map((attrs) => ({ type: 'photo', attrs: { mediaId: '', ...attrs, ...rest } })),
        );
        expect(rows.map((row) => boxesOf(photosInRow(row), space))).toEqual(placeAsReleased(photos, space));
      },
    ),
    seeded,
  );
});
