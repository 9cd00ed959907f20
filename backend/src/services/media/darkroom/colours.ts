import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { imageOf, toPixels, type Pixels } from './imaging';

/** A HEIF colour box that names the Display P3 primaries (12) in place of carrying a profile. */
const DISPLAY_P3_BOX = Buffer.from('colrnclx\x00\x0C', 'latin1');
const HEIF_HEADER_BYTES = 64 * 1024;
const PNG_HEADER_BYTES = 33;

/** The profile that a HEIC or AVIF file only names, which sharp overlooks. */
export async function namedProfileOf(file: Buffer): Promise<Buffer | undefined> {
  if (!file.subarray(0, HEIF_HEADER_BYTES).includes(DISPLAY_P3_BOX)) return undefined;
  const dot: Pixels = { data: Buffer.alloc(3), raw: { width: 1, height: 1, channels: 3 } };
  const data = await imageOf(dot).withIccProfile('p3').png().toBuffer();
  return (await sharp(data).metadata()).icc;
}

function profileChunk(profile: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length - 'iCCP'.length);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  return chunk;
}

/** sharp takes a source profile only from inside a file, so the pixels pass through a PNG that has it. */
export async function convertToSrgb(pixels: Pixels, profile: Buffer): Promise<Pixels> {
  const png = await imageOf(pixels).png({ compressionLevel: 0 }).toBuffer();
  const data = Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    profileChunk(profile),
    png.subarray(PNG_HEADER_BYTES),
  ]);
  return toPixels(sharp(data, { failOn: 'error' }));
}
