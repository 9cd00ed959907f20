import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { afterPaint } from '../utils/afterPaint';

/** In points: enough that a quick scroll on a slow phone meets no gap. */
const DRAW_AHEAD = 600;

// Left to itself, it draws and measures two rows at a time until the view is full.
const overrideProps = { initialDrawBatchSize: 12 };

/** Props that have a FlashList draw the rows in view at once, and paint them before any beyond. */
export function useQuickStart(): Pick<FlashListProps<unknown>, 'drawDistance' | 'onLoad' | 'overrideProps'> {
  const [drawDistance, setDrawDistance] = useState(0);
  const onLoad = useCallback(() => void afterPaint(() => setDrawDistance(DRAW_AHEAD)), []);
  return { drawDistance, onLoad, overrideProps };
}
