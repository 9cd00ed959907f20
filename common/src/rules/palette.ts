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
  caution: string;
  /** Washes that carry text of their own colour. */
  accentWash: string;
  dangerWash: string;
  goodWash: string;
  cautionWash: string;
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
  const [danger, good, caution] = isDark
    ? ['#FF8A96', '#6FD79B', '#F2CC60']
    : ['#B3172E', '#14703F', '#805800'];
  // On a mid-tone ground, a tint is held back to where the strongest ink can still be read on it.
  const tint = (colour: string, share: number): string => readableOn(ink, blend(ground, colour, share));
  const wash = (colour: string): string => tint(colour, isDark ? 0.18 : 0.1);
  const surfaces = {
    ground,
    fill: tint(text, isDark ? 0.1 : 0.05),
    accentWash: wash(accent),
    dangerWash: wash(danger),
    goodWash: wash(good),
    cautionWash: wash(caution),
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
    caution: legible(caution),
  };
}

/** A hex colour as people type or paste it: in any case or width, short or long, with or without its #. */
export function readHex(typed: string): string | undefined {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(typed.normalize('NFKC').replace(/\s/g, ''))?.[1];
  return digits && colord(`#${digits}`).toHex().toUpperCase();
}

/** The inks that fall short of AA contrast on the theme's background. */
export const unreadableInks = (colours: ThemeColours): ('text' | 'accent')[] =>
  (['text', 'accent'] as const).filter((ink) => contrastOf(colours[ink], colours.bg) < AA_CONTRAST);

/** Text that only just passes looks faded, and leaves no room for muted text below it. */
const EASY_CONTRAST = 11;

/** Keeps the background and each hue, and shades the inks that cannot be read. */
export const madeReadable = ({ bg, text, accent }: ThemeColours): ThemeColours => ({
  bg,
  text: contrastOf(text, bg) < AA_CONTRAST ? readableOn(bg, text, EASY_CONTRAST) : text,
  accent: readableOn(bg, accent),
});
