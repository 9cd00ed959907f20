import type { PostBody } from '@porchlight/common/contracts/postBody';
import { hasFlag, mapTextBlocks, withFlag } from '@porchlight/common/rules/blockFlags';
import { Editor, Extension, Node, type AnyExtension, type Attribute } from '@tiptap/core';
import Highlight from '@tiptap/extension-highlight';
import { Selection } from '@tiptap/pm/state';
import StarterKit from '@tiptap/starter-kit';

const postDocument = Node.create({ name: 'doc', topNode: true, content: '(block | photo)+' });

/** Tiptap's `textDirection` would write the direction into the body. */
const ownDirection = { HTMLAttributes: { dir: 'auto' } };

const flag = (name: string): Record<string, Attribute> => ({
  [name]: {
    default: null,
    parseHTML: (block) => block.hasAttribute(`data-${name}`) || null,
    renderHTML: (attrs) => (attrs[name] ? { [`data-${name}`]: '' } : null),
  },
});

const blockFlags = Extension.create({
  name: 'blockFlags',
  addGlobalAttributes: () => [
    { types: ['paragraph', 'heading'], attributes: flag('centred') },
    { types: ['blockquote'], attributes: flag('pull') },
  ],
});

/** Tiptap with exactly the nodes and marks that a post can have, and the caret at the end. */
export function createTextEditor(element: HTMLElement, body: PostBody, ours: AnyExtension[]): Editor {
  const editor = new Editor({
    element,
    content: body.content.length ? body : null,
    editorProps: {
      attributes: { class: 'prose', role: 'textbox', 'aria-multiline': 'true' },
      scrollMargin: 32,
      scrollThreshold: 16,
    },
    // Tiptap's rules for marks take any two asterisks, underscores or equals signs for Markdown.
    enableInputRules: ['heading', 'bulletList', 'orderedList', 'blockquote', 'horizontalRule', 'textRules'],
    enablePasteRules: ['link'],
    extensions: [
      postDocument,
      StarterKit.configure({
        document: false,
        paragraph: ownDirection,
        heading: ownDirection,
        code: false,
        codeBlock: false,
        link: { openOnClick: false, defaultProtocol: 'https' },
        trailingNode: { node: 'paragraph' },
      }),
      Highlight,
      blockFlags,
      ...ours,
    ],
  });
  // The first transaction adds a paragraph after a last photo, and the second can then reach it.
  editor.view.dispatch(editor.state.tr.setMeta('addToHistory', false));
  editor.view.dispatch(editor.state.tr.setSelection(Selection.atEnd(editor.state.doc)));
  return editor;
}

/** The body without the empty paragraphs that give the caret a place at its end, and without flags that are off. */
export function bodyOf(editor: Editor): PostBody {
  const { content } = editor.state.doc.toJSON() as PostBody;
  const last = content.findLastIndex((block) => block.type !== 'paragraph' || block.content);
  return mapTextBlocks({ type: 'doc', content: content.slice(0, last + 1) }, (block) =>
    withFlag(block, hasFlag(block)),
  );
}
