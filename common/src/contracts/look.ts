import { z } from 'zod';
import { hexColour } from './fields';

export const themeColours = z.object({ bg: hexColour, text: hexColour, accent: hexColour });
export const themeFont = z.enum(['roboto', 'lora', 'nunito', 'playfair', 'caveat', 'spaceMono']);
export const cornerStyle = z.enum(['square', 'soft', 'round']);

/** What a theme does to a page. A post keeps its own copy. */
export const look = z.object({ colours: themeColours, font: themeFont, cornerStyle });

export type ThemeColours = z.infer<typeof themeColours>;
export type ThemeFont = z.infer<typeof themeFont>;
export type CornerStyle = z.infer<typeof cornerStyle>;
export type Look = z.infer<typeof look>;

/** The radius that a photo has until its writer sets one. */
export const photoRadiusOf: Record<CornerStyle, number> = { square: 0, soft: 12, round: 24 };
