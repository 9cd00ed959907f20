import { chatLimits, type Message } from '@porchlight/common/contracts/chat';
import type { Poll } from '@porchlight/common/contracts/polls';
import { SECOND } from '@porchlight/common/durations';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useSession } from '../../../contexts/session';
import { markRead } from '../../../services/chat';
import { useGroups } from '../../../services/groups';
import { useOnline, whenAppInView } from '../../../utils/appState';
import { serverNow } from '../../../utils/serverClock';
import { wasUnread } from './chatLines';

/** How far back a chat is fetched in search of its first unread message. */
const MAX_LOOK_BACK = 10 * chatLimits.pageSize;

/** The first message that was unread when the chat opened. While `isSeeking`, it may lie on an older page. */
export function useFirstUnread(
  poll: Poll,
  history: UseInfiniteQueryResult<Message[]>,
  seeks: boolean,
): { firstUnreadId?: string; isSeeking: boolean } {
  const { userId } = useSession();
  const online = useOnline();
  const joinedAt = useGroups().data?.find(({ id }) => id === poll.groupId)?.joinedAt;
  const [opening] = useState(() => ({ userId, openedAt: serverNow(), readUpTo: poll.readUpTo ?? 0 }));
  const [firstUnreadId, setFirstUnreadId] = useState<string>();
  const { data: messages = [], hasNextPage, isFetching, error, fetchNextPage } = history;
  const visit = { ...opening, joinedAt: joinedAt ? Date.parse(joinedAt) : 0 };
  const found = firstUnreadId ? undefined : messages.find((message) => wasUnread(message, visit));
  const mayLookBack = seeks && online && !error && hasNextPage && messages.length < MAX_LOOK_BACK;
  const isSeeking = !!found && found === messages[0] && mayLookBack;
  if (found && !isSeeking) setFirstUnreadId(found.id);
  useEffect(() => {
    if (isSeeking && !isFetching) void fetchNextPage();
  }, [isSeeking, isFetching, fetchNextPage, messages.length]);
  return { firstUnreadId, isSeeking };
}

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
