import { PHOTO_GAP } from '@porchlight/common/rules/photoLayout';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useScrollLock } from '../../../components/useWebPage';
import { space, TOUCH_SIZE } from '../../../theme/scales';
import { useColumnWidth } from '../../../utils/layout';
import type { BoardItemProps } from './BoardItem';
import { layOutBoard, rowOf, slotsOf, type BoardLayout, type BoardRow, type ItemId } from './boardLayout';
import { PhotoTile, WholeRow } from './BoardParts';
import { DropMarker, HeldItem } from './DragFeedback';
import { describeItem, itemsIn, type Arranging } from './useArranging';
import { useBoardDrag } from './useBoardDrag';

/** In points. Small steps add one row at a time, which fits in a frame. */
const DRAW_STEP = 100;
const DRAW_AHEAD = 500;

interface Props {
  arranging: Arranging;
  layout: BoardLayout;
  labels: Map<ItemId, string>;
}

function ScrollingBoard({ arranging, layout, labels }: Props): ReactNode {
  const { selection, isSelecting, cursor } = arranging;
  const scroller = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(useWindowDimensions().height);
  const [step, setStep] = useState(0);
  const { drag, pointer, gesture, gripGesture, isHolding, pressUnlessDragged, noteScroll, reveal } =
    useBoardDrag({
      layout,
      scroller,
      viewHeight,
      onPress: arranging.actions.onPress,
      onDrop: arranging.drop,
    });
  const view = useScrollLock(isHolding);

  const [cursorRow, heldRow] = [rowOf(layout, cursor?.id), rowOf(layout, drag?.id)];
  const [cursorTop, cursorHeight] = [cursorRow?.top, cursorRow?.height];
  useEffect(() => {
    if (cursor && cursorTop && cursorHeight)
      reveal(cursorTop - PHOTO_GAP, cursorTop + cursorHeight + PHOTO_GAP);
  }, [cursor, cursorTop, cursorHeight, viewHeight, reveal]);

  // A browser ends a touch whose element is removed, so the held row stays however far the board scrolls.
  const isNear = ({ top }: BoardRow): boolean =>
    top > step * DRAW_STEP - DRAW_AHEAD && top < step * DRAW_STEP + viewHeight + DRAW_AHEAD;
  const drawn = layout.rows.filter((row) => isNear(row) || row === heldRow || row === cursorRow);
  const tabStop = cursor?.id ?? drawn[0]?.tiles[0]?.photo.mediaId ?? drawn[0]?.index;

  const itemOf = (id: ItemId): BoardItemProps => ({
    id,
    label: labels.get(id) ?? '',
    selected: selection.includes(id),
    isTabStop: id === tabStop,
    cursor: id === cursor?.id ? cursor : undefined,
    ...arranging.actions,
    onPress: pressUnlessDragged,
  });

  /** All in one flat list, so that a photo keeps its picture and the focus when it changes rows. */
  function drawRow(row: BoardRow): ReactNode[] {
    const { index, content, top, height, tiles } = row;
    const place = drag?.target?.index === index ? drag.target.place : undefined;
    const slots =
      drag && place !== undefined ? slotsOf(row, drag.id, layout.width).filter((_, at) => at !== place) : [];
    const staying = tiles.filter(({ photo }) => photo.mediaId !== drag?.id);
    return [
      ...tiles.map((tile) => (
        <PhotoTile
          key={tile.photo.mediaId}
          {...itemOf(tile.photo.mediaId)}
          {...tile}
          slot={slots[staying.indexOf(tile)] ?? tile.box}
          rowTop={top}
          isSelecting={isSelecting}
          isLifted={drag?.id === index || drag?.id === tile.photo.mediaId}
        />
      )),
      <WholeRow
        key={index}
        {...itemOf(index)}
        block={content.type === 'photos' ? undefined : content}
        top={top}
        width={layout.width}
        height={height}
        isLifted={drag?.id === index}
        gripGesture={gripGesture}
      />,
    ];
  }

  return (
    <View
      ref={view}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
      style={styles.view}
    >
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          noteScroll(contentOffset.y);
          setStep(Math.floor(contentOffset.y / DRAW_STEP));
        }}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={[styles.board, { height: layout.height }]}>
            {drawn.flatMap(drawRow)}
            {drag?.target && <DropMarker layout={layout} id={drag.id} target={drag.target} />}
          </View>
        </GestureDetector>
      </ScrollView>
      {drag && <HeldItem layout={layout} id={drag.id} pointer={pointer} />}
    </View>
  );
}

/** The whole post, small. What a drag leaves as it is gets worked out here, once for each change to the post. */
export function Board({ arranging }: { arranging: Arranging }): ReactNode {
  const { t } = useTranslation();
  const { rows } = arranging;
  const layout = layOutBoard(rows, useColumnWidth() - space.gutter - TOUCH_SIZE);
  const labels = new Map(itemsIn(rows).map((id) => [id, describeItem(rows, id, t)]));
  return <ScrollingBoard arranging={arranging} layout={layout} labels={labels} />;
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  board: { marginLeft: space.gutter },
});
