import type { Look } from '@porchlight/common/contracts/look';
import { found } from '../../lib/errors';
import { markup, pageOf, type Markup, type Reader } from './page';
import { postMarkup } from './postPage';
import { coverMarkup } from './frontPage';
import type { SavedPost } from './savedPost';
import { bookSpace, printedPageRule, themeVariables } from './stylesheet';

/** A larger blog comes in several volumes, which bounds the server's memory and a browser's. */
const volumeLimits = { chapters: 150, characters: 4_000_000 };

export interface Chapter {
  date: string;
  look: Look;
  hearts: number;
  cover?: Markup;
  contentsLine: Markup;
  pages: Markup;
}

export function chapterOf(post: SavedPost, folder: string, reader: Reader): Chapter {
  const { look, date } = post;
  const name = folder.replace('/', '-');
  const content = postMarkup(post, {
    reader,
    look,
    space: bookSpace,
    folder: `${folder}/`,
    loading: 'eager',
  });
  return {
    date,
    look,
    hearts: post.hearts.length,
    cover: coverMarkup(post, folder, { width: 4, height: 5 }),
    contentsLine: markup`<li><a href="#${name}"><b>${post.title}</b><span class="meta">${reader.namesOf(post.writers)} · ${reader.day(date)}</span></a></li>\n`,
    pages: markup`<style>${printedPageRule(look, name)}</style>
<section id="${name}" class="chapter" style="page:${name};${themeVariables(look)}"><div class="column">${content}</div></section>
`,
  };
}

export const fillsVolume = (chapters: Chapter[]): boolean =>
  chapters.length >= volumeLimits.chapters ||
  chapters.reduce((sum, { pages }) => sum + pages.source.length, 0) >= volumeLimits.characters;

/** One page that holds these posts from the earliest on, with a title page and contents, made to be printed. */
export function bookOf(
  groupName: string,
  newestFirst: Chapter[],
  reader: Reader,
): { span: string; page: string } {
  const chapters = newestFirst.toReversed();
  const months = [chapters[0], chapters.at(-1)].map((chapter) => chapter && reader.month(chapter.date));
  const span = [...new Set(months)].join(' – ');
  // The best-loved post lends the first pages its cover and its theme.
  const bestLoved = found(
    chapters.toSorted((a, b) => Number(!!b.cover) - Number(!!a.cover) || b.hearts - a.hearts)[0],
  );
  const content = markup`<p class="hint">${reader.t('exporting.book.hint')}</p>
<header class="column title-page">${bestLoved.cover}<h1>${groupName}</h1><p>${span}</p></header>
<nav class="column contents prose"><h2>${reader.t('exporting.book.contents')}</h2><hr><ol>${chapters.map(({ contentsLine }) => contentsLine)}</ol></nav>
${chapters.map(({ pages }) => pages)}`;
  return {
    span,
    page: pageOf(reader, { title: `${groupName} · ${span}`, look: bestLoved.look, top: '', content }),
  };
}
