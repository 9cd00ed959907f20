import { bodyLimits, type PhotoAttrs, type PhotoCrop } from '@porchlight/common/contracts/postBody';
import { clamp, fitCrop, placePicture, type PhotoBox } from '@porchlight/common/rules/photoLayout';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import useLatestCallback from 'use-latest-callback';
import { usePalette } from '../../../contexts/palette';
import type { Shape } from '../../../device/photos';
import { DraftPhoto } from '../../../features/photos/LocalPhoto';
import { space } from '../../../theme/scales';

/** The photo's box on the page, enlarged to stand in the middle of the stage. */
function frameIn(stage: Shape, box: PhotoBox): PhotoBox {
  const roomFor = (side: keyof Shape): number => Math.max(stage[side] - 2 * space.xl, 1) / box[side];
  const scale = Math.min(roomFor('width'), roomFor('height'));
  const [width, height] = [box.width * scale, box.height * scale];
  const [left, top] = [(stage.width - width) / 2, (stage.height - height) / 2];
  return { left, top, width, height, radius: box.radius * scale, topRadius: box.topRadius * scale };
}

function outlineOf({ left, top, width, height, radius, topRadius }: PhotoBox): string {
  const arc = (size: number, x: number, y: number): string =>
    `a${size} ${size} 0 0 1 ${x * size} ${y * size}`;
  return [
    `M${left} ${top + topRadius}${arc(topRadius, 1, -1)}`,
    `H${left + width - topRadius}${arc(topRadius, 1, 1)}`,
    `V${top + height - radius}${arc(radius, -1, 1)}`,
    `H${left + radius}${arc(radius, -1, -1)}Z`,
  ].join('');
}

interface Props {
  photo: PhotoAttrs;
  box: PhotoBox;
  /** Moves can come faster than the screen is drawn, so each builds on the latest crop. */
  onAdjust(adjust: (crop: PhotoCrop) => PhotoCrop): void;
}

/** The whole picture under the photo's outline, with what is left out dimmed. It pans and pinches. */
export function CropStage({ photo, box, onAdjust }: Props): ReactNode {
  const { ground, text } = usePalette();
  const [stage, setStage] = useState<Shape>({ width: 0, height: 0 });
  const frame = frameIn(stage, box);
  const { crop, width, height } = fitCrop(photo, frame);
  // It keeps one size and is moved by a transform, so that a gesture neither lays it out nor loads it again.
  const { degrees, ...picture } = placePicture({ ...photo, crop: null }, frame);
  const transform = [
    { translateX: frame.left + (0.5 - crop.x) * width },
    { translateY: frame.top + (0.5 - crop.y) * height },
    { scale: crop.zoom },
    { rotate: `${degrees}deg` },
  ];

  const pan = useLatestCallback(({ changeX, changeY }: { changeX: number; changeY: number }) =>
    onAdjust(({ x, y, zoom }) => ({ x: x - changeX / width, y: y - changeY / height, zoom })),
  );
  const pinch = useLatestCallback(({ scaleChange }: { scaleChange: number }) =>
    onAdjust((last) => ({ ...last, zoom: clamp(last.zoom * scaleChange, 1, bodyLimits.zoom) })),
  );
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan().runOnJS(true).minDistance(0).averageTouches(true).onChange(pan),
        Gesture.Pinch().runOnJS(true).onChange(pinch),
      ),
    [pan, pinch],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        style={styles.stage}
      >
        {stage.width > 0 && (
          <>
            <View style={[styles.layer, picture, { transform }]}>
              <DraftPhoto mediaId={photo.mediaId} width={picture.width} height={picture.height} />
            </View>
            <Svg aria-hidden width={stage.width} height={stage.height} style={styles.layer}>
              <Path
                d={`M0 0H${stage.width}V${stage.height}H0Z${outlineOf(frame)}`}
                fill={ground}
                fillOpacity={0.62}
                fillRule="evenodd"
              />
              <Path d={outlineOf(frame)} fill="none" stroke={text} strokeWidth={2} />
            </Svg>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 160, overflow: 'hidden' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
