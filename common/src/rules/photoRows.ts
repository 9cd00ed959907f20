import {
  bodyLimits,
  type BodyBlock,
  type PhotoAttrs,
  type PhotoSize,
  type TextBlock,
} from '../contracts/postBody';

export interface PhotoRow {
  type: 'photos';
  photos: PhotoAttrs[];
}

export type BodyRow = TextBlock | PhotoRow;

/** What can be set on one photo or on several. Null takes an attribute away. */
export type PhotoChanges = Partial<Omit<PhotoAttrs, 'mediaId' | 'row' | 'width' | 'height'>>;

type Blocks = readonly BodyBlock[];

/** Marks a row that `blocksOf` is to number. */
const UNNUMBERED = -1;

export const photosInRow = (row: BodyRow | undefined): PhotoAttrs[] =>
  row?.type === 'photos' ? row.photos : [];

/** The index of a photo's row, or -1. */
export const rowIndexOf = (rows: readonly BodyRow[], mediaId: string): number =>
  rows.findIndex((row) => photosInRow(row).some((photo) => photo.mediaId === mediaId));

/** The photos that share a row with this one, itself included. */
export function rowAround(blocks: Blocks, mediaId: string): PhotoAttrs[] {
  const rows = rowsOf(blocks);
  return photosInRow(rows[rowIndexOf(rows, mediaId)]);
}

function continuesRow(photos: PhotoAttrs[], next: PhotoAttrs | undefined): boolean {
  const [first] = photos;
  if (!first || !next || (first.row ?? null) !== (next.row ?? null)) return false;
  return typeof first.row === 'number'
    ? photos.length < bodyLimits.photosInRow
    : photos.length === 1 && first.size === 'small' && next.size === 'small';
}

function gather(blocks: Blocks, continues: (photos: PhotoAttrs[], next: PhotoAttrs) => boolean): BodyRow[] {
  const rows: BodyRow[] = [];
  for (const block of blocks) {
    const last = rows.at(-1);
    if (block.type !== 'photo') rows.push(block);
    else if (last?.type === 'photos' && continues(last.photos, block.attrs)) last.photos.push(block.attrs);
    else rows.push({ type: 'photos', photos: [block.attrs] });
  }
  return rows;
}

/** A body's blocks from top to bottom, with its photos gathered into rows. */
export const rowsOf = (blocks: Blocks): BodyRow[] => gather(blocks, continuesRow);

/** The flat list that `rowsOf` reads back as these rows. Text blocks and untouched photos keep their identity. */
export function blocksOf(rows: readonly BodyRow[]): BodyBlock[] {
  const taken = new Set(rows.flatMap(photosInRow).map(({ row }) => row));
  const seen = new Set([UNNUMBERED]);
  let free = 1;
  return rows.flatMap<BodyBlock>((each, index) => {
    if (each.type !== 'photos') return each;
    const row = each.photos[0]?.row;
    const isAmbiguous =
      typeof row === 'number' ? seen.has(row) : continuesRow(each.photos, photosInRow(rows[index + 1])[0]);
    if (typeof row === 'number') seen.add(row);
    if (!isAmbiguous) return each.photos.map((attrs) => ({ type: 'photo', attrs }));
    while (taken.has(free)) free += 1;
    taken.add(free);
    return each.photos.map((attrs) => ({ type: 'photo', attrs: { ...attrs, row: free } }));
  });
}

/** A new row, or none without photos. Unless sizes are given it fills the column, so that nothing is stranded. */
export function formRow(photos: PhotoAttrs[], sizes: readonly PhotoSize[] = []): PhotoRow[] {
  const usual = photos.length > 1 ? 'small' : 'full';
  const formed = photos.map((photo, index) => ({ ...photo, row: UNNUMBERED, size: sizes[index] ?? usual }));
  return photos.length ? [{ type: 'photos', photos: formed }] : [];
}

const sizesOf = (photos: PhotoAttrs[]): PhotoSize[] => photos.map(({ size }) => size);

/** Gives each chosen photo a row of its own, above or below what is left of this one. */
export function splitRow(row: BodyRow, mediaIds: readonly string[], size: PhotoSize = 'full'): BodyRow[] {
  const photos = photosInRow(row);
  const leaving = photos.filter(({ mediaId }) => mediaIds.includes(mediaId));
  if (!leaving.length) return [row];
  const rows = leaving.flatMap((photo) => formRow([photo], [size]));
  const stays = (photo: PhotoAttrs): boolean => !leaving.includes(photo);
  rows.splice(photos.findIndex(stays), 0, ...formRow(photos.filter(stays)));
  return rows;
}

