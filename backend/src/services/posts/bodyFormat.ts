import {
  photoLayoutAttrs,
  photosOf,
  plainTextOf,
  type PhotoAttrs,
  type PostBody,
  type TextBlock,
} from '@porchlight/common/contracts/postBody';
import { hasFlag, mapTextBlocks, withFlag } from '@porchlight/common/rules/blockFlags';

export const mapPhotos = (body: PostBody, change: (photo: PhotoAttrs) => PhotoAttrs): PostBody => ({
  ...body,
  content: body.content.map((block) =>
    block.type === 'photo' ? { ...block, attrs: change(block.attrs) } : block,
  ),
});

const isLaterAttr = (name: string): boolean => Object.hasOwn(photoLayoutAttrs.shape, name);

/** An app of release 1.1.0 refuses to edit a body with an attribute that it does not know. */
export const inFirstFormat = (body: PostBody): PostBody =>
  mapPhotos(
    mapTextBlocks(body, (block) => withFlag(block, false)),
    (photo) => Object.fromEntries(Object.entries(photo).filter(([name]) => !isLaterAttr(name))) as PhotoAttrs,
  );

/** Whoever sends such a body is no app of release 1.1.0. */
export const hasLaterAttrs = (body: PostBody): boolean =>
  photosOf(body).some((photo) => Object.keys(photo).some(isLaterAttr)) ||
  textBlocksOf(body).some(({ block }) => hasFlag(block));

const keyOf = (block: TextBlock): string => `${block.type} ${plainTextOf({ type: 'doc', content: [block] })}`;

function textBlocksOf(body: PostBody): { block: TextBlock; key: string; place: number }[] {
  const blocks: TextBlock[] = [];
  mapTextBlocks(body, (block) => {
    blocks.push(block);
    return block;
  });
  return blocks.map((block, place) => ({ block, key: keyOf(block), place }));
}

/** Text has no ids. A block is known by its words or, once reworded, by following the one before it. */
function withStoredFlags(edited: PostBody, stored: PostBody): PostBody {
  const [before, after] = [textBlocksOf(stored), textBlocksOf(edited)];
  if (after.some(({ block }) => hasFlag(block))) return edited;
  const keptKeys = new Set(after.map(({ key }) => key));
  const unmatched = new Map<string, typeof before>(before.map(({ key }) => [key, []]));
  for (const each of before.toReversed()) unmatched.get(each.key)?.push(each);
  let next = 0;
  return mapTextBlocks(edited, (block) => {
    const following = before[next];
    const reworded = following?.block.type === block.type && !keptKeys.has(following.key) && following;
    const match = unmatched.get(keyOf(block))?.pop() ?? reworded;
    if (!match) return block;
    next = match.place + 1;
    return hasFlag(match.block) ? withFlag(block, true) : block;
  });
}

/** Gives an edit that was made in the first format back what `inFirstFormat` left out. */
export function withUnseenAttrs(edited: PostBody, stored: PostBody): PostBody {
  const storedPhotos = new Map(photosOf(stored).map((photo) => [photo.mediaId, photo]));
  const numbersRows = photosOf(edited).some(({ row }) => row !== undefined);
  return mapPhotos(withStoredFlags(edited, stored), (photo) => {
    const before = storedPhotos.get(photo.mediaId);
    if (!before) return photo;
    const { row, ...unseen } = photoLayoutAttrs.parse(before);
    // Inside its row, a new size would not show.
    const keepsRow = !numbersRows && photo.size === before.size;
    return { ...unseen, ...(keepsRow && { row }), ...photo };
  });
}
