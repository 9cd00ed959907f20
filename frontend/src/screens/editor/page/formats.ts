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
] as const;

/** Only a quote that stands in the column can be a pull quote. */
function quoteAt(editor: Editor): Format | undefined {
  const { $from } = editor.state.selection;
  if ($from.depth && $from.node(1).attrs.pull) return 'pullQuote';
  return editor.isActive('blockquote') ? 'blockquote' : undefined;
}

const setPull = (chain: ChainedCommands, pull: true | null): ChainedCommands =>
  chain.command(({ tr }) => !!tr.setNodeAttribute(tr.selection.$from.before(1), 'pull', pull));

function togglePullQuote(chain: ChainedCommands, editor: Editor): ChainedCommands {
  const { $from } = editor.state.selection;
  if (quoteAt(editor) === 'pullQuote') return chain.lift('blockquote');
  if ($from.depth && $from.node(1).type.name === 'blockquote') return setPull(chain, true);
  return ($from.depth > 1 ? chain.clearNodes() : chain).wrapIn('blockquote', { pull: true });
}

function toggleCentred(chain: ChainedCommands, editor: Editor): ChainedCommands {
  const attrs = { centred: editor.isActive({ centred: true }) ? null : true };
  return chain.updateAttributes('paragraph', attrs).updateAttributes('heading', attrs);
}

const actions: Record<EditorAction, (chain: ChainedCommands, editor: Editor) => ChainedCommands> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  underline: (chain) => chain.toggleUnderline(),
  strike: (chain) => chain.toggleStrike(),
  highlight: (chain) => chain.toggleHighlight(),
  heading: (chain) => chain.setHeading({ level: 2 }),
  subheading: (chain) => chain.setHeading({ level: 3 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  blockquote: (chain, editor) =>
    quoteAt(editor) === 'pullQuote' ? setPull(chain, null) : chain.toggleBlockquote(),
  pullQuote: togglePullQuote,
  centred: toggleCentred,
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
  const centred = editor.isActive({ centred: true }) ? 'centred' : undefined;
  const ofBlock = ([headingAt(editor), quoteAt(editor), centred] as const).filter(
    (name) => name !== undefined,
  );
  return {
    formats: [...namedFormats.filter((name) => editor.isActive(name)), ...ofBlock],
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
  (headingAt(editor) === action ? chain.setParagraph() : actions[action](chain, editor)).run();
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
