import {
  profilesApi,
  type NewProfile,
  type Profile,
  type ProfileFields,
} from '@porchlight/common/contracts/profiles';
import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { call } from './client/api';
import { refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

const profilesKey = (groupId: string): DataKey => ['profiles', groupId];

export const useProfiles = (groupId: string): UseQueryResult<Profile[]> =>
  useQuery({
    queryKey: profilesKey(groupId),
    queryFn: async () => (await call(profilesApi.list, { query: { groupId } })).items,
  });

function useProfileWrite<Result, Input>(
  groupId: string,
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useWrite({
    mutationFn,
    onSuccess: () => refresh(client, ['profiles', 'groups', 'members'], groupId),
  });
}

export const useCreateProfile = (
  groupId: string,
): UseMutationResult<Profile, Error, Omit<NewProfile, 'groupId'>> =>
  useProfileWrite(groupId, (fields) => call(profilesApi.create, { body: { ...fields, groupId } }));

export const useUpdateProfile = (
  groupId: string,
): UseMutationResult<Profile, Error, Partial<ProfileFields> & { id: string }> =>
  useProfileWrite(groupId, ({ id, ...body }) => call(profilesApi.update, { params: { id }, body }));

export const useActivateProfile = (groupId: string): UseMutationResult<unknown, Error, string> =>
  useProfileWrite(groupId, (id) => call(profilesApi.activate, { params: { id } }));

export const useRetireProfile = (groupId: string): UseMutationResult<unknown, Error, string> =>
  useProfileWrite(groupId, (id) => call(profilesApi.retire, { params: { id } }));

export const useResetProfile = (groupId: string): UseMutationResult<unknown, Error, string> =>
  useProfileWrite(groupId, (id) => call(profilesApi.reset, { params: { id } }));
