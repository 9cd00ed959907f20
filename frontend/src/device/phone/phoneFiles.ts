import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../files';
import { deleteIfThere, downloadsFolder } from './photoFolders';
import { statusOfDownload } from './statusOfDownload';

export const phoneFiles: Files = {
  async pick() {
    // No filter: mail apps and drives label the same file with different types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // The picker made this copy for us, and it may be private.
    const read = (): Promise<ArrayBuffer> => file.arrayBuffer().finally(() => file.delete());
    return { name: asset.name, size: asset.size ?? file.size, read };
  },

  async save({ url, headers, fileName, mimeType, onProgress, signal }) {
    // Another app may still read a file after the share sheet closes, so it stays until the next one.
    const folder = new Directory(downloadsFolder(), 'shared');
    deleteIfThere(folder);
    folder.create({ intermediates: true });
    const file = new File(folder, fileName);
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(bytesWritten, totalBytes > 0 ? totalBytes : undefined),
      });
    } catch (error) {
      return { status: statusOfDownload(error) };
    }
    await shareAsync(file.uri, { mimeType });
    return { status: 200 };
  },
};
