import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import type { Tone } from '../../../theme/palettes';
import { radius, TOUCH_SIZE } from '../../../theme/scales';

interface Props {
  glyph: Glyph;
  label: string;
  /** Left out for a tool that acts rather than switches. */
  active?: boolean;
  disabled?: boolean;
  tone?: Tone;
  onPress(): void;
}

export function ToolButton({ glyph, active, tone, onPress, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role={active === undefined ? 'button' : 'checkbox'}
      aria-checked={active}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.face, active && styles.active]}>
        <Icon glyph={glyph} size={20} tone={active ? 'onAccent' : tone} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 4, borderRadius: radius.md },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  active: { backgroundColor: palette.accent },
}));
