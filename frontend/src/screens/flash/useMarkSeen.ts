import { flashApi } from '@porchlight/common/contracts/flash';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { call } from '../../services/api';
import { useOnline } from '../../utils/online';

/** Moves my read marker to the newest photo while the grid is in view. A marker that fails is sent next time. */
export function useMarkSeen(groupId: string, upTo: string | undefined): void {
  const isOnTop = useIsFocused();
  const isOnline = useOnline();
  useEffect(() => {
    if (!upTo || !isOnTop || !isOnline) return;
    const markIfSeen = (): void => {
      if (AppState.currentState !== 'background')
        call(flashApi.markSeen, { body: { groupId, upTo } }).catch(() => undefined);
    };
    markIfSeen();
    const waking = AppState.addEventListener('change', markIfSeen);
    return () => waking.remove();
  }, [groupId, upTo, isOnTop, isOnline]);
}
