import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mixing from 'colord/plugins/mix';
import type { ThemeColours } from '../contracts/look';

extend([a11y, mixing]);

export const AA_CONTRAST = 4.5;

export interface Palette {
  isDark: boolean;
  ground: string;
  text: string;
  muted: string;
  fill: string;
  hairline: string;
  /** The edge of a field, which must stand out at 3:1. */
  outline: string;
  accent: string;
  onAccent: string;
  danger: string;
  good: string;
  /** Washes that carry text of their own colour. */
  accentWash: string;
  dangerWash: string;
  goodWash: string;
}

export const contrastOf = (ink: string, ground: string): number => colord(ink).contrast(ground);

export const blend = (base: string, other: string, share: number): string =>
  colord(base).mix(other, share).toHex().toUpperCase();

export const inkOn = (ground: string): string =>
  contrastOf('#FFFFFF', ground) >= contrastOf('#000000', ground) ? '#FFFFFF' : '#000000';

/** The colour itself, or else the nearest darker or lighter shade that can be read on this ground. */
export function readableOn(ground: string, colour: string, contrast = AA_CONTRAST): string {
  const ink = inkOn(ground);
  for (let share = 0; share < 1; share += 0.04) {
    const shade = share ? blend(colour, ink, share) : colour;
    if (contrastOf(shade, ground) >= contrast) return shade;
  }
  return ink;
}

export function derivePalette({ bg: ground, text, accent }: ThemeColours): Palette {
  const isDark = inkOn(ground) === '#FFFFFF';
  const wash = (colour: string): string => blend(ground, colour, isDark ? 0.18 : 0.1);
  const fill = blend(ground, text, isDark ? 0.1 : 0.05);
  const legible = (colour: string): string => readableOn(fill, readableOn(wash(colour), colour));
  const [danger, good] = isDark ? ['#FF8A96', '#6FD79B'] : ['#B3172E', '#14703F'];
  return {
    isDark,
    ground,
    fill,
    text: readableOn(fill, text),
    muted: legible(blend(text, ground, 0.35)),
    hairline: blend(ground, text, isDark ? 0.18 : 0.13),
    outline: readableOn(ground, blend(text, ground, 0.55), 3),
    accent: legible(accent),
    onAccent: inkOn(legible(accent)),
    danger: legible(danger),
    good: legible(good),
    accentWash: wash(accent),
    dangerWash: wash(danger),
    goodWash: wash(good),
  };
}
