import { intoLines, placeLine } from '@porchlight/common/rules/photoLayout';
import { photoLooks, sizesInLook, type PhotoLook } from '@porchlight/common/rules/photoLooks';
import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '../../../contexts/palette';

const SIDE = 72;
const LINE = 40;
const room = { columnWidth: SIDE, maxHeight: 32 };

/** The first two lines of a post in this look, placed by the real layout. */
export function LookMiniature({ look }: { look: PhotoLook }): ReactNode {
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
