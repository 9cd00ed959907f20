import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type Size, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { IconButton } from '../../components/IconButton';
import { useWords } from '../../contexts/words';
import { darkPalette } from '../../theme/palettes';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { maxZoomOf, Slide } from './Slide';
import type { ViewerPhoto } from './viewerPhoto';

const PULL_TO_CLOSE = 120;

interface Props {
  photos: ViewerPhoto[];
  index: number;
  fleeting: boolean;
  onShow(index: number): void;
  onTap(): void;
  onPullAway(): void;
}

/** The photo itself: swipe, pinch, double tap, or pull it away. */
export function PhotoStage({ photos, index, fleeting, onShow, onTap, onPullAway }: Props): ReactNode {
  const { t } = useWords();
  const gallery = useRef<GalleryRefType>(null);
  const [stage, setStage] = useState<Size<number>>();
  const [zoomedAt, setZoomedAt] = useState<number>();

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
          onIndexChange={setGalleryIndex}
          onZoomBegin={setZoomedAt}
          onTap={onTap}
          onVerticalPull={pull}
          renderItem={(photo, at) => (
            <Slide
              photo={photo}
              label={photo.caption || t('blog.photoNumber', { number: at + 1 })}
              stage={stage}
              fleeting={fleeting}
              current={at === index}
              zoomed={at === zoomedAt}
            />
          )}
        />
      )}
      {index > 0 && (
        <IconButton
          glyph={ChevronLeft}
          label={t('blog.viewer.previous')}
          onPress={() => onShow(index - 1)}
          style={[styles.step, styles.previous]}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          glyph={ChevronRight}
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
});
