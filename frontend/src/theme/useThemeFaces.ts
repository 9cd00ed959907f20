import type { ThemeFont } from '@porchlight/common/contracts/look';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { create } from 'zustand';
import { fontFiles, themeFaces, type Face, type ThemeFaces } from './fonts';
import { faces } from './scales';

const meanwhile: ThemeFaces = { ...faces, italic: faces.regular, boldItalic: faces.bold };

const useLoaded = create<Partial<Record<ThemeFont, true>>>(() => ({}));

/** Loads a theme's font when it is first drawn, and gives the interface's faces until then. */
export function useThemeFaces(font: ThemeFont): ThemeFaces {
  const loaded = useLoaded((fonts) => fonts[font]);
  useEffect(() => {
    if (loaded) return;
    const files = Object.values(themeFaces[font]).map((face: Face) => [face, fontFiles[face]] as const);
    loadAsync(Object.fromEntries(files)).then(
      () => useLoaded.setState({ [font]: true }),
      // A browser that is offline keeps the interface's faces, and tries again next time.
      () => undefined,
    );
  }, [font, loaded]);
  return loaded ? themeFaces[font] : meanwhile;
}
