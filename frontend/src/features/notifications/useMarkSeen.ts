import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOnline, whenAppInView } from '../../utils/appState';

/** Moves a read marker to the newest thing on screen while it is in view. A marker that fails is sent next time. */
export function useMarkSeen<Marker extends string | number>(
  upTo: Marker | undefined,
  send: (upTo: Marker) => Promise<unknown>,
): void {
  const isOnTop = useIsFocused();
  const isOnline = useOnline();
  const mark = useEffectEvent(send);
  useEffect(() => {
    if (upTo === undefined || !isOnTop || !isOnline) return;
    return whenAppInView(() => void mark(upTo).catch(() => undefined));
  }, [upTo, isOnTop, isOnline]);
}
