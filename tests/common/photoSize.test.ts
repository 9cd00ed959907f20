import { needsShrinking, storedSizeOf } from '@porchlight/common/rules/photoSize';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['a camera photo', [4032, 3024], [2560, 1920]],
  ['a long screenshot', [1080, 14_000], [615, 7982]],
  ['a panorama', [16_000, 4000], [4434, 1108]],
  ['a small panorama', [3000, 600], [3000, 600]],
  ['a strip too long for WebP', [2, 60_000], [1, 16_383]],
])('%s is bounded by its area', (_, [width, height], stored) => {
  expect(Object.values(storedSizeOf({ width, height }))).toEqual(stored);
});

test('what a device has shrunk, the server leaves as it is', () => {
  const side = fc.integer({ min: 1, max: 65_000 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (size) => !needsShrinking(storedSizeOf(size))),
    { seed: 20270107 },
  );
});
