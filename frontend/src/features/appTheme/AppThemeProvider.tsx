import { appLooks } from '@porchlight/common/themes/builtIn';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useDevice } from '../../contexts/device';
import { AppPaletteProvider, PaletteProvider } from '../../contexts/palette';
import { TitleFaceProvider } from '../../contexts/titleFace';
import { useTitleFace } from '../../theme/useTitleFace';
import { appPaletteOf } from './appPalette';
import { useWornTheme } from './wornTheme';

/** Draws nothing, and so keeps the splash up, until the stored theme and its font have been read. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { tintSystem } = useDevice();
  const [isRead, setIsRead] = useState(false);
  useEffect(() => void Promise.resolve(useWornTheme.persist.rehydrate()).then(() => setIsRead(true)), []);

  const { look } = useWornTheme();
  const deviceLook = useColorScheme() === 'dark' ? appLooks.dark : appLooks.light;
  const { colours, font } = look ?? deviceLook;
  const palette = appPaletteOf(colours);
  const titleFace = useTitleFace(isRead ? font : undefined);
  useLayoutEffect(() => {
    const scheme = palette.isDark ? 'dark' : 'light';
    if (isRead) tintSystem(palette.ground, look ? scheme : undefined);
  }, [isRead, palette, look, tintSystem]);

  if (!titleFace) return null;
  return (
    <AppPaletteProvider value={palette}>
      <PaletteProvider value={palette}>
        <TitleFaceProvider value={titleFace}>{children}</TitleFaceProvider>
      </PaletteProvider>
    </AppPaletteProvider>
  );
}
