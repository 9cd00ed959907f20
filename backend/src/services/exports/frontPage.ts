import { appLooks } from '@porchlight/common/themes/builtIn';
import { markup, type Markup } from './markup';
import { pageOf, type Reader } from './page';
import type { SavedPost } from './savedPost';
import { wearing } from './stylesheet';

export interface Listing {
  month: string;
  card: Markup;
}

export function listingOf(post: SavedPost, folder: string, reader: Reader): Listing {
  const cover = post.photos.find(({ mediaId }) => mediaId === post.cover?.mediaId);
  const card = markup`<a class="card" href="${folder}/index.html" style="${wearing(post.look)}">
${cover && markup`<img src="${folder}/${cover.file}" alt="" loading="lazy" style="border-radius:${cover.cornerRadius}px">`}
<h3>${post.title}</h3>
${post.excerpt && markup`<p>${post.excerpt}</p>`}
<p class="meta">${reader.nameOf(post.author)} · ${reader.day(post.date)}</p>
</a>
`;
  return { month: reader.month(post.date), card };
}

export function frontPage(groupName: string, listings: Listing[], savedAt: Date, reader: Reader): string {
  const { t } = reader;
  const cards = listings.map(({ month, card }, index) => [
    month !== listings[index - 1]?.month && markup`<h2 class="month">${month}</h2>\n`,
    card,
  ]);
  const content = markup`<header>
<h1>${groupName}</h1>
<p class="meta">${t('exporting.page.posts', { count: listings.length })}</p>
</header>
${cards}
<footer>${t('exporting.page.saved', { date: reader.moment(savedAt) })}</footer>`;
  return pageOf(reader, { title: groupName, look: appLooks.light, top: '', content });
}
