import { meApi, type User, type UserChanges } from '@porchlight/common/contracts/me';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call } from './api';
import type { DataKey } from './queries';

export const meKey: DataKey = ['me', null];

export const useMe = (): UseQueryResult<User> =>
  useQuery({ queryKey: meKey, queryFn: () => call(meApi.get) });

export function useUpdateMe(): UseMutationResult<User, Error, UserChanges> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => call(meApi.update, { body }),
    onSuccess: (user) => client.setQueryData(meKey, user),
  });
}
