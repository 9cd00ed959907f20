import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { afterPaint } from '../../utils/afterPaint';
import { useOnline, whenAppInView } from '../../utils/appState';

/** Moves a read marker to the newest thing on screen while it is in view. A marker that fails is sent next time. */
export function useMarkSeen(upTo: string | undefined, send: (upTo: string) => Promise<unknown>): void {
  const isOnTop = useIsFocused();
  const isOnline = useOnline();
  const mark = useLatestCallback(send);
  useEffect(() => {
    if (!upTo || !isOnTop || !isOnline) return;
    return whenAppInView(() => void afterPaint(() => mark(upTo).catch(() => undefined)));
  }, [mark, upTo, isOnTop, isOnline]);
}
