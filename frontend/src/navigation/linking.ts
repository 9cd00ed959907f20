import { moment } from '@porchlight/common/contracts/calendar';
import { id } from '@porchlight/common/contracts/fields';
import { inviteCodeIn, signInTokenIn } from '@porchlight/common/rules/links';
import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { z } from 'zod';
import { getLatestLink } from '../services/stores/pendingLink';
import { groupSections, type Routes } from '../utils/routes';
import { parentPath } from './parentPath';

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
  // A phone's own opening link would be followed again for each account.
  getInitialURL: getLatestLink,
  // An invite or a sign-in link opens over the screen in use.
  filter: (link) => link.includes('/app/') && !inviteCodeIn(link) && !signInTokenIn(link),
  getStateFromPath(path, config) {
    // Phones leave the fragment in the path, and some mail apps escape its sign.
    const state = getStateFromPath(path.replace(/(#|%23).*/, ''), config);
    const route = state && findFocusedRoute(state);
    if (!soundParams.safeParse(route?.params).success) return getStateFromPath('/app/not-found', config);
    const parent = route && parentPath(route.name, route.params);
    const beneath = parent && getStateFromPath(parent, config);
    return state && beneath ? { ...state, routes: [...beneath.routes, ...state.routes.slice(1)] } : state;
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
      InboxGroup: 'inbox/groups/:groupId/:section?',
      Poll: 'groups/:groupId/polls/:pollId',
      PollEditor: 'groups/:groupId/plan',
      Post: 'groups/:groupId/posts/:postId',
      PostEditor: 'groups/:groupId/write',
      Entry: 'calendar/:kind/:entryId',
      EventEditor: 'calendar/event',
      OtherCalendars: 'calendar/other',
      RecentlyDeleted: 'calendar/deleted',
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
