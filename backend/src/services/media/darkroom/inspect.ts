import { mediaLimits } from '@porchlight/common/contracts/media';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../../refusal';

/** JPEG, PNG, GIF, WebP, then HEIC and AVIF. Nothing else reaches a decoder: sharp would also draw SVG. */
const photoSignature = /^(\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(he[iv][cx]|m[is]f1|avi[fs]))/s;

const MOST_DECODER_MEGABYTES = 660;

interface Inspection {
  header: Metadata;
  /** About how much memory its decoder will hold. */
  heldBytes: number;
}

export function refuseAsDamaged(): never {
  throw new Refusal(415, 'photoDamaged');
}

/** Plain JPEG and PNG stream through their decoders. The others are held whole. */
function heldBytesPerPixel({ format, isProgressive, chromaSubsampling, channels, depth }: Metadata): number {
  if (format === 'heif') return MOST_DECODER_MEGABYTES / mediaLimits.heicMegapixels;
  if (format === 'gif' || format === 'webp') return 5;
  if (!isProgressive) return 0;
  if (format === 'png') return depth === 'ushort' ? channels * 2 : channels;
  return chromaSubsampling === '4:2:0' ? 3 : channels * 2;
}

/** Judges a file by its first bytes and its header, before any pixel is decoded. */
export async function inspectPhoto(data: Buffer): Promise<Inspection> {
  if (!photoSignature.test(data.toString('latin1', 0, 12))) throw new Refusal(415, 'notAPhoto');
  const header = await sharp(data, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(refuseAsDamaged);
  const megapixels = (header.width * header.height) / 1e6;
  const held = heldBytesPerPixel(header);
  const limit = Math.min(mediaLimits.megapixels, Math.round(MOST_DECODER_MEGABYTES / held));
  if (megapixels > limit) throw new Refusal(413, 'photoTooManyPixels', { limit });
  return { header, heldBytes: megapixels * held * 1e6 };
}
