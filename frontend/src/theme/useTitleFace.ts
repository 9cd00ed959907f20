import type { ThemeFont } from '@porchlight/common/contracts/look';
import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { fontFiles, interfaceFonts, themeFaces, type Face } from './fonts';
import { faces } from './scales';

async function loadFace(face: Face): Promise<Face> {
  if (!(face in interfaceFonts)) await loadAsync({ [face]: fontFiles[face] });
  return face;
}

/** A font's title face. It is undefined until one has loaded, and later the last one stays until the next has. */
export function useTitleFace(font: ThemeFont | undefined): Face | undefined {
  const [face, setFace] = useState(() =>
    font && isLoaded(themeFaces[font].title) ? themeFaces[font].title : undefined,
  );
  useEffect(() => {
    if (!font) return;
    let wanted = true;
    void loadFace(themeFaces[font].title)
      .catch(() => faces.title)
      .then((loaded) => wanted && setFace(loaded));
    return () => {
      wanted = false;
    };
  }, [font]);
  return face;
}
