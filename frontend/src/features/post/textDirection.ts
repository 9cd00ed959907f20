import type { TextStyle } from 'react-native';

const rightToLeftLetter = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** As with HTML's `dir="auto"`, which the editor uses, the first letter decides. */
export const isRightToLeft = (text: string): boolean =>
  rightToLeftLetter.test(/\p{L}/u.exec(text)?.[0] ?? '');

/** Phones align text by the app's language, not by the text's own. */
export const rightToLeftText: TextStyle = { textAlign: 'right', writingDirection: 'rtl' };
