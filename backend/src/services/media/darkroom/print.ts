import { hasTransparency } from '@porchlight/common/rules/transparency';
import { rgbaToThumbHash } from 'thumbhash';
import { widthsOf, type Prints, type Size } from '../files';
import { fitWithin, imageOf, toPixels, type Pixels } from './imaging';

export const FULL_SIZE_JPEG = { quality: 86 };
export const SMALLER_WEBP = { quality: 70, effort: 2 };
export const PLACEHOLDER_SIDE = 32;

async function placeholderOf(pixels: Pixels): Promise<string> {
  const { data, raw } = await toPixels(fitWithin(imageOf(pixels), PLACEHOLDER_SIDE).ensureAlpha());
  return Buffer.from(rgbaToThumbHash(raw.width, raw.height, data)).toString('base64');
}

function encode(pixels: Pixels, size: Size, format: Prints['format']): Promise<Buffer> {
  const image = format === 'jpeg' ? imageOf(pixels).removeAlpha() : imageOf(pixels);
  if (size !== 'full')
    return image.resize({ width: size, withoutEnlargement: true }).webp(SMALLER_WEBP).toBuffer();
  return (format === 'png' ? image.png({ adaptiveFiltering: true }) : image.jpeg(FULL_SIZE_JPEG)).toBuffer();
}

export async function print(pixels: Pixels): Promise<Prints> {
  const { width, height } = pixels.raw;
  const format = pixels.raw.channels === 4 && hasTransparency(pixels.data) ? 'png' : 'jpeg';
  const slowestFirst: Size[] = ['full', ...widthsOf(width).reverse()];
  const [files, placeholder] = await Promise.all([
    Promise.all(slowestFirst.map(async (size) => ({ size, bytes: await encode(pixels, size, format) }))),
    placeholderOf(pixels),
  ]);
  return { format, width, height, placeholder, files };
}
