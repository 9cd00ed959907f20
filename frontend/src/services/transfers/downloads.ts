import { firstCharacters } from '@porchlight/common/contracts/fields';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import type { Download } from '../../device/files';
import { settle } from '../client/api';

type ApiDownload = Omit<Download, 'url' | 'headers'> & { path: string };

/** Within 255 bytes even when every character takes four. */
const MAX_STEM_LENGTH = 60;

/** Names come from users' titles, which may hold anything. */
function safeFileName(fileName: string): string {
  const dot = fileName.lastIndexOf('.');
  const stem = fileName.slice(0, dot).replace(/[\s\\/:*?"<>|%#.]+/g, ' ');
  return (firstCharacters(stem, MAX_STEM_LENGTH).trim() || 'Porchlight') + fileName.slice(dot);
}

/** Saves or shares a file from the API. A download that its signal stopped ends quietly. */
export function useSaveDownload(): (download: ApiDownload) => Promise<void> {
  const { files, serverUrl } = useDevice();
  const { token } = useSession();
  return async ({ path, ...download }) => {
    const { status, data } = await files.save({
      ...download,
      fileName: safeFileName(download.fileName),
      url: serverUrl + path,
      headers: { authorization: `Bearer ${token}` },
    });
    if (!download.signal?.aborted) settle(status, data, token);
  };
}
