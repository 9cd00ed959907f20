import { BottomTabBarHeightContext, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ScreenPlaceProvider } from '../contexts/screen';
import { BlogSection, NewPostButton } from '../screens/blog/BlogSection';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { FlashSection } from '../screens/flash/FlashSection';
import { AddFlashButton } from '../screens/flash/UploadBar';
import { GroupScreen, type GroupRouteProps } from '../screens/groups/GroupScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { InviteButton } from '../screens/groups/members/InviteCard';
import { MembersSection } from '../screens/groups/members/MembersSection';
import { MeetupsSection, NewPollButton } from '../screens/meetups/list/MeetupsSection';
import { ProfileSwitcher } from '../screens/profiles/ProfileSwitcher';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { GroupsTabRoutes, TabRoutes } from '../utils/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createStackNavigator<GroupsTabRoutes>();

export const stackOptions: StackNavigationOptions = {
  headerShown: false,
  // Screens scroll inside themselves, where a browser's card would grow with its content.
  cardStyle: { flex: 1 },
  // A browser gives a detached screen no height, and FlashList then mounts every row.
  detachPreviousScreen: Platform.OS !== 'web',
};

function ScreenPlace({ children }: { children: ReactNode }): ReactNode {
  const place = {
    navigation: use(NavigationContext),
    hasTabBar: use(BottomTabBarHeightContext) !== undefined,
  };
  return <ScreenPlaceProvider value={place}>{children}</ScreenPlaceProvider>;
}

/** Every navigator takes this. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenPlace>{children}</ScreenPlace>
);

const sections = {
  meetups: { Body: MeetupsSection, Action: NewPollButton },
  flash: { Body: FlashSection, Action: AddFlashButton },
  blog: { Body: BlogSection, Action: NewPostButton },
  members: { Body: MembersSection, Action: InviteButton },
};

export function GroupRoute(props: GroupRouteProps): ReactNode {
  return <GroupScreen {...props} sections={sections} ProfileSwitcher={ProfileSwitcher} />;
}

function GroupsTab(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="Group" component={GroupRoute} />
    </Stack.Navigator>
  );
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="GroupsTab" component={GroupsTab} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
