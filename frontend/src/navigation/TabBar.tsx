import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { themedStyles } from '../contexts/palette';
import { useMe } from '../services/me';
import { COLUMN_WIDTH, radius } from '../theme/scales';
import type { TabRoutes } from '../utils/routes';

const tabs = {
  GroupsTab: { word: 'groups', icon: Users },
  Calendar: { word: 'calendar', icon: CalendarDays },
  Search: { word: 'search', icon: Search },
  Settings: { word: 'settings', icon: undefined },
} as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  current: boolean;
}

function Tab({ routeKey, name, current, navigation }: TabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { word, icon } = tabs[name as keyof TabRoutes];
  function open(): void {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!current) navigation.navigate(name);
  }
  return (
    <Touchable
      role="tab"
      label={t(`general.tabs.${word}`)}
      aria-selected={current}
      onPress={open}
      style={styles.tab}
    >
      <View style={[styles.halo, current && styles.current]}>
        {icon ? <Icon icon={icon} size={26} tone={current ? 'accent' : 'muted'} /> : <MyAvatar />}
      </View>
    </Touchable>
  );
}

function MyAvatar(): ReactNode {
  return <Avatar name={useMe().data?.displayName ?? ''} />;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab key={key} routeKey={key} name={name} current={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.ground,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH },
  tab: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center' },
  halo: { width: 60, height: 42, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  current: { backgroundColor: palette.accentWash },
}));
