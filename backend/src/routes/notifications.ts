import { mailApi } from '@porchlight/common/contracts/mail';
import { MAX_UNREAD_COUNT, notificationsApi as api } from '@porchlight/common/contracts/notifications';
import { meetupRemindersApi } from '@porchlight/common/contracts/reminders';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { countUnread, listInbox, markInboxRead, markPollSeen } from '../notifications/inbox';
import { switchMailTopic } from '../notifications/mail/unsubscribing';
import { getNotificationSettings, muteGroup, registerDevice, switchKind } from '../notifications/preferences';
import { chooseMeetupReminders, getMeetupReminders } from '../services/polls/reminders';
import { serve } from './serve';

export function notificationRoutes(app: FastifyInstance, context: Context): void {
  serve(app, api.list, ({ viewer, query }) => listInbox(context, viewer, query.cursor));
  serve(app, api.unread, async ({ viewer }) => ({ hasUnread: (await countUnread(context, viewer, 1)) > 0 }));
  serve(app, api.unreadCount, async ({ viewer }) => ({
    count: await countUnread(context, viewer, MAX_UNREAD_COUNT),
  }));
  serve(app, api.markRead, ({ viewer, body }) => markInboxRead(context, viewer, body.upTo));
  serve(app, api.markPollSeen, ({ viewer, params, body }) =>
    markPollSeen(context, viewer, params.id, body.revision),
  );
  serve(app, api.settings, ({ viewer }) => getNotificationSettings(context, viewer));
  serve(app, api.switchKind, ({ viewer, params, body }) => switchKind(context, viewer, params.kind, body.on));
  serve(app, api.muteGroup, ({ viewer, params, body }) => muteGroup(context, viewer, params.id, body.muted));
  serve(app, api.registerDevice, ({ viewer, body }) => registerDevice(context, viewer, body.token));
  serve(app, mailApi.switchTopic, ({ viewer, params, body }) =>
    switchMailTopic(context, viewer, params.topic, body.on),
  );
  serve(app, meetupRemindersApi.get, ({ viewer, params }) => getMeetupReminders(context, viewer, params.id));
  serve(app, meetupRemindersApi.choose, ({ viewer, params, body }) =>
    chooseMeetupReminders(context, viewer, params.id, body),
  );
}
