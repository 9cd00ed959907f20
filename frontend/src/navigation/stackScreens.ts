import type { ComponentType } from 'react';
import { ProfilesScreen } from '../screens/profiles/ProfilesScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { NotificationSettingsScreen } from '../screens/inbox/NotificationSettingsScreen';
import { PollEditorScreen } from '../screens/meetups/PollEditorScreen';
import { PollScreen } from '../screens/meetups/PollScreen';
import type { Routes, ScreenProps } from '../utils/routes';

export const stackScreens: { [Name in Exclude<keyof Routes, 'Tabs'>]?: ComponentType<ScreenProps<Name>> } = {
  // Screens that cover the tabs.
  Poll: PollScreen,
  PollEditor: PollEditorScreen,
  Profiles: ProfilesScreen,
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
