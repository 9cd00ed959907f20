import { appLooks } from '@porchlight/common/themes/builtIn';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useDevice } from '../../contexts/device';
import { AppPaletteProvider, PaletteProvider } from '../../contexts/palette';
import { appPaletteOf } from './appPalette';
import { useWornTheme } from './wornTheme';

/** Draws nothing, and so keeps the splash up, until the stored theme has been read. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { tintSystem } = useDevice();
  const [isRead, setIsRead] = useState(false);
  useEffect(() => void Promise.resolve(useWornTheme.persist.rehydrate()).then(() => setIsRead(true)), []);

  const { colours } = useWornTheme();
  const deviceLook = useColorScheme() === 'dark' ? appLooks.dark : appLooks.light;
  const palette = appPaletteOf(colours ?? deviceLook.colours);
  useLayoutEffect(() => {
    const scheme = palette.isDark ? 'dark' : 'light';
    if (isRead) tintSystem(palette.ground, colours ? scheme : undefined);
  }, [isRead, palette, colours, tintSystem]);

  if (!isRead) return null;
  return (
    <AppPaletteProvider value={palette}>
      <PaletteProvider value={palette}>{children}</PaletteProvider>
    </AppPaletteProvider>
  );
}
