import { canJoinRow, photosInRow, rowIndexOf, type BodyRow } from '@porchlight/common/rules/photoRows';
import type { PhotoCommand } from '../../../device/editor';
import type { DropTarget, ItemId } from './boardLayout';

/** Together they reach every place that a drag does. */
export const moveNames = [
  'earlier',
  'later',
  'joinAbove',
  'joinBelow',
  'leaveRow',
  'toTop',
  'toEnd',
] as const;
export type MoveName = (typeof moveNames)[number];

export const moveNamesFor = (id: ItemId): readonly MoveName[] =>
  typeof id === 'string' ? moveNames : ['earlier', 'later', 'toTop', 'toEnd'];

export interface Move {
  command: PhotoCommand;
  /** What the item is called afterwards. */
  id: ItemId;
}

export function moveTo(rows: BodyRow[], id: ItemId, { index, place }: DropTarget): Move {
  if (typeof id === 'number')
    return { command: { type: 'moveRow', index: id, gap: index }, id: index > id ? index - 1 : index };
  const others = photosInRow(rows[index]).filter(({ mediaId }) => mediaId !== id);
  const beside = place === undefined ? undefined : others[Math.max(0, place - 1)];
  if (!beside) return { command: { type: 'movePhoto', mediaId: id, gap: index }, id };
  return {
    command: { type: 'joinRow', mediaId: id, besideId: beside.mediaId, side: place ? 'after' : 'before' },
    id,
  };
}

/** Where a button, a key or a screen reader's action takes an item. Nothing, if it cannot go that way. */
export function targetOf(rows: BodyRow[], id: ItemId, name: MoveName): DropTarget | undefined {
  const index = typeof id === 'number' ? id : rowIndexOf(rows, id);
  const photos = typeof id === 'number' ? [] : photosInRow(rows[index]);
  const place = photos.findIndex(({ mediaId }) => mediaId === id);
  const sharesRow = photos.length > 1;
  const [isFirst, isLast] = [index === 0 && !sharesRow, index === rows.length - 1 && !sharesRow];
  const into = (other: number, at: number): DropTarget | undefined =>
    typeof id === 'string' && canJoinRow(rows[other], id) ? { index: other, place: at } : undefined;

  switch (name) {
    case 'earlier':
      if (place > 0) return into(index, place - 1);
      return isFirst ? undefined : { index: sharesRow ? index : index - 1 };
    case 'later':
      if (place < photos.length - 1) return into(index, place + 1);
      return isLast ? undefined : { index: sharesRow ? index + 1 : index + 2 };
    case 'joinAbove':
      return into(index - 1, photosInRow(rows[index - 1]).length);
    case 'joinBelow':
      return into(index + 1, 0);
    case 'leaveRow':
      return sharesRow ? { index: place ? index + 1 : index } : undefined;
    case 'toTop':
      return isFirst ? undefined : { index: 0 };
    case 'toEnd':
      return isLast ? undefined : { index: rows.length };
  }
}
