import { z } from 'zod';
import { hexColour } from './fields';

export const themeColours = z.object({ bg: hexColour, text: hexColour, accent: hexColour });
export const themeFont = z.enum(['roboto', 'lora', 'nunito', 'playfair', 'caveat', 'spaceMono']);
export const cornerStyle = z.enum(['square', 'soft', 'round']);

/** What gives a blog theme its character. `themes/decor.ts` says how each choice is drawn. */
export const decor = z.object({
  opening: z.enum(['plain', 'cover', 'framed']),
  paper: z.enum(['plain', 'dots', 'grid', 'waves', 'lattice', 'stars', 'leaves', 'pines']),
  frame: z.enum(['none', 'line', 'double', 'print', 'taped', 'stitched', 'glow', 'shadow']),
  caption: z.enum(['plain', 'italic', 'handwritten', 'capitals', 'typed']),
  divider: z.enum(['line', 'sun', 'moon', 'sprig', 'heart', 'diamond', 'flame', 'wave', 'asterisks']),
  quote: z.enum(['bar', 'rules', 'marks', 'note']),
});

/** What a theme does to a page. A post keeps its own copy. */
export const look = z.object({
  colours: themeColours,
  font: themeFont,
  cornerStyle,
  /** Without it, each choice is its first. */
  decor: decor.nullish(),
});

export type ThemeColours = z.infer<typeof themeColours>;
export type ThemeFont = z.infer<typeof themeFont>;
export type CornerStyle = z.infer<typeof cornerStyle>;
export type Decor = z.infer<typeof decor>;
export type Look = z.infer<typeof look>;

/** The radius that a photo has until its writer sets one. */
export const photoRadiusOf: Record<CornerStyle, number> = { square: 0, soft: 12, round: 24 };
