export const joinFacts = (...facts: (string | false | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** For a date that stands alone, since Polish and Spanish write months and weekdays in lower case. */
export const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);
