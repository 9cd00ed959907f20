import { meApi, type DeviceReport, type User, type UserChanges } from '@porchlight/common/contracts/me';
import {
  useMutationState,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call } from './client/api';
import type { DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

const meKey: DataKey = ['me', null];

export const useMe = (): UseQueryResult<User> =>
  useQuery({ queryKey: meKey, queryFn: () => call(meApi.get) });

export function useUpdateMe(): UseMutationResult<User, Error, UserChanges> {
  const client = useQueryClient();
  return useWrite({
    mutationKey: meKey,
    // Quick changes reach the server in the order that they were made.
    scope: { id: 'me' },
    mutationFn: (body) => call(meApi.update, { body }),
    async onSuccess(user) {
      await client.cancelQueries({ queryKey: meKey, exact: true });
      client.setQueryData(meKey, user);
    },
  });
}

/** Me with the changes that are still on their way, so that a setting answers at once and a failure undoes it. */
export function useMeAsChanged(): User | undefined {
  const me = useMe().data;
  const unsaved = useMutationState({
    filters: { mutationKey: meKey, status: 'pending' },
    select: ({ state }) => state.variables as UserChanges,
  });
  return me && unsaved.reduce<User>((user, changes) => ({ ...user, ...changes }), me);
}

export const useDeleteMe = (
  onDeleted: () => Promise<void>,
): UseMutationResult<User, Error, 'keep' | 'delete'> =>
  useWrite({ mutationFn: (posts) => call(meApi.delete, { query: { posts } }), onSuccess: onDeleted });

/** A report that fails is made again when the app next opens or reconnects. */
export const reportDevice = (body: DeviceReport): Promise<undefined> =>
  call(meApi.reportDevice, { body }).catch(() => undefined);
