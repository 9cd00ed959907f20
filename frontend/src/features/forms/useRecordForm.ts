import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { isClientError } from '../../utils/errors';
import { useAppForm, type AppForm, type AppFormOptions } from './useAppForm';

/** One save, through all its retries. */
export interface Submission<Values> {
  id: string;
  values: Values;
  /** Earlier tries that got no reply. Any of them may have been stored. */
  unanswered: Values[];
}

interface Options<Input extends FieldValues, Output, Saved> extends Omit<
  AppFormOptions<Input, Output, Saved>,
  'send' | 'onSuccess'
> {
  /** Left out for a new record. */
  edited?: Saved;
  /** The list that a new record joins. A sheet reopens blank once its record is there. */
  existing?: { id: string }[];
  /** Repeated with one id, it gives back what its first try stored. */
  create?(values: Output, id: string): Promise<Saved>;
  /** Gives nothing when the user backs out of a question. */
  update(record: Saved, changes: Partial<Output>, submission: Submission<Output>): Promise<Saved | undefined>;
  onSaved(record: Saved): void;
}

/** A form that creates or edits a record. It sends only what changed, and a retry stores what is on screen, once. */
export function useRecordForm<Input extends FieldValues, Output extends FieldValues, Saved>({
  edited,
  existing,
  create,
  update,
  onSaved,
  ...options
}: Options<Input, Output, Saved>): AppForm<Input, Output, Saved | undefined> {
  const unfinished = useRef<Submission<Output>>(undefined);
  const wasReopened = useRef(false);
  // From the first try on, news of the record may be of that very try, which must not replace what is typed.
  const [held, hold] = useState<Input>();
  if (held && options.open === false) hold(undefined);
  const baseline = held ?? options.values;

  function submissionOf(values: Output): Submission<Output> {
    const last = unfinished.current;
    // Other words in a reopened sheet are another record, and not a correction of the last.
    const isAnother = !edited && wasReopened.current && !isEqual(values, last?.values);
    wasReopened.current = false;
    return last && !isAnother
      ? { id: last.id, values, unanswered: [...last.unanswered, last.values] }
      : { id: randomUUID(), values, unanswered: [] };
  }

  function changesIn({ values, unanswered }: Submission<Output>): Partial<Output> {
    const typed = appForm.form.getValues();
    const isChanged = (name: string): boolean =>
      (!!edited && !isEqual(typed[name], baseline[name])) ||
      unanswered.some((earlier) => !isEqual(earlier[name], values[name]));
    return Object.fromEntries(Object.entries(values).filter(([name]) => isChanged(name))) as Partial<Output>;
  }

  async function send(values: Output): Promise<Saved | undefined> {
    hold(baseline);
    const submission = submissionOf(values);
    const changes = changesIn(submission);
    if (submission.unanswered.length === 0) unfinished.current = undefined;
    try {
      const record = edited ?? (await create?.(values, submission.id));
      const needsUpdate = record && Object.keys(changes).length > 0;
      const saved = needsUpdate ? await update(record, changes, submission) : record;
      if (saved) unfinished.current = undefined;
      return saved;
    } catch (error) {
      if (!isClientError(error)) unfinished.current = submission;
      throw error;
    }
  }

  const appForm: AppForm<Input, Output, Saved | undefined> = useAppForm({
    ...options,
    values: baseline,
    send,
    onSuccess: (saved) => (saved ? onSaved(saved) : appForm.write.reset()),
  });

  const onOpen = useEffectEvent(() => {
    wasReopened.current = true;
    if (!existing?.some(({ id }) => id === unfinished.current?.id)) return;
    unfinished.current = undefined;
    appForm.form.reset(options.values, { keepDirtyValues: false });
  });
  useEffect(() => {
    if (options.open) onOpen();
  }, [options.open]);

  return appForm;
}
