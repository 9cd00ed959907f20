import { mediaLimits } from '@porchlight/common/contracts/media';
import { storedSizeOf } from '@porchlight/common/rules/photoSize';
import sharp, { type Metadata } from 'sharp';
import { HttpError } from '../../../lib/errors';
import { HeifFile, type Tiling } from './HeifFile';
import type { ColourCodes } from './toneMapping';

/** JPEG, PNG, GIF, WebP, then HEIC and AVIF. Nothing else reaches a decoder: sharp would also draw SVG. */
const photoSignature = /^(\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(he[iv][cx]|m[is]f1|avi[fs]))/s;

const MAX_DECODER_MEGABYTES = 660;
/** Rows of tiles that are larger than this would save no memory. */
const MAX_STRIP_PIXELS = 20e6;

export interface Inspection {
  header: Metadata;
  colourCodes?: ColourCodes;
  /** For a HEIC that can be decoded tile by tile. */
  tiling?: Tiling;
  /** About how much memory its decoder will hold. */
  heldBytes: number;
}

export function refuseAsDamaged(): never {
  throw new HttpError(415, 'photoDamaged');
}

/** Plain JPEG and PNG stream through their decoders. The others are held whole. */
function heldBytesPerPixel({ format, isProgressive, chromaSubsampling, channels, depth }: Metadata): number {
  if (format === 'heif') return MAX_DECODER_MEGABYTES / mediaLimits.heicMegapixels;
  if (format === 'gif' || format === 'webp') return 5;
  if (!isProgressive) return 0;
  if (format === 'png') return depth === 'ushort' ? channels * 2 : channels;
  return chromaSubsampling === '4:2:0' ? 3 : channels * 2;
}

function inspectHeif(image: HeifFile, { compression }: Metadata): Pick<Inspection, 'colourCodes' | 'tiling'> {
  const tiling = compression === 'hevc' ? image.tiling() : undefined;
  const isTiled = tiling && tiling.columns * tiling.tileWidth * tiling.tileHeight <= MAX_STRIP_PIXELS;
  return { colourCodes: image.colourCodes(), tiling: isTiled ? tiling : undefined };
}

/** Judges a file by its first bytes and its header, before any pixel is decoded. */
export async function inspectPhoto(data: Buffer): Promise<Inspection> {
  const signature = data.toString('latin1', 0, 12);
  if (!photoSignature.test(signature)) throw new HttpError(415, 'notAPhoto');
  // sharp's own limits allow a HEIC too few tiles. HeifFile holds it to ours.
  const unlimited = signature.includes('ftyp');
  const header = await sharp(data, { limitInputPixels: false, failOn: 'error', unlimited })
    .metadata()
    .catch(refuseAsDamaged);
  const heif =
    header.format === 'heif'
      ? await HeifFile.read(data, (image) => inspectHeif(image, header)).catch(refuseAsDamaged)
      : {};
  const { width, height } = header;
  const held = heldBytesPerPixel(header);
  const limit = Math.min(
    mediaLimits.megapixels,
    heif.tiling ? Infinity : Math.round(MAX_DECODER_MEGABYTES / held),
  );
  if (width * height > limit * 1e6) throw new HttpError(413, 'photoTooManyPixels', { limit });
  const bytesPerPixel = header.format === 'heif' && header.depth === 'ushort' ? 2 * held : held;
  const heldBytes = heif.tiling
    ? width * heif.tiling.tileHeight * bytesPerPixel + 2 * storedSizeOf(header).width * height * 3
    : width * height * bytesPerPixel;
  return { header, ...heif, heldBytes };
}
