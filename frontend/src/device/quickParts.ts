import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

export interface TapTargetProps extends ViewProps {
  disabled?: boolean;
  onPress?(): unknown;
}

export interface GlyphProps {
  icon: LucideIcon;
  size: number;
  color: string;
  fill: string;
}

/** A browser's own ways with two parts that screens hold by the dozen, at a fraction of the cost. */
export interface QuickParts {
  TapTarget: ComponentType<TapTargetProps>;
  IconComponent: ComponentType<GlyphProps>;
}
