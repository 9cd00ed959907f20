/** Each language under its own name. */
export const languageNames = {
  en: 'English',
  es: 'Español',
  pl: 'Polski',
  ja: '日本語',
  ko: '한국어',
} as const;

export type Language = keyof typeof languageNames;
export const languages = Object.keys(languageNames) as Language[];

/** The first of these tags that the app speaks, whatever its region, or else English. */
export function nearestLanguage(...tags: string[]): Language {
  const bases = tags.map((tag) => tag.trim().toLowerCase().split(/[-_]/)[0]);
  return bases.find((base): base is Language => languages.some((language) => language === base)) ?? 'en';
}
