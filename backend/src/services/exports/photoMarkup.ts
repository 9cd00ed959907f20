import type { Look } from '@porchlight/common/contracts/look';
import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import {
  PHOTO_GAP,
  pictureCss,
  placeRow,
  rectCss,
  shareCss,
  type PhotoBox,
  type PhotoSpace,
} from '@porchlight/common/rules/photoLayout';
import { postSpacing } from '@porchlight/common/rules/postType';
import { decorOf } from '@porchlight/common/themes/decor';
import { framePhoto, layerCss, type FrameLayer } from '@porchlight/common/themes/frames';
import { markup, type Markup, type Reader } from './page';
import type { SavedPhoto } from './savedPost';
import { paletteOf } from './stylesheet';

/** What differs between a post's own page and its chapter in the book. */
export interface PageSetting {
  reader: Reader;
  look: Look;
  space: PhotoSpace;
  /** The way from the page to the post's folder. */
  folder: string;
  /** A page that is made to be printed needs all its pictures at once. */
  loading: 'lazy' | 'eager';
}

const nameOfPhoto = ({ caption, order }: SavedPhoto, { t }: Reader): string =>
  caption || t('exporting.page.photo', { number: order + 1 });

/** A photo in the theme's frame, which fills its parent. */
export function framedPhoto(
  node: PhotoAttrs,
  saved: SavedPhoto,
  box: PhotoBox,
  setting: PageSetting,
): Markup {
  const { look, folder, loading, reader } = setting;
  const { under, picture, over, degrees } = framePhoto(box, decorOf(look).frame, paletteOf(look));
  const draw = (layer: FrameLayer): Markup => markup`<i style="${layerCss(layer, box)}"></i>`;
  const { width, height } = saved.picture;
  const file = folder + saved.file;
  const image = markup`<img src="${file}" alt="${nameOfPhoto(saved, reader)}" loading="${loading}" style="${pictureCss({ ...node, width, height }, picture)}">`;
  return markup`<div class="frame"${degrees !== 0 && markup` style="rotate:${degrees.toFixed(2)}deg"`}>${under.map(draw)}<a class="picture" href="${file}" style="${layerCss(picture, box)}">${image}</a>${over.map(draw)}</div>`;
}

export function photoRow(nodes: PhotoAttrs[], savedPhotos: SavedPhoto[], setting: PageSetting): Markup {
  const { reader, space } = setting;
  const row = nodes.flatMap((node) => {
    const saved = savedPhotos.find(({ mediaId }) => mediaId === node.mediaId);
    return saved ? { ...node, width: saved.picture.width, height: saved.picture.height, saved } : [];
  });
  const { height, photos, captions } = placeRow(row, space);
  const { columnWidth } = space;
  const bleeds = photos.some(({ box }) => Math.round(box.width) > columnWidth);
  const overhang = bleeds ? postSpacing.margin : 0;
  const area = { width: columnWidth + 2 * overhang, height };

  const pictures = photos.map(({ photo, box }) => {
    const place = rectCss({ ...box, left: box.left + overhang }, area);
    return photo.saved.isMissing
      ? markup`<p class="missing" style="${place}">${reader.t('exporting.page.missingPhoto', { photo: nameOfPhoto(photo.saved, reader) })}</p>`
      : markup`<div style="${place}">${framedPhoto(photo, photo.saved, box, setting)}</div>\n`;
  });
  const columns = captions.map(({ left, width, photos: stacked }, index) => {
    const lines = stacked.map(({ caption, saved: { picture, creditedTo } }, place) => {
      const credit = picture.hasCredit && reader.t('flash.photoBy', { name: reader.nameOf(creditedTo) });
      const words = [caption, credit].filter(Boolean).join(' · ');
      return (
        !!words &&
        markup`<span>${place < stacked.length - 1 && `${reader.t('editor.photo.top')} `}${words}</span>`
      );
    });
    return markup`<div style="margin-left:${shareCss(index ? PHOTO_GAP : left, columnWidth)};width:${shareCss(width, columnWidth)}">${lines}</div>`;
  });
  return markup`
<figure><div class="photos${bleeds && ' bleeds'}" style="aspect-ratio:${(area.width / height).toFixed(4)}">${pictures}</div>
${row.some(({ caption, saved }) => caption || saved.picture.hasCredit) && markup`<figcaption>${columns}</figcaption>`}</figure>
`;
}