/** Mends the rows after any edit that removed, moved or inserted blocks: those that lost a photo close up. */
export function closeUp(before: Blocks, after: Blocks): BodyBlock[] {
  const formerRows = new Map(
    rowsOf(before)
      .map(photosInRow)
      .flatMap((photos) => photos.map(({ mediaId }) => [mediaId, photos] as const)),
  );
  const formerOf = ([photo]: PhotoAttrs[]): PhotoAttrs[] | undefined =>
    photo && formerRows.get(photo.mediaId);
  const rows = gather(after, (photos, next) => {
    const former = formerOf(photos);
    return former === formerOf([next]) && (!!former || continuesRow(photos, next));
  });
  return blocksOf(
    rows.flatMap((row) => {
      const photos = photosInRow(row);
      return photos.length < (formerOf(photos)?.length ?? 0) ? formRow(photos) : row;
    }),
  );
}

export const removePhotos = (blocks: Blocks, mediaIds: readonly string[]): BodyBlock[] =>
  closeUp(
    blocks,
    blocks.filter((block) => block.type !== 'photo' || !mediaIds.includes(block.attrs.mediaId)),
  );

export function leaveRow(blocks: Blocks, mediaId: string): BodyBlock[] {
  return blocksOf(
    rowsOf(blocks).flatMap((row) => (photosInRow(row).length > 1 ? splitRow(row, [mediaId]) : row)),
  );
}

const without = (photos: PhotoAttrs[], mediaId: string): PhotoAttrs[] =>
  photos.filter((photo) => photo.mediaId !== mediaId);

export function canJoinRow(row: BodyRow | undefined, mediaId: string): boolean {
  const others = without(photosInRow(row), mediaId).length;
  return others > 0 && others < bodyLimits.photosInRow;
}

/** Puts a photo beside another, from anywhere. A full row refuses it, and nothing changes. */
export function joinRow(
  blocks: Blocks,
  mediaId: string,
  besideId: string,
  side: 'before' | 'after',
): BodyBlock[] {
  const rows = rowsOf(blocks);
  const [from, to] = [rows[rowIndexOf(rows, mediaId)], rows[rowIndexOf(rows, besideId)]];
  const photo = photosInRow(from).find((each) => each.mediaId === mediaId);
  if (!photo || mediaId === besideId || !canJoinRow(to, mediaId)) return [...blocks];
  const joined = without(photosInRow(to), mediaId);
  joined.splice(joined.findIndex((each) => each.mediaId === besideId) + (side === 'after' ? 1 : 0), 0, photo);
  return blocksOf(
    rows.flatMap((row) => {
      // Within a row, the places keep their sizes and the photos trade places.
      if (row === to) return formRow(joined, from === to ? sizesOf(photosInRow(to)) : []);
      return row === from ? formRow(without(photosInRow(from), mediaId)) : row;
    }),
  );
}

/** Moves a paragraph or a whole row. Both numbers count in `rowsOf`: `gap` is that of the row that it goes above. */
export function moveRow(blocks: Blocks, index: number, gap: number): BodyBlock[] {
  const rows = rowsOf(blocks);
  const moved = rows.splice(index, 1);
  rows.splice(gap > index ? gap - 1 : gap, 0, ...moved);
  return blocksOf(rows);
}

/** Moves a photo to a row of its own, above the row that now has the index `gap`. */
export function movePhoto(blocks: Blocks, mediaId: string, gap: number): BodyBlock[] {
  const rows = rowsOf(blocks);
  const index = rowIndexOf(rows, mediaId);
  const photos = photosInRow(rows[index]);
  if (photos.length < 2) return index < 0 ? [...blocks] : moveRow(blocks, index, gap);
  rows.splice(index, 1, ...formRow(without(photos, mediaId)));
  rows.splice(gap, 0, ...formRow(photos.filter((photo) => photo.mediaId === mediaId)));
  return blocksOf(rows);
}

/** One place earlier or later: along its row, then out of it, then past whole rows. */
export function stepPhoto(blocks: Blocks, mediaId: string, step: -1 | 1): BodyBlock[] {
  const rows = rowsOf(blocks);
  const index = rowIndexOf(rows, mediaId);
  const photos = photosInRow(rows[index]);
  const neighbour = photos[photos.findIndex((photo) => photo.mediaId === mediaId) + step];
  if (neighbour) return joinRow(blocks, mediaId, neighbour.mediaId, step < 0 ? 'before' : 'after');
  if (photos.length > 1) return leaveRow(blocks, mediaId);
  return movePhoto(blocks, mediaId, step < 0 ? Math.max(0, index - 1) : index + 2);
}

