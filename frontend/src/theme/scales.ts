import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 40, gutter: 20 } as const;
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const dimmed = { pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } };

export const struckThrough = { textDecorationLine: 'line-through' } as const;

export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 600;

export const HEADER_HEIGHT = 64;

/** Each weight is a family of its own, since phones do not pick weights from a loaded font. */
export const faces = {
  title: 'Prompt_600SemiBold',
  regular: 'Roboto_400Regular',
  bold: 'Roboto_700Bold',
} as const;

/**
 * Goes with every bold face, so that Korean and Japanese, which a browser draws in its own fonts, are bold too.
 * From 700 up, Android would look for a second file in the family and fall back to its system font.
 */
export const heavy = { fontWeight: '600' } as const;

export const typeScale = {
  title: { fontFamily: faces.title, ...heavy, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: faces.title, ...heavy, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: faces.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: faces.bold, ...heavy, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: faces.bold, ...heavy, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: faces.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: faces.bold, ...heavy, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: faces.bold,
    ...heavy,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextKind = keyof typeof typeScale;

/** Turns a browser's focus ring off, where something else shows the focus or only code gives it. */
export const noFocusRing = { outlineStyle: 'solid', outlineWidth: 0 } as const;
