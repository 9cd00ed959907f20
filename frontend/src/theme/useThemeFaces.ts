import type { ThemeFont } from '@porchlight/common/contracts/look';
import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { fontFiles, interfaceFonts, themeFaces, type Face, type ThemeFaces } from './fonts';
import { faces } from './scales';

const fallbackFaces: ThemeFaces = { ...faces, italic: faces.regular, boldItalic: faces.bold };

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
  return loaded ? themeFaces[font] : fallbackFaces;
}

async function loadFace(face: Face): Promise<Face> {
  if (!(face in interfaceFonts)) await loadAsync({ [face]: fontFiles[face] });
  return face;
}

/** It is undefined until one has loaded, and later the last one stays until the next has. */
export function useFace(asked: Face | undefined): Face | undefined {
  const [face, setFace] = useState(() => (asked && isLoaded(asked) ? asked : undefined));
  useEffect(() => {
    if (!asked) return;
    let wanted = true;
    void loadFace(asked)
      .catch(() => faces.title)
      .then((loaded) => wanted && setFace(loaded));
    return () => {
      wanted = false;
    };
  }, [asked]);
  return face;
}

export const useTitleFace = (font: ThemeFont | undefined): Face | undefined =>
  useFace(font && themeFaces[font].title);
