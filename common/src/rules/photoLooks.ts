import type { PhotoSize } from '../contracts/postBody';
import { intoLines } from './photoLayout';

/** Each restyles all the photos of a post. `lead` is the first photo's size, and `rest` the others'. */
export const photoLooks = {
  fullSquare: { lead: 'full', rest: 'full', cornerRadius: 0 },
  softPairs: { lead: 'small', rest: 'small', cornerRadius: 16 },
  leadThenPairs: { lead: 'full', rest: 'small', cornerRadius: 8 },
  roundPrints: { lead: 'medium', rest: 'medium', cornerRadius: 28 },
} satisfies Record<string, { lead: PhotoSize; rest: PhotoSize; cornerRadius: number }>;

export type PhotoLook = keyof typeof photoLooks;

/** The size of each photo among these blocks, in order. One left without a partner is medium. */
export function sizesInLook(look: PhotoLook, blocks: readonly ('photo' | 'text')[]): PhotoSize[] {
  const { lead, rest } = photoLooks[look];
  const first = blocks.indexOf('photo');
  const sizes = blocks.map((block, index) => (block === 'text' ? undefined : index === first ? lead : rest));
  return intoLines(sizes, (size) => size === 'small').flatMap((line) =>
    line.flatMap((size) => (size === 'small' && line.length === 1 ? 'medium' : (size ?? []))),
  );
}
