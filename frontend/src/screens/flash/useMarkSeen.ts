import { flashApi } from '@porchlight/common/contracts/flash';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { call } from '../../services/api';
import { afterPaint } from '../../utils/afterPaint';
import { whenAppInView } from '../../utils/appState';
import { useOnline } from '../../utils/online';

/** Moves my read marker to the newest photo while the grid is in view. A marker that fails is sent next time. */
export function useMarkSeen(groupId: string, upTo: string | undefined): void {
  const isOnTop = useIsFocused();
  const isOnline = useOnline();
  useEffect(() => {
    if (!upTo || !isOnTop || !isOnline) return;
    return whenAppInView(
      () =>
        void afterPaint(() => call(flashApi.markSeen, { body: { groupId, upTo } }).catch(() => undefined)),
    );
  }, [groupId, upTo, isOnTop, isOnline]);
}
