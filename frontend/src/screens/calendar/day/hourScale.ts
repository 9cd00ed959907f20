import { HOUR, MINUTE } from '@porchlight/common/durations';
import type { Span } from '@porchlight/common/rules/clash';
import { TOUCH_SIZE } from '../../../theme/scales';
import { spanOfDay } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';

export const LABEL_WIDTH = 62;

/** Between two blocks that follow each other. */
export const SEAM = 2;

const USUAL_HOUR_HEIGHT = 56;

/** A shorter entry is drawn this long. */
const SHORTEST_BLOCK = 30 * MINUTE;

export type Block = Span & { entry: ShownEntry };

export function blocksOn(day: string, entries: ShownEntry[]): Block[] {
  const whole = spanOfDay(day);
  return entries.map((entry) => {
    const from = Math.min(Math.max(entry.from, whole.from), whole.to - SHORTEST_BLOCK);
    return { entry, from, to: Math.max(Math.min(entry.to, whole.to), from + SHORTEST_BLOCK) };
  });
}

/** A day's hours grow until its shortest block takes a thumb. Stretching only the block would fake an overlap. */
export const hourHeightFor = (blocks: Block[]): number =>
  blocks.reduce(
    (height, { from, to }) => Math.max(height, Math.ceil(((TOUCH_SIZE + SEAM) * HOUR) / (to - from))),
    USUAL_HOUR_HEIGHT,
  );
