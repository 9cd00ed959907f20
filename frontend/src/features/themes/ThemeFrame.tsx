import type { Decor } from '@porchlight/common/contracts/look';
import type { PhotoBox } from '@porchlight/common/rules/photoLayout';
import { framePhoto, type FrameLayer } from '@porchlight/common/themes/frames';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../../contexts/palette';

const tilt = (degrees?: number): ViewStyle | undefined =>
  degrees ? { transform: [{ rotate: `${degrees}deg` }] } : undefined;

function drawLayer(
  { radius, topRadius, fill, border, shadow, degrees, ...rect }: FrameLayer,
  key: number,
): ReactNode {
  const paint: ViewStyle = {
    borderRadius: radius,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderWidth: border?.width,
    borderColor: border?.colour,
    borderStyle: border?.style,
    backgroundColor: fill,
    boxShadow: shadow,
  };
  return <View key={key} style={[styles.layer, rect, paint, tilt(degrees)]} />;
}

interface Props {
  frame: Decor['frame'];
  box: PhotoBox;
  /** Draws the picture in the room that the frame leaves it. */
  children(picture: PhotoBox): ReactNode;
}

/** A theme's frame around one photo. Together they are as large as `box`. */
export function ThemeFrame({ frame, box, children }: Props): ReactNode {
  const { under, picture, over, degrees } = framePhoto(box, frame, usePalette());
  if (!under.length) return children(picture);
  return (
    <View style={[{ width: box.width, height: box.height }, tilt(degrees)]}>
      {under.map(drawLayer)}
      <View style={[styles.picture, { left: picture.left, top: picture.top, width: picture.width }]}>
        {children(picture)}
      </View>
      {over.map(drawLayer)}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  picture: { position: 'absolute' },
});
