import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import {
  PHOTO_GAP,
  photoSpaceOf,
  placeLine,
  withShape,
  type PhotoBox,
} from '@porchlight/common/rules/photoLayout';
import { postSpacing, postType } from '@porchlight/common/rules/postType';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { useColumnWidth } from '../../utils/layout';

export interface PhotoDrawing {
  /** The stored picture's shape. Without one, a photo takes the shape that its node gives. */
  shapeOf?(photo: PhotoAttrs): { width: number; height: number } | undefined;
  drawPhoto(photo: PhotoAttrs, box: PhotoBox): ReactNode;
}

interface Props extends PhotoDrawing {
  photos: PhotoAttrs[];
}

const captionOf = (photo?: PhotoAttrs): ReactNode =>
  !!photo?.caption && (
    <Text variant="meta" centred style={styles.caption}>
      {photo.caption}
    </Text>
  );

/** One photo, or a pair of small ones, with captions. */
export function ArticlePhotos({ photos, shapeOf, drawPhoto }: Props): ReactNode {
  const room = photoSpaceOf(useColumnWidth(), useWindowDimensions().height);
  const shaped = photos.map((photo) => withShape({ ...photo, ...shapeOf?.(photo) }));
  const paired = photos.length > 1;
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        {placeLine(shaped, room).map(({ photo, box }, index) => (
          <View key={photo.mediaId} style={{ width: box.width, marginLeft: index ? PHOTO_GAP : box.left }}>
            {drawPhoto(photo, box)}
            {paired && captionOf(photo)}
          </View>
        ))}
      </View>
      {!paired && captionOf(photos[0])}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: postSpacing.block },
  line: { flexDirection: 'row' },
  caption: { ...postType.caption, marginTop: postSpacing.aboveCaption },
});
