import type { Author } from '@porchlight/common/contracts/author';
import type { Look } from '@porchlight/common/contracts/look';
import type { Language } from '@porchlight/common/locales/languages';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { translatorFor } from '../../lib/i18n';
import { printedPageRule, themeVariables } from './stylesheet';

/** HTML that is ready to send. Only `markup` makes it, so users' text cannot pass for it. */
export interface Markup {
  readonly source: string;
}

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (typeof part === 'string' || typeof part === 'number') return escapeHtml(String(part));
  return part ? part.source : '';
}

/** A template in which every value is escaped, unless it is markup already. */
export const markup = (strings: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: String.raw({ raw: strings }, ...parts.map(sourceOf)),
});

/** Words and dates as the person who asked for the export reads them. */
export interface Reader {
  language: Language;
  t: TFunction;
  nameOf(author: Pick<Author, 'nickname'> | null): string;
  namesOf(authors: (Author | null)[]): string;
  day(day: string): string;
  month(day: string): string;
  moment(instant: Date): string;
}

export function readerOf(language: Language, timeZone: string): Reader {
  const t = translatorFor(language);
  const days = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  const months = new Intl.DateTimeFormat(language, { month: 'long', year: 'numeric', timeZone: 'UTC' });
  const lists = new Intl.ListFormat(language);
  const nameOf: Reader['nameOf'] = (author) => author?.nickname ?? t('general.formerMember');
  return {
    language,
    t,
    nameOf,
    namesOf: (authors) => lists.format(authors.map(nameOf)),
    day: (day) => days.format(new Date(day)),
    month: (day) => months.format(new Date(day)),
    moment: new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone }).format,
  };
}

interface Page {
  title: string;
  look: Look;
  /** The way from this page up to the export's top folder. */
  top: string;
  content: Markup;
}

export const pageOf = ({ language }: Reader, { title, look, top, content }: Page): string =>
  markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>${title}</title>
<link rel="stylesheet" href="${top}style.css">
<style>${printedPageRule(look)}</style>
</head>
<body style="${themeVariables(look)}">
<main>
${content}
</main>
</body>
</html>
`.source;
