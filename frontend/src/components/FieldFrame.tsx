import { Input } from '@gluestack-ui/themed/build/components/Input';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../contexts/palette';
import { space, TOUCH_SIZE } from '../theme/scales';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  /** Drawn on the border. Left out while the label is still inside an empty field. */
  label?: string;
  error?: string;
  icon?: IconComponent;
  focused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The pill around an input, with room below for its error. */
export function FieldFrame({ label, error, icon, focused, style, children }: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Input isInvalid={!!error} style={[styles.pill, focused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon icon={icon} size={18} tone="muted" />}
        {children}
      </Input>
      {label !== undefined && (
        <Text
          aria-hidden
          variant="meta"
          tone={error ? 'danger' : focused ? 'accent' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      <View style={styles.below}>
        {!!error && (
          <Text role="alert" variant="meta" tone="danger">
            {error}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { paddingTop: space.sm },
  pill: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: TOUCH_SIZE / 2 + 1,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  wrong: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  label: {
    position: 'absolute',
    top: space.sm,
    transform: [{ translateY: '-50%' }],
    left: 14,
    maxWidth: '85%',
    paddingHorizontal: space.xs,
    fontSize: 12,
    lineHeight: 16,
    backgroundColor: palette.ground,
    pointerEvents: 'none',
  },
  below: { minHeight: 20, paddingTop: 2, paddingHorizontal: space.md + 2 },
}));
