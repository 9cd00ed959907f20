import { MINUTE } from '@porchlight/common/durations';
import { ChildProcessGaveUp, runInChildProcess } from '../childProcess';
import { convertToSrgb, namedProfileOf } from './colours';
import { fitWithin, toPixels, withImage, type Pixels } from './imaging';
import { refuseAsDamaged, type Inspection } from './inspect';

async function decodeHeic(file: Buffer, page = 0): Promise<Pixels> {
  const job = { beside: import.meta.url, name: 'heic', timeout: 2 * MINUTE, heapMegabytes: 256 };
  try {
    return await runInChildProcess<Pixels>(job, { file, page });
  } catch (error) {
    if (error instanceof ChildProcessGaveUp) refuseAsDamaged();
    throw error;
  }
}

// Phones write JPEGs that decoders warn about and draw well, so a warning is no reason to refuse.
const decodeWithSharp = (data: Buffer): Promise<Pixels> =>
  withImage({ data, autoOrient: true, failOn: 'error' }, (image) =>
    toPixels(fitWithin(image)).catch(refuseAsDamaged),
  );

/** Gives the full size as upright sRGB pixels. Nothing else of the file goes any further. */
export async function decodePhoto(file: Buffer, { header, isHeic }: Inspection): Promise<Pixels> {
  const pixels = await (isHeic ? decodeHeic(file, header.pagePrimary) : decodeWithSharp(file));
  const isConverted = header.format !== 'heif' || (header.hasProfile && !isHeic);
  const profile = isConverted ? undefined : (header.icc ?? (await namedProfileOf(file)));
  return profile ? convertToSrgb(pixels, profile) : pixels;
}
