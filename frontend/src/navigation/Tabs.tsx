import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { GroupsTabRoutes, TabRoutes } from '../utils/routes';
import { GroupHome } from './GroupHome';
import { stackOptions } from './stackOptions';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createStackNavigator<GroupsTabRoutes>();

function GroupsTab(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="Group" component={GroupHome} />
    </Stack.Navigator>
  );
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="history"
      // A browser would lay a detached tab out anew on each return.
      detachInactiveScreens={Platform.OS !== 'web'}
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
