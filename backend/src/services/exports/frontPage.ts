import { pictureCss } from '@porchlight/common/rules/photoLayout';
import { appLooks } from '@porchlight/common/themes/builtIn';
import { markup, pageOf, type Markup, type Reader } from './page';
import type { SavedPost } from './savedPost';
import { coverSize, themeVariables } from './stylesheet';

export interface Listing {
  month: string;
  card: Markup;
  missingPhotos: Markup[];
}

export function listingOf(post: SavedPost, folder: string, reader: Reader): Listing {
  const cover = post.photos.find(({ mediaId, isMissing }) => mediaId === post.cover?.mediaId && !isMissing);
  const card = markup`<a class="card" href="${folder}/index.html" style="${themeVariables(post.look)}">
${cover && markup`<div class="cover" style="border-radius:${cover.cornerRadius}px"><img src="${folder}/${cover.file}" alt="" loading="lazy" style="${pictureCss({ ...post.cover }, coverSize)}"></div>`}
<h3>${post.title}</h3>
${post.excerpt && markup`<p>${post.excerpt}</p>`}
<p class="meta">${reader.nameOf(post.author)} · ${reader.day(post.date)}</p>
</a>
`;
  const missingPhotos = post.photos
    .filter(({ isMissing }) => isMissing)
    .map(
      ({ order }) =>
        markup`<li><a href="${folder}/index.html">${post.title}</a> · ${reader.t('exporting.page.photo', { number: order + 1 })}</li>`,
    );
  return { month: reader.month(post.date), card, missingPhotos };
}

export function frontPage(groupName: string, listings: Listing[], savedAt: Date, reader: Reader): string {
  const { t } = reader;
  const cards = listings.map(({ month, card }, index) => [
    month !== listings[index - 1]?.month && markup`<h2 class="month">${month}</h2>\n`,
    card,
  ]);
  const missing = listings.flatMap(({ missingPhotos }) => missingPhotos);
  const content = markup`<header>
<h1>${groupName}</h1>
<p class="meta">${t('exporting.page.posts', { count: listings.length })}</p>
</header>
${missing.length > 0 && markup`<div class="missing"><p>${t('exporting.missingPhotos')}</p><ul>${missing}</ul></div>`}
${cards}
<footer>${t('exporting.page.saved', { date: reader.moment(savedAt) })}</footer>`;
  return pageOf(reader, { title: groupName, look: appLooks.light, top: '', content });
}
