import type {
  InlineNode,
  ListItemNode,
  PhotoAttrs,
  TextBlock,
  TextMark,
} from '@porchlight/common/contracts/postBody';
import {
  PHOTO_GAP,
  pictureCss,
  placeRow,
  radiusCss,
  rectCss,
  shareCss,
} from '@porchlight/common/rules/photoLayout';
import { rowsOf } from '@porchlight/common/rules/photoRows';
import { headingType, postSpacing, postType } from '@porchlight/common/rules/postType';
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

function photoRow(nodes: PhotoAttrs[], savedPhotos: SavedPhoto[], reader: Reader): Markup {
  const row = nodes.flatMap((node) => {
    const saved = savedPhotos.find(({ mediaId }) => mediaId === node.mediaId);
    return saved ? { ...node, width: saved.picture.width, height: saved.picture.height, saved } : [];
  });
  const { height, photos, captions } = placeRow(row, pageSpace);
  const { columnWidth } = pageSpace;
  const bleeds = photos.some(({ box }) => Math.round(box.width) > columnWidth);
  const overhang = bleeds ? postSpacing.margin : 0;
  const area = { width: columnWidth + 2 * overhang, height };

  const pictures = photos.map(({ photo, box }) => {
    const { file, caption, order, isMissing } = photo.saved;
    const place = rectCss({ ...box, left: box.left + overhang }, area);
    const alt = caption || reader.t('exporting.page.photo', { number: order + 1 });
    return isMissing
      ? markup`<p class="missing" style="${place}">${reader.t('exporting.page.missingPhoto', { photo: alt })}</p>`
      : markup`<a href="${file}" style="${place};border-radius:${radiusCss(box)}"><img src="${file}" alt="${alt}" loading="lazy" style="${pictureCss(photo, box)}"></a>\n`;
  });
  const columns = captions.map(({ left, width, photos: stacked }, index) => {
    const lines = stacked.map(
      ({ caption }, place) =>
        !!caption &&
        markup`<span>${place < stacked.length - 1 && `${reader.t('editor.photo.top')} `}${caption}</span>`,
    );
    return markup`<div style="margin-left:${shareCss(index ? PHOTO_GAP : left, columnWidth)};width:${shareCss(width, columnWidth)}">${lines}</div>`;
  });
  return markup`
<figure><div class="photos${bleeds && ' bleeds'}" style="aspect-ratio:${(area.width / height).toFixed(4)}">${pictures}</div>
${row.some(({ caption }) => caption) && markup`<figcaption>${columns}</figcaption>`}</figure>
${row.map(({ saved }) => commentsOn(saved, reader))}`;
}

export function postPage(post: SavedPost, groupName: string, reader: Reader): string {
  const { title, look, link, hearts } = post;
  const top = '../../';
  const rows = rowsOf(post.body.content).map((row) =>
    row.type === 'photos' ? photoRow(row.photos, post.photos, reader) : textMarkup(row),
  );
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
