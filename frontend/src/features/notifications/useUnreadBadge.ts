import type { ServerFrame } from '@porchlight/common/contracts/realtime';
import { SECOND } from '@porchlight/common/durations';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useDevice } from '../../contexts/device';
import { useUnread } from '../../services/notifications';
import { onFrame } from '../../services/socket/LiveSocket';

/** News is also read by seeing it where it happened, or by voting. The inbox gets no report of that. */
const mayReadNews = (frame: ServerFrame): boolean =>
  frame.type === 'changed'
    ? frame.topics.includes('groups')
    : ['chat:read', 'vote:update', 'poll:state'].includes(frame.type);

/** Shows the inbox's unread count in a browser's tab and on the app's icon. */
export function useUnreadBadge(): void {
  const { webPage } = useDevice();
  const { data, refetch } = useUnread();
  const count = data?.count ?? 0;
  const refetchSoon = useThrottledCallback(() => void refetch(), SECOND);
  useEffect(() => {
    webPage?.setUnread(count);
    if (webPage && count) return onFrame((frame) => mayReadNews(frame) && refetchSoon());
  }, [webPage, count, refetchSoon]);
  useEffect(() => () => webPage?.setUnread(0), [webPage]);
}
