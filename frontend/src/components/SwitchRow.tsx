import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDevice } from '../contexts/device';
import { space } from '../theme/scales';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface Props extends Pick<SettingsRowProps, 'label' | 'detail' | 'glyph' | 'leading' | 'disabled'> {
  on: boolean;
  onChange(on: boolean): void;
}

/** A finger can also tap the words. Keyboards and screen readers get the switch alone. */
export function SwitchRow({ on, onChange, disabled, ...row }: Props): ReactNode {
  const { Switch } = useDevice();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!on)}
        style={styles.words}
      >
        <SettingsRow {...row} />
      </Pressable>
      <Switch label={row.label} on={on} disabled={disabled} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  words: { flex: 1 },
});
