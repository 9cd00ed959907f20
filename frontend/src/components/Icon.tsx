import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/palette';
import type { Tone } from '../theme/palettes';
import { radius } from '../theme/scales';

/** Import each one singly, as `lucide-react-native/icons/users`: the barrel holds them all. */
export type IconComponent = LucideIcon;

interface Props {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
  /** For grounds outside the palette, such as a group's cover. */
  colour?: string;
  filled?: boolean;
}

export function Icon({ icon: Shape, size = 24, tone = 'text', colour, filled }: Props): ReactNode {
  const palette = usePalette();
  const color = colour ?? palette[tone];
  return <Shape aria-hidden size={size} color={color} fill={filled ? color : 'none'} style={steady} />;
}

const steady = { flexShrink: 0 };

interface IconDiscProps {
  icon: IconComponent;
  tone?: 'accent' | 'danger' | 'good';
  children?: ReactNode;
}

export function IconDisc({ icon, tone = 'accent', children }: IconDiscProps): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: usePalette()[`${tone}Wash`] }]}>
      <Icon icon={icon} size={20} tone={tone} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
