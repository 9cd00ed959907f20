import type { InlineNode, ListItemNode, TextBlock, TextMark } from '@porchlight/common/contracts/postBody';
import { placeLine, rowsOf } from '@porchlight/common/rules/photoLayout';
import { headingType, postType } from '@porchlight/common/rules/postType';
import { markup, pageOf, type Markup, type Reader } from './page';
import type { SavedPhoto, SavedPost } from './savedPost';
import { pageSpace } from './stylesheet';

const markTags = { bold: 'strong', italic: 'em', underline: 'u', strike: 's', highlight: 'mark' };
const blockTags = { paragraph: 'p', blockquote: 'blockquote', bulletList: 'ul', listItem: 'li' };

const inside = (tag: string, content?: Markup | Markup[]): Markup => markup`<${tag}>${content}</${tag}>`;

const marked = (words: Markup, mark: TextMark): Markup =>
  mark.type === 'link'
    ? markup`<a href="${mark.attrs.href}" rel="noreferrer">${words}</a>`
    : inside(markTags[mark.type], words);

function textMarkup(node: TextBlock | ListItemNode | InlineNode): Markup {
  switch (node.type) {
    case 'text':
      return (node.marks ?? []).reduce(marked, markup`${node.text}`);
    case 'hardBreak':
      return markup`<br>`;
    case 'horizontalRule':
      return markup`<hr>`;
    case 'heading':
      return inside(
        headingType(node.attrs.level) === postType.heading ? 'h2' : 'h3',
        node.content?.map(textMarkup),
      );
    case 'orderedList':
      return markup`<ol start="${node.attrs?.start ?? 1}">${node.content.map(textMarkup)}</ol>`;
    default:
      return inside(blockTags[node.type], node.content?.map(textMarkup));
  }
}

function commentsOn({ file, isMissing, comments }: SavedPhoto, reader: Reader): Markup | false {
  const lines = comments.map(
    ({ author, createdAt, text }) =>
      markup`<li><b>${reader.nameOf(author)}</b> <span class="meta">${reader.moment(createdAt)}</span><p>${text}</p></li>`,
  );
  const thumbnail = !isMissing && markup`<img src="${file}" alt="" loading="lazy">`;
  return lines.length > 0 && markup`<aside>${thumbnail}<ul>${lines}</ul></aside>\n`;
}

function photoLine(photos: SavedPhoto[], reader: Reader): Markup {
  const shapes = photos.map((photo) => ({
    ...photo,
    width: photo.picture.width,
    height: photo.picture.height,
  }));
  const figures = placeLine(shapes, pageSpace).map(({ photo, box }) => {
    const { file, caption, order, width, height } = photo;
    const share = `${((100 * box.width) / pageSpace.columnWidth).toFixed(2)}%`;
    // A lone photo's caption spans the column.
    const [outer, inner] = photos.length > 1 ? [share, '100%'] : ['100%', share];
    const alt = caption || reader.t('exporting.page.photo', { number: order + 1 });
    if (photo.isMissing)
      return markup`<p class="missing" style="width:${outer}">${reader.t('exporting.page.missingPhoto', { photo: alt })}</p>`;
    return markup`<figure style="width:${outer}">
<a href="${file}" style="width:${inner}"><img src="${file}" alt="${alt}" width="${width}" height="${height}" loading="lazy" style="border-radius:${box.radius}px"></a>
${caption && markup`<figcaption>${caption}</figcaption>`}</figure>`;
  });
  return markup`\n<div class="photos">${figures}</div>\n${photos.map((photo) => commentsOn(photo, reader))}`;
}

export function postPage(post: SavedPost, groupName: string, reader: Reader): string {
  const { title, look, link, hearts } = post;
  const top = '../../';
  const rows = rowsOf(post.body).map((row) => {
    if (row.type !== 'photos') return textMarkup(row);
    const photos = row.photos.flatMap(({ mediaId }) =>
      post.photos.filter((photo) => photo.mediaId === mediaId),
    );
    return photoLine(photos, reader);
  });
  const names = new Intl.ListFormat(reader.language).format(hearts.map(reader.nameOf));
  const content = markup`<header>
<a class="home" href="${top}index.html">← ${groupName}</a>
<h1>${title}</h1>
<p class="meta"><b>${reader.nameOf(post.author)}</b> · ${reader.day(post.date)}</p>
${link && markup`<p class="entry">${link.title} · ${reader.day(link.date)}</p>`}
</header>
<article>${rows}</article>
${names && markup`<footer>${reader.t('exporting.page.hearts', { names })}</footer>`}`;
  return pageOf(reader, { title, look, top, content });
}
