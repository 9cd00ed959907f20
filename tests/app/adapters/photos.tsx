import { useFeedback } from '@porchlight/frontend/src/components/feedback';
import { DeviceProvider } from '@porchlight/frontend/src/contexts/device';
import { SessionProvider } from '@porchlight/frontend/src/contexts/session';
import type { Device } from '@porchlight/frontend/src/device/Device';
import { phonePhotos } from '@porchlight/frontend/src/device/phone/phonePhotos';
import { useSavePhotos } from '@porchlight/frontend/src/features/photos/useSavePhotos';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image as ExpoImage } from 'expo-image';
import type { ReactNode } from 'react';
import { Image, Linking } from 'react-native';
import { mockPhotoNatives as natives } from '../support/native/photos';

const JPEG = '\xFF\xD8\xFF\xE0 camera';
const HEIC = '\0\0\0\x18ftypheic camera';
const png = (colourType: number, chunks = '') =>
  `${'\x89PNG'.padEnd(25, '\0')}${String.fromCharCode(colourType)}${chunks}IDAT`;
const request = { uri: 'http://127.0.0.1/media', headers: { authorization: 'Bearer token' } };

const nativeFiles = jest.requireActual('../../../node_modules/expo-file-system/src/ExpoFileSystem').default;
const getSize = jest.spyOn(Image, 'getSize') as jest.SpyInstance;
let lastFile = 0;

function write(content: string, file = new File(Paths.cache, `${(lastFile += 1)}.jpg`)) {
  file.write(Uint8Array.from(content, (character) => character.charCodeAt(0)));
  return file;
}

async function picked(content: string, shape: object | null = { width: 3024, height: 4032 }) {
  natives.launchPicker.mockResolvedValueOnce({ canceled: false, assets: [{ uri: write(content).uri }] });
  getSize.mockImplementation(async () => shape ?? Promise.reject(new Error('Failed to decode')));
  return (await phonePhotos.pick(20))[0]!;
}

beforeEach(() => {
  jest.clearAllMocks();
  natives.compress.mockImplementation(async () => write('\xFF\xD8\xFF').uri);
  jest.spyOn(ExpoImage, 'getCachePathAsync').mockResolvedValue(null);
});

test('the picker takes up to 20 untouched photos, and gives none when it is closed', async () => {
  expect(await phonePhotos.pick(20)).toEqual([]);
  expect(natives.launchPicker.mock.lastCall).toMatchObject([
    { mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit: 20, quality: 1 },
  ]);
});

test.each([JPEG, HEIC, png(2)])('a large opaque photo is shrunk to 2,560 px (%#)', async (content) => {
  const shrunk = await (await picked(content)).shrink();
  expect(natives.compress.mock.lastCall?.[1]).toMatchObject({
    compressionMethod: 'manual',
    maxWidth: 2560,
    maxHeight: 2560,
  });
  expect(shrunk?.bytes).toBe(3);
  shrunk?.release();
  expect(new File(shrunk!.uri).exists).toBe(false);
});

test.each([
  ['a small photo', JPEG, { width: 2560, height: 1000 }],
  ['a long screenshot', png(2), { width: 600, height: 8000 }],
  ['a PNG with alpha', png(6), undefined],
  ['a PNG with a transparent colour', png(3, 'tRNS'), undefined],
  ['a HEIC sticker', `${HEIC} urn:mpeg:hevc:2015:auxid:1`, undefined],
  ['a file that the phone cannot decode', HEIC, null],
])('%s goes up unchanged', async (_, content, shape) => {
  expect(await (await picked(content, shape)).shrink()).toBeUndefined();
  expect(natives.compress).not.toHaveBeenCalled();
});

test('an original that the compressor hands back is not taken for a throw-away copy', async () => {
  natives.compress.mockImplementation(async (uri) => uri);
  expect(await (await picked(JPEG)).shrink()).toBeUndefined();
});

test("the editor's page gets a small JPEG of a HEIC", async () => {
  expect(await (await picked(HEIC)).pageAddress()).toBe('data:image/jpeg;base64,/9j/');
});

