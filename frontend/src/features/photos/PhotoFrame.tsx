import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface PhotoFrameProps {
  width: number;
  height: number;
  radius?: number;
  /** Without one, screen readers pass the photo by. */
  label?: string;
}

/** Reserves a photo's space, rounds it, and gives it one name while its blur and its picture trade places. */
export function PhotoFrame({
  width,
  height,
  radius,
  label,
  children,
}: PhotoFrameProps & { children?: ReactNode }): ReactNode {
  const naming = label
    ? ({ role: 'img', 'aria-label': label, accessible: true } as const)
    : { 'aria-hidden': true };
  return (
    <View {...naming} style={{ width, height, borderRadius: radius, overflow: 'hidden' }}>
      {children}
    </View>
  );
}
