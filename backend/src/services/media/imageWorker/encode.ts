import { hasTransparency } from '@porchlight/common/rules/photoSize';
import { rgbaToThumbHash } from 'thumbhash';
import { widthsOf, type ImageVariants, type Size } from '../files';
import { imageOf, toPixels, type Pixels } from './imaging';

/** Optimising would save 3% of the bytes, in nearly three times as long. */
export const FULL_SIZE_JPEG = { quality: 86, optimiseCoding: false };
export const SMALLER_WEBP = { quality: 70, effort: 2 };
export const PLACEHOLDER_SIDE = 32;

async function placeholderOf(pixels: Pixels): Promise<string> {
  const { data, raw } = await toPixels(
    imageOf(pixels)
      .resize(PLACEHOLDER_SIDE, PLACEHOLDER_SIDE, { fit: 'inside', withoutEnlargement: true })
      .ensureAlpha(),
  );
  return Buffer.from(rgbaToThumbHash(raw.width, raw.height, data)).toString('base64');
}

async function encode(
  pixels: Pixels,
  size: Size,
  format: ImageVariants['format'],
): Promise<ImageVariants['files'][number]> {
  const image = format === 'jpeg' ? imageOf(pixels).removeAlpha() : imageOf(pixels);
  if (size !== 'full') image.resize({ width: size, withoutEnlargement: true }).webp(SMALLER_WEBP);
  else if (format === 'png') image.png({ adaptiveFiltering: true });
  else image.jpeg(FULL_SIZE_JPEG);
  return { size, bytes: await image.toBuffer() };
}

/** Reading the full size is the costly part of shrinking, so the widest is made first and the rest from it. */
async function smallerSizes(
  pixels: Pixels,
  format: ImageVariants['format'],
): Promise<Pick<ImageVariants, 'files' | 'placeholder'>> {
  const widths = widthsOf(pixels.raw.width).reverse();
  const widest = await toPixels(imageOf(pixels).resize({ width: widths[0], withoutEnlargement: true }));
  const [files, placeholder] = await Promise.all([
    Promise.all(widths.map((width) => encode(widest, width, format))),
    placeholderOf(widest),
  ]);
  return { files, placeholder };
}

export async function encodeVariants(pixels: Pixels): Promise<ImageVariants> {
  const { width, height } = pixels.raw;
  const format = pixels.raw.channels === 4 && hasTransparency(pixels.data) ? 'png' : 'jpeg';
  const [full, { files, placeholder }] = await Promise.all([
    encode(pixels, 'full', format),
    smallerSizes(pixels, format),
  ]);
  return { format, width, height, placeholder, files: [full, ...files] };
}
