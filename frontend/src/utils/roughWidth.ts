import { Dimensions } from 'react-native';

const FIRST_WIDE_CHARACTER = '\u2e80';

export const roughEmsOf = (text: string): number =>
  Array.from(text).reduce((sum, character) => sum + (character < FIRST_WIDE_CHARACTER ? 0.52 : 1), 0);

/** About how wide a line of text is, for choosing a layout before anything is drawn. */
export const roughWidthOf = (text: string, fontSize: number): number =>
  roughEmsOf(text) * fontSize * Dimensions.get('window').fontScale;
