import { moment } from '@porchlight/common/contracts/calendar';
import { id } from '@porchlight/common/contracts/fields';
import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { z } from 'zod';
import { groupSections, type Routes } from '../utils/routes';

/** The params that screens rely on. A link that was cut short or mistyped fails here. */
const soundParams = z
  .object({
    groupId: id,
    pollId: id,
    againPollId: id,
    messageId: id,
    postId: id,
    draftId: id,
    entryId: id,
    eventId: id,
    copyOf: id,
    section: z.enum(groupSections),
    kind: z.enum(['meetup', 'personal']),
    occurrenceStart: moment,
  })
  .partial()
  .optional();

/** The same paths serve the browser's address bar, app links and notifications. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/'), 'https://*'],
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const isSound = soundParams.safeParse(state && findFocusedRoute(state)?.params).success;
    return isSound ? state : getStateFromPath('/app/not-found', config);
  },
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          GroupsTab: {
            initialRouteName: 'Groups',
            screens: { Groups: { path: '', alias: ['join', 'sign-in'] }, Group: 'groups/:groupId/:section?' },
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
      NotFound: '*',
    },
  },
};
