import { bodyLimits, isLinkAddress } from '@porchlight/common/contracts/postBody';
import { combineTransactionSteps, Extension, getChangedRanges } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';
import { translatePastedHtml } from './pastedHtml';

/** A draft may pass a post's limit while its writer trims it, but must still fit the device's storage. */
const LARGEST_DRAFT = 3 * bodyLimits.characters;

/** Takes from a node whatever the server would refuse and the writer cannot see. */
function tidy(tr: Transaction, node: Node, from: number): void {
  const link = node.marks.find(({ type }) => type.name === 'link');
  if (link) {
    const href = String(link.attrs.href).trim().replaceAll(' ', '%20');
    const plain = link.type.create({ href });
    if (!isLinkAddress(href)) tr.removeMark(from, from + node.nodeSize, link);
    else if (!link.eq(plain)) tr.addMark(from, from + node.nodeSize, plain);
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
    addProseMirrorPlugins: () => [
      new Plugin({
        props: { transformPastedHTML: translatePastedHtml },
        filterTransaction({ doc }, before) {
          const fits = doc.nodeSize <= Math.max(LARGEST_DRAFT, before.doc.nodeSize);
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
