import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type FieldErrors, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useWrite } from '../../services/client/useWrite';
import { statusOf } from '../../utils/errors';

export interface AppFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>;
  /** What is stored now. Fields follow it, except those being changed in the open form. */
  values: NoInfer<Input>;
  /** For a sheet. The form outlives it, so a stray swipe loses nothing. */
  open?: boolean;
  send(values: Output): Promise<Result>;
  onSuccess?(result: Result, values: Output): void;
  onError?(error: Error, values: Output): void;
  onInvalid?(errors: FieldErrors<Input>): void;
}

export interface AppForm<Input extends FieldValues, Output, Result> {
  form: UseFormReturn<Input, unknown, Output>;
  write: UseMutationResult<Result, Error, Output>;
  submit(): void;
}

/** A form that is sent once however often it is submitted, and whose errors go when they are mended. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues, Result>({
  schema,
  values,
  open = true,
  send,
  onInvalid,
  ...callbacks
}: AppFormOptions<Input, Output, Result>): AppForm<Input, Output, Result> {
  const form = useForm({ resolver: zodResolver(schema), values, resetOptions: { keepDirtyValues: open } });
  const write = useWrite({ mutationFn: (valid: Output) => send(valid) });
  const { subscribe, formState } = form;
  const { isSubmitted } = formState;

  const onEdit = useEffectEvent(() => {
    // One field may mend another's error.
    if (isSubmitted) void form.trigger();
    // What the server said was about other values.
    if (statusOf(write.error)) write.reset();
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && onEdit() }),
    [subscribe],
  );

  const onOpen = useEffectEvent(() => {
    if (write.isSuccess) form.reset(values, { keepDirtyValues: false });
    if (write.isSuccess || write.isError) write.reset();
  });
  useEffect(() => {
    if (open) onOpen();
  }, [open]);

  function sendOnce(valid: Output): void {
    if (!write.isPending && !write.isSuccess) write.mutate(valid, callbacks);
  }

  return { form, write, submit: () => void form.handleSubmit(sendOnce, onInvalid)() };
}
