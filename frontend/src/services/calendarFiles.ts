import {
  CALENDAR_TYPE,
  calendarFilesApi,
  importLimits,
  MAX_IMPORT_BYTES,
  subscriptionApi,
  ZIP_TYPE,
  type CalendarImport,
  type ImportReport,
} from '@porchlight/common/contracts/calendarFiles';
import type { Reply } from '@porchlight/common/contracts/endpoint';
import { exportsApi } from '@porchlight/common/contracts/exports';
import { MINUTE } from '@porchlight/common/durations';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PickedFile } from '../device/files';
import { deviceZone } from '../utils/dates';
import { AppError } from '../utils/errors';
import { call } from './client/api';
import { allItems, byCursor, refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';
import { useSaveDownload } from './transfers/downloads';

const importsKey: DataKey = ['calendar', null, 'imports'];
const subscriptionKey: DataKey = ['calendar', null, 'subscription'];

/** Enough to send the largest file over a weak connection. */
const IMPORT_TIMEOUT = 10 * MINUTE;

function useCalendarMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useWrite({ mutationFn, onSuccess: () => void refresh(client, ['calendar']) });
}

async function sendFile({ name, size, read }: PickedFile): Promise<ImportReport> {
  if (size > MAX_IMPORT_BYTES) throw new AppError('calendarTooLarge', 413, { limit: importLimits.megabytes });
  const type = /\.zip$/i.test(name) ? ZIP_TYPE : CALENDAR_TYPE;
  return call(
    calendarFilesApi.import,
    { query: { zone: deviceZone(), name: name.replace(/\.\w+$/, '') } },
    { data: await read(), headers: { 'content-type': type }, timeout: IMPORT_TIMEOUT },
  );
}

export const useImportCalendar = (): UseMutationResult<ImportReport, Error, PickedFile> =>
  useCalendarMutation(sendFile);

export function useExportCalendar(): UseMutationResult<{ fitsOneFile: boolean }, Error, void> {
  const save = useSaveDownload();
  return useWrite({
    async mutationFn() {
      const size = await call(exportsApi.calendarSize, undefined, { timeout: MINUTE });
      await save(
        size.fitsOneFile
          ? { path: calendarFilesApi.export.path, fileName: 'Porchlight.ics', mimeType: CALENDAR_TYPE }
          : { path: exportsApi.calendar.path, fileName: 'Porchlight.zip', mimeType: 'application/zip' },
      );
      return size;
    },
  });
}

export const useImports = (): UseInfiniteQueryResult<CalendarImport[]> =>
  useInfiniteQuery({
    queryKey: importsKey,
    queryFn: ({ pageParam }) => call(calendarFilesApi.imports, { query: { cursor: pageParam } }),
    select: allItems<CalendarImport>,
    ...byCursor,
  });

export const useRemoveImport = (): UseMutationResult<undefined, Error, string> =>
  useCalendarMutation((id: string) => call(calendarFilesApi.removeImport, { params: { id } }));

type Subscription = Reply<typeof subscriptionApi.get>;

export const useSubscription = (): UseQueryResult<Subscription> =>
  useQuery({ queryKey: subscriptionKey, queryFn: () => call(subscriptionApi.get) });

/** Turning it on gives a new address, which is never stored on the device. */
export function useSwitchSubscription(): UseMutationResult<string | undefined, Error, boolean> {
  const client = useQueryClient();
  return useWrite({
    async mutationFn(on) {
      const made = await (on ? call(subscriptionApi.create) : call(subscriptionApi.revoke));
      client.setQueryData<Subscription>(subscriptionKey, (old) =>
        made ? { ...old, createdAt: made.createdAt } : { createdAt: null },
      );
      return made?.url;
    },
  });
}

export function useIncludePersonal(): UseMutationResult<void, Error, boolean> {
  const client = useQueryClient();
  return useWrite<void, boolean>({
    mutationFn: (includesPersonal) => call(subscriptionApi.update, { body: { includesPersonal } }),
    onSuccess: () => client.invalidateQueries({ queryKey: subscriptionKey }),
  });
}
