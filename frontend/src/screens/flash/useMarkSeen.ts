import { flashApi } from '@porchlight/common/contracts/flash';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { call } from '../../services/api';
import { useOnline } from '../../utils/online';

/** Moves my read marker to the newest photo while the grid is in view. A marker that fails is sent next time. */
export function useMarkSeen(groupId: string, upTo: string | undefined): void {
  const isOnTop = useIsFocused();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useOnline();
  useEffect(() => {
    if (upTo && isOnTop && isInFront && isOnline)
      call(flashApi.markSeen, { body: { groupId, upTo } }).catch(() => undefined);
  }, [groupId, upTo, isOnTop, isInFront, isOnline]);
}
