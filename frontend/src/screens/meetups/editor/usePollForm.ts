import type { Poll } from '@porchlight/common/contracts/polls';
import { StackActions, useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import type { AppForm } from '../../../features/forms/useAppForm';
import { useDiscardGuard } from '../../../features/forms/useDiscardGuard';
import { useRecordForm } from '../../../features/forms/useRecordForm';
import { fetchPoll, useCreatePoll, useUpdatePoll } from '../../../services/polls';
import { optionChanges, pollFormSchema, valuesFrom, type PollFormValues, type PollInput } from './pollValues';

export interface PollFormSource {
  groupId: string;
  /** The poll being changed. */
  edited?: Poll;
  /** An old poll that a new one starts from. */
  model?: Poll;
}

interface PollFormHandle extends AppForm<PollFormValues, PollInput, Poll | undefined> {
  current: PollFormValues;
  /** The poll's options, apart from those being added here. */
  existing: Poll['options'];
}

export function usePollForm(
  { groupId, edited, model }: PollFormSource,
  onInvalid: (errors: FieldErrors<PollFormValues>) => void,
): PollFormHandle {
  const navigation = useNavigation();
  const create = useCreatePoll().mutateAsync;
  const update = useUpdatePoll().mutateAsync;
  const [initial] = useState(() => valuesFrom(edited ?? model));
  const values = edited ? { ...valuesFrom(edited, edited.deadline), usual: initial.usual } : initial;
  // After a lost reply, the poll comes back with options that are still being worked on here.
  const [sentIds, setSentIds] = useState<(string | undefined)[]>([]);
  const existing = edited?.options.filter(({ id }) => !sentIds.includes(id)) ?? [];

  const mayLeave = useRef(false);
  const recordForm = useRecordForm({
    schema: pollFormSchema(edited && { ...edited, options: existing }),
    values,
    edited,
    create: (proposal, id) => create({ ...proposal, id, groupId }),
    async update({ id }, { title, deadline }, { values: { options }, unanswered }) {
      setSentIds((ids) => [...ids, ...options.map((option) => option.id)]);
      const sent = unanswered.flatMap((earlier) => earlier.options);
      const stored = sent.length > 0 ? (await fetchPoll(id)).options : [];
      return update({ id, title, deadline, ...optionChanges(stored, sent, options) });
    },
    onInvalid,
    onSaved({ id: pollId }) {
      mayLeave.current = true;
      navigation.dispatch(StackActions[edited ? 'popTo' : 'replace']('Poll', { groupId, pollId }));
    },
  });
  const current = useWatch({ control: recordForm.form.control }) as PollFormValues;
  useDiscardGuard(!isEqual(current, values), mayLeave);
  return { ...recordForm, current, existing };
}
