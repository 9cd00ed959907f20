import { pictureCss } from '@porchlight/common/rules/photoLayout';
import { appLooks } from '@porchlight/common/themes/builtIn';
import { markup, pageOf, type Markup, type Reader } from './page';
import type { SavedPost } from './savedPost';
import { colourVariables } from './stylesheet';

export interface Listing {
  month: string;
  card: Markup;
  missingPhotos: Markup[];
}

export interface Volume {
  path: string;
  /** From its first month to its last. */
  span: string;
}

/** A post's cover, cut to this shape. */
export function coverMarkup(
  post: SavedPost,
  folder: string,
  shape: { width: number; height: number },
): Markup | undefined {
  const chosen = post.cover ?? post.partCover;
  const cover = post.photos.find(({ mediaId, isMissing }) => mediaId === chosen?.mediaId && !isMissing);
  return (
    cover &&
    markup`<div class="cover" style="aspect-ratio:${shape.width / shape.height};--radius:${cover.cornerRadius}px"><img src="${folder}/${cover.file}" alt="" loading="lazy" style="${pictureCss({ ...chosen }, shape)}"></div>`
  );
}

export function listingOf(post: SavedPost, folder: string, reader: Reader): Listing {
  const card = markup`<a class="card" href="${folder}/index.html" style="${colourVariables(post.look)}">
${coverMarkup(post, folder, { width: 2, height: 1 })}
<h3>${post.title}</h3>
${post.excerpt && markup`<p>${post.excerpt}</p>`}
<p class="meta">${reader.namesOf(post.writers)} · ${reader.day(post.date)}</p>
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

export function frontPage(
  groupName: string,
  listings: Listing[],
  volumes: Volume[],
  savedAt: Date,
  reader: Reader,
): string {
  const { t } = reader;
  const cards = listings.map(({ month, card }, index) => [
    month !== listings[index - 1]?.month && markup`<h2 class="label">${month}</h2>\n`,
    card,
  ]);
  const missing = listings.flatMap(({ missingPhotos }) => missingPhotos);
  const content = markup`<div class="column"><header class="front">
<h1>${groupName}</h1>
<p class="meta">${t('exporting.page.posts', { count: listings.length })}</p>
${volumes.map(({ path, span }) => markup`<a class="entry" href="${path}">${t('exporting.book.open')} · ${span}</a>`)}
</header>
${missing.length > 0 && markup`<div class="missing"><p>${t('exporting.missingPhotos')}</p><ul>${missing}</ul></div>`}
${cards}
<footer>${t('exporting.page.saved', { date: reader.moment(savedAt) })}</footer></div>`;
  return pageOf(reader, { title: groupName, look: appLooks.light, top: '', content });
}
