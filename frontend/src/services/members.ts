import type { Group } from '@porchlight/common/contracts/groups';
import { membersApi, type Member } from '@porchlight/common/contracts/members';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { call } from './api';
import { useGroupWrite } from './groups';
import type { DataKey } from './queries';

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
