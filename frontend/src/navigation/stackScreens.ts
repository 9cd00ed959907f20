import type { ComponentType } from 'react';
import { PostScreen } from '../screens/blog/PostScreen';
import { EventEditorScreen } from '../screens/calendar/eventEditor/EventEditorScreen';
import { OtherCalendarsScreen } from '../screens/calendar/otherCalendars/OtherCalendarsScreen';
import { ProfilesScreen } from '../screens/profiles/ProfilesScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { NotificationSettingsScreen } from '../screens/inbox/NotificationSettingsScreen';
import { PollEditorScreen } from '../screens/meetups/PollEditorScreen';
import { PollScreen } from '../screens/meetups/PollScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { ExportBlogsScreen } from '../screens/settings/ExportBlogsScreen';
import { MyThemesScreen } from '../screens/themes/MyThemesScreen';
import { ThemeEditorScreen } from '../screens/themes/ThemeEditorScreen';
import { PostEditorScreen } from '../screens/editor/PostEditorScreen';
import type { Routes, ScreenProps } from '../utils/routes';
import { EntryScreen } from '../screens/calendar/entry/EntryScreen';
import { NotFoundScreen } from './NotFoundScreen';

export const stackScreens: { [Name in Exclude<keyof Routes, 'Tabs'>]?: ComponentType<ScreenProps<Name>> } = {
  // Screens that cover the tabs.
  Post: PostScreen,
  Entry: EntryScreen,
  Poll: PollScreen,
  PostEditor: PostEditorScreen,
  PollEditor: PollEditorScreen,
  Profiles: ProfilesScreen,
  DeleteAccount: DeleteAccountScreen,
  ExportBlogs: ExportBlogsScreen,
  MyThemes: MyThemesScreen,
  ThemeEditor: ThemeEditorScreen,
  EventEditor: EventEditorScreen,
  OtherCalendars: OtherCalendarsScreen,
  NotFound: NotFoundScreen,
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
