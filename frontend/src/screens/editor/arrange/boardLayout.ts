import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import { clamp, PHOTO_GAP, placeRow, type PhotoBox } from '@porchlight/common/rules/photoLayout';
import { canJoinRow, type BodyRow } from '@porchlight/common/rules/photoRows';
import { TOUCH_SIZE } from '../../../theme/scales';

/** A row keeps this much of its height, and a quarter of the rest. */
const FULL_SCALE_HEIGHT = 88;
const MAX_SHAPED_HEIGHT = 160;
/** Within this of a row's top or bottom, a photo goes between the rows and not into one. */
const ROW_EDGE = 18;

/** A photo by its media id, or a paragraph or whole row by its index. */
export type ItemId = string | number;

export interface Point {
  x: number;
  y: number;
}

export interface Tile {
  photo: PhotoAttrs;
  box: PhotoBox;
}

export interface BoardRow {
  index: number;
  content: BodyRow;
  top: number;
  height: number;
  /** Placed from the row's top. A paragraph has none. */
  tiles: Tile[];
}

export interface BoardLayout {
  width: number;
  height: number;
  rows: BoardRow[];
}

/** Above the row with this index or, with a `place`, among its photos. */
export interface DropTarget {
  index: number;
  place?: number;
}

/** Photos keep their widths and are cropped lower, unless that would hide a shape that the writer chose. */
function tilesOf(photos: PhotoAttrs[], columnWidth: number): Tile[] {
  const row = photos.map((photo) => (photo.edgeToEdge ? { ...photo, edgeToEdge: false } : photo));
  if (row.some(({ shape }) => shape && shape !== 'original'))
    return placeRow(row, { columnWidth, maxHeight: Math.max(MAX_SHAPED_HEIGHT, columnWidth / 2) }).photos;
  const placed = placeRow(row, { columnWidth, maxHeight: 1.5 * columnWidth });
  const lowest = Math.min(...placed.photos.map(({ box }) => box.height));
  const wanted = (FULL_SCALE_HEIGHT + (placed.height - FULL_SCALE_HEIGHT) / 4) / placed.height;
  const share = clamp(wanted, (TOUCH_SIZE + PHOTO_GAP) / (lowest + PHOTO_GAP), 1);
  return placed.photos.map(({ photo, box }) => {
    const height = (box.height + PHOTO_GAP) * share - PHOTO_GAP;
    const radius = Math.min(box.radius * Math.sqrt(share), height / 2);
    return { photo, box: { ...box, top: box.top * share, height, radius, topRadius: radius } };
  });
}

export function layOutBoard(contents: BodyRow[], width: number): BoardLayout {
  let top = PHOTO_GAP;
  const rows = contents.map((content, index) => {
    const tiles = content.type === 'photos' ? tilesOf(content.photos, width) : [];
    const row = {
      index,
      content,
      top,
      tiles,
      height: Math.max(TOUCH_SIZE, ...tiles.map(({ box }) => box.height)),
    };
    top += row.height + PHOTO_GAP;
    return row;
  });
  return { width, height: top, rows };
}

export const rowOf = ({ rows }: BoardLayout, id: ItemId | undefined): BoardRow | undefined =>
  rows.find(({ index, tiles }) => index === id || tiles.some(({ photo }) => photo.mediaId === id));

const rowAt = ({ rows }: BoardLayout, y: number): BoardRow | undefined =>
  rows.find(({ top, height }) => y < top + height + PHOTO_GAP / 2);

function nearestPlace({ top, tiles }: BoardRow, { x, y }: Point): number {
  const distances = tiles.map(({ box }) =>
    Math.hypot(
      x - clamp(x, box.left, box.left + box.width),
      y - top - clamp(y - top, box.top, box.top + box.height),
    ),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Past the board's right edge lie the grips of whole rows. */
export function itemAt(layout: BoardLayout, point: Point): ItemId | undefined {
  const row = rowAt(layout, point.y);
  const tile = point.x <= layout.width ? row?.tiles[nearestPlace(row, point)] : undefined;
  return tile?.photo.mediaId ?? row?.index;
}

/** Where an item would land from this point. Nothing, where it would stay as it is. */
export function targetAt(layout: BoardLayout, id: ItemId, point: Point): DropTarget | undefined {
  const [from, over] = [rowOf(layout, id), rowAt(layout, point.y) ?? layout.rows.at(-1)];
  if (!from || !over) return undefined;
  const offCentre = point.y - over.top - over.height / 2;
  if (
    typeof id === 'string' &&
    canJoinRow(over.content, id) &&
    Math.abs(offCentre) < over.height / 2 - ROW_EDGE
  ) {
    const { index, tiles } = over;
    const slot = clamp(Math.floor((point.x / layout.width) * (tiles.length + 1)), 0, tiles.length);
    const place = over === from ? nearestPlace(over, point) : slot;
    return tiles[place]?.photo.mediaId === id ? undefined : { index, place };
  }
  const index = over.index + (offCentre > 0 ? 1 : 0);
  const isWholeRow = id === from.index || from.tiles.length === 1;
  return isWholeRow && (index === from.index || index === from.index + 1) ? undefined : { index };
}

/** The places in a row while a photo is held over it. Its height stays, so that nothing shifts under the finger. */
export function slotsOf({ tiles, height }: BoardRow, heldId: ItemId, boardWidth: number): PhotoBox[] {
  if (tiles.some(({ photo }) => photo.mediaId === heldId)) return tiles.map(({ box }) => box);
  const step = (boardWidth + PHOTO_GAP) / (tiles.length + 1);
  const slot = { top: 0, width: step - PHOTO_GAP, height, radius: PHOTO_GAP, topRadius: PHOTO_GAP };
  return Array.from({ length: tiles.length + 1 }, (_, place) => ({ ...slot, left: place * step }));
}
