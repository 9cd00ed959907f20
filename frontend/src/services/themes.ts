import { themesApi, type NewTheme, type Theme, type ThemeFields } from '@porchlight/common/contracts/themes';
import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { call } from './client/api';
import { fetchAllPages, refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

const themesKey: DataKey = ['themes', null];

async function fetchMyThemes(): Promise<Theme[]> {
  const all = await fetchAllPages((cursor) => call(themesApi.list, { query: { cursor } }));
  return all.filter(({ ownerUserId }) => ownerUserId);
}

/** My custom themes, for the blog and for the app, oldest first. */
export const useMyThemes = (): UseQueryResult<Theme[]> =>
  useQuery({ queryKey: themesKey, queryFn: fetchMyThemes });

function useThemeWrite<Input>(
  mutationFn: (input: Input) => Promise<Theme>,
): UseMutationResult<Theme, Error, Input> {
  const client = useQueryClient();
  return useWrite({
    mutationFn,
    onSuccess: (saved) =>
      client.setQueryData<Theme[]>(themesKey, (mine = []) =>
        mine.some(({ id }) => id === saved.id)
          ? mine.map((theme) => (theme.id === saved.id ? saved : theme))
          : [...mine, saved],
      ),
  });
}

export const useCreateTheme = (): UseMutationResult<Theme, Error, NewTheme> =>
  useThemeWrite((body) => call(themesApi.create, { body }));

export const useUpdateTheme = (): UseMutationResult<Theme, Error, Partial<ThemeFields> & { id: string }> =>
  useThemeWrite(({ id, ...body }) => call(themesApi.update, { params: { id }, body }));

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
