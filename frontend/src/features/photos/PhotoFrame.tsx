import { placePicture, type PictureToPlace } from '@porchlight/common/rules/photoLayout';
import type { ReactNode } from 'react';
import { View, type ImageStyle } from 'react-native';

export interface PhotoFrameProps {
  width: number;
  height: number;
  radius?: number;
  /** For an arch. */
  topRadius?: number;
  /** The picture's own size, with its crop and turn. Without it, the picture is taken to have the box's shape. */
  shape?: PictureToPlace;
  /** Without one, screen readers pass the photo by. */
  label?: string;
}

/** Where the picture lies in its frame. An image view centres one that is neither cropped nor turned by itself. */
export function pictureStyleOf({ width, height, shape }: PhotoFrameProps): ImageStyle {
  if (!shape?.crop && !shape?.turn) return { width, height };
  const { degrees, ...rect } = placePicture(shape, { width, height });
  return { position: 'absolute', ...rect, transform: [{ rotate: `${degrees}deg` }] };
}

/** Reserves a photo's space, rounds it, and gives it one name while its blur and its picture trade places. */
export function PhotoFrame({
  width,
  height,
  radius,
  topRadius = radius,
  label,
  children,
}: PhotoFrameProps & { children?: ReactNode }): ReactNode {
  const naming = label
    ? ({ role: 'img', 'aria-label': label, accessible: true } as const)
    : { 'aria-hidden': true };
  const arch = topRadius !== radius && { borderTopLeftRadius: topRadius, borderTopRightRadius: topRadius };
  return (
    <View {...naming} style={{ width, height, borderRadius: radius, ...arch, overflow: 'hidden' }}>
      {children}
    </View>
  );
}
