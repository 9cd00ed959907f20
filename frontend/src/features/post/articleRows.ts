import {
  plainTextOf,
  type PhotoAttrs,
  type PostBody,
  type TextBlock,
} from '@porchlight/common/contracts/postBody';
import { rowsOf } from '@porchlight/common/rules/photoLayout';
import { isRightToLeft } from './textDirection';

/** What stands before a nested block: a quote's bar, or a list's indent and marker. */
type Gutter = { type: 'quote'; ends: boolean } | { type: 'item'; marker: string };

export interface WordsRow {
  type: 'words';
  block: Extract<TextBlock, { type: 'paragraph' | 'heading' | 'horizontalRule' }>;
  /** Outermost first. */
  gutters: Gutter[];
  /** The next row belongs to the same list or quote. */
  continues: boolean;
  rightToLeft: boolean;
}

type ArticleRow = WordsRow | { type: 'photos'; photos: PhotoAttrs[] };

function nest(blocks: TextBlock[], gutterAt: (isFirst: boolean, isLast: boolean) => Gutter): WordsRow[] {
  return blocks.flatMap(flatten).map((row, index, rows) => ({
    ...row,
    gutters: [gutterAt(index === 0, index === rows.length - 1), ...row.gutters],
  }));
}

function flatten(block: TextBlock): WordsRow[] {
  switch (block.type) {
    case 'blockquote':
      return nest(block.content, (_, ends) => ({ type: 'quote', ends }));
    case 'bulletList':
    case 'orderedList':
      return block.content.flatMap((item, index) => {
        const marker = block.type === 'bulletList' ? '•' : `${(block.attrs?.start ?? 1) + index}.`;
        return nest(item.content, (isFirst) => ({ type: 'item', marker: isFirst ? marker : '' }));
      });
    default: {
      const rightToLeft = isRightToLeft(plainTextOf({ type: 'doc', content: [block] }));
      return [{ type: 'words', block, gutters: [], continues: true, rightToLeft }];
    }
  }
}

/** One row for each paragraph, however deep, so that even a very long list mounts only what is near. */
export const articleRows = (body: PostBody): ArticleRow[] =>
  rowsOf(body).flatMap<ArticleRow>((top) =>
    top.type === 'photos'
      ? top
      : flatten(top).map((row, index, rows) => ({ ...row, continues: index < rows.length - 1 })),
  );
