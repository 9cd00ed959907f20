import type { Picture } from '@porchlight/common/contracts/media';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../contexts/palette';
import { space } from '../../theme/scales';
import { Photo, pictureProps } from './Photo';
import { PhotoShade } from './PhotoShade';

/** A shorter fade shows as a band across a pale photo. */
const MIN_FADE = 72;

interface Props extends ViewProps {
  /** Without one, the words stand on a wash. */
  photo?: Picture | null;
  width: number;
  /** The least. It grows with its words. */
  height: number;
}

/** A stored photo with words at its foot. `style` is the words'. */
export function PhotoBanner({ photo, width, height, style, children }: Props): ReactNode {
  const { accentWash } = usePalette();
  const [grownHeight, setGrownHeight] = useState(0);
  if (!photo) return <View style={[styles.bare, { backgroundColor: accentWash }, style]}>{children}</View>;
  return (
    <View
      style={[styles.banner, { minHeight: height }]}
      onLayout={({ nativeEvent }) => setGrownHeight(nativeEvent.layout.height)}
    >
      <View style={StyleSheet.absoluteFill}>
        <Photo {...pictureProps(photo)} width={width} height={Math.max(height, grownHeight)} />
      </View>
      <PhotoShade fade={Math.max(MIN_FADE, Math.round(height * 0.3))} style={style}>
        {children}
      </PhotoShade>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { justifyContent: 'flex-end' }, bare: { paddingTop: space.md } });
