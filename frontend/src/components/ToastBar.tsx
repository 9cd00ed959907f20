import { SECOND } from '@porchlight/common/durations';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../theme/scales';
import { useKeyboardHeight } from '../utils/keyboard';
import { useFeedback, type Toast } from './feedback';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ABOVE_TAB_BAR = 76;

const dismiss = (): void => useFeedback.setState({ toast: undefined });

export function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + useKeyboardHeight() + ABOVE_TAB_BAR;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismiss, (toast.action ? 8 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View style={[styles.lane, { bottom }]}>
      <View role="status" style={styles.toast}>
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
            <Text kind="strong" tone="ground" style={styles.actionLabel}>
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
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
    backgroundColor: palette.text,
    pointerEvents: 'box-none',
  },
  text: { flexShrink: 1, paddingVertical: 12, pointerEvents: 'none' },
  action: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
