import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteProvider, themedStyles, useAppPalette } from '../contexts/palette';
import { COLUMN_WIDTH, HEADER_HEIGHT, space } from '../theme/scales';
import { Row } from './Row';
import { PanelTitle } from './SheetPanel';

const PANEL_WIDTH = 390;

export const useHasRoomBeside = (): boolean => useWindowDimensions().width >= COLUMN_WIDTH + PANEL_WIDTH;

/** Keeps a screen's column clear of where a side panel would stand, so that nothing moves as one opens. */
export function SidePanelRoom({ panel, children }: { panel: ReactNode; children: ReactNode }): ReactNode {
  const spare = useWindowDimensions().width - COLUMN_WIDTH;
  const paddingRight = useHasRoomBeside() ? Math.max(0, 2 * PANEL_WIDTH - spare) : 0;
  return (
    <View style={[useStyles().room, { paddingRight }]}>
      {children}
      {panel}
    </View>
  );
}

interface Props {
  title: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** What a sheet becomes in a wide window. It goes in a `SidePanelRoom`. */
export function SidePanel({ title, actions, children }: Props): ReactNode {
  const palette = useAppPalette();
  const styles = useStyles();
  const ground = {
    backgroundColor: palette.ground,
    borderColor: palette.hairline,
    paddingTop: useSafeAreaInsets().top,
  };
  return (
    <PaletteProvider value={palette}>
      <View role="complementary" aria-label={title} style={[styles.panel, ground]}>
        <Row gap={0} style={styles.head}>
          <PanelTitle>{title}</PanelTitle>
          {actions}
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </PaletteProvider>
  );
}

const useStyles = themedStyles((palette) => ({
  room: { flex: 1, backgroundColor: palette.ground },
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0, width: PANEL_WIDTH, borderLeftWidth: 1 },
  head: { minHeight: HEADER_HEIGHT, paddingLeft: space.gutter, paddingRight: 10 },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
}));
