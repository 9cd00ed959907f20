import { useDeferredValue, type ReactNode } from 'react';
import { usePainted } from '../utils/afterPaint';

/** False in the render that answers a tap, and true straight after it. */
export const useHasAnswered = (): boolean => useDeferredValue(true, false);

/** Mounts a heavy part after what is around it, so that the tap which asked for both is answered at once. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useHasAnswered() && children;
}

/** Like `Deferred`, for every change: what is there stays until the next is ready. Keep text fields out of it. */
export function Following({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

/** For the end of a page, which is out of sight when it opens. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return usePainted(true) && children;
}
