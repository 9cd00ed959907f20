import {
  AA_CONTRAST,
  contrastOf,
  derivePalette,
  madeReadable,
  readHex,
  unreadableInks,
} from '@porchlight/common/rules/palette';
import { appLooks, blogLooks } from '@porchlight/common/themes/builtIn';
import { darkPalette, lightPalette } from '@porchlight/frontend/src/theme/palettes';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const pairs = [
  ...['text', 'muted', 'accent', 'danger', 'good'].flatMap((ink) => [
    [ink, 'ground'],
    [ink, 'fill'],
  ]),
  ...['accent', 'danger', 'good'].flatMap((tone) =>
    [tone, 'text', 'muted'].map((ink) => [ink, `${tone}Wash`]),
  ),
  ['onAccent', 'accent'],
];
const poorPairsOf = (palette) =>
  pairs.filter(([ink, ground]) => contrastOf(palette[ink], palette[ground]) < AA_CONTRAST);

const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);
const anyColours = fc.record({ bg: colour, text: colour, accent: colour });

test.each(Object.entries({ ...blogLooks, ...appLooks }))('%s reads at AA contrast', (_, { colours }) => {
  expect(unreadableInks(colours)).toEqual([]);
  expect(poorPairsOf(derivePalette(colours))).toEqual([]);
});

test('the hand-picked light and dark shades read at AA contrast', () => {
  expect([lightPalette, darkPalette].flatMap(poorPairsOf)).toEqual([]);
});

test('no two blog themes share a background, or their type and corners', () => {
  const looks = Object.values(blogLooks);
  expect(looks.length).toBeGreaterThanOrEqual(8);
  expect(new Set(looks.map(({ colours }) => colours.bg)).size).toBe(looks.length);
  expect(new Set(looks.map(({ font, cornerStyle }) => font + cornerStyle)).size).toBe(looks.length);
  expect(new Set(looks.map(({ font }) => font)).size).toBeGreaterThanOrEqual(5);
});

test('one tap makes any three colours readable, and changes only what was not', () => {
  fc.assert(
    fc.property(anyColours, (colours) => {
      const fixed = madeReadable(colours);
      expect(unreadableInks(fixed)).toEqual([]);
      expect(Object.keys(fixed).filter((part) => fixed[part] !== colours[part])).toEqual(
        unreadableInks(colours),
      );
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('the app stays readable in any custom theme, even one saved without the fix', () => {
  fc.assert(
    fc.property(anyColours, (colours) => {
      expect(poorPairsOf(derivePalette(colours))).toEqual([]);
    }),
    { seed: 8, numRuns: 300 },
  );
});

test.each([
  ['#b25400', '#B25400'],
  [' B25400\n', '#B25400'],
  ['#fA0', '#FFAA00'],
  ['＃ｂ２５４００', '#B25400'],
  ['#B2540', undefined],
  ['orange', undefined],
  ['', undefined],
])('the hex code %j reads as %s', (typed, read) => {
  expect(readHex(typed)).toBe(read);
});

test('text that was fixed stands out from muted text', () => {
  const { text, muted } = derivePalette(madeReadable({ bg: '#102030', text: '#2B2118', accent: '#B25400' }));
  expect(contrastOf(text, muted)).toBeGreaterThan(1.5);
});
