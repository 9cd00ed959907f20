import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { List, type Pages } from '../../components/List';
import { Row } from '../../components/Row';
import { useWords } from '../../contexts/words';
import { describeTimeLeft } from '../../features/photos/timeLeft';
import type { LoadedRoll } from '../../services/flash';
import { useColumnWidth } from '../../utils/columnWidth';
import { useNow } from '../../utils/serverClock';
import { FlashTile } from './FlashTile';
import { linesOf, TILE_GAP, tilingOf, type GridLine } from './gridLines';
import { RollHeading } from './RollHeading';
import { UploadsHeading } from './UploadsHeading';
import { UploadTile } from './UploadTile';

interface Props extends Pages {
  groupId: string;
  rolls: LoadedRoll[];
  uploadIds: string[];
  /** Undefined while no selection is being made. */
  selectedIds?: ReadonlySet<string>;
  onPress(id: string): void;
  onToggle(id: string): void;
}

export const FlashGrid = memo(function FlashGrid(props: Props): ReactNode {
  const { groupId, rolls, uploadIds, selectedIds, onPress, onToggle, ...pages } = props;
  const { t } = useWords();
  const minute = useNow();
  const { columns, ...size } = tilingOf(useColumnWidth());
  const lines = useMemo(() => linesOf(uploadIds, rolls, columns), [uploadIds, rolls, columns]);

  // New uploads head the grid, wherever it was scrolled to.
  const list = useRef<FlashListRef<GridLine>>(null);
  const uploadsBefore = useRef(uploadIds.length);
  useEffect(() => {
    if (uploadIds.length > uploadsBefore.current) list.current?.scrollToTop();
    uploadsBefore.current = uploadIds.length;
  }, [uploadIds.length]);

  function drawLine({ item: line }: { item: GridLine }): ReactElement {
    if (line.type === 'uploadsHeading') return <UploadsHeading mediaIds={uploadIds} />;
    if (line.type === 'rollHeading') return <RollHeading groupId={groupId} roll={line.roll} />;
    return (
      <Row gap={TILE_GAP} style={styles.row}>
        {line.type === 'uploads'
          ? line.mediaIds.map((mediaId) => <UploadTile key={mediaId} mediaId={mediaId} {...size} />)
          : line.photos.map((photo, column) => (
              <FlashTile
                // By column, so that a recycled row keeps its views.
                key={column}
                photo={photo}
                nickname={line.nickname}
                timeLeft={describeTimeLeft(photo.expiresAt, minute, t)}
                selected={selectedIds?.has(photo.id)}
                onPress={onPress}
                onToggle={onToggle}
                {...size}
              />
            ))}
      </Row>
    );
  }

  return (
    <List
      ref={list}
      data={lines}
      pages={pages}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={drawLine}
    />
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: TILE_GAP } });
