import {
  plainTextOf,
  type BodyBlock,
  type PhotoAttrs,
  type PostBody,
} from '@porchlight/common/contracts/postBody';

const keyOf = (block: BodyBlock): string =>
  block.type === 'photo' ? block.attrs.mediaId : plainTextOf({ type: 'doc', content: [block] });

/** Where the block at `place` among `before` belongs among `after`, going by its nearest unchanged neighbour. */
function placeAmong(after: string[], before: string[], place: number): number {
  function indexAfter(key: string | undefined): number {
    const index = key ? after.indexOf(key) : -1;
    return key && index === after.lastIndexOf(key) ? index : -1;
  }
  for (let distance = 1; distance <= before.length; distance += 1) {
    const [above, below] = [indexAfter(before[place - distance]), indexAfter(before[place + distance])];
    if (above >= 0) return above + distance;
    if (below >= 0) return Math.max(below - distance + 1, 0);
    if (distance > place) break;
  }
  return place;
}

/** Where these photos of a published body go back into a draft of it, one after another. */
export function formerPlaces(
  published: PostBody,
  draft: PostBody,
  mediaIds: string[],
): { attrs: PhotoAttrs; index: number }[] {
  const keys = draft.content.map(keyOf);
  return published.content.flatMap((photo) => {
    if (photo.type !== 'photo' || !mediaIds.includes(photo.attrs.mediaId)) return [];
    // Other removed photos take up no place any more.
    const blocks = published.content.filter(
      (block) => block === photo || block.type !== 'photo' || keys.includes(keyOf(block)),
    );
    const index = Math.min(placeAmong(keys, blocks.map(keyOf), blocks.indexOf(photo)), keys.length);
    keys.splice(index, 0, photo.attrs.mediaId);
    return { attrs: photo.attrs, index };
  });
}
