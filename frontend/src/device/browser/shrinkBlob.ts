import { hasTransparency } from '@porchlight/common/rules/transparency';
import type { Shape } from '../photos';

const QUALITY = 0.9;

/** Gives an upright sRGB JPEG, or undefined for a picture that is transparent or does not decode whole. */
export async function shrinkBlob(blob: Blob, { width, height }: Shape): Promise<Blob | undefined> {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  const bitmap = await createImageBitmap(blob).catch(() => undefined);
  if (!pen || !bitmap) return undefined;
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  if (hasTransparency(pen.getImageData(0, 0, width, height).data)) return undefined;
  return canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
}
