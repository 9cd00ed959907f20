import type { FlashPhoto } from '@porchlight/common/contracts/flash';
import type { FlashListRef } from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '../../components/Banner';
import { List, type Pages } from '../../components/List';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Shape } from '../../device/photos';
import type { LoadedRoll } from '../../services/flash';
import { useUploads } from '../../services/transfers/uploads';
import { space } from '../../theme/scales';
import { useOnline } from '../../utils/appState';
import { describeTimeLeft } from '../../utils/dates';
import { describeError } from '../../utils/errors';
import { inRows, useColumnWidth } from '../../utils/layout';
import { useNow } from '../../utils/serverClock';
import { FlashTile, UploadTile } from './FlashTile';
import { RollHeading } from './RollHeading';

const TILE_GAP = space.xs;
const WIDEST_TILE = 150;
const TILE_SHAPE = 0.82;

type GridLine = { key: string } & (
  | { type: 'uploadsHeading' }
  | { type: 'uploads'; mediaIds: string[] }
  | { type: 'rollHeading'; roll: LoadedRoll }
  | { type: 'photos'; nickname: string; photos: FlashPhoto[] }
);

function tilingOf(columnWidth: number): Shape & { columns: number } {
  const room = columnWidth - 2 * space.gutter;
  const columns = Math.max(3, Math.ceil(room / WIDEST_TILE));
  const width = (room - (columns - 1) * TILE_GAP) / columns;
  return { columns, width, height: Math.round(width / TILE_SHAPE) };
}

function linesOf(uploadIds: string[], rolls: LoadedRoll[], columns: number): GridLine[] {
  const lines: GridLine[] = uploadIds.length ? [{ type: 'uploadsHeading', key: 'uploads' }] : [];
  for (const [row, mediaIds] of inRows(uploadIds, columns).entries())
    lines.push({ type: 'uploads', key: `uploads ${row}`, mediaIds });
  for (const roll of rolls) {
    const { id, nickname } = roll.uploader;
    lines.push({ type: 'rollHeading', key: id, roll });
    for (const [row, photos] of inRows(roll.photos, columns).entries())
      lines.push({ type: 'photos', key: `${id} ${row}`, nickname, photos });
  }
  return lines;
}

function UploadsHeading({ mediaIds }: { mediaIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const errors = useUploads(useShallow((uploads) => mediaIds.flatMap((id) => uploads[id]?.error ?? [])));
  const count = mediaIds.length - errors.length;
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="strong">
        {count
          ? t(isOnline ? 'flash.uploads.sending' : 'flash.uploads.waiting', { count })
          : t('flash.uploads.failed', { count: errors.length })}
      </Text>
      {[...new Set(errors.map((error) => describeError(error, t)))].map((reason) => (
        <Banner key={reason} icon={TriangleAlert} tone="danger" text={reason} />
      ))}
    </View>
  );
}

interface Props extends Pages {
  groupId: string;
  rolls: LoadedRoll[];
  uploadIds: string[];
  /** Undefined while no selection is being made. */
  selectedIds?: ReadonlySet<string>;
  onPress(id: string): void;
  onToggle(id: string): void;
}

export function FlashGrid(props: Props): ReactNode {
  const { groupId, rolls, uploadIds, selectedIds, onPress, onToggle, ...pages } = props;
  const { t } = useTranslation();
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
}

const styles = StyleSheet.create({
  row: { paddingBottom: TILE_GAP },
  heading: { gap: space.sm, paddingTop: 12, paddingBottom: 10 },
});
