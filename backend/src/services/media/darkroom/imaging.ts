import { mediaLimits } from '@porchlight/common/contracts/media';
import sharp, { type Raw, type Sharp } from 'sharp';

export interface Pixels {
  data: Uint8Array | Uint8ClampedArray;
  raw: Raw;
}

export const imageOf = ({ data, raw }: Pixels): Sharp => sharp(data, { raw });

export async function toPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

export const fitWithin = (image: Sharp, side: number = mediaLimits.longSide): Sharp =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
