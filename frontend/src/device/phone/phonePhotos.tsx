import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-media-library';
import type { ReactNode } from 'react';
import type { Photos, ServerImageProps } from '../photos';
import { copiesFolder, copyFile, deleteIfThere, downloadsFolder, statusOfDownload } from './fileSystem';
import { deleteFinishedDownloads } from './phoneFiles';
import { PhonePhoto } from './PhonePhoto';

/** expo-image's own caches follow `cachePolicy`, whatever the server's headers say. */
const PhoneImage = (props: ServerImageProps): ReactNode => <Image {...props} />;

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

  async deleteCopies(userId, mediaIds) {
    const unwanted = mediaIds?.map((mediaId) => copyFile(userId, mediaId)) ?? [copiesFolder(userId)];
    for (const entry of unwanted) deleteIfThere(entry);
  },

  ServerImage: PhoneImage,

  // expo-image cannot evict one picture. Lasting ones come back from its disk cache.
  async clearMemoryCache() {
    await Image.clearMemoryCache();
  },

  async clearCache(options) {
    if (options?.keepsRunningExports) deleteFinishedDownloads();
    else deleteIfThere(downloadsFolder());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
