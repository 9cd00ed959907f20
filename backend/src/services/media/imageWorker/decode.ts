import { crc32, deflateSync } from 'node:zlib';
import { storedSizeOf } from '@porchlight/common/rules/photoSize';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { decodeHeic } from './heic';
import { imageOf, resizeTo, toPixels, type Pixels } from './imaging';
import { refuseAsDamaged, type Inspection } from './inspect';
import { isHdr, isWideGamut, toneMap, type ColourCodes } from './toneMapping';
import { completeJpeg } from './truncatedJpeg';

const PNG_HEADER_BYTES = 33;

function profileChunk(profile: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length - 'iCCP'.length);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  return chunk;
}

/** sharp takes a source profile only from inside a file, so the pixels pass through a PNG that has it. */
async function convertToSrgb(pixels: Pixels, profile: Buffer): Promise<Pixels> {
  const png = await imageOf(pixels).png({ compressionLevel: 0 }).toBuffer();
  const data = Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    profileChunk(profile),
    png.subarray(PNG_HEADER_BYTES),
  ]);
  return toPixels(sharp(data, { failOn: 'error' }));
}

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
