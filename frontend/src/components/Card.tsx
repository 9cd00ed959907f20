import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../contexts/palette';
import { radius, space } from '../theme/scales';
import { Touchable } from './Touchable';

interface Props {
  variant?: 'filled' | 'hairline';
  label?: string;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'filled', label, onPress, style, children }: Props): ReactNode {
  const styles = useStyles();
  const frame = [styles.card, styles[variant], style];
  if (!onPress) return <View style={frame}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={frame}>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { padding: space.md, borderRadius: radius.md },
  filled: { backgroundColor: palette.fill },
  hairline: { borderWidth: 1, borderColor: palette.hairline },
}));
