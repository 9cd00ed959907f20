import type { Topic } from '@porchlight/common/contracts/realtime';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { refresh } from './queries';

/** A write that settles once these topics show it, in one group or in all. */
export function useWrite<Result, Input = void>(
  topics: Topic[],
  write: (input: Input) => Promise<Result>,
  groupId?: string,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useMutation({ mutationFn: write, onSuccess: () => refresh(client, topics, groupId) });
}

/** After a lost reply, a repeated create gives back the first try, without what was typed since. */
export const isFirstTry = (created: object, sent: object): boolean =>
  !isEqual(created, { ...created, ...sent });
