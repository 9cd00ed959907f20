import type { MarkedText } from '@porchlight/common/contracts/search';
import { endsInsideWord, fold, lexemesOf, quoteLexeme, startsInsideWord } from './words';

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

const LEAD = 30;
const LENGTH = 140;
const ELLIPSIS = { text: '…', matches: false };

/** The place in `text` that a place in its folded form came from. */
function unfoldedIndex(text: string, folded: string, foldedIndex: number): number {
  if (text.length === folded.length) return foldedIndex;
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(text.slice(0, middle)).length <= foldedIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** A line's worth of the text, from just before its first match. */
export function snippetOf(text: string, folded: string, query: SearchQuery): MarkedText {
  const places = query.terms.flatMap((term) => findTerm(folded, term)?.[0] ?? []);
  const first = places.length > 0 ? unfoldedIndex(text, folded, Math.min(...places)) : 0;
  const start = first < 2 * LEAD ? 0 : first - LEAD + text.slice(first - LEAD, first).search(/\s/) + 1;
  const end = start + LENGTH;
  // A cut may fall inside an emoji, or between a letter and its marks.
  const cut = text
    .slice(start, end)
    .replace(/^\p{M}+|[\uD800-\uDFFF]/gu, '')
    .trim()
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? ' · ' : ' '));
  const runs = markMatches(cut, query);
  if (start > 0) runs.unshift(ELLIPSIS);
  if (end < text.length) runs.push(ELLIPSIS);
  return runs;
}

export function markMatches(text: string, { terms }: SearchQuery): MarkedText {
  const folded = fold(text);
  const spans: Span[] = [];
  for (const term of terms) {
    for (let span = findTerm(folded, term); span; span = findTerm(folded, term, span[1])) {
      const end = unfoldedIndex(text, folded, span[1]);
      // A Thai tone mark is drawn with the letter before it.
      spans.push([unfoldedIndex(text, folded, span[0]), end + text.slice(end).search(/\P{M}|$/u)]);
    }
  }
  const runs: MarkedText = [];
  let done = 0;
  const takeUpTo = (end: number, matches: boolean): void => {
    if (end > done) runs.push({ text: text.slice(done, (done = end)), matches });
  };
  for (const [start, end] of spans.sort(([a], [b]) => a - b)) {
    takeUpTo(start, false);
    takeUpTo(end, true);
  }
  takeUpTo(text.length, false);
  return runs;
}
