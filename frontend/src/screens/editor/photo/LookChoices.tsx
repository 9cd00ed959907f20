import {
  intoLines,
  photoLooks,
  placeLine,
  sizesInLook,
  type PhotoLook,
} from '@porchlight/common/rules/photoLayout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Chip } from '../../../components/Chip';
import { usePalette } from '../../../contexts/palette';
import { space } from '../../../theme/scales';
import { useDraftSession } from '../sessionContext';
import { runAndOfferUndo } from './offerUndo';

const SIDE = 72;
const LINE = 40;
const room = { columnWidth: SIDE, maxHeight: 32 };

/** The first two lines of a post in this look, placed by the real layout. */
function LookThumbnail({ look }: { look: PhotoLook }): ReactNode {
  const { accent } = usePalette();
  const photos = sizesInLook(look, Array<'photo'>(5).fill('photo')).map((size) => ({
    size,
    cornerRadius: photoLooks[look].cornerRadius / 2,
    width: { small: 32, medium: 54, full: SIDE }[size],
    height: room.maxHeight,
  }));
  const lines = intoLines(photos, ({ size }) => size === 'small').slice(0, 2);
  return (
    <Svg aria-hidden width={18} height={18} viewBox={`0 0 ${SIDE} ${SIDE}`}>
      {lines.flatMap((line, row) =>
        placeLine(line, room).map(({ box: { left, width, height, radius } }) => (
          <Rect
            key={`${row} ${left}`}
            x={left}
            y={row * LINE}
            width={width}
            height={height}
            rx={radius}
            fill={accent}
          />
        )),
      )}
    </Svg>
  );
}

export function LookChoices(): ReactNode {
  const { t } = useTranslation();
  const session = useDraftSession();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('editor.looks.name')}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {(Object.keys(photoLooks) as PhotoLook[]).map((look) => (
        <Chip
          key={look}
          label={t(`editor.looks.${look}`)}
          leading={<LookThumbnail look={look} />}
          onPress={() =>
            void runAndOfferUndo(session, { type: 'applyLook', look }, t('editor.photo.restyled'))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter, marginTop: space.sm, marginBottom: -space.sm },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
