import { bodyLimits, isLinkAddress } from '@porchlight/common/contracts/postBody';
import { combineTransactionSteps, Extension, getChangedRanges, markInputRule } from '@tiptap/core';
import { Fragment, Slice, type Mark, type Node, type ResolvedPos } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';
import { findLinks } from '../../../utils/findLinks';
import { translatePastedHtml } from './pastedHtml';

/** A draft may pass a post's limit while its writer trims it, but must still fit the device's storage. */
const MAX_DRAFT = 3 * bodyLimits.characters;

/** As in Markdown, the signs must touch the words, so `3 * 4 * 25` is a sum. */
const markShortcuts = [
  ['bold', /(?:^|\s)(\*\*([^*\s](?:[^*]*[^*\s])?)\*\*)$/],
  ['bold', /(?:^|\s)(__([^_\s](?:[^_]*[^_\s])?)__)$/],
  ['italic', /(?:^|\s)(\*([^*\s](?:[^*]*[^*\s])?)\*)$/],
  ['italic', /(?:^|\s)(_([^_\s](?:[^_]*[^_\s])?)_)$/],
  ['strike', /(?:^|\s)(~~([^~\s](?:[^~]*[^~\s])?)~~)$/],
  ['highlight', /(?:^|\s)(==([^=\s](?:[^=]*[^=\s])?)==)$/],
] as const;

/** In plain text that has blank lines, those part the paragraphs, and other line ends are breaks within them. */
function parsePlainText(pasted: string, $caret: ResolvedPos): Slice {
  const { schema } = $caret.doc.type;
  const text = pasted.replace(/\r\n?|[\v\u2028\u2029]/g, '\n').replace(/\n[^\S\n]+(?=\n)/g, '\n');
  const paragraphs = text.split(text.includes('\n\n') ? '\n\n' : '\n').map((paragraph) =>
    schema.node(
      'paragraph',
      null,
      paragraph
        .split(/(\n)/)
        .filter(Boolean)
        .map((part) => (part === '\n' ? schema.node('hardBreak') : schema.text(part, $caret.marks()))),
    ),
  );
  return new Slice(Fragment.from(paragraphs), 1, 1);
}

/** Tiptap links a typed or pasted address up to the next space. This ends it where the rest of the app would. */
function trimAutoLink(tr: Transaction, text: string, from: number, link: Mark): void {
  const found = findLinks(text);
  const [first] = found;
  if (first?.start !== 0 || !/^[^\s!-~]/.test(text.slice(first.end))) return;
  if (link.attrs.href !== first.href && !String(link.attrs.href).endsWith(text)) return;
  tr.removeMark(from, from + text.length, link.type);
  for (const { href, start, end } of found) tr.addMark(from + start, from + end, link.type.create({ href }));
}

/** Takes from a node whatever the server would refuse and the writer cannot see. */
function tidy(tr: Transaction, node: Node, from: number): void {
  const link = node.marks.find(({ type }) => type.name === 'link');
  if (link) {
    const href = String(link.attrs.href).trim().replaceAll(' ', '%20');
    const plain = link.type.create({ href });
    if (!isLinkAddress(href)) tr.removeMark(from, from + node.nodeSize, link);
    else if (!link.eq(plain)) tr.addMark(from, from + node.nodeSize, plain);
    trimAutoLink(tr, node.text ?? '', from, link);
  }
  if (node.type.name === 'orderedList') {
    const { start, type } = node.attrs;
    if (!(start >= 0 && start <= bodyLimits.listStart)) tr.setNodeAttribute(from, 'start', 1);
    if (type) tr.setNodeAttribute(from, 'type', null);
  }
  for (const { index } of node.text?.matchAll(/[\0\uD800-\uDFFF]/gu) ?? []) {
    tr.replaceWith(from + index, from + index + 1, node.type.schema.text('\uFFFD', node.marks));
  }
}

export const textRules = (onRefused: () => void): Extension =>
  Extension.create({
    name: 'textRules',
    addInputRules() {
      return markShortcuts.map(([name, find]) =>
        markInputRule({ find, type: this.editor.schema.mark(name).type }),
      );
    },
    addProseMirrorPlugins: () => [
      new Plugin({
        props: { transformPastedHTML: translatePastedHtml, clipboardTextParser: parsePlainText },
        filterTransaction({ doc }, before) {
          const fits = doc.nodeSize <= Math.max(MAX_DRAFT, before.doc.nodeSize);
          if (!fits) onRefused();
          return fits;
        },
        appendTransaction(edits, before, { tr, doc }) {
          for (const { newRange } of getChangedRanges(combineTransactionSteps(before.doc, [...edits]))) {
            const end = Math.min(newRange.to, doc.content.size);
            doc.nodesBetween(newRange.from, end, (node, position) => tidy(tr, node, position));
          }
          return tr.docChanged ? tr : null;
        },
      }),
    ],
  });