export interface FormerPlace {
  attrs: PhotoAttrs;
  /** Among the blocks, once the photos before it are back. */
  index: number;
  /** A photo of its row that is there by then, unless the whole row was removed. */
  beside?: { mediaId: string; side: 'before' | 'after' };
}

/** Puts removed photos back, each into its row if that has room. */
export function restorePhotos(blocks: Blocks, places: readonly FormerPlace[]): BodyBlock[] {
  let joined = blocks;
  const others: FormerPlace[] = [];
  for (const place of places) {
    const { attrs, beside } = place;
    if (beside && canJoinRow({ type: 'photos', photos: rowAround(joined, beside.mediaId) }, attrs.mediaId)) {
      const added = blocksOf([...rowsOf(joined), ...formRow([attrs])]);
      joined = joinRow(added, attrs.mediaId, beside.mediaId, beside.side);
    } else others.push(place);
  }
  const restored = [...joined];
  for (const { attrs, index } of others) restored.splice(index, 0, { type: 'photo', attrs });
  return closeUp(joined, restored);
}

/** Corners that are set by hand. A circle has none, so it becomes a square. */
export const withRadius = ({ shape }: PhotoAttrs, cornerRadius: number): PhotoChanges => ({
  cornerRadius,
  themeCorners: false,
  ...(shape === 'circle' && { shape: 'square' }),
});

/** A photo's corners in a theme. The theme's own would look like a mistake against the screen's edge. */
export function radiusInTheme(photo: PhotoAttrs, themeRadius: number): number {
  if (!photo.themeCorners) return photo.cornerRadius;
  return photo.edgeToEdge && photo.size === 'full' ? 0 : themeRadius;
}

function resizeInRow(row: BodyRow, mediaIds: readonly string[], size: PhotoSize): BodyRow[] {
  const photos = photosInRow(row);
  const chosen = photos.filter(({ mediaId }) => mediaIds.includes(mediaId));
  if (chosen.every((photo) => photo.size === size)) return [row];
  if (size === 'small') return formRow(photos, [size]);
  if (size === 'full' || photos.length < 3 || chosen.length > 1) return splitRow(row, mediaIds, size);
  const others = photos.filter((photo) => !chosen.includes(photo));
  return chosen[0] === photos[2]
    ? formRow(photos, ['small', 'small', size])
    : formRow([...chosen, ...others], [size]);
}

/** Two small photos that each stand alone in the middle go side by side, if one of them is among these. */
function pairUp(rows: BodyRow[], mediaIds: readonly string[]): BodyRow[] {
  const isFree = ([photo, other]: PhotoAttrs[]): boolean => !other && photo?.size === 'small' && !photo.align;
  const paired: BodyRow[] = [];
  for (const row of rows) {
    const both = [paired.at(-1), row].map(photosInRow);
    if (both.every(isFree) && both.flat().some(({ mediaId }) => mediaIds.includes(mediaId)))
      paired.splice(-1, 1, ...formRow(both.flat()));
    else paired.push(row);
  }
  return paired;
}

/** A shape that is chosen by hand replaces the one that the photo had before Grid. */
function withChanges(photo: PhotoAttrs, changes: PhotoChanges): PhotoAttrs {
  const changed = { ...photo, ...changes };
  return photo.ownShape && changed.shape !== photo.shape ? { ...changed, ownShape: null } : changed;
}

/**
 * A photo that is made medium in a row of three becomes its large one. Otherwise one that grows leaves its row,
 * which closes up.
 */
export function changePhotos(
  blocks: Blocks,
  mediaIds: readonly string[],
  { size, ...changes }: PhotoChanges,
): BodyBlock[] {
  const isChosen = ({ mediaId }: PhotoAttrs): boolean => mediaIds.includes(mediaId);
  const rows = rowsOf(blocks).flatMap<BodyRow>((row) => {
    if (!photosInRow(row).some(isChosen)) return row;
    const photos = photosInRow(row).map((photo) => (isChosen(photo) ? withChanges(photo, changes) : photo));
    // Only a numbered row keeps its photos from getting too small.
    const needsNumber = (changes.shape || changes.turn) && typeof photos[0]?.row !== 'number';
    return needsNumber ? formRow(photos, sizesOf(photos)) : { type: 'photos', photos };
  });
  const resized = size ? rows.flatMap((row) => resizeInRow(row, mediaIds, size)) : rows;
  return blocksOf(size === 'small' ? pairUp(resized, mediaIds) : resized);
}
