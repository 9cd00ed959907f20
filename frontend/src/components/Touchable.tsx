import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { dimmed } from '../theme/scales';

export interface TouchableProps extends ViewProps {
  /** The accessible name, when the text inside does not give it. */
  label?: string;
  disabled?: boolean;
  onPress?(): unknown;
  onLongPress?(): void;
}

/** A button of any shape that shows when it is pressed. */
export function Touchable({ label, role = 'button', style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, rest.disabled && styles.disabled, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create(dimmed);
