import type { PhotoRequest, Photos } from '../photos';
import type { ServerAnswer } from '../serverAnswer';
import { BrowserImage } from './BrowserImage';
import { BrowserPhoto } from './BrowserPhoto';
import { chooseFiles } from './chooseFiles';
import { findBlob, forgetBlobs } from './keptBlobs';
import { handOverPhotos } from './saveFiles';
import { fetchOrRecall, forgetFleeting, forgetSeen } from './seenPhotos';

async function download(request: PhotoRequest): Promise<ServerAnswer> {
  const response = await fetchOrRecall(request, false);
  const data: unknown = response.ok ? new BrowserPhoto(await response.blob()) : await response.json();
  return { status: response.status, data };
}

export const browserPhotos: Photos = {
  // Not every system counts HEIC among its image types.
  pick: async (most) =>
    (await chooseFiles('image/*,.heic,.heif', most > 1)).map((file) => new BrowserPhoto(file)),
  download: (request) => download(request).catch(() => ({ status: 0 })),
  askToSave: async () => true,
  saveTogether: (photos, note) =>
    handOverPhotos(
      photos.map(({ file, name }) => (file as BrowserPhoto).toFile(name)),
      note,
    ),
  async findCopy(userId, mediaId) {
    // A browser that refuses storage has kept nothing.
    const blob = await findBlob(userId, mediaId).catch(() => undefined);
    return blob && new BrowserPhoto(blob);
  },
  forgetCopies: forgetBlobs,
  ServerImage: BrowserImage,
  forgetFleeting,
  forgetSeen,
};
