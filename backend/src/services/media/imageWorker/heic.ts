import { storedSizeOf } from '@porchlight/common/rules/photoSize';
import { HeifFile, type Tiling } from './HeifFile';
import { imageOf, resizeTo, toPixels, type Pixels } from './imaging';
import { toneMap, type ColourCodes, type Samples } from './toneMapping';

/** Beyond this, a whole picture would not fit in memory at more than 8 bits. */
const MAX_DEEP_PIXELS = 32e6;

/** sharp takes no padding between rows, so they are moved up where they lie. */
function packed({ data, stride, raw }: Samples): Pixels {
  const row = raw.width * raw.channels;
  for (let y = 1; y < raw.height; y++) data.copyWithin(y * row, y * stride, y * stride + row);
  return { data: new Uint8Array(data.buffer, data.byteOffset, raw.height * row), raw };
}

const pixelsOf = (samples: Samples, hdr: ColourCodes | undefined): Pixels =>
  hdr ? toneMap(samples, hdr) : packed(samples);

/** Copies the part of an RGB tile that lies within the strip. */
function paste(tile: Pixels, strip: Pixels, left: number, top: number): void {
  const [from, to] = [Math.max(0, -left), Math.min(tile.raw.width, strip.raw.width - left)];
  for (let y = Math.max(0, -top); y < Math.min(tile.raw.height, strip.raw.height - top); y++) {
    const row = tile.data.subarray((y * tile.raw.width + from) * 3, (y * tile.raw.width + to) * 3);
    strip.data.set(row, ((top + y) * strip.raw.width + left + from) * 3);
  }
}

/** Narrows each row of tiles as it is decoded. The height shrinks at the end, so that no seam shows. */
async function shrinkByTiles(image: HeifFile, tiling: Tiling, hdr: ColourCodes | undefined): Promise<Pixels> {
  const { columns, rows, tileWidth, tileHeight } = tiling;
  const { width, height } = image;
  const size = storedSizeOf(image);
  const deep = hdr !== undefined && image.bits > 8;
  const data = new Uint8Array(width * tileHeight * 3);
  const narrowed = new Uint8Array(size.width * height * 3);
  for (let row = 0; row < rows; row++) {
    const top = row * tileHeight - tiling.top;
    const [from, to] = [Math.max(0, top), Math.min(height, top + tileHeight)];
    const strip: Pixels = {
      data: data.subarray(0, width * (to - from) * 3),
      raw: { width, height: to - from, channels: 3 },
    };
    for (let column = 0; column < columns; column++)
      await image.decode({ tile: [column, row], deep }, (samples) =>
        paste(pixelsOf(samples, hdr), strip, column * tileWidth - tiling.left, top - from),
      );
    const narrow = await toPixels(resizeTo(imageOf(strip), { width: size.width, height: to - from }));
    narrowed.set(narrow.data, from * size.width * 3);
  }
  return toPixels(
    resizeTo(imageOf({ data: narrowed, raw: { width: size.width, height, channels: 3 } }), size),
  );
}

/** libheif applies the container's rotation, and the EXIF one only repeats it. HDR comes out as sRGB. */
export const decodeHeic = (file: Buffer, tiling: Tiling | undefined, hdr?: ColourCodes): Promise<Pixels> =>
  HeifFile.read(file, (image) => {
    if (tiling) return shrinkByTiles(image, tiling, hdr);
    const deep = hdr !== undefined && image.bits > 8 && image.width * image.height <= MAX_DEEP_PIXELS;
    return image.decode({ deep }, (samples) =>
      toPixels(resizeTo(imageOf(pixelsOf(samples, hdr)), storedSizeOf(image))),
    );
  });
