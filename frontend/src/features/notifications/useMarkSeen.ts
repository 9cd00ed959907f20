import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOnline, whenAppInView } from '../../utils/appState';

/** Moves a read marker to the newest thing on screen while it is in view. A marker that fails is sent next time. */
export function useMarkSeen(upTo: string | undefined, send: (upTo: string) => Promise<unknown>): void {
  const isOnTop = useIsFocused();
  const isOnline = useOnline();
  const mark = useEffectEvent(send);
  useEffect(() => {
    if (!upTo || !isOnTop || !isOnline) return;
    return whenAppInView(() => void mark(upTo).catch(() => undefined));
  }, [upTo, isOnTop, isOnline]);
}
