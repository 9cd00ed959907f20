import { pathOf } from '@porchlight/common/contracts/endpoint';
import { exportsApi } from '@porchlight/common/contracts/exports';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { deviceZone } from '../utils/dates';
import { call } from './api';
import { useSaveDownload } from './downloads';

export interface ExportSource {
  path: string;
  measure(): Promise<{ bytes: number }>;
}

export const myDataExport: ExportSource = {
  path: exportsApi.mine.path,
  measure: () => call(exportsApi.mineSize),
};

export const blogExport = (id: string): ExportSource => ({
  path: `${pathOf(exportsApi.blog, { id })}?zone=${encodeURIComponent(deviceZone())}`,
  measure: () => call(exportsApi.blogSize, { params: { id } }),
});

interface Exporting {
  /** Set while it runs. */
  percent?: number;
  error: unknown;
  start(): void;
  cancel(): void;
}

export function useExport({ path, measure }: ExportSource, fileName: string, onSaved: () => void): Exporting {
  const save = useSaveDownload();
  const running = useRef<AbortController>(undefined);
  const [percent, setPercent] = useState(0);
  useEffect(() => () => running.current?.abort(), []);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { signal } = (running.current = new AbortController());
      setPercent(0);
      const { bytes } = await measure();
      // The size is an estimate, so the bar waits short of the end.
      const onProgress = (received: number): void =>
        setPercent(Math.min(99, Math.floor((100 * received) / bytes)));
      await save({ path, fileName, mimeType: 'application/zip', signal, onProgress });
      if (!signal.aborted) onSaved();
    },
  });
  return {
    percent: isPending ? percent : undefined,
    error,
    start: mutate,
    cancel: () => running.current?.abort(),
  };
}
