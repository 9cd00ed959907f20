import { mediaLimits } from '@porchlight/common/contracts/media';
import pLimit from 'p-limit';
import type { Raw, Sharp, SharpOptions } from 'sharp';

export interface Pixels {
  data: Uint8Array;
  raw: Raw;
}

/** sharp works on Node's four pool threads. One stays free, so that files are served meanwhile. */
const threads = pLimit(3);

/** Runs one piece of sharp's work on a file's bytes, or on pixels. */
export async function withImage<Result>(
  { data, ...options }: SharpOptions & { data: Uint8Array | Uint8ClampedArray },
  work: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  // Loaded on first use, which keeps an idle server small.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return threads(() => work(sharp(data, options)));
}

export async function toPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

export const fitWithin = (image: Sharp, side: number = mediaLimits.longSide): Sharp =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
