import sharp, { type Metadata } from 'sharp';
import { refuseAsDamaged } from './inspect';

const END_MARKER = Buffer.from([0xff, 0xd9]);
const SCAN_MARKER = Buffer.from([0xff, 0xda]);

/** How much of a picture's foot may be lost. */
const MAX_LOST_SHARE = 0.02;
const BLOCK_SIDE = 16;
/** What the decoder draws where it has no data. */
const FILLER = 128;

const lacksData = (jpeg: Buffer, { height }: Metadata): Promise<boolean> =>
  sharp(jpeg, { failOn: 'warning' })
    .extract({ left: 0, top: height - 1, width: 1, height: 1 })
    .raw()
    .toBuffer()
    .then(
      () => false,
      (warning: Error) => /premature end|instead of RST/i.test(warning.message),
    );

async function hasDataNearFoot(jpeg: Buffer, { width, height, space }: Metadata): Promise<boolean> {
  const top = Math.max(0, height - 1 - Math.max(BLOCK_SIDE, Math.round(height * MAX_LOST_SHARE)));
  const left = Math.max(0, width - BLOCK_SIDE);
  const rowEnd = await sharp(jpeg, { failOn: 'error', ignoreIcc: true })
    .pipelineColourspace(space)
    .extract({ left, top, width: width - left, height: 1 })
    .toColourspace(space)
    .raw()
    .toBuffer();
  return rowEnd.some((value) => value !== FILLER);
}

/** A progressive JPEG is drawn several times over. One of its last scans brings the finest detail of brightness. */
function hasFinestScan(jpeg: Buffer): boolean {
  for (let at = jpeg.indexOf(SCAN_MARKER); at >= 0; at = jpeg.indexOf(SCAN_MARKER, at + 2)) {
    const [components, component = 0, , , lastCoefficient, bits = 0] = jpeg.subarray(at + 4, at + 10);
    if (components === 1 && component <= 1 && lastCoefficient === 63 && bits % 16 === 0) return true;
  }
  return false;
}

/** Gives a JPEG the end that it lacks, unless more than its last bytes are missing. */
export async function completeJpeg(file: Buffer, header: Metadata): Promise<Buffer> {
  const ended = Buffer.concat([file, END_MARKER]);
  // A last scan takes about two bits for each pixel at most, so these zeros stand in for what may be lost.
  const zeros = Buffer.alloc(Math.ceil((header.width * header.height * MAX_LOST_SHARE) / 4));
  const isNearlyWhole = header.isProgressive
    ? hasFinestScan(file) && !(await lacksData(Buffer.concat([file, zeros, END_MARKER]), header))
    : (await hasDataNearFoot(ended, header)) || !(await lacksData(ended, header));
  return isNearlyWhole ? ended : refuseAsDamaged();
}
