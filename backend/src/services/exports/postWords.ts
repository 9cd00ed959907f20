import type { InlineNode, ListItemNode, TextBlock, TextMark } from '@porchlight/common/contracts/postBody';
import { headingType, postType } from '@porchlight/common/rules/postType';
import { markup, type Markup } from './markup';

const markTags = { bold: 'strong', italic: 'em', underline: 'u', strike: 's', highlight: 'mark' };
const blockTags = { paragraph: 'p', blockquote: 'blockquote', bulletList: 'ul', listItem: 'li' };

const inside = (tag: string, content?: Markup | Markup[]): Markup => markup`<${tag}>${content}</${tag}>`;

const marked = (words: Markup, mark: TextMark): Markup =>
  mark.type === 'link'
    ? markup`<a href="${mark.attrs.href}" rel="noreferrer">${words}</a>`
    : inside(markTags[mark.type], words);

export function wordsMarkup(node: TextBlock | ListItemNode | InlineNode): Markup {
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
        node.content?.map(wordsMarkup),
      );
    case 'orderedList':
      return markup`<ol start="${node.attrs?.start ?? 1}">${node.content.map(wordsMarkup)}</ol>`;
    default:
      return inside(blockTags[node.type], node.content?.map(wordsMarkup));
  }
}
