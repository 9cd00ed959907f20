import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id, instant, line } from './fields';
import { mailSettings } from './mail';
import { cursor, pageOf } from './paging';

/** The kinds that every released app can draw. Those apps fail on any other, so this list never grows. */
const baseKind = z.enum([
  'newPoll',
  'deadlineNear',
  'deadlinePassed',
  'confirmed',
  'cancelled',
  'chat',
  'newPost',
  'comments',
  'flash',
  'flashExpiring',
  'newMember',
]);
type BaseKind = z.infer<typeof baseKind>;

const addedKind = z.enum([
  'flashComments',
  'groupDeleted',
  'groupRestored',
  'newDates',
  'nudge',
  'changed',
  'newPart',
  'hearts',
  'meetupReminder',
  'eventReminder',
  'morningAfter',
]);

/** Whose icon an app shows for a kind that it does not know. */
const nearestBaseKinds: Record<z.infer<typeof addedKind>, BaseKind> = {
  flashComments: 'comments',
  groupDeleted: 'cancelled',
  groupRestored: 'newMember',
  newDates: 'newPoll',
  nudge: 'deadlineNear',
  changed: 'confirmed',
  newPart: 'newPost',
  hearts: 'newPost',
  meetupReminder: 'deadlineNear',
  eventReminder: 'deadlineNear',
  morningAfter: 'flash',
};

export const notificationKind = z.enum([...baseKind.options, ...addedKind.options]);
export type NotificationKind = z.infer<typeof notificationKind>;

const isBaseKind = (kind: NotificationKind): kind is BaseKind => kind in baseKind.enum;

export const baseKindOf = (kind: NotificationKind): BaseKind =>
  isBaseKind(kind) ? kind : nearestBaseKinds[kind];

export const notification = z.object({
  id,
  kind: baseKind,
  /** A `NotificationKind`, perhaps of a later release. A client that does not know it goes by `kind`. */
  exactKind: z.string(),
  /** In the user's language and zone. A second line may say when and where. */
  text: z.string(),
  count: z.int(),
  /** The nil UUID for a personal reminder. */
  groupId: id,
  groupName: z.string(),
  /** The screen to open, below /app/. */
  path: z.string(),
  lastAt: instant,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notification>;

export const notificationSettings = z.object({
  kindsOff: z.array(notificationKind),
  mutedGroupIds: z.array(id),
  mail: mailSettings,
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

export const MAX_UNREAD_COUNT = 100;

export const notificationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'My inbox, newest first',
    query: z.object({ cursor }),
    response: pageOf(notification),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'Whether my inbox holds anything unread',
    response: z.object({ hasUnread: z.boolean() }),
  }),
  unreadCount: endpoint({
    method: 'GET',
    path: '/notifications/unread/count',
    summary: `How many rows of my inbox are unread, up to ${MAX_UNREAD_COUNT}`,
    response: z.object({ count: z.int() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark my inbox read up to a moment',
    body: z.object({ upTo: instant }),
  }),
  markPollSeen: endpoint({
    method: 'PUT',
    path: '/polls/:id/seen',
    summary: 'Say that I have seen a meetup as of a revision, so that its news is read and not mailed',
    params: byId,
    body: z.object({ revision: z.int32().min(0) }),
    background: true,
  }),
  settings: endpoint({
    method: 'GET',
    path: '/notifications/settings',
    summary: 'What I have switched off or muted',
    response: notificationSettings,
  }),
  switchKind: endpoint({
    method: 'PUT',
    path: '/notifications/kinds/:kind',
    summary: 'Switch a kind of notification on or off',
    params: z.object({ kind: notificationKind }),
    body: z.object({ on: z.boolean() }),
  }),
  muteGroup: endpoint({
    method: 'PUT',
    path: '/groups/:id/mute',
    summary: 'Mute or unmute a group',
    params: byId,
    body: z.object({ muted: z.boolean() }),
  }),
  registerDevice: endpoint({
    method: 'PUT',
    path: '/me/push-token',
    summary: "Register this device's push token, for as long as its session lasts",
    body: z.object({ token: line(1, 512).max(512) }),
  }),
};
