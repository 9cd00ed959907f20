import { plainTextOf, type PostBody, type TextBlock } from '@porchlight/common/contracts/postBody';
import { rowsOf, type PhotoRow } from '@porchlight/common/rules/photoRows';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

const rightToLeftLetter = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** As with HTML's `dir="auto"`, which the editor uses, the first letter decides. */
export const isRightToLeft = (text: string): boolean =>
  rightToLeftLetter.test(/\p{L}/u.exec(text)?.[0] ?? '');

/** Phones align text by the app's language, not by the text's own. */
export const rightToLeftText: TextStyle = { textAlign: 'right', writingDirection: 'rtl' };

/** What stands before a nested block: a quote's bar, or a list's indent and marker. */
type Gutter = { type: 'quote'; ends: boolean } | { type: 'item'; marker: string };

export interface TextRow {
  type: 'words';
  block: Extract<TextBlock, { type: 'paragraph' | 'heading' | 'horizontalRule' }>;
  /** Its place in a quote that stands in the column. */
  quote?: { pull: boolean; starts: boolean; ends: boolean };
  /** Outermost first. */
  gutters: Gutter[];
  /** The next row belongs to the same list or quote. */
  continues: boolean;
  rightToLeft: boolean;
}

/** What the reader draws beside a body's own rows. Rows of one type are recycled for each other. */
interface ExtraRow {
  type: 'part' | 'ending' | 'thread' | 'comment' | 'adjacent';
  element: ReactElement;
  key: string;
}

export type ArticleRow = TextRow | PhotoRow | ExtraRow;

export const extraRow = (type: ExtraRow['type'], element: ReactElement, key: string = type): ExtraRow => ({
  type,
  element,
  key,
});

function nest(blocks: TextBlock[], gutterAt: (isFirst: boolean, isLast: boolean) => Gutter): TextRow[] {
  return blocks.flatMap(flatten).map((row, index, rows) => ({
    ...row,
    gutters: [gutterAt(index === 0, index === rows.length - 1), ...row.gutters],
  }));
}

function flatten(block: TextBlock): TextRow[] {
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

function textRows(top: TextBlock): TextRow[] {
  const isQuote = top.type === 'blockquote';
  return (isQuote ? top.content.flatMap(flatten) : flatten(top)).map((row, index, rows) => {
    const ends = index === rows.length - 1;
    const quote = isQuote ? { pull: !!top.attrs?.pull, starts: index === 0, ends } : undefined;
    return { ...row, quote, continues: !ends };
  });
}

/** One row for each paragraph, however deep, so that even a very long list mounts only what is near. */
export const articleRows = (body: PostBody): ArticleRow[] =>
  rowsOf(body.content).flatMap<ArticleRow>((top) => (top.type === 'photos' ? top : textRows(top)));
