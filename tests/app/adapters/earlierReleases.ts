import { phonePhotos } from '@porchlight/frontend/src/device/phone/phonePhotos';
import { Directory, File, Paths } from 'expo-file-system';
import { releases } from '../../support/releases';

// Phones read drafts and the outbox with the same code as browsers, whose tests open those.
test.each(releases)(
  "a phone finds the draft's photo that release $version kept",
  async ({ device, people }) => {
    const { mediaId, onPhones, base64 } = device.photo;
    new Directory(Paths.document, Paths.dirname(onPhones)).create({ intermediates: true });
    new File(Paths.document, onPhones).write(new Uint8Array(Buffer.from(base64, 'base64')));

    const copy = await phonePhotos.findCopy(people.Mo.id, mediaId);
    expect(Buffer.from(await new File(copy!.uri).bytes()).toString('base64')).toBe(base64);
  },
);
