import { postLayouts, type PostLayout } from '@porchlight/common/rules/postLayouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../contexts/palette';
import { radius } from '../../../theme/scales';

type Cell = [x: number, y: number, width: number, height: number];

const across = (count: number, y: number): Cell[] =>
  Array.from({ length: count }, (_, index) => [(index * 48) / count, y, 48 / count, 11]);

const rowTops = [0, 11, 22];

const cells: Record<PostLayout, Cell[]> = {
  magazine: [[0, 0, 32, 22], [32, 0, 16, 11], [32, 11, 16, 11], ...across(3, 22)],
  pairs: rowTops.flatMap((y) => across(2, y)),
  grid: rowTops.flatMap((y) => across(3, y)),
  oneByOne: rowTops.flatMap((y) => across(1, y)),
};

interface Props {
  /** The one that was just applied. */
  chosen?: PostLayout;
  onChoose(layout: PostLayout): void;
}

export function LayoutChoices({ chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent, fill, muted } = usePalette();
  return (
    <Row role="group" aria-label={t('editor.layouts.name')} style={styles.tiles}>
      {postLayouts.map((layout) => (
        <Touchable
          key={layout}
          onPress={() => onChoose(layout)}
          style={[styles.tile, { backgroundColor: fill, borderColor: layout === chosen ? accent : fill }]}
        >
          <Svg
            aria-hidden
            width={48}
            height={33}
            viewBox="-1 -1 48 33"
            opacity={layout === chosen ? 1 : 0.55}
            fill={layout === chosen ? accent : muted}
          >
            {cells[layout].map(([x, y, width, height]) => (
              <Rect key={`${x} ${y}`} x={x} y={y} width={width - 2} height={height - 2} rx={2} />
            ))}
          </Svg>
          <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.name}>
            {t(`editor.layouts.${layout}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 2,
    borderWidth: 2,
    borderRadius: radius.md,
  },
  name: { fontSize: 12 },
});
