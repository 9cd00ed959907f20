import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '../theme/palettes';
import { faces } from '../theme/scales';
import { useRequired } from './required';

/** Colours all parts below it. A post nests one for its theme. */
export const PaletteProvider = createContext<Palette | null>(null);

/** The app theme's palette, which sheets and dialogs keep even over a themed post. */
export const AppPaletteProvider = createContext<Palette | null>(null);

export const usePalette = (): Palette => useRequired(PaletteProvider, 'PaletteProvider');
export const useAppPalette = (): Palette => useRequired(AppPaletteProvider, 'AppPaletteProvider');

/** Makes a `useStyles` hook. The stylesheet is built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    let sheet = sheets.get(palette);
    if (!sheet) sheets.set(palette, (sheet = StyleSheet.create(build(palette))));
    return sheet;
  };
}

/** The face of the app's titles and headings, which a custom app theme may change. */
export const TitleFaceProvider = createContext<string>(faces.title);
