import type { PostBody, TextBlock } from '../contracts/postBody';

/** A block's flag is `centred` for a paragraph or a heading, and `pull` for a quote. */
export function hasFlag(block: TextBlock): boolean {
  if (block.type === 'blockquote') return !!block.attrs?.pull;
  return (block.type === 'paragraph' || block.type === 'heading') && !!block.attrs?.centred;
}

/** A flag that is off is left out. */
export function withFlag(block: TextBlock, isOn: boolean): TextBlock {
  switch (block.type) {
    case 'heading':
      return { ...block, attrs: { level: block.attrs.level, ...(isOn && { centred: true }) } };
    case 'paragraph': {
      const { attrs, ...bare } = block;
      return isOn ? { ...bare, attrs: { centred: true } } : bare;
    }
    case 'blockquote': {
      const { attrs, ...bare } = block;
      return isOn ? { ...bare, attrs: { pull: true } } : bare;
    }
    default:
      return block;
  }
}

/** Changes every text block, however deep, in reading order. */
export function mapTextBlocks(body: PostBody, change: (block: TextBlock) => TextBlock): PostBody {
  function visit(given: TextBlock): TextBlock {
    const block = change(given);
    if (block.type === 'blockquote') return { ...block, content: block.content.map(visit) };
    if (block.type !== 'bulletList' && block.type !== 'orderedList') return block;
    return {
      ...block,
      content: block.content.map((item) => ({ ...item, content: item.content.map(visit) })),
    };
  }
  return { ...body, content: body.content.map((block) => (block.type === 'photo' ? block : visit(block))) };
}
