import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import { photoLooks, sizesInLook } from '@porchlight/common/rules/photoLayout';
import { TextSelection, type Transaction } from '@tiptap/pm/state';
import type { PhotoCommand, PhotoStyle } from '../../../device/editor';
import { findPhoto, isPhoto, photosIn, type PlacedPhoto } from './photoNode';

function change(tr: Transaction, { attrs, position }: PlacedPhoto, changes: Partial<PhotoAttrs>): void {
  const differs = Object.entries(changes).some(([name, value]) => attrs[name as keyof PhotoAttrs] !== value);
  if (differs) tr.setNodeMarkup(position, undefined, { ...attrs, ...changes });
}

/** Makes room between two blocks at the caret. Selected words stay, and a list or quote stays whole. */
function openGap(tr: Transaction): number {
  const { $to } = tr.selection;
  if ($to.depth === 0) return $to.pos;
  if ($to.depth === 1 && $to.parentOffset === 0) return $to.before(1);
  if ($to.depth > 1 || $to.parentOffset === $to.parent.content.size) return $to.after(1);
  tr.split($to.pos);
  return $to.pos + 1;
}

function add(tr: Transaction, photos: PhotoAttrs[]): void {
  const { schema } = tr.doc.type;
  const start = openGap(tr);
  const end = start + photos.length;
  tr.insert(
    start,
    photos.map((attrs) => schema.node('photo', attrs)),
  );
  if (!tr.doc.nodeAt(end)?.isTextblock) tr.insert(end, schema.node('paragraph'));
  tr.setSelection(TextSelection.create(tr.doc, end + 1));
}

function move(tr: Transaction, { attrs, position }: PlacedPhoto, step: -1 | 1): void {
  const neighbour = tr.doc.maybeChild(tr.doc.resolve(position).index() + step);
  if (!neighbour) return;
  tr.delete(position, position + 1);
  tr.insert(position + step * neighbour.nodeSize, tr.doc.type.schema.node('photo', attrs));
}

/** Adds a command's changes to one transaction, which makes them one undo step. */
export function editPhotos(tr: Transaction, command: PhotoCommand, startingStyle: PhotoStyle): void {
  const all = photosIn(tr.doc);
  if (command.type === 'addPhotos') {
    return add(
      tr,
      command.photos.map((photo) => ({ ...photo, ...startingStyle })),
    );
  }
  if (command.type === 'restorePhotos') {
    return command.photos.forEach(({ attrs, index }) => {
      const position = tr.doc.resolve(0).posAtIndex(Math.min(index, tr.doc.childCount));
      tr.insert(position, tr.doc.type.schema.node('photo', attrs));
    });
  }
  if (command.type === 'applyLook') {
    const { cornerRadius } = photoLooks[command.look];
    const blocks = tr.doc.children.map((node) => (isPhoto(node) ? 'photo' : 'text'));
    const sizes = sizesInLook(command.look, blocks);
    return all.forEach((each, index) =>
      change(tr, each, { size: sizes[index], cornerRadius, themeCorners: false }),
    );
  }

  const photo = findPhoto(tr.doc, command.mediaId);
  if (!photo) return;
  const { size, cornerRadius, themeCorners } = photo.attrs;
  switch (command.type) {
    case 'stylePhoto':
      return change(tr, photo, command.style);
    case 'captionPhoto':
      return change(tr, photo, { caption: command.caption });
    case 'movePhoto':
      return move(tr, photo, command.step);
    case 'removePhoto':
      return void tr.delete(photo.position, photo.position + 1);
    case 'makeCover':
      return all.forEach((each) => change(tr, each, { cover: each.position === photo.position }));
    case 'applyToAll':
      return all.forEach((each) => change(tr, each, { size, cornerRadius, themeCorners }));
  }
}
