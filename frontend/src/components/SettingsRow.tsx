import { Switch } from '@gluestack-ui/themed/build/components/Switch';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/palette';
import { dimmed, radius, space } from '../theme/scales';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SettingsRowProps {
  label: string;
  /** A second line. */
  detail?: string;
  /** The present setting, at the far end. */
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron; null leaves it out. */
  trailing?: ReactNode;
  /** Makes the row one of several choices. */
  chosen?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function SettingsRow({
  label,
  detail,
  value,
  icon,
  leading,
  trailing,
  chosen,
  danger,
  disabled,
  onPress,
}: SettingsRowProps): ReactNode {
  const isChoice = chosen !== undefined;
  const mark = isChoice
    ? chosen && <Icon icon={Check} size={20} tone="accent" />
    : onPress && !danger && <Icon icon={ChevronRight} size={18} tone="muted" />;
  const content = (
    <>
      {icon && <Icon icon={icon} size={20} tone={danger ? 'danger' : 'muted'} />}
      {leading}
      <View style={styles.words}>
        <Text tone={danger ? 'danger' : 'text'}>{label}</Text>
        {!!detail && <Text variant="meta">{detail}</Text>}
      </View>
      {!!value && (
        <Text tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined ? mark : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 14,
    // The card clips what lies outside it, so the focus ring goes inside.
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  words: { flex: 1 },
  value: { maxWidth: '40%' },
});

interface Props extends Pick<SettingsRowProps, 'label' | 'detail' | 'icon' | 'leading' | 'disabled'> {
  on: boolean;
  onChange(on: boolean): void;
}

/** A finger can also tap the words. Keyboards and screen readers get the switch alone. */
export function SwitchRow({ on, onChange, disabled, ...row }: Props): ReactNode {
  const { accent, onAccent, outline, ground } = usePalette();
  return (
    <View style={switchRowStyles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!on)}
        style={switchRowStyles.words}
      >
        <SettingsRow {...row} />
      </Pressable>
      <Switch
        aria-label={row.label}
        value={on}
        isDisabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: outline, true: accent }}
        thumbColor={on ? onAccent : ground}
        // React Native's types lack this prop, which browsers take.
        {...{ activeThumbColor: onAccent }}
        ios_backgroundColor={outline}
        style={Platform.OS === 'web' && [switchRowStyles.switch, disabled && dimmed.disabled]}
      />
    </View>
  );
}

const switchRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  switch: { height: 24 },
  words: { flex: 1 },
});
