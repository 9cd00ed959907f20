export interface TypeSize {
  fontSize: number;
  lineHeight: number;
}

/** In points, for the editor, the post view and exports alike. Titles and headings take the theme's title face. */
export const postType = {
  title: { fontSize: 30, lineHeight: 38 },
  heading: { fontSize: 24, lineHeight: 32 },
  subheading: { fontSize: 20, lineHeight: 28 },
  pullQuote: { fontSize: 23, lineHeight: 32 },
  text: { fontSize: 17, lineHeight: 26 },
  /** A plain one. It is centred, and spans the column, or its own photo in a row. */
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TypeSize>;

export const postSpacing = {
  /** At each side of the text column. */
  margin: 20,
  /** Below each block or line of photos. */
  block: 14,
  /** Between the blocks inside a list or a quote. */
  inner: 4,
  aboveCaption: 6,
  listIndent: 28,
  /** The accent line beside a quote, and the room between it and the words. */
  quoteBar: 3,
  quoteIndent: 14,
  /** Added to the room above and below a pull quote. */
  aroundPullQuote: 10,
  /** Above and below a divider's hairline. */
  divider: 12,
} as const;

/** The share of the accent that is blended into the ground behind highlighted words. */
export const HIGHLIGHT_SHARE = 0.25;

/** Lies under a transparent picture on a dark ground, where black ink would vanish. White ink shows on it too. */
export const PHOTO_BACKGROUND = '#B9B5AE';

export const headingType = (level: number): TypeSize => (level <= 2 ? postType.heading : postType.subheading);
