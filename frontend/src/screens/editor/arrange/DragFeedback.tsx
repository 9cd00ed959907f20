import { PHOTO_GAP } from '@porchlight/common/rules/photoLayout';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { themedStyles } from '../../../contexts/palette';
import { DraftPhoto } from '../../../features/photos/LocalPhoto';
import { radius, space } from '../../../theme/scales';
import { rowOf, slotsOf, type BoardLayout, type DropTarget, type ItemId } from './boardLayout';
import { TextBar } from './BoardParts';
import type { BoardDrag } from './useBoardDrag';

const HELD_PHOTO = { width: 116, height: 84 };
const BORDER = 3;
const LINE = 4;

interface Props {
  layout: BoardLayout;
  id: ItemId;
}

/** Shows where the held item will land: a slot in a row, or a line between two. */
export function DropMarker({
  layout,
  id,
  target: { index, place },
}: Props & { target: DropTarget }): ReactNode {
  const styles = useStyles();
  const row = layout.rows[index];
  const top = row?.top ?? layout.height;
  const slot = row && place !== undefined && slotsOf(row, id, layout.width)[place];
  if (!slot)
    return (
      <View style={[styles.line, { top: top - (PHOTO_GAP + LINE) / 2, width: layout.width + space.lg }]} />
    );
  return (
    <View
      style={[styles.slot, { left: slot.left, top: top + slot.top, width: slot.width, height: slot.height }]}
    />
  );
}

/** A photo follows the pointer anywhere. A row only goes up and down. */
export function HeldItem({ layout, id, pointer }: Props & Pick<BoardDrag, 'pointer'>): ReactNode {
  const styles = useStyles();
  const row = rowOf(layout, id);
  const photo = row?.tiles.find((tile) => tile.photo.mediaId === id)?.photo;
  const isPhoto = !!photo;
  const { width, height } = photo ? HELD_PHOTO : { width: layout.width, height: row?.height ?? 0 };
  const motion = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: isPhoto ? pointer.get().x - width / 2 : width / 5 },
        { translateY: pointer.get().y - height / 2 },
        { rotate: isPhoto ? '4deg' : '1deg' },
        { scale: isPhoto ? 1 : 0.75 },
      ],
    }),
    [pointer, isPhoto, width, height],
  );
  if (!row) return null;
  return (
    <Animated.View aria-hidden testID="heldItem" style={[styles.held, motion]}>
      <View style={{ width, height }}>
        {photo ? (
          <DraftPhoto mediaId={photo.mediaId} shape={photo} {...HELD_PHOTO} radius={radius.sm} />
        ) : (
          row.tiles.map(({ photo: each, box: { left, top, ...frame } }) => (
            <View key={each.mediaId} style={[styles.tile, { left, top }]}>
              <DraftPhoto mediaId={each.mediaId} shape={each} {...frame} />
            </View>
          ))
        )}
        {row.content.type !== 'photos' && <TextBar block={row.content} />}
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    position: 'absolute',
    left: -space.lg / 2,
    height: LINE,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
  slot: {
    position: 'absolute',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.sm,
    borderColor: palette.accent,
    backgroundColor: palette.accentWash,
    pointerEvents: 'none',
  },
  held: {
    position: 'absolute',
    left: space.gutter - BORDER,
    top: -BORDER,
    padding: BORDER,
    borderRadius: radius.sm + BORDER,
    backgroundColor: palette.isDark ? palette.outline : palette.ground,
    boxShadow: '0 8px 24px #00000059',
    pointerEvents: 'none',
    // Gives it a layer of its own, so that a browser does not paint the photos under it for each frame.
    backfaceVisibility: 'hidden',
  },
  tile: { position: 'absolute' },
}));
