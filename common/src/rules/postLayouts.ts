import type { BodyBlock, PhotoAttrs, PhotoSize } from '../contracts/postBody';
import { photoSpaceOf, placeRow, ratioOf } from './photoLayout';
import { blocksOf, formRow, photosInRow, rowsOf, splitRow, type BodyRow } from './photoRows';

export const postLayouts = ['magazine', 'pairs', 'grid', 'oneByOne'] as const;
export type PostLayout = (typeof postLayouts)[number];

const rowSizes = {
  one: ['full'],
  two: ['small', 'small'],
  three: ['small', 'small', 'small'],
  largeFirst: ['medium', 'small', 'small'],
  largeLast: ['small', 'small', 'medium'],
} satisfies Record<string, PhotoSize[]>;

type RowKind = keyof typeof rowSizes;

const rowKinds = Object.keys(rowSizes) as RowKind[];
const times = (count: number, kind: RowKind): RowKind[] => Array<RowKind>(count).fill(kind);
const isMosaic = (kind?: RowKind): boolean => kind === 'largeFirst' || kind === 'largeLast';

/** A layout is stored in the post, so it is judged on one usual phone, whoever asks for it. */
const phone = photoSpaceOf(390, 844);
/** In column widths. */
const GOOD_HEIGHT = { least: 0.3, most: 0.85 };
const PANORAMA_RATIO = 1.9;

/** How badly a kind of row suits these photos: by what it crops, by a shrunken panorama, and by its height. */
function misfitOf(photos: PhotoAttrs[], kind: RowKind): number {
  const placed = placeRow(formRow(photos, rowSizes[kind]).flatMap(photosInRow), phone);
  const height = placed.height / phone.columnWidth;
  let misfit = 2 * Math.max(0, height - GOOD_HEIGHT.most);
  if (kind === 'one') return misfit + 0.2;
  for (const { photo, box } of placed.photos) {
    misfit += 2 * Math.abs(Math.log(box.width / box.height / ratioOf(photo)));
    if (ratioOf(photo) >= PANORAMA_RATIO) misfit += 1.5;
  }
  return misfit + 2 * Math.max(0, GOOD_HEIGHT.least - height) + (isMosaic(kind) ? 0 : 0.1);
}

/** A page should open on a large photo, and then not repeat itself. */
function monotonyOf(kind: RowKind, last?: RowKind, beforeLast?: RowKind): number {
  if (!last) return kind === 'one' || kind === 'largeFirst' ? 0 : 0.5;
  const repeats = kind === last || (isMosaic(kind) && isMosaic(last));
  return (repeats ? 0.7 : 0) + (kind === beforeLast ? 0.3 : 0);
}

/** Breaks photos into rows as a typesetter breaks words into lines: by the least cost over the whole run. */
function magazineRows(photos: PhotoAttrs[]): RowKind[] {
  const choices = photos.map((_, start) =>
    rowKinds
      .filter((kind) => start + rowSizes[kind].length <= photos.length)
      .map((kind) => ({ kind, misfit: misfitOf(photos.slice(start, start + rowSizes[kind].length), kind) })),
  );
  const known = new Map<string, { cost: number; kinds: RowKind[] }>();
  function bestFrom(start: number, last?: RowKind, beforeLast?: RowKind): { cost: number; kinds: RowKind[] } {
    const key = `${start} ${last} ${beforeLast}`;
    let best = known.get(key);
    if (best) return best;
    for (const { kind, misfit } of choices[start] ?? []) {
      const rest = bestFrom(start + rowSizes[kind].length, kind, last);
      const cost = misfit + monotonyOf(kind, last, beforeLast) + rest.cost;
      if (!best || cost < best.cost) best = { cost, kinds: [kind, ...rest.kinds] };
    }
    best ??= { cost: 0, kinds: [] };
    known.set(key, best);
    return best;
  }
  return bestFrom(0).kinds;
}

/** Of an odd number, the widest photo that can stand alone does. */
function pairRows(photos: PhotoAttrs[]): RowKind[] {
  const kinds = times(Math.floor(photos.length / 2), 'two');
  const ratios = photos.filter((_, index) => index % 2 === 0).map(ratioOf);
  if (photos.length % 2) kinds.splice(ratios.indexOf(Math.max(...ratios)), 0, 'one');
  return kinds;
}

/** Pairs at the top take up what threes would leave over. */
function gridRows({ length }: PhotoAttrs[]): RowKind[] {
  const pairs = (3 - (length % 3)) % 3;
  return length === 1 ? ['one'] : [...times(pairs, 'two'), ...times((length - 2 * pairs) / 3, 'three')];
}

const rowsFor: Record<PostLayout, (photos: PhotoAttrs[]) => RowKind[]> = {
  magazine: magazineRows,
  pairs: pairRows,
  grid: gridRows,
  oneByOne: ({ length }) => times(length, 'one'),
};

const squared = (photo: PhotoAttrs): PhotoAttrs =>
  photo.shape === 'square' || photo.shape === 'circle'
    ? photo
    : { ...photo, shape: 'square', ownShape: photo.shape ?? 'original' };

const inOwnShape = (photo: PhotoAttrs): PhotoAttrs =>
  photo.shape === 'square' && photo.ownShape
    ? { ...photo, shape: photo.ownShape === 'original' ? null : photo.ownShape, ownShape: null }
    : photo;

function layOutRun(run: PhotoAttrs[], layout: PostLayout): BodyRow[] {
  const photos = run.map(layout === 'grid' && run.length > 1 ? squared : inOwnShape);
  return rowsFor[layout](photos).flatMap((kind) =>
    formRow(photos.splice(0, rowSizes[kind].length), rowSizes[kind]),
  );
}

/** Lays out these photos, or all. Each run between paragraphs is done by itself, and corners, crops and captions stay. */
export function applyLayout(
  blocks: readonly BodyBlock[],
  layout: PostLayout,
  mediaIds?: readonly string[],
): BodyBlock[] {
  const before = rowsOf(blocks);
  const chosen = mediaIds ?? before.flatMap(photosInRow).map(({ mediaId }) => mediaId);
  const rows: BodyRow[] = [];
  const run: PhotoAttrs[] = [];
  for (const row of before.flatMap((each) => splitRow(each, chosen))) {
    const [photo] = photosInRow(row);
    if (photo && chosen.includes(photo.mediaId)) run.push(photo);
    else rows.push(...layOutRun(run.splice(0), layout), row);
  }
  return blocksOf([...rows, ...layOutRun(run, layout)]);
}