test('previews and uploads decode one photo at a time, and go on after a failure', async () => {
  const photo = await picked(HEIC);
  const steps: string[] = [];
  natives.compress.mockImplementation(async () => {
    steps.push('start');
    await new Promise((resolve) => setTimeout(resolve));
    steps.push('end');
    throw new Error('Out of memory');
  });
  await Promise.all([photo.pageAddress(), photo.shrink()]);
  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

test('a panorama keeps its area, and a small picture is not enlarged for the editor', async () => {
  await (await picked(JPEG, { width: 12_000, height: 1000 })).shrink();
  await (await picked(HEIC, { width: 400, height: 300 })).pageAddress();
  expect(natives.compress.mock.calls.map(([, options]: any) => options.maxWidth)).toEqual([7680, 400]);
});

test("a kept copy outlives the picker's file, and is its user's alone", async () => {
  const photo = await picked(JPEG);
  for (const [userId, mediaId] of [
    ['mo', 'a'],
    ['mo', 'a'],
    ['mo', 'b'],
    ['ana', 'c'],
  ] as const)
    await photo.keep(userId, mediaId);
  photo.release();
  (await phonePhotos.findCopy('mo', 'a'))?.release();
  const sizes = async (userId: string) =>
    Promise.all(['a', 'b', 'c'].map(async (id) => (await phonePhotos.findCopy(userId, id))?.bytes));
  expect(await sizes('mo')).toEqual([JPEG.length, JPEG.length, undefined]);
  await phonePhotos.deleteCopies('mo', ['a', 'never kept']);
  expect(await sizes('mo')).toEqual([undefined, JPEG.length, undefined]);
  await phonePhotos.deleteCopies('mo');
  expect(await sizes('mo')).toEqual([undefined, undefined, undefined]);
  expect(await sizes('ana')).toEqual([undefined, undefined, JPEG.length]);
});

test('an upload is multipart, and tells a refusal from no answer', async () => {
  const start = jest.spyOn(nativeFiles.FileSystemUploadTask.prototype, 'start');
  const photo = await picked(JPEG);
  const onProgress = jest.fn();
  start.mockResolvedValueOnce({ status: 415, body: '{"error":{"code":"notAPhoto"}}' });
  expect(await photo.upload(request, { onProgress })).toEqual({
    status: 415,
    data: { error: { code: 'notAPhoto' } },
  });
  expect(start.mock.lastCall?.[2]).toMatchObject({
    uploadType: 1,
    fieldName: 'file',
    sessionType: 'foreground',
    headers: request.headers,
  });
  expect(onProgress).toHaveBeenLastCalledWith(1);
  start.mockResolvedValueOnce({ status: 413, body: '<html>' });
  expect(await photo.upload(request, {})).toEqual({ status: 413 });
  start.mockRejectedValueOnce(new Error('The network connection was lost.'));
  expect(await photo.upload(request, {})).toEqual({ status: 0 });
});

describe('saving', () => {
  const device = { serverUrl: 'http://127.0.0.1', photos: phonePhotos } as Device;
  const wrapper = ({ children }: { children: ReactNode }) => (
    <DeviceProvider value={device}>
      <SessionProvider initial={{ token: 'token', userId: 'mo' }}>{children}</SessionProvider>
    </DeviceProvider>
  );

  test('adds each photo to the library under its true extension, past one that has gone', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, to) => {
      if (url.endsWith('gone')) throw new Error('Unable to download a file: response has status: 404');
      return write(url.endsWith('ink') ? png(6) : JPEG, to as File);
    });
    const { result } = renderHook(useSavePhotos, { wrapper });
    await act(() => result.current.save(['lake', 'gone', 'ink']));
    expect(natives.requestAccess.mock.lastCall?.[0]).toBe(true);
    const saved = natives.createAsset.mock.calls.map(([uri]) => new File(uri));
    expect(saved.map(({ name, exists }) => [name, exists])).toEqual([
      ['Porchlight-lake.jpg', false],
      ['Porchlight-ink.png', false],
    ]);
    expect(useFeedback.getState().toast?.text).toMatch(/^Saved 2 of 3/);
  });

  test('with permission denied, a prompt opens the settings', async () => {
    natives.requestAccess.mockResolvedValueOnce({ granted: false });
    const saving = renderHook(useSavePhotos, { wrapper }).result.current.save(['lake']);
    await waitFor(() => expect(useFeedback.getState().question?.title).toBe('Photo access is off'));
    useFeedback.getState().question?.settle(true);
    await saving;
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(natives.createAsset).not.toHaveBeenCalled();
  });
});
