import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radius, TOUCH_SIZE } from '../theme/scales';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconComponent;
  label: string;
  tone?: Tone;
  size?: number;
}

export function IconButton({ icon, tone, size, style, children, ...rest }: Props): ReactNode {
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <Icon icon={icon} tone={tone} size={size} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
