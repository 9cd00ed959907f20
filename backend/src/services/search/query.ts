import { fold, lexemesOf, quoteLexeme, endsInsideWord, startsInsideWord } from './words';

interface Term {
  pattern: RegExp;
  startsWithWord: boolean;
  /** A phrase whose quotes are closed does not run on into a longer word. */
  endsWithWord: boolean;
}

/** What someone typed: words and quoted phrases, each of which must appear as typed, from the start of a word. */
export interface SearchQuery {
  /** Finds candidates in the index, which knows a text's pieces but not their order. */
  tsquery: string;
  terms: Term[];
}

export type Span = [start: number, end: number];

/** A phrase may still lack its closing quote. A quote inside a word, as in it's or 12", is text. */
const phraseOrWord = /["„«»「『]([^"«»」』]*)(["«»」』])?|'(\S.*?)(')(?!\S)|[^\s「『]+/g;

/** The text as typed, but any gap stands for any other. */
const patternOf = (text: string): RegExp =>
  new RegExp(text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\s+/g, '\\s+'), 'g');

export function parseQuery(typed: string): SearchQuery {
  const wanted = new Set<string>();
  const terms = new Map<string, Term>();
  for (const [whole, double, doubleEnd, single, singleEnd] of fold(typed).matchAll(phraseOrWord)) {
    const text = (double ?? single ?? whole).trim();
    const lexemes = [...lexemesOf(text)];
    const [first, last] = [lexemes[0], lexemes.at(-1)];
    if (!first || !last) continue;
    const isClosed = !!(doubleEnd ?? singleEnd);
    for (const lexeme of lexemes)
      wanted.add(quoteLexeme(lexeme) + (lexeme === last && last.isWord && !isClosed ? ':*' : ''));
    terms.set(whole, {
      pattern: patternOf(text),
      startsWithWord: first.isWord,
      endsWithWord: isClosed && last.isWord,
    });
  }
  return { tsquery: [...wanted].join(' & '), terms: [...terms.values()] };
}

/** Where a term next appears in folded text. */
export function findTerm(
  folded: string,
  { pattern, startsWithWord, endsWithWord }: Term,
  from = 0,
): Span | undefined {
  pattern.lastIndex = from;
  for (let match = pattern.exec(folded); match; match = pattern.exec(folded)) {
    const [start, end] = [match.index, pattern.lastIndex];
    const isInsideWord =
      (startsWithWord && endsInsideWord(folded.slice(Math.max(0, start - 2), start))) ||
      (endsWithWord && startsInsideWord(folded.slice(end, end + 2)));
    if (!isInsideWord) return [start, end];
    pattern.lastIndex = start + 1;
  }
  return undefined;
}
