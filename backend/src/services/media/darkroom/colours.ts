import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { imageOf, toPixels, type Pixels } from './imaging';

const PNG_HEADER_BYTES = 33;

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
