import { Button as BaseButton } from '@gluestack-ui/themed/build/components/Button';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../theme/scales';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';

const tones = {
  filled: 'onAccent',
  quiet: 'text',
  outlined: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof tones;
  icon?: IconComponent;
  loading?: boolean;
  /** Lower and narrower, for headers and rows. */
  compact?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  loading,
  compact,
  disabled,
  style,
  onPress,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <BaseButton
      {...rest}
      isDisabled={disabled}
      aria-label={rest['aria-label'] ?? label}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
    >
      {icon && !loading && <Icon icon={icon} size={20} tone={tones[variant]} />}
      <Text
        variant="strong"
        tone={tones[variant]}
        centred
        maxFontSizeMultiplier={compact ? 1.4 : 2}
        style={[styles.label, loading && styles.hidden]}
      >
        {label}
      </Text>
      {loading && (
        <View style={[StyleSheet.absoluteFill, styles.spinner]}>
          <Spinner tone={tones[variant]} />
        </View>
      )}
    </BaseButton>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: 14 },
  filled: { backgroundColor: palette.accent },
  quiet: { backgroundColor: palette.fill },
  outlined: { borderWidth: 1, borderColor: palette.accent },
  plain: { paddingHorizontal: space.sm },
  danger: { backgroundColor: palette.dangerWash },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  spinner: { alignItems: 'center', justifyContent: 'center' },
}));
