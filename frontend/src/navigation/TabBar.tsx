import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { themedStyles } from '../contexts/palette';
import { useWords } from '../contexts/words';
import { useMe } from '../services/me';
import { COLUMN_WIDTH, radius } from '../theme/scales';
import type { TabRoutes } from '../utils/routes';

const tabs = {
  GroupsTab: { word: 'groups', glyph: Users },
  Calendar: { word: 'calendar', glyph: CalendarDays },
  Search: { word: 'search', glyph: Search },
  Settings: { word: 'settings', glyph: undefined },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const myName = useMe().data?.displayName ?? '';
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { word, glyph } = tabs[name as keyof TabRoutes];
          const current = index === state.index;
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!current) navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              label={t(`general.tabs.${word}`)}
              aria-selected={current}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.halo, current && styles.current]}>
                {glyph ? (
                  <Icon glyph={glyph} size={26} tone={current ? 'accent' : 'muted'} />
                ) : (
                  <Avatar name={myName} />
                )}
              </View>
            </Touchable>
          );
        })}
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
