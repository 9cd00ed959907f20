// notifee's native half. Its own validators and event wiring still run.
import { NativeModules } from 'react-native';

export const mockNotices = {
  authorizationStatus: 1,
  timesAsked: 0,
  waiting: new Map<string, { notification: any; trigger: any }>(),
  shown: [] as any[],
};

const settings = async () => ({
  authorizationStatus: mockNotices.authorizationStatus,
  android: { alarm: 0 },
  ios: {},
});
const cancel = async (ids: string[]) => ids.forEach((id) => mockNotices.waiting.delete(id));

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  async createChannel() {},
  getInitialNotification: async () => null,
  getNotificationSettings: settings,
  requestPermission() {
    mockNotices.timesAsked++;
    return settings();
  },
  displayNotification: async (notification: object) => mockNotices.shown.push(notification),
  createTriggerNotification: async (notification: any, trigger: object) =>
    mockNotices.waiting.set(notification.id, { notification, trigger }),
  getTriggerNotifications: async () => [...mockNotices.waiting.values()],
  cancelTriggerNotificationsWithIds: cancel,
  cancelAllNotificationsWithIds: cancel,
  async cancelAllNotifications() {
    mockNotices.waiting.clear();
    mockNotices.shown = [];
  },
};
