import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../contexts/palette';
import { HEADER_HEIGHT, radius, space, TOUCH_SIZE } from '../theme/scales';
import { useKeyboardHeight } from '../utils/layout';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useFeedback, type Toast } from './feedback';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ABOVE_TAB_BAR = 76;

const dismiss = (): void => useFeedback.setState({ toast: undefined });

export function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + useKeyboardHeight() + ABOVE_TAB_BAR;
  const place = useFeedback(({ openSheets }) => openSheets > 0)
    ? { top: insets.top + HEADER_HEIGHT }
    : { bottom };
  useEffect(() => {
    const timer = setTimeout(dismiss, toast.endsAt - performance.now());
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View style={[styles.lane, place]}>
      <View
        role="status"
        style={[styles.toast, { borderColor: palette.muted, backgroundColor: palette.text }]}
      >
        <Text tone="ground" style={styles.text}>
          {toast.text}
        </Text>
        {toast.action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismiss();
              toast.action?.onPress();
            }}
          >
            <Text variant="strong" tone="ground" style={styles.actionLabel}>
              {toast.action.label}
            </Text>
          </Touchable>
        )}
        {toast.action && <DoubleTapGuard key={toast.endsAt} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    pointerEvents: 'box-none',
  },
  text: { flexShrink: 1, paddingVertical: 12, pointerEvents: 'none' },
  action: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
