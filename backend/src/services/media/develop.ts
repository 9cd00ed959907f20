import pLimit from 'p-limit';
import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { decodePhoto } from './decode';
import { widthsOf, type Size } from './files';
import { fitWithin, toPixels, withImage, type Pixels } from './imaging';
import { inspectPhoto } from './inspect';

const FULL_SIZE_JPEG = { quality: 86 };
const SMALLER_WEBP = { quality: 70, effort: 2 };
const PLACEHOLDER_SIDE = 32;

const photosInMemory = pLimit(2);
const heavyDecodes = pLimit(1);

/** A photo as it is stored. */
export interface Prints {
  format: 'jpeg' | 'png';
  width: number;
  height: number;
  placeholder: string;
  files: { size: Size; bytes: Uint8Array }[];
}

/** Screenshots and decoded HEIC have an alpha channel that hides nothing. */
function hasTransparency({ data, raw }: Pixels): boolean {
  if (raw.channels !== 4) return false;
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] !== 255) return true;
  return false;
}

async function placeholderOf(image: Sharp): Promise<string> {
  const { data, raw } = await toPixels(fitWithin(image, PLACEHOLDER_SIDE).ensureAlpha());
  return Buffer.from(rgbaToThumbHash(raw.width, raw.height, data)).toString('base64');
}

function encode(image: Sharp, size: Size, format: Prints['format']): Promise<Buffer> {
  if (format === 'jpeg') image.removeAlpha();
  if (size !== 'full')
    return image.resize({ width: size, withoutEnlargement: true }).webp(SMALLER_WEBP).toBuffer();
  return (format === 'png' ? image.png({ adaptiveFiltering: true }) : image.jpeg(FULL_SIZE_JPEG)).toBuffer();
}

async function print(pixels: Pixels): Promise<Prints> {
  const { width, height } = pixels.raw;
  const format = hasTransparency(pixels) ? 'png' : 'jpeg';
  const slowestFirst: Size[] = ['full', ...widthsOf(width).reverse()];
  const [files, placeholder] = await Promise.all([
    Promise.all(
      slowestFirst.map(async (size) => ({
        size,
        bytes: await withImage(pixels, (image) => encode(image, size, format)),
      })),
    ),
    withImage(pixels, placeholderOf),
  ]);
  return { format, width, height, placeholder, files };
}

/** Turns an uploaded file into its stored sizes. The file is read only when its turn has come. */
export function developPhoto(read: () => Promise<Buffer>): Promise<Prints> {
  return photosInMemory(async () => {
    const file = await read();
    const inspection = await inspectPhoto(file);
    const decode = (): Promise<Pixels> => decodePhoto(file, inspection);
    return print(await (inspection.isHeavy ? heavyDecodes(decode) : decode()));
  });
}
