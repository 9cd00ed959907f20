import { Badge } from '@gluestack-ui/themed/build/components/Badge';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../contexts/palette';
import { radius, space } from '../theme/scales';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconComponent;
  tone?: 'accent' | 'danger' | 'good' | 'caution' | 'muted';
  style?: StyleProp<ViewStyle>;
}

/** A small badge that says something and takes no tap. */
export function Tag({ label, icon, tone = 'accent', style }: Props): ReactNode {
  const backgroundColor = usePalette()[tone === 'muted' ? 'fill' : (`${tone}Wash` as const)];
  return (
    <Badge style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text variant="tag" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Badge>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
