import type { PhotoAttrs, PhotoCrop, PhotoCropping, PhotoShape, PhotoSize } from '../contracts/postBody';
import { postSpacing } from './postType';

export const PHOTO_GAP = 8;
const UNCROPPED: PhotoCrop = { x: 0.5, y: 0.5, zoom: 1 };

const MEDIUM_SHARE = 0.75;
/** The part of a screen's height that its bars and header take. */
const BARS_HEIGHT = 160;
const MIN_HEIGHT = 240;
/** The least that a photo gets. These are shares of the column, so that every screen shows the same crop. */
const MIN_SHARE = { width: 1 / 4, height: 1 / 5 };
const SQUARING_STEPS = 40;

const shapeRatios: Partial<Record<PhotoShape, number>> = {
  square: 1,
  tall: 3 / 4,
  wide: 16 / 9,
  circle: 1,
  arch: 4 / 5,
};

/** How much of a row's spare width lies to its left. */
export const alignShares = { left: 0, centre: 0.5, right: 1 };

/** The room that photos have, in points. */
export interface PhotoSpace {
  columnWidth: number;
  maxHeight: number;
}

/** `width` and `height` are the picture's own, and only their ratio counts. */
export type PhotoToPlace = Omit<PhotoAttrs, 'mediaId'>;
export type PictureToPlace = Pick<PhotoAttrs, 'width' | 'height' | 'crop' | 'turn'>;

interface Size {
  width: number;
  height: number;
}

interface Rect extends Size {
  left: number;
  top: number;
}

/** Where a photo is drawn, in points from the text column's edge and the row's top. */
export interface PhotoBox extends Rect {
  radius: number;
  /** Of the two upper corners. It differs only for an arch. */
  topRadius: number;
}

export interface PlacedRow<Photo> {
  height: number;
  photos: { photo: Photo; box: PhotoBox }[];
  /** The columns below the row. Two stacked photos share one, the upper first. */
  captions: { left: number; width: number; photos: Photo[] }[];
}

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** `screenWidth` is the width that the screen draws in, margins included; `screenHeight` is the window's. */
export const photoSpaceOf = (screenWidth: number, screenHeight: number): PhotoSpace => ({
  columnWidth: screenWidth - 2 * postSpacing.margin,
  maxHeight: Math.max(MIN_HEIGHT, screenHeight - BARS_HEIGHT),
});

/** A photo that the device cannot decode takes a camera's usual shape until the server has measured it. */
export function turnedRatioOf({ width, height, turn }: PictureToPlace): number {
  const ratio = width && height ? width / height : 4 / 3;
  return (turn ?? 0) % 2 ? 1 / ratio : ratio;
}

/** The width over the height that a photo asks for. */
export const ratioOf = (photo: PhotoToPlace): number =>
  shapeRatios[photo.shape ?? 'original'] ?? turnedRatioOf(photo);

/** In a row of three, a larger photo at either end stands beside the two small ones. */
function largeEndOf(photos: readonly PhotoToPlace[]): 'first' | 'last' | undefined {
  const [first, middle, last] = photos.map(({ size }) => size === 'small');
  if (photos.length !== 3 || !middle || first === last) return undefined;
  return first ? 'last' : 'first';
}

function widthAlone(size: PhotoSize, columnWidth: number): number {
  if (size === 'small') return (columnWidth - PHOTO_GAP) / 2;
  return size === 'medium' ? columnWidth * MEDIUM_SHARE : columnWidth;
}

function placeAlone(photo: PhotoToPlace, ratio: number, { columnWidth, maxHeight }: PhotoSpace): Rect {
  const isFull = photo.size === 'full';
  const bleeds = isFull && photo.edgeToEdge;
  const room = bleeds ? columnWidth + 2 * postSpacing.margin : widthAlone(photo.size, columnWidth);
  const height = Math.min(room / ratio, maxHeight);
  const isCurved = photo.shape === 'circle' || photo.shape === 'arch';
  const width = bleeds && !isCurved ? room : height * ratio;
  const align = (!isFull && photo.align) || 'centre';
  return { left: (columnWidth - width) * alignShares[align], top: 0, width, height };
}

function placeAcross(ratios: number[], { columnWidth, maxHeight }: PhotoSpace): Rect[] {
  const room = columnWidth - PHOTO_GAP * (ratios.length - 1);
  const height = Math.min(room / sum(ratios), maxHeight);
  const start = (room - height * sum(ratios)) / 2;
  return ratios.map((ratio, index) => ({
    left: start + height * sum(ratios.slice(0, index)) + PHOTO_GAP * index,
    top: 0,
    width: height * ratio,
    height,
  }));
}

function placeMosaic(ratios: number[], largeFirst: boolean, { columnWidth, maxHeight }: PhotoSpace): Rect[] {
  const [first = 1, middle = 1, last = 1] = ratios;
  const [large, upper, lower] = largeFirst ? [first, middle, last] : [last, first, middle];
  // The stack is as wide as one photo of this ratio would be at the row's height less the gap.
  const stack = 1 / (1 / upper + 1 / lower);
  const height = Math.min((columnWidth - PHOTO_GAP + PHOTO_GAP * stack) / (large + stack), maxHeight);
  const [largeWidth, width] = [height * large, (height - PHOTO_GAP) * stack];
  const start = (columnWidth - largeWidth - PHOTO_GAP - width) / 2;
  const left = largeFirst ? start + largeWidth + PHOTO_GAP : start;
  const stacked = [
    { left, top: 0, width, height: width / upper },
    { left, top: width / upper + PHOTO_GAP, width, height: width / lower },
  ];
  const beside = { left: largeFirst ? start : start + width + PHOTO_GAP, top: 0, width: largeWidth, height };
  return largeFirst ? [beside, ...stacked] : [...stacked, beside];
}

