import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';
import { Photo } from '../photos/Photo';
import { PhotoRetry } from '../photos/PhotoRetry';
import type { ViewerPhoto } from './viewerPhoto';

const ZOOM = { usual: 4, max: 16 };

/** A long screenshot or a panorama zooms until it fills the stage. */
export function maxZoomOf(photo: ViewerPhoto, stage: Size<number>): number {
  const ratio = photo.width / photo.height / (stage.width / stage.height);
  return Math.min(Math.max(ZOOM.usual, ratio, 1 / ratio), ZOOM.max);
}

interface Props {
  photo: ViewerPhoto;
  label: string;
  stage: Size<number>;
  fleeting: boolean;
  current: boolean;
  zoomed: boolean;
}

export function Slide({ photo, label, stage, fleeting, current, zoomed }: Props): ReactNode {
  const { width, height } = fitContainer(photo.width / photo.height, stage);
  const source = { mediaId: photo.mediaId, fleeting };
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

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center' },
  detail: { position: 'absolute' },
});
