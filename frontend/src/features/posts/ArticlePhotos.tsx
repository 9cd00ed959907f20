import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import type { PostPhoto } from '@porchlight/common/contracts/posts';
import { PHOTO_GAP, photoSpaceOf, placeRow, type PhotoBox } from '@porchlight/common/rules/photoLayout';
import { postSpacing } from '@porchlight/common/rules/postType';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { useColumnWidth } from '../../utils/layout';
import { nameOf } from '../../utils/text';
import { usePostTheme } from '../themes/PostTheme';
import { ThemeFrame } from '../themes/ThemeFrame';

export interface PhotoDrawing {
  /** The stored picture's shape. Without one, a photo takes the shape that its node gives. */
  shapeOf?(photo: PhotoAttrs): { width: number; height: number; placeholder?: string } | undefined;
  creditOf?(photo: PhotoAttrs): PostPhoto['credit'];
  drawPhoto(photo: PhotoAttrs, box: PhotoBox): ReactNode;
}

interface Props extends PhotoDrawing {
  photos: PhotoAttrs[];
}

/** One row of photos, with their captions and credits below it. */
export function ArticlePhotos({ photos, shapeOf, creditOf, drawPhoto }: Props): ReactNode {
  const { t } = useTranslation();
  const { decor, captionStyle } = usePostTheme();
  const room = photoSpaceOf(useColumnWidth(), useWindowDimensions().height);
  const measured = photos.map((photo) => {
    const { width, height } = shapeOf?.(photo) ?? photo;
    return { ...photo, width, height };
  });
  const row = placeRow(measured, room);

  function wordsUnder(photo: PhotoAttrs, isUpper: boolean): ReactNode {
    const { mediaId, caption } = photo;
    const credit = creditOf?.(photo);
    const place = isUpper ? `${t('editor.photo.top')} ` : '';
    return (
      <View key={mediaId} style={(!!caption || !!credit) && styles.caption}>
        {!!caption && (
          <Text variant="meta" centred style={captionStyle}>
            {place + caption}
          </Text>
        )}
        {credit && (
          <Text variant="meta" centred style={styles.credit}>
            {(caption ? '' : place) + t('flash.photoBy', { name: nameOf(credit.author, t) })}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View style={styles.block}>
      <View style={{ height: row.height }}>
        {row.photos.map(({ photo, box }) => (
          <View
            key={photo.mediaId}
            style={[styles.photo, { left: box.left, top: box.top, width: box.width }]}
          >
            <ThemeFrame frame={decor.frame} box={box}>
              {(picture) => drawPhoto(photo, picture)}
            </ThemeFrame>
          </View>
        ))}
      </View>
      {photos.some((photo) => photo.caption || creditOf?.(photo)) && (
        <View style={styles.captions}>
          {row.captions.map(({ left, width, photos: stacked }, index) => (
            <View key={left} style={{ width, marginLeft: index ? PHOTO_GAP : left }}>
              {stacked.map((photo, place) => wordsUnder(photo, place < stacked.length - 1))}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: postSpacing.block },
  photo: { position: 'absolute' },
  captions: { flexDirection: 'row' },
  caption: { marginTop: postSpacing.aboveCaption },
  credit: { fontSize: 12, lineHeight: 16 },
});
