import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GroupsTabRoutes, TabRoutes } from '../utils/routes';
import { GroupHome } from './GroupHome';
import { stackOptions } from './stackOptions';
import { TabBar } from './TabBar';
import { tabScreens } from './tabScreens';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createStackNavigator<GroupsTabRoutes>();
const Blank = (): ReactNode => <View />;

function GroupsTab(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Groups" component={tabScreens.Groups ?? Blank} />
      <Stack.Screen name="Group" component={GroupHome} />
    </Stack.Navigator>
  );
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="GroupsTab" component={GroupsTab} />
      <Tab.Screen name="Calendar" component={tabScreens.Calendar ?? Blank} />
      <Tab.Screen name="Search" component={tabScreens.Search ?? Blank} />
      <Tab.Screen name="Settings" component={tabScreens.Settings ?? Blank} />
    </Tab.Navigator>
  );
}
