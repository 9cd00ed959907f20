import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Download, Files, ServerAnswer } from '../files';
import { deleteIfThere, downloadsFolder, statusOfDownload } from './fileSystem';

/** Each download has a folder of its own. These are still in use. */
const running = new Set<string>();

const sharedFolder = (): Directory => new Directory(downloadsFolder(), 'shared');

function deleteAllBut(folder: Directory, kept: Set<string>): void {
  for (const entry of folder.exists ? folder.list() : []) if (!kept.has(entry.name)) entry.delete();
}

export function deleteFinishedDownloads(): void {
  const shared = sharedFolder();
  deleteAllBut(downloadsFolder(), new Set([shared.name]));
  deleteAllBut(shared, running);
}

async function downloadAndShare(
  { url, headers, fileName, mimeType, onProgress, signal }: Download,
  folder: Directory,
): Promise<ServerAnswer> {
  // The library leaves [, ] and ^ as they are, and Android refuses such an address.
  const file = new File(`${folder.uri}/${encodeURIComponent(fileName)}`);
  // Made first, so that a fault of the phone's is not taken for a lost connection.
  file.create();
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(bytesWritten, totalBytes > 0 ? totalBytes : undefined),
    });
  } catch (error) {
    deleteIfThere(folder);
    return { status: statusOfDownload(error) };
  }
  await shareAsync(file.uri, { mimeType });
  return { status: 200 };
}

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

  async save(download) {
    // Another app may still read a file after the share sheet closes, so it stays until the next one.
    const shared = sharedFolder();
    deleteAllBut(shared, running);
    const folder = new Directory(shared, randomUUID());
    folder.create({ intermediates: true });
    running.add(folder.name);
    return downloadAndShare(download, folder).finally(() => running.delete(folder.name));
  },
};
