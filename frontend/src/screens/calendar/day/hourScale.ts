import { HOUR, MINUTE } from '@porchlight/common/durations';

export const HOUR_HEIGHT = 56;
export const LABEL_WIDTH = 62;

/** A shorter entry is drawn this long, so that its title fits. */
export const SHORTEST_BLOCK = 30 * MINUTE;

export const heightOf = (milliseconds: number): number => (milliseconds / HOUR) * HOUR_HEIGHT;
