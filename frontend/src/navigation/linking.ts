import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Routes } from '../utils/routes';

/** The same paths serve the browser's address bar, app links and notifications. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/'), 'https://*'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          GroupsTab: {
            initialRouteName: 'Groups',
            screens: { Groups: '', Group: 'groups/:groupId/:section?' },
          },
          Calendar: 'calendar',
          Search: 'search',
          Settings: 'settings',
        },
      },
      Inbox: 'inbox',
      Poll: 'groups/:groupId/polls/:pollId',
      PollEditor: 'groups/:groupId/plan',
      Post: 'groups/:groupId/posts/:postId',
      PostEditor: 'groups/:groupId/write',
      Entry: 'calendar/:kind/:entryId',
      EventEditor: 'calendar/event',
      OtherCalendars: 'calendar/other',
      MyThemes: 'themes',
      ThemeEditor: 'themes/:scope/edit',
      Profiles: 'settings/profiles',
      NotificationSettings: 'settings/notifications',
      ExportBlogs: 'settings/export',
      DeleteAccount: 'settings/delete-account',
    },
  },
};
