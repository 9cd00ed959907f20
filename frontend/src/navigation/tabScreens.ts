import type { ComponentType } from 'react';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

export const tabScreens: Partial<Record<'Groups' | 'Calendar' | 'Search' | 'Settings', ComponentType>> = {
  // The first screen of each tab.
  Groups: GroupsScreen,
  Calendar: CalendarScreen,
  Search: SearchScreen,
  Settings: SettingsScreen,
};
