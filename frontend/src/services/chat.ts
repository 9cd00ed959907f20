import { chatApi, type Message, type MessagePage } from '@porchlight/common/contracts/chat';
import type { Poll } from '@porchlight/common/contracts/polls';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from './client/api';
import {
  byCursor,
  firstPages,
  oldestFirst,
  onEachPage,
  patchCache,
  refresh,
  type DataKey,
} from './client/queries';
import { useWrite } from './client/useWrite';
import { patchPoll, pollKeys } from './pollCache';

type History = InfiniteData<MessagePage>;

const chatKey = (groupId: string, pollId: string): DataKey => ['messages', groupId, pollId];

const PAGES_KEPT = 2;

const newestPages = (history: History): History => firstPages(history, PAGES_KEPT);

/** A chat from its end, or around one message. The next page is older and the previous one newer. */
export function useMessages(
  groupId: string,
  pollId: string,
  around?: string,
): UseInfiniteQueryResult<Message[]> {
  const client = useQueryClient();
  // However far back it was read, a chat opens and catches up as fast the next time.
  useEffect(() => () => patchCache(client, chatKey(groupId, pollId), newestPages), [client, groupId, pollId]);
  return useInfiniteQuery({
    queryKey: [...chatKey(groupId, pollId), around ?? 'end'],
    queryFn: ({ pageParam }) =>
      call(chatApi.list, { params: { id: pollId }, query: { cursor: pageParam, around } }),
    ...byCursor,
    getPreviousPageParam: ({ newerCursor }: MessagePage) => newerCursor,
    select: oldestFirst<Message>,
    ...(around && { gcTime: 0, meta: { memoryOnly: true } }),
  });
}

function withMessage(history: History, message: Message): History {
  const [newest, ...older] = history.pages;
  if (!newest || newest.newerCursor || newest.items.some(({ id }) => id === message.id)) return history;
  const items = [message, ...newest.items].sort((a, b) => b.sequence - a.sequence);
  // A late receipt may name a message that an older page holds.
  if (newest.nextCursor && items.at(-1) === message) return history;
  return { ...history, pages: [{ ...newest, items }, ...older] };
}

export function acceptMessage(client: QueryClient, myId: string, message: Message): void {
  const { groupId, pollId, sequence, author } = message;
  patchCache<History>(client, chatKey(groupId, pollId), (history) => withMessage(history, message));
  patchPoll(client, groupId, pollId, (poll) =>
    sequence <= poll.lastSequence
      ? poll
      : {
          ...poll,
          lastSequence: sequence,
          unreadCount: poll.unreadCount + (author?.userId === myId ? 0 : 1),
        },
  );
}

type MessageRef = Pick<Message, 'groupId' | 'pollId' | 'id'>;

/** Takes a deleted message's words off this device, also from chats and searches that are not on screen. */
export function acceptDeletion(client: QueryClient, { groupId, pollId, id }: MessageRef): void {
  function withoutWords(message: Message): Message {
    if (message.id === id) return { ...message, text: '', event: { kind: 'deleted' }, replyTo: null };
    return message.replyTo?.id === id ? { ...message, replyTo: { ...message.replyTo, text: null } } : message;
  }
  patchCache(
    client,
    chatKey(groupId, pollId),
    onEachPage<Message>((messages) => messages.map(withoutWords)),
  );
  client.removeQueries({ queryKey: ['search'], type: 'inactive' });
}

export function useDeleteMessage(): UseMutationResult<void, Error, MessageRef> {
  const client = useQueryClient();
  return useWrite<void, MessageRef>({
    mutationFn: ({ id }) => call(chatApi.remove, { params: { id } }),
    onSuccess: (_, message) => acceptDeletion(client, message),
  });
}

interface ReadMarker {
  groupId: string;
  pollId: string;
  readUpTo: number;
}

export function acceptReadMarker(client: QueryClient, { groupId, pollId, readUpTo }: ReadMarker): void {
  patchPoll(client, groupId, pollId, (poll) => ({
    ...poll,
    readUpTo: Math.max(readUpTo, poll.readUpTo ?? 0),
    unreadCount: readUpTo >= poll.lastSequence ? 0 : poll.unreadCount,
  }));
}

export async function markRead(client: QueryClient, marker: ReadMarker): Promise<void> {
  await call(chatApi.markRead, { params: { id: marker.pollId }, body: { sequence: marker.readUpTo } });
  acceptReadMarker(client, marker);
  // Only the server can count what is left of a chat that was read in part.
  if (client.getQueryData<Poll>(pollKeys.one(marker.groupId, marker.pollId))?.unreadCount)
    await refresh(client, ['polls'], marker.groupId);
}
