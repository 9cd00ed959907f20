import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { confirm, showToast } from '../../../components/feedback';
import { Header } from '../../../components/Header';
import type { Pages } from '../../../components/List';
import { Overlay } from '../../../components/Overlay';
import { OfflineBar } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useUnloadGuard } from '../../../components/useWebPage';
import { PaletteProvider, useAppPalette } from '../../../contexts/palette';
import { darkPalette } from '../../../theme/palettes';
import { space } from '../../../theme/scales';
import { useKeyboardShown } from '../../../utils/layout';
import type { UnsentStore } from '../../comments/useSending';
import { CommentPanel } from './CommentPanel';
import { DownloadButton } from './DownloadButton';
import { GoneNotice } from './GoneNotice';
import { PhotoPager } from './PhotoPager';
import { useShownPhoto, type PhotoKind, type ViewerPhoto } from './useShownPhoto';

interface ViewerProps<Photo extends ViewerPhoto> {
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

const arrowSteps: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

function OpenViewer<Photo extends ViewerPhoto>(props: ViewerProps<Photo> & { firstId: string }): ReactNode {
  const { groupId, kind, photos: live, pages, onClose, describe, actions } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const appPalette = useAppPalette();
  // A notification may open another screen, which a modal would hide.
  const isOnTop = useIsFocused();
  const frame = useRef<View>(null);
  const [showsComments, setShowsComments] = useState(true);
  const [unsent] = useState((): UnsentStore => createStore(() => ({})));
  const unsentText = (): string =>
    Object.values(unsent.getState())
      .flatMap(({ text }) => text.trim() || [])
      .join('\n');
  useUnloadGuard(() => !!unsentText());

  const { photos, index, isGone, show: showId } = useShownPhoto(props);
  const photo = photos[index];
  const neighbour = live[Math.min(index, live.length - 1)];
  // With no photo left to go on to, what was written for any of them has nowhere else to be seen.
  const strandedText = useStore(unsent, (all) =>
    isGone && photo ? (neighbour ? all[photo.id]?.text.trim() : unsentText()) : undefined,
  );

  const moveOn = useEffectEvent(() => {
    showToast(t('blog.viewer.gone'));
    if (neighbour) showId(neighbour.id);
    else onClose();
  });
  useEffect(() => {
    if (isGone && !strandedText) moveOn();
  }, [isGone, strandedText]);
  if (!photo) return null;

  function dropStranded(goneId: string, nextId: string): void {
    unsent.setState({ [goneId]: { text: '' } });
    showId(nextId);
  }

  function show(wanted: number): void {
    const next = photos[wanted];
    if (!next) return;
    showId(next.id);
    // The control that had the focus may go with the last photo, and the arrow keys need one.
    frame.current?.focus();
  }

  async function leave(next?: () => void): Promise<void> {
    const question = {
      title: t('blog.thread.unsentTitle'),
      quote: unsentText(),
      action: t('blog.thread.discard'),
      cancelLabel: t('general.discard.stay'),
      danger: true,
    };
    if (question.quote && !(await confirm(question))) return;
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
            <Header {...(!isGone && describe(photo))} closes onBack={() => void leave()}>
              {!isGone && actions?.(photo, (next) => void leave(next))}
              {!isGone && <DownloadButton mediaId={photo.mediaId} />}
            </Header>
            {strandedText ? (
              <GoneNotice
                text={strandedText}
                onNext={neighbour && (() => dropStranded(photo.id, neighbour.id))}
              />
            ) : (
              <View style={styles.frame}>
                <PhotoPager
                  photos={photos}
                  index={index}
                  ephemeral={kind === 'flash'}
                  onShow={show}
                  onTap={() => (Keyboard.isVisible() ? Keyboard.dismiss() : toggleComments())}
                  onPullAway={() => void leave()}
                />
                {showsComments && !keyboardShown && !!photo.caption && (
                  <ScrollView key={photo.id} tabIndex={0} style={styles.captionBand}>
                    <Text variant="meta" tone="text" centred style={styles.caption}>
                      {photo.caption}
                    </Text>
                  </ScrollView>
                )}
              </View>
            )}
          </PaletteProvider>
          <PaletteProvider value={appPalette}>
            {!isGone && (
              <CommentPanel
                key={photo.id}
                groupId={groupId}
                kind={kind}
                photo={photo}
                position={
                  photos.length > 1 ? t('blog.viewer.position', { number: index + 1, total }) : undefined
                }
                unsent={unsent}
                open={showsComments}
                onToggle={toggleComments}
              />
            )}
          </PaletteProvider>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface Props<Photo extends ViewerPhoto> extends ViewerProps<Photo> {
  /** The photo to open at. The viewer is closed while there is none. */
  openId: string | undefined;
}

/** Fills the screen with a post's or a flash's photos, each with its comments. */
export function PhotoViewer<Photo extends ViewerPhoto>({ openId, ...viewer }: Props<Photo>): ReactNode {
  return openId !== undefined && <OpenViewer key={openId} {...viewer} firstId={openId} />;
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: darkPalette.ground },
  frame: { flex: 1, overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 0 },
  captionBand: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxHeight: '70%',
    backgroundColor: `${darkPalette.ground}A6`,
  },
  caption: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
