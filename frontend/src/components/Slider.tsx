import {
  Slider as BaseSlider,
  SliderFilledTrack,
  SliderThumb,
  SliderTrack,
} from '@gluestack-ui/themed/build/components/Slider';
import { useId, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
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
  const id = useId();
  const travel = useRef(1);
  const lastStep = useRef<number>(undefined);
  const [held, setHeld] = useState<number>();
  const shown = held ?? value;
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

  // On phones, gluestack's own drag starts only on the thumb, and a sheet or a list can take it away.
  const drag = useMemo(
    () => Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow).onFinalize(release),
    [follow, release],
  );

  // Browsers get a range input from gluestack. Phones' screen readers get nothing, so the whole is the control.
  const access: ViewProps =
    Platform.OS === 'web'
      ? { role: 'group' }
      : {
          accessible: true,
          role: 'slider',
          accessibilityValue: { min: 0, max, now: shown },
          accessibilityActions: screenReaderActions,
          onAccessibilityAction: ({ nativeEvent }) =>
            onChange(withinRange(value + (nativeEvent.actionName === 'increment' ? 1 : -1))),
        };

  return (
    <GestureDetector gesture={drag}>
      <BaseSlider
        {...access}
        id={id}
        aria-label={label}
        value={shown}
        maxValue={max}
        onChange={onChange}
        onLayout={({ nativeEvent }) => (travel.current = Math.max(1, nativeEvent.layout.width - THUMB))}
        style={[styles.target, style]}
      >
        <SliderTrack as={View} style={[styles.inert, !track && styles.track]}>
          {track ?? <SliderFilledTrack style={styles.filled} />}
        </SliderTrack>
        <View style={[styles.travel, styles.inert]}>
          <SliderThumb style={[styles.thumb, held !== undefined && styles.held, thumbStyle]} />
        </View>
      </BaseSlider>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { height: TOUCH_SIZE, justifyContent: 'center', borderRadius: radius.sm },
  inert: { pointerEvents: 'none' },
  track: { height: 4, borderRadius: radius.pill, backgroundColor: palette.hairline },
  filled: { height: 4, borderRadius: radius.pill, backgroundColor: palette.accent },
  travel: { position: 'absolute', left: THUMB / 2, right: THUMB / 2 },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.pill, backgroundColor: palette.accent },
  held: { boxShadow: `0 0 0 8px ${palette.accent}29` },
}));
