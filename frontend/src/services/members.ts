import { membersApi, type Member } from '@porchlight/common/contracts/members';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from './api';
import type { DataKey } from './queries';

const membersKey = (groupId: string): DataKey => ['members', groupId];

export const useMembers = (groupId: string): UseQueryResult<Member[]> =>
  useQuery({
    queryKey: membersKey(groupId),
    queryFn: async () => (await call(membersApi.list, { params: { id: groupId } })).items,
  });
