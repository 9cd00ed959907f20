import { deletedGroupsApi, type DeletedGroup } from '@porchlight/common/contracts/deletedGroups';
import {
  groupsApi,
  type Group,
  type GroupChanges,
  type GroupSummary,
  type InvitePreview,
  type NewGroup,
} from '@porchlight/common/contracts/groups';
import { membersApi, type Member } from '@porchlight/common/contracts/members';
import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { dayOf } from '../utils/dates';
import { serverNow } from '../utils/serverClock';
import { call } from './client/api';
import { fetchAllPages, refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

export const groupsKey: DataKey = ['groups', null, 'list'];
const groupKey = (id: string): DataKey => ['groups', id];

export const useGroups = (): UseQueryResult<GroupSummary[]> =>
  useQuery({
    queryKey: groupsKey,
    queryFn: () =>
      fetchAllPages((cursor) => call(groupsApi.list, { query: { cursor, today: dayOf(serverNow()) } })),
  });

/** Opens at once from the list's copy. */
export function useGroup(id: string): UseQueryResult<Group> {
  const client = useQueryClient();
  return useQuery({
    queryKey: groupKey(id),
    queryFn: () => call(groupsApi.get, { params: { id } }),
    placeholderData: () => client.getQueryData<GroupSummary[]>(groupsKey)?.find((group) => group.id === id),
  });
}

/** A write that settles once the groups and their members show it. */
export function useGroupWrite<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useWrite({ mutationFn, onSuccess: () => refresh(client, ['groups', 'members']) });
}

export const useCreateGroup = (): UseMutationResult<Group, Error, NewGroup> =>
  useGroupWrite((body) => call(groupsApi.create, { body }));

export const useUpdateGroup = (): UseMutationResult<Group, Error, GroupChanges & { id: string }> =>
  useGroupWrite(({ id, ...body }) => call(groupsApi.update, { params: { id }, body }));

export const useDeleteGroup = (id: string): UseMutationResult<void, Error, void> =>
  useGroupWrite<void>(() => call(groupsApi.delete, { params: { id } }));

export const useResetInvite = (id: string): UseMutationResult<Group, Error, void> =>
  useGroupWrite(() => call(groupsApi.resetInvite, { params: { id } }));

export const useJoinGroup = (): UseMutationResult<Group, Error, string> =>
  useGroupWrite((inviteCode) => call(groupsApi.join, { body: { inviteCode } }));

/** A mutation, so that it is never repeated unasked: each miss counts against the limit on guesses. */
export const useLookUpInvite = (): UseMutationResult<InvitePreview, Error, string> =>
  useWrite({ mutationFn: (inviteCode) => call(groupsApi.previewInvite, { body: { inviteCode } }) });

const membersKey = (groupId: string): DataKey => ['members', groupId];

export const useMembers = (groupId: string): UseQueryResult<Member[]> =>
  useQuery({
    queryKey: membersKey(groupId),
    queryFn: async () => (await call(membersApi.list, { params: { id: groupId } })).items,
  });

/** With my own id, it leaves the group. */
export const useRemoveMember = (id: string): UseMutationResult<void, Error, string> =>
  useGroupWrite<void, string>((userId) => call(membersApi.remove, { params: { id, userId } }));

export const useMakeOwner = (id: string): UseMutationResult<Group, Error, string> =>
  useGroupWrite((userId) => call(membersApi.makeOwner, { params: { id }, body: { userId } }));

const deletedGroupsKey: DataKey = ['groups', null, 'deleted'];

export const useDeletedGroups = (): UseQueryResult<DeletedGroup[]> =>
  useQuery({
    queryKey: deletedGroupsKey,
    queryFn: () => fetchAllPages((cursor) => call(deletedGroupsApi.list, { query: { cursor } })),
  });

export const useRestoreGroup = (): UseMutationResult<Group, Error, string> =>
  useGroupWrite((id) => call(deletedGroupsApi.restore, { params: { id } }));

export const useEraseGroup = (): UseMutationResult<void, Error, string> =>
  useGroupWrite<void, string>((id) => call(deletedGroupsApi.erase, { params: { id } }));

/** Tells a deleted group from one that I am no longer in. Without an answer, the latter is true of both. */
export const wasGroupDeleted = (id: string): Promise<boolean> =>
  call(deletedGroupsApi.status, { params: { id } }).then(
    ({ deleted }) => deleted,
    () => false,
  );
