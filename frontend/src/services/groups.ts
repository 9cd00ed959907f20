import { groupsApi, type Group, type GroupSummary } from '@porchlight/common/contracts/groups';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from './api';
import type { DataKey } from './queries';

export const groupsKey: DataKey = ['groups', null];
const groupKey = (id: string): DataKey => ['groups', id];

async function fetchAllGroups(cursor?: string): Promise<GroupSummary[]> {
  const { items, nextCursor } = await call(groupsApi.list, { query: { cursor } });
  return nextCursor ? [...items, ...(await fetchAllGroups(nextCursor))] : items;
}

export const useGroups = (): UseQueryResult<GroupSummary[]> =>
  useQuery({ queryKey: groupsKey, queryFn: () => fetchAllGroups() });

export const useGroup = (id: string): UseQueryResult<Group> =>
  useQuery({ queryKey: groupKey(id), queryFn: () => call(groupsApi.get, { params: { id } }) });
