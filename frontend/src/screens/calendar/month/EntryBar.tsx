import type { PostCover } from '@porchlight/common/contracts/postBody';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { Photo, pictureProps } from '../../../features/photos/Photo';
import { faces, radius } from '../../../theme/scales';
import type { Box } from '../drag/DragLabel';
import { BAR_FONT_SIZE, LANE_HEIGHT } from './monthLayout';

interface Props extends Box {
  title: string;
  paint: TextStyle;
  /** These square off the end at which the entry runs on into another week. */
  begunBefore?: boolean;
  goesOn?: boolean;
}

export const EntryBar = memo(function EntryBar({
  title,
  paint,
  begunBefore,
  goesOn,
  height,
  ...place
}: Props): ReactNode {
  return (
    <Text
      numberOfLines={height > LANE_HEIGHT ? 2 : 1}
      allowFontScaling={false}
      style={[styles.bar, paint, place, begunBefore && styles.begunBefore, goesOn && styles.goesOn]}
    >
      {title}
    </Text>
  );
});

interface CoverTileProps extends Box {
  title: string;
  paint: TextStyle;
  cover: PostCover;
}

const TITLED_FROM = 90;

/** A post's cover, on a strip of its entry's colour. A wide one has room for the entry's title there. */
export function CoverTile({ title, paint, cover, top, left, width, height }: CoverTileProps): ReactNode {
  return (
    <View style={[styles.tile, { top, left }]}>
      <Photo {...pictureProps(cover)} width={width} height={height} />
      {width < TITLED_FROM ? (
        <View style={[styles.strip, { height: 4, backgroundColor: paint.backgroundColor }]} />
      ) : (
        <Text numberOfLines={1} allowFontScaling={false} style={[styles.bar, paint, styles.strip]}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    paddingLeft: 2,
    borderWidth: 1,
    borderRadius: radius.xs,
    overflow: 'hidden',
    fontFamily: faces.regular,
    fontSize: BAR_FONT_SIZE,
    lineHeight: LANE_HEIGHT - 3,
  },
  begunBefore: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  goesOn: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  tile: { position: 'absolute', borderRadius: 6, overflow: 'hidden' },
  strip: { position: 'absolute', left: 0, right: 0, bottom: 0, borderRadius: 0 },
});
