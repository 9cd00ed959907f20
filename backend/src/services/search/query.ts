import { fold, lexemesOf, quoteLexeme, endsInsideWord } from './words';

interface Term {
  text: string;
  startsWithWord: boolean;
}

/** What someone typed: terms between spaces, each of which must appear as typed, from the start of a word. */
export interface SearchQuery {
  /** Finds candidates in the index, which knows a text's pieces but not their order. */
  tsquery: string;
  terms: Term[];
}

export function parseQuery(typed: string): SearchQuery {
  const wanted = new Set<string>();
  const terms: Term[] = [];
  for (const text of new Set(fold(typed).split(/\s+/))) {
    const lexemes = [...lexemesOf(text)];
    for (const lexeme of lexemes)
      wanted.add(quoteLexeme(lexeme) + (lexeme.isWord && lexeme === lexemes.at(-1) ? ':*' : ''));
    if (lexemes[0]) terms.push({ text, startsWithWord: lexemes[0].isWord });
  }
  return { tsquery: [...wanted].join(' & '), terms };
}

/** Where a term next appears in folded text, or -1. */
export function findTerm(folded: string, { text, startsWithWord }: Term, from = 0): number {
  let at = folded.indexOf(text, from);
  while (at > 0 && startsWithWord && endsInsideWord(folded.slice(Math.max(0, at - 2), at)))
    at = folded.indexOf(text, at + 1);
  return at;
}
