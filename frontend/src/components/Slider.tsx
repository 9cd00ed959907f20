import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { themedStyles } from '../contexts/palette';
import { radius, TOUCH_SIZE } from '../theme/scales';

const THUMB = 24;
const screenReaderActions = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  /** A whole number from 0 to `max`. */
  value: number;
  max: number;
  /** Each step of a drag. */
  onSlide?(value: number): void;
  /** Once for each drag, key or screen reader's step. */
  onChange(value: number): void;
  /** Replaces the plain track, with a gradient for example. */
  track?: ReactNode;
  thumbStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

export function Slider({ label, value, max, onSlide, onChange, track, thumbStyle, style }: Props): ReactNode {
  const styles = useStyles();
  const travel = useRef(1);
  const lastStep = useRef<number>(undefined);
  const [held, setHeld] = useState<number>();
  const shown = held ?? value;
  const share = `${(shown / max) * 100}%` as const;
  const withinRange = (next: number): number => Math.max(0, Math.min(max, Math.round(next)));

  const follow = useLatestCallback(({ x }: { x: number }) => {
    const step = withinRange(((x - THUMB / 2) / travel.current) * max);
    if (step === lastStep.current) return;
    lastStep.current = step;
    setHeld(step);
    onSlide?.(step);
  });

  const release = useLatestCallback(() => {
    if (lastStep.current !== undefined) onChange(lastStep.current);
    lastStep.current = undefined;
    setHeld(undefined);
  });

  function onKeyDown(event: { key: string; preventDefault(): void }): void {
    const next = {
      ArrowLeft: value - 1,
      ArrowDown: value - 1,
      ArrowRight: value + 1,
      ArrowUp: value + 1,
      PageDown: value - max / 8,
      PageUp: value + max / 8,
      Home: 0,
      End: max,
    }[event.key];
    if (next === undefined) return;
    event.preventDefault();
    onChange(withinRange(next));
  }

  const drag = useMemo(
    () => Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow).onFinalize(release),
    [follow, release],
  );

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={shown}
        accessibilityActions={screenReaderActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(withinRange(value + (nativeEvent.actionName === 'increment' ? 1 : -1)))
        }
        // React Native's types lack this prop, which browsers honour.
        {...{ onKeyDown }}
        onLayout={({ nativeEvent }) => (travel.current = Math.max(1, nativeEvent.layout.width - THUMB))}
        style={[styles.target, style]}
      >
        <View style={styles.inert}>
          {track ?? (
            <View style={styles.track}>
              <View style={[styles.filled, { width: share }]} />
            </View>
          )}
        </View>
        <View style={[styles.travel, styles.inert]}>
          <View style={[styles.thumb, held !== undefined && styles.held, thumbStyle, { left: share }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { height: TOUCH_SIZE, justifyContent: 'center', borderRadius: radius.sm },
  inert: { pointerEvents: 'none' },
  track: { height: 4, borderRadius: radius.pill, backgroundColor: palette.hairline },
  filled: { height: 4, borderRadius: radius.pill, backgroundColor: palette.accent },
  travel: { position: 'absolute', left: 0, right: THUMB },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.pill, backgroundColor: palette.accent },
  held: { boxShadow: `0 0 0 8px ${palette.accent}29` },
}));
