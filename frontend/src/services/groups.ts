import {
  groupsApi,
  type Group,
  type GroupChanges,
  type GroupSummary,
  type InvitePreview,
  type NewGroup,
} from '@porchlight/common/contracts/groups';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call } from './api';
import { refresh, type DataKey } from './queries';

const groupsKey: DataKey = ['groups', null];
const groupKey = (id: string): DataKey => ['groups', id];

async function fetchAllGroups(cursor?: string): Promise<GroupSummary[]> {
  const { items, nextCursor } = await call(groupsApi.list, { query: { cursor } });
  return nextCursor ? [...items, ...(await fetchAllGroups(nextCursor))] : items;
}

export const useGroups = (): UseQueryResult<GroupSummary[]> =>
  useQuery({ queryKey: groupsKey, queryFn: () => fetchAllGroups() });

/** Opens at once from the list's copy. */
export function useGroup(id: string): UseQueryResult<Group> {
  const client = useQueryClient();
  return useQuery({
    queryKey: groupKey(id),
    queryFn: () => call(groupsApi.get, { params: { id } }),
    placeholderData: () => client.getQueryData<GroupSummary[]>(groupsKey)?.find((group) => group.id === id),
  });
}

/** A write that settles once my groups and their members show it. */
export function useGroupWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useMutation({ mutationFn: write, onSuccess: () => refresh(client, ['groups', 'members']) });
}

export const useCreateGroup = (): UseMutationResult<Group, Error, NewGroup> =>
  useGroupWrite((body) => call(groupsApi.create, { body }));

export const useUpdateGroup = (id: string): UseMutationResult<Group, Error, GroupChanges> =>
  useGroupWrite((body) => call(groupsApi.update, { params: { id }, body }));

export const useDeleteGroup = (id: string): UseMutationResult<void, Error, void> =>
  useGroupWrite<void>(() => call(groupsApi.delete, { params: { id } }));

export const useResetInvite = (id: string): UseMutationResult<Group, Error, void> =>
  useGroupWrite(() => call(groupsApi.resetInvite, { params: { id } }));

export const useJoinGroup = (): UseMutationResult<Group, Error, string> =>
  useGroupWrite((inviteCode) => call(groupsApi.join, { body: { inviteCode } }));

/** A mutation, so that it is never repeated unasked: each miss counts against the limit on guesses. */
export const useLookUpInvite = (): UseMutationResult<InvitePreview, Error, string> =>
  useMutation({ mutationFn: (inviteCode) => call(groupsApi.previewInvite, { body: { inviteCode } }) });
