import { HOUR } from '@porchlight/common/durations';
import { turnedRatioOf } from '@porchlight/common/rules/photoLayout';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type Size,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { IconButton } from '../../../components/IconButton';
import { darkPalette } from '../../../theme/palettes';
import { space, TOUCH_SIZE } from '../../../theme/scales';
import { Photo } from '../Photo';
import { PhotoRetry } from '../PhotoRetry';
import type { ViewerPhoto } from './useShownPhoto';

const ZOOM = { usual: 4, max: 16 };

/** A long screenshot or a panorama zooms until it fills the stage. */
function maxZoomOf(photo: ViewerPhoto, stage: Size<number>): number {
  const ratio = turnedRatioOf(photo) / (stage.width / stage.height);
  return Math.min(Math.max(ZOOM.usual, ratio, 1 / ratio), ZOOM.max);
}

interface SlideProps {
  photo: ViewerPhoto;
  label: string;
  stage: Size<number>;
  ephemeral: boolean;
  current: boolean;
  zoomed: boolean;
}

function Slide({ photo, label, stage, ephemeral, current, zoomed }: SlideProps): ReactNode {
  const { width, height } = fitContainer(turnedRatioOf(photo), stage);
  const source = { mediaId: photo.mediaId, shape: { ...photo, crop: null }, ephemeral };
  // A zoomed photo is drawn again this much larger, so that it asks for more pixels.
  const detail = maxZoomOf(photo, stage);
  return (
    <View aria-hidden={!current} style={[styles.slide, { width, height }]}>
      <Photo {...source} placeholder={photo.placeholder} label={label} width={width} height={height} />
      {zoomed && (
        <View style={[styles.detail, { transform: [{ scale: 1 / detail }] }]}>
          <Photo {...source} width={width * detail} height={height * detail} />
        </View>
      )}
      {current && <PhotoRetry mediaId={photo.mediaId} />}
    </View>
  );
}

const PULL_TO_CLOSE = 120;

interface Props {
  photos: ViewerPhoto[];
  index: number;
  ephemeral: boolean;
  onShow(index: number): void;
  onTap(): void;
  onPullAway(): void;
}

/** The photo itself: swipe, pinch, double tap, or pull it away. */
export function PhotoPager({ photos, index, ephemeral, onShow, onTap, onPullAway }: Props): ReactNode {
  const { t } = useTranslation();
  const gallery = useRef<GalleryRefType>(null);
  const [stage, setStage] = useState<Size<number>>();
  const [zoomedAt, setZoomedAt] = useState<number>();
  // On a small phone the keyboard and the comments leave none.
  const hasRoomForSteps = !stage || stage.height >= TOUCH_SIZE;

  // The gallery keeps an index of its own, and only ever calls the first `onIndexChange` that it is given.
  const [galleryIndex, setGalleryIndex] = useState(index);
  const followGallery = useEffectEvent((to: number) => to !== index && onShow(to));
  const leadGallery = useEffectEvent((to: number) => to !== galleryIndex && gallery.current?.setIndex(to));
  useEffect(() => void followGallery(galleryIndex), [galleryIndex]);
  useEffect(() => void leadGallery(index), [index]);

  // A release is reported on every frame of the photo's way back, and a slow frame can skip the pull itself.
  const pulled = useSharedValue<'near' | 'far' | 'away'>('near');
  const pull = ({ translateY, released }: VerticalPullOptions): void => {
    'worklet';
    const far = Math.abs(translateY) > PULL_TO_CLOSE;
    if (!released) return pulled.set(far ? 'far' : 'near');
    if (pulled.get() === 'away' || (pulled.get() === 'near' && !far)) return;
    pulled.set('away');
    scheduleOnRN(onPullAway);
  };

  return (
    <View onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.stage}>
      {stage && (
        <Gallery
          ref={gallery}
          data={photos}
          keyExtractor={({ id }) => id}
          initialIndex={index}
          windowSize={3}
          gap={space.md}
          maxScale={photos[index] && maxZoomOf(photos[index], stage)}
          tapOnEdgeToItem={false}
          // Its long press cannot be turned off, and would take the swipe from a finger that rested first.
          longPressDuration={HOUR}
          onIndexChange={setGalleryIndex}
          onZoomBegin={setZoomedAt}
          onTap={onTap}
          onVerticalPull={pull}
          renderItem={(photo, at) => (
            <Slide
              photo={photo}
              label={photo.caption || t('blog.photoNumber', { number: at + 1 })}
              stage={stage}
              ephemeral={ephemeral}
              current={at === index}
              zoomed={at === zoomedAt}
            />
          )}
        />
      )}
      {hasRoomForSteps && index > 0 && (
        <IconButton
          icon={ChevronLeft}
          label={t('blog.viewer.previous')}
          onPress={() => onShow(index - 1)}
          style={[styles.step, styles.previous]}
        />
      )}
      {hasRoomForSteps && index < photos.length - 1 && (
        <IconButton
          icon={ChevronRight}
          label={t('blog.viewer.next')}
          onPress={() => onShow(index + 1)}
          style={[styles.step, styles.next]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  step: {
    position: 'absolute',
    top: '50%',
    marginTop: -TOUCH_SIZE / 2,
    backgroundColor: `${darkPalette.ground}73`,
  },
  previous: { left: space.sm },
  next: { right: space.sm },
  slide: { alignItems: 'center', justifyContent: 'center' },
  detail: { position: 'absolute' },
});
