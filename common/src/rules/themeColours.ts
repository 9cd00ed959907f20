import { colord } from 'colord';
import type { ThemeColours } from '../contracts/look';
import { AA_CONTRAST, contrastOf, readableOn } from './palette';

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
