import type { TFunction } from 'i18next';
import type { CornerStyle, Look, ThemeFont } from '../contracts/look';
import type { Theme, ThemeScope } from '../contracts/themes';

const look = (
  bg: string,
  text: string,
  accent: string,
  font: ThemeFont = 'roboto',
  cornerStyle: CornerStyle = 'soft',
): Look => ({ colours: { bg, text, accent }, font, cornerStyle });

// Posts, drafts and users store these ids, so none may be renamed.
export const blogLooks = {
  sunrise: {
    ...look('#FBF3E4', '#3A2A1E', '#9A481C', 'lora', 'soft'),
    decor: {
      opening: 'cover',
      paper: 'plain',
      frame: 'none',
      caption: 'italic',
      divider: 'sun',
      quote: 'marks',
    },
  },
  midnight: {
    ...look('#16213A', '#F2F4FA', '#FFC978', 'roboto', 'soft'),
    decor: {
      opening: 'cover',
      paper: 'stars',
      frame: 'glow',
      caption: 'capitals',
      divider: 'moon',
      quote: 'bar',
    },
  },
  gallery: {
    ...look('#FFFFFF', '#111111', '#C0122C', 'playfair', 'square'),
    decor: {
      opening: 'framed',
      paper: 'plain',
      frame: 'line',
      caption: 'capitals',
      divider: 'line',
      quote: 'rules',
    },
  },
  meadow: {
    ...look('#E4F1DE', '#1C3322', '#256230', 'nunito', 'round'),
    decor: {
      opening: 'framed',
      paper: 'leaves',
      frame: 'stitched',
      caption: 'italic',
      divider: 'sprig',
      quote: 'note',
    },
  },
  scrapbook: {
    ...look('#FFE9EE', '#4A1F2E', '#AD1A4F', 'caveat', 'round'),
    decor: {
      opening: 'plain',
      paper: 'dots',
      frame: 'taped',
      caption: 'handwritten',
      divider: 'heart',
      quote: 'note',
    },
  },
  velvet: {
    ...look('#2E1233', '#F8ECF6', '#F4A9D9', 'playfair', 'soft'),
    decor: {
      opening: 'framed',
      paper: 'lattice',
      frame: 'double',
      caption: 'italic',
      divider: 'diamond',
      quote: 'rules',
    },
  },
  campfire: {
    ...look('#211711', '#F7E9DA', '#FF9655', 'caveat', 'soft'),
    decor: {
      opening: 'plain',
      paper: 'pines',
      frame: 'print',
      caption: 'handwritten',
      divider: 'flame',
      quote: 'marks',
    },
  },
  lagoon: {
    ...look('#D8F1F4', '#0C3440', '#055F73', 'roboto', 'round'),
    decor: {
      opening: 'cover',
      paper: 'waves',
      frame: 'print',
      caption: 'plain',
      divider: 'wave',
      quote: 'note',
    },
  },
  typewriter: {
    ...look('#EBEAE4', '#22211F', '#1F4FB5', 'spaceMono', 'square'),
    decor: {
      opening: 'plain',
      paper: 'grid',
      frame: 'shadow',
      caption: 'typed',
      divider: 'asterisks',
      quote: 'bar',
    },
  },
} satisfies Record<string, Look>;

export const appLooks = {
  light: look('#FFFFFF', '#161412', '#B25400'),
  dark: look('#000000', '#FFFFFF', '#FFA640'),
  linen: look('#FAF4E8', '#33281C', '#96421A'),
  sage: look('#EFF5EC', '#1B2A1E', '#27663A'),
  blossom: look('#FFF2F5', '#33161F', '#AE1C55'),
  harbour: look('#EDF4FC', '#12233A', '#1A57B0'),
  dusk: look('#191A33', '#F1F0FB', '#B9AEFF'),
  pine: look('#0E1F19', '#EAF5EE', '#8BDDAA'),
};

export const defaultBlogThemeId = 'sunrise' satisfies keyof typeof blogLooks;
export const defaultBlogLook: Look = blogLooks[defaultBlogThemeId];

type BuiltInId = keyof typeof blogLooks | keyof typeof appLooks;

const looksOf = (scope: ThemeScope): [BuiltInId, Look][] =>
  Object.entries(scope === 'blog' ? blogLooks : appLooks) as [BuiltInId, Look][];

export const builtInLook = (scope: ThemeScope, themeId: string): Look | undefined =>
  looksOf(scope).find(([id]) => id === themeId)?.[1];

/** The built-in themes as records, named in the reader's language. */
export const builtInThemes = (scope: ThemeScope, t: TFunction): Theme[] =>
  looksOf(scope).map(([id, look]) => ({
    id,
    ownerUserId: null,
    scope,
    name: t(`themes.names.${id}`),
    ...look,
  }));
