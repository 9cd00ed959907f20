import { chatLimits, type Message } from '@porchlight/common/contracts/chat';
import type { Poll } from '@porchlight/common/contracts/polls';
import { SECOND } from '@porchlight/common/durations';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useSession } from '../../../contexts/session';
import { markRead } from '../../../services/chat';
import { useGroups } from '../../../services/groups';
import { useOnline, whenAppInView } from '../../../utils/appState';
import { serverNow } from '../../../utils/serverClock';
import { wasUnread } from './chatLines';

/** How far back a chat is fetched in search of its first unread message. */
const MAX_LOOK_BACK = 10 * chatLimits.pageSize;

type History = UseInfiniteQueryResult<Message[]>;

/** A cached chat may lack messages in its middle until it has been fetched again. */
const isCatchingUp = ({ isFetching, isFetchedAfterMount }: History): boolean =>
  isFetching && !isFetchedAfterMount;

interface FirstUnread {
  firstUnreadId?: string;
  isSeeking: boolean;
}

/** The first message that was unread when the chat opened. While `isSeeking`, it may lie on an older page. */
function useFirstUnread(poll: Poll, history: History, seeks: boolean): FirstUnread {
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
  if (found && !isSeeking && !isCatchingUp(history)) setFirstUnreadId(found.id);
  useEffect(() => {
    if (isSeeking && !isFetching) void fetchNextPage();
  }, [isSeeking, isFetching, fetchNextPage, messages.length]);
  return { firstUnreadId: firstUnreadId ?? found?.id, isSeeking };
}

/** Tells the server how far I have read, while this chat is really in front of me. */
function useReadMarker({ id: pollId, groupId, readUpTo }: Poll, shownUpTo: number | undefined): void {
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

/** Where reading starts, and a way to note each message that comes into view. */
export function useUnread(
  poll: Poll,
  history: History,
  seeks: boolean,
): FirstUnread & { noteSeen(sequence: number): void } {
  const { firstUnreadId, isSeeking } = useFirstUnread(poll, history, seeks);
  const [seen, setSeen] = useState({ from: firstUnreadId, upTo: 0 });
  if (seen.from !== firstUnreadId) setSeen({ from: firstUnreadId, upTo: 0 });
  const noteSeen = useCallback(
    (upTo: number) => setSeen((last) => (upTo > last.upTo ? { ...last, upTo } : last)),
    [],
  );
  useReadMarker(poll, history.data && !isSeeking && !isCatchingUp(history) ? seen.upTo : undefined);
  return { firstUnreadId, isSeeking, noteSeen };
}
