import { storedSizeOf } from '@porchlight/common/rules/photoSize';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { convertToSrgb } from './colours';
import { decodeHeic } from './heic';
import { resizeTo, toPixels, type Pixels } from './imaging';
import { refuseAsDamaged, type Inspection } from './inspect';
import { isHdr, isWideGamut, toneMap, type ColourCodes } from './toneMapping';
import { completeJpeg } from './truncatedJpeg';

// Phones write JPEGs that decoders warn about and draw well, so a warning is no reason to refuse.
const shrunk = (file: Buffer, header: Metadata, ignoreIcc = false): Sharp =>
  resizeTo(sharp(file, { autoOrient: true, failOn: 'error', ignoreIcc }), storedSizeOf(header.autoOrient));

async function decodeHdrAvif(file: Buffer, header: Metadata, codes: ColourCodes): Promise<Pixels> {
  const { data, info } = await shrunk(file, header, true)
    .toColourspace('rgb16')
    .raw({ depth: 'ushort' })
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const samples = new Uint16Array(data.buffer, data.byteOffset, data.length / 2);
  return toneMap(
    { data: samples, stride: width * channels, bits: 16, raw: { width, height, channels } },
    codes,
  );
}

async function decodeHeif(file: Buffer, { header, tiling, colourCodes: codes }: Inspection): Promise<Pixels> {
  const isHeic = header.compression === 'hevc';
  if (codes && isHdr(codes))
    return isHeic ? decodeHeic(file, tiling, codes) : decodeHdrAvif(file, header, codes);
  const pixels = await (isHeic ? decodeHeic(file, tiling) : toPixels(shrunk(file, header)));
  if (header.icc) return isHeic ? convertToSrgb(pixels, header.icc) : pixels;
  const stride = pixels.raw.width * pixels.raw.channels;
  return codes && isWideGamut(codes) ? toneMap({ ...pixels, stride, bits: 8 }, codes) : pixels;
}

async function decode(file: Buffer, inspection: Inspection): Promise<Pixels> {
  const { header } = inspection;
  if (header.format === 'heif') return decodeHeif(file, inspection);
  const decoding = toPixels(shrunk(file, header));
  if (header.format !== 'jpeg') return decoding;
  return decoding.catch(async () => toPixels(shrunk(await completeJpeg(file, header), header)));
}

/** Gives the full size as upright sRGB pixels. Nothing else of the file goes any further. */
export const decodePhoto = (file: Buffer, inspection: Inspection): Promise<Pixels> =>
  decode(file, inspection).catch(refuseAsDamaged);
