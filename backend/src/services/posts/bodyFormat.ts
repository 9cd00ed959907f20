import {
  photoLayoutAttrs,
  photosOf,
  type PhotoAttrs,
  type PostBody,
} from '@porchlight/common/contracts/postBody';

const mapPhotos = (body: PostBody, change: (photo: PhotoAttrs) => PhotoAttrs): PostBody => ({
  ...body,
  content: body.content.map((block) =>
    block.type === 'photo' ? { ...block, attrs: change(block.attrs) } : block,
  ),
});

/** An app of release 1.1.0 refuses to edit a body with an attribute that it does not know. */
export const inFirstFormat = (body: PostBody): PostBody =>
  mapPhotos(body, ({ row, shape, crop, turn, align, edgeToEdge, ...known }) => known);

/** Gives an edit that was made in the first format back what `inFirstFormat` left out. */
export function withUnseenAttrs(edited: PostBody, stored: PostBody): PostBody {
  const storedPhotos = new Map(photosOf(stored).map((photo) => [photo.mediaId, photo]));
  const numbersRows = photosOf(edited).some(({ row }) => row !== undefined);
  return mapPhotos(edited, (photo) => {
    const before = storedPhotos.get(photo.mediaId);
    if (!before) return photo;
    const { row, ...unseen } = photoLayoutAttrs.parse(before);
    // Inside its row, a new size would not show.
    const keepsRow = !numbersRows && photo.size === before.size;
    return { ...unseen, ...(keepsRow && { row }), ...photo };
  });
}
