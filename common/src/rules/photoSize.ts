import { photoWidths } from '../contracts/media';
import { placePicture, type PictureToPlace } from './photoLayout';

export interface PixelSize {
  width: number;
  height: number;
}

/** A camera's 4:3 at 2,560 px. A bound on the long side alone would leave a long screenshot unreadable. */
const MAX_AREA = 2560 * 1920;
/** WebP holds no more. */
const MAX_SIDE = 16_383;

/** The size at which a photo is uploaded and stored. One that fits is left as it is, so none is shrunk twice. */
export function storedSizeOf({ width, height }: PixelSize): PixelSize {
  const fit = (side: number, other: number): number => {
    const byArea = Math.sqrt((MAX_AREA * side) / other);
    const bySide = (MAX_SIDE * side) / Math.max(side, other);
    return Math.max(1, Math.floor(Math.min(side, byArea, bySide)));
  };
  return { width: fit(width, height), height: fit(height, width) };
}

export function needsShrinking(size: PixelSize): boolean {
  const { width, height } = storedSizeOf(size);
  return width < size.width || height < size.height;
}

/** Stretching this little cannot be seen, and spares a download several times as large. */
const MAX_STRETCH = 1.2;
/** In pixels to a point. Only a crop that would fall below this is worth the full size. */
const SHARP_DENSITY = 2;

/** The narrowest stored width that is sharp for the part of a picture that a box shows. Undefined is the full size. */
export function widthToFetch(picture: PictureToPlace, box: PixelSize, density: number): number | undefined {
  const storedFor = (pixels: number): number | undefined =>
    photoWidths.find((stored) => stored * MAX_STRETCH >= pixels);
  const drawn = placePicture(picture, box).width;
  const needed = Math.max(box.width * density, Math.min(drawn * SHARP_DENSITY, picture.width ?? Infinity));
  return storedFor(drawn * density) ?? (storedFor(needed) && photoWidths.at(-1));
}

/** Screenshots, canvases and decoded HEIC have an alpha channel even when it hides nothing. */
export function hasTransparency(rgba: Uint8Array | Uint8ClampedArray): boolean {
  for (let alpha = 3; alpha < rgba.length; alpha += 4) if (rgba[alpha] !== 255) return true;
  return false;
}
