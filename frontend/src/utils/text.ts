import type { Author } from '@porchlight/common/contracts/author';
import type { TFunction } from 'i18next';
import { useWindowDimensions } from 'react-native';

export const joinFacts = (...facts: (string | false | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** For a date that stands alone, since Polish and Spanish write months and weekdays in lower case. */
export const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

export const nameOf = (author: Pick<Author, 'nickname'> | null | undefined, t: TFunction): string =>
  author?.nickname ?? t('general.formerMember');

/** "Ana, Kai and Jo". Hermes has no `Intl.ListFormat`. */
export const namesOf = (authors: (Author | null)[], t: TFunction): string =>
  authors.reduce((names: string, author, index) => {
    const last = nameOf(author, t);
    return index
      ? t(index < authors.length - 1 ? 'blog.post.nextName' : 'blog.post.lastName', { names, last })
      : last;
  }, '');

const FIRST_WIDE_CHARACTER = '\u2e80';

export const roughEmsOf = (text: string): number =>
  Array.from(text).reduce((sum, character) => sum + (character < FIRST_WIDE_CHARACTER ? 0.52 : 1), 0);

/** About how wide a line of text is, for choosing a layout before anything is drawn. */
export function useRoughWidth(): (text: string, fontSize: number) => number {
  const { fontScale } = useWindowDimensions();
  return (text, fontSize) => roughEmsOf(text) * fontSize * fontScale;
}
