import type { FlashPhoto } from '@porchlight/common/contracts/flash';
import type { Shape } from '../../device/photos';
import type { LoadedRoll } from '../../services/flash';
import { space } from '../../theme/scales';
import { inRows } from '../../utils/inRows';

export const TILE_GAP = space.xs;
const WIDEST_TILE = 150;
const TILE_SHAPE = 0.82;

export type GridLine = { key: string } & (
  | { type: 'uploadsHeading' }
  | { type: 'uploads'; mediaIds: string[] }
  | { type: 'rollHeading'; roll: LoadedRoll }
  | { type: 'photos'; nickname: string; photos: FlashPhoto[] }
);

export function tilingOf(columnWidth: number): Shape & { columns: number } {
  const room = columnWidth - 2 * space.gutter;
  const columns = Math.max(3, Math.ceil(room / WIDEST_TILE));
  const width = (room - (columns - 1) * TILE_GAP) / columns;
  return { columns, width, height: Math.round(width / TILE_SHAPE) };
}

export function linesOf(uploadIds: string[], rolls: LoadedRoll[], columns: number): GridLine[] {
  const lines: GridLine[] = uploadIds.length ? [{ type: 'uploadsHeading', key: 'uploads' }] : [];
  for (const [row, mediaIds] of inRows(uploadIds, columns).entries())
    lines.push({ type: 'uploads', key: `uploads ${row}`, mediaIds });
  for (const roll of rolls) {
    const { id, nickname } = roll.uploader;
    lines.push({ type: 'rollHeading', key: id, roll });
    for (const [row, photos] of inRows(roll.photos, columns).entries())
      lines.push({ type: 'photos', key: `${id} ${row}`, nickname, photos });
  }
  return lines;
}
