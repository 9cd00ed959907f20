import { moment } from '@porchlight/common/contracts/calendar';
import { id } from '@porchlight/common/contracts/fields';
import { inviteCodeIn, signInTokenIn } from '@porchlight/common/rules/links';
import { appPath, screenPath, screenPaths } from '@porchlight/common/rules/screenPaths';
import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { z } from 'zod';
import { getLatestLink } from '../services/stores/pendingLink';
import { dayOf } from '../utils/dates';
import { groupSections, type Routes } from '../utils/routes';

interface LinkParams {
  groupId?: string;
  occurrenceStart?: string;
  date?: string;
}

const meetups = ({ groupId }: LinkParams): string => screenPath('Group', { groupId, section: 'meetups' });
const blog = ({ groupId }: LinkParams): string => screenPath('Group', { groupId, section: 'blog' });
const settings = (): string => screenPath('Settings');
const calendar = ({ occurrenceStart, date }: LinkParams): string =>
  screenPath('Calendar', { date: occurrenceStart ? dayOf(occurrenceStart) : date });

const parents: Record<string, (params: LinkParams) => string> = {
  Poll: meetups,
  PollEditor: meetups,
  Post: blog,
  PostEditor: blog,
  Year: blog,
  Entry: calendar,
  EventEditor: calendar,
  CalendarSearch: calendar,
  OtherCalendars: calendar,
  RecentlyDeleted: calendar,
  MyThemes: settings,
  ThemeEditor: settings,
  Profiles: settings,
  NotificationSettings: settings,
  BlockedPeople: settings,
  ExportBlogs: settings,
  DeleteAccount: settings,
} satisfies Partial<Record<keyof Routes, unknown>>;

/** Where Back leads from a screen that a link or a reload opened. Screens not listed lead to Groups. */
export const parentPath = (screen: string, params: LinkParams = {}): string | undefined =>
  parents[screen] && appPath(parents[screen](params));

/** The params that screens rely on. A link that was cut short or mistyped fails here. */
const soundParams = z
  .object({
    groupId: id,
    pollId: id,
    againPollId: id,
    messageId: id,
    postId: id,
    partOf: id,
    draftId: id,
    entryId: id,
    eventId: id,
    copyOf: id,
    year: z.string().regex(/^[1-9]\d{3}$/),
    section: z.enum(groupSections),
    kind: z.enum(['meetup', 'personal']),
    occurrenceStart: moment,
  })
  .partial()
  .optional();

const { Groups, Group, Calendar, Search, Settings, ...coveringScreens } = screenPaths;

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
            screens: { Groups: { path: Groups, alias: ['join', 'sign-in'] }, Group },
          },
          Calendar,
          Search,
          Settings,
        },
      },
      ...coveringScreens,
      NotFound: '*',
    },
  },
};
