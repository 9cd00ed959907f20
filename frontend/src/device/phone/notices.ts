// notifee is no longer kept up, so no other file touches it.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
  type TriggerNotification,
} from '@notifee/react-native';
import { DAY, MINUTE, SECOND } from '@porchlight/common/durations';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import { lightPalette } from '../../theme/palettes';
import { serverNow } from '../../utils/serverClock';
import type { Notice, ReminderBlocker, Reminders, TimedNotice } from '../reminders';

const inTurn = pLimit(1);
let permissionAsked: Promise<unknown> | undefined;
let openPath: ((path: string) => void) | undefined;
let pathWaiting: string | undefined;

// Asking pauses the app on Android and returning schedules again, so asking each time would never end.
const askOnce = (): Promise<unknown> => (permissionAsked ??= notifee.requestPermission());

/** Android reads a notification's words as HTML. */
const asPlainText = (text: string): string =>
  Platform.OS === 'android' ? text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`) : text;

async function notificationOf({ title, body, path, channel }: Notice): Promise<Notification> {
  const channelId = await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    title: asPlainText(title),
    body: asPlainText(body),
    data: { path },
    ...Platform.select({
      android: {
        android: {
          channelId,
          smallIcon: 'notice_icon',
          color: lightPalette.accent,
          pressAction: { id: 'default' },
        },
      },
      default: { ios: { sound: 'default' } } as Notification,
    }),
  };
}

function follow(notification: Notification | undefined): void {
  const path = notification?.data?.path;
  if (typeof path !== 'string') return;
  if (openPath) openPath(path);
  else pathWaiting = path;
}

async function hear({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) follow(detail.notification);
}

// The tap that starts the app comes before any screen does.
notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent(hear);
if (Platform.OS === 'android')
  void inTurn(async () => follow((await notifee.getInitialNotification())?.notification));

const mayBeExact = ({ android }: NotificationSettings): boolean =>
  android.alarm !== AndroidNotificationSetting.DISABLED;

async function blocker(): Promise<ReminderBlocker | null> {
  const settings = await notifee.getNotificationSettings();
  if (settings.authorizationStatus === AuthorizationStatus.DENIED) return 'off';
  return mayBeExact(settings) ? null : 'late';
}

/** The server no longer lists a reminder whose time has come, while Android may still be holding it back. */
const isOverdue = ({ trigger }: TriggerNotification): boolean =>
  trigger.type === TriggerType.TIMESTAMP &&
  trigger.timestamp < serverNow() + MINUTE &&
  trigger.timestamp > serverNow() - DAY;

async function schedule(notices: TimedNotice[]): Promise<void> {
  const waiting = (await notifee.getTriggerNotifications())
    .filter((scheduled) => !isOverdue(scheduled))
    .flatMap(({ notification }) => notification.id ?? []);
  const unwanted = waiting.filter((id) => !notices.some((notice) => notice.id === id));
  if (unwanted.length) await notifee.cancelTriggerNotifications(unwanted);
  if (!notices.length) return;

  await askOnce();
  const type = mayBeExact(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const notice of notices) {
    const notification = { ...(await notificationOf(notice)), id: notice.id };
    // notifee refuses a time that has passed.
    if (notice.at < Date.now() + SECOND) continue;
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.at,
      alarmManager: { type },
    });
  }
}

async function clear(): Promise<void> {
  pathWaiting = undefined;
  await notifee.cancelAllNotifications();
}

export async function showNotice(notice: Notice): Promise<void> {
  await askOnce();
  await notifee.displayNotification(await notificationOf(notice));
}

export const phoneReminders: Reminders = {
  schedule: (notices) => inTurn(schedule, notices),
  clear: () => inTurn(clear),
  blocker: () => inTurn(blocker),
  openSettings: (which) =>
    void (which === 'late' ? notifee.openAlarmPermissionSettings() : Linking.openSettings()),
  onOpen(listener) {
    openPath = listener;
    if (pathWaiting) listener(pathWaiting);
    pathWaiting = undefined;
    return () => (openPath = undefined);
  },
};
