import { firstCharacters, normalized } from '@porchlight/common/contracts/fields';

/** Letters that Unicode does not split into a base and an accent. */
const plainLetters: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const oddLetter = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g');

const onlyCaseToDrop = /^[\n -~·]*$/;

/** Drops case, accents, width and invisible characters, so that Café, CAFE and ｃａｆｅ are one word. */
export const fold = (text: string): string =>
  onlyCaseToDrop.test(text)
    ? text.toLowerCase()
    : normalized(
        normalized(text, 'NFKD')
          .toLowerCase()
          .replace(/[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu, '')
          .replace(oddLetter, (letter) => plainLetters[letter] ?? letter),
      );

const CJK = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー`;
const WORD_CHARACTER = String.raw`(?![${CJK}])[\p{L}\p{N}\p{M}]`;
const piece = new RegExp(String.raw`([${CJK}]+)|((?:${WORD_CHARACTER})+)|[^\s\p{C}]`, 'gu');
const wordEnd = new RegExp(`${WORD_CHARACTER}$`, 'u');
const LONGEST_WORD = 40;

export const endsInsideWord = (text: string): boolean => wordEnd.test(text);

interface Lexeme {
  text: string;
  /** A word of a spaced script, which a query may match by its start. */
  isWord: boolean;
}

/** Words, single signs and, since those scripts have no spaces to split on, CJK characters and pairs. */
export function* lexemesOf(folded: string): Generator<Lexeme> {
  for (const [text, cjkRun, word] of folded.matchAll(piece)) {
    if (!cjkRun) {
      yield { text: firstCharacters(text, LONGEST_WORD), isWord: word !== undefined };
      continue;
    }
    let previous = '';
    for (const character of cjkRun) {
      yield { text: character, isWord: false };
      if (previous) yield { text: previous + character, isWord: false };
      previous = character;
    }
  }
}

export const quoteLexeme = ({ text }: Lexeme): string => `'${text.replace(/['\\]/g, '$&$&')}'`;

/** The value of a `searchWords` column for these texts. */
export const searchWordsOf = (...texts: string[]): string =>
  [...new Set(Array.from(lexemesOf(fold(texts.join('\n'))), quoteLexeme))].join(' ');
