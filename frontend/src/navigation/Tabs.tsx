import { BottomTabBarHeightContext, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { GroupsTabRoutes, TabRoutes } from '../utils/routes';
import { GroupHome } from './GroupHome';
import { hasPlainScenes, PlainScenes, type ScenesProps } from './PlainScenes';
import { stackProps } from './stackProps';
import { TAB_HEIGHT, TabBar, type TabBarProps } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createStackNavigator<GroupsTabRoutes>();

function GroupsTab(): ReactNode {
  return (
    <Stack.Navigator {...stackProps}>
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="Group" component={GroupHome} />
    </Stack.Navigator>
  );
}

const plainly = (tabs: ScenesProps & TabBarProps): ReactElement => (
  <BottomTabBarHeightContext value={TAB_HEIGHT}>
    <PlainScenes {...tabs} />
    <TabBar {...tabs} />
  </BottomTabBarHeightContext>
);

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="history"
      layout={hasPlainScenes ? plainly : undefined}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="GroupsTab" component={GroupsTab} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
