import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '../../components/Deferred';
import { confirm } from '../../components/feedback';
import { Header } from '../../components/Header';
import type { Pages } from '../../components/List';
import { OfflineBar } from '../../components/OfflineBar';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { useUnloadGuard } from '../../components/useWebPage';
import { PaletteProvider, useAppPalette } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import { darkPalette } from '../../theme/palettes';
import { space } from '../../theme/scales';
import { CommentPanel } from './CommentPanel';
import { DownloadButton } from './DownloadButton';
import { PhotoStage } from './PhotoStage';
import type { Unsent } from './useSending';
import type { PhotoKind, ViewerPhoto } from './viewerPhoto';

export interface ViewerProps<Photo extends ViewerPhoto> {
  groupId: string;
  kind: PhotoKind;
  photos: Photo[];
  /** The query that `photos` comes from, when it has further pages. */
  pages?: Pages;
  onClose(): void;
  describe(photo: Photo): { title: string; subtitle?: string };
  /** Icon buttons beside Download. `leave` closes the viewer first, asking about an unsent comment. */
  actions?(photo: Photo, leave: (next: () => void) => void): ReactNode;
}

const PHOTOS_AHEAD = 5;
const arrowSteps: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

export function OpenViewer<Photo extends ViewerPhoto>(
  props: ViewerProps<Photo> & { firstId: string },
): ReactNode {
  const { groupId, kind, photos, pages, firstId, onClose, describe, actions } = props;
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const appPalette = useAppPalette();
  // A notification may open another screen, which a modal would hide.
  const isOnTop = useIsFocused();
  const frame = useRef<View>(null);
  const [showsComments, setShowsComments] = useState(true);
  const [unsent] = useState<Record<string, Unsent>>({});
  const hasUnsent = (): boolean => Object.values(unsent).some(({ text }) => text.trim());
  useUnloadGuard(hasUnsent);

  // The list is live: the photo stays while others come and go, and its neighbour takes over when it goes.
  const [shown, setShown] = useState({ id: firstId, index: -1 });
  const found = photos.findIndex(({ id }) => id === shown.id);
  const index = found >= 0 ? found : Math.min(shown.index, photos.length - 1);
  const photo = photos[index];
  if (photo && (photo.id !== shown.id || index !== shown.index)) setShown({ id: photo.id, index });

  const keepUp = useEffectEvent(() => {
    if (!photos.length) onClose();
    else if (index + PHOTOS_AHEAD >= photos.length && pages?.hasNextPage && !pages.isFetchingNextPage)
      pages.fetchNextPage();
  });
  useEffect(() => keepUp(), [index, photos.length]);
  if (!photo) return null;

  function show(wanted: number): void {
    const next = photos[wanted];
    if (!next) return;
    setShown({ id: next.id, index: wanted });
    // The control that had the focus may go with the last photo, and the arrow keys need one.
    frame.current?.focus();
  }

  async function leave(next?: () => void): Promise<void> {
    const question = {
      title: t('blog.thread.unsentTitle'),
      action: t('blog.thread.discard'),
      cancelLabel: t('general.discard.stay'),
      danger: true,
    };
    if (hasUnsent() && !(await confirm(question))) return;
    onClose();
    next?.();
  }

  function toggleComments(): void {
    Keyboard.dismiss();
    setShowsComments(!showsComments);
  }

  // React Native's types lack the key events that its views take.
  const keys = {
    onKeyDown({ nativeEvent }: { nativeEvent: { key: string } }) {
      const step = arrowSteps[nativeEvent.key];
      if (step) show(index + step);
    },
  };
  const total = `${photos.length}${pages?.hasNextPage ? '+' : ''}`;

  return (
    <Overlay label={t('blog.viewer.name')} visible={isOnTop} onRequestClose={() => void leave()}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.ground}>
        <View {...keys} ref={frame} tabIndex={-1} style={[styles.frame, { paddingTop: insets.top }]}>
          <PaletteProvider value={darkPalette}>
            <StatusBar style="light" />
            <OfflineBar />
            <Header {...describe(photo)} closes onBack={() => void leave()}>
              {actions?.(photo, (next) => void leave(next))}
              <DownloadButton mediaId={photo.mediaId} />
            </Header>
            <View style={styles.frame}>
              <Deferred>
                <PhotoStage
                  photos={photos}
                  index={index}
                  fleeting={kind === 'flash'}
                  onShow={show}
                  onTap={() => (Keyboard.isVisible() ? Keyboard.dismiss() : toggleComments())}
                  onPullAway={() => void leave()}
                />
              </Deferred>
              {showsComments && !!photo.caption && (
                <Text kind="meta" tone="text" centred numberOfLines={3} style={styles.caption}>
                  {photo.caption}
                </Text>
              )}
            </View>
          </PaletteProvider>
          <PaletteProvider value={appPalette}>
            <Deferred>
              <CommentPanel
                key={photo.id}
                groupId={groupId}
                kind={kind}
                photo={photo}
                position={
                  photos.length > 1 ? t('blog.viewer.position', { number: index + 1, total }) : undefined
                }
                unsent={(unsent[photo.id] ??= { text: '' })}
                open={showsComments}
                onToggle={toggleComments}
              />
            </Deferred>
          </PaletteProvider>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: darkPalette.ground },
  frame: { flex: 1, overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 0 },
  caption: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: `${darkPalette.ground}A6`,
    pointerEvents: 'none',
  },
});
