import type { InitOptions } from 'i18next';
import type english from './en';

export type Catalogue = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

/** Words come out as plain text; whoever puts them in HTML escapes them there. */
export const translatorOptions = {
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
} satisfies InitOptions;
