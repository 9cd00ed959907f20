import { Switch } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { usePalette } from '../../contexts/palette';
import type { SwitchProps } from '../Device';

export function PhoneSwitch({ label, on, disabled, onChange }: SwitchProps): ReactNode {
  const { accent, outline } = usePalette();
  return (
    <Switch
      aria-label={label}
      value={on}
      isDisabled={disabled}
      onValueChange={onChange}
      trackColor={{ false: outline, true: accent }}
      thumbColor="#FFFFFF"
      ios_backgroundColor={outline}
    />
  );
}
