import { mailApi, type MailTopic } from '@porchlight/common/contracts/mail';
import {
  notificationsApi,
  type Notification,
  type NotificationKind,
  type NotificationSettings,
} from '@porchlight/common/contracts/notifications';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call } from './client/api';
import { allItems, byCursor, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

const keys = {
  inbox: ['notifications', null, 'inbox'],
  unread: ['notifications', null, 'unreadCount'],
  settings: ['notifications', null, 'preferences'],
} satisfies Record<string, DataKey>;

export const useInbox = (): UseInfiniteQueryResult<Notification[]> =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: keys.inbox,
    queryFn({ client, pageParam: cursor }) {
      // So that the bell never says otherwise than the inbox.
      if (!cursor) void client.invalidateQueries({ queryKey: keys.unread }, { cancelRefetch: false });
      return call(notificationsApi.list, { query: { cursor } });
    },
    select: allItems,
    // The counts of running chats and expiring photos change with no report.
    refetchOnMount: 'always',
  });

export const useUnread = (): UseQueryResult<{ count: number }> =>
  useQuery({ queryKey: keys.unread, queryFn: () => call(notificationsApi.unreadCount) });

export function useMarkInboxRead(): UseMutationResult<undefined, Error, string> {
  const client = useQueryClient();
  return useWrite({
    mutationFn: (upTo) => call(notificationsApi.markRead, { body: { upTo } }),
    onSuccess: () => client.invalidateQueries({ queryKey: keys.unread }),
  });
}

export const useNotificationSettings = (): UseQueryResult<NotificationSettings> =>
  useQuery({ queryKey: keys.settings, queryFn: () => call(notificationsApi.settings) });

export type MuteTarget = { kind: NotificationKind } | { topic: MailTopic } | { groupId: string };

function mute(target: MuteTarget, muted: boolean): Promise<undefined> {
  if ('kind' in target) return call(notificationsApi.switchKind, { params: target, body: { on: !muted } });
  if ('topic' in target) return call(mailApi.switchTopic, { params: target, body: { on: !muted } });
  return call(notificationsApi.muteGroup, { params: { id: target.groupId }, body: { muted } });
}

/** Takes whether the kind, mail or group should be muted. It stays pending until the settings show the change. */
export function useMute(target: MuteTarget): UseMutationResult<undefined, Error, boolean> {
  const client = useQueryClient();
  return useWrite({
    scope: { id: 'notification settings' },
    mutationFn: (muted) => mute(target, muted),
    onSuccess: () => client.invalidateQueries({ queryKey: keys.settings }),
  });
}

export const registerPushToken = (token: string): Promise<undefined> =>
  call(notificationsApi.registerDevice, { body: { token } });

export const markPollSeen = (id: string, revision: number): Promise<undefined> =>
  call(notificationsApi.markPollSeen, { params: { id }, body: { revision } });
