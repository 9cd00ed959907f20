import { StatusBar } from 'expo-status-bar';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Overlay } from '../../../components/Overlay';
import { Footer } from '../../../components/Screen';
import { SidePanel, SidePanelRoom, useHasRoomBeside } from '../../../components/SidePanel';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { PaletteProvider, useAppPalette } from '../../../contexts/palette';
import { COLUMN_WIDTH, space } from '../../../theme/scales';
import { useColumnWidth } from '../../../utils/layout';
import { ArrangeTools } from './ArrangeTools';
import { Board } from './Board';
import { useArranging } from './useArranging';

/** Lies over the editor, whose page stays open below and makes every change. */
export function ArrangeScreen({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const palette = useAppPalette();
  const insets = useSafeAreaInsets();
  const isWide = useHasRoomBeside();
  const isNarrow = useColumnWidth() < 360;
  const arranging = useArranging();
  const { rows, photos, selection, isSelecting, status, selectSeveral } = arranging;
  const isEmpty = !rows.length;
  useAnnouncement(status);

  const selecting = {
    label: t(isSelecting ? 'general.cancel' : 'flash.select'),
    onPress: () => selectSeveral(isSelecting ? undefined : selection.filter((id) => typeof id === 'string')),
  };
  const panel = isWide && !isEmpty && (
    <SidePanel title={t('editor.arrange.tools.layout')}>
      <ArrangeTools arranging={arranging} beside />
      {Platform.OS === 'web' && (
        <Text variant="meta" style={styles.keys}>
          {t('editor.arrange.keys')}
        </Text>
      )}
    </SidePanel>
  );
  return (
    <Overlay label={t('editor.arrange.name')} onRequestClose={onClose}>
      <PaletteProvider value={palette}>
        <StatusBar style={palette.isDark ? 'light' : 'dark'} />
        <SidePanelRoom panel={panel}>
          <View style={[styles.column, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <Header title={t('editor.arrange.name')} dense={isNarrow}>
              <IconButton
                icon={Undo2}
                label={t('general.undo')}
                disabled={!arranging.canUndo}
                onPress={arranging.undo}
              />
              {(photos.length > 1 || isSelecting) &&
                (isNarrow ? (
                  <IconButton icon={isSelecting ? X : ListChecks} tone="accent" {...selecting} />
                ) : (
                  <Button compact variant="plain" {...selecting} />
                ))}
              <Button compact label={t('general.done')} onPress={onClose} style={styles.done} />
            </Header>
            {isEmpty ? (
              <EmptyState icon={LayoutDashboard} text={t('editor.arrange.empty')} />
            ) : (
              <Board arranging={arranging} />
            )}
            {!isWide && !isEmpty && (
              <Footer style={styles.footer}>
                <ArrangeTools arranging={arranging} />
                <DoubleTapGuard />
              </Footer>
            )}
            {Platform.OS === 'web' && (
              <Text role="status" style={styles.unseen}>
                {status}
              </Text>
            )}
          </View>
        </SidePanelRoom>
      </PaletteProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  done: { marginLeft: space.xs, marginRight: 10 },
  footer: { paddingTop: 0 },
  keys: { marginTop: space.lg },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
