import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteProvider, usePalette } from '../../contexts/palette';
import { overPhotoPalette } from '../../theme/palettes';
import { HEADER_HEIGHT } from '../../theme/scales';
import { useOnline } from '../../utils/appState';
import { PhotoShade } from '../photos/PhotoShade';

/** Past this many points of scrolling, the header takes the post's ground again. */
const CLEAR_UNTIL = 80;
const FADE = 88;

const SetClearContext = createContext<((isClear: boolean) => void) | null>(null);

/** A cover runs under the status bar too, unless the Offline bar stands between them. */
function useStatusBarHeight(): number {
  const { top } = useSafeAreaInsets();
  return useOnline() ? top : 0;
}

/** Lets a post among its children open on a cover that runs under the screen's header. */
export function HeaderOverCover({ header, children }: { header: ReactNode; children: ReactNode }): ReactNode {
  const palette = usePalette();
  const top = useStatusBarHeight();
  const isFocused = useIsFocused();
  const [isClear, setClear] = useState(false);
  return (
    <SetClearContext value={setClear}>
      <View
        style={[
          styles.bar,
          { marginTop: -top, paddingTop: top },
          !isClear && { backgroundColor: palette.ground },
        ]}
      >
        {isClear && (
          <View style={styles.shade}>
            <PhotoShade fade={FADE} style={{ height: top + HEADER_HEIGHT / 4 }} />
            {isFocused && <StatusBar style="light" />}
          </View>
        )}
        <PaletteProvider value={isClear ? overPhotoPalette : palette}>{header}</PaletteProvider>
      </View>
      {children}
    </SetClearContext>
  );
}

/** How far the post reaches under a `HeaderOverCover`, which is not at all where there is none. */
export function useCoverUnderHeader(hasCover: boolean): {
  underHeader: number;
  onScroll(offset: number): void;
} {
  const setClear = use(SetClearContext);
  const top = useStatusBarHeight();
  const [isAtTop, setAtTop] = useState(true);
  useLayoutEffect(() => {
    setClear?.(hasCover && isAtTop);
    return () => setClear?.(false);
  }, [setClear, hasCover, isAtTop]);
  return {
    underHeader: hasCover && setClear ? top + HEADER_HEIGHT : 0,
    onScroll: (offset) => setAtTop(offset < CLEAR_UNTIL),
  };
}

const styles = StyleSheet.create({
  bar: { zIndex: 1 },
  shade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    // Icons need less contrast than words.
    opacity: 0.85,
    pointerEvents: 'none',
    transform: [{ scaleY: -1 }],
  },
});
