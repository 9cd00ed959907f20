export const joinFacts = (...facts: (string | false | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

export const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);
