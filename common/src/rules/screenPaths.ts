/** Each screen's path below /app/. They serve the address bar, app links and notifications alike. */
export const screenPaths = {
  Groups: '',
  Group: 'groups/:groupId/:section?',
  Calendar: 'calendar',
  Search: 'search',
  Settings: 'settings',
  Inbox: 'inbox',
  InboxGroup: 'inbox/groups/:groupId/:section?',
  Poll: 'groups/:groupId/polls/:pollId',
  PollEditor: 'groups/:groupId/plan',
  Post: 'groups/:groupId/posts/:postId',
  PostEditor: 'groups/:groupId/write',
  Year: 'groups/:groupId/years/:year',
  Entry: 'calendar/:kind/:entryId',
  EventEditor: 'calendar/event',
  CalendarSearch: 'calendar/search',
  OtherCalendars: 'calendar/other',
  RecentlyDeleted: 'calendar/deleted',
  MyThemes: 'themes',
  ThemeEditor: 'themes/:scope/edit',
  Profiles: 'settings/profiles',
  NotificationSettings: 'settings/notifications',
  BlockedPeople: 'settings/blocked',
  ExportBlogs: 'settings/export',
  DeleteAccount: 'settings/delete-account',
};

/** As a post's `anchor`, it opens the post at its latest comment. */
export const THREAD_ANCHOR = 'thread';

/** Params that the screen's path does not name go in its query. Empty ones are left out. */
export function screenPath(
  screen: keyof typeof screenPaths,
  params: Record<string, string | null | undefined> = {},
): string {
  const unused = { ...params };
  const path = screenPaths[screen].replace(/\/:(\w+)\??/g, (_, name: string) => {
    delete unused[name];
    return params[name] ? `/${params[name]}` : '';
  });
  const query = Object.entries(unused)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
  return query ? `${path}?${query}` : path;
}

export const appPath = (path: string): string => `/app/${path}`;
