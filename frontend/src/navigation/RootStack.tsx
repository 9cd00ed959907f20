import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { PostScreen } from '../screens/blog/post/PostScreen';
import { YearScreen } from '../screens/blog/year/YearScreen';
import { CalendarSearchScreen } from '../screens/calendar/CalendarSearchScreen';
import { EntryScreen } from '../screens/calendar/entry/EntryScreen';
import { EventEditorScreen } from '../screens/calendar/eventEditor/EventEditorScreen';
import { OtherCalendarsScreen } from '../screens/calendar/otherCalendars/OtherCalendarsScreen';
import { RecentlyDeletedScreen } from '../screens/calendar/recentlyDeleted/RecentlyDeletedScreen';
import { PostEditorScreen } from '../screens/editor/PostEditorScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { NotificationSettingsScreen } from '../screens/inbox/NotificationSettingsScreen';
import { PollEditorScreen } from '../screens/meetups/PollEditorScreen';
import { PollScreen } from '../screens/meetups/PollScreen';
import { ProfilesScreen } from '../screens/profiles/ProfilesScreen';
import { BlockedPeopleScreen } from '../screens/settings/BlockedPeopleScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { ExportBlogsScreen } from '../screens/settings/ExportBlogsScreen';
import { MyThemesScreen } from '../screens/themes/MyThemesScreen';
import { ThemeEditorScreen } from '../screens/themes/ThemeEditorScreen';
import type { Routes } from '../utils/routes';
import { NotFoundScreen } from './NotFoundScreen';
import { GroupRoute, screenLayout, stackOptions, Tabs } from './Tabs';

const Stack = createStackNavigator<Routes>();

/** The tabs, and the screens that cover them. */
export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="InboxGroup" component={GroupRoute} />
      <Stack.Screen name="Poll" component={PollScreen} />
      <Stack.Screen name="PollEditor" component={PollEditorScreen} />
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="Year" component={YearScreen} />
      <Stack.Screen name="PostEditor" component={PostEditorScreen} />
      <Stack.Screen name="Entry" component={EntryScreen} />
      <Stack.Screen name="EventEditor" component={EventEditorScreen} />
      <Stack.Screen name="CalendarSearch" component={CalendarSearchScreen} />
      <Stack.Screen name="OtherCalendars" component={OtherCalendarsScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="MyThemes" component={MyThemesScreen} />
      <Stack.Screen name="ThemeEditor" component={ThemeEditorScreen} />
      <Stack.Screen name="Profiles" component={ProfilesScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Stack.Screen name="ExportBlogs" component={ExportBlogsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
