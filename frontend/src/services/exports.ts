import { pathOf } from '@porchlight/common/contracts/endpoint';
import { exportsApi } from '@porchlight/common/contracts/exports';
import { useEffect } from 'react';
import { create } from 'zustand';
import { deviceZone } from '../utils/dates';
import { call } from './client/api';
import { useSaveDownload } from './transfers/downloads';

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

interface ExportState {
  running?: { percent: number; controller: AbortController };
  error?: unknown;
}

/** By path, and outside any screen, so that a long export goes on while the user does other things. */
const useExports = create<Record<string, ExportState>>(() => ({}));

/** `start` rejects on a failure. The device tells the user where the file went. */
export function useExport(
  { path, measure }: ExportSource,
  fileName: string,
): ExportState & { start(): Promise<void> } {
  const save = useSaveDownload();
  const report = (state: ExportState): void => useExports.setState({ [path]: state });

  async function start(): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    // The size is an estimate, so the bar waits short of the end.
    const show = (share: number): void => {
      if (!signal.aborted)
        report({ running: { controller, percent: Math.min(99, Math.floor(share * 100)) } });
    };
    show(0);
    try {
      const { bytes } = await measure();
      await save({
        path,
        fileName,
        mimeType: 'application/zip',
        signal,
        onProgress: (got) => show(got / bytes),
      });
      report({});
    } catch (error) {
      report({ error });
      throw error;
    } finally {
      // Silences any progress that is reported late.
      controller.abort();
    }
  }

  return { ...useExports((all) => all[path]), start };
}

function clearExports(): void {
  for (const { running } of Object.values(useExports.getState())) running?.controller.abort();
  useExports.setState({}, true);
}

export function useExportsEndWithSession(): void {
  useEffect(() => clearExports, []);
}
