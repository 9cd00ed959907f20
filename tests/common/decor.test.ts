import { decor } from '@porchlight/common/contracts/look';
import { photoShapes } from '@porchlight/common/contracts/postBody';
import { AA_CONTRAST, contrastOf, derivePalette } from '@porchlight/common/rules/palette';
import { photoSpaceOf, placeRow } from '@porchlight/common/rules/photoLayout';
import { blogLooks } from '@porchlight/common/themes/builtIn';
import { coverShade, openingOf } from '@porchlight/common/themes/decor';
import { framePhoto } from '@porchlight/common/themes/frames';
import { expect, test } from 'vitest';
import { bodyOf, paragraph, photoNode } from '../support/posts';

const space = photoSpaceOf(390, 844);

test('any two ready-made themes differ in at least three things besides colour and font', () => {
  const all = Object.values(blogLooks).map((look) => Object.values(look.decor));
  for (const [index, one] of all.entries()) {
    for (const other of all.slice(index + 1))
      expect(one.filter((choice, part) => choice !== other[part]).length).toBeGreaterThanOrEqual(3);
  }
});

test('white words read at AA over a cover that is all white', () => {
  const grey = Math.ceil(255 * (1 - coverShade.opacity));
  expect(contrastOf('#FFFFFF', `rgb(${grey},${grey},${grey})`)).toBeGreaterThanOrEqual(AA_CONTRAST);
});

test.each(decor.shape.frame.options)(
  "the frame '%s' stays in its box, and keeps the photo's radius and shape",
  (frame) => {
    const palette = derivePalette(blogLooks.sunrise.colours);
    for (const shape of photoShapes) {
      for (const cornerRadius of [0, 7, 32]) {
        const [{ box }] = placeRow([{ size: 'small', cornerRadius, shape }], space).photos;
        const { picture, under } = framePhoto(box, frame, palette);
        expect(picture.radius).toBeCloseTo(shape === 'circle' ? picture.width / 2 : cornerRadius);
        for (const layer of [picture, ...under]) {
          expect(
            Math.min(
              layer.left,
              layer.top,
              box.width - layer.left - layer.width,
              box.height - layer.top - layer.height,
            ),
          ).toBeGreaterThan(-0.01);
          if (shape === 'circle' || shape === 'arch') expect(layer.topRadius).toBeCloseTo(layer.width / 2);
          else
            expect(layer.radius).toBeCloseTo(
              cornerRadius && cornerRadius + (layer.width - picture.width) / 2,
            );
        }
      }
    }
  },
);

test('a post opens on its chosen cover, and never unasked on the photo just below', () => {
  const opensOn = (...blocks) => openingOf(blogLooks.sunrise, bodyOf(...blocks), space).cover?.photo.mediaId;
  expect(opensOn(paragraph('Hi'), photoNode('a'))).toBeUndefined();
  expect(opensOn(photoNode('a', { cover: true }))).toBe('a');
  expect(opensOn(paragraph('Hi'), paragraph('So'), photoNode('a'), photoNode('b'))).toBe('a');
  expect(opensOn(paragraph('Hi'), photoNode('a'), photoNode('b'))).toBe('b');
  expect(opensOn(photoNode('a'), photoNode('b'))).toBe('b');
  expect(
    openingOf({ ...blogLooks.sunrise, decor: undefined }, bodyOf(photoNode('a', { cover: true })), space),
  ).toEqual({ kind: 'plain' });
});
