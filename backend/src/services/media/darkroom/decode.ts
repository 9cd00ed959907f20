import sharp, { type Metadata } from 'sharp';
import { convertToSrgb, namedProfileOf } from './colours';
import { fitWithin, imageOf, toPixels, type Pixels } from './imaging';
import { refuseAsDamaged } from './inspect';

/** libheif applies the container's rotation, and the EXIF one only repeats it. */
async function decodeHeic(file: Buffer, page = 0): Promise<Pixels> {
  const { default: heic } = await import('heic-decode');
  const primary = (await heic.all({ buffer: file }))[page] ?? refuseAsDamaged();
  const { data, width, height } = await primary.decode();
  return toPixels(fitWithin(imageOf({ data, raw: { width, height, channels: 4 } })));
}

// Phones write JPEGs that decoders warn about and draw well, so a warning is no reason to refuse.
const decodeWithSharp = (file: Buffer): Promise<Pixels> =>
  toPixels(fitWithin(sharp(file, { autoOrient: true, failOn: 'error' })));

/** Gives the full size as upright sRGB pixels. Nothing else of the file goes any further. */
export async function decodePhoto(file: Buffer, header: Metadata): Promise<Pixels> {
  const isHeic = header.compression === 'hevc';
  const decoding = isHeic ? decodeHeic(file, header.pagePrimary) : decodeWithSharp(file);
  const pixels = await decoding.catch(refuseAsDamaged);
  const isConverted = header.format !== 'heif' || (header.hasProfile && !isHeic);
  const profile = isConverted ? undefined : (header.icc ?? (await namedProfileOf(file)));
  return profile ? convertToSrgb(pixels, profile) : pixels;
}
