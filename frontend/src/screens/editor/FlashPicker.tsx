import type { UsableFlashPhoto } from '@porchlight/common/contracts/flash';
import { bodyLimits, photosOf } from '@porchlight/common/contracts/postBody';
import { StatusBar } from 'expo-status-bar';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { showError } from '../../components/feedback';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Overlay } from '../../components/Overlay';
import { Row } from '../../components/Row';
import { Footer, OfflineBar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PaletteProvider, useAppPalette } from '../../contexts/palette';
import { copyFlashPhotos } from '../../features/photos/copyFlashPhotos';
import { Photo } from '../../features/photos/Photo';
import { PhotoTag, SelectionMark } from '../../features/photos/PhotoMarks';
import { useWrite } from '../../services/client/useWrite';
import { useFlashForPosts } from '../../services/flash';
import { useMediaAccess } from '../../services/media';
import { COLUMN_WIDTH, radius, space } from '../../theme/scales';
import { useOnline } from '../../utils/appState';
import { AppError } from '../../utils/errors';
import { inRows, useColumnWidth } from '../../utils/layout';
import { useDraftSession } from './sessionContext';

const COLUMNS = 3;

/** Adds pictures of live flash photos at the caret, in the order in which they were ticked. */
export function FlashPicker({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const palette = useAppPalette();
  const insets = useSafeAreaInsets();
  const isOnline = useOnline();
  const access = useMediaAccess();
  const session = useDraftSession();
  const query = useFlashForPosts(session.draft.groupId);
  const [ids, setIds] = useState<string[]>([]);
  const chosen = ids.flatMap((id) => query.data?.find((photo) => photo.id === id) ?? []);
  const side = (useColumnWidth() - 2 * space.gutter - (COLUMNS - 1) * space.xs) / COLUMNS;

  async function insert(originals: UsableFlashPhoto[]): Promise<void> {
    if (photosOf(session.draft.body).length + originals.length > bodyLimits.photos)
      throw new AppError('postTooManyPhotos', 400, { limit: bodyLimits.photos });
    const { pictures, credits } = await copyFlashPhotos(access, originals);
    if (!pictures[0]) return;
    session.send({
      type: 'addPhotos',
      photos: pictures.map(({ mediaId, width, height }) => ({ mediaId, width, height })),
    });
    session.send({ type: 'revealPhoto', mediaId: pictures[0].mediaId, coveredHeight: 0 });
    session.send({ type: 'report' });
    await session.change({ credits: { ...session.draft.credits, ...credits } });
  }

  const add = useWrite({
    mutationFn: (originals: UsableFlashPhoto[]) => session.waitFor(insert(originals)),
    onSuccess: onClose,
    onError: (error) => showError(error),
  });

  function drawTile(photo: UsableFlashPhoto): ReactNode {
    const { id, mediaId, placeholder, uploader } = photo;
    const selected = ids.includes(id);
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-checked={selected}
        label={t('flash.photoBy', { name: uploader.nickname })}
        onPress={() => setIds(selected ? ids.filter((other) => other !== id) : [...ids, id])}
        style={styles.tile}
      >
        <Photo
          ephemeral
          mediaId={mediaId}
          placeholder={placeholder}
          shape={photo}
          width={side}
          height={side}
          radius={radius.sm}
        />
        <PhotoTag text={uploader.userId === access.userId ? t('general.you') : uploader.nickname} />
        <SelectionMark selected={selected} corners={styles.tile} />
      </Touchable>
    );
  }

  return (
    <Overlay label={t('editor.fromFlash.name')} onRequestClose={onClose}>
      <PaletteProvider value={palette}>
        <StatusBar style={palette.isDark ? 'light' : 'dark'} />
        <View
          style={[
            styles.fill,
            { backgroundColor: palette.ground, paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.column}>
            <OfflineBar />
            <Header closes title={t('editor.fromFlash.name')} onBack={onClose} />
            <View style={styles.fill}>
              <Loaded query={query} skeleton={[36, side, side]}>
                {(photos) =>
                  photos.length ? (
                    <List
                      data={inRows(photos, COLUMNS)}
                      extraData={ids}
                      pages={query}
                      ListHeaderComponent={
                        <Text variant="meta" style={styles.hint}>
                          {t('editor.fromFlash.hint')}
                        </Text>
                      }
                      renderItem={({ item }) => (
                        <Row gap={space.xs} style={styles.row}>
                          {item.map(drawTile)}
                        </Row>
                      )}
                    />
                  ) : (
                    <EmptyState
                      icon={Zap}
                      text={t('editor.fromFlash.empty')}
                      action={{ label: t('editor.backToWriting'), onPress: onClose }}
                    />
                  )
                }
              </Loaded>
            </View>
            {!!query.data?.length && (
              <Footer>
                <Button
                  label={
                    chosen.length
                      ? t('editor.fromFlash.add', { count: chosen.length })
                      : t('flash.tapToSelect')
                  }
                  disabled={!chosen.length || !isOnline}
                  loading={add.isPending}
                  onPress={() => add.mutate(chosen)}
                />
              </Footer>
            )}
          </View>
        </View>
      </PaletteProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  hint: { marginBottom: 12 },
  row: { marginBottom: space.xs },
  tile: { borderRadius: radius.sm },
});
