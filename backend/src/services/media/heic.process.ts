import decode from 'heic-decode';
import { answerParent } from '../childProcess';
import { fitWithin, toPixels, withImage } from './imaging';

// libheif applies the container's rotation, and the EXIF one only repeats it.
answerParent(async ({ file, page }: { file: Buffer; page: number }) => {
  const primary = (await decode.all({ buffer: file }))[page];
  if (!primary) throw new Error('The file has no primary image.');
  const { data, width, height } = await primary.decode();
  return withImage({ data, raw: { width, height, channels: 4 } }, (image) => toPixels(fitWithin(image)));
});
