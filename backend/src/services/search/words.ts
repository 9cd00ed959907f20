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

const katakana = /[ァ-ヶヽヾ]/g;
const asHiragana = (letter: string): string => String.fromCharCode(letter.charCodeAt(0) - 0x60);

const onlyCaseToDrop = /^[\n -~·]*$/;

/** Drops case, accents, width and invisible characters: Café is ｃａｆｅ, and ラーメン is らーめん. */
export const fold = (text: string): string =>
  onlyCaseToDrop.test(text)
    ? text.toLowerCase()
    : normalized(
        normalized(text, 'NFKD')
          .toLowerCase()
          .replace(/[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu, '')
          .replace(oddLetter, (letter) => plainLetters[letter] ?? letter)
          .replace(katakana, asHiragana),
      );

const unspacedScripts = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar'];
const UNSPACED = `${unspacedScripts.map((script) => String.raw`\p{sc=${script}}`).join('')}ー`;
const WORD_CHARACTER = String.raw`(?![${UNSPACED}])[\p{L}\p{N}\p{M}]`;
const piece = new RegExp(String.raw`([${UNSPACED}]+)|((?:${WORD_CHARACTER})+)|[^\s\p{C}]`, 'gu');
const wordEnd = new RegExp(`${WORD_CHARACTER}$`, 'u');
const wordStart = new RegExp(`^${WORD_CHARACTER}`, 'u');
const MAX_WORD_LENGTH = 40;

export const endsInsideWord = (text: string): boolean => wordEnd.test(text);
export const startsInsideWord = (text: string): boolean => wordStart.test(text);

interface Lexeme {
  text: string;
  /** A word of a spaced script, which a query may match by its start. */
  isWord: boolean;
}

/** Words, single signs and, in scripts that have no spaces to split on, characters and pairs. */
export function* lexemesOf(folded: string): Generator<Lexeme> {
  for (const [text, unspacedRun, word] of folded.matchAll(piece)) {
    if (!unspacedRun) {
      yield { text: firstCharacters(text, MAX_WORD_LENGTH), isWord: word !== undefined };
      continue;
    }
    let previous = '';
    for (const character of unspacedRun) {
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
