import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

// A drag with a mouse ends in a click on whatever it began on, in the same turn as its release.
let swipeIsEnding = false;

export function noteSwipeEnd(): void {
  swipeIsEnding = true;
  setTimeout(() => (swipeIsEnding = false));
}

/** Wraps what a tap does inside a `Swipeable`. */
export const unlessSwiped =
  <Value = void,>(act: (value: Value) => void) =>
  (value: Value): void => {
    if (!swipeIsEnding) act(value);
  };

interface Props {
  /** 1 for the next period, -1 for the one before. */
  onSwipe(by: number): void;
  children: ReactNode;
}

const TURNING_DISTANCE = 64;
const FLICK_SECONDS = 0.12;
const ENTERS_FROM = 56;

/** Follows a sideways drag, and turns the page when it is long or quick enough. Put it inside the scroller. */
export function Swipeable({ onSwipe, children }: Props): ReactNode {
  const shift = useSharedValue(0);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-14, 14])
    .failOffsetY([-14, 14])
    .onUpdate(({ translationX }) => shift.set(translationX / 2))
    .onEnd(({ translationX, velocityX }, completed) => {
      noteSwipeEnd();
      const thrown = translationX + velocityX * FLICK_SECONDS;
      const by = completed && Math.abs(thrown) > TURNING_DISTANCE ? -Math.sign(thrown) : 0;
      if (by) onSwipe(by);
      const settle = withTiming(0, { duration: 160 });
      shift.set(by ? withSequence(withTiming(by * ENTERS_FROM, { duration: 0 }), settle) : settle);
    });
  const motion = useAnimatedStyle(
    () => ({
      transform: [{ translateX: shift.get() }],
      opacity: Math.max(0.3, 1 - Math.abs(shift.get()) / 160),
    }),
    [shift],
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={motion}>{children}</Animated.View>
    </GestureDetector>
  );
}
