import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { processImage } from '@porchlight/backend/services/media/processImage';
import { mediaApi, mediaLimits } from '@porchlight/common/contracts/media';
import sharp, { type Sharp } from 'sharp';
import { thumbHashToApproximateAspectRatio } from 'thumbhash';
import { describe, expect, test } from 'vitest';
import { tiledHeic } from '../support/heic';
import { makePhoto, photoForm, quarters, storedFiles, uploadPhoto } from '../support/photos';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const mo = await server.signUp('Mo');
const { id: groupId } = await mo.gather('Lake crew');
const query = { groupId, purpose: 'post' };

const fixture = (name: string) => readFile(new URL(`fixtures/${name}`, import.meta.url));

/** The quarters at 96 by 128, stored as an iPhone would: in Display P3, on their side, with a rotation in the container. */
const portraitHeic = await fixture('portrait.heic');

/** The HDR fixtures hold these sRGB colours as quarters, in ten bits of BT.2100 with white at 203 nits. */
const hdrColours = [220, 70, 40, 40, 170, 90, 40, 80, 210, 200, 200, 200];

const noise = (width: number, height: number) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });

const download = async (path: string) => Buffer.from(await (await mo.fetch(path)).arrayBuffer());

async function roundTrip(bytes: Buffer) {
  const stored = await uploadPhoto(mo, groupId, 'post', bytes);
  const path = `/media/${stored.id}`;
  return { ...stored, full: await download(path), small: await download(`${path}?width=100`) };
}

async function expectUprightQuarters(
  picture: Buffer,
  drawn = [255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0],
) {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const seen = [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].flatMap((x) => {
      const at = (Math.round(y * info.height) * info.width + Math.round(x * info.width)) * info.channels;
      return [...data.subarray(at, at + 3)];
    }),
  );
  expect(seen.map((value, index) => (Math.abs(value - drawn[index]!) < 30 ? drawn[index] : value))).toEqual(
    drawn,
  );
}

