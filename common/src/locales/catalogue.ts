import type { InitOptions } from 'i18next';
import * as en from './en';

export type Areas = Record<string, { strings: object; errors: object }>;

type ErrorCodesOf<All extends Areas> = { [Name in keyof All]: keyof All[Name]['errors'] }[keyof All];

type Assembled<All extends Areas> = { [Name in keyof All]: All[Name]['strings'] } & {
  errors: Record<ErrorCodesOf<All>, string>;
};

/** Puts each area's strings under its name, and every area's errors together, since a code names no area. */
export function assemble<All extends Areas>(areas: All): Assembled<All> {
  const named = Object.entries(areas);
  return {
    ...Object.fromEntries(named.map(([name, { strings }]) => [name, strings])),
    errors: Object.fromEntries(named.flatMap(([, { errors }]) => Object.entries(errors))),
  } as Assembled<All>;
}

export const english = assemble(en);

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
