import { bodyLimits } from '@porchlight/common/contracts/postBody';
import { lookOf } from '@porchlight/common/contracts/themes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { showToast } from '../../components/feedback';
import { Screen } from '../../components/Screen';
import { SidePanelRoom, useHasRoomBeside } from '../../components/SidePanel';
import { useDevice } from '../../contexts/device';
import { PaletteProvider } from '../../contexts/palette';
import { ThemePickerSheet } from '../../features/themes/ThemePickerSheet';
import { paletteOf } from '../../theme/palettes';
import { useColumnWidth } from '../../utils/layout';
import { ArrangeScreen } from './arrange/ArrangeScreen';
import { DetailSheets } from './DetailSheets';
import { DraftPreview } from './DraftPreview';
import { EditorHeader } from './EditorHeader';
import { FlashPicker } from './FlashPicker';
import { LinkSheet } from './LinkSheet';
import { CropScreen } from './photo/CropScreen';
import { PhotoSheet } from './photo/PhotoSheet';
import { useAddPhotos } from './photo/useAddPhotos';
import { usePagePictures } from './photo/usePagePictures';
import { useDraftSession, useEditing, usePageEvents, useSyncedCommand } from './sessionContext';
import { Toolbar } from './Toolbar';
import { useChangesFromElsewhere } from './useChangesFromElsewhere';
import { useEditorTheme, useFreshTheme } from './useEditorTheme';
import { useSaveOnLeaving } from './useSaveOnLeaving';

/** In a narrower window, Arrange is in the toolbar. */
const FULL_HEADER_WIDTH = 360;

/** Keeps the page informed. It follows the page's every load, which need not draw the screen again. */
function PageEffects({ hidden }: { hidden: boolean }): ReactNode {
  const { t } = useTranslation();
  useEditorTheme();
  useFreshTheme();
  usePagePictures();
  useSaveOnLeaving();
  useChangesFromElsewhere();
  useSyncedCommand({ type: 'setHidden', hidden });
  usePageEvents(({ type }) => {
    if (type === 'pasteRefused') showToast(t('editor.pasteRefused', { limit: bodyLimits.characters }));
    if (type === 'picturesLeftOut') showToast(t('editor.picturesLeftOut'));
    if (type === 'fileRefused') showToast(t('errors.notAPhoto'));
  });
  return null;
}

/** The open draft's screen, in the post's own theme. */
export function PostEditor(): ReactNode {
  const { Page } = useDevice().editor;
  const session = useDraftSession();
  const look = useEditing((state) => state.draft.look);
  const themeId = useEditing((state) => state.draft.themeId);
  const adjusting = useEditing((state) => !!state.photo);
  const [sheet, setSheet] = useState<'theme' | 'link' | 'flash' | 'arrange' | 'crop' | 'justClosed'>();
  const photoToCrop = useEditing((state) => (sheet === 'crop' ? state.photo : undefined));
  if (sheet === 'crop' && !adjusting) setSheet(undefined);
  const hasFullHeader = useColumnWidth() >= FULL_HEADER_WIDTH;
  const [previewing, setPreviewing] = useState(false);
  const isWide = useHasRoomBeside();
  const addPhotos = useAddPhotos();

  function open(next: typeof sheet): void {
    session.send({ type: 'blur' });
    setSheet(next);
  }

  const editLink = (): void => open('link');
  const crop = (): void => setSheet('crop');

  function arrange(): void {
    open('arrange');
    session.send({ type: 'report' });
  }

  function preview(shown: boolean): void {
    session.send({ type: 'blur' });
    session.send({ type: 'report' });
    setPreviewing(shown);
  }

  return (
    <PaletteProvider value={paletteOf(look.colours)}>
      <SidePanelRoom panel={adjusting && isWide && <PhotoSheet beside onCrop={crop} />}>
        <Screen>
          <EditorHeader
            previewing={previewing}
            onPreview={preview}
            onTheme={() => open('theme')}
            onArrange={hasFullHeader ? arrange : undefined}
          />
          <View style={styles.page}>
            <Page onReady={session.attach} onEvent={session.handle}>
              {!previewing && !adjusting && (
                <Toolbar
                  onPhotos={addPhotos}
                  onFlash={() => open('flash')}
                  onLink={editLink}
                  onArrange={hasFullHeader ? undefined : arrange}
                />
              )}
            </Page>
            {previewing && <DraftPreview onClose={() => setPreviewing(false)} />}
          </View>
          {adjusting && !isWide && <PhotoSheet onCrop={crop} />}
          <PageEffects hidden={previewing} />
          <DetailSheets />
          {sheet === 'flash' && <FlashPicker onClose={() => setSheet(undefined)} />}
          {sheet === 'arrange' && <ArrangeScreen onClose={() => setSheet('justClosed')} />}
          {photoToCrop && <CropScreen photo={photoToCrop} onClose={() => setSheet('justClosed')} />}
          {/* Publish lies under those screens' Done. */}
          {sheet === 'justClosed' && <DoubleTapGuard />}
          <LinkSheet open={sheet === 'link'} onClose={() => setSheet(undefined)} />
          <ThemePickerSheet
            scope="blog"
            open={sheet === 'theme'}
            chosenId={themeId}
            onChoose={(theme) => void session.change({ themeId: theme.id, look: lookOf(theme) })}
            onClose={() => setSheet(undefined)}
          />
        </Screen>
      </SidePanelRoom>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
