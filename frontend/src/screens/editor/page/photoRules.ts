import { closeUp, radiusInTheme } from '@porchlight/common/rules/photoRows';
import { combineTransactionSteps, Extension } from '@tiptap/core';
import { isHistoryTransaction } from '@tiptap/pm/history';
import {
  NodeSelection,
  Plugin,
  TextSelection,
  type EditorState,
  type PluginView,
  type Transaction,
} from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';
import type { MeasuredPhoto } from '../../../device/editor';
import { COMPOSING_KEY } from './PageHead';
import { openGap, writeBlocks } from './photoEdits';
import { blocksIn, isPhoto, photosIn } from './photoNode';

/** Marks a transaction that leaves the rows as it means them to be. */
export const SETS_ROWS = 'setsRows';

/** What photos must agree with, also when an undo or a paste brings them back as they once were. */
export interface PhotoFacts {
  themeRadius: number;
  measured: Map<string, MeasuredPhoto>;
}

/** A photo appears once, so pasting a copy of it moves it. */
function dropOriginals(tr: Transaction, edits: readonly Transaction[], before: EditorState): void {
  const ids = photosIn(tr.doc).map(({ attrs }) => attrs.mediaId);
  if (new Set(ids).size === ids.length) return;
  const { mapping } = combineTransactionSteps(before.doc, [...edits]);
  const originals = new Set(photosIn(before.doc).map(({ position }) => mapping.map(position)));
  const kept = new Map<string, number>();
  for (const { attrs, position } of photosIn(tr.doc)) {
    if (!kept.has(attrs.mediaId) || !originals.has(position)) kept.set(attrs.mediaId, position);
  }
  for (const { attrs, position } of photosIn(tr.doc).reverse()) {
    if (kept.get(attrs.mediaId) !== position) tr.delete(position, position + 1);
  }
}

/** Typing, cutting and pasting can take a photo out of its row too. */
function closeRows(tr: Transaction, edits: readonly Transaction[], before: EditorState): void {
  const isMeant = edits.some((edit) => edit.getMeta(SETS_ROWS) || isHistoryTransaction(edit));
  if (!isMeant && tr.doc !== before.doc) writeBlocks(tr, closeUp(blocksIn(before.doc), blocksIn(tr.doc)));
}

function agreeWith(tr: Transaction, { themeRadius, measured }: PhotoFacts): void {
  let hasCover = false;
  for (const { attrs, position } of photosIn(tr.doc)) {
    const radius = radiusInTheme(attrs, themeRadius);
    if (attrs.cornerRadius !== radius) tr.setNodeAttribute(position, 'cornerRadius', radius);
    if (attrs.cover && hasCover) tr.setNodeAttribute(position, 'cover', false);
    hasCover ||= !!attrs.cover;
    const shape = measured.get(attrs.mediaId);
    if (shape && (shape.width !== attrs.width || shape.height !== attrs.height)) {
      tr.setNodeAttribute(position, 'width', shape.width).setNodeAttribute(position, 'height', shape.height);
    }
  }
}

/** Typing while a photo is selected starts a paragraph below its row, and does not replace it. */
function typeBelowPhoto(view: EditorView, event: KeyboardEvent): void {
  const { selection, schema, tr } = view.state;
  const types =
    (event.key.length === 1 && !event.ctrlKey && !event.metaKey) || event.keyCode === COMPOSING_KEY;
  if (!types || !(selection instanceof NodeSelection) || !isPhoto(selection.node)) return;
  const gap = openGap(tr);
  const next = tr.doc.nodeAt(gap);
  if (!next?.isTextblock || next.content.size) tr.insert(gap, schema.node('paragraph'));
  view.dispatch(tr.setSelection(TextSelection.create(tr.doc, gap + 1)));
}

/** With only photos around the selection, Chromium sends the clipboard's events to the document's body. */
function catchStrayClipboard(view: EditorView): PluginView {
  const listening = new AbortController();
  function forward(event: ClipboardEvent): void {
    if (event.target !== document.body || !view.hasFocus()) return;
    event.preventDefault();
    view.dom.dispatchEvent(new ClipboardEvent(event.type, { clipboardData: event.clipboardData }));
  }
  for (const type of ['cut', 'copy', 'paste'] as const) {
    document.addEventListener(type, forward, { signal: listening.signal });
  }
  return { destroy: () => listening.abort() };
}

/** In a post that starts with a photo, Chromium gives the focus without a caret, and would drop the next keys. */
function restoreCaret(view: EditorView): void {
  if (view.hasFocus() && !getSelection()?.anchorNode) view.focus();
}

export const photoRules = (facts: PhotoFacts): Extension =>
  Extension.create({
    name: 'photoRules',
    addProseMirrorPlugins: () => [
      new Plugin({
        view: catchStrayClipboard,
        props: { handleDOMEvents: { keydown: typeBelowPhoto, click: restoreCaret } },
        appendTransaction(edits, before, { tr }) {
          dropOriginals(tr, edits, before);
          closeRows(tr, edits, before);
          agreeWith(tr, facts);
          return tr.docChanged ? tr : null;
        },
      }),
    ],
  });
