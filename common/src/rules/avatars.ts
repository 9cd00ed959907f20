import { colord } from 'colord';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { isBlank, truncate } from '../contracts/fields';
import { coverColours } from '../contracts/groups';

/** Each step lands as far as it can from the hues before it. */
const GOLDEN_ANGLE = 137.508;

/** The cover colours, then further hues that are dark enough for white text. */
export const avatarColour = (index: number): string =>
  coverColours[index] ?? colord({ h: (index * GOLDEN_ANGLE) % 360, s: 70, l: 27 }).toHex();

export function initialOf(name: string): string {
  const first = Array.from(splitGraphemes(name)).find((character) => !isBlank(character)) ?? '';
  // The capital of ß is two letters.
  return truncate(first.toUpperCase(), 1);
}
