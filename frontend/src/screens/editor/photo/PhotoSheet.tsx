import type BottomSheet from '@gorhom/bottom-sheet';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { HANDLE_HEIGHT, SheetPanel } from '../../../components/SheetPanel';
import { space } from '../../../theme/scales';
import { useBackToClose, useDraftSession, useEditing } from '../sessionContext';
import { runAndOfferUndo } from './offerUndo';
import { PhotoControls } from './PhotoControls';

/** It is not modal: the page above it still scrolls, and a tap there picks another photo or goes back to writing. */
export function PhotoSheet(): ReactNode {
  const { t } = useTranslation();
  const session = useDraftSession();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const photo = useEditing((state) => state.photo);
  const { mediaId = '', size, place } = photo ?? {};

  const height = Math.min(contentHeight + HANDLE_HEIGHT, room - insets.top - space.lg);
  const coveredHeight = room && contentHeight ? height - insets.bottom : 0;
  useEffect(() => {
    if (coveredHeight) session.send({ type: 'revealPhoto', mediaId, coveredHeight });
  }, [session, mediaId, size, place, coveredHeight]);

  useBackToClose(() => sheet.current?.close());

  if (!photo) return null;
  const move = (step: -1 | 1): void => session.send({ type: 'stepPhoto', mediaId, step });
  const remove = (): void =>
    void runAndOfferUndo(session, { type: 'removePhotos', mediaIds: [mediaId] }, t('editor.photo.removed'));

  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)} style={styles.room}>
      <SheetPanel
        ref={sheet}
        title={t('editor.photo.name')}
        gap={space.sm}
        onHeight={setContentHeight}
        onClose={() => session.send({ type: 'leavePhoto' })}
        actions={
          <>
            <IconButton
              icon={ArrowUp}
              label={t('editor.photo.moveUp')}
              disabled={!photo.canMoveUp}
              onPress={() => move(-1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('editor.photo.moveDown')}
              disabled={!photo.canMoveDown}
              onPress={() => move(1)}
            />
            <IconButton icon={Trash} tone="danger" label={t('editor.photo.remove')} onPress={remove} />
            <IconButton
              icon={Check}
              tone="accent"
              label={t('general.done')}
              onPress={() => sheet.current?.close()}
            />
          </>
        }
      >
        <PhotoControls photo={photo} />
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a small phone the sheet scrolls rather than hide the photo.
  room: { position: 'absolute', top: '34%', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
});
