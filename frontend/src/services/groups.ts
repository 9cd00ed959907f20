import { groupsApi, type Group } from '@porchlight/common/contracts/groups';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from './api';
import type { DataKey } from './queries';

const groupKey = (id: string): DataKey => ['groups', id];

export const useGroup = (id: string): UseQueryResult<Group> =>
  useQuery({ queryKey: groupKey(id), queryFn: () => call(groupsApi.get, { params: { id } }) });
