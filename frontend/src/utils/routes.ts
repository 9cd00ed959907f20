import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export const groupSections = ['meetups', 'flash', 'blog', 'members'] as const;
export type GroupSection = (typeof groupSections)[number];

export type GroupsTabRoutes = {
  Groups: undefined;
  Group: { groupId: string; section?: GroupSection; photoId?: string };
};

export type TabRoutes = {
  GroupsTab: NavigatorScreenParams<GroupsTabRoutes> | undefined;
  Calendar: { date?: string } | undefined;
  Search: undefined;
  Settings: undefined;
};

/** Names one occurrence of a calendar entry. A meetup's `entryId` is its poll's id. */
export type EntryParams = { kind: 'meetup' | 'personal'; entryId: string; occurrenceStart: string };

/** The day, and perhaps the hours as HH:mm, for a new event or poll. An end up to the start is on the next day. */
export type TimeSlot = { date?: string; start?: string; end?: string };

/** Params are ids and dates only, since each screen also has an address that survives a reload. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Inbox: undefined;
  /** A group opened from a notice. It lies over the inbox, so that Back returns there. */
  InboxGroup: GroupsTabRoutes['Group'];
  Poll: { groupId: string; pollId: string; messageId?: string };
  PollEditor: { groupId: string; pollId?: string; againPollId?: string; birthdayOf?: string } & TimeSlot;
  /** `anchor` is where it opens: at a part or a comment, by its id, or at `THREAD_ANCHOR`. */
  Post: { groupId: string; postId: string; photoId?: string; anchor?: string };
  PostEditor: { groupId: string; draftId?: string; postId?: string; partOf?: string } & Partial<EntryParams>;
  Year: { groupId: string; year: string };
  Entry: EntryParams;
  EventEditor: ({ eventId?: string; occurrenceStart?: string; copyOf?: string } & TimeSlot) | undefined;
  CalendarSearch: undefined;
  OtherCalendars: undefined;
  RecentlyDeleted: undefined;
  MyThemes: undefined;
  ThemeEditor: { scope: 'blog' | 'app'; themeId?: string; startFrom?: string };
  Profiles: undefined;
  NotificationSettings: undefined;
  BlockedPeople: undefined;
  ExportBlogs: undefined;
  DeleteAccount: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` this way.
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

/** Use as `navigation.navigate(...toGroup(id, 'blog'))`. */
export const toGroup = (groupId: string, section?: GroupSection): ['Tabs', Routes['Tabs'], { pop: true }] => [
  'Tabs',
  { screen: 'GroupsTab', params: { screen: 'Group', params: { groupId, section }, initial: false } },
  { pop: true },
];

export const toGroups = (): ['Tabs', Routes['Tabs'], { pop: true }] => [
  'Tabs',
  { screen: 'GroupsTab', params: { screen: 'Groups', pop: true } },
  { pop: true },
];

/** A link names an entry only while it has all three parts. */
export const namedEntry = ({
  kind,
  entryId,
  occurrenceStart,
}: { [Part in keyof EntryParams]?: EntryParams[Part] | null }): EntryParams | undefined =>
  kind && entryId && occurrenceStart ? { kind, entryId, occurrenceStart } : undefined;
