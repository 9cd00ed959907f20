import {
  themesApi,
  type Theme,
  type ThemeFields,
  type ThemeScope,
} from '@porchlight/common/contracts/themes';
import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { call } from './api';
import { fetchAllPages, refresh, type DataKey } from './queries';
import { isFirstTry, useWrite } from './useWrite';

const themesKey: DataKey = ['themes', null];

async function fetchMyThemes(): Promise<Theme[]> {
  const all = await fetchAllPages((cursor) => call(themesApi.list, { query: { cursor } }));
  return all.filter(({ ownerUserId }) => ownerUserId);
}

/** My custom themes, for the blog and for the app, oldest first. */
export const useMyThemes = (): UseQueryResult<Theme[]> =>
  useQuery({ queryKey: themesKey, queryFn: fetchMyThemes });

interface ThemeToSave {
  id: string;
  scope: ThemeScope;
  fields: ThemeFields;
  isNew: boolean;
}

async function saveTheme({ id, scope, fields, isNew }: ThemeToSave): Promise<Theme> {
  if (isNew) {
    const created = await call(themesApi.create, { body: { ...fields, id, scope } });
    if (!isFirstTry(created, fields)) return created;
  }
  return call(themesApi.update, { params: { id }, body: fields });
}

export function useSaveTheme(): UseMutationResult<Theme, Error, ThemeToSave> {
  const client = useQueryClient();
  return useWrite({
    mutationFn: saveTheme,
    onSuccess: (saved) =>
      client.setQueryData<Theme[]>(themesKey, (mine = []) =>
        mine.some(({ id }) => id === saved.id)
          ? mine.map((theme) => (theme.id === saved.id ? saved : theme))
          : [...mine, saved],
      ),
  });
}

export function useDeleteTheme(): UseMutationResult<undefined, Error, string> {
  const client = useQueryClient();
  return useWrite({
    mutationFn: (id) => call(themesApi.remove, { params: { id } }),
    onSuccess(_, deletedId) {
      client.setQueryData<Theme[]>(themesKey, (mine) => mine?.filter(({ id }) => id !== deletedId));
      void refresh(client, ['me']);
    },
  });
}
