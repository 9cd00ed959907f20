import type { ThemeColours } from '@porchlight/common/contracts/look';
import { appLooks } from '@porchlight/common/themes/builtIn';
import isEqual from 'fast-deep-equal';
import { darkPalette, lightPalette, paletteOf, type Palette } from '../../theme/palettes';

/** Light and dark have every shade chosen by hand. Other themes derive theirs. */
export function appPaletteOf(colours: ThemeColours): Palette {
  if (isEqual(colours, appLooks.light.colours)) return lightPalette;
  return isEqual(colours, appLooks.dark.colours) ? darkPalette : paletteOf(colours);
}
