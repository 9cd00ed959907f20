import type { PhotoAttrs, TextBlock } from '@porchlight/common/contracts/postBody';
import { badgeInsetOf, type PhotoBox } from '@porchlight/common/rules/photoLayout';
import Check from 'lucide-react-native/icons/check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Heading from 'lucide-react-native/icons/heading';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Minus from 'lucide-react-native/icons/minus';
import Quote from 'lucide-react-native/icons/quote';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { DraftPhoto } from '../../../features/photos/LocalPhoto';
import { PhotoTag, SelectionMark } from '../../../features/photos/PhotoMarks';
import { radius, TOUCH_SIZE } from '../../../theme/scales';
import { BoardItem, type BoardItemProps } from './BoardItem';
import { firstWordsOf } from './useArranging';
import type { BoardDrag } from './useBoardDrag';

const textIcons: Partial<Record<TextBlock['type'], IconComponent>> = {
  heading: Heading,
  blockquote: Quote,
  bulletList: List,
  orderedList: ListOrdered,
  horizontalRule: Minus,
};

const cornersOf = (box: PhotoBox): ViewStyle => ({
  borderRadius: box.radius,
  borderTopLeftRadius: box.topRadius,
  borderTopRightRadius: box.topRadius,
});

interface TileProps extends BoardItemProps {
  photo: PhotoAttrs;
  box: PhotoBox;
  /** Where it shows: its box, unless it is making room for a held photo. */
  slot: PhotoBox;
  rowTop: number;
  isSelecting: boolean;
  isLifted: boolean;
}

/** A drag draws the board for each new target, and only the row under it changes. */
export const PhotoTile = memo(function PhotoTile({
  photo,
  box,
  slot,
  rowTop,
  isSelecting,
  isLifted,
  ...item
}: TileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, top, width, height } = slot;
  const corners = cornersOf(slot);
  // Scaled and not resized, which would fetch the picture again.
  const scale = Math.max(width / box.width, height / box.height);
  return (
    <BoardItem {...item} style={[styles.placed, corners, { left, top: rowTop + top, width, height }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, corners, isLifted && styles.lifted]}>
        <View style={scale !== 1 && { transform: [{ scale }] }}>
          <DraftPhoto mediaId={photo.mediaId} shape={photo} width={box.width} height={box.height} />
        </View>
        {photo.cover && <PhotoTag text={t('editor.photo.cover')} inset={badgeInsetOf(slot.radius)} />}
        {(isSelecting || item.selected) && (
          <SelectionMark
            selected={item.selected}
            corners={corners}
            inset={badgeInsetOf(slot.topRadius) - 2}
          />
        )}
      </View>
    </BoardItem>
  );
});

export function TextBar({ block, selected }: { block: TextBlock; selected?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasWords = 'content' in block && !!block.content;
  return (
    <Row style={[styles.bar, selected && styles.selectedBar]}>
      <Icon
        icon={selected ? Check : (textIcons[block.type] ?? TextAlignStart)}
        size={18}
        tone={selected ? 'accent' : 'muted'}
      />
      <Text
        variant={block.type === 'heading' ? 'label' : 'meta'}
        tone={hasWords ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.words}
      >
        {firstWordsOf(block, t)}
      </Text>
    </Row>
  );
}

interface RowProps extends BoardItemProps, Pick<BoardDrag, 'gripGesture'> {
  /** Left out for a row of photos, which only its grip stands for. */
  block?: TextBlock;
  top: number;
  width: number;
  height: number;
  isLifted: boolean;
}

export const WholeRow = memo(function WholeRow({
  block,
  top,
  width,
  height,
  isLifted,
  gripGesture,
  ...item
}: RowProps): ReactNode {
  const styles = useStyles();
  const left = block ? 0 : width;
  return (
    <>
      {item.selected && !block && (
        <View style={[styles.rowRing, { top: top - 4, width: width + 8, height: height + 8 }]} />
      )}
      <BoardItem
        {...item}
        style={[styles.placed, styles.row, { left, top, width: width + TOUCH_SIZE - left, height }]}
      >
        {block && (
          <View style={[{ width }, isLifted && styles.lifted]}>
            <TextBar block={block} selected={item.selected} />
          </View>
        )}
        <GestureDetector gesture={gripGesture({ x: width, y: top }).minDistance(4)}>
          <View collapsable={false} style={styles.grip}>
            <Icon icon={GripVertical} size={20} tone={item.selected ? 'accent' : 'muted'} />
          </View>
        </GestureDetector>
      </BoardItem>
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  placed: { position: 'absolute' },
  clip: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.fill,
    // A browser would start its own drag of the picture.
    pointerEvents: 'none',
  },
  lifted: { opacity: 0.25 },
  row: { flexDirection: 'row', borderRadius: radius.sm },
  rowRing: {
    position: 'absolute',
    left: -4,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: palette.accent,
    pointerEvents: 'none',
  },
  bar: {
    flex: 1,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: palette.fill,
    borderRadius: radius.sm,
    backgroundColor: palette.fill,
  },
  selectedBar: { borderColor: palette.accent, backgroundColor: palette.accentWash },
  words: { flex: 1, fontSize: 14 },
  grip: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
