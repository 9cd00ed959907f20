import { MINUTE } from '@porchlight/common/durations';
import axios from 'axios';
import type { Files } from '../files';

export const browserFiles: Files = {
  pick: (extensions) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: extensions.join(),
        hidden: true,
      });
      const finish = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null);
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      // Safari sends no events to an input outside the page.
      document.body.append(input);
      input.click();
    }),

  async save({ url, headers, fileName, onProgress, signal }) {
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

    const href = URL.createObjectURL(data);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
    return { status };
  },
};
