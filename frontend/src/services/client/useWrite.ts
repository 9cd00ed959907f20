import {
  noop,
  // eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is its one wrapper.
  useMutation,
  type MutateOptions,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useMemo, useRef } from 'react';

/** `useMutation`, except that a second tap joins the write that is on its way, and its callbacks are dropped. */
export function useWrite<Result, Input = void, Context = unknown>(
  options: UseMutationOptions<Result, Error, Input, Context>,
): UseMutationResult<Result, Error, Input, Context> {
  const mutation = useMutation(options);
  const { mutateAsync: start, reset } = mutation;
  const pending = useRef<{ input: Input; result: Promise<Result> }>(undefined);
  const actions = useMemo(() => {
    function mutateAsync(
      input: Input,
      callbacks?: MutateOptions<Result, Error, Input, Context>,
    ): Promise<Result> {
      if (pending.current && isEqual(pending.current.input, input)) return pending.current.result;
      const result = start(input, callbacks).finally(() => {
        if (pending.current?.result === result) pending.current = undefined;
      });
      pending.current = { input, result };
      return result;
    }
    return {
      mutateAsync,
      mutate: (...call: Parameters<typeof mutateAsync>) => void mutateAsync(...call).catch(noop),
      reset() {
        pending.current = undefined;
        reset();
      },
    };
  }, [start, reset]);
  return { ...mutation, ...actions } as typeof mutation;
}
