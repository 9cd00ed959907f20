import { canJoinRow, photosInRow, rowAround, rowIndexOf, rowsOf } from '@porchlight/common/rules/photoRows';
import type { Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import { NodeSelection } from '@tiptap/pm/state';
import type { ChosenPhoto, PhotoCommand, PhotoStyle } from '../../../device/editor';
import { editPhotos } from './photoEdits';
import { blocksIn, findPhoto, photosIn, type PlacedPhoto } from './photoNode';
import { SETS_ROWS } from './photoRules';
import type { InputMethod } from './PhotoView';

/** The photo rules give it the theme's radius. */
const themeStyle: PhotoStyle = { size: 'full', cornerRadius: 0, themeCorners: true };

/** A photo in a row has its size from the row, so that size is not handed on. */
function styleOf(doc: Node, photo: PlacedPhoto | undefined): PhotoStyle {
  if (!photo) return themeStyle;
  const { mediaId, size, cornerRadius, themeCorners } = photo.attrs;
  return { size: rowAround(blocksIn(doc), mediaId).length > 1 ? 'full' : size, cornerRadius, themeCorners };
}

/** Which photo is being adjusted, and the commands that adjust photos. */
export class PhotoSelection {
  private chosenId?: string;
  private byKey = false;
  private isTextTouched = false;

  constructor(
    private readonly editor: Editor,
    private readonly onChosen: (photo: ChosenPhoto | null) => void,
    public lastStyle: PhotoStyle | undefined,
  ) {
    for (const type of ['pointerdown', 'keydown'])
      editor.view.dom.addEventListener(type, () => (this.isTextTouched = true), true);
  }

  /** A mouse also gives the photo the keyboard, for cutting it. A finger must not raise one. */
  choose(mediaId: string, means: InputMethod): void {
    const { state, view } = this.editor;
    const photo = findPhoto(state.doc, mediaId);
    if (!photo) return;
    if (means !== 'mouse') view.dom.blur();
    this.byKey = means === 'key';
    this.chosenId = mediaId;
    this.isTextTouched = false;
    view.dispatch(state.tr.setSelection(NodeSelection.create(state.doc, photo.position)));
    if (means === 'mouse') view.focus();
  }

  /** The photo that a keyboard's focus should go back to. */
  get keyedId(): string | undefined {
    return this.byKey ? this.chosenId : undefined;
  }

  leave(): void {
    this.chosenId = undefined;
    this.onChosen(null);
  }

  /** Follows the chosen photo through a change, and lets go once it is gone or the caret is back in the text. */
  follow(docChanged: boolean): void {
    if (!this.chosenId) return;
    const { doc, selection } = this.editor.state;
    const photo = findPhoto(doc, this.chosenId);
    if (!photo) return this.leave();
    if (this.editor.view.hasFocus() && selection.from !== photo.position) {
      if (docChanged || this.isTextTouched) return this.leave();
      // Some time after the text takes the focus, Chromium may throw its caret to the top.
      return void this.editor.commands.setNodeSelection(photo.position);
    }
    const place = doc.resolve(photo.position).index();
    const below = doc.children.slice(place + 1);
    const rows = rowsOf(blocksIn(doc));
    const index = rowIndexOf(rows, this.chosenId);
    const [above, rowPhotos] = [rows[index - 1], photosInRow(rows[index])];
    this.onChosen({
      ...photo.attrs,
      rowPhotos,
      joinableId: canJoinRow(above, this.chosenId) ? photosInRow(above).at(-1)?.mediaId : undefined,
      place,
      byKey: this.byKey,
      canMoveUp: photo.position > 0,
      canMoveDown: below.some((block) => !block.isTextblock || block.content.size > 0),
    });
  }

  /** The gap between two rows is too thin for a finger to put the caret in. */
  writeAbove(mediaId: string): void {
    const { doc } = this.editor.state;
    const photo = findPhoto(doc, rowAround(blocksIn(doc), mediaId)[0]?.mediaId);
    if (!photo) return;
    this.leave();
    this.editor.commands.insertContentAt(photo.position, { type: 'paragraph' });
    this.editor.view.focus();
  }

  run(command: PhotoCommand): void {
    const { view, state } = this.editor;
    const tr = state.tr.setMeta(SETS_ROWS, true);
    editPhotos(tr, command, this.lastStyle ?? styleOf(state.doc, photosIn(state.doc).at(-1)));
    if (!tr.docChanged) return;
    const chosen = findPhoto(tr.doc, this.chosenId);
    if (chosen) tr.setSelection(NodeSelection.create(tr.doc, chosen.position));
    if (chosen && command.type === 'changePhotos') this.lastStyle = styleOf(tr.doc, chosen);
    // A caption's letters are undone in runs, as other typing is. Everything else is a step of its own.
    if (command.type === 'captionPhoto') return view.dispatch(tr);
    view.dispatch(closeHistory(tr));
    view.dispatch(closeHistory(view.state.tr));
  }
}
