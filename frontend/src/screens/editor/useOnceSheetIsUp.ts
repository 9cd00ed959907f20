import { useEffect, useEffectEvent } from 'react';
import { SHEET_MOTION } from '../../components/SheetPanel';

/** For moving the focus: while a sheet is still sliding in, that makes a browser scroll it out of place. */
export function useOnceSheetIsUp(act: () => unknown, subject?: string): void {
  const run = useEffectEvent(act);
  useEffect(() => {
    const timer = setTimeout(() => run(), 2 * SHEET_MOTION.duration);
    return () => clearTimeout(timer);
  }, [subject]);
}
