import type { Author } from '@porchlight/common/contracts/author';
import type { Look } from '@porchlight/common/contracts/look';
import type { Language } from '@porchlight/common/locales/languages';
import type { TFunction } from 'i18next';
import { wordsIn } from '../translator';
import { markup, type Markup } from './markup';
import { wearing } from './stylesheet';

/** Words and dates as the person who asked for the export reads them. */
export interface Reader {
  language: Language;
  t: TFunction;
  nameOf(author: Pick<Author, 'nickname'> | null): string;
  day(day: string): string;
  month(day: string): string;
  moment(instant: Date): string;
}

export function readerOf(language: Language, timeZone: string): Reader {
  const t = wordsIn(language);
  const days = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  const months = new Intl.DateTimeFormat(language, { month: 'long', year: 'numeric', timeZone: 'UTC' });
  return {
    language,
    t,
    nameOf: (author) => author?.nickname ?? t('general.formerMember'),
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
</head>
<body style="${wearing(look)}">
<main>
${content}
</main>
</body>
</html>
`.source;
