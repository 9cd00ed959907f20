import type { Decor, Look } from '@porchlight/common/contracts/look';
import { captionStyleOf, decorOf } from '@porchlight/common/themes/decor';
import { createContext, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { PaletteProvider } from '../../contexts/palette';
import { useRequired } from '../../contexts/required';
import type { ThemeFaces } from '../../theme/fonts';
import { paletteOf, type Palette } from '../../theme/palettes';
import { faces as interfaceFaces } from '../../theme/scales';
import { useFace, useThemeFaces } from '../../theme/useThemeFaces';

interface PostTheme {
  look: Look;
  decor: Decor;
  faces: ThemeFaces;
  captionStyle: TextStyle;
}

const PostThemeContext = createContext<PostTheme | null>(null);

export const usePostTheme = (): PostTheme => useRequired(PostThemeContext, 'PostThemeProvider');

export function useCaptionStyle(look: Look, palette: Palette): TextStyle {
  const { face, tone, ...type } = captionStyleOf(look);
  return { ...type, color: palette[tone], fontFamily: useFace(face) ?? interfaceFaces.regular };
}

/** Gives the parts of a post below it their colours, fonts and decor. */
export function PostThemeProvider({ look, children }: { look: Look; children: ReactNode }): ReactNode {
  const palette = paletteOf(look.colours);
  const faces = useThemeFaces(look.font);
  const captionStyle = useCaptionStyle(look, palette);
  return (
    <PaletteProvider value={palette}>
      <PostThemeContext value={{ look, decor: decorOf(look), faces, captionStyle }}>
        {children}
      </PostThemeContext>
    </PaletteProvider>
  );
}
