import type { ChainedCommands, Editor } from '@tiptap/core';
import { redoDepth, undoDepth } from '@tiptap/pm/history';
import { NodeSelection } from '@tiptap/pm/state';
import type { Caret, EditorAction, Format } from '../../../device/editor';

const namedFormats = [
  'bold',
  'italic',
  'underline',
  'strike',
  'highlight',
  'bulletList',
  'orderedList',
  'blockquote',
] as const;

const actions: Record<EditorAction, (chain: ChainedCommands) => ChainedCommands> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  underline: (chain) => chain.toggleUnderline(),
  strike: (chain) => chain.toggleStrike(),
  highlight: (chain) => chain.toggleHighlight(),
  heading: (chain) => chain.setHeading({ level: 2 }),
  subheading: (chain) => chain.setHeading({ level: 3 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  blockquote: (chain) => chain.toggleBlockquote(),
  divider: (chain) => chain.setHorizontalRule(),
  indent: (chain) => chain.sinkListItem('listItem'),
  outdent: (chain) => chain.liftListItem('listItem'),
  undo: (chain) => chain.undo(),
  redo: (chain) => chain.redo(),
};

/** Pasted headings have six levels, which posts draw in two sizes. */
function headingAt(editor: Editor): Format | undefined {
  const { type, attrs } = editor.state.selection.$from.parent;
  if (type.name !== 'heading') return undefined;
  return attrs.level <= 2 ? 'heading' : 'subheading';
}

export function caretOf(editor: Editor): Caret {
  const { state } = editor;
  const heading = headingAt(editor);
  return {
    formats: [...namedFormats.filter((name) => editor.isActive(name)), ...(heading ? [heading] : [])],
    link: editor.getAttributes('link').href,
    hasSelectedText: !state.selection.empty && !(state.selection instanceof NodeSelection),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}

/** Starts a change to the text. A selected photo is stepped past, so that the change cannot replace it. */
function inText(editor: Editor): ChainedCommands {
  if (editor.state.selection instanceof NodeSelection) editor.commands.createParagraphNear();
  editor.view.focus();
  return editor.chain().scrollIntoView();
}

export function act(editor: Editor, action: EditorAction): void {
  // Undoing a photo's change should not raise the keyboard.
  const chain = action === 'undo' || action === 'redo' ? editor.chain() : inText(editor);
  (headingAt(editor) === action ? chain.setParagraph() : actions[action](chain)).run();
}

export function setLink(editor: Editor, href: string | null, text?: string): void {
  const chain = inText(editor).extendMarkRange('link');
  if (href === null) chain.unsetLink();
  else if (editor.isActive('link') || !editor.state.selection.empty) chain.setLink({ href });
  else chain.insertContent({ type: 'text', text: text || href, marks: [{ type: 'link', attrs: { href } }] });
  chain.run();
  // What is typed next is no part of the link.
  editor.chain().setTextSelection(editor.state.selection.to).unsetMark('link').run();
}