function rectsOf(photos: readonly PhotoToPlace[], space: PhotoSpace): Rect[] {
  const [first] = photos;
  const largeEnd = largeEndOf(photos);
  const least = (share: number): number => Math.min(space.columnWidth * share, space.maxHeight / 2);
  const isLegible = ({ width, height }: Rect): boolean =>
    width >= least(MIN_SHARE.width) && height >= least(MIN_SHARE.height);

  // Where one would be too small, all are cropped a step nearer to square, which leaves circles round.
  for (let step = SQUARING_STEPS; ; step -= 1) {
    const ratios = photos.map((photo) => ratioOf(photo) ** (step / SQUARING_STEPS));
    const rects =
      first && photos.length === 1
        ? ratios.map((ratio) => placeAlone(first, ratio, space))
        : largeEnd
          ? placeMosaic(ratios, largeEnd === 'first', space)
          : placeAcross(ratios, space);
    if (!step || typeof first?.row !== 'number' || rects.every(isLegible)) return rects;
  }
}

function withCorners(photo: PhotoToPlace, rect: Rect): PhotoBox {
  const roundest = Math.min(rect.width, rect.height) / 2;
  const radius = photo.shape === 'circle' ? roundest : Math.min(photo.cornerRadius, roundest);
  return { ...rect, radius, topRadius: photo.shape === 'arch' ? roundest : radius };
}

/** The one rule that places a row's photos, for the editor, the preview, the reader and exports. */
export function placeRow<Photo extends PhotoToPlace>(
  row: readonly Photo[],
  space: PhotoSpace,
): PlacedRow<Photo> {
  const photos = rectsOf(row, space).flatMap((rect, index) => {
    const photo = row[index];
    return photo ? { photo, box: withCorners(photo, rect) } : [];
  });
  const captions = photos
    .filter(({ box }) => box.top === 0)
    .map(({ box: { left, width } }) => ({
      ...(row.length > 1 ? { left, width } : captionSpanOf(left, width, space)),
      photos: photos.filter(({ box }) => box.left === left).map(({ photo }) => photo),
    }));
  return { height: Math.max(0, ...photos.map(({ box }) => box.height)), photos, captions };
}

/** A lone photo's caption is as wide as the column lets it be while it stays centred below the photo. */
function captionSpanOf(
  left: number,
  width: number,
  { columnWidth }: PhotoSpace,
): Pick<Rect, 'left' | 'width'> {
  const middle = left + width / 2;
  const reach = Math.min(middle, columnWidth - middle);
  return { left: middle - reach, width: 2 * reach };
}

/** The nearest crop that leaves no part of the box empty, and the size at which the turned picture is then drawn. */
export function fitCrop(picture: PictureToPlace, box: Size): Size & { crop: PhotoCrop } {
  const { x, y, zoom } = picture.crop ?? UNCROPPED;
  const ratio = turnedRatioOf(picture);
  const width = Math.max(box.width, box.height * ratio) * zoom;
  const height = width / ratio;
  const within = (middle: number, seen: number): number => clamp(middle, seen / 2, 1 - seen / 2);
  return {
    width,
    height,
    crop: { x: within(x, box.width / width), y: within(y, box.height / height), zoom },
  };
}

/** Where the whole picture lies, from its box's corner, before it is turned about its middle by `degrees`. */
export function placePicture(picture: PictureToPlace, box: Size): Rect & { degrees: number } {
  const { crop, ...turned } = fitCrop(picture, box);
  const turn = picture.turn ?? 0;
  const [width, height] = turn % 2 ? [turned.height, turned.width] : [turned.width, turned.height];
  return {
    left: (box.width - width) / 2 + (0.5 - crop.x) * turned.width,
    top: (box.height - height) / 2 + (0.5 - crop.y) * turned.height,
    width,
    height,
    degrees: 90 * turn,
  };
}

/** One more quarter turn clockwise, with the same part of the picture in the middle. */
export const turnedOnce = ({ crop, turn }: PhotoCropping): PhotoCropping => ({
  turn: ((turn ?? 0) + 1) % 4 || null,
  crop: crop ? { ...crop, x: 1 - crop.y, y: crop.x } : null,
});

/** How far from both edges a badge must lie to be clear of a corner of this radius. */
export const badgeInsetOf = (radius: number): number => Math.max(8, radius * (1 - Math.SQRT1_2) + 1);

export const shareCss = (part: number, whole: number): string => `${+((100 * part) / whole).toFixed(3)}%`;

/** For the editor's page and exports. It is in shares of the parent, so that it scales with it. */
export const rectCss = ({ left, top, width, height }: Rect, parent: Size): string =>
  `left:${shareCss(left, parent.width)};top:${shareCss(top, parent.height)};` +
  `width:${shareCss(width, parent.width)};height:${shareCss(height, parent.height)}`;

export function pictureCss(picture: PictureToPlace, box: Size): string {
  const { degrees, ...rect } = placePicture(picture, box);
  return rectCss(rect, box) + (degrees ? `;rotate:${degrees}deg` : '');
}

export const radiusCss = ({ radius, topRadius }: PhotoBox): string =>
  radius === topRadius ? `${radius}px` : `${topRadius}px ${topRadius}px ${radius}px ${radius}px`;
