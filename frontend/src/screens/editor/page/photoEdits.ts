import type { BodyBlock, PhotoAttrs, PhotoNode } from '@porchlight/common/contracts/postBody';
import {
  changePhotos,
  closeUp,
  joinRow,
  leaveRow,
  movePhoto,
  moveRow,
  photosInRow,
  removePhotos,
  restorePhotos,
  rowAround,
  rowsOf,
  stepPhoto,
} from '@porchlight/common/rules/photoRows';
import { applyLayout } from '@porchlight/common/rules/postLayouts';
import { TextSelection, type Transaction } from '@tiptap/pm/state';
import type { PhotoCommand, PhotoStyle } from '../../../device/editor';
import { blocksIn, photosIn, type PageBlock } from './photoNode';

const idsOf = (photos: PhotoAttrs[]): string[] => photos.map(({ mediaId }) => mediaId);
const keyOf = (block?: PageBlock): unknown => (block?.type === 'photo' ? block.attrs.mediaId : block?.node);

/** Makes the document say what these blocks say. It replaces only the stretch that moved, to spare the caret. */
export function writeBlocks(tr: Transaction, blocks: PageBlock[]): void {
  const before = blocksIn(tr.doc);
  const shared = Math.min(before.length, blocks.length);
  let [head, tail] = [0, 0];
  while (head < shared && keyOf(before[head]) === keyOf(blocks[head])) head += 1;
  while (head + tail < shared && keyOf(before.at(-1 - tail)) === keyOf(blocks.at(-1 - tail))) tail += 1;
  const top = tr.doc.resolve(0);
  const moved = blocks
    .slice(head, blocks.length - tail)
    .map((block) => block.node ?? tr.doc.type.schema.nodeFromJSON(block));
  tr.replaceWith(top.posAtIndex(head), top.posAtIndex(before.length - tail), moved);

  const wanted = blocks.flatMap((block) => (block.type === 'photo' ? block.attrs : []));
  photosIn(tr.doc).forEach(({ attrs, position }, index) => {
    if (attrs === wanted[index]) return;
    for (const [name, value] of Object.entries(wanted[index] ?? {}))
      if (attrs[name as keyof PhotoAttrs] !== value) tr.setNodeAttribute(position, name, value);
  });
}

/** Makes room between two blocks at the caret. Selected words stay, and a list, quote or row stays whole. */
export function openGap(tr: Transaction): number {
  const { $to } = tr.selection;
  if ($to.depth === 0) {
    const mediaId = String($to.nodeBefore?.attrs.mediaId);
    const row = idsOf(rowAround(blocksIn(tr.doc), mediaId));
    return $to.pos + row.length - 1 - row.indexOf(mediaId);
  }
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

function layOutAdded(blocks: BodyBlock[], photos: PhotoAttrs[]): BodyBlock[] {
  return photos.length > 1
    ? applyLayout(blocks, 'magazine', idsOf(photos))
    : changePhotos(blocks, idsOf(photos), { size: photos[0]?.size });
}

/** A size means something only to photos that stand alone, so rows stay as they are. */
function applyToAll(blocks: BodyBlock[], mediaId: string): BodyBlock[] {
  const rows = rowsOf(blocks).map(photosInRow);
  const source = rows.flat().find((photo) => photo.mediaId === mediaId);
  if (!source) return blocks;
  const { size, cornerRadius, themeCorners, shape } = source;
  const styled = changePhotos(blocks, idsOf(rows.flat()), { cornerRadius, themeCorners, shape });
  const alone = idsOf(rows.filter(({ length }) => length === 1).flat());
  return alone.includes(mediaId) ? changePhotos(styled, alone, { size }) : styled;
}

const asCoverIf = (photo: PhotoNode, mediaId: string): PhotoNode => ({
  ...photo,
  attrs: { ...photo.attrs, cover: photo.attrs.mediaId === mediaId },
});

function blocksAfter(tr: Transaction, command: PhotoCommand, startingStyle: PhotoStyle): BodyBlock[] {
  const blocks = blocksIn(tr.doc);
  switch (command.type) {
    case 'addPhotos': {
      const photos = command.photos.map((photo) => ({ ...photo, ...startingStyle }));
      add(tr, photos);
      return layOutAdded(closeUp(blocks, blocksIn(tr.doc)), photos);
    }
    case 'restorePhotos':
      return restorePhotos(blocks, command.photos);
    case 'changePhotos':
      return changePhotos(blocks, command.mediaIds, command.changes);
    case 'removePhotos':
      return removePhotos(blocks, command.mediaIds);
    case 'captionPhoto':
      return changePhotos(blocks, [command.mediaId], { caption: command.caption });
    case 'stepPhoto':
      return stepPhoto(blocks, command.mediaId, command.step);
    case 'movePhoto':
      return movePhoto(blocks, command.mediaId, command.gap);
    case 'moveRow':
      return moveRow(blocks, command.index, command.gap);
    case 'joinRow':
      return joinRow(blocks, command.mediaId, command.besideId, command.side);
    case 'leaveRow':
      return leaveRow(blocks, command.mediaId);
    case 'makeCover':
      return blocks.map((block) => (block.type === 'photo' ? asCoverIf(block, command.mediaId) : block));
    case 'applyToAll':
      return applyToAll(blocks, command.mediaId);
    case 'applyLayout':
      return applyLayout(blocks, command.layout, command.mediaIds);
  }
}

/** Adds a command's changes to one transaction, which makes them one undo step. */
export const editPhotos = (tr: Transaction, command: PhotoCommand, startingStyle: PhotoStyle): void =>
  writeBlocks(tr, blocksAfter(tr, command, startingStyle));
