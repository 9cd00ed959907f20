import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../theme/scales';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** `badge` puts a dot on a segment, and is read out after its label. */
  options: readonly { value: Value; label: string; badge?: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Tabs switch what is shown below; radios set a value. */
  as?: 'tab' | 'radio';
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  as = 'tab',
  label,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role={as === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={as}
            accessibilityHint={option.badge}
            {...(as === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="label"
                tone={chosen ? 'ground' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
              {!!option.badge && !chosen && <View style={styles.dot} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: palette.text },
  label: { flexShrink: 1 },
  // It takes no room, so that labels stay put as it comes and goes.
  dot: {
    width: 6,
    height: 6,
    marginRight: -6,
    left: 2,
    top: -6,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
