import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-media-library';
import type { Photos } from '../photos';
import { PhoneImage } from './PhoneImage';
import { PhonePhoto } from './PhonePhoto';
import { copiesFolder, copyFile, deleteIfThere, downloadsFolder } from './photoFolders';
import { statusOfDownload } from './statusOfDownload';

export const phonePhotos: Photos = {
  async pick(most) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
      // Below 1, the picker re-encodes every photo and drops transparency.
      quality: 1,
    });
    return (assets ?? []).map(({ uri }) => new PhonePhoto(new File(uri)));
  },

  async download({ uri, headers }) {
    const folder = downloadsFolder();
    folder.create({ intermediates: true, idempotent: true });
    const file = new File(folder, `${randomUUID()}.photo`);
    const seenAt = await Image.getCachePathAsync(uri);
    try {
      await (seenAt
        ? new File(`file://${seenAt}`).copy(file)
        : File.downloadFileAsync(uri, file, { headers }));
      return { status: 200, data: new PhonePhoto(file) };
    } catch (error) {
      deleteIfThere(file);
      return { status: statusOfDownload(error) };
    }
  },

  askToSave: async () => (await requestPermissionsAsync(true, [])).granted,

  async findCopy(userId, mediaId) {
    const file = copyFile(userId, mediaId);
    return file.exists ? new PhonePhoto(file, true) : undefined;
  },

  async forgetCopies(userId, mediaIds) {
    const unwanted = mediaIds?.map((mediaId) => copyFile(userId, mediaId)) ?? [copiesFolder(userId)];
    for (const entry of unwanted) deleteIfThere(entry);
  },

  ServerImage: PhoneImage,

  // expo-image cannot evict one picture. Lasting ones come back from its disk cache.
  async forgetFleeting() {
    await Image.clearMemoryCache();
  },

  async forgetSeen() {
    deleteIfThere(downloadsFolder());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
