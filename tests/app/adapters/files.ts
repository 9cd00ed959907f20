import { phoneFiles } from '@porchlight/frontend/src/device/phone/phoneFiles';
import { phonePhotos } from '@porchlight/frontend/src/device/phone/phonePhotos';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { mockDocumentNatives } from '../support/native/documents';

const { getDocumentAsync, shareAsync } = mockDocumentNatives;
const download = {
  url: 'https://porchlight.test/calendar/export',
  headers: { authorization: 'Bearer token' },
  fileName: 'Porchlight.ics',
  mimeType: 'text/calendar',
};
const fetching = jest.spyOn(File, 'downloadFileAsync');

beforeEach(() => void shareAsync.mockClear());

test('a picked file of any type gives its bytes, and cancelling gives nothing', async () => {
  expect(await phoneFiles.pick(['.ics'])).toBeNull();

  const file = new File(Paths.cache, 'picked');
  file.write(new Uint8Array([0xff, 0xfe, 0x42, 0]));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, name: 'Work.ics' }] });
  const picked = await phoneFiles.pick(['.ics']);

  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: true }),
  );
  expect(picked).toMatchObject({ name: 'Work.ics', size: 4 });
  expect([...new Uint8Array(await picked!.read())]).toEqual([0xff, 0xfe, 0x42, 0]);
  expect(file.exists).toBe(false);
});

test('a download carries the session, shows progress, reaches the share sheet and replaces the last one', async () => {
  const onProgress = jest.fn();
  expect(await phoneFiles.save({ ...download, onProgress })).toEqual({ status: 200 });

  expect(fetching).toHaveBeenLastCalledWith(
    download.url,
    expect.anything(),
    expect.objectContaining({ headers: download.headers }),
  );
  const [uri, options] = shareAsync.mock.calls[0];
  const shared = new File(uri);
  expect([shared.name, options]).toEqual(['Porchlight.ics', { mimeType: 'text/calendar' }]);
  expect(onProgress).toHaveBeenLastCalledWith(shared.size, shared.size);

  await phoneFiles.save({ ...download, fileName: 'Walk.ics' });
  expect(shared.exists).toBe(false);
});

test('a second download, or leaving a group, leaves a running export alone', async () => {
  for (const cache of ['clearMemoryCache', 'clearDiskCache'])
    jest.spyOn(Image, cache).mockResolvedValueOnce(true);
  let finish = () => {};
  fetching.mockImplementationOnce(async (_, to) => {
    (to as File).write('ten years');
    return new Promise((resolve) => (finish = () => resolve(to as File)));
  });
  const exporting = phoneFiles.save({ ...download, fileName: 'Blog.zip' });
  await phoneFiles.save(download);
  await phonePhotos.clearCache({ keepsRunningExports: true });
  finish();
  await exporting;
  expect(await new File(shareAsync.mock.lastCall![0]).text()).toBe('ten years');
});

test('a name with brackets makes an address that Android takes', async () => {
  await phoneFiles.save({ ...download, fileName: '[Flat 4B] ^_^.zip' });
  expect(shareAsync.mock.lastCall![0]).toMatch(/^file:\/\/\/([\w-]+\/)+%5BFlat%204B%5D%20%5E_%5E\.zip$/);
});

test('a file that the phone cannot make is not blamed on the connection', async () => {
  jest.spyOn(File.prototype, 'create').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(phoneFiles.save(download)).rejects.toThrow('No space left');
});

test.each([
  ['signing out', false],
  ['leaving a group', true],
])('the last export goes with the photos, on %s', async (_, keepsRunningExports) => {
  for (const cache of ['clearMemoryCache', 'clearDiskCache'])
    jest.spyOn(Image, cache).mockResolvedValueOnce(true);
  await phoneFiles.save(download);
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect(shared.exists).toBe(true);
  await phonePhotos.clearCache({ keepsRunningExports });
  expect(shared.exists).toBe(false);
});

test.each([
  ['response has status 404', 404],
  ['response has status: 401', 401],
  ['The Internet connection appears to be offline.', 0],
])('"%s" shares nothing and gives status %i', async (message, status) => {
  fetching.mockRejectedValueOnce(new Error(`Unable to download a file: ${message}`));
  expect(await phoneFiles.save(download)).toEqual({ status });
  expect(shareAsync).not.toHaveBeenCalled();
});
