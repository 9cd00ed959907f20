import axios from 'axios';
import type { Files } from '../files';
import { chooseFiles } from './chooseFiles';
import { downloadFile } from './saveFiles';

export const browserFiles: Files = {
  async pick(extensions) {
    const [file] = await chooseFiles(extensions.join());
    return file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null;
  },

  async save({ url, headers, fileName, mimeType, onProgress, signal }) {
    // A Blob response is kept by the browser, on disk when large, and never in the page's memory.
    const response = await axios
      .get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        validateStatus: null,
        onDownloadProgress: ({ loaded, total }) => onProgress?.(loaded, total),
      })
      .catch(() => undefined);
    if (!response) return { status: 0 };
    const { status, data } = response;
    if (status >= 400)
      return { status, data: data.type.includes('json') ? JSON.parse(await data.text()) : undefined };

    downloadFile(new File([data], fileName, { type: mimeType }));
    return { status };
  },
};
