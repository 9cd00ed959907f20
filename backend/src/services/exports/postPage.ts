import type { InlineNode, ListItemNode, TextBlock, TextMark } from '@porchlight/common/contracts/postBody';
import { hasFlag } from '@porchlight/common/rules/blockFlags';
import { rowsOf } from '@porchlight/common/rules/photoRows';
import { headingType, postType } from '@porchlight/common/rules/postType';
import { openingOf } from '@porchlight/common/themes/decor';
import { markup, pageOf, type Markup, type Reader } from './page';
import { framedPhoto, photoRow, type PageSetting } from './photoMarkup';
import type { SavedPart, SavedPost } from './savedPost';
import { pageSpace } from './stylesheet';

const markTags = { bold: 'strong', italic: 'em', underline: 'u', strike: 's', highlight: 'mark' };
const blockTags = { paragraph: 'p', blockquote: 'blockquote', bulletList: 'ul', listItem: 'li' };

const inside = (tag: string, content?: Markup | Markup[]): Markup => markup`<${tag}>${content}</${tag}>`;

function blockMarkup(
  tag: string,
  node: Exclude<TextBlock, { type: 'horizontalRule' }> | ListItemNode,
): Markup {
  const flag =
    node.type !== 'listItem' &&
    hasFlag(node) &&
    (node.type === 'blockquote' ? ' data-pull' : ' data-centred');
  const direction = (node.type === 'paragraph' || node.type === 'heading') && markup` dir="auto"`;
  return markup`<${tag}${direction}${flag}>${node.content?.map(textMarkup)}</${tag}>`;
}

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
      return blockMarkup(headingType(node.attrs.level) === postType.heading ? 'h2' : 'h3', node);
    case 'orderedList':
      return markup`<ol start="${node.attrs?.start ?? 1}">${node.content.map(textMarkup)}</ol>`;
    default:
      return blockMarkup(blockTags[node.type], node);
  }
}

function openingMarkup(post: SavedPost, setting: PageSetting): Markup {
  const { reader, space } = setting;
  const { title, link } = post;
  const { kind, cover } = openingOf(post.look, post.body, space);
  const saved = post.photos.find(({ mediaId, isMissing }) => mediaId === cover?.photo.mediaId && !isMissing);
  const words = markup`<div class="opening-words">
<h1 dir="auto">${title}</h1>
<p class="meta"><b>${reader.namesOf(post.writers)}</b> · ${reader.day(post.date)}</p>
${link && markup`<p class="entry">${link.title} · ${reader.day(link.date)}</p>`}
</div>`;
  if (!cover || !saved)
    return markup`<header class="opening${kind === 'framed' && ' opening-framed'}">${words}</header>`;
  const { width, height } = cover.box;
  return markup`<header class="opening opening-${kind}" style="--coverWidth:${width}px;--coverHeight:${height}px">${words}
<div class="opening-photo" style="aspect-ratio:${(width / height).toFixed(4)}">${framedPhoto(cover.photo, saved, cover.box, setting)}</div>
</header>`;
}

function threadMarkup({ thread }: SavedPost, { reader, folder, loading }: PageSetting): Markup | false {
  const lines = thread.map(({ author, createdAt, text, photo }) => {
    const thumbnail =
      photo &&
      !photo.isMissing &&
      markup`<img src="${folder}${photo.file}" alt="" loading="${loading}" style="rotate:${90 * (photo.turn ?? 0)}deg">`;
    return markup`<li><div><b>${reader.nameOf(author)}</b> <span class="meta">${reader.moment(createdAt)}</span><p dir="auto">${text}</p></div>${thumbnail}</li>\n`;
  });
  return (
    lines.length > 0 &&
    markup`<aside class="thread"><h2 class="label">${reader.t('blog.comments', { count: lines.length })}</h2><ul>${lines}</ul></aside>`
  );
}

/** A post with its parts, hearts and thread. */
export function postMarkup(post: SavedPost, setting: PageSetting): Markup {
  const { reader } = setting;
  const bodyOf = ({ id, body }: SavedPart): Markup => {
    const photos = post.photos.filter(({ postId }) => postId === id);
    const rows = rowsOf(body.content).map((row) =>
      row.type === 'photos' ? photoRow(row.photos, photos, setting) : textMarkup(row),
    );
    return markup`<article class="prose">${rows}</article>`;
  };
  const parts = post.parts.map(
    (part) =>
      markup`<h2 class="signature">${reader.t('blog.part.signature', { name: reader.nameOf(part.author) })}</h2>${bodyOf(part)}\n`,
  );
  const names = reader.namesOf(post.hearts);
  return markup`${openingMarkup(post, setting)}
${bodyOf(post)}
${parts}
${names && markup`<footer>${reader.t('exporting.page.hearts', { names })}</footer>`}
${threadMarkup(post, setting)}`;
}

export function postPage(post: SavedPost, groupName: string, reader: Reader): string {
  const { title, look } = post;
  const top = '../../';
  const content = markup`<div class="column">
<a class="home" href="${top}index.html">← ${groupName}</a>
${postMarkup(post, { reader, look, space: pageSpace, folder: '', loading: 'lazy' })}
</div>`;
  return pageOf(reader, { title, look, top, content });
}
