import sharp, { type Metadata } from 'sharp';
import { convertToSrgb, namedProfileOf } from './colours';
import { decodeHeic } from './heic';
import { fitWithin, toPixels, type Pixels } from './imaging';
import { refuseAsDamaged } from './inspect';

// Phones write JPEGs that decoders warn about and draw well, so a warning is no reason to refuse.
const decodeWithSharp = (file: Buffer): Promise<Pixels> =>
  toPixels(fitWithin(sharp(file, { autoOrient: true, failOn: 'error' })));

/** Gives the full size as upright sRGB pixels. Nothing else of the file goes any further. */
export async function decodePhoto(file: Buffer, header: Metadata): Promise<Pixels> {
  const isHeic = header.compression === 'hevc';
  const decoding = isHeic ? decodeHeic(file) : decodeWithSharp(file);
  const pixels = await decoding.catch(refuseAsDamaged);
  const isConverted = header.format !== 'heif' || (header.hasProfile && !isHeic);
  const profile = isConverted ? undefined : (header.icc ?? (await namedProfileOf(file)));
  return profile ? convertToSrgb(pixels, profile) : pixels;
}
