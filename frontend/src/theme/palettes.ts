import type { ThemeColours } from '@porchlight/common/contracts/look';
import { derivePalette, type Palette } from '@porchlight/common/rules/palette';

export type { Palette };

/** The palette's colours that text and icons may take. */
export type Tone = keyof Pick<
  Palette,
  'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'good' | 'caution' | 'ground'
>;

export const lightPalette: Palette = {
  isDark: false,
  ground: '#FFFFFF',
  text: '#161412',
  muted: '#66625D',
  fill: '#F6F5F3',
  hairline: '#E6E3DF',
  outline: '#8C8781',
  accent: '#B25400',
  onAccent: '#FFFFFF',
  danger: '#B3172E',
  good: '#14703F',
  caution: '#805800',
  accentWash: '#FFF3E6',
  dangerWash: '#FDEBED',
  goodWash: '#E4F4EA',
  cautionWash: '#FDF1D3',
};

export const darkPalette: Palette = {
  isDark: true,
  ground: '#000000',
  text: '#FFFFFF',
  muted: '#A6A29C',
  fill: '#1B1A18',
  hairline: '#2C2A27',
  outline: '#77726B',
  accent: '#FFA640',
  onAccent: '#1A0F00',
  danger: '#FF8A96',
  good: '#6FD79B',
  caution: '#F2CC60',
  accentWash: '#2B1B08',
  dangerWash: '#33141A',
  goodWash: '#0F2A1B',
  cautionWash: '#2C240B',
};

const derived = new Map<string, Palette>();

/** Equal colours give the same object, so that stylesheets made for it are reused. */
export function paletteOf(colours: ThemeColours): Palette {
  const key = colours.bg + colours.text + colours.accent;
  let palette = derived.get(key);
  if (!palette) derived.set(key, (palette = derivePalette(colours)));
  return palette;
}

/** Marks on photos keep these colours in every theme. The ink on the shade is AA over any photo. */
export const overPhoto = { shade: '#000000A6', ink: '#FFFFFF' } as const;

export const overPhotoPalette: Palette = {
  ...darkPalette,
  muted: overPhoto.ink,
  accent: overPhoto.ink,
  accentWash: '#00000059',
};

/** Behind a sheet or dialog. A dark one has no brightness of its own to stand out by. */
export const scrimOf = ({ isDark }: Palette): string => (isDark ? '#000000BF' : '#00000078');
