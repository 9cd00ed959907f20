import { deletedGroupsApi, type DeletedGroup } from '@porchlight/common/contracts/deletedGroups';
import type { Group } from '@porchlight/common/contracts/groups';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { call } from './api';
import { useGroupWrite } from './groups';
import { fetchAllPages, type DataKey } from './queries';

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
