import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useDevice } from '../contexts/device';
import type { TapTargetProps } from '../device/quickParts';

export interface TouchableProps extends TapTargetProps {
  /** The accessible name, when the text inside does not give it. */
  label?: string;
  onLongPress?(): void;
}

/** A button of any shape that shows when it is pressed. */
export function Touchable({ label, role = 'button', style, ...rest }: TouchableProps): ReactNode {
  const { quickParts } = useDevice();
  const look = [style, rest.disabled && styles.disabled];
  if (quickParts && !rest.onLongPress)
    return <quickParts.TapTarget {...rest} role={role} aria-label={label} style={look} />;
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
