import { StatusBar } from 'expo-status-bar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, usePalette } from '../contexts/palette';
import { ScreenPlaceProvider } from '../contexts/screen';
import { COLUMN_WIDTH, space } from '../theme/scales';
import { useOnline } from '../utils/appState';
import { stopAll, type StopListening } from '../utils/listeners';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useFocusHolder } from './useWebPage';

export function OfflineBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" style={styles.bar}>
      <Icon icon={WifiOff} size={14} tone="ground" />
      <Text variant="tag" tone="ground">
        {t('general.offline')}
      </Text>
    </Row>
  );
}

/** Like `useIsFocused`, but it also works before sign-in, where there is no navigator. */
function useIsOnTop(): boolean {
  const { navigation } = use(ScreenPlaceProvider);
  const subscribe = (notify: () => void): StopListening => {
    const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
    return stopAll(stops);
  };
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function TopBars(): ReactNode {
  const { isDark } = usePalette();
  if (!useIsOnTop()) return null;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OfflineBar />
    </>
  );
}

/** Every screen's frame: ground, status bar, Offline bar, safe areas, keyboard room and, unless `wide`, a centred column. */
export function Screen({ wide, children }: { wide?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = useFocusHolder();
  const paddingBottom = use(ScreenPlaceProvider).hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-paddingBottom} style={styles.ground}>
      <View
        ref={column}
        role="main"
        style={[styles.column, wide && styles.wide, { paddingTop: insets.top, paddingBottom }]}
      >
        <TopBars />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: palette.ground },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  wide: { maxWidth: '100%' },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  bar: { justifyContent: 'center', paddingVertical: space.xs, backgroundColor: palette.text },
}));

/** Stays in view below what scrolls. */
export function Footer({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().footer, style]} />;
}

interface Props {
  gap?: number;
  children: ReactNode;
}

/** The scrolling, padded body of a form or page. */
export function ScrollBody({ gap = space.md, children }: Props): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { gap }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
});
