import type { PixelSize } from '@porchlight/common/rules/photoSize';
import sharp, { type Raw, type Sharp } from 'sharp';

export interface Pixels {
  data: Uint8Array;
  raw: Raw;
}

export const imageOf = ({ data, raw }: Pixels): Sharp => sharp(data, { raw });

export async function toPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

export const resizeTo = (image: Sharp, { width, height }: PixelSize): Sharp =>
  image.resize(width, height, { fit: 'fill' });
