import { photoSizes, type PhotoAttrs, type PhotoSize } from '@porchlight/common/contracts/postBody';
import { limits } from '@porchlight/common/limits';
import { withRadius, type PhotoChanges } from '@porchlight/common/rules/photoRows';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CornerLeftDown from 'lucide-react-native/icons/corner-left-down';
import CornerRightUp from 'lucide-react-native/icons/corner-right-up';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import { Slider } from '../../../components/Slider';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import { LayoutChoices } from '../photo/LayoutChoices';
import { ShapeChoices } from '../photo/ShapeChoices';
import type { ItemId } from './boardLayout';
import { moveNamesFor, targetOf } from './moves';
import type { Arranging } from './useArranging';

const moveIcons = {
  earlier: ArrowUp,
  later: ArrowDown,
  joinAbove: CornerRightUp,
  joinBelow: CornerLeftDown,
  leaveRow: Rows2,
  toTop: ArrowUpToLine,
  toEnd: ArrowDownToLine,
};

const styleTools = ['size', 'corners', 'shape'] as const;
type Tool = 'move' | 'layout' | (typeof styleTools)[number];

/** The value that all of these have, if they agree. */
const shared = <Value,>([first, ...others]: Value[]): Value | undefined =>
  others.every((other) => other === first) ? first : undefined;

interface Props {
  arranging: Arranging;
  /** Beside the board there is room for every tool at once. */
  beside?: boolean;
}

function MoveButtons({ arranging: { rows, actions }, id, beside }: Props & { id: ItemId }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttons = moveNamesFor(id).map((name) => (
    <Touchable
      key={name}
      disabled={!targetOf(rows, id, name)}
      onPress={() => actions.onMove(id, name)}
      style={[styles.move, beside && styles.wrapped]}
    >
      <Icon icon={moveIcons[name]} size={20} />
      <Text variant="meta" tone="text" maxFontSizeMultiplier={1.3} style={styles.moveName}>
        {t(`editor.arrange.moves.${name}`)}
      </Text>
    </Touchable>
  ));
  if (beside)
    return (
      <Row wrap style={styles.stack}>
        {buttons}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.moves}
    >
      {buttons}
    </ScrollView>
  );
}

interface CornerProps {
  photos: PhotoAttrs[];
  onSlide(changes: PhotoChanges): void;
  onChange(changes: PhotoChanges): void;
}

function CornerSlider({ photos, onSlide, onChange }: CornerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Circles become squares only if there is nothing else to round.
  const photo = photos.find(({ shape }) => shape !== 'circle') ?? photos[0];
  if (!photo) return null;
  return (
    <Row>
      <Slider
        label={t('editor.photo.corners')}
        value={photo.cornerRadius}
        max={limits.maxCornerRadius}
        onSlide={(value) => onSlide(withRadius(photo, value))}
        onChange={(value) => onChange(withRadius(photo, value))}
        style={styles.wide}
      />
      <Text aria-hidden variant="strong" maxFontSizeMultiplier={1.3} style={styles.radius}>
        {shared(photos.map(({ cornerRadius }) => cornerRadius)) ?? '–'}
      </Text>
    </Row>
  );
}

