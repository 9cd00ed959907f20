import type BottomSheet from '@gorhom/bottom-sheet';
import { turnedOnce } from '@porchlight/common/rules/photoLayout';
import Check from 'lucide-react-native/icons/check';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { HANDLE_HEIGHT, SheetPanel } from '../../../components/SheetPanel';
import { SidePanel } from '../../../components/SidePanel';
import type { ChosenPhoto } from '../../../device/editor';
import { space } from '../../../theme/scales';
import { useBackToClose, useDraftSession, useEditing } from '../sessionContext';
import { runAndOfferUndo } from './offerUndo';
import { PhotoControls } from './PhotoControls';

interface ActionProps {
  photo: ChosenPhoto;
  onCrop(): void;
  onDone(): void;
}

function PhotoActions({ photo, onCrop, onDone }: ActionProps): ReactNode {
  const { t } = useTranslation();
  const session = useDraftSession();
  const mediaIds = [photo.mediaId];
  const turn = (): void => session.send({ type: 'changePhotos', mediaIds, changes: turnedOnce(photo) });
  const remove = (): void =>
    void runAndOfferUndo(session, { type: 'removePhotos', mediaIds }, t('editor.photo.removed'));
  return (
    <>
      <IconButton icon={Crop} label={t('editor.crop.name')} onPress={onCrop} />
      <IconButton icon={RotateCw} label={t('editor.photo.turn')} onPress={turn} />
      <IconButton icon={Trash} tone="danger" label={t('editor.photo.remove')} onPress={remove} />
      <IconButton icon={Check} tone="accent" label={t('general.done')} onPress={onDone} />
    </>
  );
}

/**
 * The chosen photo's controls, below the page or `beside` it. They are not modal: the page still scrolls, and a tap
 * there picks another photo or goes back to writing.
 */
export function PhotoSheet({ beside, onCrop }: { beside?: boolean; onCrop(): void }): ReactNode {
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
    if (beside || coveredHeight) session.send({ type: 'revealPhoto', mediaId, coveredHeight });
  }, [session, mediaId, size, place, beside, coveredHeight]);

  const leave = (): void => session.send({ type: 'leavePhoto' });
  const close = (): void => (beside ? leave() : sheet.current?.close());
  useBackToClose(close);

  if (!photo) return null;
  const panel = {
    title: t('editor.photo.name'),
    actions: <PhotoActions photo={photo} onCrop={onCrop} onDone={close} />,
    children: <PhotoControls photo={photo} />,
  };
  if (beside) return <SidePanel {...panel} />;
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)} style={styles.room}>
      <SheetPanel {...panel} ref={sheet} gap={space.sm} onHeight={setContentHeight} onClose={leave} />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a small phone the sheet scrolls rather than hide the photo.
  room: { position: 'absolute', top: '42%', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
});
