import type { Poll } from '@porchlight/common/contracts/polls';
import { SECOND } from '@porchlight/common/durations';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { markRead } from '../../../services/chat';
import { whenAppInView } from '../../../utils/appState';
import { useOnline } from '../../../utils/online';

/** Tells the server how far I have read, while this chat is really in front of me. */
export function useReadMarker({ id: pollId, groupId, readUpTo }: Poll, shownUpTo: number | undefined): void {
  const client = useQueryClient();
  const isInFront = useIsFocused();
  const online = useOnline();
  // A marker that fails is sent again with the next message or connection.
  const report = useThrottledCallback(
    (sequence: number) => markRead(client, { groupId, pollId, readUpTo: sequence }).catch(() => undefined),
    2 * SECOND,
  );

  useEffect(() => {
    if (!isInFront) return void report.flush();
    if (!online || shownUpTo === undefined || shownUpTo <= (readUpTo ?? -1)) return;
    return whenAppInView(() => void report(shownUpTo));
  }, [isInFront, online, shownUpTo, readUpTo, report]);
  useEffect(() => () => void report.flush(), [report]);
}
