import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Lora_700Bold_Italic } from '@expo-google-fonts/lora/700Bold_Italic';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_400Regular_Italic } from '@expo-google-fonts/nunito/400Regular_Italic';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_800ExtraBold_Italic } from '@expo-google-fonts/nunito/800ExtraBold_Italic';
import { PlayfairDisplay_400Regular } from '@expo-google-fonts/playfair-display/400Regular';
import { PlayfairDisplay_400Regular_Italic } from '@expo-google-fonts/playfair-display/400Regular_Italic';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { PlayfairDisplay_700Bold_Italic } from '@expo-google-fonts/playfair-display/700Bold_Italic';
import { Prompt_600SemiBold } from '@expo-google-fonts/prompt/600SemiBold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_400Regular_Italic } from '@expo-google-fonts/roboto/400Regular_Italic';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Roboto_700Bold_Italic } from '@expo-google-fonts/roboto/700Bold_Italic';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_400Regular_Italic } from '@expo-google-fonts/space-mono/400Regular_Italic';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { SpaceMono_700Bold_Italic } from '@expo-google-fonts/space-mono/700Bold_Italic';
import type { ThemeFont } from '@porchlight/common/contracts/look';
import { facesOfFont, type FaceRole } from '@porchlight/common/themes/faces';

export const interfaceFonts = { Prompt_600SemiBold, Roboto_400Regular, Roboto_700Bold };

/** References to bundled assets. A file is read only when its face is loaded. */
export const fontFiles = {
  ...interfaceFonts,
  Roboto_400Regular_Italic,
  Roboto_700Bold_Italic,
  Caveat_700Bold,
  Lora_400Regular,
  Lora_400Regular_Italic,
  Lora_700Bold,
  Lora_700Bold_Italic,
  Nunito_400Regular,
  Nunito_400Regular_Italic,
  Nunito_800ExtraBold,
  Nunito_800ExtraBold_Italic,
  PlayfairDisplay_400Regular,
  PlayfairDisplay_400Regular_Italic,
  PlayfairDisplay_700Bold,
  PlayfairDisplay_700Bold_Italic,
  SpaceMono_400Regular,
  SpaceMono_400Regular_Italic,
  SpaceMono_700Bold,
  SpaceMono_700Bold_Italic,
};

export type Face = keyof typeof fontFiles;

/** The families that a theme's font draws with. */
export type ThemeFaces = Record<FaceRole, Face>;

export const themeFaces: Record<ThemeFont, ThemeFaces> = facesOfFont;