function PhotoTools({ arranging, photos, beside }: Props & { photos: PhotoAttrs[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState<Tool>();
  const mediaIds = photos.map(({ mediaId }) => mediaId);
  const first = photos.length > 1 ? 'layout' : 'move';
  const tools = [first, ...styleTools] as const;
  const change = (changes: PhotoChanges): void => arranging.run({ type: 'changePhotos', mediaIds, changes });
  const controls: Record<Tool, ReactNode> = {
    move: mediaIds[0] && <MoveButtons arranging={arranging} id={mediaIds[0]} beside={beside} />,
    layout: (
      <LayoutChoices
        chosen={arranging.layout}
        onChoose={(layout) => arranging.run({ type: 'applyLayout', layout, mediaIds })}
      />
    ),
    size: (
      <Segmented<PhotoSize | ''>
        as="radio"
        label={t('editor.photo.size')}
        options={photoSizes.map((value) => ({ value, label: t(`editor.photo.${value}`) }))}
        value={shared(photos.map(({ size }) => size)) ?? ''}
        onChange={(size) => size && change({ size })}
      />
    ),
    corners: (
      <CornerSlider
        photos={photos}
        onSlide={(changes) => arranging.tryOut(mediaIds, changes)}
        onChange={change}
      />
    ),
    shape: (
      <ShapeChoices
        value={shared(photos.map(({ shape }) => shape ?? 'original'))}
        onChange={(shape) => change({ shape })}
      />
    ),
  };
  if (beside) {
    return tools.map((tool) => (
      <View key={tool} style={[styles.stack, styles.section]}>
        <Caption>{t(`editor.arrange.tools.${tool}`)}</Caption>
        {controls[tool]}
      </View>
    ));
  }
  const shown = tools.find((tool) => tool === chosen) ?? first;
  return (
    <>
      <Row role="tablist" gap={0}>
        {tools.map((tool) => (
          <Touchable
            key={tool}
            role="tab"
            aria-selected={tool === shown}
            onPress={() => setChosen(tool)}
            style={[styles.tab, tool === shown && styles.shownTab]}
          >
            <Text
              variant="label"
              tone={tool === shown ? 'text' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`editor.arrange.tools.${tool}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <View style={styles.tool}>{controls[shown]}</View>
    </>
  );
}

/** The layouts for the whole post or, once something is selected, what can be done to that. */
export function ArrangeTools({ arranging, beside }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rows, photos, selection, isSelecting, run, selectSeveral } = arranging;
  const [first] = selection;
  const selected = photos.filter(({ mediaId }) => selection.includes(mediaId));
  const idsOf = (some: PhotoAttrs[]): string[] => some.map(({ mediaId }) => mediaId);

  if (typeof first === 'number') {
    return (
      <View style={[styles.stack, styles.section]}>
        <Caption maxFontSizeMultiplier={1.3}>
          {t('editor.arrange.row', { number: first + 1, total: rows.length })}
        </Caption>
        <MoveButtons arranging={arranging} id={first} beside={beside} />
      </View>
    );
  }
  if (!selected.length && !isSelecting) {
    return (
      <View style={[styles.stack, styles.section]}>
        {photos.length > 1 && (
          <>
            <Caption maxFontSizeMultiplier={1.3}>
              {t('editor.arrange.layOutAll', { count: photos.length })}
            </Caption>
            <LayoutChoices
              chosen={arranging.layout}
              onChoose={(layout) => run({ type: 'applyLayout', layout })}
            />
          </>
        )}
        <Text variant="meta" maxFontSizeMultiplier={1.3}>
          {t('editor.arrange.hint')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Row gap={0} style={styles.head}>
        <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={1.3} style={styles.wide}>
          {selected.length ? t('flash.selected', { count: selected.length }) : t('flash.tapToSelect')}
        </Text>
        {selected.length < photos.length && (
          <Button
            compact
            variant="plain"
            label={t('editor.arrange.selectAll')}
            onPress={() => selectSeveral(idsOf(photos))}
          />
        )}
        {selected.length > 0 && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('general.remove')}
            onPress={() => run({ type: 'removePhotos', mediaIds: idsOf(selected) })}
          />
        )}
      </Row>
      {selected.length > 0 && <PhotoTools arranging={arranging} photos={selected} beside={beside} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  head: { minHeight: TOUCH_SIZE, marginTop: space.xs, marginRight: -10 },
  wide: { flex: 1 },
  stack: { rowGap: space.sm },
  section: { marginTop: 12 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: palette.hairline,
  },
  shownTab: { borderColor: palette.accent },
  tool: { minHeight: 68, marginTop: space.sm, justifyContent: 'center' },
  edgeToEdge: { flexGrow: 0, marginHorizontal: -space.gutter },
  moves: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter },
  move: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.fill,
  },
  wrapped: { flexBasis: '22%' },
  moveName: { fontSize: 12 },
  radius: { minWidth: 28, textAlign: 'right' },
}));
