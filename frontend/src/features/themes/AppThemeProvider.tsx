import type { ThemeColours } from '@porchlight/common/contracts/look';
import { appLooks } from '@porchlight/common/themes/builtIn';
import isEqual from 'fast-deep-equal';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useDevice } from '../../contexts/device';
import { AppPaletteProvider, PaletteProvider, TitleFaceProvider } from '../../contexts/palette';
import { darkPalette, lightPalette, paletteOf, type Palette } from '../../theme/palettes';
import { useTitleFace } from '../../theme/useThemeFaces';
import { useAppThemeStore } from './appThemeStore';

/** Light and dark have every shade chosen by hand. Other themes derive theirs. */
function appPaletteOf(colours: ThemeColours): Palette {
  if (isEqual(colours, appLooks.light.colours)) return lightPalette;
  return isEqual(colours, appLooks.dark.colours) ? darkPalette : paletteOf(colours);
}

/** Draws nothing, and so keeps the splash up, until the stored theme and its font have been read. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setSystemColours } = useDevice();
  const [isRead, setIsRead] = useState(false);
  useEffect(() => void Promise.resolve(useAppThemeStore.persist.rehydrate()).then(() => setIsRead(true)), []);

  const { look } = useAppThemeStore();
  const deviceLook = useColorScheme() === 'dark' ? appLooks.dark : appLooks.light;
  const { colours, font } = look ?? deviceLook;
  const palette = appPaletteOf(colours);
  const titleFace = useTitleFace(isRead ? font : undefined);
  useLayoutEffect(() => {
    const scheme = palette.isDark ? 'dark' : 'light';
    if (isRead) setSystemColours(palette.ground, look ? scheme : undefined);
  }, [isRead, palette, look, setSystemColours]);

  if (!titleFace) return null;
  return (
    <AppPaletteProvider value={palette}>
      <PaletteProvider value={palette}>
        <TitleFaceProvider value={titleFace}>{children}</TitleFaceProvider>
      </PaletteProvider>
    </AppPaletteProvider>
  );
}
