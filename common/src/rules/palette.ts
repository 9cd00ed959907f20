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

function shadeTowards(ink: string, grounds: string[], colour: string, contrast: number): string {
  for (let share = 0; share < 1; share += 0.04) {
    const shade = share ? blend(colour, ink, share) : colour;
    if (grounds.every((ground) => contrastOf(shade, ground) >= contrast)) return shade;
  }
  return ink;
}

/** The colour itself, or else the nearest darker or lighter shade that can be read on this ground. */
export const readableOn = (ground: string, colour: string, contrast = AA_CONTRAST): string =>
  shadeTowards(inkOn(ground), [ground], colour, contrast);

export function derivePalette({ bg: ground, text, accent }: ThemeColours): Palette {
  const ink = inkOn(ground);
  const isDark = ink === '#FFFFFF';
  const [danger, good] = isDark ? ['#FF8A96', '#6FD79B'] : ['#B3172E', '#14703F'];
  // On a mid-tone ground, a tint is held back to where the strongest ink can still be read on it.
  const tint = (colour: string, share: number): string => readableOn(ink, blend(ground, colour, share));
  const wash = (colour: string): string => tint(colour, isDark ? 0.18 : 0.1);
  const surfaces = {
    ground,
    fill: tint(text, isDark ? 0.1 : 0.05),
    accentWash: wash(accent),
    dangerWash: wash(danger),
    goodWash: wash(good),
  };
  const legible = (colour: string): string => shadeTowards(ink, Object.values(surfaces), colour, AA_CONTRAST);
  return {
    ...surfaces,
    isDark,
    text: legible(text),
    muted: legible(blend(text, ground, 0.35)),
    hairline: blend(ground, legible(text), isDark ? 0.18 : 0.13),
    outline: readableOn(ground, blend(text, ground, 0.55), 3),
    accent: legible(accent),
    onAccent: inkOn(legible(accent)),
    danger: legible(danger),
    good: legible(good),
  };
}
