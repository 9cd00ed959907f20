import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../contexts/palette';
import { radius, TOUCH_SIZE } from '../theme/scales';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Left out for a chip that acts rather than chooses. */
  chosen?: boolean;
  /** A filter's colour. Such a chip is filled quietly, since several are on at once. */
  dot?: string;
  leading?: ReactNode;
  onPress(): void;
}

/** The pill is lower than its touch target, so wrapped rows of chips need no row gap. */
export function Chip({ label, chosen, dot, leading, onPress }: Props): ReactNode {
  const styles = useStyles();
  const solid = chosen && !dot;
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, chosen && (solid ? styles.solid : styles.quiet)]}>
        {dot !== undefined && (
          <View style={[styles.dot, { borderColor: dot }, chosen && { backgroundColor: dot }]} />
        )}
        {leading}
        <Text
          variant="label"
          tone={solid ? 'ground' : chosen === false ? 'muted' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  solid: { backgroundColor: palette.text, borderColor: palette.text },
  quiet: { backgroundColor: palette.fill, borderColor: palette.fill },
  dot: { width: 9, height: 9, borderRadius: radius.pill, borderWidth: 1.5 },
  label: { flexShrink: 1, fontSize: 13 },
}));
