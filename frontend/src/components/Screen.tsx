import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, use, useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, usePalette } from '../contexts/palette';
import { COLUMN_WIDTH } from '../theme/scales';
import { stopAll } from '../utils/listeners';
import { OfflineBar } from './OfflineBar';
import { useFocusHolder } from './useWebPage';

/** Like `useIsFocused`, but it also works before sign-in, where there is no navigator. */
function useIsOnTop(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return stopAll(stops);
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

const TopBars = memo(function TopBars(): ReactNode {
  const { isDark } = usePalette();
  if (!useIsOnTop()) return null;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OfflineBar />
    </>
  );
});

/** Every screen's frame: ground, status bar, Offline bar, safe areas, keyboard room and a centred column. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = useFocusHolder();
  const paddingBottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-paddingBottom} style={styles.ground}>
      <View ref={column} role="main" style={[styles.column, { paddingTop: insets.top, paddingBottom }]}>
        <TopBars />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: palette.ground },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));
