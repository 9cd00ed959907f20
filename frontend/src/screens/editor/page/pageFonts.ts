import type { PageFont } from '../../../device/editor';

const added = new Set<string>();

/** A font stays once added, since each change to a document's fonts has all its text laid out again. */
export function addFont({ family, address, ...cut }: PageFont): void {
  const name = `${family} ${cut.weight} ${cut.style}`;
  if (added.has(name)) return;
  added.add(name);
  const face = new FontFace(family, `url("${address}")`, { ...cut, display: 'swap' });
  document.fonts.add(face);
  // One that could not be fetched is tried again with the next post.
  face.loaded.catch(() => document.fonts.delete(face) && added.delete(name));
}
