import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { Icon } from '../../../components/Icon';
import { SHEET_MOTION } from '../../../components/SheetPanel';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';

const PULL_TO_TOGGLE = 32;
const GRIP_HEIGHT = 20;
/** A browser follows the end of a drag with a click, within this many milliseconds. */
const CLICK_AFTER_DRAG = 200;

interface Props {
  isRaised: boolean;
  minHeight: number;
  /** Names what comes back when it is lowered. */
  lowerLabel: string;
  onToggle(): void;
  children: ReactNode;
}

/** The panel at the foot of a poll or a meetup. Its handle is pulled or tapped. */
export function ChatDrawer({ isRaised, minHeight, lowerLabel, onToggle, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pull = useSharedValue(0);
  // Sliding, unlike stretching, does not have the messages measured again in every frame.
  const slide = useSharedValue(0);
  const pulled = useAnimatedStyle(
    () => ({ marginTop: pull.get(), transform: [{ translateY: slide.get() }] }),
    [pull, slide],
  );
  const draggedAt = useRef(0);

  function toggle(): void {
    const lastStretch = isRaised ? -PULL_TO_TOGGLE : PULL_TO_TOGGLE;
    pull.set(0);
    slide.set(withSequence(withTiming(lastStretch, { duration: 0 }), withTiming(0, SHEET_MOTION)));
    onToggle();
  }

  const release = useLatestCallback((distance: number) => {
    draggedAt.current = Date.now();
    if ((isRaised ? distance : -distance) > PULL_TO_TOGGLE) toggle();
    else pull.set(withTiming(0, SHEET_MOTION));
  });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-space.sm, space.sm])
    .onUpdate(({ translationY }) => pull.set((isRaised ? Math.max : Math.min)(0, translationY)))
    .onEnd(({ translationY }) => release(translationY));

  return (
    <Animated.View role="region" aria-label={t('chat.title')} style={[styles.drawer, { minHeight }, pulled]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={!isRaised && styles.overMessages}>
          <Touchable
            label={isRaised ? lowerLabel : t('chat.raise')}
            onPress={() => Date.now() - draggedAt.current > CLICK_AFTER_DRAG && toggle()}
            style={[styles.handle, isRaised && styles.raisedHandle]}
          >
            {isRaised ? (
              <>
                <Icon icon={ChevronDown} size={18} tone="muted" />
                <Text variant="label" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {lowerLabel}
                </Text>
              </>
            ) : (
              <View style={styles.grip} />
            )}
          </Touchable>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  drawer: { flex: 1, borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.ground },
  // The grip is low, so the rest of its touch target lies over the oldest message in view.
  overMessages: { zIndex: 1, width: '50%', alignSelf: 'center', marginBottom: GRIP_HEIGHT - TOUCH_SIZE },
  handle: { height: TOUCH_SIZE, flexDirection: 'row', justifyContent: 'center', gap: space.xs },
  raisedHandle: { alignItems: 'center' },
  grip: {
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
    opacity: 0.5,
  },
}));
