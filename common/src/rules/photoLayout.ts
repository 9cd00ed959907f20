import type { PhotoAttrs, PhotoSize, PostBody, TextBlock } from '../contracts/postBody';
import { postSpacing } from './postType';

export const PHOTO_GAP = 8;

const MEDIUM_SHARE = 0.75;
/** The part of a screen's height that its bars and header take. */
const BARS_HEIGHT = 160;
const MIN_HEIGHT = 240;

/** The room that photos have, in points. */
export interface PhotoSpace {
  columnWidth: number;
  maxHeight: number;
}

/** `width` and `height` are the picture's own, and only their ratio counts. */
export interface PhotoToPlace {
  size: PhotoSize;
  cornerRadius: number;
  width: number;
  height: number;
}

/** Where a photo is drawn, in points. `left` is measured from the text column's edge. */
export interface PhotoBox {
  left: number;
  width: number;
  height: number;
  radius: number;
}

/** `screenWidth` is the width that the screen draws in, margins included; `screenHeight` is the window's. */
export const photoSpaceOf = (screenWidth: number, screenHeight: number): PhotoSpace => ({
  columnWidth: screenWidth - 2 * postSpacing.margin,
  maxHeight: Math.max(MIN_HEIGHT, screenHeight - BARS_HEIGHT),
});

/** A photo that the device cannot decode takes a camera's usual shape until the server has measured it. */
export const withShape = (photo: PhotoAttrs): PhotoAttrs & PhotoToPlace =>
  photo.width && photo.height
    ? { ...photo, width: photo.width, height: photo.height }
    : { ...photo, width: 4, height: 3 };

/** Puts blocks on lines: each has its own, except that two small photos in a row share one. */
export function intoLines<Block>(
  blocks: readonly Block[],
  isSmallPhoto: (block: Block) => boolean,
): Block[][] {
  const lines: Block[][] = [];
  let waiting: Block[] | undefined;
  for (const block of blocks) {
    const small = isSmallPhoto(block);
    if (small && waiting) {
      waiting.push(block);
      waiting = undefined;
    } else {
      lines.push([block]);
      waiting = small ? lines.at(-1) : undefined;
    }
  }
  return lines;
}

export type BodyRow = TextBlock | { type: 'photos'; photos: PhotoAttrs[] };

/** A body from top to bottom, with its photos gathered into lines of one or two. */
export const rowsOf = (body: PostBody): BodyRow[] =>
  intoLines(body.content, (block) => block.type === 'photo' && block.attrs.size === 'small').map(
    (line) =>
      line.find((block) => block.type !== 'photo') ?? {
        type: 'photos',
        photos: line.flatMap((block) => (block.type === 'photo' ? [block.attrs] : [])),
      },
  );

function widthAlone(size: PhotoSize, columnWidth: number): number {
  if (size === 'small') return (columnWidth - PHOTO_GAP) / 2;
  return size === 'medium' ? columnWidth * MEDIUM_SHARE : columnWidth;
}

/** Places one line's photos at equal height, centred, and neither cropped nor stretched. */
export function placeLine<Photo extends PhotoToPlace>(
  photos: readonly Photo[],
  { columnWidth, maxHeight }: PhotoSpace,
): { photo: Photo; box: PhotoBox }[] {
  const shapes = photos.reduce((sum, photo) => sum + photo.width / photo.height, 0);
  const room = photos.reduce((sum, photo) => sum + widthAlone(photo.size, columnWidth), 0);
  const height = Math.min(room / shapes, maxHeight);
  let left = (columnWidth - height * shapes - PHOTO_GAP * (photos.length - 1)) / 2;
  return photos.map((photo) => {
    const width = (height * photo.width) / photo.height;
    const box = { left, width, height, radius: Math.min(photo.cornerRadius, width / 2, height / 2) };
    left += width + PHOTO_GAP;
    return { photo, box };
  });
}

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
