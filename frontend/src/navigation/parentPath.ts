import dayjs from 'dayjs';
import type { Routes } from '../utils/routes';

export interface LinkParams {
  groupId?: string;
  occurrenceStart?: string;
  date?: string;
}

const meetups = ({ groupId }: LinkParams): string => `groups/${groupId}/meetups`;
const blog = ({ groupId }: LinkParams): string => `groups/${groupId}/blog`;
const settings = (): string => 'settings';

function calendar({ occurrenceStart, date }: LinkParams): string {
  const day = occurrenceStart ? dayjs(occurrenceStart).format('YYYY-MM-DD') : date;
  return day ? `calendar?date=${encodeURIComponent(day)}` : 'calendar';
}

const parents: Record<string, (params: LinkParams) => string> = {
  Poll: meetups,
  PollEditor: meetups,
  Post: blog,
  PostEditor: blog,
  Entry: calendar,
  EventEditor: calendar,
  OtherCalendars: calendar,
  RecentlyDeleted: calendar,
  MyThemes: settings,
  ThemeEditor: settings,
  Profiles: settings,
  NotificationSettings: settings,
  ExportBlogs: settings,
  DeleteAccount: settings,
} satisfies Partial<Record<keyof Routes, unknown>>;

/** Where Back leads from a screen that a link or a reload opened. Screens not listed lead to Groups. */
export const parentPath = (screen: string, params: LinkParams = {}): string | undefined =>
  parents[screen] && `/app/${parents[screen](params)}`;
