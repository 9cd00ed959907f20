import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { AppPaletteProvider, PaletteProvider } from '../../contexts/palette';
import { darkPalette, lightPalette } from '../../theme/palettes';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  useEffect(() => void setBackgroundColorAsync(palette.ground), [palette]);
  return (
    <AppPaletteProvider value={palette}>
      <PaletteProvider value={palette}>{children}</PaletteProvider>
    </AppPaletteProvider>
  );
}
