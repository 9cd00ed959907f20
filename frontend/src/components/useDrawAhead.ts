import { useCallback, useState } from 'react';

/** In points: enough that a quick scroll on a slow phone meets no gap. */
const DRAW_AHEAD = 600;

/** Props that have a FlashList paint the rows in view before it draws any beyond them. */
export function useDrawAhead(): { drawDistance: number; onLoad(): void } {
  const [drawDistance, setDrawDistance] = useState(0);
  const onLoad = useCallback(() => void requestAnimationFrame(() => setDrawDistance(DRAW_AHEAD)), []);
  return { drawDistance, onLoad };
}