describe('what phones make', () => {
  const asTheSensorSawIt: Record<number, (image: Sharp) => Sharp> = {
    1: (image) => image,
    2: (image) => image.flop(),
    3: (image) => image.rotate(180),
    4: (image) => image.flip(),
    5: (image) => image.flop().rotate(270),
    6: (image) => image.rotate(270),
    7: (image) => image.flop().rotate(90),
    8: (image) => image.rotate(90),
  };

  test.each([1, 2, 3, 4, 5, 6, 7, 8])('EXIF orientation %i comes out upright', async (orientation) => {
    const turned = asTheSensorSawIt[orientation]!(sharp(await quarters(120, 80).png().toBuffer()));
    const { full, small, width, height } = await roundTrip(
      await turned.withMetadata({ orientation }).jpeg().toBuffer(),
    );
    expect([width, height]).toEqual([120, 80]);
    expect(await sharp(full).metadata()).toMatchObject({ width, height, autoOrient: { width, height } });
    await expectUprightQuarters(full);
    await expectUprightQuarters(small);
  });

  test('a portrait HEIC is turned once, and keeps its colours', async () => {
    const { full, width, height } = await roundTrip(portraitHeic);
    expect([width, height]).toEqual([96, 128]);
    expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', width, height });
    await expectUprightQuarters(full);
  });

  test('a HEIC that only names Display P3, with no profile, keeps its colours too', async () => {
    const naming = Buffer.from(portraitHeic);
    naming.write('colrnclx\x00\x0C\x00\x0D\x00\x06\x80', naming.indexOf('colrprof'), 'latin1');
    await expectUprightQuarters((await roundTrip(naming)).full);
  });

  test.each(['pq.heic', 'hlg.heic', 'pq.avif'])(
    'HDR as %s is as bright and colourful as it was made',
    async (name) => {
      await expectUprightQuarters((await roundTrip(await fixture(name))).full, hdrColours);
    },
  );

  test.each([0, 1, 2, 3].flatMap((turns) => [false, true].map((mirror) => ({ turns, mirror }))))(
    'the tiles of a HEIC fall into place with %j',
    async ({ turns, mirror }) => {
      const heic = await fixture('pq.heic');
      const tile = (await roundTrip(heic)).full;
      const laid = await sharp(tile)
        .extend({ right: 172, bottom: 72, extendWith: 'repeat' })
        .png()
        .toBuffer();
      const turned = await sharp(laid)
        .rotate(-90 * turns)
        .toBuffer();
      const wanted = await sharp(turned).flop(mirror).raw().toBuffer();
      const { full } = await roundTrip(tiledHeic(heic, 300, 200, { turns, mirror }));
      const seen = await sharp(full).raw().toBuffer();
      expect(
        seen.reduce((sum, value, at) => sum + Math.abs(value - wanted[at]), 0) / wanted.length,
      ).toBeLessThan(5);
    },
  );

  test('a tiled HEIC may have more pixels than one that is decoded whole', async () => {
    expect(await roundTrip(tiledHeic(await fixture('tile.heic'), 9600, 7200))).toMatchObject({
      width: 2560,
      height: 1920,
    });
  });

  test.each([{ progressive: false }, { progressive: true }])(
    'a JPEG with %j may lack its end marker or last bytes, but not a tenth',
    async (options) => {
      const grain = await noise(640, 480).ensureAlpha(0.08).png().toBuffer();
      const whole = await quarters(640, 480)
        .composite([{ input: grain }])
        .jpeg({ quality: 95, ...options })
        .toBuffer();
      for (const lost of [2, 200])
        await expectUprightQuarters((await roundTrip(whole.subarray(0, -lost))).full);
      await expect(roundTrip(whole.subarray(0, whole.length * 0.9))).rejects.toThrow(/cut short/);
    },
  );

  test('a long screenshot stays wide enough to read', async () => {
    const { id, width, height } = await roundTrip(await quarters(1080, 14_000).png().toBuffer());
    expect([width, height]).toEqual([615, 7982]);
    expect(await sharp(await download(`/media/${id}?width=1080`)).metadata()).toMatchObject({
      width,
      height,
    });
  });

  test.each<[string, (image: Sharp) => Sharp]>([
    ['a Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg({ quality: 100 })],
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['a 16-bit PNG', (image) => image.toColourspace('rgb16').png()],
    ['a screenshot with an unused alpha channel', (image) => image.ensureAlpha().png()],
    ['a WebP', (image) => image.webp()],
    ['an AVIF', (image) => image.avif({ effort: 0 })],
    ['a GIF', (image) => image.gif()],
  ])('%s becomes a JPEG in the same colours, whatever its name says', async (_, encode) => {
    const { full } = await roundTrip(await encode(quarters(120, 80)).toBuffer());
    expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', hasProfile: false });
    await expectUprightQuarters(full);
  });

  test.each(['srgb', 'b-w'])('black ink on a transparent %s PNG stays legible', async (space) => {
    const ink = sharp(Buffer.from([0, 0, 0, 255, 0, 0, 0, 0]), { raw: { width: 2, height: 1, channels: 4 } });
    const { full, small } = await roundTrip(
      await ink.resize(200, 100, { kernel: 'nearest' }).toColourspace(space).png().toBuffer(),
    );
    expect((await sharp(full).metadata()).format).toBe('png');
    for (const picture of [full, small]) {
      const alpha = await sharp(picture).extractChannel('alpha').raw().toBuffer();
      expect([alpha[0], alpha.at(-1)]).toEqual([255, 0]);
    }
  });

  test('no position, camera name or trailing video is stored or served', async () => {
    const tagged = await quarters(600, 400)
      .withExif({ IFD0: { Model: 'TELLTALE' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">TELLTALE</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    const before = await storedFiles(server);
    const { full, small } = await roundTrip(
      Buffer.concat([tagged, Buffer.from('\0\0\0\x18ftypmp42 TELLTALE')]),
    );
    const added = (await storedFiles(server)).filter((path) => !before.includes(path));
    expect(added).toHaveLength(4);
    for (const bytes of [full, small, ...(await Promise.all(added.map((path) => readFile(path))))])
      expect(bytes.toString('latin1')).not.toMatch(/TELLTALE|exif|ftyp/i);
  });

  test('a large photo is shrunk, and served at the width that is asked for', async () => {
    const { id, width, height, placeholder } = await roundTrip(await makePhoto(3200, 2400));
    expect([width, height]).toEqual([2560, 1920]);
    expect(thumbHashToApproximateAspectRatio(Buffer.from(placeholder, 'base64'))).toBeGreaterThan(1.2);
    const served = [];
    for (const wanted of [120, 342, 1050, 2000])
      served.push((await sharp(await download(`/media/${id}?width=${wanted}`)).metadata()).width);
    expect(served).toEqual([180, 480, 1080, 2560]);
  });

  test.each([
    [1, 1],
    [20_000, 2],
    [2, 20_000],
  ])('a picture of %i by %i is taken', async (width, height) => {
    const stored = await roundTrip(await makePhoto(width, height));
    expect(Math.max(stored.width, stored.height)).toBe(Math.min(Math.max(width, height), 16_383));
  });
});

test('one photo waits for a turn of each busy user, not for all that they sent', async () => {
  const picture = await makePhoto();
  const started: string[] = [];
  const send = (user: string) => processImage(user, async () => (started.push(user), picture));
  const crowd = ['a', 'b', 'c'].flatMap((user) => Array.from({ length: 10 }, () => send(user)));
  await Promise.all([...crowd, send('bystander')]);
  expect(started.indexOf('bystander')).toBeLessThanOrEqual(4 + 3);
});

describe('what is refused', () => {
  async function expectRefusal(bytes: Buffer, status: number, message: RegExp) {
    const before = await storedFiles(server);
    expect(await mo.attempt(mediaApi.upload, { query, body: photoForm(bytes) })).toMatchObject({
      status,
      body: { error: { message: expect.stringMatching(message) } },
    });
    expect(await storedFiles(server)).toEqual(before);
  }

  test.each(['', 'Dear diary', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    '%j is not a photo',
    (text) => expectRefusal(Buffer.from(text), 415, /isn't a photo/),
  );

  test.each(['jpeg', 'png', 'webp', 'avif', 'gif'] as const)(
    'a %s that is cut short says so',
    async (format) => {
      const whole = await noise(96, 96).toFormat(format).toBuffer();
      await expectRefusal(whole.subarray(0, whole.length * 0.7), 415, /cut short/);
    },
  );

  test('a HEIC that is cut short says so', () =>
    expectRefusal(portraitHeic.subarray(0, portraitHeic.indexOf('mdat') + 20), 415, /cut short/));

  test('too many pixels are refused from the header', async () => {
    const jpeg = await makePhoto();
    jpeg.writeUInt32BE((15_000 << 16) + 15_000, jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    await expectRefusal(jpeg, 413, /220 megapixels/);
    const heic = Buffer.from(portraitHeic);
    for (const offset of [8, 12]) heic.writeUInt32BE(8100, heic.indexOf('ispe') + offset);
    await expectRefusal(heic, 413, /64 megapixels/);
  });

  test('40 MB is taken, and a byte more is not', async () => {
    const padded = async (size: number) => Buffer.concat([await makePhoto()], size);
    expect((await roundTrip(await padded(mediaLimits.bytes))).width).toBe(160);
    await expectRefusal(await padded(mediaLimits.bytes + 1), 413, /40 MB/);
    await expectRefusal(await padded(mediaLimits.bytes + 1_000_000), 413, /40 MB/);
  });

  test.each([
    ['JSON', { file: 'x' }],
    ['an empty form', new FormData()],
    ['a form with no boundary', new Blob(['x'], { type: 'multipart/form-data' })],
    [
      'a form that breaks off',
      new Blob(['--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc'], {
        type: 'multipart/form-data; boundary=b',
      }),
    ],
  ])('%s in place of a file is bad input', async (_, body) => {
    expect((await mo.attempt(mediaApi.upload, { query, body })).status).toBe(400);
  });
});
