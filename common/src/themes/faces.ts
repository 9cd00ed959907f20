import type { ThemeFont } from '../contracts/look';

export type FaceRole = 'title' | 'regular' | 'bold' | 'italic' | 'boldItalic';

const family = <Regular extends string, Bold extends string, Title extends string>(
  title: Title,
  regular: Regular,
  bold: Bold,
) => ({ title, regular, bold, italic: `${regular}_Italic`, boldItalic: `${bold}_Italic` }) as const;

/** The font files that each theme font draws with, in the app and in exports, as @expo-google-fonts names them. */
export const facesOfFont = {
  roboto: family('Prompt_600SemiBold', 'Roboto_400Regular', 'Roboto_700Bold'),
  lora: family('Lora_700Bold', 'Lora_400Regular', 'Lora_700Bold'),
  nunito: family('Nunito_800ExtraBold', 'Nunito_400Regular', 'Nunito_800ExtraBold'),
  playfair: family('PlayfairDisplay_700Bold', 'PlayfairDisplay_400Regular', 'PlayfairDisplay_700Bold'),
  spaceMono: family('SpaceMono_700Bold', 'SpaceMono_400Regular', 'SpaceMono_700Bold'),
  // Handwriting is hard to read at length, so it takes the titles only.
  caveat: family('Caveat_700Bold', 'Nunito_400Regular', 'Nunito_800ExtraBold'),
} satisfies Record<ThemeFont, Record<FaceRole, string>>;

export type FaceName = (typeof facesOfFont)[ThemeFont][FaceRole];
